import { z } from 'zod';
import { getFirebaseOptions, getOrigin, type Stack } from '../stack/stack';
import type { MailContent } from './mail';

const oobCodesSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string(), requestType: z.string() })),
});
const resetResponseSchema = z.object({ email: z.string() });

/** The Auth emulator sends no mail. This composes the mail for each of its unused reset codes. */
export async function fetchResetMails(stack: Stack): Promise<MailContent[]> {
  const response = await fetch(
    `${getOrigin(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/oobCodes`,
  );
  return oobCodesSchema
    .parse(await response.json())
    .oobCodes.filter(({ requestType }) => requestType === 'PASSWORD_RESET')
    .map(({ email, oobLink }) => ({
      from: 'Firebase Authentication',
      to: [email],
      subject: 'Reset your password for Baton',
      text: `Follow this link to reset your password:\n${oobLink}\n\nIf you didn’t ask for this, ignore this email.`,
    }));
}

/**
 * Validates `oobCode` and, with `newPassword`, consumes it to set the password.
 * Returns the account's email address, or null if the code is invalid or already used.
 */
export async function submitResetCode(
  stack: Stack,
  fields: { oobCode: string; newPassword?: string },
): Promise<string | null> {
  const { apiKey } = getFirebaseOptions(stack);
  const response = await fetch(
    `${getOrigin(stack, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=${apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(fields),
    },
  );
  return response.ok ? resetResponseSchema.parse(await response.json()).email : null;
}
