// What of a workbook goes into an export. Whatever is hidden stays out.
import type { SheetToExport } from '@folio/contract/engine/convert';
import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { CallContext } from '../page/context';
import { hasContent } from '../sheet/model/cell';
import type { Sheet } from '../sheet/model/sheet';
import { visibleSheets, type Workbook } from '../sheet/model/workbook';
import { openWorkbook, outOfDateCells } from '../sheet/open';

function sheetsWithContent(workbook: Workbook): Sheet[] {
  return visibleSheets(workbook).filter(
    ({ rows, attachments }) =>
      attachments.drawings.length > 0 ||
      rows.some((row) => row && !row.isHidden && row.cells.some(hasContent)),
  );
}

export function sheetsToExport(workbook: Workbook, chosen: string[] | undefined): Sheet[] {
  const sheets = sheetsWithContent(workbook).filter(({ name }) => chosen?.includes(name) ?? true);
  if (sheets.length === 0) throw new FolioError('nothingToConvert', 'No sheet has anything to show.');
  return sheets;
}

export async function listSheets(context: CallContext, file: DocumentFile): Promise<SheetToExport[]> {
  const { workbook } = await openWorkbook(context, file);
  return sheetsWithContent(workbook).map((sheet) => ({
    name: sheet.name,
    outOfDate: outOfDateCells(workbook, [sheet]),
  }));
}
