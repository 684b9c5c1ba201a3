import { getDeletionRequestRef } from '@baton/backend/repositories/deletion-request.repository';
import {
  AUTOMATIC_DELETION_DELAY_MS,
  LAST_ADMIN_RETRY_DELAY_MS,
} from '@baton/backend/services/deletion.service';
import { runSweep } from '@baton/backend/services/sweep.service';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createInProcessBackend,
  type InProcessBackend,
  type InProcessMember,
  type InProcessWorkspace,
} from '../support/backend';
import { getOutcome } from '../support/outcome';
import { readMember } from '../support/team-store';

let backend: InProcessBackend;
let workspace: InProcessWorkspace;
let admin: InProcessMember;
let operator: InProcessMember;

beforeEach(async () => {
  backend = createInProcessBackend();
  workspace = await backend.createWorkspace();
  ({ admin, operator } = workspace);
});

async function readRequest({ id }: InProcessMember) {
  return (await getDeletionRequestRef(backend.context.db, workspace.id, id).get()).data();
}

async function runSweepAfter(delayMs: number) {
  backend.advanceTime(delayMs);
  await runSweep(backend.context);
}

it('an admin cannot delete a member who made no request', async () => {
  const command = admin.run('completeDeletion', { member_id: operator.id });

  expect(await getOutcome(command)).toBe('NOT_FOUND');
});

describe('a deletion request', () => {
  beforeEach(async () => {
    await operator.run('requestDeletion', {});
  });

  it('is unchanged when it is repeated', async () => {
    const firstRequest = await readRequest(operator);
    backend.advanceTime(60_000);

    await operator.run('requestDeletion', {});

    expect(await readRequest(operator)).toEqual(firstRequest);
  });

  it('is left pending by the sweep for 7 days', async () => {
    await runSweepAfter(AUTOMATIC_DELETION_DELAY_MS - 1);

    expect(await readRequest(operator)).toMatchObject({ state: 'pending' });
  });

  it('is completed by the sweep after 7 days', async () => {
    await runSweepAfter(AUTOMATIC_DELETION_DELAY_MS);

    expect(await readRequest(operator)).toMatchObject({ state: 'done' });
    expect(await readMember(backend.context.db, workspace.id, operator.id)).toBeUndefined();
  });
});

describe('the last admin’s overdue deletion request', () => {
  beforeEach(async () => {
    await admin.run('requestDeletion', {});
    await runSweepAfter(AUTOMATIC_DELETION_DELAY_MS);
  });

  it('stays pending', async () => {
    expect(await readRequest(admin)).toMatchObject({ state: 'pending' });
    expect((await admin.run('join', {})).memberships).toHaveLength(1);
  });

  it('cannot be completed by that admin', async () => {
    const command = admin.run('completeDeletion', { member_id: admin.id });

    expect(await getOutcome(command)).toBe('LAST_ADMIN');
  });

  it('is not retried by the sweep before the retry delay', async () => {
    const runTransaction = vi.spyOn(backend.context.db, 'runTransaction');

    await runSweepAfter(LAST_ADMIN_RETRY_DELAY_MS - 1);

    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('does not block a later request', async () => {
    await operator.run('requestDeletion', {});

    await runSweepAfter(AUTOMATIC_DELETION_DELAY_MS);

    expect(await readRequest(operator)).toMatchObject({ state: 'done' });
  });

  it('is completed by the sweep once there is another admin', async () => {
    await admin.run('setRole', { member_id: operator.id, role: 'admin' });

    await runSweepAfter(LAST_ADMIN_RETRY_DELAY_MS);

    expect(await readRequest(admin)).toMatchObject({ state: 'done' });
  });
});
