// A document as text and tables that flow from page to page. Lengths are in points, and colours like "#1a2b3c".
import type { Bytes, CallContext } from '../../page/context';
import { A4 } from '../../pages/paper';
import type { Size } from '../../pages/source';
import type { Task } from '../task';

export type Side = 'top' | 'left' | 'bottom' | 'right';

export interface RunLook {
  font?: string;
  size?: number;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  color?: string;
  script?: 'superscript' | 'subscript';
  link?: string;
  isRecognized?: boolean;
}

export interface Run extends RunLook {
  text: string;
  isPageNumber?: boolean;
}

export interface Picture extends Size {
  bytes: Bytes;
  type: 'png' | 'jpeg';
  /** The words that it shows. */
  description: string;
  /** For one that text flows around: its corner, from the page's left edge and from its paragraph's top. */
  float?: { x: number; y: number };
}

export interface Paragraph {
  kind: 'paragraph';
  runs: Run[];
  /** From 1. */
  headingLevel?: number;
  /** The bullet or number of a list item, as it is shown. */
  marker?: string;
  pictures?: Picture[];
  alignment?: 'left' | 'center' | 'right' | 'justify';
  indent?: { left: number; right: number; firstLine: number };
  tabs?: { position: number; alignment: 'left' | 'right'; hasDots?: boolean }[];
  spaceBefore?: number;
  lineHeight?: number;
  fill?: string;
  /** The colour of a line under it. */
  rule?: string;
  startsPage?: boolean;
}

export interface Cell {
  column: number;
  columnSpan: number;
  rowSpan: number;
  paragraphs: Paragraph[];
  borders?: Partial<Record<Side, string>>;
  fill?: string;
  /** Its text reads from the bottom up. */
  isTurned?: boolean;
  verticalAlignment?: 'top' | 'center' | 'bottom';
}

export interface Row {
  /** From left to right, without those that reach down into it from above. */
  cells: Cell[];
  height?: number;
  /** Every page repeats it. */
  isHeading?: boolean;
}

export interface Table {
  kind: 'table';
  /** From the left margin. There is one more than there are columns. */
  columnEdges: number[];
  rows: Row[];
}

/** Blocks that stand beside one another and don't flow, like an address and the details next to it. */
export interface SideBySide {
  kind: 'sideBySide';
  /** A part's width includes the gap after it. */
  parts: { width: number; gap: number; blocks: Block[] }[];
}

export type Block = Paragraph | Table | SideBySide;

export interface Section {
  size: Size;
  margins: Record<Side | 'header' | 'footer', number>;
  header: Paragraph[];
  footer: Paragraph[];
  columns?: { count: number; gap: number };
  /** It goes on where the one before it ends. */
  isContinuous?: boolean;
  firstPageNumber?: number;
  blocks: Block[];
}

export type Flow = Section[];
export type ReadFlow = (context: CallContext, task: Task) => Promise<Flow>;

/** 2 cm. */
export const PLAIN_MARGIN = 56.7;

export function plainSection(blocks: Block[], size = A4): Section {
  const [margin, edge] = [PLAIN_MARGIN, PLAIN_MARGIN / 2];
  const margins = { top: margin, left: margin, bottom: margin, right: margin, header: edge, footer: edge };
  return { size, margins, header: [], footer: [], blocks };
}

export function inReadingOrder(blocks: Block[]): (Paragraph | Table)[] {
  return blocks.flatMap((block) =>
    block.kind === 'sideBySide' ? block.parts.flatMap((part) => inReadingOrder(part.blocks)) : block,
  );
}

export function paragraphsIn(blocks: Block[]): Paragraph[] {
  return inReadingOrder(blocks).flatMap((block) =>
    block.kind === 'table'
      ? block.rows.flatMap(({ cells }) => cells.flatMap(({ paragraphs }) => paragraphs))
      : block,
  );
}

export function textOfParagraph({ marker, runs }: Paragraph): string {
  return (marker ? `${marker} ` : '') + runs.map(({ text }) => text).join('');
}

export function textOfCell({ paragraphs }: Cell): string {
  return paragraphs.map(textOfParagraph).join('\n').trim();
}
