import { clamp } from '@folio/contract/clamp';
import { A4, sideways } from '../../pages/paper';
import { sum } from '../../pdf/layout/statistics';
import { shownText } from '../../sheet/locale/display';
import {
  areaAt,
  cornerOf,
  heightOf,
  intersection,
  widthOf,
  type Address,
  type Area,
} from '../../sheet/model/address';
import { hasContent } from '../../sheet/model/cell';
import { cellAt } from '../../sheet/model/sheet';
import { SIDES, type Font } from '../../sheet/model/style';
import { openWorkbook } from '../../sheet/open';
import { piecesOf } from '../../sheet/paint/lines';
import type { Scene } from '../../sheet/paint/scene';
import { screenScene } from '../../sheet/screen/scene';
import { cut } from '../print/sheet-pages';
import { sheetsToExport } from '../sheets';
import { requireConvertibleLength } from '../task';
import {
  PLAIN_MARGIN,
  plainSection,
  type Block,
  type Cell,
  type Paragraph,
  type ReadFlow,
  type Row,
  type RunLook,
  type Section,
} from './model';

/** A sheet that would have to shrink further goes on in more tables. */
const MIN_SCALE = 0.65;
const HEADING_SIZE = 14;
const CELLS_PER_PAGE = 150;
/** The empty places between cells cost time too, and one cell in the far corner brings billions. */
const PLACES_PER_PAGE = 10_000;
/** The width of an average letter, in font sizes. */
const LETTER_WIDTH = 0.5;

/** Each sheet as a heading and a table of what its cells show. */
export const flowOfWorkbook: ReadFlow = async (context, { file, sheets, locale }) => {
  const open = await openWorkbook(context, file, locale);
  const chosen = sheetsToExport(open.workbook, sheets);
  requireConvertibleLength(
    Math.ceil(
      sum(chosen, ({ rows }) => rows.reduce((cells, row) => cells + (row?.cells.length ?? 0), 0)) /
        CELLS_PER_PAGE,
    ),
  );
  const flow: Section[] = [];
  for (const sheet of chosen) {
    context.progress(flow.length, chosen.length);
    flow.push(sectionOf(await screenScene(context.assets, open, sheet), chosen.length > 1));
  }
  return flow;
};

function sectionOf(scene: Scene, isNamed: boolean): Section {
  const { sheet, layout } = scene;
  const whole = layout.contentArea();
  requireConvertibleLength(Math.ceil((heightOf(whole) * widthOf(whole)) / PLACES_PER_PAGE));
  const { width } = layout.rectOf(whole);
  const size = 0.85 * width > A4.width - 2 * PLAIN_MARGIN ? sideways(A4) : A4;
  const room = size.width - 2 * PLAIN_MARGIN;
  const scale = clamp(room / width, MIN_SCALE, 1);
  const parts = cut(
    { axis: layout.columns, span: [0, whole.right], titles: undefined, breaks: [] },
    room / scale,
  ).flat();

  const tables = parts.flatMap(([left, right]): Block[] => {
    const rows = rowsOf(scene, { ...whole, left, right }, scale);
    const columnEdges = [
      0,
      ...layout.columns
        .shown(left, right)
        .map((column) => Math.min(room, scale * layout.columns.sizeOf(left, column))),
    ];
    return rows.length > 0
      ? [
          { kind: 'table', columnEdges, rows },
          { kind: 'paragraph', runs: [] },
        ]
      : [];
  });
  const name: Paragraph = {
    kind: 'paragraph',
    headingLevel: 1,
    runs: [{ text: sheet.name, bold: true, size: HEADING_SIZE }],
  };
  return plainSection(isNamed ? [name, ...tables] : tables, size);
}

