import { beforeEach, describe, expect, it } from 'vitest';
import {
  createInProcessBackend,
  type InProcessMember,
  type InProcessWorkspace,
} from '../support/backend';
import { getOutcome, getSortedOutcomes } from '../support/outcome';
import { writePushSubscription } from '../support/push';
import { readAccessRecords, readMembers } from '../support/team-store';
import { overlapNextTransactions, runBeforeNextTransaction } from '../support/transaction-order';

const backend = createInProcessBackend();
const { db } = backend.context;
let workspace: InProcessWorkspace;
let admin: InProcessMember;
let operator: InProcessMember;

beforeEach(async () => {
  workspace = await backend.createWorkspace();
  ({ admin, operator } = workspace);
});

function removeMember(actor: InProcessMember, target: InProcessMember) {
  return actor.run('removeMember', { member_id: target.id });
}

function demoteMember(actor: InProcessMember, target: InProcessMember) {
  return actor.run('setRole', { member_id: target.id, role: 'operator' });
}

async function readAdminIds() {
  const members = await readMembers(db, workspace.id);
  return members.filter(({ role, active }) => role === 'admin' && active).map(({ id }) => id);
}

describe('setRole', () => {
  it('updates the member and their access record', async () => {
    await admin.run('setRole', { member_id: operator.id, role: 'admin' });

    expect(await readAdminIds()).toContain(operator.id);
    expect(await readAccessRecords(db, operator.uid)).toMatchObject([{ role: 'admin' }]);
  });

  it('gives an invitee no access record', async () => {
    await removeMember(admin, operator);
    await admin.run('inviteMember', { email: operator.email, role: 'operator' });

    await admin.run('setRole', { member_id: operator.id, role: 'admin' });

    expect(await readAccessRecords(db, operator.uid)).toEqual([]);
  });
});

describe('removeMember', () => {
  it('deletes the access record', async () => {
    await removeMember(admin, operator);

    expect(await readAccessRecords(db, operator.uid)).toEqual([]);
  });

  it('deletes the push subscriptions', async () => {
    const subscriptionRef = await writePushSubscription(db, workspace.id, operator.id);

    await removeMember(admin, operator);

    expect((await subscriptionRef.get()).exists).toBe(false);
  });
});

describe.each([
  { change: 'removal', applyChange: removeMember, loserOutcome: 'ACCESS_REMOVED' },
  { change: 'demotion', applyChange: demoteMember, loserOutcome: 'ADMIN_ONLY' },
])('an admin’s $change', ({ applyChange, loserOutcome }) => {
  function addSecondAdmin() {
    return workspace.addMember({ name: 'Dara Singh', role: 'admin' });
  }

  it('is refused for the last admin', async () => {
    expect(await getOutcome(applyChange(admin, admin))).toBe('LAST_ADMIN');
  });

  it('is refused when the only other admin has not joined', async () => {
    await admin.run('inviteMember', { email: 'dara@shop.example', role: 'admin' });

    expect(await getOutcome(applyChange(admin, admin))).toBe('LAST_ADMIN');
  });

  it.each(['first', 'second'])(
    'of each other leaves the %s admin, who commits first',
    async (order) => {
      const secondAdmin = await addSecondAdmin();
      const [winner, loser] = order === 'first' ? [admin, secondAdmin] : [secondAdmin, admin];
      runBeforeNextTransaction(db, () => applyChange(winner, loser));

      expect(await getOutcome(applyChange(loser, winner))).toBe(loserOutcome);
      expect(await readAdminIds()).toEqual([winner.id]);
    },
  );

  it('of each other leaves one admin when the transactions overlap', async () => {
    const secondAdmin = await addSecondAdmin();
    overlapNextTransactions(db);

    const outcomes = await getSortedOutcomes(
      applyChange(admin, secondAdmin),
      applyChange(secondAdmin, admin),
    );

    expect(outcomes).toEqual([loserOutcome, 'OK']);
    expect(await readAdminIds()).toHaveLength(1);
  });
});

it('keeps one admin when the last two give up their role concurrently', async () => {
  await admin.run('setRole', { member_id: operator.id, role: 'admin' });
  overlapNextTransactions(db);

  const outcomes = await getSortedOutcomes(
    removeMember(admin, admin),
    demoteMember(operator, operator),
  );

  expect(outcomes).toEqual(['LAST_ADMIN', 'OK']);
  expect(await readAdminIds()).toHaveLength(1);
});
