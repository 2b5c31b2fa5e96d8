import type { Conventions } from '../locale/locale';
import { parseArea, type Area } from './address';
import type { Formula } from './cell';
import type { Journal } from './journal';
import type { Parts } from './parts';
import { forEachCell, type Sheet } from './sheet';
import type { Styles } from './style';

export interface DefinedName {
  name: string;
  /** The place of the sheet that it belongs to. Without one it belongs to the workbook. */
  scope: number | undefined;
  formula: string;
}

/** What the workbook's own part says beside its sheets. */
export interface WorkbookSettings {
  names: DefinedName[];
  activeSheet: number;
  uses1904Dates: boolean;
  /** "Set precision as displayed" in Excel. */
  roundsToDisplay: boolean;
  iteratesCircles: boolean;
  recalculatesOnOpening: boolean;
  locksSheets: boolean;
}

export interface Workbook {
  readonly mainPart: string;
  /** A file that has no styles gets them under this name. */
  readonly stylesPart: string;
  /** That of its sheets, which differs in Strict files. */
  readonly namespace: string;
  /** Whether a cell that had a formula in the file may have none now. */
  hasLostFormulas: boolean;
  parts: Parts;
  settings: WorkbookSettings;
  styles: Styles;
  sheets: Sheet[];
  /** Every change to the workbook goes through this. */
  readonly journal: Journal;
}

/** A workbook as someone in a locale sees it. */
export interface OpenWorkbook {
  workbook: Workbook;
  conventions: Conventions;
}

/** A name for a new part in the workbook's own folder. */
export function partBeside({ mainPart }: Pick<Workbook, 'mainPart'>, name: string): string {
  return mainPart.slice(0, mainPart.lastIndexOf('/') + 1) + name;
}

export function visibleSheets({ sheets }: Workbook): Sheet[] {
  return sheets.filter((sheet) => !sheet.isHidden);
}

export function sheetNamed({ sheets }: Workbook, name: string): Sheet | undefined {
  const wanted = name.toLowerCase();
  return sheets.find((sheet) => sheet.name.toLowerCase() === wanted);
}

export function allFormulas({ sheets }: Workbook): Formula[] {
  const formulas: Formula[] = [];
  for (const sheet of sheets) {
    forEachCell(sheet, ({ formula }, row, column) => {
      if (formula?.row === row && formula.column === column) formulas.push(formula);
    });
  }
  return formulas;
}

/** The sheet that the workbook was left at. */
export function firstShownSheet(workbook: Workbook): Sheet {
  const active = workbook.sheets[workbook.settings.activeSheet];
  const sheet = active && !active.isHidden ? active : visibleSheets(workbook)[0];
  if (!sheet) throw new Error('The workbook shows no sheet.');
  return sheet;
}

/** The cells of a plain reference like `'My sheet'!$A$1:$A$9`. Without a sheet's name it means `own`. */
export function cellsNamed(
  workbook: Workbook,
  reference: string,
  own?: Sheet,
): { sheet: Sheet; area: Area } | undefined {
  const [, sheetName, cells] = /^(?:'?(.*?)'?!)?([^!]*)$/.exec(reference) ?? [];
  const sheet = sheetName ? sheetNamed(workbook, sheetName.replaceAll("''", "'")) : own;
  const area = parseArea(cells);
  return sheet && area && { sheet, area };
}
