import { MAX_TAGS_PER_CONVERSATION } from '../limits';
import type { Message, SystemEvent } from '../models/message';
import { refuseAction, UNCHANGED, type ActionOf, type Decision } from './actions';
import type { ChangeBuilder } from './change-builder';
import { canReturnToAi } from './state';
import {
  activateConversation,
  alertResponsibleMembers,
  applyTakeover,
  clearEscalation,
  enterAiMode,
  escalateIfUnattended,
} from './transitions';

export function decideTakeOver(
  change: ChangeBuilder,
  { actorId, epoch }: ActionOf<'takeOver'>,
): Decision {
  const { holder_id } = change.conversation;
  if (holder_id === actorId) return UNCHANGED;
  if (holder_id !== null) return refuseAction({ code: 'ALREADY_TAKEN', holderId: holder_id });
  if (epoch !== null && epoch !== change.conversation.epoch) return refuseAction({ code: 'STALE' });

  applyTakeover(change, actorId);
  return change.toDecision();
}

export function decideReturnToAi(
  change: ChangeBuilder,
  { actorId, epoch }: ActionOf<'returnToAi'>,
): Decision {
  const { holder_id } = change.conversation;
  if (!canReturnToAi(change.conversation)) return UNCHANGED;
  if (epoch !== null && epoch !== change.conversation.epoch) {
    const isHeldByColleague = holder_id !== null && holder_id !== actorId;
    return refuseAction(
      isHeldByColleague ? { code: 'ALREADY_TAKEN', holderId: holder_id } : { code: 'STALE' },
    );
  }

  enterAiMode(change, { type: 'returned_to_ai', actor_id: actorId });
  clearEscalation(change);
  return change.toDecision();
}

export function decideAssign(
  change: ChangeBuilder,
  { actorId, assigneeId }: ActionOf<'assign'>,
): Decision {
  const { assignee_id, holder_id, mode, status } = change.conversation;
  const holderId = mode === 'human' ? assigneeId : null;
  const isReopening = assigneeId !== null && status === 'resolved';
  if (assigneeId === assignee_id && holderId === holder_id && !isReopening) return UNCHANGED;

  change.updateFields({ assignee_id: assigneeId, holder_id: holderId });
  if (assigneeId === null) {
    alertIfUnattended(change, change.addSystemMessage({ type: 'unassigned', actor_id: actorId }));
  } else {
    const message = change.addSystemMessage({
      type: 'assigned',
      actor_id: actorId,
      assignee_id: assigneeId,
    });
    change.addAlert({ type: 'new_message', message, recipients: [assigneeId], actorId });
    activateConversation(change, null);
    restartSilenceIfReopened(change, isReopening);
  }
  return change.toDecision();
}

export function decideSetStatus(
  change: ChangeBuilder,
  { actorId, status, seenSeq }: ActionOf<'setStatus'>,
): Decision {
  const previousStatus = change.conversation.status;
  if (status === previousStatus) return UNCHANGED;
  if (status === 'new') {
    return refuseAction({ code: 'INVALID_INPUT', message: 'A conversation can’t go back to New.' });
  }
  if (status === 'active') {
    activateConversation(change, actorId);
    restartSilenceIfReopened(change, previousStatus === 'resolved');
    escalateIfUnattended(change);
    return change.toDecision();
  }
  if (seenSeq !== null && change.conversation.last_visitor_seq > seenSeq) {
    return refuseAction({ code: 'NEWER_MESSAGE', senderId: null });
  }

  change.startEpoch({ status: 'resolved', resolved_at: change.context.now, holder_id: null });
  clearEscalation(change);
  change.addSystemMessage({ type: 'resolved', actor_id: actorId });
  return change.toDecision();
}

export function decideAddTag(
  change: ChangeBuilder,
  { actorId, tag }: ActionOf<'addTag'>,
): Decision {
  const { tag_ids } = change.conversation;
  if (tag_ids.includes(tag.id)) return UNCHANGED;
  if (tag_ids.length >= MAX_TAGS_PER_CONVERSATION) {
    const message = `A conversation can have at most ${MAX_TAGS_PER_CONVERSATION} tags.`;
    return refuseAction({ code: 'INVALID_INPUT', message });
  }

  change.updateFields({ tag_ids: [...tag_ids, tag.id] });
  change.addSystemMessage({
    type: 'tag_added',
    actor_id: actorId,
    tag_id: tag.id,
    tag_name: tag.name,
  });
  return change.toDecision();
}

export function decideRemoveTag(
  change: ChangeBuilder,
  { actorId, tag }: ActionOf<'removeTag'>,
): Decision {
  const { tag_ids } = change.conversation;
  if (!tag_ids.includes(tag.id)) return UNCHANGED;

  change.updateFields({ tag_ids: tag_ids.filter((tagId) => tagId !== tag.id) });
  change.addSystemMessage({
    type: 'tag_removed',
    actor_id: actorId,
    tag_id: tag.id,
    tag_name: tag.name,
  });
  return change.toDecision();
}

export function decideDetachTag(change: ChangeBuilder, { tag }: ActionOf<'detachTag'>): Decision {
  const { tag_ids } = change.conversation;
  if (!tag_ids.includes(tag.id)) return UNCHANGED;

  change.updateFields({ tag_ids: tag_ids.filter((tagId) => tagId !== tag.id) });
  change.addSilentSystemMessage({ type: 'tag_deleted', tag_id: tag.id, tag_name: tag.name });
  return change.toDecision();
}

export function decideReleaseMember(
  change: ChangeBuilder,
  { memberId }: ActionOf<'releaseMember'>,
): Decision {
  const { assignee_id, holder_id, status } = change.conversation;
  if (assignee_id !== memberId && holder_id !== memberId) return UNCHANGED;

  if (holder_id === memberId) change.updateFields({ holder_id: null });
  if (assignee_id === memberId) change.updateFields({ assignee_id: null });
  const event: SystemEvent =
    assignee_id === memberId ? { type: 'unassigned', actor_id: null } : { type: 'holder_removed' };
  // Otherwise the member's whole history would move to the top of the inbox.
  if (status === 'resolved') change.addSilentSystemMessage(event);
  else alertIfUnattended(change, change.addSystemMessage(event));
  return change.toDecision();
}

function alertIfUnattended(change: ChangeBuilder, message: Message): void {
  if (escalateIfUnattended(change)) alertResponsibleMembers(change, message);
}

/** Otherwise the next sweep would return a conversation that a member has just reopened. */
function restartSilenceIfReopened(change: ChangeBuilder, isReopened: boolean): void {
  if (isReopened && change.conversation.mode === 'human') {
    change.updateFields({ silent_since: change.context.now });
  }
}
