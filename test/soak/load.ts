import { setTimeout as sleep } from 'node:timers/promises';
import type { Firestore } from 'firebase-admin/firestore';
import type { User } from 'firebase/auth';
import pMap from 'p-map';
import { signInAsVisitor } from '../../dev/client/auth';
import { createTeamCommandRunner } from '../../dev/client/commands';
import { writeMember } from '../../dev/seed/records';
import { stack } from '../support/stack';
import {
  createOperatorClient,
  createVisitorClient,
  type RoundRunner,
  type SoakEnvironment,
} from './clients';

const WORKER_KILL_INTERVAL_MS = 3000;
/** How many visitors send at the same moment. All operators do. */
const VISITOR_CONCURRENCY = 5;

export interface LoadOptions {
  visitorCount: number;
  commandCount: number;
  signal?: AbortSignal;
  onProgress?: (sentCount: number) => void;
}

function createUsers(count: number): Promise<User[]> {
  return pMap(Array.from({ length: count }), () => signInAsVisitor(stack), { concurrency: 10 });
}

/** Creates `count` admins and one tag each, and appends their ids to `memberIds` and `tagIds`. */
export async function createTeam(
  db: Firestore,
  { workspace, pool, memberIds, tagIds }: SoakEnvironment,
  count: number,
): Promise<User[]> {
  const users = await createUsers(count);
  for (const [index, user] of users.entries()) {
    const member = await writeMember(db, {
      workspace_id: workspace.id,
      user_id: user.uid,
      email: `operator-${index}@example.com`,
      display_name: `Operator ${index}`,
      role: 'admin',
    });
    const runCommand = createTeamCommandRunner({ stack: pool.selectStack(), user }, workspace.id);
    const { tag_id } = await runCommand('createTag', { name: `tag-${index}`, color: '#0071E3' });
    memberIds.push(member.id);
    tagIds.push(tag_id);
  }
  return users;
}

/** Runs the clients and replaces workers until `commandCount` commands have been sent. */
export async function sendLoad(
  environment: SoakEnvironment,
  team: User[],
  { visitorCount, commandCount, signal, onProgress }: LoadOptions,
): Promise<void> {
  const idleVisitors = (await createUsers(visitorCount)).map((user, index) =>
    createVisitorClient(environment, user, `visitor-${index}`),
  );
  const operators = team.map((user, index) =>
    createOperatorClient(environment, user, `operator-${index}`),
  );

  async function runNextVisitor(): Promise<void> {
    const runRound = idleVisitors.shift();
    if (!runRound) throw new Error(`visitorCount must be at least ${VISITOR_CONCURRENCY}.`);
    await runRound();
    idleVisitors.push(runRound);
  }

  async function killWorker(): Promise<void> {
    await environment.pool.replaceWorker();
    await sleep(WORKER_KILL_INTERVAL_MS);
    onProgress?.(environment.faults.counts.commands);
  }

  async function repeatRound(runRound: RoundRunner): Promise<void> {
    while (environment.faults.counts.commands < commandCount && !signal?.aborted) await runRound();
  }

  await runNextVisitor();
  await Promise.all(
    [...Array<RoundRunner>(VISITOR_CONCURRENCY).fill(runNextVisitor), ...operators, killWorker].map(
      repeatRound,
    ),
  );
  signal?.throwIfAborted();
}
