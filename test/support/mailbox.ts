import { waitUntil } from '../../dev/client/wait';
import { mailSchema, type Mail } from '../../dev/mailbox/mail';
import { getOrigin } from '../../dev/stack/stack';
import { stack } from './stack';

export interface ReceivedMail extends Mail {
  link: string;
  /** The mailbox page, filtered to the recipient. */
  pageUrl: string;
}

function getMailboxUrl(path: string, address: string): string {
  return `${getOrigin(stack, 'mailbox')}${path}?to=${encodeURIComponent(address)}`;
}

/** Returns the mail delivered to `address`, newest first. */
export async function listMails(address: string): Promise<Mail[]> {
  const response = await fetch(getMailboxUrl('/api/mails', address));
  return mailSchema.array().parse(await response.json());
}

/** Waits for the newest mail to `address` whose subject matches. The default is an invitation. */
export function waitForMail(address: string, subjectPattern = /invited/): Promise<ReceivedMail> {
  return waitUntil(`a mail to ${address} matches ${subjectPattern}`, async () => {
    const mail = (await listMails(address)).find(({ subject }) => subjectPattern.test(subject));
    return mail?.link ? { ...mail, link: mail.link, pageUrl: getMailboxUrl('/', address) } : null;
  });
}

/** Submits the set-password page that `mail` links to. */
export async function setPasswordFromMail(mail: ReceivedMail, newPassword: string): Promise<void> {
  const response = await fetch(mail.link, {
    method: 'POST',
    body: new URLSearchParams({ newPassword }),
  });
  if (!(await response.text()).includes('Password saved')) {
    throw new Error(`The page at ${mail.link} rejected the password.`);
  }
}
