import { messageKindSchema } from '@baton/core/models/message';
import { z } from 'zod';

/** The state of one conversation's composer. */
export const draftSchema = z.object({
  /** Which of the two texts is being edited. */
  kind: messageKindSchema,
  reply: z.string(),
  note: z.string(),
  /** Members picked from suggestions. They resolve a name that several members share. */
  selectedMemberIds: z.array(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;
