import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// A grapheme cluster has no length limit. This bound admits the longest standard emoji sequence.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters, so an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  if (text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) return false;
  return countCharacters(text) <= maxLength;
}

/** Truncates at a grapheme boundary. The result, ellipsis included, is within `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxLength - 1) break;
    if (character.length > MAX_CODE_UNITS_PER_CHARACTER) break;
    characters.push(character);
  }
  return `${characters.join('').trimEnd()}…`;
}
