import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { createRequiredTextSchema } from './fields';

export const tagFieldsSchema = z.object({
  name: createRequiredTextSchema('A tag name', MAX_LENGTH.tagName),
  color: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'Enter a color such as #0071E3.'),
});
export type TagFields = z.infer<typeof tagFieldsSchema>;

export const tagSchema = tagFieldsSchema.extend({ id: z.string(), workspace_id: z.string() });
export type Tag = z.infer<typeof tagSchema>;
