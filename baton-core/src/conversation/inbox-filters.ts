import { escalationReasonSchema, type Conversation } from '../models/conversation';

export const INBOX_TABS = ['new', 'unassigned', 'mine', 'active', 'all', 'resolved'] as const;
export type InboxTab = (typeof INBOX_TABS)[number];

export const INBOX_FILTER_NAMES = [...INBOX_TABS, 'needs_human'] as const;
export type InboxFilterName = (typeof INBOX_FILTER_NAMES)[number];

/** Holds if the conversation's `field` equals one of `values`. */
export interface InboxCondition {
  field: 'status' | 'assignee_id' | 'needs_human';
  values: (string | null)[];
}

/** Ties are broken by conversation id in the same direction, as Firestore does. */
export interface InboxOrder {
  field: 'last_message_at' | 'waiting_since';
  direction: 'asc' | 'desc';
}

/** One list of the inbox, as data from which both the query and local matching are derived. */
export interface InboxFilter {
  conditions: InboxCondition[];
  order: InboxOrder;
}

const NEWEST_FIRST: InboxOrder = { field: 'last_message_at', direction: 'desc' };
const LONGEST_WAIT_FIRST: InboxOrder = { field: 'waiting_since', direction: 'asc' };
const IS_UNRESOLVED: InboxCondition = { field: 'status', values: ['new', 'active'] };

export function getInboxFilter(name: InboxFilterName, memberId: string): InboxFilter {
  const conditionsByName: Record<InboxFilterName, InboxCondition[]> = {
    new: [{ field: 'status', values: ['new'] }],
    unassigned: [{ field: 'assignee_id', values: [null] }, IS_UNRESOLVED],
    mine: [{ field: 'assignee_id', values: [memberId] }, IS_UNRESOLVED],
    active: [{ field: 'status', values: ['active'] }],
    all: [],
    resolved: [{ field: 'status', values: ['resolved'] }],
    needs_human: [{ field: 'needs_human', values: escalationReasonSchema.options }],
  };
  const order = name === 'needs_human' ? LONGEST_WAIT_FIRST : NEWEST_FIRST;
  return { conditions: conditionsByName[name], order };
}

function matchesFilter(conversation: Conversation, filter: InboxFilter): boolean {
  return filter.conditions.every(({ field, values }) => values.includes(conversation[field]));
}

/** Negative if `first` precedes `second` in `order`. */
export function compareConversations(
  first: Conversation,
  second: Conversation,
  { field, direction }: InboxOrder,
): number {
  const ascending = (first[field] ?? 0) - (second[field] ?? 0) || compareIds(first.id, second.id);
  return direction === 'asc' ? ascending : -ascending;
}

/** The local equivalent of the filter's query. */
export function filterConversations(
  conversations: Conversation[],
  filter: InboxFilter,
): Conversation[] {
  return conversations
    .filter((conversation) => matchesFilter(conversation, filter))
    .sort((first, second) => compareConversations(first, second, filter.order));
}

// Firestore orders ids by code point, unlike `localeCompare`.
function compareIds(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
