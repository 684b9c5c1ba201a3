import type { InboxFilterName } from '@baton/core/conversation/inbox-filters';

/** These lists display a count, so they are live from the start of a session. */
export const COUNTED_FILTER_NAMES: InboxFilterName[] = ['new', 'unassigned', 'mine', 'needs_human'];

/** A larger count is displayed as "20+". */
export const MAX_EXACT_COUNT = 20;

/** The refresh interval of relative times, whose resolution is one minute. */
export const RELATIVE_TIME_INTERVAL_MS = 10_000;
