import { createMailer } from '@baton/backend/clients/mail.client';
import { isLoopbackHost } from '@baton/core/transport-security';
import { sendPasswordResetEmail } from 'firebase/auth';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createAuth, signInWithPassword } from '../../dev/client/auth';
import { UNDELIVERABLE_DOMAIN } from '../../dev/mailbox/mail';
import { createTestAccount, createUniqueEmail } from '../support/accounts';
import { listMails, setPasswordFromMail, waitForMail, type ReceivedMail } from '../support/mailbox';
import { stack } from '../support/stack';
import { firestore } from '../support/store';
import { readMember } from '../support/team-store';
import { createTestWorkspace } from '../support/workspace';

vi.mock('@baton/core/transport-security', { spy: true });

describe('SMTP delivery', () => {
  it('fails against a remote server that offers no TLS', async () => {
    // The local server, which offers no TLS, stands in for the remote one.
    vi.mocked(isLoopbackHost).mockReturnValueOnce(false);
    const mailer = createMailer({
      host: stack.host,
      port: stack.ports.smtp,
      from: 'baton@mail.example',
    });

    const delivery = mailer.sendMail({ to: createUniqueEmail(), subject: 'Hello', text: 'Hello' });

    await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
  });

  it('marks an invitation that the server rejects as failed', async () => {
    const { id, admin } = await createTestWorkspace();
    const email = `${id}@${UNDELIVERABLE_DOMAIN}`;

    const { member_id } = await admin.run('inviteMember', { email, role: 'operator' });

    await expect
      .poll(() => readMember(firestore, id, member_id))
      .toMatchObject({ invitation_delivery: 'failed' });
  });
});

describe('an invitation with markup and line breaks in its names', () => {
  const email = createUniqueEmail();
  let mail: ReceivedMail;

  beforeAll(async () => {
    const workspace = await createTestWorkspace({ name: '<b>Fern</b>\r\nBcc: copy@mail.example' });
    const admin = await workspace.addMember({ name: '<img src=x>\n王芳', role: 'admin' });
    await admin.run('inviteMember', { email, role: 'operator' });
    mail = await waitForMail(email);
  });

  it('has them as text in the subject', () => {
    expect(mail.subject).toBe('You’re invited to <b>Fern</b> Bcc: copy@mail.example on Baton');
  });

  it('has them as text in the body', () => {
    expect(mail.text).toContain('<img src=x> 王芳 invited you to join <b>Fern</b> Bcc:');
  });

  it('has no other recipient', () => {
    expect(mail.to).toEqual([email]);
  });

  it('is escaped on the mailbox page', async () => {
    const html = await (await fetch(mail.pageUrl)).text();

    expect(html).toContain('&lt;img src=x>');
    expect(html).not.toContain('<img');
  });

  it('is not listed again as a reset mail', async () => {
    expect(await listMails(email)).toHaveLength(1);
  });
});

describe('the link in a reset mail', () => {
  const password = 'a-new-password';

  async function requestResetMail() {
    const { email, uid } = await createTestAccount();
    await sendPasswordResetEmail(createAuth(stack), email);
    return { email, uid, mail: await waitForMail(email, /Reset/) };
  }

  it('sets the password', async () => {
    const { email, uid, mail } = await requestResetMail();

    await setPasswordFromMail(mail, password);

    expect((await signInWithPassword(stack, { email, password })).uid).toBe(uid);
  });

  it('rejects a password of fewer than 8 characters', async () => {
    const { mail } = await requestResetMail();

    await expect(setPasswordFromMail(mail, '1234567')).rejects.toThrow('rejected the password');
  });

  it('expires after one use', async () => {
    const { mail } = await requestResetMail();

    await setPasswordFromMail(mail, password);

    expect(await (await fetch(mail.link)).text()).toContain('This link has expired');
  });
});
