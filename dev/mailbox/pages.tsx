import type { VNode } from 'preact';
import { renderPage } from '../http/page';
import { UNDELIVERABLE_DOMAIN, type Mail } from './mail';

export const MIN_PASSWORD_LENGTH = 8;

const MAILBOX_STYLESHEET = `
  header { display: flex; align-items: baseline; justify-content: space-between; }
  article { margin-block: 16px; padding: 16px; border: 1px solid #8e8e9366; border-radius: 16px; }
  article h2 { margin: 0; font-size: 1.125rem; }
  article p { margin-bottom: 0; white-space: pre-wrap; }
  small { display: block; color: light-dark(#636366, #c7c7cc); }
  a { color: light-dark(#0066cc, #2997ff); font-weight: 600; }
`;

export function renderMailboxPage(mails: Mail[]): string {
  return renderPage(
    { title: 'Mailbox', head: <style>{MAILBOX_STYLESHEET}</style> },
    <main>
      <header>
        <h1>Mailbox</h1>
        <a href="">Refresh</a>
      </header>
      <small>
        Invitations and password resets arrive here, and nothing leaves this computer. Invite an
        address at {UNDELIVERABLE_DOMAIN} to see a failed delivery.
      </small>
      {mails.length === 0 && <p>No mail yet. Invite someone from Team in the app’s Settings.</p>}
      {mails.map((mail) => (
        <MailCard key={mail.id} mail={mail} />
      ))}
    </main>,
  );
}

function MailCard({ mail }: { mail: Mail }): VNode {
  const [textBeforeLink, textAfterLink] = mail.link ? mail.text.split(mail.link) : [mail.text];
  return (
    <article aria-label={mail.subject}>
      <h2>{mail.subject}</h2>
      <small>To {mail.to.join(', ')}</small>
      <small>
        From {mail.from} at {new Date(mail.receivedAt).toLocaleTimeString()}
      </small>
      <p>
        {textBeforeLink}
        {/* A relative URL also works from a phone on the local network. */}
        {mail.link && <a href={`/set-password${new URL(mail.link).search}`}>Set your password</a>}
        {textAfterLink}
      </p>
    </article>
  );
}

export function renderPasswordForm(email: string, errorMessage?: string): string {
  return renderPage(
    { title: 'Set your password' },
    <main>
      <h1>Set your password</h1>
      <p>
        For {email}. Use at least {MIN_PASSWORD_LENGTH} characters.
      </p>
      <form method="post">
        <label>
          New password
          <input
            name="newPassword"
            type="password"
            autocomplete="new-password"
            minLength={MIN_PASSWORD_LENGTH}
            required
          />
        </label>
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <button>Save password</button>
      </form>
    </main>,
  );
}

export function renderPasswordSavedPage(email: string): string {
  return renderNotice('Password saved', `Open Baton and sign in as ${email}.`);
}

export function renderExpiredLinkPage(): string {
  return renderNotice(
    'This link has expired',
    'Tap “Forgot password” on Baton’s sign-in screen to get a new one.',
  );
}

function renderNotice(title: string, text: string): string {
  return renderPage(
    { title },
    <main>
      <h1>{title}</h1>
      <p>{text}</p>
    </main>,
  );
}
