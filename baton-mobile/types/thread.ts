import type { Message } from '@baton/core/models/message';

/** The loaded messages of one open conversation. */
export interface Thread {
  /** `cached`: the messages come from the device and the server has not confirmed them yet. */
  status: 'loading' | 'cached' | 'live' | 'failed';
  /** The range that the list shows, ascending by `seq`, without gaps. */
  messages: Message[];
  /** The newest page. It is disjoint from `messages` after a jump to an old message or an outage. */
  latestMessages: Message[];
  /** Increments when `messages` is replaced by an unrelated range. */
  rangeVersion: number;
  pageStatus: Record<PageDirection, PageStatus>;
  /** The message that the list centers and highlights. */
  targetSeq: number | null;
  /** Messages after this `seq` arrived while the end of the list was off screen. */
  seenSeq: number;
  /** The newest `seq` when the conversation was opened. Fixed once the server has answered. */
  initialSeq: number;
  /** The read marker at that time. Null if there was none, and undefined while it loads. */
  initialReadAt: number | null | undefined;
}

export type PageStatus = 'idle' | 'loading' | 'failed';

export type PageDirection = 'older' | 'newer';
