import { workspaceSettingsSchema, type WorkspaceSettings } from '@baton/core/models/workspace';
import { z } from 'zod';

const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
// Arabic and Persian number pads emit their own digits, whose low four bits hold the value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns NaN unless `text` is a non-negative integer. */
function parseInteger(text: string): number {
  const asciiText = text
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  return INTEGER_PATTERN.test(asciiText) ? Number(asciiText.replaceAll(',', '')) : NaN;
}

export const workspaceFormSchema = workspaceSettingsSchema.extend({
  auto_return_minutes: z
    .string()
    .transform(parseInteger)
    .pipe(workspaceSettingsSchema.shape.auto_return_minutes),
});
export type WorkspaceFormValues = z.input<typeof workspaceFormSchema>;

export function createWorkspaceFormValues(settings: WorkspaceSettings): WorkspaceFormValues {
  const { name, default_mode, ai_instructions, auto_return_minutes } = settings;
  return { name, default_mode, ai_instructions, auto_return_minutes: String(auto_return_minutes) };
}
