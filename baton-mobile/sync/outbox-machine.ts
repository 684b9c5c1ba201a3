import { RefusalError } from '@baton/core/errors';
import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { FORMER_MEMBER_NAME } from '@baton/core/models/member';
import type { OutboxEntry, OutboxState, OutgoingMessage, SendConflict } from '../types/outbox';

export const RESEND_DELAY_MS = 2000;

export interface OutboxEffects {
  /** Stores the message on disk, then sends it. Rejects with a `RefusalError` if it is refused. */
  sendMessage: (message: OutgoingMessage) => Promise<void>;
  onChange: (entries: OutboxEntry[]) => void;
  /** Receives messages that left the outbox unsent. `refusal` is null if the sender cancelled. */
  onWithdraw: (messages: OutgoingMessage[], refusal: RefusalError | null) => void;
  /** Called when a message has failed or has a conflict, and so waits for the sender. */
  onActionRequired: () => void;
}

/**
 * The ordered send queue of one conversation. At most one entry is `sending` or `refused`.
 *
 *   queued -> sending -> acknowledged   kept until the server's copy arrives
 *                     -> refused        pauses the queue; overridden or withdrawn
 *                     -> failed         after SEND_TIMEOUT_MS; retried or discarded
 */
export class OutboxMachine {
  private entries: OutboxEntry[] = [];
  private readonly effects: OutboxEffects;
  private readonly timeoutsByClientId = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(effects: OutboxEffects) {
    this.effects = effects;
  }

  /** A stored message starts as failed, so that nothing is resent unasked after a restart. */
  restoreMessage(message: OutgoingMessage): void {
    this.setEntries([...this.entries, { ...message, state: { status: 'failed' } }]);
  }

  enqueueMessage(message: OutgoingMessage): void {
    this.setEntries([...this.entries, { ...message, state: { status: 'queued' } }]);
  }

  retryMessage(clientId: string, seenSeq: number | null): void {
    if (this.findEntry(clientId)?.state.status !== 'failed') return;
    this.updateEntry(clientId, { seenSeq, state: { status: 'queued' } });
  }

  /** Removes entries that the sender discarded or whose server copy has arrived. */
  removeMessages(clientIds: string[]): void {
    const remainingEntries = this.entries.filter(({ clientId }) => !clientIds.includes(clientId));
    if (remainingEntries.length < this.entries.length) this.setEntries(remainingEntries);
  }

  /** Sends the refused entry again, without the check that refused it. */
  overrideConflict(): void {
    const entry = this.entries.find(hasStatus('refused'));
    if (entry?.state.status !== 'refused') return;
    const override =
      entry.state.conflict.code === 'AI_MODE' ? { shouldTakeOver: true } : { seenSeq: null };
    const affectedEntries = this.getEntryWithFollowUps(entry);
    this.setEntries(
      this.entries.map((other) =>
        affectedEntries.includes(other)
          ? { ...other, ...override, state: { status: 'queued' } }
          : other,
      ),
    );
  }

  cancelConflict(): void {
    const entry = this.entries.find(hasStatus('refused'));
    if (entry) this.withdrawEntry(entry, null);
  }

  /** Cancels all timers and ignores the results of requests in flight. */
  dispose(): void {
    this.entries = [];
    this.updateTimeouts();
  }

  private findEntry(clientId: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.clientId === clientId);
  }

  /** Queued messages of the same kind continue `entry`, so they share the outcome of its refusal. */
  private getEntryWithFollowUps(entry: OutboxEntry): OutboxEntry[] {
    const followUps = this.entries.filter(hasStatus('queued'));
    return [entry, ...followUps.filter(({ kind }) => kind === entry.kind)];
  }

  private updateEntry(clientId: string, fields: Partial<OutboxEntry>): void {
    if (!this.findEntry(clientId)) return;
    this.setEntries(
      this.entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...fields } : entry)),
    );
  }

  /** Applies a transition, then starts the next queued entry unless the queue is blocked. */
  private setEntries(entries: OutboxEntry[]): void {
    const isBlocked = entries.some(hasStatus('sending', 'refused'));
    const nextEntry = isBlocked ? undefined : entries.find(hasStatus('queued'));
    const attempt: OutboxEntry | undefined = nextEntry && {
      ...nextEntry,
      state: { status: 'sending' },
    };

    this.entries = entries.map((entry) => (attempt && entry === nextEntry ? attempt : entry));
    this.updateTimeouts();
    this.effects.onChange(this.entries);
    if (attempt) void this.sendAttempt(attempt);
  }

  /** Entries are immutable, so an attempt is current exactly while `entries` contains it. */
  private async sendAttempt(attempt: OutboxEntry): Promise<void> {
    if (!this.entries.includes(attempt)) return;
    try {
      await this.effects.sendMessage(attempt);
      // An acknowledgement counts even after the timeout.
      this.updateEntry(attempt.clientId, { state: { status: 'acknowledged' } });
    } catch (error: unknown) {
      if (!this.entries.includes(attempt)) return;
      if (error instanceof RefusalError) this.handleRefusal(attempt, error);
      else setTimeout(() => void this.sendAttempt(attempt), RESEND_DELAY_MS);
    }
  }

  private handleRefusal(entry: OutboxEntry, refusal: RefusalError): void {
    const conflict = getConflict(refusal);
    if (conflict) {
      this.updateEntry(entry.clientId, { state: { status: 'refused', conflict } });
      this.effects.onActionRequired();
    } else {
      this.withdrawEntry(entry, refusal);
    }
  }

  private withdrawEntry(entry: OutboxEntry, refusal: RefusalError | null): void {
    const withdrawnEntries = this.getEntryWithFollowUps(entry);
    this.effects.onWithdraw(withdrawnEntries, refusal);
    this.setEntries(this.entries.filter((other) => !withdrawnEntries.includes(other)));
  }

  /** Runs one timeout for each pending entry, and none while a refusal pauses the queue. */
  private updateTimeouts(): void {
    const isPaused = this.entries.some(hasStatus('refused'));
    const pendingIds = isPaused
      ? []
      : this.entries.filter(isPending).map((entry) => entry.clientId);

    for (const [clientId, timeout] of this.timeoutsByClientId) {
      if (pendingIds.includes(clientId)) continue;
      clearTimeout(timeout);
      this.timeoutsByClientId.delete(clientId);
    }
    for (const clientId of pendingIds) {
      if (this.timeoutsByClientId.has(clientId)) continue;
      const timeout = setTimeout(() => this.failPendingEntries(), SEND_TIMEOUT_MS);
      this.timeoutsByClientId.set(clientId, timeout);
    }
  }

  /** Fails the whole queue, because a later entry must not overtake the one that timed out. */
  private failPendingEntries(): void {
    this.setEntries(
      this.entries.map((entry) =>
        isPending(entry) ? { ...entry, state: { status: 'failed' } } : entry,
      ),
    );
    this.effects.onActionRequired();
  }
}

function hasStatus(...statuses: OutboxState['status'][]): (entry: OutboxEntry) => boolean {
  return (entry) => statuses.includes(entry.state.status);
}

const isPending = hasStatus('queued', 'sending');

function getConflict({ details }: RefusalError): SendConflict | null {
  switch (details.code) {
    case 'AI_MODE':
      return { code: details.code };
    case 'NEWER_MESSAGE':
      return { code: details.code, senderName: details.sender_name ?? FORMER_MEMBER_NAME };
    default:
      return null;
  }
}
