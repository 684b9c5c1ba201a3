import { anonymizeMessage } from '@baton/core/conversation/anonymize';
import { createPreview } from '@baton/core/conversation/preview';
import type { Message } from '@baton/core/models/message';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { deleteInPages, updateInPages } from '../repositories/bulk-update';
import { patchConversation } from '../repositories/conversation.repository';
import { getDeletionRequestRef } from '../repositories/deletion-request.repository';
import { listMembersWithAccess, type MemberKey } from '../repositories/member.repository';
import {
  getCollection,
  getCollectionGroup,
  getConversationRef,
  getMemberRef,
  getWorkspaceRef,
} from '../repositories/references';
import { indexMessage } from '../repositories/search.repository';
import {
  readQuery,
  requireData,
  writeIfUnchanged,
  type Writer,
} from '../repositories/unit-of-work';
import { deleteUnusedLogin } from './login.service';
import { releaseAllConversations } from './member-release.service';

/** Erases a removed member. Every step is idempotent, so a rerun resumes an interrupted erasure. */
export async function eraseMember(context: BackendContext, key: MemberKey): Promise<void> {
  const { db } = context;
  const { workspace_id, member_id } = key;
  await releaseAllConversations(context, key);
  await anonymizeMessages(context, key);
  await deleteInPages(getCollectionGroup(db, 'presence').where('member_id', '==', member_id));
  await deletePushSenderFields(db, workspace_id);

  const memberRef = getMemberRef(db, workspace_id, member_id);
  const member = (await memberRef.get()).data();
  if (member) await deleteUnusedLogin(context, member.user_id);
  await db.recursiveDelete(memberRef);
  await getDeletionRequestRef(db, workspace_id, member_id).update({ state: 'done' });
}

async function anonymizeMessages(context: BackendContext, key: MemberKey): Promise<void> {
  const messages = getCollectionGroup(context.db, 'messages');
  const queries = [
    messages.where('sender_member_id', '==', key.member_id),
    messages.where('mentions', 'array-contains', key.member_id),
    messages.where('event.actor_id', '==', key.member_id),
    messages.where('event.assignee_id', '==', key.member_id),
  ];
  for (const query of queries) {
    await updateInPages(query, (writer, snapshots) =>
      stageAnonymizedPage(context, writer, key, snapshots),
    );
  }
}

async function stageAnonymizedPage(
  context: BackendContext,
  writer: Writer,
  { workspace_id, member_id }: MemberKey,
  snapshots: QueryDocumentSnapshot<Message>[],
): Promise<void> {
  // Read after the messages, so that a concurrent erasure of another member is never reverted.
  const members = await readQuery(
    getCollection(getWorkspaceRef(context.db, workspace_id), 'members'),
  );
  const memberNames = new Map(members.map(({ id, display_name }) => [id, display_name]));

  for (const snapshot of snapshots) {
    const storedMessage = snapshot.data();
    const message = anonymizeMessage(storedMessage, member_id, memberNames);
    const isBodyChanged = message.body !== storedMessage.body;
    if (isBodyChanged || message.sender_name !== storedMessage.sender_name) {
      writeIfUnchanged(writer, snapshot, message);
    }
    // System messages that name a member are neither indexed nor used as previews.
    if (isBodyChanged && !message.event)
      await stageBodyCopies(context, writer, workspace_id, message);
  }
}

/** Updates the search index and the preview, which both derive from the message's body. */
async function stageBodyCopies(
  { db, getTime }: BackendContext,
  writer: Writer,
  workspaceId: string,
  message: Message,
): Promise<void> {
  const snapshot = await getConversationRef(db, workspaceId, message.conversation_id).get();
  const conversation = requireData(snapshot);
  indexMessage(db, writer, conversation, message);
  if (conversation.preview_source?.message_id === message.id) {
    patchConversation(
      writer,
      snapshot,
      { last_message_preview: createPreview(message.body) },
      getTime(),
    );
  }
}

/**
 * A push sender may have copied a payload that names the member onto a colleague's subscription.
 * Writing back the parsed subscription drops every field that is not in its schema.
 */
async function deletePushSenderFields(db: Firestore, workspaceId: string): Promise<void> {
  for (const { id } of await listMembersWithAccess(db, workspaceId)) {
    await db.runTransaction(async (transaction) => {
      const subscriptions = getCollection(getMemberRef(db, workspaceId, id), 'push_subscriptions');
      const { docs } = await transaction.get(subscriptions);
      for (const snapshot of docs) transaction.set(snapshot.ref, snapshot.data());
    });
  }
}
