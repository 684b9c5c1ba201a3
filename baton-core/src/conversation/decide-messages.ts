import { MAX_MENTIONS_PER_NOTE, MENTION_LIMIT_MESSAGE } from '../limits';
import type { Message } from '../models/message';
import { refuseAction, UNCHANGED, type ActionOf, type Decision } from './actions';
import type { ChangeBuilder } from './change-builder';
import { canTakeOver } from './state';
import {
  alertResponsibleMembers,
  applyAutoReturnIfDue,
  applyTakeover,
  clearEscalation,
  escalateIfUnattended,
  escalateToHuman,
  reopenIfResolved,
} from './transitions';

export function decideVisitorMessage(
  change: ChangeBuilder,
  { body, visitorLabel }: ActionOf<'visitorMessage'>,
): Decision {
  if (change.conversation.status === 'resolved') {
    reopenIfResolved(change, null);
    applyAutoReturnIfDue(change);
  }
  const message = change.addMessage({ sender_type: 'visitor', kind: 'reply', body });
  change.updateFields({ last_visitor_seq: message.seq, visitor_label: visitorLabel });
  if (change.conversation.mode === 'human' && change.conversation.silent_since === null) {
    change.updateFields({ silent_since: message.created_at });
  }
  escalateIfUnattended(change);

  if (message.seq === 1) {
    change.addAlert({
      type: 'new_conversation',
      message,
      recipients: 'online_members',
      actorId: null,
    });
  } else {
    alertResponsibleMembers(change, message);
  }
  return change.toDecision();
}

export function decideAskForHuman(change: ChangeBuilder): Decision {
  const { holder_id, mode, needs_human } = change.conversation;
  const isAlreadyWaiting = mode === 'human' && needs_human !== null;
  if (holder_id !== null || isAlreadyWaiting) return UNCHANGED;

  reopenIfResolved(change, null);
  escalateToHuman(change, { type: 'human_requested' });
  change.updateFields({ silent_since: change.context.now });
  return change.toDecision();
}

export function decideReply(
  change: ChangeBuilder,
  { actorId, body, shouldTakeOver, seenSeq }: ActionOf<'reply'>,
): Decision {
  const { mode, holder_id, last_operator_reply: lastReply } = change.conversation;
  if (change.conversation.is_superseded) {
    const message = 'The visitor has started a newer chat and won’t see this one. Reply there.';
    return refuseAction({ code: 'INVALID_INPUT', message });
  }
  if (mode === 'ai' && !shouldTakeOver) return refuseAction({ code: 'AI_MODE' });
  if (shouldTakeOver && holder_id !== null && holder_id !== actorId) {
    return refuseAction({ code: 'ALREADY_TAKEN', holderId: holder_id });
  }
  if (seenSeq !== null && lastReply && lastReply.seq > seenSeq && lastReply.member_id !== actorId) {
    return refuseAction({ code: 'NEWER_MESSAGE', senderId: lastReply.member_id });
  }

  if (canTakeOver(change.conversation)) applyTakeover(change, actorId);
  const message = change.addMessage({
    sender_type: 'operator',
    sender_member_id: actorId,
    kind: 'reply',
    body,
  });
  change.updateFields({
    answered_seq: change.conversation.last_visitor_seq,
    last_operator_reply: { seq: message.seq, member_id: actorId },
  });
  clearEscalation(change);
  recordOperatorActivity(change, message);
  return change.toDecision();
}

export function decideNote(
  change: ChangeBuilder,
  { actorId, body, mentionIds, mentionSpans }: ActionOf<'note'>,
): Decision {
  if (mentionIds.length > MAX_MENTIONS_PER_NOTE) {
    return refuseAction({ code: 'INVALID_INPUT', message: MENTION_LIMIT_MESSAGE });
  }
  const message = change.addMessage({
    sender_type: 'operator',
    sender_member_id: actorId,
    kind: 'note',
    body,
    mentions: mentionIds,
    mention_spans: mentionSpans,
  });
  recordOperatorActivity(change, message);
  if (mentionIds.length > 0) {
    change.addAlert({ type: 'mention', message, recipients: mentionIds, actorId });
  }
  return change.toDecision();
}

function recordOperatorActivity(change: ChangeBuilder, { created_at }: Message): void {
  change.updateFields({
    last_operator_activity_at: created_at,
    silent_since: change.conversation.mode === 'human' ? created_at : null,
  });
}
