import type { Member } from '../models/member';
import type { MentionSpan } from '../models/message';
import { foldText } from '../text/fold';
import { isWordBoundary } from '../text/words';

type NamedMember = Pick<Member, 'id' | 'display_name'>;

export interface Mentions {
  memberIds: string[];
  spans: MentionSpan[];
}

// An `@` that follows an ASCII word character belongs to an email address.
const MENTION_START_PATTERN = /(?<!\w)[@＠]/g;
// Accents and repeated spaces fold to nothing, so a mismatch alone does not end the scan for a name.
const MAX_NAME_CODE_UNITS = 256;

/**
 * Finds each `@Name` in `body`, by full name or first name, ignoring case and accents.
 * A name that several members share resolves only through `selectedIds`, the members that the
 * author picked from suggestions. Selected members are mentioned even without a matching name.
 */
export function findMentions(
  body: string,
  members: NamedMember[],
  selectedIds: string[] = [],
): Mentions {
  const idsByName = groupIdsByName(members);
  const spans: MentionSpan[] = [];
  for (const { index: start } of body.matchAll(MENTION_START_PATTERN)) {
    const match = matchLongestName(body, start + 1, idsByName);
    if (!match || start < (spans.at(-1)?.end ?? 0)) continue;
    const memberId =
      match.ids.length === 1 ? match.ids[0] : match.ids.find((id) => selectedIds.includes(id));
    if (memberId) spans.push({ member_id: memberId, start, end: match.end });
  }

  const knownSelectedIds = selectedIds.filter((id) => members.some((member) => member.id === id));
  return {
    memberIds: [...new Set([...spans.map((span) => span.member_id), ...knownSelectedIds])],
    spans,
  };
}

function foldName(name: string): string {
  return foldText(name).replace(/\s+/g, ' ');
}

/** Maps folded names to member ids. A full name takes precedence over an equal first name. */
function groupIdsByName(members: NamedMember[]): Map<string, string[]> {
  const idsByFirstName = new Map<string, string[]>();
  const idsByFullName = new Map<string, string[]>();
  for (const { id, display_name } of members) {
    const fullName = foldName(display_name).trim();
    const [firstName = fullName] = fullName.split(' ');
    idsByFirstName.set(firstName, [...(idsByFirstName.get(firstName) ?? []), id]);
    idsByFullName.set(fullName, [...(idsByFullName.get(fullName) ?? []), id]);
  }
  return new Map([...idsByFirstName, ...idsByFullName]);
}

function matchLongestName(
  body: string,
  start: number,
  idsByName: Map<string, string[]>,
): { ids: string[]; end: number } | null {
  const names = [...idsByName.keys()];
  let match = null;
  let end = start;
  for (const character of body.slice(start, start + MAX_NAME_CODE_UNITS)) {
    end += character.length;
    const candidate = foldName(body.slice(start, end));
    if (!names.some((name) => name.startsWith(candidate))) break;
    const ids = idsByName.get(candidate);
    if (ids && isWordBoundary(body, end)) match = { ids, end };
  }
  return match;
}
