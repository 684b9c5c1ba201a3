import {
  getMessageDocumentId,
  type MentionSpan,
  type Message,
  type SystemEvent,
} from '@baton/core/models/message';
import { isSameDay } from 'date-fns';
import type { OutboxEntry, OutboxState } from '../types/outbox';

const GROUP_INTERVAL_MS = 5 * 60_000;
// One shared array keeps a cached row shallowly equal to the row of its server copy.
const NO_MENTION_SPANS: MentionSpan[] = [];
const ESCALATION_EVENTS: SystemEvent['type'][] = ['ai_failed', 'ai_handoff', 'human_requested'];

export type BubbleVariant = 'visitor' | 'ai' | 'operator' | 'note';
export type Delivery = Message['delivery'] | 'seen';

const DELIVERY_BY_OUTBOX_STATUS: Record<OutboxState['status'], Delivery> = {
  queued: 'sending',
  sending: 'sending',
  refused: 'sending',
  acknowledged: 'sent',
  failed: 'failed',
};

export interface BubbleRow {
  type: 'bubble';
  /** The client id, so that a pending message and its server copy are one list item. */
  key: string;
  time: number;
  /** Null until the server's copy arrives. */
  seq: number | null;
  variant: BubbleVariant;
  senderId: string | null;
  /** The name at send time, for use until the directory has loaded. */
  senderName: string | null;
  body: string;
  mentionSpans: MentionSpan[];
  delivery: Delivery;
  isGroupStart: boolean;
  hasSeenLabel: boolean;
  isTarget: boolean;
}

export interface SystemRow {
  type: 'system';
  key: string;
  time: number;
  clientId: string;
  text: string;
  isEscalation: boolean;
  isTarget: boolean;
}

type ContentRow = BubbleRow | SystemRow;

export type ThreadRow =
  ContentRow | { type: 'day'; key: string; time: number } | { type: 'unread'; key: string };

export interface ThreadRowSource {
  messages: Message[];
  outboxEntries: OutboxEntry[];
  ownMemberId: string;
  visitorSeenSeq: number;
  firstUnreadSeq: number | null;
  targetSeq: number | null;
}

/** Builds the list's rows: stored messages in `seq` order, then the outbox in submission order. */
export function buildThreadRows(source: ThreadRowSource): ThreadRow[] {
  const contentRows = [...buildMessageRows(source), ...buildOutboxRows(source)];
  const isConversationStart = source.messages[0]?.seq === 1;
  const rows: ThreadRow[] = [];
  let previousTime: number | null = null;
  for (const row of contentRows) {
    // A label above a partial range would move when the preceding page loads.
    if (previousTime === null ? isConversationStart : isLaterDay(row.time, previousTime)) {
      rows.push({ type: 'day', key: `day:${row.key}`, time: row.time });
    }
    if (row.type === 'bubble' && row.seq !== null && row.seq === source.firstUnreadSeq) {
      rows.push({ type: 'unread', key: `unread:${row.key}` });
    }
    const isContinuation = row.type === 'bubble' && continuesGroup(row, rows.at(-1));
    rows.push(isContinuation ? { ...row, isGroupStart: false } : row);
    previousTime = row.time;
  }
  return rows;
}

/** Rows are flat, and rows of one type have the same fields. */
export function areRowsEqual(first: ThreadRow, second: ThreadRow): boolean {
  const fieldNames = Object.keys(first) as (keyof ThreadRow)[];
  return fieldNames.every((name) => first[name] === second[name]);
}

function isLaterDay(time: number, previousTime: number): boolean {
  return time > previousTime && !isSameDay(time, previousTime);
}

function continuesGroup(row: BubbleRow, previousRow: ThreadRow | undefined): boolean {
  return (
    previousRow?.type === 'bubble' &&
    previousRow.variant === row.variant &&
    previousRow.senderId === row.senderId &&
    row.time - previousRow.time < GROUP_INTERVAL_MS
  );
}

function buildMessageRows({ messages, visitorSeenSeq, targetSeq }: ThreadRowSource): ContentRow[] {
  const lastReply = messages.filter(({ kind }) => kind === 'reply').at(-1);
  const rows: ContentRow[] = [];
  for (const message of messages) {
    const isTarget = message.seq === targetSeq;
    if (message.sender_type === 'system') {
      appendSystemRow(rows, message, isTarget);
      continue;
    }
    const variant = message.kind === 'note' ? 'note' : message.sender_type;
    const isSeen = (variant === 'operator' || variant === 'ai') && message.seq <= visitorSeenSeq;
    rows.push({
      type: 'bubble',
      key: message.client_id,
      time: message.created_at,
      seq: message.seq,
      variant,
      senderId: message.sender_member_id,
      senderName: message.sender_name,
      body: message.body,
      mentionSpans: message.mention_spans.length > 0 ? message.mention_spans : NO_MENTION_SPANS,
      delivery: isSeen ? 'seen' : 'sent',
      isGroupStart: true,
      hasSeenLabel: isSeen && message === lastReply,
      isTarget,
    });
  }
  return rows;
}

/** Folds consecutive system messages of one command into one row. */
function appendSystemRow(rows: ContentRow[], message: Message, isTarget: boolean): void {
  const isEscalation = message.event !== null && ESCALATION_EVENTS.includes(message.event.type);
  const previousRow = rows.at(-1);
  if (previousRow?.type === 'system' && previousRow.clientId === message.client_id) {
    previousRow.text += ` · ${message.body}`;
    previousRow.isEscalation ||= isEscalation;
    previousRow.isTarget ||= isTarget;
    return;
  }
  rows.push({
    type: 'system',
    key: message.id,
    time: message.created_at,
    clientId: message.client_id,
    text: message.body,
    isEscalation,
    isTarget,
  });
}

function buildOutboxRows({ messages, outboxEntries, ownMemberId }: ThreadRowSource): BubbleRow[] {
  return outboxEntries
    .filter(
      ({ clientId }) => !messages.some((message) => getMessageDocumentId(message) === clientId),
    )
    .map((entry) => ({
      type: 'bubble',
      key: entry.clientId,
      time: entry.createdAt,
      seq: null,
      variant: entry.kind === 'note' ? 'note' : 'operator',
      senderId: ownMemberId,
      senderName: null,
      body: entry.body,
      mentionSpans: NO_MENTION_SPANS,
      delivery: DELIVERY_BY_OUTBOX_STATUS[entry.state.status],
      isGroupStart: true,
      hasSeenLabel: false,
      isTarget: false,
    }));
}
