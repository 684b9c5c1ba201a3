import { randomUUID } from 'node:crypto';
import type { VisitorCommand, VisitorResult } from '@baton/core/commands/visitor';
import { createConversation, getNextUpdateTime } from '@baton/core/conversation/state';
import { RefusalError } from '@baton/core/errors';
import { getVisitorLabel, type Visitor, type VisitorView } from '@baton/core/models/visitor';
import type { Workspace } from '@baton/core/models/workspace';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getReceiptRef, writeReceipt } from '../repositories/receipt.repository';
import { getCollection, getConversationRef, getWorkspaceRef } from '../repositories/references';
import { indexVisitor } from '../repositories/search.repository';
import {
  readDocuments,
  readQuery,
  requireData,
  runOptimistically,
  writeIfUnchanged,
  type UnitOfWork,
} from '../repositories/unit-of-work';
import { decideChange, stageChange, type LoadedConversation } from './conversation.service';
import { isMessageReplay } from './message-replay';
import { getCounterRef, stageIncrement } from './rate-limit.service';
import { stageVisitorProfile, type VisitorCaller } from './visitor-profile.service';

interface VisitorRequest extends UnitOfWork {
  context: BackendContext;
  caller: VisitorCaller;
  workspace: Workspace;
  view: DocumentSnapshot<VisitorView>;
}

export async function applyVisitorCommand(
  context: BackendContext,
  caller: VisitorCaller,
  command: VisitorCommand,
): Promise<VisitorResult> {
  const { db } = context;
  const [workspace] = await readQuery(
    getCollection(db, 'workspaces').where('widget_key', '==', command.widget_key).limit(1),
  );
  if (!workspace)
    throw new RefusalError({ code: 'NOT_FOUND' }, 'Chat is not set up for this site.');
  const viewRef = getCollection(getWorkspaceRef(db, workspace.id), 'visitor_views').doc(caller.uid);

  const conversationId = await runOptimistically(db, async (unit) => {
    const request = { ...unit, context, caller, workspace, view: await viewRef.get() };
    return command.command === 'sendMessage'
      ? stageMessage(request, command)
      : stageFollowUp(request, command);
  });
  return { workspace_id: workspace.id, conversation_id: conversationId };
}

/** Returns the id of the conversation that holds the message. */
async function stageMessage(
  request: VisitorRequest,
  command: VisitorCommand<'sendMessage'>,
): Promise<string> {
  const { context, reader, writer, caller, workspace } = request;
  const view = request.view.data();
  const workspaceRef = getWorkspaceRef(context.db, workspace.id);
  const conversations = getCollection(workspaceRef, 'conversations');
  const recentConversationIds = [view?.conversation_id, view?.previous_conversation_id].filter(
    (id) => typeof id === 'string',
  );
  const [current, profile, counter, ...storedMessages] = await readDocuments(
    reader,
    conversations.doc(view?.conversation_id ?? randomUUID()),
    getCollection(workspaceRef, 'visitors').doc(view?.visitor_id ?? randomUUID()),
    getCounterRef(context, 'visitorMessagesPerMinute', caller.uid),
    ...recentConversationIds.map((id) =>
      getCollection(conversations.doc(id), 'messages').doc(command.client_id),
    ),
  );
  const storedMessage = storedMessages.find((snapshot) => snapshot.exists)?.data();
  if (storedMessage && isMessageReplay(storedMessage, null)) return storedMessage.conversation_id;

  stageIncrement(context, writer, 'visitorMessagesPerMinute', counter);
  const visitor = stageVisitorProfile(context, writer, profile, {
    workspaceId: workspace.id,
    caller,
    command,
  });
  const conversation = current.data();
  const isStarting = !conversation || (command.start_new && conversation.status === 'resolved');
  const loaded = isStarting
    ? await startConversation(request, visitor)
    : { workspace, conversation, updateTime: current.updateTime };
  if (isStarting || command.name || command.email)
    indexVisitor(context.db, writer, loaded.conversation, visitor);

  const change = await decideChange(context, loaded, {
    action: { type: 'visitorMessage', body: command.body, visitorLabel: getVisitorLabel(visitor) },
    clientId: command.client_id,
  });
  if (change) await stageChange(context, writer, loaded, change);
  return loaded.conversation.id;
}

async function startConversation(
  { context, writer, caller, workspace, view }: VisitorRequest,
  visitor: Visitor,
): Promise<LoadedConversation> {
  const counter = await getCounterRef(
    context,
    'conversationsPerIpPerHour',
    `${workspace.id}:${caller.ipAddress}`,
  ).get();
  stageIncrement(context, writer, 'conversationsPerIpPerHour', counter);

  const identity = {
    id: randomUUID(),
    workspace_id: workspace.id,
    visitor_id: visitor.id,
    visitor_uid: caller.uid,
    visitor_label: getVisitorLabel(visitor),
  };
  // Of two concurrent first messages, this precondition lets only one create a conversation.
  writeIfUnchanged(writer, view, {
    visitor_id: visitor.id,
    conversation_id: identity.id,
    previous_conversation_id: view.data()?.conversation_id ?? null,
  });
  return {
    workspace,
    conversation: createConversation(identity, workspace.default_mode, context.getTime()),
    updateTime: undefined,
  };
}

/** Stages a command that requires an existing conversation, and returns that conversation's id. */
async function stageFollowUp(
  { context, reader, writer, caller, workspace, view }: VisitorRequest,
  command: VisitorCommand<'askForHuman' | 'updateVisitor'>,
): Promise<string> {
  const { db } = context;
  const { conversation_id, visitor_id } = requireData(view, 'Send a message first.');
  const [current, profile, receipt, counter] = await readDocuments(
    reader,
    getConversationRef(db, workspace.id, conversation_id),
    getCollection(getWorkspaceRef(db, workspace.id), 'visitors').doc(visitor_id),
    getReceiptRef(view.ref, caller.uid, command.client_id),
    // A counter per command, so that page views never use up the visitor's messages.
    getCounterRef(context, 'visitorMessagesPerMinute', `${caller.uid}:${command.command}`),
  );
  if (receipt.exists) return conversation_id;
  stageIncrement(context, writer, 'visitorMessagesPerMinute', counter);
  writeReceipt(writer, receipt.ref, context.getTime());

  const conversation = requireData(current);
  if (command.command === 'askForHuman') {
    const loaded = { workspace, conversation, updateTime: current.updateTime };
    const change = await decideChange(context, loaded, {
      action: { type: 'askForHuman' },
      clientId: command.client_id,
    });
    if (change) await stageChange(context, writer, loaded, change);
    return conversation_id;
  }

  const visitor = stageVisitorProfile(context, writer, profile, {
    workspaceId: workspace.id,
    caller,
    command,
  });
  if (command.name || command.email) {
    indexVisitor(db, writer, conversation, visitor);
    writeIfUnchanged(writer, current, {
      visitor_label: getVisitorLabel(visitor),
      updated_at: getNextUpdateTime(conversation, context.getTime()),
    });
  }
  return conversation_id;
}
