import type { DocumentFile } from '@folio/contract/engine/files';
import { openOfficeZip } from '../ooxml/office-file';
import { OfficePackage } from '../ooxml/package';
import { sourceOf, type CallContext } from '../page/context';
import { shownText } from './locale/display';
import { conventionsFor } from './locale/locale';
import { controlText } from './looks/controls';
import { plainLooks } from './looks/looks';
import { cellName } from './model/address';
import { newCell, type Cell, type Formula } from './model/cell';
import { putCell } from './model/changes';
import { cellAt, forEachShownCell, styleIndexAt, type Sheet } from './model/sheet';
import { allFormulas, visibleSheets, type OpenWorkbook, type Workbook } from './model/workbook';
import { SheetLayout } from './paint/layout';
import { roughMeasure, type Measure } from './paint/pen';
import type { Scene } from './paint/scene';
import { readWorkbook } from './read/workbook';

export type { OpenWorkbook };

const MAX_BYTES_READ_AT_ONCE = 30_000_000;

/**
 * Formulas keep the results that the file holds. Only those that it holds none for are calculated.
 * Without a locale, that of the phone is taken.
 */
export async function openWorkbook(
  context: CallContext,
  file: DocumentFile,
  locale = new Intl.NumberFormat().resolvedOptions().locale,
): Promise<OpenWorkbook> {
  const workbook = await readWorkbook(await openPackage(context, file));
  const open = { workbook, conventions: conventionsFor(locale, workbook.settings.uses1904Dates) };
  const formulas = allFormulas(workbook);
  dropPlaceholders(workbook, formulas);
  const uncalculated = formulas.filter(
    (formula) => formula.trust === 'unchecked' && cellAt(formula.sheet, formula)?.doubt,
  );
  if (uncalculated.length > 0) {
    const { calculateAfresh } = await import('./calculation/calculator');
    await calculateAfresh(open, uncalculated);
  }
  return open;
}

/** Nearly every part is needed, and one read is far quicker than several trips to the app for each part. */
async function openPackage(context: CallContext, file: DocumentFile): Promise<OfficePackage> {
  const zip = await openOfficeZip(context, file);
  return OfficePackage.open(
    zip.sizeBytes > MAX_BYTES_READ_AT_ONCE ? zip : sourceOf(await zip.read(0, zip.sizeBytes)),
  );
}

/** Some programs that can't calculate store 0 for every formula, and ask Excel to calculate on opening. */
function dropPlaceholders(workbook: Workbook, formulas: Formula[]): void {
  if (!workbook.settings.recalculatesOnOpening) return;
  if (!formulas.every((formula) => cellAt(formula.sheet, formula)?.value === 0)) return;
  for (const formula of formulas) {
    const cell = newCell(null, styleIndexAt(formula.sheet, formula), formula);
    putCell(workbook, formula.sheet, formula, { ...cell, doubt: 'outOfDate' });
  }
}

export function textOfCell({ workbook, conventions }: OpenWorkbook, { value, style }: Cell): string {
  return shownText(value, workbook.styles.at(style).numberFormat, conventions);
}

/** The visible cells that have no result until Excel calculates them, like "Offer!D12". An export names these first. */
export function outOfDateCells(workbook: Workbook, sheets = visibleSheets(workbook)): string[] {
  const names: string[] = [];
  for (const sheet of sheets) {
    forEachShownCell(sheet, ({ doubt }, row, column) => {
      if (doubt === 'outOfDate') names.push(`${sheet.name}!${cellName({ row, column })}`);
    });
  }
  return names;
}

/** Gets a sheet ready for `paintArea`. The code for formulas is large, and only conditional formats need it. */
export async function sceneOf(open: OpenWorkbook, sheet: Sheet, measure: Measure): Promise<Scene> {
  const { styles } = open.workbook;
  const plain = plainLooks(sheet, styles);
  const hasRules = sheet.setup.formatRules.length > 0;
  const lookAt = hasRules
    ? await (await import('./looks/conditional')).conditionalLooks(open, sheet, plain)
    : plain;
  return {
    sheet,
    styles,
    conventions: open.conventions,
    layout: new SheetLayout(sheet, styles, roughMeasure(measure)),
    lookAt,
    controlText: (control) => controlText(open, sheet, control),
  };
}
