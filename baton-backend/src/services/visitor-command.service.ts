import { randomUUID } from 'node:crypto';
import type { VisitorCommand, VisitorResult } from '@baton/core/commands/visitor';
import type { Action } from '@baton/core/conversation/actions';
import { createConversation } from '@baton/core/conversation/state';
import { getVisitorLabel, type Visitor } from '@baton/core/models/visitor';
import type { BackendContext } from '../context';
import { patchConversation } from '../repositories/conversation.repository';
import { writeReceipt } from '../repositories/receipt.repository';
import { indexVisitor } from '../repositories/search.repository';
import {
  requireData,
  runOptimistically,
  writeIfUnchanged,
  type Writer,
} from '../repositories/unit-of-work';
import { decideChange, stageChange, type LoadedConversation } from './conversation.service';
import { isMessageReplay } from './message-replay';
import { getCounterRef, stageIncrement } from './rate-limit.service';
import { readVisitorDocuments, type VisitorDocuments } from './visitor-documents.service';
import {
  stageContactCopies,
  stageVisitorProfile,
  type VisitorCaller,
} from './visitor-profile.service';

interface VisitorRequest {
  context: BackendContext;
  writer: Writer;
  caller: VisitorCaller;
  documents: VisitorDocuments;
}

export function applyVisitorCommand(
  context: BackendContext,
  caller: VisitorCaller,
  command: VisitorCommand,
): Promise<VisitorResult> {
  return runOptimistically(context.db, async ({ writer }) => {
    const documents = await readVisitorDocuments(context, caller.uid, command);
    const request = { context, writer, caller, documents };
    const conversationId =
      command.command === 'sendMessage'
        ? await stageMessage(request, command)
        : await stageFollowUp(request, command);
    return { workspace_id: documents.workspace.id, conversation_id: conversationId };
  });
}

/** Returns the id of the conversation that holds the message. */
async function stageMessage(
  request: VisitorRequest,
  command: VisitorCommand<'sendMessage'>,
): Promise<string> {
  const { context, writer, caller, documents } = request;
  const { workspace, profile, counter, storedMessage } = documents;
  if (storedMessage && isMessageReplay(storedMessage, null)) return storedMessage.conversation_id;

  stageIncrement(context, writer, 'visitorMessagesPerMinute', counter);
  const visitor = stageVisitorProfile(context, writer, profile, {
    workspaceId: workspace.id,
    caller,
    command,
  });
  const status = documents.conversation.data()?.status;
  const isStarting = !status || (command.start_new && status === 'resolved');
  const loaded = isStarting
    ? await startConversation(request, visitor)
    : requireConversation(documents);
  if (isStarting || command.name || command.email)
    indexVisitor(context.db, writer, loaded.conversation, visitor);

  await stageAction(request, loaded, command.client_id, {
    type: 'visitorMessage',
    body: command.body,
    visitorLabel: getVisitorLabel(visitor),
  });
  return loaded.conversation.id;
}

async function startConversation(
  { context, writer, caller, documents: { workspace, view, conversation } }: VisitorRequest,
  visitor: Visitor,
): Promise<LoadedConversation> {
  const counterRef = getCounterRef(
    context,
    'conversationsPerIpPerHour',
    `${workspace.id}:${caller.ipAddress}`,
  );
  stageIncrement(context, writer, 'conversationsPerIpPerHour', await counterRef.get());

  const identity = {
    id: randomUUID(),
    workspace_id: workspace.id,
    visitor_id: visitor.id,
    visitor_uid: caller.uid,
    visitor_label: getVisitorLabel(visitor),
  };
  if (conversation.exists)
    patchConversation(writer, conversation, { is_superseded: true }, context.getTime());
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
  request: VisitorRequest,
  command: VisitorCommand<'askForHuman' | 'updateVisitor'>,
): Promise<string> {
  const { context, writer, documents } = request;
  const loaded = requireConversation(documents);
  if (documents.receipt.exists) return loaded.conversation.id;

  stageIncrement(context, writer, 'visitorMessagesPerMinute', documents.counter);
  writeReceipt(writer, documents.receipt.ref, context.getTime());
  if (command.command === 'updateVisitor') stageVisitorUpdate(request, command);
  else await stageAction(request, loaded, command.client_id, { type: 'askForHuman' });
  return loaded.conversation.id;
}

function stageVisitorUpdate(
  { context, writer, caller, documents }: VisitorRequest,
  command: VisitorCommand<'updateVisitor'>,
): void {
  const visitor = stageVisitorProfile(context, writer, documents.profile, {
    workspaceId: documents.workspace.id,
    caller,
    command,
  });
  if (command.name || command.email)
    stageContactCopies(context, writer, documents.conversation, visitor);
}

async function stageAction(
  { context, writer }: VisitorRequest,
  loaded: LoadedConversation,
  clientId: string,
  action: Action,
): Promise<void> {
  const change = await decideChange(context, loaded, { action, clientId });
  if (change) await stageChange(context, writer, loaded, change);
}

function requireConversation({ workspace, conversation }: VisitorDocuments): LoadedConversation {
  return {
    workspace,
    conversation: requireData(conversation, 'Send a message first.'),
    updateTime: conversation.updateTime,
  };
}
