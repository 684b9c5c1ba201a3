import { randomUUID } from 'node:crypto';
import type { TeamCommand } from '@baton/core/commands/team';
import { isRefusal } from '@baton/core/errors';
import { FORMER_MEMBER_NAME } from '@baton/core/models/member';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { BackendContext } from '../context';
import {
  getDeletionRequestRef,
  listDueDeletions,
} from '../repositories/deletion-request.repository';
import { enqueueJob } from '../repositories/job.repository';
import type { MemberKey } from '../repositories/member.repository';
import { getMemberRef } from '../repositories/references';
import { requireData } from '../repositories/unit-of-work';
import { eraseMember } from './erasure.service';
import { stageRemoval } from './member.service';
import { runAdminCommand, runWorkspaceCommand } from './workspace-command.service';

export const AUTOMATIC_DELETION_DELAY_MS = 7 * 24 * 60 * 60 * 1000;
/** The last admin's request waits for another admin. The sweep checks for one at this interval. */
export const LAST_ADMIN_RETRY_DELAY_MS = 60 * 60 * 1000;

const DELETION_CONCURRENCY = 5;

export function requestDeletion(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'requestDeletion'>,
): Promise<void> {
  const { db } = context;
  return runWorkspaceCommand(context, uid, command, async (transaction, actor) => {
    const ref = getDeletionRequestRef(db, actor.workspace_id, actor.id);
    // A repeated request must not postpone the automatic deletion.
    if ((await transaction.get(ref)).exists) return;
    const now = context.getTime();
    transaction.create(ref, {
      id: actor.id,
      member_id: actor.id,
      requested_at: now,
      state: 'pending',
      due_at: now + AUTOMATIC_DELETION_DELAY_MS,
    });
  });
}

export function completeDeletion(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'completeDeletion'>,
): Promise<void> {
  const { db } = context;
  const { workspace_id, member_id } = command;
  return runAdminCommand(context, uid, command, async (transaction) => {
    const request = requireData(
      await transaction.get(getDeletionRequestRef(db, workspace_id, member_id)),
      'That person hasn’t asked for their data to be deleted.',
    );
    if (request.state === 'done') return;
    await stageProfileErasure(db, transaction, command);
    enqueueJob(db, transaction, {
      key: randomUUID(),
      task: { type: 'erase_member', workspace_id, member_id },
      now: context.getTime(),
    });
  });
}

/** A request stays pending until its erasure ends, so the next sweep resumes an interrupted one. */
export async function completeOverdueDeletions(context: BackendContext): Promise<void> {
  const keys = await listDueDeletions(context.db, context.getTime());
  await pMap(keys, (key) => completeOverdueDeletion(context, key), {
    concurrency: DELETION_CONCURRENCY,
    stopOnError: false,
  });
}

async function completeOverdueDeletion(context: BackendContext, key: MemberKey): Promise<void> {
  const { db } = context;
  try {
    await db.runTransaction((transaction) => stageProfileErasure(db, transaction, key));
  } catch (error: unknown) {
    if (!isRefusal(error, 'LAST_ADMIN')) throw error;
    const due_at = new Date(context.getTime() + LAST_ADMIN_RETRY_DELAY_MS);
    await getDeletionRequestRef(db, key.workspace_id, key.member_id).update({ due_at });
    return;
  }
  await eraseMember(context, key);
}

/** Removes the member and blanks their profile. `eraseMember` needs the remaining `user_id`. */
async function stageProfileErasure(
  db: Firestore,
  transaction: Transaction,
  { workspace_id, member_id }: MemberKey,
): Promise<void> {
  const ref = getMemberRef(db, workspace_id, member_id);
  const member = (await transaction.get(ref)).data();
  if (!member) return;
  if (member.active) await stageRemoval(db, transaction, member);
  transaction.update(ref, { display_name: FORMER_MEMBER_NAME, email: '', avatar_url: null });
}
