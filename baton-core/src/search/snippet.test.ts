import { describe, expect, it } from 'vitest';
import { createSnippet } from './snippet';

describe('createSnippet', () => {
  it.each([
    ['A Refund for order 4417', 'ref 4417', ['Ref', '4417']],
    ['Die Straße', 'strass', ['Straß']],
    ['un cafe\u0301 noir', 'café', ['cafe\u0301']],
    ['我想吃北京烤鸭。', '烤鸭', ['烤鸭']],
    [`${'filler '.repeat(300)}needle`, 'needle', ['needle']],
  ])('highlights the original characters of case %#', (text, query, expected) => {
    const { snippet, highlights } = createSnippet(text, query);
    expect(highlights.map(({ start, end }) => snippet.slice(start, end))).toEqual(expected);
  });

  it('starts at a word shortly before the match', () => {
    expect(createSnippet('Unfortunately the terracotta pot was broken', 'broken').snippet).toBe(
      '…pot was broken',
    );
  });
});
