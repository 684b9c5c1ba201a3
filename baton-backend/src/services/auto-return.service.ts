import type { Workspace } from '@baton/core/models/workspace';
import pMap from 'p-map';
import type { BackendContext } from '../context';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { readQuery } from '../repositories/unit-of-work';
import { applyServerAction } from './conversation.service';

const MAX_RETURNS_PER_WORKSPACE = 500;
const CONCURRENCY_OPTIONS = { concurrency: 20, stopOnError: false };

/** Costs one query per workspace that enables auto-return, plus the conversations that are due. */
export async function returnSilentConversations(context: BackendContext): Promise<void> {
  const workspaces = await readQuery(
    getCollection(context.db, 'workspaces').where('auto_return_minutes', '>', 0),
  );
  await pMap(workspaces, (workspace) => returnInWorkspace(context, workspace), CONCURRENCY_OPTIONS);
}

async function returnInWorkspace(context: BackendContext, workspace: Workspace): Promise<void> {
  const cutoff = new Date(context.getTime() - workspace.auto_return_minutes * 60_000);
  const { docs } = await getCollection(getWorkspaceRef(context.db, workspace.id), 'conversations')
    .where('status', 'in', ['new', 'active'])
    .where('silent_since', '<=', cutoff)
    .limit(MAX_RETURNS_PER_WORKSPACE)
    .get();
  await pMap(
    docs,
    ({ id }) => applyServerAction(context, workspace.id, id, { type: 'autoReturn' }),
    CONCURRENCY_OPTIONS,
  );
}
