import { textOf, withoutObjects, type Paragraph as Listed } from '@folio/contract/engine/paragraphs';
import { formatOf } from '@folio/contract/formats';
import { openParagraphs } from '../../paragraphs/open';
import { plainSection, type Block, type Cell, type Paragraph, type ReadFlow, type Table } from './model';

/** The words and tables of a Word or text file, without their looks. */
export const flowOfParagraphs: ReadFlow = async (context, { file }) => {
  const paragraphs =
    formatOf(file) === 'docx'
      ? await (await import('../whole-word')).paragraphsOfWholeWord(context, file)
      : (await openParagraphs(context, file)).paragraphs;
  const inRole = (wanted: Listed['role']): Paragraph[] =>
    paragraphs.filter(({ role }) => role === wanted).map(paragraphOf);
  const body = paragraphs.filter(({ role }) => role !== 'header' && role !== 'footer');
  return [{ ...plainSection(blocksOf(body)), header: inRole('header'), footer: inRole('footer') }];
};

function paragraphOf(listed: Listed): Paragraph {
  const runs = [{ text: withoutObjects(textOf(listed)) }];
  return { kind: 'paragraph', runs, marker: listed.label, headingLevel: listed.level };
}

/** A table inside a cell comes after the table around it. */
function blocksOf(paragraphs: Listed[]): Block[] {
  const blocks: Block[] = [];
  const tables = new Map<number, Table>();
  for (const listed of paragraphs) {
    if (!listed.cell) {
      blocks.push(paragraphOf(listed));
      continue;
    }
    const table = tables.get(listed.cell.table) ?? { kind: 'table', columnEdges: [], rows: [] };
    if (!tables.has(listed.cell.table)) blocks.push(table);
    tables.set(listed.cell.table, table);
    cellAt(table, listed.cell).paragraphs.push(paragraphOf(listed));
  }
  return blocks;
}

function cellAt({ rows }: Table, { row, column }: { row: number; column: number }): Cell {
  while (rows.length <= row) rows.push({ cells: [] });
  const last = rows[row]?.cells.at(-1);
  if (last?.column === column) return last;
  const cell = { column, columnSpan: 1, rowSpan: 1, paragraphs: [] };
  rows[row]?.cells.push(cell);
  return cell;
}
