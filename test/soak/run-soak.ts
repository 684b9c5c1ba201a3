import { setTimeout as sleep } from 'node:timers/promises';
import { getJobCollection } from '@baton/backend/repositories/job.repository';
import { conversationSchema } from '@baton/core/models/conversation';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { User } from 'firebase/auth';
import pMap from 'p-map';
import { signInAsVisitor } from '../../dev/client/auth';
import { createTeamCommandRunner } from '../../dev/client/commands';
import { waitUntil } from '../../dev/client/wait';
import { writeMember, writeWorkspace } from '../../dev/seed/records';
import { connectAdminApp } from '../../dev/stack/admin-app';
import { createProjectId } from '../support/project-ids';
import { stack } from '../support/stack';
import { StoreReader } from '../../dev/client/store-reader';
import type { SoakRecord } from './checker';
import {
  createOperatorClient,
  createVisitorClient,
  type RoundRunner,
  type SoakEnvironment,
} from './clients';
import { FaultInjector } from './faults';
import { SeededRandom } from './random';
import { WorkerPool } from './worker-pool';

const WORKER_COUNT = 2;
const WORKER_KILL_INTERVAL_MS = 3000;
const SWEEP_INTERVAL_MS = 1000;
const DRAIN_TIMEOUT_MS = 120_000;
/** How many visitors send at the same moment. All operators do. */
const VISITOR_CONCURRENCY = 5;

export interface SoakOptions {
  seed: string;
  visitorCount: number;
  operatorCount: number;
  commandCount: number;
  signal?: AbortSignal;
}

export interface SoakResult extends SoakRecord {
  counts: FaultInjector['counts'] & { killedWorkers: number };
}

/** Runs load with faults in an empty project of the running stack, and returns what was stored. */
export async function runSoak(options: SoakOptions): Promise<SoakResult> {
  const { seed } = options;
  const projectId = createProjectId();
  const db = getFirestore(connectAdminApp(stack, projectId));
  const pool = new WorkerPool({ projectId, seed, clockOrigin: Date.now() });
  const faults = new FaultInjector(new SeededRandom(`${seed}:faults`));
  const workspace = await writeWorkspace(db, { name: 'Soak', auto_return_minutes: 2 });
  const environment: SoakEnvironment = {
    seed,
    pool,
    faults,
    workspace,
    memberIds: [],
    tagIds: [],
    acknowledgedMessages: [],
  };

  await Promise.all(Array.from({ length: WORKER_COUNT }, () => pool.startWorker()));
  const stopJobDelivery = faults.deliverJobs(db, pool);
  const sweeps: Promise<void>[] = [];
  const sweepTimer = setInterval(
    () => sweeps.push(pool.invokeTrigger('/sweep')),
    SWEEP_INTERVAL_MS,
  );
  try {
    await sendLoad(environment, await createTeam(db, environment, options.operatorCount), options);
    clearInterval(sweepTimer);
    await Promise.all(sweeps);
    await drainJobs(db, pool);
  } finally {
    clearInterval(sweepTimer);
    stopJobDelivery();
    pool.close();
  }

  const store = new StoreReader(db);
  const conversations = await store.readCollection(
    getWorkspaceCollectionPath(workspace.id, 'conversations'),
    conversationSchema,
  );
  const messages = await pMap(conversations, ({ id }) => store.readMessages(workspace.id, id), {
    concurrency: 4,
  });
  return {
    conversations,
    messages: messages.flat(),
    acknowledgedMessages: environment.acknowledgedMessages,
    counts: { ...faults.counts, killedWorkers: pool.killCount },
  };
}

function createUsers(count: number): Promise<User[]> {
  return pMap(Array.from({ length: count }), () => signInAsVisitor(stack), { concurrency: 10 });
}

async function createTeam(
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

async function sendLoad(
  environment: SoakEnvironment,
  team: User[],
  { visitorCount, commandCount, signal }: SoakOptions,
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

async function drainJobs(db: Firestore, pool: WorkerPool): Promise<void> {
  await waitUntil(
    'no job remains',
    async () => {
      if ((await getJobCollection(db).limit(1).get()).empty) return true;
      await pool.invokeTrigger('/sweep');
      return false;
    },
    DRAIN_TIMEOUT_MS,
  );
}
