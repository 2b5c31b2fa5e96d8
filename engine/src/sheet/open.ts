import type { DocumentFile } from '@folio/contract/engine/files';
import { openOffice } from '../ooxml/office-file';
import type { CallContext } from '../page/context';
import { shownText } from './locale/display';
import { conventionsFor, type Conventions } from './locale/locale';
import { plainLooks } from './looks/looks';
import type { Cell } from './model/cell';
import type { Sheet } from './model/sheet';
import type { Workbook } from './model/workbook';
import { SheetLayout } from './paint/layout';
import { roughMeasure, type Measure } from './paint/pen';
import type { Scene } from './paint/scene';
import { readWorkbook } from './read/workbook';

/** A workbook as someone in a locale sees it. */
export interface OpenWorkbook {
  workbook: Workbook;
  conventions: Conventions;
}

/** Without a locale, that of the phone is taken. */
export async function openWorkbook(
  context: CallContext,
  file: DocumentFile,
  locale = new Intl.NumberFormat().resolvedOptions().locale,
): Promise<OpenWorkbook> {
  const workbook = await readWorkbook(await openOffice(context, file));
  return { workbook, conventions: conventionsFor(locale, workbook.settings.uses1904Dates) };
}

export function textOfCell({ workbook, conventions }: OpenWorkbook, { value, style }: Cell): string {
  return shownText(value, workbook.styles.at(style).numberFormat, conventions);
}

/** Gets a sheet ready for `paintArea`. */
export async function sceneOf(
  { workbook, conventions }: OpenWorkbook,
  sheet: Sheet,
  measure: Measure,
): Promise<Scene> {
  const { styles } = workbook;
  const layout = new SheetLayout(sheet, styles, roughMeasure(measure));
  return Promise.resolve({ sheet, styles, conventions, layout, lookAt: plainLooks(sheet, styles) });
}
