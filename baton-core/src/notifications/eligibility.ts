import type { Alert } from '../conversation/actions';
import { hasAccess, type Member } from '../models/member';
import {
  DEFAULT_NOTIFICATION_PREFS,
  type NotificationPrefs,
  type PrefName,
} from '../models/notification';

const PREF_BY_TYPE = {
  new_conversation: 'new_conversations',
  new_message: 'assigned_messages',
  mention: 'mentions',
} as const;

export function isOnline(member: Member): boolean {
  return hasAccess(member) && member.availability === 'online';
}

/** The members who get a Notification row for `alert`. The sender never does. */
export function getRecipientIds(alert: Alert, members: Member[]): string[] {
  const { event, sender_member_id } = alert.message;
  const senderId = event && 'actor_id' in event ? event.actor_id : sender_member_id;
  const memberIds =
    alert.recipients === 'online_members'
      ? members.filter(isOnline).map((member) => member.id)
      : alert.recipients;
  return memberIds.filter((memberId) => memberId !== senderId);
}

/** The pref that switches the alert's push off. A message in an unassigned chat has none. */
export function getPrefName({
  type,
  recipients,
}: Pick<Alert, 'type' | 'recipients'>): PrefName | null {
  return type === 'new_message' && recipients === 'online_members' ? null : PREF_BY_TYPE[type];
}

/** Whether a recipient of a Notification row also gets a push. */
export function isPushEnabled(prefName: PrefName | null, prefs: NotificationPrefs | null): boolean {
  return prefName === null || (prefs ?? DEFAULT_NOTIFICATION_PREFS)[prefName];
}
