import { randomUUID } from 'node:crypto';
import { getJobCollection } from '@baton/backend/repositories/job.repository';
import { RefusalError } from '@baton/core/errors';
import { getFirestore } from 'firebase-admin/firestore';
import { signInAsVisitor } from '../client/auth';
import { createTeamCommandRunner, createVisitorCommandRunner } from '../client/commands';
import { waitUntil } from '../client/wait';
import { connectAdminApp } from './admin-app';
import type { Stack } from './stack';

const WORKERS_PER_CALLABLE = 3;
const JOB_TIMEOUT_MS = 120_000;

/**
 * The emulator starts a worker for each overlapping request, which takes about two seconds. This
 * starts several in advance, and has each open its Firestore connection.
 */
export async function warmUpFunctions(stack: Stack): Promise<void> {
  const caller = { stack, user: await signInAsVisitor(stack) };
  const unknownId = randomUUID();
  const runTeamCommand = createTeamCommandRunner(caller, unknownId);
  const runVisitorCommand = createVisitorCommandRunner(caller, unknownId);

  const calls = Array.from({ length: WORKERS_PER_CALLABLE }, () => [
    runTeamCommand('search', { query: unknownId }).catch(ignoreRefusal),
    runVisitorCommand('askForHuman', {}).catch(ignoreRefusal),
  ]);
  await Promise.all([...calls.flat(), warmUpJobTrigger(stack, unknownId)]);
  await caller.user.delete();
}

/** Enqueues a push that has no recipients, and waits until the trigger has run it. */
async function warmUpJobTrigger(stack: Stack, id: string): Promise<void> {
  const jobRef = getJobCollection(getFirestore(connectAdminApp(stack))).doc(id);
  const ids = { id, workspace_id: id, conversation_id: id, message_id: id };
  const payload = { ...ids, type: 'mention', workspace_name: '', title: '', body: '' } as const;
  await jobRef.create({
    task: {
      type: 'push',
      workspace_id: id,
      member_ids: [],
      actor_id: null,
      pref_name: null,
      payload,
    },
    attempt_count: 0,
    due_at: Date.now(),
  });
  await waitUntil(
    'the job trigger has run',
    async () => !(await jobRef.get()).exists,
    JOB_TIMEOUT_MS,
  );
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof RefusalError)) throw error;
}
