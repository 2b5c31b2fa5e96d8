import type { Point } from '@folio/contract/engine/point';
import {
  areaAt,
  bounds,
  cornerOf,
  covers,
  isWholeColumns,
  isWholeRows,
  overlaps,
  WHOLE_SHEET,
  type Address,
  type Area,
} from '../../sheet/model/address';
import { mergeAt, type Sheet } from '../../sheet/model/sheet';
import type { Track } from './track';
import type { Viewport } from './viewport';

export interface CellSelection {
  area: Area;
  /** The cell that typing goes into. */
  active: Address;
}

/** A grip on the selection. Dragging it stretches the selection from `anchor`. */
interface Handle extends Point {
  anchor: Area;
  /** Toward the middle of the selection: 1 at its start, -1 at its end. */
  inward: 1 | -1;
}

/** Grows until it cuts through no merged cells, unless it is whole rows or columns. */
export function selectionOf(sheet: Sheet, wanted: Area): CellSelection {
  if (isWholeColumns(wanted) || isWholeRows(wanted)) {
    return { area: wanted, active: cornerOf(mergeAt(sheet, cornerOf(wanted)) ?? wanted) };
  }
  let area = wanted;
  for (;;) {
    const cut = sheet.setup.merges.filter((merge) => overlaps(merge, area) && !covers(area, merge));
    if (cut.length === 0) return { area, active: cornerOf(area) };
    area = cut.reduce(bounds, area);
  }
}

/** The cell under a finger, or on a heading its whole row or column. */
export function areaUnder(viewport: Viewport, point: Point): Area {
  const area = areaAt(viewport.cellAt(point));
  if (point.y < viewport.down.heading) Object.assign(area, { top: 0, bottom: WHOLE_SHEET.bottom });
  if (point.x < viewport.across.heading) Object.assign(area, { left: 0, right: WHOLE_SHEET.right });
  return area;
}

/** At the first and the last corner. Whole rows and columns have theirs in the middle of the screen. */
export function handlesOf({ across, down }: Viewport, area: Area): Handle[] {
  const middle = (track: Track): number => (track.heading + track.length) / 2;
  const handle = (edge: 'start' | 'end', corner: Address, opposite: Address): Handle[] => {
    const anchor = areaAt(opposite);
    if (isWholeRows(area)) Object.assign(anchor, { left: area.left, right: area.right });
    if (isWholeColumns(area)) Object.assign(anchor, { top: area.top, bottom: area.bottom });
    const x = isWholeRows(area) ? middle(across) : across.edgeOf(corner.column, edge);
    const y = isWholeColumns(area) ? middle(down) : down.edgeOf(corner.row, edge);
    return x === undefined || y === undefined ? [] : [{ x, y, anchor, inward: edge === 'start' ? 1 : -1 }];
  };
  if (covers(area, WHOLE_SHEET)) return [];
  const last = { row: area.bottom, column: area.right };
  return [...handle('end', last, cornerOf(area)), ...handle('start', cornerOf(area), last)];
}
