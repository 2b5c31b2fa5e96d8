import type { WrittenDocument } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { CallContext } from '../page/context';
import {
  inReadingOrder,
  textOfCell,
  textOfParagraph,
  type Flow,
  type Paragraph,
  type Row,
  type Table,
} from './flow/model';
import type { Task } from './task';

/** Room before a paragraph that reads as an empty line, in points. */
const BLANK_LINE_SPACE = 4;

/** A line for each paragraph and each row, with tabs between cells. Each header and footer comes once. */
export function plainTextOf(flow: Flow): string {
  const once = (paragraphs: Paragraph[]): string[] =>
    [...new Set(paragraphs.map(textOfParagraph))].filter((line) => line.trim() !== '');
  const lines = [
    ...once(flow.flatMap(({ header }) => header)),
    ...flow.flatMap(({ blocks }) => inReadingOrder(blocks).flatMap(linesOf)),
    ...once(flow.flatMap(({ footer }) => footer)),
  ];
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/^\n+/, '')
    .trimEnd();
}

function linesOf(block: Paragraph | Table): string[] {
  if (block.kind === 'table') return block.rows.map(rowText);
  return [...((block.spaceBefore ?? 0) > BLANK_LINE_SPACE ? [''] : []), textOfParagraph(block)];
}

function rowText({ cells }: Row): string {
  const texts: string[] = [];
  for (const cell of cells) texts[cell.column] = textOfCell(cell).replace(/\s*[\n\t]\s*/g, ' ');
  return texts.join('\t').trimEnd();
}

export async function writeText(context: CallContext, flow: Flow, { out }: Task): Promise<WrittenDocument> {
  const text = plainTextOf(flow);
  if (text === '') throw new FolioError('nothingToConvert', 'The document has no text.');
  const path = await context.write(out, 'document.txt', new TextEncoder().encode(`${text}\n`));
  return { path, extension: 'txt', encrypted: false };
}
