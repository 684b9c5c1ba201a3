// Diacritics of Latin, Greek and Cyrillic, Hebrew points, and Arabic harakat and tatweel.
// Other combining marks, such as Indic vowel signs, distinguish words and are retained.
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd\u05c1\u05c2]|[\u064b-\u065f]|\u0640/g;

// `normalize` takes quadratic time in the length of a run of combining marks, so a run is cut at 30,
// the limit of Unicode's stream-safe format. U+FF9E and U+FF9F decompose to combining marks.
const LONG_MARK_RUN_PATTERN = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

// Letters that Unicode does not decompose, and the Greek final sigma.
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/**
 * Normalizes text for comparison without case, accents or width.
 * The round trip through upper case maps ß to ss and ı to i.
 */
export function foldText(text: string): string {
  return text
    .replace(LONG_MARK_RUN_PATTERN, '$1')
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
