import { prefixesOf, searchKey } from '../media/tags';

// Chinese, Japanese and Thai have no spaces, so each of their characters counts as a word.
const UNSPACED = /[\u0E01-\u0E30\u3040-\u30FF\u3400-\u9FFF]/g;

const wordsOf = (text: string) =>
  searchKey(text)
    .replace(UNSPACED, ' $& ')
    .match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];

export const titleKeys = (title: string) => prefixesOf(wordsOf(title));

/** A query takes one word, so the server gets the longest and `titleMatches` checks the rest. */
export const longestWord = (typed: string): string | undefined =>
  wordsOf(typed).sort((a, b) => b.length - a.length)[0];

/** Whether each typed word starts a word of the title. */
export function titleMatches(title: string, typed: string) {
  const keys = titleKeys(title);
  return wordsOf(typed).every(word => keys.includes(word));
}
