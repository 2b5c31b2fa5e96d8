import type { DocumentFile } from '@folio/contract/engine/files';
import { textOf, type Paragraph, type Span } from '@folio/contract/engine/paragraphs';
import { writeOffice } from '../ooxml/office-file';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { listedCells, type ListedCell } from './listed-cells';
import { MAX_TEXT_LENGTH, newCell, type Cell } from './model/cell';
import { putCell, refitRow } from './model/changes';
import type { Workbook } from './model/workbook';
import { openWorkbook, textOfCell } from './open';
import { findFixedText } from './fixed-text';
import { saveWorkbook } from './write/save';

/** A paragraph for each cell that shows something. All but freely changeable text is locked. */
export async function openSheetParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const open = await openWorkbook(context, file);
  const { workbook } = open;
  const cells = listedCells(workbook);
  const isFixed = await findFixedText(open);
  const isLocked = (listed: ListedCell): boolean =>
    typeof listed.cell.value !== 'string' ||
    listed.cell.formula !== undefined ||
    isFixed(listed.sheet, listed);

  const spansOf = (listed: ListedCell): Span[] =>
    isLocked(listed)
      ? [{ text: textOfCell(open, listed.cell), style: 0, locked: true }]
      : spansOfText(listed.cell);
  const paragraphs = cells.map((listed, paragraph): Paragraph => {
    const { page, row, column } = listed;
    return {
      location: { page, paragraph },
      role: 'body',
      spans: spansOf(listed),
      cell: { table: page - 1, row, column },
    };
  });

  return {
    paragraphs,
    writeCopy: async (replacements, out) => {
      const zip = await workbook.journal.tryOut(() => {
        for (const { paragraph, spans } of replacements) {
          const listed = cells[paragraph];
          if (listed && !isLocked(listed)) replaceText(workbook, listed, spans);
        }
        return saveWorkbook(workbook);
      });
      return writeOffice(context, out, { zip, extension: file.extension, password: file.password });
    },
  };
}

export function spansOfText({ value, runs }: Cell): Span[] {
  if (!runs) return [{ text: typeof value === 'string' ? value : '', style: 0 }];
  return runs.map(({ text, properties }) => ({
    text,
    style: runs.findIndex((run) => run.properties === properties),
  }));
}

export function replaceText(workbook: Workbook, listed: ListedCell, spans: Span[]): void {
  const { sheet, cell } = listed;
  const text = textOf({ spans });
  if (text.length > MAX_TEXT_LENGTH) return;
  const runs =
    cell.runs &&
    spans.map((span) => ({ text: span.text, properties: cell.runs?.[span.style]?.properties ?? '' }));
  putCell(workbook, sheet, listed, { ...newCell(text, cell.style), runs });
  if (workbook.styles.at(cell.style).wraps) refitRow(workbook, sheet, listed.row);
}
