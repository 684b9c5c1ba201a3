import { randomUUID } from 'node:crypto';
import { error as logError, warn } from 'firebase-functions/logger';
import pMap from 'p-map';
import type { BackendContext } from '../context';
import { getJobCollection, type Job } from '../repositories/job.repository';
import { runOptimistically, writeIfUnchanged } from '../repositories/unit-of-work';
import { describeError } from './describe-error';
import { reportTaskFailure, runTask } from './task-handlers';

/** Covers an AI turn with two restarts, each at the AI's timeout. */
export const JOB_LEASE_MS = 100_000;
export const MAX_JOB_ATTEMPTS = 5;

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_JOBS_PER_SWEEP = 200;
const SWEEP_CONCURRENCY = 50;

/** Claims and runs a job. Does nothing if the job is finished or another worker holds its lease. */
export async function runJob(context: BackendContext, jobId: string): Promise<void> {
  const job = await claimJob(context, jobId);
  if (!job) return;
  const ref = getJobCollection(context.db).doc(jobId);

  // A claim beyond the maximum means that the worker of the last attempt died.
  const hasSucceeded =
    job.attempt_count <= MAX_JOB_ATTEMPTS && (await tryRunTask(context, jobId, job));
  if (!hasSucceeded && job.attempt_count < MAX_JOB_ATTEMPTS) {
    const delayMs = INITIAL_RETRY_DELAY_MS * 2 ** (job.attempt_count - 1);
    await ref.update({ due_at: new Date(context.getTime() + delayMs) });
    return;
  }
  if (!hasSucceeded) {
    logError(`Job abandoned after ${MAX_JOB_ATTEMPTS} attempts.`, { jobId });
    await reportTaskFailure(context, job.task);
  }
  await ref.delete();
}

/** Runs the jobs whose trigger was lost, whose worker died or whose retry delay has elapsed. */
export async function runDueJobs(context: BackendContext): Promise<void> {
  const { docs } = await getJobCollection(context.db)
    .where('due_at', '<=', new Date(context.getTime()))
    .limit(MAX_JOBS_PER_SWEEP)
    .get();
  await pMap(docs, ({ id }) => runJob(context, id), {
    concurrency: SWEEP_CONCURRENCY,
    stopOnError: false,
  });
}

function claimJob({ db, getTime }: BackendContext, jobId: string): Promise<Job | null> {
  const leaseId = randomUUID();
  return runOptimistically(db, async ({ writer }) => {
    const snapshot = await getJobCollection(db).doc(jobId).get();
    const job = snapshot.data();
    // The previous commit was applied although it reported an error.
    if (job?.lease_id === leaseId) return job;
    if (!job || (job.attempt_count > 0 && job.due_at > getTime())) return null;

    const lease = {
      lease_id: leaseId,
      attempt_count: job.attempt_count + 1,
      due_at: getTime() + JOB_LEASE_MS,
    };
    writeIfUnchanged(writer, snapshot, lease);
    return { ...job, ...lease };
  });
}

async function tryRunTask(context: BackendContext, jobId: string, job: Job): Promise<boolean> {
  try {
    await runTask(context, job.task);
    return true;
  } catch (error: unknown) {
    warn('Job attempt failed.', {
      jobId,
      attemptCount: job.attempt_count,
      ...describeError(error),
    });
    return false;
  }
}
