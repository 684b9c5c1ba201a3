import { randomUUID } from 'node:crypto';
import type { Action, Change, Refusal } from '@baton/core/conversation/actions';
import { decideAction } from '@baton/core/conversation/decide';
import { RefusalError } from '@baton/core/errors';
import type { Conversation } from '@baton/core/models/conversation';
import { FORMER_MEMBER_NAME, type Member } from '@baton/core/models/member';
import { getMessageDocumentId } from '@baton/core/models/message';
import type { Workspace } from '@baton/core/models/workspace';
import type { Query, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { BackendContext } from '../context';
import { enqueueJob } from '../repositories/job.repository';
import {
  getCollection,
  getConversationRef,
  getMemberRef,
  getWorkspaceRef,
} from '../repositories/references';
import { indexMessage } from '../repositories/search.repository';
import {
  readDocuments,
  requireData,
  runOptimistically,
  writeIfUnchanged,
  type Writer,
} from '../repositories/unit-of-work';
import { stageAlert } from './notification.service';
import { stageVisitorView } from './visitor-view.service';

const BULK_ACTION_CONCURRENCY = 20;

export interface LoadedConversation {
  workspace: Workspace;
  conversation: Conversation;
  /** The version that was read. Undefined for a conversation that is not stored yet. */
  updateTime: Timestamp | undefined;
}

export interface ActionRequest {
  action: Action;
  clientId: string;
  /** The members whose names the action's messages may contain. */
  members?: Member[];
}

export async function loadConversation(
  { db }: BackendContext,
  workspaceId: string,
  conversationId: string,
): Promise<LoadedConversation> {
  const [workspace, snapshot] = await readDocuments(
    db,
    getWorkspaceRef(db, workspaceId),
    getConversationRef(db, workspaceId, conversationId),
  );
  return {
    workspace: requireData(workspace),
    conversation: requireData(snapshot),
    updateTime: snapshot.updateTime,
  };
}

/** Runs the state machine. Returns null for a no-op and throws a `RefusalError` for a refusal. */
export async function decideChange(
  context: BackendContext,
  { workspace, conversation }: LoadedConversation,
  { action, clientId, members = [] }: ActionRequest,
): Promise<Change | null> {
  const decision = decideAction(conversation, action, {
    clientId,
    createMessageId: () => randomUUID(),
    now: context.getTime(),
    autoReturnMinutes: workspace.auto_return_minutes,
    memberNames: new Map(members.map((member) => [member.id, member.display_name])),
  });
  if (decision.outcome === 'refused')
    throw await createRefusalError(context, workspace.id, decision.refusal);
  return decision.outcome === 'changed' ? decision : null;
}

/** Stages every effect of `change`. The commit fails if the conversation has changed since it was read. */
export async function stageChange(
  context: BackendContext,
  writer: Writer,
  loaded: LoadedConversation,
  change: Change,
): Promise<void> {
  const { db } = context;
  const { conversation, messages, alerts, aiTurn } = change;
  const { id, workspace_id } = conversation;
  const ref = getConversationRef(db, workspace_id, id);

  writeIfUnchanged(writer, { ref, updateTime: loaded.updateTime }, conversation);
  for (const message of messages) {
    writer.create(getCollection(ref, 'messages').doc(getMessageDocumentId(message)), message);
    indexMessage(db, writer, conversation, message);
  }
  if (aiTurn) {
    enqueueJob(db, writer, {
      key: `${id}.${conversation.seq}`,
      task: { type: 'ai_turn', workspace_id, conversation_id: id, ...aiTurn },
      now: context.getTime(),
    });
  }
  await Promise.all([
    stageVisitorView(context, writer, loaded.conversation, conversation),
    ...alerts.map((alert) =>
      stageAlert(context, writer, { workspace: loaded.workspace, conversation, alert }),
    ),
  ]);
}

/** Commits each conversation separately, so that a write conflict in one does not delay the others. */
export async function applyServerActionToAll(
  context: BackendContext,
  workspaceId: string,
  query: Query<Conversation>,
  action: Action,
): Promise<void> {
  const { docs } = await query.select().get();
  await pMap(docs, ({ id }) => applyServerAction(context, workspaceId, id, action), {
    concurrency: BULK_ACTION_CONCURRENCY,
  });
}

/** Applies an action of the AI, the sweep or a job. These actions are idempotent, so they leave no receipt. */
export function applyServerAction(
  context: BackendContext,
  workspaceId: string,
  conversationId: string,
  action: Action,
): Promise<void> {
  return runOptimistically(context.db, async ({ writer }) => {
    const loaded = await loadConversation(context, workspaceId, conversationId);
    // The `.` keeps this id out of the range that clients can claim.
    const clientId = `server.${loaded.conversation.seq + 1}`;
    const change = await decideChange(context, loaded, { action, clientId });
    if (change) await stageChange(context, writer, loaded, change);
  });
}

async function createRefusalError(
  { db }: BackendContext,
  workspaceId: string,
  refusal: Refusal,
): Promise<RefusalError> {
  const readName = async (memberId: string): Promise<string> =>
    (await getMemberRef(db, workspaceId, memberId).get()).data()?.display_name ??
    FORMER_MEMBER_NAME;
  const { code } = refusal;

  if (code === 'ALREADY_TAKEN') {
    const name = await readName(refusal.holderId);
    return new RefusalError({ code, holder_name: name }, `Already taken over by ${name}`);
  }
  if (code === 'NEWER_MESSAGE' && refusal.senderId) {
    const name = await readName(refusal.senderId);
    return new RefusalError({ code, sender_name: name }, `${name} just replied. Send anyway?`);
  }
  return new RefusalError({ code }, code === 'INVALID_INPUT' ? refusal.message : undefined);
}
