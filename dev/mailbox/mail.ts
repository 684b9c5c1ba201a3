import { z } from 'zod';

/** The SMTP server rejects mail to this domain, which demonstrates a failed invitation. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

export const mailSchema = z.object({
  id: z.string(),
  from: z.string(),
  to: z.array(z.string()),
  subject: z.string(),
  text: z.string(),
  /** The URL of the set-password page in `text`. Null if the mail has none. */
  link: z.string().nullable(),
  /** Epoch milliseconds. */
  receivedAt: z.number(),
});
export type Mail = z.infer<typeof mailSchema>;

export type MailContent = Pick<Mail, 'from' | 'to' | 'subject' | 'text'>;

export function isDeliverable({ to }: MailContent): boolean {
  return !to.some((address) => address.endsWith(`@${UNDELIVERABLE_DOMAIN}`));
}
