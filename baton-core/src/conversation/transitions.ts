import type { EscalationReason } from '../models/conversation';
import type { Message, SystemEvent } from '../models/message';
import type { ChangeBuilder } from './change-builder';
import { getAutoReturnTime, hasUnansweredMessage } from './state';

/** Moves a new or resolved conversation to active. */
export function activateConversation(change: ChangeBuilder, actorId: string | null): void {
  reopenIfResolved(change, actorId);
  if (change.conversation.status !== 'new') return;
  change.updateFields({ status: 'active' });
  change.addSystemMessage({ type: 'activated', actor_id: actorId });
}

export function reopenIfResolved(change: ChangeBuilder, actorId: string | null): void {
  if (change.conversation.status !== 'resolved') return;
  change.startEpoch({ status: 'active', resolved_at: null });
  change.addSystemMessage({ type: 'reopened', actor_id: actorId });
}

export function applyTakeover(change: ChangeBuilder, memberId: string): void {
  change.startEpoch({ mode: 'human', holder_id: memberId, silent_since: change.context.now });
  clearEscalation(change);
  change.addSystemMessage({ type: 'taken_over', actor_id: memberId });
  if (change.conversation.assignee_id === null) {
    change.updateFields({ assignee_id: memberId });
    change.addSystemMessage({ type: 'assigned', actor_id: null, assignee_id: memberId });
  }
  activateConversation(change, null);
}

export function enterAiMode(change: ChangeBuilder, event: SystemEvent): void {
  change.startEpoch({ mode: 'ai', holder_id: null, silent_since: null });
  change.addSystemMessage(event);
}

export function applyAutoReturnIfDue(change: ChangeBuilder): void {
  const { autoReturnMinutes, now } = change.context;
  const dueTime = getAutoReturnTime(change.conversation, autoReturnMinutes);
  if (dueTime === null || dueTime > now) return;
  enterAiMode(change, { type: 'auto_returned', minutes: autoReturnMinutes });
}

/** Enters human mode with no holder, records `event` and alerts the team. */
export function escalateToHuman(
  change: ChangeBuilder,
  event: SystemEvent & { type: EscalationReason },
): void {
  if (change.conversation.mode === 'ai') {
    change.startEpoch({ mode: 'human', silent_since: change.context.now });
  }
  setEscalationReason(change, event.type);
  const message = change.addSystemMessage(event);
  change.setPreview(message);
  alertResponsibleMembers(change, message);
}

/** Sets `needs_human` if a visitor message awaits neither the AI nor a holder. Returns true if set. */
export function escalateIfUnattended(change: ChangeBuilder): boolean {
  const { conversation } = change;
  const isUnattended =
    conversation.mode === 'human' &&
    conversation.holder_id === null &&
    hasUnansweredMessage(conversation);
  if (!isUnattended || conversation.needs_human !== null) return false;
  setEscalationReason(change, 'unanswered');
  return true;
}

export function clearEscalation(change: ChangeBuilder): void {
  change.updateFields({ needs_human: null, waiting_since: null });
}

/** Alerts the assignee, or all online members if the conversation is unassigned in human mode. */
export function alertResponsibleMembers(change: ChangeBuilder, message: Message): void {
  const { assignee_id, mode } = change.conversation;
  if (assignee_id === null && mode === 'ai') return;
  const recipients = assignee_id === null ? 'online_members' : [assignee_id];
  change.addAlert({ type: 'new_message', message, recipients, actorId: null });
}

function setEscalationReason(change: ChangeBuilder, reason: EscalationReason): void {
  change.updateFields({
    needs_human: reason,
    waiting_since: change.conversation.waiting_since ?? change.context.now,
  });
}
