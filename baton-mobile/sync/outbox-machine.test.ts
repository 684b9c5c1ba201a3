import { RefusalError } from '@baton/core/errors';
import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildOutgoingMessage } from '../test/message-builders';
import type { OutboxEntry, OutgoingMessage } from '../types/outbox';
import { OutboxMachine, RESEND_DELAY_MS } from './outbox-machine';

const AI_MODE = new RefusalError({ code: 'AI_MODE' });
const NEWER_MESSAGE = new RefusalError({ code: 'NEWER_MESSAGE', sender_name: 'Ben' });
const ALREADY_TAKEN = new RefusalError({ code: 'ALREADY_TAKEN', holder_name: 'Ben' });

interface PendingRequest {
  message: OutgoingMessage;
  resolve: () => void;
  reject: (error: Error) => void;
}

function createOutbox() {
  const requests: PendingRequest[] = [];
  let entries: OutboxEntry[] = [];
  const onWithdraw = vi.fn();
  const onActionRequired = vi.fn();
  const machine = new OutboxMachine({
    sendMessage: (message) =>
      new Promise((resolve, reject) => requests.push({ message, resolve, reject })),
    onChange: (nextEntries) => (entries = nextEntries),
    onWithdraw,
    onActionRequired,
  });
  return {
    machine,
    onWithdraw,
    onActionRequired,
    enqueueReplies: (...clientIds: string[]) =>
      clientIds.forEach((clientId) => machine.enqueueMessage(buildOutgoingMessage(clientId))),
    getStates: () => entries.map((entry) => entry.state),
    getStatuses: () => entries.map((entry) => entry.state.status),
    getRequestIds: () => requests.map((request) => request.message.clientId),
    getLastRequest: () => requests.at(-1)!.message,
    async resolveRequest(index: number) {
      requests[index]!.resolve();
      await vi.advanceTimersByTimeAsync(0);
    },
    async rejectRequest(index: number, error: Error) {
      requests[index]!.reject(error);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('order', () => {
  it('sends a message only after the previous one is acknowledged', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first', 'second');
    expect(outbox.getRequestIds()).toEqual(['first']);

    await outbox.resolveRequest(0);
    expect(outbox.getRequestIds()).toEqual(['first', 'second']);
  });

  it('sends the next message when the server copy arrives before the response', () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first', 'second');
    outbox.machine.removeMessages(['first']);
    expect(outbox.getRequestIds()).toEqual(['first', 'second']);
  });

  it('fails the messages queued behind one that timed out', () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    vi.advanceTimersByTime(SEND_TIMEOUT_MS - 1);
    outbox.enqueueReplies('second');
    vi.advanceTimersByTime(1);
    expect(outbox.getStatuses()).toEqual(['failed', 'failed']);
    expect(outbox.getRequestIds()).toEqual(['first']);
  });
});

describe('timeout', () => {
  it('fails a message after 15 seconds and not earlier', () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    vi.advanceTimersByTime(14_999);
    expect(outbox.getStatuses()).toEqual(['sending']);
    vi.advanceTimersByTime(1);
    expect(outbox.getStatuses()).toEqual(['failed']);
    expect(outbox.onActionRequired).toHaveBeenCalledOnce();
  });

  it('resends with the same client id after a transport error', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    await outbox.rejectRequest(0, new Error('Network request failed'));
    vi.advanceTimersByTime(RESEND_DELAY_MS);
    expect(outbox.getRequestIds()).toEqual(['first', 'first']);
  });

  it('stops resending once the message has failed', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    vi.advanceTimersByTime(SEND_TIMEOUT_MS - 1);
    await outbox.rejectRequest(0, new Error('Network request failed'));
    vi.advanceTimersByTime(RESEND_DELAY_MS);
    expect(outbox.getRequestIds()).toEqual(['first']);
  });

  it('accepts an acknowledgement that arrives after the timeout', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    vi.advanceTimersByTime(SEND_TIMEOUT_MS);
    await outbox.resolveRequest(0);
    expect(outbox.getStatuses()).toEqual(['acknowledged']);
  });

  it('ignores a refusal of an attempt that a retry has replaced', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    vi.advanceTimersByTime(SEND_TIMEOUT_MS);
    outbox.machine.retryMessage('first', 3);
    await outbox.rejectRequest(0, AI_MODE);
    expect(outbox.getStatuses()).toEqual(['sending']);
  });
});

describe('restart', () => {
  it('shows stored messages as failed without sending them', () => {
    const outbox = createOutbox();
    outbox.machine.restoreMessage(buildOutgoingMessage('stored'));
    outbox.enqueueReplies('new');
    expect(outbox.getStatuses()).toEqual(['failed', 'sending']);
    expect(outbox.getRequestIds()).toEqual(['new']);
  });

  it('sends one request for a double tap on Retry', () => {
    const outbox = createOutbox();
    outbox.machine.restoreMessage(buildOutgoingMessage('stored'));
    outbox.machine.retryMessage('stored', 3);
    outbox.machine.retryMessage('stored', 3);
    expect(outbox.getRequestIds()).toEqual(['stored']);
  });

  it('sends nothing more after disposal', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first', 'second');
    outbox.machine.dispose();
    await outbox.resolveRequest(0);
    expect(outbox.getRequestIds()).toEqual(['first']);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('refusals', () => {
  it('pauses the queue and its timeouts until the conflict is answered', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first', 'second');
    await outbox.rejectRequest(0, NEWER_MESSAGE);
    vi.advanceTimersByTime(10 * SEND_TIMEOUT_MS);
    expect(outbox.getStates()).toEqual([
      { status: 'refused', conflict: { code: 'NEWER_MESSAGE', senderName: 'Ben' } },
      { status: 'queued' },
    ]);
  });

  it('takes over when an AI mode conflict is overridden', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    await outbox.rejectRequest(0, AI_MODE);
    outbox.machine.overrideConflict();
    expect(outbox.getLastRequest()).toMatchObject({ clientId: 'first', shouldTakeOver: true });
  });

  it('applies "Send anyway" to the replies queued behind the refused one', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first', 'second');
    await outbox.rejectRequest(0, NEWER_MESSAGE);
    outbox.machine.overrideConflict();
    await outbox.resolveRequest(1);
    expect(outbox.getLastRequest()).toMatchObject({ clientId: 'second', seenSeq: null });
  });

  it('withdraws a cancelled reply with its follow-ups', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first', 'second');
    await outbox.rejectRequest(0, AI_MODE);
    outbox.machine.cancelConflict();
    expect(outbox.onWithdraw.mock.calls).toMatchObject([
      [[{ body: 'first' }, { body: 'second' }], null],
    ]);
    expect(outbox.getStatuses()).toEqual([]);
  });

  it('sends a note that was queued behind a cancelled reply', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('reply');
    outbox.machine.enqueueMessage(buildOutgoingMessage('note', { kind: 'note' }));
    await outbox.rejectRequest(0, AI_MODE);
    outbox.machine.cancelConflict();
    expect(outbox.getRequestIds()).toEqual(['reply', 'note']);
  });

  it('withdraws a reply that lost the takeover', async () => {
    const outbox = createOutbox();
    outbox.enqueueReplies('first');
    await outbox.rejectRequest(0, ALREADY_TAKEN);
    expect(outbox.onWithdraw.mock.calls).toMatchObject([[[{ body: 'first' }], ALREADY_TAKEN]]);
  });
});
