import express, { type Express } from 'express';
import { z } from 'zod';
import { startHttpServer, type Closeable } from '../http/listen';
import type { Stack } from '../stack/stack';
import { submitResetCode } from './auth-emulator';
import type { Mail } from './mail';
import { Mailbox } from './mailbox';
import {
  MIN_PASSWORD_LENGTH,
  renderExpiredLinkPage,
  renderMailboxPage,
  renderPasswordForm,
  renderPasswordSavedPage,
} from './pages';
import { startSmtpServer } from './smtp-server';

const mailQuerySchema = z.object({ to: z.string().toLowerCase().optional() });
const resetQuerySchema = z.object({ oobCode: z.string().catch('') });
const passwordFormSchema = z.object({ newPassword: z.string().min(MIN_PASSWORD_LENGTH) });

/** Starts the SMTP server and the HTTP server that displays its mail. */
export async function startMailbox(stack: Stack): Promise<Closeable> {
  const mailbox = new Mailbox(stack);
  const app = express().use(express.urlencoded());
  addMailRoutes(app, mailbox);
  addPasswordRoutes(app, stack);

  const servers = [
    await startSmtpServer(stack.ports.smtp, (content) => mailbox.addMail(content)),
    await startHttpServer(stack, 'mailbox', app),
  ];
  return {
    async close() {
      await Promise.all(servers.map((server) => server.close()));
    },
  };
}

/** Both routes accept `?to=ADDRESS`. */
function addMailRoutes(app: Express, mailbox: Mailbox): void {
  async function findMails(query: unknown): Promise<Mail[]> {
    const { to } = mailQuerySchema.parse(query);
    const mails = await mailbox.listMails();
    return to ? mails.filter((mail) => mail.to.includes(to)) : mails;
  }

  app.get('/', async (request, response) => {
    response.send(renderMailboxPage(await findMails(request.query)));
  });
  app.get('/api/mails', async (request, response) => {
    response.json(await findMails(request.query));
  });
}

/** Stands in for the password reset page that Firebase hosts for a real project. */
function addPasswordRoutes(app: Express, stack: Stack): void {
  app.get('/set-password', async (request, response) => {
    const email = await submitResetCode(stack, resetQuerySchema.parse(request.query));
    response.send(email ? renderPasswordForm(email) : renderExpiredLinkPage());
  });

  app.post('/set-password', async (request, response) => {
    const { oobCode } = resetQuerySchema.parse(request.query);
    const newPassword = passwordFormSchema.safeParse(request.body).data?.newPassword;
    const email = await submitResetCode(stack, { oobCode, newPassword });
    if (!email) response.send(renderExpiredLinkPage());
    else if (!newPassword) response.send(renderPasswordForm(email, 'That password is too short.'));
    else response.send(renderPasswordSavedPage(email));
  });
}
