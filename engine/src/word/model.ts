// A Word file's text as Folio holds it. Whatever Folio does not understand stays in these values as the
// XML that it was read from, so writing them back loses nothing.
import type { ItemKind } from '@folio/contract/engine/word-editor';

/** Offsets in a part's source. */
export interface Range {
  start: number;
  end: number;
}

/** XML around content that stays editable: a link, a content control, a tracked insertion, a smart tag. */
export interface Wrapper {
  kind: 'link' | 'control' | 'insertion' | 'other';
  /** Tells it from the part's other wrappers. */
  id: number;
  /** Empty for a link that has not been saved yet. */
  open: string;
  close: string;
  /** A link's address, or "#" and a bookmark's name. */
  target?: string;
  /** The text that a content control was read with, if that is a placeholder or a bound value. */
  originalText?: string;
}

export interface Wrapped {
  /** From the outermost inwards. */
  wrappers: Wrapper[];
}

export interface Run {
  /** The start tag. */
  open: string;
  /** The content of `w:rPr`. */
  properties: string;
}

/** Tabs, line breaks and special hyphens are characters of the text. */
export interface Text extends Wrapped {
  type: 'text';
  text: string;
  run: Run;
}

/** Something in a line that can be seen, and that is kept or removed only as a whole. */
export interface Item extends Wrapped {
  type: 'item';
  kind: ItemKind;
  /** Where it was read. A new item has none. */
  start?: number;
  xml: string;
  /** Set if `xml` belongs inside a run. */
  run?: Run;
  /** What it adds to the paragraph's text. */
  text: string;
  /** A field's result, or the words of a tracked deletion. */
  shown?: Text[];
}

/** Something unseen that marks a place, such as one end of a bookmark, of a comment or of a long field. */
export interface Marker extends Wrapped {
  type: 'marker';
  xml: string;
  run?: Run;
  /** It stood between two paragraphs. */
  isOutside?: boolean;
  /** In the editor a drawing with text boxes is a marker too. This is where it was read. */
  drawingStart?: number;
  /** So is a comment's own mark. */
  isComment?: boolean;
  field?: { part: string; code?: string };
}

export type Inline = Text | Item | Marker;

export interface WordParagraph extends Wrapped, Range {
  type: 'paragraph';
  /** The start tag. */
  open: string;
  /** The content of `w:pPr`. */
  properties: string;
  inlines: Inline[];
}

/** What a table, a row and a cell share. `open` reaches up to the properties, and `close` follows the content. */
export interface Frame extends Wrapped {
  open: string;
  /** The whole `w:tblPr`, `w:trPr` or `w:tcPr`, or nothing. */
  propertiesElement: string;
  close: string;
}

export interface Cell extends Frame {
  blocks: Block[];
}

export interface Row extends Frame {
  cells: Cell[];
}

export interface Table extends Frame {
  type: 'table';
  /** The whole `w:tblGrid`. */
  grid: string;
  rows: Row[];
}

/** Content between paragraphs that can't be edited, such as an embedded web page. */
export interface LockedBlock extends Wrapped {
  type: 'locked';
  xml: string;
}

export type Block = WordParagraph | Table | LockedBlock;

export const PLAIN_RUN: Run = { open: '<w:r>', properties: '' };

export function textOfInlines(inlines: Inline[]): string {
  return inlines.map((inline) => (inline.type === 'marker' ? '' : inline.text)).join('');
}

export function isEmpty(inlines: Inline[]): boolean {
  return inlines.every(({ type }) => type === 'marker');
}
