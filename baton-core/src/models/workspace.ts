import { z } from 'zod';
import { MAX_AUTO_RETURN_MINUTES, MAX_LENGTH } from '../limits';
import { modeSchema } from './conversation';
import { createRequiredTextSchema, createTextSchema, timestampSchema } from './fields';

const AUTO_RETURN_MESSAGE = `Enter a whole number from 0 to ${MAX_AUTO_RETURN_MINUTES.toLocaleString('en-US')}.`;

export const workspaceSettingsSchema = z.object({
  name: createRequiredTextSchema('The workspace name', MAX_LENGTH.workspaceName),
  default_mode: modeSchema,
  ai_instructions: createTextSchema('AI instructions', MAX_LENGTH.aiInstructions),
  /** 0 disables auto-return. */
  auto_return_minutes: z
    .int(AUTO_RETURN_MESSAGE)
    .min(0, AUTO_RETURN_MESSAGE)
    .max(MAX_AUTO_RETURN_MINUTES, AUTO_RETURN_MESSAGE),
});
export type WorkspaceSettings = z.infer<typeof workspaceSettingsSchema>;

export const workspaceSchema = workspaceSettingsSchema.extend({
  id: z.string(),
  widget_key: z.string(),
  created_at: timestampSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;
