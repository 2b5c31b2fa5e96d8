import type { BorderStyle, FormatChange } from '@folio/contract/engine/sheet-editor';
import {
  addressesIn,
  bounds,
  cornerOf,
  intersection,
  isWholeColumns,
  isWholeRows,
  WHOLE_SHEET,
  type Address,
  type Area,
} from '../model/address';
import { newCell } from '../model/cell';
import { changeRow, putCell, refitRow } from '../model/changes';
import { cellAt, forEachCell, styleIndexAt } from '../model/sheet';
import type { Side } from '../model/style';
import type { StyleChange } from '../write/style-sheet';
import { changeColumns } from './columns';
import { requireAllowed, requireModestSize } from './locks';
import { formatFor, withDecimals } from './number-styles';
import type { Target } from './target';

/** Stands for the cells of whole rows or columns that are not stored, which are at no edge. */
const INSIDE: Address = { row: -1, column: -1 };

export async function format(
  target: Target,
  { numberStyle, decimals, borders, ...look }: FormatChange,
): Promise<void> {
  const { workbook, sheet, area, conventions } = target;
  requireAllowed(sheet, 'formatCells');
  const change: StyleChange = look;
  if (numberStyle) change.numberFormat = formatFor(numberStyle, conventions);
  if (decimals !== undefined) {
    const { numberFormat } = workbook.styles.at(styleIndexAt(sheet, cornerOf(area)));
    change.numberFormat = withDecimals(change.numberFormat ?? numberFormat, decimals, conventions);
  }
  if (borders === 'none') clearBordersAround(target);
  await restyle(target, (at) => (borders ? { ...change, borders: bordersAt(at, area, borders) } : change));
}

/** Whole rows and columns get a style of their own, so that their empty cells need not be stored. */
async function restyle(target: Target, changeAt: (at: Address) => StyleChange): Promise<void> {
  const { workbook, sheet, area, restyled } = target;
  const restyleAt = (at: Address): void => restyleCell(target, at, changeAt(at));
  if (!isWholeColumns(area) && !isWholeRows(area)) {
    requireModestSize(area);
    for (const at of addressesIn(area)) restyleAt(at);
    return;
  }
  storeCrossings(target);
  forEachCell(sheet, (_, row, column) => restyleAt({ row, column }), area);
  if (isWholeColumns(area))
    return changeColumns(target, ({ style }) => ({ style: restyled(Number(style ?? 0), changeAt(INSIDE)) }));
  for (let index = area.top; index <= area.bottom; index++) {
    const row = changeRow(workbook, sheet, index);
    workbook.journal.set(row, 'style', restyled(row.style ?? 0, changeAt({ ...INSIDE, row: index })));
  }
}

/** A cell that is not stored has its row's style or its column's. Where both will have one, it needs its own. */
function storeCrossings({ workbook, sheet, area }: Target): void {
  const styledRows = sheet.rows.flatMap((row, index) =>
    row?.style === undefined ? [] : { ...WHOLE_SHEET, top: index, bottom: index },
  );
  const styledColumns = sheet.setup.columns.flatMap(({ style, first, last }) =>
    style ? { ...WHOLE_SHEET, left: first, right: last } : [],
  );
  const crossings = (isWholeRows(area) ? styledColumns : styledRows)
    .flatMap((lines) => intersection(lines, area) ?? [])
    // Those that reach the sheet's edge would be thousands of cells for each line.
    .filter(({ bottom, right }) => bottom < WHOLE_SHEET.bottom && right < WHOLE_SHEET.right);
  if (crossings.length > 0) requireModestSize(crossings.reduce(bounds));
  for (const at of crossings.flatMap((crossing) => [...addressesIn(crossing)])) {
    if (!cellAt(sheet, at)) putCell(workbook, sheet, at, newCell(null, styleIndexAt(sheet, at)));
  }
}

function restyleCell({ workbook, sheet, restyled }: Target, at: Address, change: StyleChange): void {
  const style = restyled(styleIndexAt(sheet, at), change);
  putCell(workbook, sheet, at, { ...(cellAt(sheet, at) ?? newCell(null, style)), style });
  if (change.wraps !== undefined || change.fontSize) refitRow(workbook, sheet, at.row);
}

function bordersAt({ row, column }: Address, area: Area, style: BorderStyle): StyleChange['borders'] {
  const edge = (isAtIt: boolean, line = 'thin'): string | undefined => (isAtIt ? line : undefined);
  switch (style) {
    case 'none':
      return { left: null, right: null, top: null, bottom: null };
    case 'all':
      return { left: 'thin', right: 'thin', top: 'thin', bottom: 'thin' };
    case 'outside':
      return {
        left: edge(column === area.left),
        right: edge(column === area.right),
        top: edge(row === area.top),
        bottom: edge(row === area.bottom),
      };
    case 'top':
      return { top: edge(row === area.top) };
    case 'bottom':
      return { bottom: edge(row === area.bottom) };
    case 'doubleBottom':
      return { bottom: edge(row === area.bottom, 'double') };
  }
}

/** A line at the area's edge can belong to the cell on its other side. */
function clearBordersAround(target: Target): void {
  const { workbook, sheet, area } = target;
  const neighbours: [Side, Area][] = [
    ['bottom', { ...area, top: area.top - 1, bottom: area.top - 1 }],
    ['top', { ...area, top: area.bottom + 1, bottom: area.bottom + 1 }],
    ['right', { ...area, left: area.left - 1, right: area.left - 1 }],
    ['left', { ...area, left: area.right + 1, right: area.right + 1 }],
  ];
  for (const [side, strip] of neighbours.filter(([, one]) => intersection(one, WHOLE_SHEET))) {
    forEachCell(
      sheet,
      ({ style }, row, column) =>
        workbook.styles.at(style).borders[side] &&
        restyleCell(target, { row, column }, { borders: { [side]: null } }),
      strip,
    );
  }
}
