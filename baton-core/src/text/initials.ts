import { splitGraphemes } from 'unicode-segmenter/grapheme';

const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;
const ARABIC_PATTERN = /\p{sc=Arabic}/u;
const ZERO_WIDTH_NON_JOINER = '\u200c';

function getInitial(word: string): string {
  const [firstCharacter = ''] = splitGraphemes(word.toUpperCase());
  return firstCharacter;
}

/** The initials of the first and last words. A name without words yields its first character. */
export function getInitials(name: string): string {
  const [firstWord = name.trim(), ...otherWords] = name.match(WORD_PATTERN) ?? [];
  const initials = [firstWord, ...otherWords.slice(-1)].map(getInitial);
  // Adjacent Arabic letters would join and read as a word.
  return initials.join(ARABIC_PATTERN.test(firstWord) ? ZERO_WIDTH_NON_JOINER : '');
}
