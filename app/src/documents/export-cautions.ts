import { convertEngine, type SheetToExport } from '@folio/contract/engine/convert';
import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf } from '@folio/contract/formats';
import type { Folio } from '../shell/folio';

const MAX_CELLS_NAMED = 8;

/** Explains a consequence, and fails with `cancelled` unless the user goes on. */
export async function askToGoOn(
  { confirm, t }: Folio,
  question: { title: string; message: string },
): Promise<void> {
  const goesOn = await confirm({
    ...question,
    action: t('pdfTools.cautions.goOn'),
  });
  if (!goesOn) throw new FolioError('cancelled');
}

/** Names the cells whose values can't be relied on, before they leave the workbook. */
export async function warnOfOutOfDateCells(folio: Folio, sheets: SheetToExport[]): Promise<void> {
  const cells = sheets.flatMap(({ outOfDate }) => outOfDate);
  if (cells.length === 0) return;
  const named = cells.length > MAX_CELLS_NAMED ? [...cells.slice(0, MAX_CELLS_NAMED), '…'] : cells;
  await askToGoOn(folio, {
    title: folio.t('convert.outOfDate.title', { count: cells.length }),
    message: folio.t('convert.outOfDate.message', { cells: named.join(', ') }),
  });
}

/** What the user should know before all of a file is turned into a PDF. */
export async function warnBeforeExport(folio: Folio, file: DocumentFile): Promise<void> {
  if (formatOf(file) !== 'xlsx') return;
  await warnOfOutOfDateCells(folio, await folio.jobPage.call(convertEngine, 'listSheets', { file }));
}
