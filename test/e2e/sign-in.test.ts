import { createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { waitForMail } from '../support/mailbox';
import { InboxPage } from './pages/inbox';
import { SignInPage } from './pages/sign-in';
import { ThreadPage } from './pages/thread';

test.describe('with a password', () => {
  test('shows each validation error beside its field', async ({ openApp }) => {
    const signIn = new SignInPage(await openApp(null));

    await signIn.signIn({ email: 'ana@', password: '7 chars' });

    await expect(signIn.emailField).toHaveAccessibleDescription('Enter a valid email address.');
    await expect(signIn.passwordField).toHaveAccessibleDescription(
      'Password must be at least 8 characters.',
    );
  });

  test('keeps the address after a wrong password', async ({ openApp, workspace }) => {
    const signIn = new SignInPage(await openApp(null));

    await signIn.signIn({ email: workspace.operator.email, password: 'wrong-password' });

    await expect(signIn.page.getByRole('alert')).toContainText('Wrong email or password.');
    await expect(signIn.emailField).toHaveValue(workspace.operator.email);
  });

  test('opens a linked conversation after sign-in, above the inbox', async ({
    openApp,
    workspace,
  }) => {
    const { id } = await workspace.createConversation({ body: 'Do you ship to Oslo?' });
    const page = await openApp(null, { path: `/conversation/${id}` });

    await new SignInPage(page).signIn(workspace.operator);

    await expect(new ThreadPage(page).getBubble('Do you ship to Oslo?')).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(new InboxPage(page).heading).toBeVisible();
  });
});

test.describe('with Google', () => {
  test(
    'tells an account without a workspace so, and offers Sign out',
    { tag: '@acceptance' },
    async ({ openApp }) => {
      const page = await openApp(null);
      const signIn = new SignInPage(page);

      await signIn.signInWithGoogle(createUniqueEmail());

      await expect(page.getByText('No active workspace for this account')).toBeVisible();
      await page.getByRole('button', { name: 'Sign out' }).click();
      await expect(signIn.submitButton).toBeVisible();
    },
  );

  test('opens a member’s inbox', async ({ openApp, workspace }) => {
    const page = await openApp(null);

    await new SignInPage(page).signInWithGoogle(workspace.operator.email);

    await expect(new InboxPage(page).emptyState).toBeVisible();
  });

  test('shows no error when the chooser is closed', async ({ openApp }) => {
    const signIn = new SignInPage(await openApp(null));
    const chooser = await signIn.openGoogleChooser();
    await expect(signIn.submitButton).toBeDisabled();

    await chooser.close();

    await expect(signIn.submitButton).toBeEnabled();
    await expect(signIn.page.getByRole('alert')).toBeHidden();
  });

  test('shows a refusal inline', async ({ openApp }) => {
    const signIn = new SignInPage(await openApp(null));
    const chooser = await signIn.openGoogleChooser();

    await chooser.getByRole('button', { name: 'Refuse this sign-in' }).click();

    await expect(signIn.page.getByRole('alert')).toContainText('Google sign-in didn’t go through.');
  });
});

test.describe('Forgot password', () => {
  test('mails a link that sets a working password', async ({ openApp, openPage, workspace }) => {
    const { email } = workspace.operator;
    const page = await openApp(null);
    const signIn = new SignInPage(page);

    await signIn.requestPasswordReset(email);
    const resetPage = await openPage((await waitForMail(email, /Reset/)).link);
    await resetPage.getByLabel('New password').fill('a new password');
    await resetPage.getByRole('button', { name: 'Save password' }).click();
    await resetPage.getByRole('heading', { name: 'Password saved' }).waitFor();
    await page.getByRole('button', { name: 'Back to sign in' }).click();
    await signIn.signIn({ email, password: 'a new password' });

    await expect(new InboxPage(page).heading).toBeVisible();
  });

  test('does not reveal that an address has no account', async ({ openApp }) => {
    const email = createUniqueEmail();
    const page = await openApp(null);

    await new SignInPage(page).requestPasswordReset(email);

    await expect(page.getByText(`If ${email} has an account, a link`)).toBeVisible();
  });
});
