/** Regular expression source for scripts that do not delimit words, or particles, with spaces. */
export const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;

const SPACED_WORD_CHARACTER = String.raw`(?![${UNSPACED_SCRIPTS}])[\p{L}\p{M}\p{N}]`;
const WORD_END_PATTERN = new RegExp(`${SPACED_WORD_CHARACTER}$`, 'u');
const WORD_START_PATTERN = new RegExp(`^${SPACED_WORD_CHARACTER}`, 'u');

/** False only inside a word of a script that delimits words with spaces. */
export function isWordBoundary(text: string, index: number): boolean {
  const before = text.slice(Math.max(0, index - 2), index);
  const after = text.slice(index, index + 2);
  return !(WORD_END_PATTERN.test(before) && WORD_START_PATTERN.test(after));
}
