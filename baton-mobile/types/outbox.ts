import { timestampSchema } from '@baton/core/models/fields';
import { messageKindSchema } from '@baton/core/models/message';
import { z } from 'zod';

export const outgoingMessageSchema = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  kind: messageKindSchema,
  body: z.string(),
  mentionIds: z.array(z.string()),
  shouldTakeOver: z.boolean(),
  seenSeq: z.int().nullable(),
  /** Server time of submission. Displayed until the server's copy arrives; never used for order. */
  createdAt: timestampSchema,
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** A refusal that the sender can override. */
export type SendConflict = { code: 'AI_MODE' } | { code: 'NEWER_MESSAGE'; senderName: string };

export type OutboxState =
  | { status: 'queued' | 'sending' | 'acknowledged' | 'failed' }
  | { status: 'refused'; conflict: SendConflict };

export interface OutboxEntry extends OutgoingMessage {
  state: OutboxState;
}
