import type { TextLocation } from '@folio/contract/engine/paragraphs';
import { findMatches } from '@folio/contract/text/find';
import type { IndexedPassage } from './passages';

const CHARACTERS_BEFORE = 24;
const CHARACTERS_AFTER = 120;

/** A match as it is written in the Document, with the words around it. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
  location: TextLocation;
}

const inOneLine = (text: string): string =>
  text.replace(/(\p{L})[-\u2010\u00ad] *\n\s*(?=\p{L})/gu, '$1').replace(/\s+/g, ' ');

export function snippetOf({ text, page, paragraph }: IndexedPassage, wanted: string): Snippet | undefined {
  const [match] = findMatches(text, wanted);
  if (!match) return undefined;
  const { start, end } = match;
  const before = inOneLine(text.slice(Math.max(0, start - CHARACTERS_BEFORE), start));
  return {
    before: start > CHARACTERS_BEFORE ? `…${before.slice(before.indexOf(' ') + 1)}` : before,
    match: inOneLine(text.slice(start, end)),
    after: inOneLine(text.slice(end, end + CHARACTERS_AFTER)),
    location: { page, paragraph },
  };
}
