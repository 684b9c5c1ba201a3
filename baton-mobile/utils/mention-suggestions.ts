import { MAX_LENGTH } from '@baton/core/limits';
import type { Member } from '@baton/core/models/member';
import { foldText } from '@baton/core/text/fold';
import { isWordBoundary } from '@baton/core/text/words';

// An `@` that is not part of an email address, then the start of a name, up to the caret.
const QUERY_PATTERN = /(?<!\w)[@＠](?!\s)([^@＠\n]*)$/;

/** The `@Name` that is being typed. `start` is the index of the `@`, and `end` is the caret. */
export interface MentionQuery {
  name: string;
  start: number;
  end: number;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const match = QUERY_PATTERN.exec(text.slice(0, caretIndex));
  if (!match) return null;
  const [mention, name = ''] = match;
  if (name.length > MAX_LENGTH.displayName) return null;
  return { name, start: match.index, end: match.index + mention.length };
}

/** Members with a word that starts with `typedName`. Matches at the start of the name come first. */
export function findMembersByName<Candidate extends Pick<Member, 'display_name'>>(
  members: Candidate[],
  typedName: string,
): Candidate[] {
  const prefix = foldText(typedName);
  return members
    .map((member) => ({ member, index: findWordIndex(foldText(member.display_name), prefix) }))
    .filter(({ index }) => index !== -1)
    .sort(
      (first, second) =>
        Math.sign(first.index) - Math.sign(second.index) ||
        first.member.display_name.localeCompare(second.member.display_name),
    )
    .map(({ member }) => member);
}

function findWordIndex(text: string, prefix: string): number {
  for (let index = 0; index < text.length; index += 1) {
    if (text.startsWith(prefix, index) && isWordBoundary(text, index)) return index;
  }
  return -1;
}

/** Replaces the query with `@displayName` and one space. */
export function insertMention(
  text: string,
  query: MentionQuery,
  displayName: string,
): { text: string; caretIndex: number } {
  const textBeforeCaret = `${text.slice(0, query.start)}@${displayName} `;
  return {
    text: textBeforeCaret + text.slice(query.end).replace(/^ /, ''),
    caretIndex: textBeforeCaret.length,
  };
}
