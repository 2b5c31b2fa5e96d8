import { A4, sideways } from '../../pages/paper';
import type { Size } from '../../pages/source';
import { areaAt, bounds, COLUMN_COUNT, ROW_COUNT, type Area } from '../../sheet/model/address';
import { forEachShownCell, mergeAt } from '../../sheet/model/sheet';
import type { Axis } from '../../sheet/paint/axis';
import type { Measure } from '../../sheet/paint/pen';
import type { Scene } from '../../sheet/paint/scene';
import type { PrintSetup } from '../../sheet/read/print-setup';

/** A sheet that says nothing of its scale is shrunk this far to fit the page's width. 11 points become 6.6. */
const MIN_FITTING_SCALE = 0.6;
/** Before it is shrunk further than this, its page is turned on its side. */
const MIN_UPRIGHT_SCALE = 0.8;
const MIN_SCALE = 0.1;
/** An empty form counts as content, but lines down whole columns don't. */
const MAX_EMPTY_BORDERED = { rows: 50, columns: 12 };

/** Rows or columns, both ends included. */
export type Span = [first: number, last: number];

export interface SheetPage {
  size: Size;
  scale: number;
  /** The repeated titles, where the page needs them, and then the page's own. */
  rows: Span[];
  columns: Span[];
}

/** One direction of an area that is to be cut into pages. */
interface Track {
  axis: Axis;
  span: Span;
  titles: Span | undefined;
  breaks: number[];
}

/** All that shows on a sheet: its values and drawings, the borders near them, and text that runs over to the right. */
export function usedArea({ sheet, styles, layout }: Scene, measure: Measure): Area {
  const content = layout.contentArea();
  let used = content;
  forEachShownCell(sheet, ({ value, style }, row, column) => {
    const { borders, font, wraps, horizontal } = styles.at(style);
    const isNear =
      row <= content.bottom + MAX_EMPTY_BORDERED.rows && column <= content.right + MAX_EMPTY_BORDERED.columns;
    if (value === null && isNear && Object.values(borders).some(Boolean))
      used = bounds(used, areaAt({ row, column }));
    const mayRunOver = typeof value === 'string' && !wraps && ['general', 'left'].includes(horizontal);
    if (!mayRunOver || sheet.rows[row]?.cells.findLastIndex((cell) => cell && cell.value !== null) !== column)
      return;
    const reached = layout.columns.indexAt(layout.columns.startOf(column) + measure(value, font));
    if (reached > used.right && !mergeAt(sheet, { row, column })) used = { ...used, right: reached };
  });
  return used;
}

/** Pages go down first and then across, as in Excel. No row or column is ever cut. */
export function paginate({ layout }: Scene, setup: PrintSetup, used: Area): SheetPage[] {
  const { titleRows, titleColumns, fit } = setup;
  return (setup.areas.length > 0 ? setup.areas : [used]).flatMap(({ top, bottom, left, right }) => {
    const down: Track = {
      axis: layout.rows,
      span: [top, bottom === ROW_COUNT - 1 ? used.bottom : bottom],
      titles: titleRows && [titleRows.top, titleRows.bottom],
      breaks: fit?.down ? [] : setup.rowBreaks,
    };
    const across: Track = {
      axis: layout.columns,
      span: [left, right === COLUMN_COUNT - 1 ? used.right : right],
      titles: titleColumns && [titleColumns.left, titleColumns.right],
      breaks: fit?.across ? [] : setup.columnBreaks,
    };
    const size = paperFor(setup, lengthOf(across));
    const room = roomOn(size, setup);
    const scale = Math.min(
      scaleFor(setup, across, down, room),
      room.width / longestOf(across),
      room.height / longestOf(down),
    );
    const rowsOfPages = cut(down, room.height / scale);
    return cut(across, room.width / scale).flatMap((columns) =>
      rowsOfPages.map((rows) => ({ size, scale, rows, columns })),
    );
  });
}

const lengthOf = ({ axis, span }: Track): number => axis.sizeOf(...span);

const longestOf = ({ axis, span }: Track): number =>
  axis.shown(...span).reduce((longest, index) => Math.max(longest, axis.sizeOf(index)), 0);

export function roomOn({ width, height }: Size, { margins }: PrintSetup): Size {
  return {
    width: Math.max(width / 4, width - margins.left - margins.right),
    height: Math.max(height / 4, height - margins.top - margins.bottom),
  };
}

function paperFor(setup: PrintSetup, contentWidth: number): Size {
  const { paper = A4, orientation, scale } = setup;
  const isWide = roomOn(paper, setup).width < MIN_UPRIGHT_SCALE * scale * contentWidth;
  return orientation === 'landscape' || (!orientation && isWide) ? sideways(paper) : paper;
}

function scaleFor({ fit, scale }: PrintSetup, across: Track, down: Track, room: Size): number {
  const toFitWidth = room.width / lengthOf(across);
  if (!fit)
    return across.breaks.length === 0 && toFitWidth >= MIN_FITTING_SCALE * scale
      ? Math.min(scale, toFitWidth)
      : scale;

  const [pagesAcross, pagesDown] = [fit.across || Infinity, fit.down || Infinity];
  const fits = (tried: number): boolean =>
    cut(across, room.width / tried).length <= pagesAcross &&
    cut(down, room.height / tried).length <= pagesDown;
  let fitting = Math.min(1, pagesAcross * toFitWidth, (pagesDown * room.height) / lengthOf(down));
  while (fitting > MIN_SCALE && !fits(fitting)) fitting *= 0.98;
  return Math.max(MIN_SCALE, fitting);
}

/** What each page shows of a track. Titles that would take half of a page are not repeated. */
export function cut({ axis, span, titles, breaks }: Track, room: number): Span[][] {
  const titlesBefore = (first: number): Span[] =>
    titles && titles[1] < first && axis.sizeOf(...titles) <= Math.min(room / 2, room - axis.sizeOf(first))
      ? [titles]
      : [];
  const pages: Span[] = [];
  let left = 0;
  for (const index of axis.shown(...span)) {
    const page = pages.at(-1);
    if (page && axis.sizeOf(index) <= left + 0.01 && !breaks.includes(index)) {
      page[1] = index;
    } else {
      pages.push([index, index]);
      left = titlesBefore(index).reduce((rest, repeated) => rest - axis.sizeOf(...repeated), room);
    }
    left -= axis.sizeOf(index);
  }
  return pages.map((page) => [...titlesBefore(page[0]), page]);
}
