import { z } from 'zod';
import { timestampSchema } from './fields';
import { messageKindSchema } from './message';

/** `presence/{uid}`. Expires `PRESENCE_TTL_MS` after `updated_at`; `typing` after `TYPING_TTL_MS`. */
export const presenceSchema = z.object({
  /** Null for the visitor. */
  member_id: z.string().nullable(),
  is_viewing: z.boolean(),
  typing: messageKindSchema.nullable(),
  /** `seq` of the newest message that this user has had on screen. Does not expire. */
  seen_seq: z.int(),
  /** Clients write `serverTimestamp()`. */
  updated_at: timestampSchema,
});
export type Presence = z.infer<typeof presenceSchema>;

/** `reply_typing/{member_id}`. Expires `TYPING_TTL_MS` after `updated_at`; deleted when typing stops. */
export const replyTypingSchema = z.object({ updated_at: timestampSchema });
export type ReplyTyping = z.infer<typeof replyTypingSchema>;

/** `ai_draft/current`. Valid only while `epoch` and `answered_seq` equal the conversation's. */
export const aiDraftSchema = z.object({
  text: z.string(),
  epoch: z.int(),
  answered_seq: z.int(),
  updated_at: timestampSchema,
});
export type AiDraft = z.infer<typeof aiDraftSchema>;
