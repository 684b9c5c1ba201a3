import { RefusalError } from '@baton/core/errors';
import { hasAccess, type Member } from '@baton/core/models/member';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getReceiptRef, writeReceipt } from '../repositories/receipt.repository';
import { getMemberRef } from '../repositories/references';
import { readDocuments } from '../repositories/unit-of-work';
import { requireMember } from './access.service';

interface WorkspaceCommand {
  workspace_id: string;
  client_id: string;
}

/** Stages a command's writes. Resolves with the id of the document that it creates, if any. */
type StageWrites<ResultId> = (
  transaction: Transaction,
  actor: Member,
) => Promise<ResultId> | ResultId;

/**
 * Runs `stageWrites` at most once per `client_id`; a replay resolves with the first result.
 * The transaction locks the caller's membership against a concurrent removal or role change.
 */
export async function runWorkspaceCommand<ResultId extends string | void>(
  context: BackendContext,
  uid: string,
  { workspace_id, client_id }: WorkspaceCommand,
  stageWrites: StageWrites<ResultId>,
): Promise<ResultId> {
  const { id: actorId } = await requireMember(context, workspace_id, uid);
  const actorRef = getMemberRef(context.db, workspace_id, actorId);
  const receiptRef = getReceiptRef(actorRef, uid, client_id);

  return context.db.runTransaction(async (transaction) => {
    const [actorSnapshot, receiptSnapshot] = await readDocuments(transaction, actorRef, receiptRef);
    const actor = actorSnapshot.data();
    if (!actor || !hasAccess(actor)) throw new RefusalError({ code: 'ACCESS_REMOVED' });
    const receipt = receiptSnapshot.data();
    if (receipt) return (receipt.result_id ?? undefined) as ResultId;

    const resultId = await stageWrites(transaction, actor);
    writeReceipt(transaction, receiptRef, context.getTime(), resultId || null);
    return resultId;
  });
}

/** As `runWorkspaceCommand`, but refuses an operator with `ADMIN_ONLY`. */
export function runAdminCommand<ResultId extends string | void>(
  context: BackendContext,
  uid: string,
  command: WorkspaceCommand,
  stageWrites: StageWrites<ResultId>,
): Promise<ResultId> {
  return runWorkspaceCommand(context, uid, command, (transaction, actor) => {
    if (actor.role !== 'admin') throw new RefusalError({ code: 'ADMIN_ONLY' });
    return stageWrites(transaction, actor);
  });
}
