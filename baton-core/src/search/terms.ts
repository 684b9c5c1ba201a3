import { foldText } from '../text/fold';
import { splitWords } from '../text/words';

/** Longer words are indexed and matched by this many leading code points. */
const MAX_TERM_LENGTH = 24;

/** The terms of one query word. A text contains the word if its index has all of them. */
export type WordTerms = string[];

/** The index of `text`: every prefix of a spaced word; unigrams and bigrams of an unspaced run. */
export function getIndexTerms(text: string): string[] {
  const wordsByText = new Map(splitWords(text).map((word) => [word.text, word]));
  const terms = [...wordsByText.values()].flatMap((word) => {
    const characters = Array.from(foldText(word.text));
    return word.isUnspaced ? [...characters, ...getBigrams(characters)] : getPrefixes(characters);
  });
  return [...new Set(terms)];
}

export function parseQuery(query: string): WordTerms[] {
  return splitWords(query)
    .map((word) => {
      const characters = Array.from(foldText(word.text));
      return word.isUnspaced && characters.length > 1
        ? getBigrams(characters)
        : getPrefixes(characters).slice(-1);
    })
    .filter((terms) => terms.length > 0);
}

/** True if each word of `query` occurs in at least one of `texts`. */
export function matchesQuery(texts: string[], query: string): boolean {
  const words = parseQuery(query);
  const indexes = texts.map((text) => new Set(getIndexTerms(text)));
  return (
    words.length > 0 &&
    words.every((terms) => indexes.some((index) => terms.every((term) => index.has(term))))
  );
}

function getPrefixes(characters: string[]): string[] {
  return characters
    .slice(0, MAX_TERM_LENGTH)
    .map((_, index) => characters.slice(0, index + 1).join(''));
}

function getBigrams(characters: string[]): string[] {
  return characters.slice(1).map((_, index) => characters.slice(index, index + 2).join(''));
}
