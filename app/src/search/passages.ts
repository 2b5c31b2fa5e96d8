import { textOf, type Paragraph, type TextLocation } from '@folio/contract/engine/paragraphs';

/** A stretch of a Document's text, with the place where it begins. */
export interface IndexedPassage extends TextLocation {
  text: string;
}

const PASSAGE_LENGTH = 1500;

/** Cuts a very long paragraph after white space, and anywhere if it has none. */
const PIECE = /[^]{1,3000}(?:\s|$)|[^]{1,3000}/gu;

const ENDS_IN_BROKEN_WORD = /\p{L}[-\u2010\u2011\u00ad]$/u;

/** Joins paragraphs into passages, each of one page. A word that is hyphenated across a break stays in one. */
export function passagesOf(paragraphs: Paragraph[]): IndexedPassage[] {
  const passages: IndexedPassage[] = [];
  for (const paragraph of paragraphs) {
    for (const piece of textOf(paragraph).match(PIECE) ?? []) {
      // SQLite's text functions stop at a NUL.
      const text = piece.replaceAll('\0', ' ').trim();
      if (text === '') continue;
      const last = passages.at(-1);
      if (last && goesOn(last, paragraph.location)) last.text += `\n${text}`;
      else passages.push({ ...paragraph.location, text });
    }
  }
  return passages;
}

function goesOn({ page, text }: IndexedPassage, next: TextLocation): boolean {
  return (page === next.page && text.length < PASSAGE_LENGTH) || ENDS_IN_BROKEN_WORD.test(text.slice(-3));
}
