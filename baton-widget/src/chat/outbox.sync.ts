import { parseRefusal } from '@baton/core/errors';
import { findSendingMessage, saveOutboxMessage } from '../store/outbox';
import type { OutboxMessage } from '../store/state';
import type { Store } from '../store/store';
import type { RunCommand } from './commands';
import { createSerialTask } from './serial-task';
import { getContactFields, removePageViews } from './visitor.sync';

const RETRY_DELAY_MS = 1000;
const ECHO_TIMEOUT_MS = 10_000;

/** Resumes the sends that a navigation interrupted. Returns the function that flushes the outbox. */
export function startOutboxSync(store: Store, runCommand: RunCommand): () => void {
  const flushOutbox = createSerialTask(async () => {
    const message = findSendingMessage(store.getState());
    if (!message) return;
    try {
      await sendMessage(store, runCommand, message);
      updateMessage(store, message.clientId, { isAcknowledged: true });
      setTimeout(() => reconnectIfEchoIsMissing(store, message.clientId), ECHO_TIMEOUT_MS);
    } catch (error: unknown) {
      const refusal = parseRefusal(error);
      if (refusal)
        updateMessage(store, message.clientId, { deadline: 0, refusalMessage: refusal.message });
      // Transport errors are retried until the deadline; `client_id` makes that idempotent.
      else await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
    flushOutbox();
  });
  flushOutbox();
  return flushOutbox;
}

async function sendMessage(
  store: Store,
  runCommand: RunCommand,
  message: OutboxMessage,
): Promise<void> {
  const { workspaceId, contact, dismissedConversationId, pendingPageViews = [] } = store.getState();
  // The server ignores the payload of a replay, so a retry must not carry later page views.
  const pageViews = workspaceId
    ? []
    : pendingPageViews.filter(({ page }) => page.viewed_at <= message.queuedAt);
  const response = await runCommand({
    command: 'sendMessage',
    client_id: message.clientId,
    body: message.body,
    pages: pageViews.map(({ page }) => page),
    start_new: dismissedConversationId !== undefined,
    ...(contact && !workspaceId && getContactFields(contact)),
  });
  removePageViews(store, pageViews);
  store.persist({ workspaceId: response.workspace_id });
}

/** The SDK does not notice a stalled stream, but an acknowledged message without an echo shows one. */
function reconnectIfEchoIsMissing(store: Store, clientId: string): void {
  if (store.getState()[`outbox.${clientId}`]) store.update({ isReconnecting: true });
}

/** Does nothing if the server's copy has already replaced the message. */
function updateMessage(store: Store, clientId: string, fields: Partial<OutboxMessage>): void {
  const message = store.getState()[`outbox.${clientId}`];
  if (message) saveOutboxMessage(store, { ...message, ...fields });
}
