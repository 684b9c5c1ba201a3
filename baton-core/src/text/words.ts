// Scripts that do not delimit words, or their particles, with spaces.
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ーｰﾞﾟ\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const SPACED_CHARACTER = String.raw`(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{N}]\p{M}*)`;

const WORD_PATTERN = new RegExp(
  String.raw`((?:${UNSPACED_CHARACTER}\p{M}*)+)|${SPACED_CHARACTER}+`,
  'gu',
);
const WORD_END_PATTERN = new RegExp(`${SPACED_CHARACTER}$`, 'u');
const WORD_START_PATTERN = new RegExp(String.raw`^(?:\p{M}|${SPACED_CHARACTER})`, 'u');
const BOUNDARY_CONTEXT_LENGTH = 8;

export interface Word {
  text: string;
  /** Offset in the source text, in UTF-16 code units. */
  start: number;
  /** True for a run of a script without spaces, which may contain several words. */
  isUnspaced: boolean;
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: match[0],
    start: match.index,
    isUnspaced: match[1] !== undefined,
  }));
}

/** False only inside a word of a script that delimits words with spaces. */
export function isWordBoundary(text: string, index: number): boolean {
  const before = text.slice(Math.max(0, index - BOUNDARY_CONTEXT_LENGTH), index);
  const after = text.slice(index, index + BOUNDARY_CONTEXT_LENGTH);
  return !(WORD_END_PATTERN.test(before) && WORD_START_PATTERN.test(after));
}
