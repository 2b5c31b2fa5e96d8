import { textOf, withoutObjects, type Paragraph } from '@folio/contract/engine/paragraphs';

export interface Line extends Paragraph {
  text: string;
  /** As the reader sees it: with its automatic number, if it has one. */
  shown: string;
}

const NOT_THE_TEXT: Paragraph['role'][] = ['header', 'footer', 'contents'];
const LEADS_TO_A_PAGE_NUMBER = /(?:\t|\.\s?\.\s?\.|…)\s*\d+$/;
const YEAR_OF_A_SOURCE = /\((?:19|20)\d\d[a-z]?\)/;

/** In a PDF, a page's number in the margin can join any line. */
function isContentsEntry(text: string): boolean {
  return LEADS_TO_A_PAGE_NUMBER.test(text.slice(-20)) && !YEAR_OF_A_SOURCE.test(text);
}

/** The paragraphs that the rules look at. Running headers and tables of contents only repeat what stands elsewhere. */
export function linesOf(paragraphs: Paragraph[]): Line[] {
  return paragraphs
    .filter(({ role }) => !NOT_THE_TEXT.includes(role))
    .map((paragraph) => {
      const text = withoutObjects(textOf(paragraph)).trim();
      return { ...paragraph, text, shown: `${paragraph.label ?? ''} ${text}`.trim() };
    })
    .filter(({ text }) => text !== '' && !isContentsEntry(text));
}
