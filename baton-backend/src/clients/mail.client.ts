import { isLoopbackHost } from '@baton/core/transport-security';
import { createTransport } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 20_000;

/** Plain text only, so that no user-supplied text is ever interpreted as markup. */
export interface OutgoingMail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: OutgoingMail): Promise<void>;
}

export interface MailSettings {
  host: string;
  port: number;
  /** The `From` header. */
  from: string;
  credentials?: { user: string; pass: string };
}

/** Off loopback, a server that offers no TLS receives neither the credentials nor the mail. */
export function createMailer({ host, port, from, credentials }: MailSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    auth: credentials,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopbackHost(host),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
