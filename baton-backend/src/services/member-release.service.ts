import type { Status } from '@baton/core/models/conversation';
import { hasAccess } from '@baton/core/models/member';
import type { BackendContext } from '../context';
import type { MemberKey } from '../repositories/member.repository';
import { getCollection, getMemberRef, getWorkspaceRef } from '../repositories/references';
import { applyServerActionToAll } from './conversation.service';

export function releaseOpenConversations(context: BackendContext, key: MemberKey): Promise<void> {
  return releaseConversations(context, key, ['new', 'active']);
}

/** Includes resolved conversations, so that none reopens with a removed assignee. */
export function releaseAllConversations(context: BackendContext, key: MemberKey): Promise<void> {
  return releaseConversations(context, key, ['new', 'active', 'resolved']);
}

async function releaseConversations(
  context: BackendContext,
  { workspace_id, member_id }: MemberKey,
  statuses: Status[],
): Promise<void> {
  const member = (await getMemberRef(context.db, workspace_id, member_id).get()).data();
  // A late job or a replayed removal can follow a new invitation.
  if (member && hasAccess(member)) return;

  const conversations = getCollection(getWorkspaceRef(context.db, workspace_id), 'conversations');
  for (const field of ['assignee_id', 'holder_id']) {
    const query = conversations.where(field, '==', member_id).where('status', 'in', statuses);
    await applyServerActionToAll(context, workspace_id, query, {
      type: 'releaseMember',
      memberId: member_id,
    });
  }
}
