import { describe, expect, it } from 'vitest';
import { findMembersByName, findMentionQuery, insertMention } from './mention-suggestions';

const MEMBERS = ['Ana Benítez', 'Ben Okafor', 'İpek Weiß', '田中 花子', 'Ольга', 'أحمد'].map(
  (name) => ({ display_name: name }),
);

/** `|` marks the caret. */
function findQueryAtCaret(markedText: string) {
  return findMentionQuery(markedText.replace('|', ''), markedText.indexOf('|'));
}

describe('findMentionQuery', () => {
  it.each([
    ['@|', ''],
    ['Ask @Be| about @Ana', 'Be'],
    ['@Ana and @Ben Ok|', 'Ben Ok'],
    ['確認して＠田|', '田'],
  ])('finds the name before the caret in %j', (markedText, expectedName) => {
    expect(findQueryAtCaret(markedText)?.name).toBe(expectedName);
  });

  it.each(['mara@be|', '2 @ |', '@Ben\nthanks|', '|@Ben'])('finds nothing in %j', (markedText) => {
    expect(findQueryAtCaret(markedText)).toBeNull();
  });
});

describe('findMembersByName', () => {
  it.each([
    ['BEN', ['Ben Okafor', 'Ana Benítez']],
    ['benit', ['Ana Benítez']],
    ['ipek weiss', ['İpek Weiß']],
    ['花', ['田中 花子']],
    ['оль', ['Ольга']],
    ['احم', ['أحمد']],
    ['kafor', []],
    ['Ben Okafor ', []],
  ])('matches %j to %j', (typedName, expectedNames) => {
    expect(findMembersByName(MEMBERS, typedName).map((member) => member.display_name)).toEqual(
      expectedNames,
    );
  });
});

describe('insertMention', () => {
  it.each([
    ['Ask @b|', 'Ask @Ben Okafor |'],
    ['Ask @b| today', 'Ask @Ben Okafor |today'],
    ['@b|check this', '@Ben Okafor |check this'],
  ])('turns %j into %j', (markedText, expectedText) => {
    const { text, caretIndex } = insertMention(
      markedText.replace('|', ''),
      findQueryAtCaret(markedText)!,
      'Ben Okafor',
    );
    expect(`${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`).toBe(expectedText);
  });
});
