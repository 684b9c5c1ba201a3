import { FORMER_MEMBER_NAME } from '../models/member';
import type { SystemEvent } from '../models/message';

/** Formats the body of a system message. An id missing from `memberNames` is a former member. */
export function describeEvent(
  event: SystemEvent,
  memberNames: ReadonlyMap<string, string>,
): string {
  const getName = (memberId: string): string => memberNames.get(memberId) ?? FORMER_MEMBER_NAME;
  const byActor = 'actor_id' in event && event.actor_id ? ` by ${getName(event.actor_id)}` : '';

  switch (event.type) {
    case 'taken_over':
      return `Taken over${byActor}`;
    case 'returned_to_ai':
      return `Returned to AI${byActor}`;
    case 'auto_returned':
      return `Returned to AI after ${event.minutes} min of silence`;
    case 'assigned':
      return `Assigned to ${getName(event.assignee_id)}${event.actor_id === event.assignee_id ? '' : byActor}`;
    case 'unassigned':
      return `Unassigned${byActor}`;
    case 'holder_removed':
      return 'The operator handling this chat left the team';
    case 'activated':
      return `Marked active${byActor}`;
    case 'resolved':
      return `Resolved${byActor}`;
    case 'reopened':
      return `Reopened${byActor}`;
    case 'tag_added':
      return `Tag “${event.tag_name}” added${byActor}`;
    case 'tag_removed':
      return `Tag “${event.tag_name}” removed${byActor}`;
    case 'tag_deleted':
      return `Tag “${event.tag_name}” was deleted from the workspace`;
    case 'ai_failed':
      return 'AI unavailable — needs a human';
    case 'ai_handoff':
      return event.reason ? `AI asked for a human — ${event.reason}` : 'AI asked for a human';
    case 'human_requested':
      return 'Visitor asked to talk to a person';
  }
}

/** Formats an event without its actor, for copies that must not contain a member's name. */
export function describeEventAnonymously(event: SystemEvent): string {
  return describeEvent('actor_id' in event ? { ...event, actor_id: null } : event, new Map());
}
