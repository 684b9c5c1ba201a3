import { randomUUID } from 'node:crypto';
import type { TeamCommand, TeamResults } from '@baton/core/commands/team';
import { RefusalError } from '@baton/core/errors';
import type { Tag } from '@baton/core/models/tag';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { enqueueJob, type TaskOf } from '../repositories/job.repository';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { requireData } from '../repositories/unit-of-work';
import { applyServerActionToAll } from './conversation.service';
import { runAdminCommand } from './workspace-command.service';

export async function createTag(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'createTag'>,
): Promise<TeamResults['createTag']> {
  const { workspace_id, name, color } = command;
  const tagId = await runAdminCommand(context, uid, command, async (transaction) => {
    const id = randomUUID();
    await stageUniqueTag(context, transaction, { id, workspace_id, name, color });
    return id;
  });
  return { tag_id: tagId };
}

export function updateTag(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'updateTag'>,
): Promise<void> {
  const { workspace_id, tag_id, name, color } = command;
  return runAdminCommand(context, uid, command, async (transaction) => {
    const snapshot = await transaction.get(getTagCollection(context, workspace_id).doc(tag_id));
    const tag = requireData(snapshot, 'That tag was deleted.');
    await stageUniqueTag(context, transaction, { ...tag, name, color });
  });
}

/** Succeeds if the tag is already deleted. The app shows no tag for an id that has no document. */
export function deleteTag(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'deleteTag'>,
): Promise<void> {
  const { workspace_id, tag_id } = command;
  return runAdminCommand(context, uid, command, async (transaction) => {
    const ref = getTagCollection(context, workspace_id).doc(tag_id);
    const tag = (await transaction.get(ref)).data();
    if (!tag) return;
    transaction.delete(ref);
    enqueueJob(context.db, transaction, {
      key: randomUUID(),
      task: { type: 'detach_tag', workspace_id, tag },
      now: context.getTime(),
    });
  });
}

/** Removes a deleted tag's id from every conversation. */
export function detachTag(
  context: BackendContext,
  { workspace_id, tag }: TaskOf<'detach_tag'>,
): Promise<void> {
  const conversations = getCollection(getWorkspaceRef(context.db, workspace_id), 'conversations');
  const query = conversations.where('tag_ids', 'array-contains', tag.id);
  return applyServerActionToAll(context, workspace_id, query, { type: 'detachTag', tag });
}

function getTagCollection({ db }: BackendContext, workspaceId: string): CollectionReference<Tag> {
  return getCollection(getWorkspaceRef(db, workspaceId), 'tags');
}

async function stageUniqueTag(
  context: BackendContext,
  transaction: Transaction,
  tag: Tag,
): Promise<void> {
  const tags = getTagCollection(context, tag.workspace_id);
  const { docs } = await transaction.get(tags);
  const otherTags = docs.map((snapshot) => snapshot.data()).filter(({ id }) => id !== tag.id);
  if (otherTags.some(({ name }) => normalizeTagName(name) === normalizeTagName(tag.name))) {
    throw new RefusalError(
      { code: 'INVALID_INPUT', field: 'name' },
      'A tag with that name already exists.',
    );
  }
  transaction.set(tags.doc(tag.id), tag);
}

/** Ignores case. Unlike search it retains accents, which distinguish words in many languages. */
function normalizeTagName(name: string): string {
  return name.normalize('NFKC').toLowerCase().toUpperCase().replace(/\s+/g, ' ');
}
