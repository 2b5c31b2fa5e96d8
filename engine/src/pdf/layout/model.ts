// Lengths are in points, with y pointing down. Whatever has an `angle` is measured on axes that are turned by it
// around the page's top left corner, so that its text runs from left to right: `rotation(angle)` leads back to
// the page as it is shown.
import type { Size } from '../../pages/source';
import type { Point } from '../drawing/matrix';
import type { Box, Extent } from './boxes';

export interface Look {
  /** The family, like "Times New Roman". */
  font: string;
  size: number;
  bold: boolean;
  italic: boolean;
  /** Like "#1a2b3c". */
  color: string;
  /** Read from a picture, now or by whoever gave the file its invisible text. */
  isRecognized: boolean;
  /** Its font does not say which letters its glyphs are, so the text is not what the page shows. */
  isGarbled?: boolean;
  underline?: boolean;
  script?: 'superscript' | 'subscript';
  link?: string;
}

export interface LookSpan {
  text: string;
  look: Look;
}

/** Characters in one look with no room between them. */
export interface Word extends Box, LookSpan {
  baseline: number;
  /** Clockwise in radians. */
  angle: number;
  /** How many space characters were drawn just before it. */
  spacesBefore: number;
  /** Whether it was drawn in one go with the word before it. */
  continuesRun: boolean;
  /** Where on the shown page the pen was last put down before each stretch of it. Recognised words have none. */
  penStarts?: Point[];
}

/** A horizontal or vertical line, as a box without thickness. */
export interface Rule extends Box {
  color: string;
}

export interface Fill extends Box {
  color: string;
}

/** What is on a page, before anything is known of its structure. */
export interface PageMarks {
  size: Size;
  /** In the order in which they were drawn. */
  words: Word[];
  rules: Rule[];
  fills: Fill[];
  pictures: Box[];
  /** Paths with curves or slopes, of which logos and charts are made. */
  shapes: Box[];
  /** Its fonts don't tell which letters their glyphs are, so only recognition can read it. */
  isGarbled?: boolean;
}

export interface TextLine extends Box {
  baseline: number;
}

export type Alignment = 'left' | 'center' | 'right' | 'justify';

export interface TextBlock extends Box {
  kind: 'text';
  role: 'body' | 'heading' | 'caption' | 'contents' | 'header' | 'footer';
  /** From 1, for headings. */
  level?: number;
  /** The bullet or number of a list item. The text starts with it, and then a space. */
  marker?: { text: string; textLeft: number };
  /** With lines joined and hyphenation undone. A wide gap within a line is a tab. */
  spans: LookSpan[];
  /** What follows each tab. */
  tabs: Extent[];
  lines: TextLine[];
  alignment: Alignment;
  angle: number;
  /** The column or cell that it stands in. */
  frame: Extent;
  /** The colour behind it. */
  fill?: string;
}

export interface TableCell extends Box {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  paragraphs: TextBlock[];
  /** The colour of each side that has a line. */
  borders: Partial<Record<keyof Box, string>>;
  fill?: string;
}

export interface TableBlock extends Box {
  kind: 'table';
  /** One more than there are columns. */
  columnEdges: number[];
  rowEdges: number[];
  /** Row by row. They cover the table without overlapping. */
  cells: TableCell[];
}

/** A picture or a drawing, with the text that stands in it. */
export interface FigureBlock extends Box {
  kind: 'figure';
  isPhoto: boolean;
  paragraphs: TextBlock[];
}

/** A horizontal line that belongs to no table and underlines no word. */
export interface RuleBlock extends Rule {
  kind: 'rule';
}

export type Block = TextBlock | TableBlock | FigureBlock | RuleBlock;

export interface Column extends Extent {
  blocks: Block[];
}

/** A stretch down the page with one column, or with several side by side. */
export interface Band {
  columns: Column[];
}

/** Its box is the page's, on the axes of most of its text. */
export interface PageLayout extends Box {
  angle: number;
  header: TextBlock[];
  bands: Band[];
  /** Text at another angle than the rest, such as a stamp in the margin. */
  asides: TextBlock[];
  footer: TextBlock[];
  /** The page's own number, where its header or footer prints it. */
  printedNumber?: number;
}

export function blocksOf({ bands }: Pick<PageLayout, 'bands'>): Block[] {
  return bands.flatMap(({ columns }) => columns.flatMap(({ blocks }) => blocks));
}
