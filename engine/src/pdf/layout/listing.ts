import type { Paragraph } from '@folio/contract/engine/paragraphs';
import { toSpans, type Piece } from '../../paragraphs/pieces';
import { blocksOf, type Look, type LookSpan, type PageLayout, type TableCell, type TextBlock } from './model';
import { lookKey } from './spans';

/** A paragraph of the Paragraphs interface, with where it stands and how it looks. */
export interface PlacedParagraph {
  paragraph: Paragraph;
  block: TextBlock;
  cell?: TableCell;
}

export function piecesOf(spans: LookSpan[]): Piece<Look>[] {
  return spans.map(({ text, look }) => ({ source: look, text, look: lookKey(look) }));
}

/** All the text of the pages, in reading order. A list's marker is typed text in a PDF, so it stays in the text. */
export function listLayout(pages: PageLayout[]): PlacedParagraph[] {
  const listed: PlacedParagraph[] = [];
  let table = -1;
  for (const [index, page] of pages.entries()) {
    const add = (block: TextBlock, role: Paragraph['role'] = block.role, cell?: TableCell): void => {
      const paragraph = {
        location: { page: index + 1, paragraph: listed.length },
        role,
        spans: toSpans(piecesOf(block.spans)),
        level: block.level,
        cell: cell && { table, row: cell.row, column: cell.column },
      };
      listed.push({ paragraph, block, cell });
    };
    for (const block of [...page.header, ...blocksOf(page), ...page.asides, ...page.footer]) {
      if (block.kind === 'text') add(block);
      if (block.kind === 'figure') for (const label of block.paragraphs) add(label, 'textBox');
      if (block.kind !== 'table') continue;
      table++;
      for (const cell of block.cells) for (const text of cell.paragraphs) add(text, 'body', cell);
    }
  }
  return listed;
}
