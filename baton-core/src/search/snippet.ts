import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { SearchHit } from '../commands/team';
import { createPreview } from '../conversation/preview';
import { foldText } from '../text/fold';
import { splitWords, type Word } from '../text/words';

/** Characters kept before the first match, so that it is visible in one line on a phone. */
const LEADING_CONTEXT_LENGTH = 16;

type Range = SearchHit['highlights'][number];

/** An excerpt of `text` around the first match of `query`, with the matched ranges. */
export function createSnippet(
  text: string,
  query: string,
): Pick<SearchHit, 'snippet' | 'highlights'> {
  const matchStart = findHighlights(text, query)[0]?.start ?? 0;
  const leadingCharacters = [...splitGraphemes(text.slice(0, matchStart))];
  const context = leadingCharacters.slice(-LEADING_CONTEXT_LENGTH).join('');
  const prefix =
    leadingCharacters.length > LEADING_CONTEXT_LENGTH
      ? `…${context.replace(/^\S*\s+/, '')}`
      : context;
  const snippet = createPreview(prefix + text.slice(matchStart));
  return { snippet, highlights: findHighlights(snippet, query) };
}

/** The ranges of `text` that match a word of `query`, sorted and disjoint. */
export function findHighlights(text: string, query: string): Range[] {
  const queryWords = splitWords(query).map((word) => foldText(word.text));
  const ranges: Range[] = [];
  for (const range of splitWords(text).flatMap((word) => findMatchedCharacters(word, queryWords))) {
    const previousRange = ranges.at(-1);
    if (previousRange?.end === range.start) previousRange.end = range.end;
    else ranges.push(range);
  }
  return ranges;
}

function findMatchedCharacters(word: Word, queryWords: string[]): Range[] {
  const foldedWord = foldText(word.text);
  const ranges: Range[] = [];
  let start = word.start;
  let foldedOffset = 0;
  let foldedMatchEnd = 0;
  for (const character of splitGraphemes(word.text)) {
    for (const queryWord of word.isUnspaced || foldedOffset === 0 ? queryWords : []) {
      if (!foldedWord.startsWith(queryWord, foldedOffset)) continue;
      foldedMatchEnd = Math.max(foldedMatchEnd, foldedOffset + queryWord.length);
    }
    if (foldedOffset < foldedMatchEnd) ranges.push({ start, end: start + character.length });
    start += character.length;
    foldedOffset += foldText(character).length;
  }
  return ranges;
}
