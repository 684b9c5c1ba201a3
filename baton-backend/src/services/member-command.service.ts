import type { Change } from '@baton/core/conversation/actions';
import { isUnread } from '@baton/core/conversation/state';
import type { Conversation } from '@baton/core/models/conversation';
import type { Member } from '@baton/core/models/member';
import type { BackendContext } from '../context';
import { stageAccessPrecondition } from '../repositories/member.repository';
import { getReceiptRef, writeReceipt } from '../repositories/receipt.repository';
import {
  getCollection,
  getConversationRef,
  getMemberRef,
  getWorkspaceRef,
} from '../repositories/references';
import {
  requireData,
  runInTransaction,
  runOptimistically,
  type UnitOfWork,
  type Writer,
} from '../repositories/unit-of-work';
import { readAsMember } from './access.service';
import { decideChange, stageChange } from './conversation.service';
import { resolveMemberAction, type ConversationCommand } from './member-action.service';
import { isMessageReplay } from './message-replay';

/**
 * Applies a member's command to a conversation. A message that leaves the holder unchanged commits
 * without locks. Every other command runs in a transaction, which also locks the members and the
 * tag that it references against concurrent removal.
 */
export async function applyMemberCommand(
  context: BackendContext,
  uid: string,
  command: ConversationCommand,
): Promise<{ conversation: Conversation }> {
  const work = (unit: UnitOfWork): Promise<StagedCommand> =>
    stageCommand(context, unit, uid, command);
  if (command.command === 'sendMessage') {
    const { conversation, requiresTransaction } = await runOptimistically(context.db, work);
    if (!requiresTransaction) return { conversation };
  }
  const { conversation } = await runInTransaction(context.db, work);
  return { conversation };
}

interface StagedCommand {
  /** The state once the staged writes commit. */
  conversation: Conversation;
  /** If true, nothing was staged. */
  requiresTransaction?: boolean;
}

async function stageCommand(
  context: BackendContext,
  unit: UnitOfWork,
  uid: string,
  command: ConversationCommand,
): Promise<StagedCommand> {
  const { workspace_id, conversation_id, client_id } = command;
  const ref = getConversationRef(context.db, workspace_id, conversation_id);
  const [actor, [workspace, snapshot, storedMessage, receipt]] = await readAsMember(
    context,
    { reader: unit.reader, workspaceId: workspace_id, uid },
    getWorkspaceRef(context.db, workspace_id),
    ref,
    getCollection(ref, 'messages').doc(client_id),
    getReceiptRef(ref, uid, client_id),
  );
  const conversation = requireData(snapshot, 'That conversation no longer exists.');
  const isMessage = command.command === 'sendMessage';
  if (isMessage ? isMessageReplay(storedMessage.data(), actor.id) : receipt.exists)
    return { conversation };

  const loaded = {
    workspace: requireData(workspace),
    conversation,
    updateTime: snapshot.updateTime,
  };
  const request = await resolveMemberAction(context, unit, actor, command);
  const change = await decideChange(context, loaded, request);
  if (change) {
    if (!unit.isTransaction && change.conversation.holder_id !== conversation.holder_id)
      return { conversation, requiresTransaction: true };
    if (!unit.isTransaction) stageAccessPrecondition(context.db, unit.writer, actor);
    await Promise.all([
      stageChange(context, unit.writer, loaded, change),
      stageReadMarker(context, unit.writer, { actor, previous: conversation, change, isMessage }),
    ]);
  }
  if (!isMessage) writeReceipt(unit.writer, receipt.ref, context.getTime());
  return { conversation: change?.conversation ?? conversation };
}

interface ReadMarkerRequest {
  actor: Member;
  previous: Conversation;
  change: Change;
  isMessage: boolean;
}

/** A message marks the conversation read for its sender. Other commands preserve the read state. */
async function stageReadMarker(
  { db }: BackendContext,
  writer: Writer,
  { actor, previous, change, isMessage }: ReadMarkerRequest,
): Promise<void> {
  const ref = getCollection(getMemberRef(db, actor.workspace_id, actor.id), 'read_markers').doc(
    previous.id,
  );
  if (!isMessage && isUnread(previous, (await ref.get()).data()?.last_read_at ?? null)) return;
  writer.set(ref, {
    member_id: actor.id,
    conversation_id: previous.id,
    last_read_at: change.conversation.last_message_at,
  });
}
