import type { Conversation } from '@baton/core/models/conversation';
import type { Member } from '@baton/core/models/member';
import type { MessageKind } from '@baton/core/models/message';
import { getTextDirection } from '@baton/core/text/direction';
import { millisecondsInSecond, minutesInHour, secondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import { getInlineName, getShortName } from './member-name';
import type { PresenceSummary } from './presence';

const RIGHT_TO_LEFT_MARK = '\u200f';

type MembersById = Record<string, Pick<Member, 'display_name'>>;

function getMemberName(membersById: MembersById, memberId: string): string {
  return getInlineName(membersById[memberId]?.display_name);
}

/** States who answers the visitor. */
export function describeHolder(
  { status, mode, holder_id }: Conversation,
  membersById: MembersById,
  ownMemberId: string,
): string {
  if (status === 'resolved') return t('conversation.holder.resolved');
  if (mode === 'ai') return t('conversation.holder.ai');
  if (holder_id === null) return t('conversation.holder.none');
  if (holder_id === ownMemberId) return t('conversation.holder.self');
  return t('conversation.holder.colleague', { name: getMemberName(membersById, holder_id) });
}

/** Null if the assignee is the holder, whom `describeHolder` already names. */
export function describeAssignee(
  { assignee_id, holder_id }: Conversation,
  membersById: MembersById,
  ownMemberId: string,
): string | null {
  if (assignee_id === null) return t('conversation.assignee.none');
  if (assignee_id === holder_id) return null;
  if (assignee_id === ownMemberId) return t('conversation.assignee.self');
  return t('conversation.assignee.colleague', { name: getMemberName(membersById, assignee_id) });
}

/** States the activity most likely to collide with a reply, or else the visitor's presence. */
export function describePresence(
  { colleagues, isVisitorOnline }: Pick<PresenceSummary, 'colleagues' | 'isVisitorOnline'>,
  membersById: MembersById,
): string {
  for (const activity of ['reply', 'note', 'viewing'] as const) {
    const [first, ...others] = colleagues.filter(
      ({ typing }) => (typing ?? 'viewing') === activity,
    );
    if (!first) continue;
    return t(`conversation.presence.${activity}`, {
      name: getShortName(getMemberName(membersById, first.memberId)),
      count: others.length + 1,
      otherCount: others.length,
    });
  }
  if (isVisitorOnline === null) return '';
  return isVisitorOnline ? t('visitor.online') : t('visitor.offline');
}

/** Prefixes `text` with `sender`. The line has the direction of `text`, so truncation cuts its end. */
export function formatPreview(kind: MessageKind, sender: string, text: string): string {
  const key = `inbox.row.${kind}` as const;
  if (getTextDirection(text) === 'ltr') return t(key, { sender, text });
  return RIGHT_TO_LEFT_MARK + t(key, { sender, text, interpolation: { escapeValue: false } });
}

/** Formats the remaining time as 4:05, or as 2h 5m from one hour. Rounds up to whole seconds. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / millisecondsInSecond);
  const totalMinutes = Math.floor(totalSeconds / secondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours > 0) return `${t('time.hours', { hours })} ${t('time.minutes', { minutes })}`;
  return `${minutes}:${String(totalSeconds % secondsInMinute).padStart(2, '0')}`;
}
