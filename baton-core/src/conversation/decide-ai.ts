import type { SystemEvent } from '../models/message';
import { refuseAction, UNCHANGED, type ActionOf, type Decision } from './actions';
import type { ChangeBuilder } from './change-builder';
import { isAiTurnPending } from './state';
import { escalateToHuman } from './transitions';

export function decideAiAnswer(
  change: ChangeBuilder,
  { turn, promptSeq, body, handoffReason, canRestart }: ActionOf<'aiAnswer'>,
): Decision {
  if (!isAiTurnPending(change.conversation, turn)) return UNCHANGED;
  if (canRestart && change.conversation.last_visitor_seq > promptSeq) {
    return refuseAction({ code: 'NEWER_MESSAGE', senderId: null });
  }

  if (body !== '') {
    change.addMessage({ sender_type: 'ai', kind: 'reply', body });
    change.updateFields({ answered_seq: promptSeq });
  }
  if (handoffReason !== null) escalateFromAi(change, { type: 'ai_handoff', reason: handoffReason });
  return change.toDecision();
}

export function decideAiFailure(change: ChangeBuilder, { turn }: ActionOf<'aiFailure'>): Decision {
  if (!isAiTurnPending(change.conversation, turn)) return UNCHANGED;

  const wasAssigned = change.conversation.assignee_id !== null;
  change.updateFields({ assignee_id: null });
  escalateFromAi(change, { type: 'ai_failed' });
  if (wasAssigned) change.addSystemMessage({ type: 'unassigned', actor_id: null });
  return change.toDecision();
}

function escalateFromAi(
  change: ChangeBuilder,
  event: SystemEvent & { type: 'ai_failed' | 'ai_handoff' },
): void {
  const { escalated_seq, last_visitor_seq } = change.conversation;
  escalateToHuman(change, event);
  change.updateFields({ escalated_seq: last_visitor_seq });
  // A second escalation of the same message suspends auto-return, which would otherwise loop.
  if (escalated_seq === last_visitor_seq) change.updateFields({ silent_since: null });
}