/** Of several empty rows, only the first is kept. */
function rowsOf(scene: Scene, area: Area, scale: number): Row[] {
  const { sheet, layout } = scene;
  const columns = layout.columns.shown(area.left, area.right);
  const mergesIn = (row: number): Area[] =>
    sheet.setup.merges.filter(({ top, bottom }) => top <= row && row <= bottom);
  const isFilled = (row = -1): boolean =>
    columns.some((column) => hasContent(cellAt(sheet, { row, column }))) ||
    mergesIn(row).some((merge) => intersection(merge, area) && hasContent(cellAt(sheet, cornerOf(merge))));
  const rows = layout.rows
    .shown(area.top, area.bottom)
    .filter((row, index, all) => isFilled(row) || isFilled(all[index - 1]));

  requireConvertibleLength(Math.ceil(rows.length / CELLS_PER_PAGE));

  return rows.map((row, rowIndex) => {
    const merges = mergesIn(row);
    const mergeAt = (column: number): Area | undefined =>
      merges.find(({ left, right }) => left <= column && column <= right);
    const cells: Cell[] = [];
    let reached = -1;
    for (const [index, column] of columns.entries()) {
      if (column <= reached) continue;
      const merge = mergeAt(column);
      const covered =
        merge ?? runOver(scene, { row, column }, (next) => next <= area.right && !mergeAt(next));
      reached = covered.right;
      const beganAbove = (rows[rowIndex - 1] ?? -1) >= covered.top;
      if (beganAbove) continue;
      const coveredRows = merge ? rows.filter((each) => each >= merge.top && each <= merge.bottom) : [row];
      const columnSpan = columns.findLastIndex((each) => each <= covered.right) - index + 1;
      cells.push({
        column: index,
        columnSpan,
        rowSpan: coveredRows.length,
        ...contentAt(scene, cornerOf(covered), scale),
      });
    }
    return { cells, height: scale * layout.rows.sizeOf(row) };
  });
}

/** Text that runs over empty neighbours in Excel takes their place in Word, where it would otherwise wrap. */
function runOver(
  { sheet, layout, lookAt }: Scene,
  at: Address,
  isAvailable: (column: number) => boolean,
): Area {
  const area = areaAt(at);
  const value = cellAt(sheet, at)?.value;
  if (typeof value !== 'string') return area;
  const { wraps, font } = lookAt(at);
  const needed = wraps ? 0 : value.length * LETTER_WIDTH * font.size;
  const isFree = (column: number): boolean =>
    isAvailable(column) && !hasContent(cellAt(sheet, { ...at, column }));
  while (layout.columns.sizeOf(area.left, area.right) < needed && isFree(area.right + 1)) area.right++;
  return area;
}

function contentAt(
  { sheet, styles, conventions, lookAt }: Scene,
  at: Address,
  scale: number,
): Omit<Cell, 'column' | 'columnSpan' | 'rowSpan'> {
  const look = lookAt(at);
  const { value = null, runs: richText, doubt } = cellAt(sheet, at) ?? {};
  const isHidden = look.hidesValue || (value === 0 && !sheet.setup.showsZeros);
  const text = isHidden ? '' : shownText(value, look.numberFormat, conventions);
  // As in the grid, a value that can't be relied on is struck through.
  const font = doubt === 'outOfDate' ? { ...look.font, strike: text !== '' } : look.font;
  const pieces = piecesOf(text || (doubt ? '?' : ''), text === value ? richText : undefined, font, styles);
  const natural = typeof value === 'number' ? 'right' : 'left';
  const alignment = (['left', 'center', 'right'] as const).find((one) => one === look.horizontal) ?? natural;
  const gridLine = sheet.setup.showsGridLines && !look.fill ? '#d9d9d9' : undefined;
  return {
    paragraphs: [
      {
        kind: 'paragraph',
        alignment,
        runs: pieces.map((piece) => ({ text: piece.text, ...lookOf(piece.font, scale) })),
      },
    ],
    borders: Object.fromEntries(SIDES.map((side) => [side, look.borders[side]?.color ?? gridLine])),
    fill: look.fill,
    isTurned: look.rotation === 90,
    verticalAlignment: (['top', 'center'] as const).find((one) => one === look.vertical) ?? 'bottom',
  };
}

function lookOf({ name, size, script, ...rest }: Font, scale: number): RunLook {
  return {
    ...rest,
    font: name,
    size: Math.floor(2 * size * scale) / 2,
    script: script === 'superscript' || script === 'subscript' ? script : undefined,
  };
}
