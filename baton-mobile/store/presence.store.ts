import type { PresenceSummary } from '../utils/presence';
import { createKeyedStore } from './keyed-store';

export const EMPTY_PRESENCE: PresenceSummary = {
  colleagues: [],
  isVisitorOnline: null,
  isVisitorTyping: false,
  visitorSeenSeq: 0,
};

/** Presence in each open conversation, by conversation id. */
export const usePresenceStore = createKeyedStore<PresenceSummary>();
