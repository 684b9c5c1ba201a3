import { prefNameSchema, pushPayloadSchema } from '@baton/core/models/notification';
import { tagSchema } from '@baton/core/models/tag';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createConverter } from './references';
import type { Writer } from './unit-of-work';

/** The sweep runs a job whose trigger has not claimed it within this interval. */
const TRIGGER_TIMEOUT_MS = 15_000;

export const JOBS_PATH = 'jobs';

const workspaceTask = { workspace_id: z.string() };
const memberTask = { ...workspaceTask, member_id: z.string() };
const visitorTask = { ...workspaceTask, visitor_id: z.string() };

const taskSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ai_turn'),
    ...workspaceTask,
    conversation_id: z.string(),
    epoch: z.int(),
    answered_seq: z.int(),
  }),
  z.object({
    type: z.literal('push'),
    ...workspaceTask,
    member_ids: z.array(z.string()),
    actor_id: z.string().nullable(),
    pref_name: prefNameSchema.nullable(),
    payload: pushPayloadSchema,
  }),
  z.object({ type: z.literal('locate_visitor'), ...visitorTask, ip_address: z.string() }),
  z.object({ type: z.literal('relabel_conversations'), ...visitorTask }),
  z.object({
    type: z.literal('send_invitation'),
    ...memberTask,
    /** Null for a workspace's first admin. */
    inviter_id: z.string().nullable(),
  }),
  z.object({ type: z.literal('release_member'), ...memberTask }),
  z.object({ type: z.literal('erase_member'), ...memberTask }),
  z.object({ type: z.literal('detach_tag'), ...workspaceTask, tag: tagSchema }),
]);
export type Task = z.infer<typeof taskSchema>;
export type TaskOf<Type extends Task['type']> = Extract<Task, { type: Type }>;

const jobSchema = z.object({
  task: taskSchema,
  attempt_count: z.int(),
  /** Identifies the latest claim. Absent before the first. */
  lease_id: z.string().optional(),
  /** When the sweep may run the job: the end of its trigger timeout, lease or retry delay. */
  due_at: z.number(),
});
export type Job = z.infer<typeof jobSchema>;

export function getJobCollection(db: Firestore): CollectionReference<Job> {
  return db.collection(JOBS_PATH).withConverter(createConverter(jobSchema));
}

/** Stages a job. `key` must be unique among the jobs of the task's type in its workspace. */
export function enqueueJob(
  db: Firestore,
  writer: Writer,
  { key, task, now }: { key: string; task: Task; now: number },
): void {
  const ref = getJobCollection(db).doc(`${key}.${task.type}.${task.workspace_id}`);
  writer.set(ref, { task, attempt_count: 0, due_at: now + TRIGGER_TIMEOUT_MS });
}
