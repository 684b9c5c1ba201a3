import { z } from 'zod';
import { timestampSchema } from './fields';
import { messageKindSchema, senderTypeSchema } from './message';

export const modeSchema = z.enum(['ai', 'human']);
export type Mode = z.infer<typeof modeSchema>;

export const statusSchema = z.enum(['new', 'active', 'resolved']);
export type Status = z.infer<typeof statusSchema>;

export const escalationReasonSchema = z.enum([
  'ai_failed',
  'ai_handoff',
  'human_requested',
  'unanswered',
]);
export type EscalationReason = z.infer<typeof escalationReasonSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  workspace_id: z.string(),
  visitor_id: z.string(),
  /** The visitor's Firebase Auth uid. */
  visitor_uid: z.string(),
  /** Denormalized from the visitor with `getVisitorLabel`. */
  visitor_label: z.string(),

  status: statusSchema,
  mode: modeSchema,
  assignee_id: z.string().nullable(),
  /** The member who took over. May differ from `assignee_id`. Always null in AI mode. */
  holder_id: z.string().nullable(),
  tag_ids: z.array(z.string()),
  /** True once the visitor has started a newer conversation. The widget no longer shows this one. */
  is_superseded: z.boolean().default(false),
  /** Fencing token. Increments at each takeover, mode change, resolve and reopen. */
  epoch: z.int(),
  needs_human: escalationReasonSchema.nullable(),
  /** Non-null exactly when `needs_human` is. */
  waiting_since: timestampSchema.nullable(),
  /** Start of the auto-return interval. Null while auto-return does not apply. */
  silent_since: timestampSchema.nullable(),

  /** `seq` of the last message. */
  seq: z.int(),
  last_visitor_seq: z.int(),
  /** Visitor messages up to this `seq` have a reply. */
  answered_seq: z.int(),
  /** `last_visitor_seq` at the last AI failure or handoff. Bounds retries after auto-return. */
  escalated_seq: z.int(),
  last_operator_reply: z.object({ seq: z.int(), member_id: z.string() }).nullable(),

  /** Orders the inbox and decides unread state. A silent system message does not change it. */
  last_message_at: timestampSchema,
  last_message_preview: z.string(),
  /** The message that `last_message_preview` was taken from. */
  preview_source: z
    .object({
      message_id: z.string(),
      sender_type: senderTypeSchema,
      sender_member_id: z.string().nullable(),
      kind: messageKindSchema,
    })
    .nullable(),

  last_operator_activity_at: timestampSchema.nullable(),
  created_at: timestampSchema,
  /** Strictly increasing, and never earlier than a message's `created_at`. */
  updated_at: timestampSchema,
  resolved_at: timestampSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** `members/{member_id}/read_markers/{conversation_id}`. `last_read_at` never decreases. */
export const readMarkerSchema = z.object({
  member_id: z.string(),
  conversation_id: z.string(),
  last_read_at: timestampSchema,
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;
