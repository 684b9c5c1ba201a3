import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Closeable } from '../http/listen';
import { LOOPBACK_ADDRESS } from '../stack/stack';
import { isDeliverable, type MailContent } from './mail';

const CLOSE_TIMEOUT_MS = 100;

/** Listens on loopback only, without TLS or authentication, and relays nothing. */
export async function startSmtpServer(
  port: number,
  onMail: (content: MailContent) => void,
): Promise<Closeable> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, callback) {
      parseMail(stream, session).then((content) => {
        onMail(content);
        callback(isDeliverable(content) ? null : new Error('The recipient domain rejects mail.'));
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`SMTP server error: ${error.message}`));
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return { close: () => new Promise((resolve) => server.close(resolve)) };
}

async function parseMail(
  stream: SMTPServerDataStream,
  { envelope }: SMTPServerSession,
): Promise<MailContent> {
  const to = envelope.rcptTo.map(({ address }) => address);
  const { from, subject = '', text = '' } = await simpleParser(stream);
  return { from: from?.text ?? '', to, subject, text };
}
