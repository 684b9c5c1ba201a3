import { getJobCollection } from '@baton/backend/repositories/job.repository';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { StoreReader } from '../../dev/client/store-reader';
import { waitUntil } from '../../dev/client/wait';
import { writeWorkspace } from '../../dev/seed/records';
import { connectAdminApp } from '../../dev/stack/admin-app';
import { createProjectId } from '../support/project-ids';
import { stack } from '../support/stack';
import type { SoakRecord } from './checker';
import type { SoakEnvironment } from './clients';
import { FaultInjector } from './faults';
import { createTeam, sendLoad, type LoadOptions } from './load';
import { SeededRandom } from './random';
import { WorkerPool } from './worker-pool';

const WORKER_COUNT = 2;
const SWEEP_INTERVAL_MS = 1000;
const DRAIN_TIMEOUT_MS = 120_000;

interface SoakOptions extends LoadOptions {
  seed: string;
  operatorCount: number;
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
  const conversations = await store.readConversations(workspace.id);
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
