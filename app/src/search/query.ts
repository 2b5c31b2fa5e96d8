import { foldForSearch } from '@folio/contract/text/find';

const MAX_QUERY_LENGTH = 200;

/** One or two letters are in every text. From the CJK radicals on, a single character is a word. */
const TELLING = /...|[\u2e80-\uffff]/;

/** The words that were typed, in the spelling that searches compare. */
export function wordsOf(query: string): string[] {
  const printable = query.slice(0, MAX_QUERY_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return foldForSearch(printable).split(' ').filter(Boolean);
}

export function isWorthSearchingInside(words: string[]): boolean {
  return TELLING.test(words.join(' '));
}

/** An FTS5 query for texts that have all trigrams of the words. Each is quoted, so that none is an operator. */
export function trigramQuery(words: string[]): string {
  const trigrams = words.flatMap((word) => {
    const characters = [...word];
    return characters.slice(2).map((_, start) => characters.slice(start, start + 3).join(''));
  });
  return [...new Set(trigrams)].map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(' ');
}
