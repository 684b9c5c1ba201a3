import { UNDELIVERABLE_DOMAIN } from '../../dev/mailbox/mail';
import { createUniqueEmail, type TestAccount } from '../support/accounts';
import { test as baseTest, expect } from '../support/fixtures';
import { listMails, setPasswordFromMail, waitForMail } from '../support/mailbox';
import { pauseCommand } from '../support/paused-command';
import { InboxPage } from './pages/inbox';
import { SignInPage } from './pages/sign-in';
import { TeamPage } from './pages/team';

const test = baseTest.extend<{ openTeam: (account: TestAccount) => Promise<TeamPage> }>({
  openTeam: ({ openApp }, provide) =>
    provide(async (account) => new TeamPage(await openApp(account, { path: '/admin/team' }))),
});

test.describe('invitations', () => {
  test('lead from the mail to the inbox', async ({ openApp, openTeam, workspace }) => {
    const email = createUniqueEmail();
    const team = await openTeam(workspace.admin);

    await team.inviteMember(` ${email.toUpperCase()} `, 'Admin');
    await expect(team.getRow(email)).toHaveAccessibleName(`${email}, Admin, Invitation sent`);
    await setPasswordFromMail(await waitForMail(email), 'a first password');
    const inviteePage = await openApp(null);
    await new SignInPage(inviteePage).signIn({ email, password: 'a first password' });

    await expect(new InboxPage(inviteePage).emptyState).toBeVisible();
    await expect(team.page.getByRole('heading', { name: 'Invitations' })).toBeHidden();
  });

  test('show that their mail failed', async ({ openTeam, workspace }) => {
    const email = `${workspace.id}@${UNDELIVERABLE_DOMAIN}`;
    await workspace.admin.run('inviteMember', { email, role: 'operator' });

    const team = await openTeam(workspace.admin);

    await expect(team.getRow(email)).toContainText('Invitation email failed');
  });

  test('can be sent again', async ({ openTeam, workspace }) => {
    const email = createUniqueEmail();
    await workspace.admin.run('inviteMember', { email, role: 'operator' });
    await waitForMail(email);
    const team = await openTeam(workspace.admin);

    await team.getRow(email).click();
    await team.page.getByRole('button', { name: 'Resend invitation' }).click();

    await expect.poll(() => listMails(email)).toHaveLength(2);
  });

  test('are refused beside the field for a current member', async ({ openTeam, workspace }) => {
    const team = await openTeam(workspace.admin);

    await team.inviteMember(workspace.operator.email);

    await expect(team.emailField).toHaveAccessibleDescription(/already/);
    await expect(team.emailField).toHaveValue(workspace.operator.email);
  });
});

test('an operator who opens an admin link gets the inbox', async ({ openTeam, workspace }) => {
  const team = await openTeam(workspace.operator);
  await expect(new InboxPage(team.page).heading).toBeVisible();

  // The second load has a saved session, so only the admin guard rejects the route.
  await team.page.goto('/admin/team');

  await expect(new InboxPage(team.page).heading).toBeVisible();
  await expect(team.heading).toBeHidden();
});

test('a demoted admin leaves the Team screen at once', async ({ openTeam, workspace }) => {
  const secondAdmin = await workspace.addMember({ name: 'Dara Singh', role: 'admin' });
  const [team, secondTeam] = await Promise.all([openTeam(workspace.admin), openTeam(secondAdmin)]);
  await expect(secondTeam.heading).toBeVisible();

  await team.changeRole(secondAdmin.name, 'Operator');

  await expect(new InboxPage(secondTeam.page).heading).toBeVisible();
});

test('the last admin cannot be removed', async ({ openTeam, workspace }) => {
  const team = await openTeam(workspace.admin);
  const confirmButton = await team.openRemovalDialog(workspace.admin.name);

  await confirmButton.click();

  await expect(team.page.getByText('A workspace needs at least one admin.')).toBeVisible();
});

test('one of two admins who remove each other remains', async ({ openTeam, workspace }) => {
  const secondAdmin = await workspace.addMember({ name: 'Dara Singh', role: 'admin' });
  const teams = await Promise.all([openTeam(workspace.admin), openTeam(secondAdmin)]);
  const confirmButtons = await Promise.all([
    teams[0].openRemovalDialog(secondAdmin.name),
    teams[1].openRemovalDialog(workspace.admin.name),
  ]);
  const requests = await Promise.all(teams.map(({ page }) => pauseCommand(page, 'removeMember')));

  await Promise.all(confirmButtons.map((button) => button.click()));
  await Promise.all(requests.map((request) => request.resume()));

  const getOutcome = ({ page }: TeamPage): Promise<string> =>
    page.getByText(/ was removed$/).innerText();
  expect([
    ['Dara Singh was removed', 'Your access was removed'],
    ['Your access was removed', 'Ana Reyes was removed'],
  ]).toContainEqual(await Promise.all(teams.map(getOutcome)));
});

test('an admin completes a pending deletion request', async ({ openTeam, workspace }) => {
  await workspace.operator.run('requestDeletion', {});
  const team = await openTeam(workspace.admin);

  await team.page.getByRole('button', { name: 'Delete the data of Ben Okafor' }).click();
  await team.page.getByRole('button', { name: 'Delete data' }).click();

  await expect(team.page.getByText('Ben Okafor')).toHaveCount(0);
  await expect(team.page.getByText('Data deletion requests')).toBeHidden();
});
