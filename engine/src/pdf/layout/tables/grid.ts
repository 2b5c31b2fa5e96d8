import { centerOf, middleOf, type Box } from '../boxes';
import { linesOf, type Phrase } from '../lines';
import type { TableBlock, TableCell } from '../model';
import type { Rules } from '../rules';
import { textBlocksOf } from '../text-blocks';

/** The two strokes of a double line are no further apart than this, in points. */
export const EDGE_REACH = 3.5;

type Place = Pick<TableCell, 'row' | 'column' | 'rowSpan' | 'columnSpan'>;

/** A table whose cells hold phrases that are not yet paragraphs. */
export interface Grid {
  columnEdges: number[];
  rowEdges: number[];
  cells: (Place & { phrases: Phrase[] })[];
}

export function boxAt(
  { columnEdges, rowEdges }: Omit<Grid, 'cells'>,
  { row, column, rowSpan, columnSpan }: Place,
): Box {
  return {
    left: columnEdges[column] ?? 0,
    right: columnEdges[column + columnSpan] ?? 0,
    top: rowEdges[row] ?? 0,
    bottom: rowEdges[row + rowSpan] ?? 0,
  };
}

export function bordersOf(box: Box, { horizontal, vertical }: Rules): TableCell['borders'] {
  const [x, y] = [centerOf(box), middleOf(box)];
  const across = (edge: number): string | undefined =>
    horizontal.find(({ top, left, right }) => Math.abs(top - edge) <= EDGE_REACH && left < x && right > x)
      ?.color;
  const down = (edge: number): string | undefined =>
    vertical.find(({ left, top, bottom }) => Math.abs(left - edge) <= EDGE_REACH && top < y && bottom > y)
      ?.color;
  return { top: across(box.top), bottom: across(box.bottom), left: down(box.left), right: down(box.right) };
}

export function tableOf(grid: Grid, rules: Rules): TableBlock {
  const { columnEdges, rowEdges } = grid;
  const cells = grid.cells.map(({ phrases, ...place }) => {
    const box = boxAt(grid, place);
    return {
      ...place,
      ...box,
      borders: bordersOf(box, rules),
      paragraphs: textBlocksOf(linesOf(phrases), box, { isCell: true }),
    };
  });
  const whole = { row: 0, column: 0, rowSpan: rowEdges.length - 1, columnSpan: columnEdges.length - 1 };
  return { kind: 'table', ...boxAt(grid, whole), columnEdges, rowEdges, cells };
}
