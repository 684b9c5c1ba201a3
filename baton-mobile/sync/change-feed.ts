import type { Conversation } from '@baton/core/models/conversation';
import type { ChangeSource } from '../services/inbox.service';
import type { Unsubscribe } from '../types/subscription';

const WINDOW_SIZE = 30;
const MAX_CATCH_UP_SIZE = 300;
// `updated_at` is assigned before the commit, so changes do not commit in exactly that order.
const CATCH_UP_OVERLAP_MS = 10_000;

interface ChangeFeedOptions {
  source: ChangeSource;
  onChanges: (changes: Conversation[]) => void;
  /** More conversations changed during an outage than one catch-up request returns. */
  onOverflow: () => void;
}

/**
 * Reports every change to a workspace's conversations. It listens to the most recent changes, and
 * fetches the remainder when more than `WINDOW_SIZE` occur between two snapshots.
 */
export class ChangeFeed {
  private readonly options: ChangeFeedOptions;
  private firstSnapshot: Promise<void> | null = null;
  private unsubscribe: Unsubscribe | null = null;
  /** Every change up to this `updated_at` has been reported. Null before the first snapshot. */
  private lastEventTime: number | null = null;
  private isCatchingUp = false;

  constructor(options: ChangeFeedOptions) {
    this.options = options;
  }

  /** Idempotent. Resolves at the first server snapshot. */
  start(): Promise<void> {
    this.firstSnapshot ??= new Promise((resolve) => {
      this.unsubscribe = this.options.source.listenToLatestChanges(WINDOW_SIZE, {
        onValue: (changes) => {
          this.applySnapshot(changes);
          resolve();
        },
      });
    });
    return this.firstSnapshot;
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private applySnapshot(changes: Conversation[]): void {
    this.options.onChanges(changes);
    const windowStart = changes[WINDOW_SIZE - 1]?.updated_at ?? 0;
    if (this.lastEventTime !== null && windowStart > this.lastEventTime) {
      void this.catchUp(this.lastEventTime);
    } else {
      this.lastEventTime = changes[0]?.updated_at ?? 0;
    }
  }

  /** A failure leaves `lastEventTime` unchanged, so the next snapshot repeats the request. */
  private async catchUp(since: number): Promise<void> {
    if (this.isCatchingUp) return;
    this.isCatchingUp = true;
    const changes = await this.options.source
      .fetchChangesSince(since - CATCH_UP_OVERLAP_MS, MAX_CATCH_UP_SIZE)
      .catch(() => null);
    this.isCatchingUp = false;
    if (changes === null || this.unsubscribe === null) return;

    this.lastEventTime = changes[0]?.updated_at ?? since;
    if (changes.length < MAX_CATCH_UP_SIZE) this.options.onChanges(changes);
    else this.options.onOverflow();
  }
}
