import { assert, integer, property } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { THEME_COLORS, type ColorRole } from '../constants/theme';
import { getContrastRatio, getTintColors } from './color';

const TEXT_ROLES = ['primary', 'secondary', 'accent', 'ai', 'note', 'error', 'success'] as const;
const BACKGROUND_ROLES = ['page', 'surface', 'field'] as const;
const ROLE_PAIRS: (readonly [text: ColorRole, background: ColorRole])[] = [
  ...TEXT_ROLES.flatMap((text) =>
    BACKGROUND_ROLES.map((background) => [text, background] as const),
  ),
  ['on-accent', 'accent-fill'],
  ['accent', 'accent-tint'],
  ['ai', 'ai-tint'],
  ['note', 'note-tint'],
  ['error', 'error-tint'],
  ['success', 'success-tint'],
  ['secondary', 'hairline'],
];

const hexColorArbitrary = integer({ min: 0, max: 0xffffff }).map(
  (value) => `#${value.toString(16).padStart(6, '0')}`,
);

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#FFFFFF', '#0000FF', 8.59],
])('%s and %s have a contrast ratio of %d', (first, second, expectedRatio) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio);
});

describe.each(Object.entries(THEME_COLORS))('in the %s theme', (_name, colors) => {
  test('every text role meets WCAG AA on its backgrounds', () => {
    const failingPairs = ROLE_PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('the text of a tag of any color meets WCAG AA', () => {
    const hasReadableText = property(hexColorArbitrary, (color) => {
      const { text, background } = getTintColors(color, colors.surface);
      return getContrastRatio(text, background) >= 4.5;
    });
    assert(hasReadableText, { numRuns: 2000, examples: [['#FFFFFF'], ['#000000'], ['#FFFF00']] });
  });
});
