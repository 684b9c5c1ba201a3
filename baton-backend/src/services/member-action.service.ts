import type { ConversationCommandName, TeamCommand } from '@baton/core/commands/team';
import type { MemberAction } from '@baton/core/conversation/actions';
import { findMentions } from '@baton/core/conversation/mentions';
import { RefusalError } from '@baton/core/errors';
import { hasAccess, type Member } from '@baton/core/models/member';
import type { BackendContext } from '../context';
import { listMembersWithAccess } from '../repositories/member.repository';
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
  { db }: BackendContext,
  { reader }: UnitOfWork,
  actorId: string,
  command: ConversationCommand,
): Promise<MemberAction> {
  switch (command.command) {
    case 'sendMessage': {
      const { body, take_over, seen_seq } = command;
      if (command.kind === 'reply') {
        return {
          type: 'reply',
          actorId,
          body,
          shouldTakeOver: take_over ?? false,
          seenSeq: seen_seq ?? null,
        };
      }
      const members = await listMembersWithAccess(db, command.workspace_id);
      const { memberIds, spans } = findMentions(body, members, command.mentions ?? []);
      return { type: 'note', actorId, body, mentionIds: memberIds, mentionSpans: spans };
    }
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
      const tags = getCollection(getWorkspaceRef(db, command.workspace_id), 'tags');
      const [tag] = await readDocuments(reader, tags.doc(command.tag_id));
      return { type: command.command, actorId, tag: requireData(tag, 'That tag was deleted.') };
    }
  }
}
