import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';

/** Even a cell with one digit takes about this much in a message. */
const LEAST_CHARACTERS = 40;

/** The paragraphs that begin within the first `maxCharacters`. */
export function beginningOf(paragraphs: Paragraph[], maxCharacters: number): Paragraph[] {
  let characters = 0;
  for (const [index, paragraph] of paragraphs.entries()) {
    if (characters >= maxCharacters) return paragraphs.slice(0, index);
    characters += Math.max(LEAST_CHARACTERS, textOf(paragraph).length);
  }
  return paragraphs;
}
