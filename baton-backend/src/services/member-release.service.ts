import type { Conversation } from '@baton/core/models/conversation';
import { hasAccess } from '@baton/core/models/member';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { BackendContext } from '../context';
import { updateInPages } from '../repositories/bulk-update';
import { patchConversation } from '../repositories/conversation.repository';
import type { MemberKey } from '../repositories/member.repository';
import { getCollection, getMemberRef, getWorkspaceRef } from '../repositories/references';
import { readQuery } from '../repositories/unit-of-work';
import { applyServerAction } from './conversation.service';

const RELEASE_CONCURRENCY = 20;

export async function releaseOpenConversations(
  context: BackendContext,
  key: MemberKey,
): Promise<void> {
  if (await hasRejoined(context, key)) return;
  for (const field of ['assignee_id', 'holder_id'] as const) {
    const query = queryConversations(context, key, field).where('status', 'in', ['new', 'active']);
    await pMap(await readQuery(query), ({ id }) => releaseConversation(context, key, id), {
      concurrency: RELEASE_CONCURRENCY,
    });
  }
}

/**
 * Also unassigns resolved conversations, so that none reopens with a removed assignee. They get no
 * system message, which would move the member's whole history to the top of the inbox.
 */
export async function releaseAllConversations(
  context: BackendContext,
  key: MemberKey,
): Promise<void> {
  if (await hasRejoined(context, key)) return;
  await releaseOpenConversations(context, key);
  await updateInPages(
    queryConversations(context, key, 'assignee_id'),
    async (writer, snapshots) => {
      for (const snapshot of snapshots) {
        const isReopened = snapshot.data().status !== 'resolved';
        if (isReopened) await releaseConversation(context, key, snapshot.id);
        else patchConversation(writer, snapshot, { assignee_id: null }, context.getTime());
      }
    },
  );
}

function queryConversations(
  { db }: BackendContext,
  { workspace_id, member_id }: MemberKey,
  field: 'assignee_id' | 'holder_id',
): Query<Conversation> {
  const conversations = getCollection(getWorkspaceRef(db, workspace_id), 'conversations');
  return conversations.where(field, '==', member_id);
}

function releaseConversation(
  context: BackendContext,
  { workspace_id, member_id }: MemberKey,
  conversationId: string,
): Promise<void> {
  const action = { type: 'releaseMember', memberId: member_id } as const;
  return applyServerAction(context, workspace_id, conversationId, action);
}

/** A late job or a replayed removal can follow a new invitation. */
async function hasRejoined({ db }: BackendContext, key: MemberKey): Promise<boolean> {
  const member = (await getMemberRef(db, key.workspace_id, key.member_id).get()).data();
  return member !== undefined && hasAccess(member);
}
