import type { InboxFilterName } from '@baton/core/conversation/inbox-filters';

/** These lists display a count, so they are live from the start of a session. */
export const COUNTED_FILTER_NAMES: InboxFilterName[] = ['new', 'unassigned', 'mine', 'needs_human'];

/** A larger count on a tab is displayed as "20+". */
export const MAX_TAB_COUNT = 20;

/**
 * The same cap for waiting visitors and unread notifications. Each counted item is a document read,
 * and opening the inbox has a budget of 150.
 */
export const MAX_ALERT_COUNT = 9;

/** The refresh interval of relative times, whose resolution is one minute. */
export const RELATIVE_TIME_INTERVAL_MS = 10_000;
