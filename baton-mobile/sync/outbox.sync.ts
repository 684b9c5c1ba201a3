import type { RefusalError } from '@baton/core/errors';
import { getMessageDocumentId } from '@baton/core/models/message';
import { t } from 'i18next';
import { z } from 'zod';
import { createClientId } from '../lib/client-id';
import { SessionEndedError } from '../lib/errors';
import { getServerTime } from '../lib/server-clock';
import { readDurableEntry, writeDurableEntry, type StorageScope } from '../lib/storage';
import { showErrorToast, showToast } from '../lib/toast';
import { useConversationStore } from '../store/conversation.store';
import { addDraftParagraph } from '../store/draft.store';
import { getOutboxEntries, useOutboxStore } from '../store/outbox.store';
import { getSession, isCurrentSession } from '../store/session.store';
import { getSeenSeq, getThread, useThreadStore } from '../store/thread.store';
import { outgoingMessageSchema, type OutgoingMessage } from '../types/outbox';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import type { Thread } from '../types/thread';
import { runCommand } from './command.sync';
import { OutboxMachine } from './outbox-machine';

const STORAGE_ENTRY_NAME = 'outbox';
const storedOutboxSchema = z.array(outgoingMessageSchema);

const outboxesByConversationId = new Map<string, OutboxMachine>();

export function getOutbox(conversationId: string): OutboxMachine {
  const outbox =
    outboxesByConversationId.get(conversationId) ?? createOutbox(getSession(), conversationId);
  outboxesByConversationId.set(conversationId, outbox);
  return outbox;
}

export function enqueueMessage(
  fields: Omit<OutgoingMessage, 'clientId' | 'seenSeq' | 'createdAt'>,
): void {
  getOutbox(fields.conversationId).enqueueMessage({
    ...fields,
    clientId: createClientId(),
    seenSeq: getSeenSeq(fields.conversationId),
    createdAt: getServerTime(),
  });
}

export function startOutboxSync(session: Session): Unsubscribe {
  restoreOutboxes(session).catch(console.warn);
  const unsubscribe = useThreadStore.subscribe((threads, previousThreads) => {
    for (const [conversationId, thread] of Object.entries(threads)) {
      removeConfirmedEntries(conversationId, thread, previousThreads[conversationId]);
    }
  });
  return () => {
    unsubscribe();
    outboxesByConversationId.forEach((outbox) => outbox.dispose());
    outboxesByConversationId.clear();
    useOutboxStore.setState({}, true);
  };
}

function createOutbox(session: Session, conversationId: string): OutboxMachine {
  return new OutboxMachine({
    sendMessage: (message) => saveAndSend(session, message),
    onChange: (entries) => {
      useOutboxStore.setState({ [conversationId]: entries });
      saveOutboxes(session).catch(console.warn);
    },
    onWithdraw: returnToComposer,
    onActionRequired: () => notifyIfClosed(conversationId),
  });
}

export async function hasStoredOutboxEntries(scope: StorageScope): Promise<boolean> {
  const messages = await readDurableEntry(scope, STORAGE_ENTRY_NAME, storedOutboxSchema);
  return messages !== null && messages.length > 0;
}

async function restoreOutboxes(session: Session): Promise<void> {
  const messages = await readDurableEntry(session, STORAGE_ENTRY_NAME, storedOutboxSchema);
  if (!isCurrentSession(session)) return;
  messages?.forEach((message) => getOutbox(message.conversationId).restoreMessage(message));
}

function saveOutboxes(session: Session): Promise<void> {
  const unsentEntries = Object.values(useOutboxStore.getState())
    .flat()
    .filter(({ state }) => state.status !== 'acknowledged');
  return writeDurableEntry(session, STORAGE_ENTRY_NAME, unsentEntries);
}

async function saveAndSend(session: Session, message: OutgoingMessage): Promise<void> {
  await saveOutboxes(session);
  if (!isCurrentSession(session)) throw new SessionEndedError();
  await runCommand('sendMessage', {
    client_id: message.clientId,
    conversation_id: message.conversationId,
    kind: message.kind,
    body: message.body,
    mentions: message.mentionIds,
    take_over: message.shouldTakeOver,
    seen_seq: message.seenSeq,
  });
}

function returnToComposer(messages: OutgoingMessage[], refusal: RefusalError | null): void {
  for (const { conversationId, kind, body } of [...messages].reverse()) {
    addDraftParagraph(conversationId, { kind, text: body, position: 'start' });
  }
  if (refusal) showErrorToast(refusal);
}

/** An open conversation shows the failure or the conflict itself. */
function notifyIfClosed(conversationId: string): void {
  const conversation = useConversationStore.getState().conversationsById[conversationId];
  if (!conversation || getThread(conversationId)) return;
  showToast(t('composer.notSentElsewhere', { name: conversation.visitor_label }), 'error');
}

function removeConfirmedEntries(
  conversationId: string,
  thread: Thread,
  previousThread: Thread | undefined,
): void {
  const entries = getOutboxEntries(conversationId);
  if (entries.length === 0) return;

  const loadedIds = new Set(
    [...thread.messages, ...thread.latestMessages].map(getMessageDocumentId),
  );
  // The copy of a message acknowledged while the thread was closed can precede the newest page.
  const isFirstSnapshot = thread.status === 'live' && previousThread?.status !== 'live';
  const confirmedIds = entries
    .filter(
      ({ clientId, state }) =>
        loadedIds.has(clientId) || (isFirstSnapshot && state.status === 'acknowledged'),
    )
    .map(({ clientId }) => clientId);
  getOutbox(conversationId).removeMessages(confirmedIds);
}
