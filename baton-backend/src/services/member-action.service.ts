import type { ConversationCommandName, TeamCommand } from '@baton/core/commands/team';
import type { MemberAction } from '@baton/core/conversation/actions';
import { findMentions } from '@baton/core/conversation/mentions';
import { RefusalError } from '@baton/core/errors';
import { hasAccess, type Member } from '@baton/core/models/member';
import type { BackendContext } from '../context';
import { listMembersWithAccess, stageAccessPrecondition } from '../repositories/member.repository';
import { getCollection, getMemberRef, getWorkspaceRef } from '../repositories/references';
import { readDocuments, requireData, type UnitOfWork } from '../repositories/unit-of-work';
import type { ActionRequest } from './conversation.service';

export type ConversationCommand = TeamCommand<ConversationCommandName>;

/** Translates a command into an action, reading the members and the tag that it references. */
export async function resolveMemberAction(
  context: BackendContext,
  unit: UnitOfWork,
  actor: Member,
  command: ConversationCommand,
): Promise<ActionRequest> {
  const [members, action] = await Promise.all([
    unit.isTransaction ? lockMembers(context, unit, actor, command) : [actor],
    createAction(context, unit, actor.id, command),
  ]);
  return { action, members, clientId: command.client_id };
}

async function lockMembers(
  { db }: BackendContext,
  { reader }: UnitOfWork,
  actor: Member,
  command: ConversationCommand,
): Promise<Member[]> {
  const assigneeId = (command.command === 'assign' && command.assignee_id) || actor.id;
  const refs = [...new Set([actor.id, assigneeId])].map((id) =>
    getMemberRef(db, command.workspace_id, id),
  );
  const members = (await readDocuments(reader, ...refs))
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter(hasAccess);

  if (!members.some(({ id }) => id === actor.id))
    throw new RefusalError({ code: 'ACCESS_REMOVED' });
  if (!members.some(({ id }) => id === assigneeId))
    throw new RefusalError({ code: 'NOT_FOUND' }, 'That person is not on the team.');
  return members;
}

async function createAction(
  context: BackendContext,
  unit: UnitOfWork,
  actorId: string,
  command: ConversationCommand,
): Promise<MemberAction> {
  switch (command.command) {
    case 'sendMessage':
      if (command.kind === 'note') return createNoteAction(context, unit, actorId, command);
      return {
        type: 'reply',
        actorId,
        body: command.body,
        shouldTakeOver: command.take_over ?? false,
        seenSeq: command.seen_seq ?? null,
      };
    case 'takeOver':
    case 'returnToAi':
      return { type: command.command, actorId, epoch: command.epoch ?? null };
    case 'assign':
      return { type: 'assign', actorId, assigneeId: command.assignee_id };
    case 'setStatus':
      return {
        type: 'setStatus',
        actorId,
        status: command.status,
        seenSeq: command.seen_seq ?? null,
      };
    case 'addTag':
    case 'removeTag': {
      const tags = getCollection(getWorkspaceRef(context.db, command.workspace_id), 'tags');
      const [tag] = await readDocuments(unit.reader, tags.doc(command.tag_id));
      return { type: command.command, actorId, tag: requireData(tag, 'That tag was deleted.') };
    }
  }
}

async function createNoteAction(
  { db }: BackendContext,
  { writer }: UnitOfWork,
  actorId: string,
  { workspace_id, body, mentions }: TeamCommand<'sendMessage'>,
): Promise<MemberAction> {
  const members = await listMembersWithAccess(db, workspace_id);
  const { memberIds, spans } = findMentions(body, members, mentions ?? []);
  // A note takes no locks, and a mention that commits after an erasure is never anonymized.
  for (const member of members.filter(({ id }) => memberIds.includes(id))) {
    stageAccessPrecondition(db, writer, member);
  }
  return { type: 'note', actorId, body, mentionIds: memberIds, mentionSpans: spans };
}
