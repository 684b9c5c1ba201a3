import { isDeepStrictEqual } from 'node:util';
import type { Conversation } from '@baton/core/models/conversation';
import type { VisitorView } from '@baton/core/models/visitor';
import { isOnline } from '@baton/core/notifications/eligibility';
import type { BackendContext } from '../context';
import { listMembersWithAccess } from '../repositories/member.repository';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { writeIfUnchanged, type Writer } from '../repositories/unit-of-work';

function projectConversation({
  mode,
  needs_human,
  status,
}: Conversation): Pick<VisitorView, 'mode' | 'is_waiting' | 'is_resolved'> {
  return {
    mode,
    is_waiting: mode === 'human' && needs_human !== null,
    is_resolved: status === 'resolved',
  };
}

/** Stages an update of the visitor's view if the change from `previous` affects it. */
export async function stageVisitorView(
  { db }: BackendContext,
  writer: Writer,
  previous: Conversation,
  conversation: Conversation,
): Promise<void> {
  const projection = projectConversation(conversation);
  const isNewConversation = previous.seq === 0;
  const isStillWaiting =
    projection.is_waiting && conversation.last_visitor_seq > previous.last_visitor_seq;
  if (
    !isNewConversation &&
    !isStillWaiting &&
    isDeepStrictEqual(projection, projectConversation(previous))
  )
    return;

  const ref = getCollection(getWorkspaceRef(db, conversation.workspace_id), 'visitor_views').doc(
    conversation.visitor_uid,
  );
  const [members, snapshot] = await Promise.all([
    projection.is_waiting ? listMembersWithAccess(db, conversation.workspace_id) : null,
    isNewConversation ? null : ref.get(),
  ]);
  const fields = { ...projection, is_team_online: members?.some(isOnline) ?? null };
  if (!snapshot) writer.update(ref, fields);
  else if (snapshot.data()?.conversation_id === conversation.id)
    writeIfUnchanged(writer, snapshot, fields);
}
