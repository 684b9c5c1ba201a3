import { getOrigin, type Stack } from '../stack/stack';
import { fetchResetMails } from './auth-emulator';
import { isDeliverable, type Mail, type MailContent } from './mail';

// The Auth emulator serves no page at its own links.
const EMULATOR_LINK_PATTERN = /http\S+\/emulator\/action\S*[?&]oobCode=([\w-]+)\S*/;

/** Stores SMTP mail and the Auth emulator's reset mail in memory. */
export class Mailbox {
  private readonly mailsById = new Map<string, Mail>();

  constructor(private readonly stack: Stack) {}

  addMail(content: MailContent): void {
    const mail = this.createMail(content);
    this.mailsById.set(mail.id, mail);
  }

  /** Returns the delivered mail, newest first. */
  async listMails(): Promise<Mail[]> {
    for (const content of await fetchResetMails(this.stack)) {
      const mail = this.createMail(content);
      if (!this.mailsById.has(mail.id)) this.mailsById.set(mail.id, mail);
    }
    return [...this.mailsById.values()].filter(isDeliverable).reverse();
  }

  /** The id is the reset code, so that an invitation is not listed again as a reset mail. */
  private createMail(content: MailContent): Mail {
    const receivedAt = Date.now();
    const oobCode = EMULATOR_LINK_PATTERN.exec(content.text)?.[1];
    if (!oobCode) return { ...content, id: crypto.randomUUID(), link: null, receivedAt };

    const link = `${getOrigin(this.stack, 'mailbox')}/set-password?oobCode=${oobCode}`;
    const text = content.text.replace(EMULATOR_LINK_PATTERN, link);
    return { ...content, id: oobCode, text, link, receivedAt };
  }
}
