import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { createRequiredTextSchema, timestampSchema } from './fields';

export const senderTypeSchema = z.enum(['visitor', 'ai', 'operator', 'system']);

export const messageKindSchema = z.enum(['reply', 'note']);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const messageBodySchema = createRequiredTextSchema('A message', MAX_LENGTH.messageBody);

/** Null when the change is automatic or is implied by another change in the same command. */
const actorIdSchema = z.string().nullable();

/** What a system message records. Members are referenced by id so that names can be erased. */
const systemEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum([
      'taken_over',
      'returned_to_ai',
      'unassigned',
      'activated',
      'resolved',
      'reopened',
    ]),
    actor_id: actorIdSchema,
  }),
  z.object({ type: z.literal('assigned'), actor_id: actorIdSchema, assignee_id: z.string() }),
  z.object({
    type: z.enum(['tag_added', 'tag_removed']),
    actor_id: actorIdSchema,
    tag_id: z.string(),
    tag_name: z.string(),
  }),
  z.object({ type: z.literal('tag_deleted'), tag_id: z.string(), tag_name: z.string() }),
  z.object({ type: z.literal('auto_returned'), minutes: z.int() }),
  z.object({ type: z.literal('ai_handoff'), reason: z.string() }),
  z.object({ type: z.enum(['ai_failed', 'human_requested', 'holder_removed']) }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

/** The range of one `@Name` in a note's body, `@` included, in UTF-16 code units. */
const mentionSpanSchema = z.object({ member_id: z.string(), start: z.int(), end: z.int() });
export type MentionSpan = z.infer<typeof mentionSpanSchema>;

export const messageSchema = z.object({
  /** A uuid. For the document id, see `getMessageDocumentId`. */
  id: z.string(),
  conversation_id: z.string(),
  /** Shared by all messages that one command wrote. */
  client_id: z.string(),
  /** Position in the conversation, from 1, without gaps. */
  seq: z.int(),
  sender_type: senderTypeSchema,
  sender_member_id: z.string().nullable(),
  /** The operator's name at send time, for the widget, which cannot read members. */
  sender_name: z.string().nullable(),
  /** System messages are internal, so their kind is `note`. */
  kind: messageKindSchema,
  body: z.string(),
  mentions: z.array(z.string()),
  mention_spans: z.array(mentionSpanSchema),
  /** The visitor's uid on replies. Null on notes and system messages. */
  visible_to: z.string().nullable(),
  event: systemEventSchema.nullable(),
  /** Strictly increasing with `seq`. */
  created_at: timestampSchema,
  delivery: z.enum(['sending', 'sent', 'failed']),
});
export type Message = z.infer<typeof messageSchema>;

/** A command writes at most one reply or note, so storing it under `client_id` makes a retry safe. */
export function getMessageDocumentId({ sender_type, client_id, seq }: Message): string {
  return sender_type === 'system' ? `${client_id}.${seq}` : client_id;
}
