import { around, heightOf, sharedHeight, widthOf, type Extent } from '../../../pdf/layout/boxes';
import type { Block as LayoutBlock, FigureBlock, TableBlock, TableCell } from '../../../pdf/layout/model';
import { pairsOf, runsOf } from '../../../pdf/layout/statistics';
import type { Block, Cell, Paragraph, Picture, Table } from '../model';
import { lineTopOf, paragraphOf } from './paragraphs';

export type FigureImages = Map<FigureBlock, Pick<Picture, 'bytes' | 'type'>>;

export interface ColumnPlace {
  /** The margins that the blocks will flow between. */
  frame: Extent;
  pageLeft: number;
  /** Where the block before the first one ends. */
  top: number;
  angle: number;
  images: FigureImages;
  /** Word and LibreOffice disagree on where a picture floats in a cell, so none does. */
  isInCell?: boolean;
}

/** Between a cell's edge and its text. It is small, so that text which fitted in the PDF fits in another font too. */
export const CELL_MARGIN = 1.5;
const RULE_HEIGHT = 1;

/** A column's blocks, with the room between them as space before each. */
export function flowBlocks(column: LayoutBlock[], place: ColumnPlace): Block[] {
  const shown = column.flatMap((block) =>
    block.kind === 'figure' && !place.images.has(block) ? block.paragraphs : block,
  );
  const floats = shown
    .filter((block) => block.kind === 'figure')
    .filter((figure) => !place.isInCell && hasTextBeside(figure, shown));
  const inLine = shown.filter((block) => !floats.some((float) => float === block));
  const rows = runsOf(
    inLine,
    (block, last) => block.kind === 'figure' && last.kind === 'figure' && sharedHeight(block, last) > 0,
  );

  let bottom = place.top;
  return rows.flatMap((row, index) => {
    const [block] = row;
    const top = block.kind === 'text' ? lineTopOf(block) : block.top;
    const isLast = index === rows.length - 1;
    const anchored = floats.splice(
      0,
      floats.findLastIndex((float) => isLast || float.top < block.bottom) + 1,
    );
    const pictures = anchored.flatMap((float) =>
      pictureOf(float, place, { x: float.left - place.pageLeft, y: float.top - bottom }),
    );
    const spaceBefore = Math.max(0, top - bottom);
    bottom = Math.max(bottom, around(row).bottom);
    if (block.kind === 'table') {
      const spacer: Paragraph = {
        kind: 'paragraph',
        runs: [],
        lineHeight: Math.max(1, spaceBefore),
        pictures,
      };
      return [spacer, tableOf(block, place)];
    }
    const paragraph = paragraphFor(row, place);
    return [{ ...paragraph, spaceBefore, pictures: [...(paragraph.pictures ?? []), ...pictures] }];
  });
}

function hasTextBeside(figure: FigureBlock, column: LayoutBlock[]): boolean {
  return column.some(
    (block) =>
      (block.kind === 'text' || block.kind === 'table') &&
      sharedHeight(block, figure) > Math.min(6, heightOf(figure) / 2),
  );
}

function paragraphFor(row: [LayoutBlock, ...LayoutBlock[]], place: ColumnPlace): Paragraph {
  const [block] = row;
  const { frame } = place;
  if (block.kind === 'text') return paragraphOf(block, frame);
  const indent = { left: around(row).left - frame.left, right: 0, firstLine: 0 };
  if (block.kind === 'rule') {
    return {
      kind: 'paragraph',
      runs: [],
      rule: block.color,
      lineHeight: RULE_HEIGHT,
      indent: { ...indent, right: frame.right - block.right },
    };
  }
  const figures = row.filter((each) => each.kind === 'figure').sort((a, b) => a.left - b.left);
  return {
    kind: 'paragraph',
    runs: [],
    indent,
    pictures: figures.flatMap((figure) => pictureOf(figure, place)),
  };
}

function pictureOf(figure: FigureBlock, { images }: ColumnPlace, float?: Picture['float']): Picture[] {
  const image = images.get(figure);
  const description = figure.paragraphs.map(({ spans }) => spans.map(({ text }) => text).join('')).join(' ');
  return image ? [{ ...image, width: widthOf(figure), height: heightOf(figure), description, float }] : [];
}

function tableOf({ columnEdges, rowEdges, cells }: TableBlock, { frame, angle }: ColumnPlace): Table {
  const byRow = new Map(runsOf(cells, (cell, last) => cell.row === last.row).map((run) => [run[0].row, run]));
  return {
    kind: 'table',
    columnEdges: columnEdges.map((edge) => edge - frame.left),
    rows: pairsOf(rowEdges).map(([top, bottom], row) => ({
      height: bottom - top,
      cells: (byRow.get(row) ?? []).map((cell) => cellOf(cell, angle)),
    })),
  };
}

function cellOf(cell: TableCell, pageAngle: number): Cell {
  const { column, columnSpan, rowSpan, borders, fill } = cell;
  const frame = { left: cell.left + CELL_MARGIN, right: cell.right - CELL_MARGIN };
  const paragraphs = cell.paragraphs.map((block): Paragraph => {
    const paragraph = paragraphOf(block, frame);
    // An indent must leave the text room to grow a little.
    const isTight =
      block.angle !== pageAngle ||
      (block.lines.length === 1 && frame.right - block.right < 0.1 * widthOf(block));
    return isTight && !paragraph.marker ? { ...paragraph, indent: undefined } : paragraph;
  });
  const text = around(cell.paragraphs);
  const [above, below] = [text.top - cell.top, cell.bottom - text.bottom];
  const isTurned =
    cell.paragraphs.length > 0 && cell.paragraphs.every(({ angle }) => Math.sin(angle - pageAngle) < -0.9);
  const offCenter = above < below ? 'top' : 'bottom';
  const verticalAlignment = Math.abs(above - below) > 6 && !isTurned ? offCenter : 'center';
  return { column, columnSpan, rowSpan, borders, fill, paragraphs, isTurned, verticalAlignment };
}
