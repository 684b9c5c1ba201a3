import type { Presence } from '@baton/core/models/activity';
import type { MessageKind } from '@baton/core/models/message';
import { PRESENCE_TTL_MS, TYPING_TTL_MS } from '@baton/core/presence';

interface ColleaguePresence {
  memberId: string;
  typing: MessageKind | null;
}

export interface PresenceSummary {
  /** The other members who have the conversation open, ordered by id. */
  colleagues: ColleaguePresence[];
  /** Null until the presence records have loaded. */
  isVisitorOnline: boolean | null;
  isVisitorTyping: boolean;
  visitorSeenSeq: number;
}

/** Applies the expiry rules to the presence documents of one conversation at server time `now`. */
export function summarizePresence(
  records: Presence[],
  ownMemberId: string,
  now: number,
): PresenceSummary {
  const isViewing = (record: Presence): boolean =>
    record.is_viewing && now < record.updated_at + PRESENCE_TTL_MS;
  const getTyping = (record: Presence): MessageKind | null =>
    now < record.updated_at + TYPING_TTL_MS ? record.typing : null;

  const visitor = records.find((record) => record.member_id === null);
  const colleagues = records.flatMap((record) =>
    record.member_id !== null && record.member_id !== ownMemberId && isViewing(record)
      ? [{ memberId: record.member_id, typing: getTyping(record) }]
      : [],
  );
  return {
    colleagues: colleagues.sort((first, second) => first.memberId.localeCompare(second.memberId)),
    isVisitorOnline: visitor !== undefined && isViewing(visitor),
    isVisitorTyping: visitor !== undefined && getTyping(visitor) !== null,
    visitorSeenSeq: visitor?.seen_seq ?? 0,
  };
}

/** The first time after `now` at which a record's typing or viewing state expires, if any. */
export function getNextExpiryTime(records: Presence[], now: number): number | null {
  const expiryTimes = records
    .flatMap(({ updated_at }) => [updated_at + TYPING_TTL_MS, updated_at + PRESENCE_TTL_MS])
    .filter((time) => time > now);
  return expiryTimes.length > 0 ? Math.min(...expiryTimes) : null;
}
