// Letters, and the left-to-right, right-to-left and Arabic letter marks.
const STRONG_CHARACTER_PATTERN = /[\p{L}\u200e\u200f\u061c]/u;
// The blocks that Unicode reserves for right-to-left scripts, and the right-to-left mark.
const RTL_CHARACTER_PATTERN =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

export type TextDirection = 'ltr' | 'rtl';

/** The direction of the first strongly directional character, or `ltr` if there is none. */
export function getTextDirection(text: string): TextDirection {
  const [character = ''] = STRONG_CHARACTER_PATTERN.exec(text) ?? [];
  return RTL_CHARACTER_PATTERN.test(character) ? 'rtl' : 'ltr';
}

/**
 * Prepares `text` for insertion into a left-to-right sentence. Right-to-left text is wrapped in a
 * left-to-right mark and a directional isolate, so that it cannot reorder the words around it.
 */
export function isolateDirection(text: string): string {
  return getTextDirection(text) === 'rtl' ? `\u200e\u2067${text}\u2069` : text;
}
