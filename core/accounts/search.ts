import { tidyLine } from '../fields';

/** A search looks at this many characters, and at this many of a name's words. */
const KEY_LENGTH = 24;
const KEYED_WORDS = 6;

/** Letters that Unicode does not take apart into a plain one and an accent. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

const fold = (text: string) =>
  tidyLine(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’"()]/g, '')
      .replace(/[-,]/g, ' ')
      .replace(/[øłđıßæœς]/g, letter => PLAIN[letter]),
  );

const keyLetters = (text: string) => Array.from(text).slice(0, KEY_LENGTH);

/** What was typed into a search, in the form of a stored key. */
export const searchKey = (typed: string) => keyLetters(fold(typed)).join('');

/** Lets a person be listed by name, and found by the start of their address or of any word of their name. */
export interface Findable {
  sortName: string;
  searchKeys: string[];
}

export function findableBy(name: string, email: string): Findable {
  const words = fold(name).split(' ');
  const starts = words
    .slice(0, KEYED_WORDS)
    .map((_, index) => words.slice(index).join(' '));
  const keys = [...starts, fold(email)]
    .map(keyLetters)
    .flatMap(letters =>
      letters.map((_, index) => letters.slice(0, index + 1).join('')),
    );
  return {
    sortName: searchKey(name || email),
    searchKeys: [...new Set(keys)],
  };
}
