import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitLinks } from './links';

function findHrefs(text: string): string[] {
  return splitLinks(text).flatMap((segment) => (segment.type === 'link' ? [segment.href] : []));
}

describe('splitLinks', () => {
  it('leaves a trailing full stop out of the link', () => {
    const url = 'https://example.com/a_b?x=1&y=2';
    expect(splitLinks(`See ${url}.`)).toEqual([
      { type: 'text', text: 'See ' },
      { type: 'link', text: url, href: url },
      { type: 'text', text: '.' },
    ]);
  });

  it.each([
    ['a bare domain', 'try www.example.com', 'https://www.example.com'],
    ['an email address', 'mail ana@example.com!', 'mailto:ana@example.com'],
    ['a mailto link', 'mailto:ana@example.com', 'mailto:ana@example.com'],
    ['a capitalized scheme', 'Https://example.com/A', 'https://example.com/A'],
    ['a URL in parentheses', '(http://example.com/a)', 'http://example.com/a'],
    ['a URL after an emoji', '🌿 https://example.com/a', 'https://example.com/a'],
    ['a URL inside Chinese text', '请看https://example.com/a。谢谢', 'https://example.com/a'],
  ])('links %s', (_description, text, expectedHref) => {
    expect(findHrefs(text)).toEqual([expectedHref]);
  });

  it.each(['javascript:alert(1)', 'file:///etc/hosts', 'ftp://example.com', 'data:text/html,a'])(
    'keeps %s as text',
    (text) => {
      expect(splitLinks(text)).toEqual([{ type: 'text', text }]);
    },
  );

  it('never changes the text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('https://example.com/a', 'ana@example.com', ' ', '\r\n', 'İ', '。'),
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const text = fragments.join('');
        const segments = splitLinks(text);
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
    );
  });
});
