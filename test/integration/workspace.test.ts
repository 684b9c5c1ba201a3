import { getWorkspaceRef } from '@baton/backend/repositories/references';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { signInWithPassword } from '../../dev/client/auth';
import { createTeamCommandRunner } from '../../dev/client/commands';
import { createUniqueEmail } from '../support/accounts';
import { createInProcessBackend } from '../support/backend';
import { setPasswordFromMail, waitForMail } from '../support/mailbox';
import { stack } from '../support/stack';

// This also sets the emulators' environment variables, which the script inherits.
const backend = createInProcessBackend();

describe('workspace:create', () => {
  function runScript(...options: string[]) {
    return execa('npm', ['run', 'workspace:create', '--', ...options], {
      env: { GOOGLE_CLOUD_PROJECT: stack.projectId, npm_config_update_notifier: 'false' },
      reject: false,
    });
  }

  it('creates a workspace that its first admin joins from the mail', async () => {
    const credentials = { email: createUniqueEmail(), password: 'a-new-password' };

    const result = await runScript(
      '--name',
      ' Kiln House ',
      '--admin',
      credentials.email.toUpperCase(),
    );

    expect(result).toMatchObject({ exitCode: 0 });
    await setPasswordFromMail(await waitForMail(credentials.email), credentials.password);
    const user = await signInWithPassword(stack, credentials);
    const { memberships } = await createTeamCommandRunner({ stack, user })('join', {});
    expect(memberships).toMatchObject([{ workspace_name: 'Kiln House', role: 'admin' }]);
  });

  it('names each invalid option', async () => {
    const { exitCode, stderr } = await runScript('--admin', 'not-an-address');

    expect(exitCode).toBe(1);
    expect(stderr).toContain('--name: Required.\n--admin: Enter a valid email address.');
  });
});

describe('updateWorkspace', () => {
  const settings = {
    name: '🌿'.repeat(80),
    default_mode: 'human',
    ai_instructions: 'a'.repeat(4000),
    auto_return_minutes: 1440,
  } as const;

  it('stores the four settings at their limits and no other field', async () => {
    const { id, admin } = await backend.createWorkspace();
    const ref = getWorkspaceRef(backend.context.db, id);
    const previous = (await ref.get()).data();

    await admin.run('updateWorkspace', { ...settings, widget_key: 'chosen-key' });

    expect((await ref.get()).data()).toEqual({ ...previous, ...settings });
  });

  it.each([
    ['name', ' '],
    ['ai_instructions', 'a'.repeat(4001)],
    ['auto_return_minutes', 1441],
  ])('refuses an invalid %s and names the field', async (field, value) => {
    const { admin } = await backend.createWorkspace();

    await expect(
      admin.run('updateWorkspace', { ...settings, [field]: value }),
    ).rejects.toMatchObject({
      details: { code: 'INVALID_INPUT', field },
    });
  });
});
