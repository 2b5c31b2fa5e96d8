/** Where something stands in a document. */
export interface TextLocation {
  /** From 1: the page, slide or sheet. In Word it comes from the page-break marks that Word saved. */
  page: number;
  /** From 0: the place in the document's list of paragraphs. */
  paragraph: number;
}

/** A stretch of text in one look. */
export interface Span {
  text: string;
  /** Names a look within its paragraph: spans with the same number look and link alike. */
  style: number;
  /** A field, note mark, picture or the like. A replacement may move it, and must keep it as it is. */
  locked?: boolean;
}

export type ParagraphRole =
  'body' | 'heading' | 'caption' | 'contents' | 'header' | 'footer' | 'note' | 'textBox';

export interface Paragraph {
  location: TextLocation;
  role: ParagraphRole;
  spans: Span[];
  /** From 1, for headings. */
  level?: number;
  /** An automatic number or bullet as it is shown, like "2.1". It is not part of the text. */
  label?: string;
  /** From 0, for text in a table or a sheet. */
  cell?: { table: number; row: number; column: number };
}

/** New text for a paragraph, in the styles that the paragraph already has. */
export interface Replacement {
  paragraph: number;
  spans: Span[];
}

export function textOf({ spans }: { spans: Span[] }): string {
  return spans.map((span) => span.text).join('');
}

/** Stands in the text for a picture or a note's mark, and is nothing to read. */
export const OBJECT = '\ufffc';

export function withoutObjects(text: string): string {
  return text.replaceAll(OBJECT, '');
}
