import { sheetNameFault } from '@folio/contract/engine/sheet-editor';
import { FolioError } from '@folio/contract/errors';
import { applySplices, child, childElements, parsePart } from '../../ooxml/xml';
import { withSheetRenamed } from '../formulas/references';
import type { Sheet } from '../model/sheet';
import { partBeside, type Workbook } from '../model/workbook';
import { readSetup } from '../read/setup';
import { element, escapeText, settingAttributes } from '../write/markup';
import { rewriteFormulas } from './rewrite-formulas';
import { changePart, type Target } from './target';

function requireFreeName({ sheets, settings }: Workbook, name: string, renamed?: Sheet): void {
  if (settings.locksSheets) throw new FolioError('workbookProtected');
  const fault = sheetNameFault(
    name,
    sheets.filter((sheet) => sheet !== renamed).map((sheet) => sheet.name),
  );
  if (fault) throw new FolioError(fault);
}

export function addSheet({ workbook, calculator }: Target, name: string): void {
  requireFreeName(workbook, name);
  calculator.willChangeSheets();
  const { sheets, parts, styles } = workbook;
  const partFor = (number: number): string => partBeside(workbook, `worksheets/sheet${number}.xml`);
  let number = sheets.length + 1;
  while (parts.has(partFor(number)) || sheets.some(({ part }) => part === partFor(number))) number++;

  const frame = element('worksheet', { xmlns: workbook.namespace }, '<sheetData/>');
  const sheet: Sheet = {
    name,
    part: partFor(number),
    isHidden: false,
    isWorksheet: true,
    source: frame,
    frame,
    setup: readSetup(frame, styles, []),
    attachments: { tables: [], pivotAreas: [], drawings: [] },
    rows: [],
    columnCount: 0,
    isChanged: true,
  };
  workbook.journal.set(workbook, 'sheets', [...sheets, sheet]);
  calculator.forgetPrograms();
}

export async function renameSheet(target: Target, name: string): Promise<void> {
  const { workbook, sheet, calculator } = target;
  requireFreeName(workbook, name, sheet);
  calculator.willChangeSheets();
  await rewriteFormulas(target, (text) =>
    text.includes('!') ? withSheetRenamed(text, sheet.name, name) : text,
  );
  await changePart(workbook, workbook.mainPart, undefined, (source) => {
    // A sheet that was added gets its entry when the workbook is saved.
    const entry = childElements(child(parsePart(source), 'sheets'))[workbook.sheets.indexOf(sheet)];
    return entry ? applySplices(source, [settingAttributes(entry, { name: escapeText(name) })]) : source;
  });
  workbook.journal.set(sheet, 'name', name);
  calculator.forgetPrograms();
}
