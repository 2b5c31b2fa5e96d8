// Many tables have lines around only some of their cells.
import { sharedWidth, type Box } from '../boxes';
import { isFigure } from '../letters';
import { linesOf, type Line, type Phrase } from '../lines';
import type { Rule } from '../model';
import type { Rules } from '../rules';
import { runsOf, shareOf } from '../statistics';
import type { Grid } from './grid';

const MAX_CELL_WORDS = 5;

const unseenRule = (box: Box): Rule => ({ ...box, color: '#ffffff' });

/** Whether the rows have more cells outside the lines. The table is then better found by how its text lines up. */
export function goesOnBeside(inside: Phrase[], outside: Phrase[]): boolean {
  const cells = outside.filter(({ words }) => words.length <= MAX_CELL_WORDS);
  const hasNeighbour = ({ phrases, baseline }: Line): boolean =>
    cells.some(
      (cell) =>
        Math.abs(cell.baseline - baseline) < 1 &&
        phrases.some(({ order }) => Math.abs(order - cell.order) === 1),
    );
  return shareOf(linesOf(inside), hasNeighbour) > 0.5;
}

/** A heading just above the lines and sums just below them, with the rules that would make them rows. */
export function adjoiningRows(
  { columnEdges }: Grid,
  table: Box,
  outside: Phrase[],
): Rules & { phrases: Phrase[] } {
  const lines = linesOf(outside.filter((phrase) => sharedWidth(phrase, table) > 0));
  const staysInColumn = ({ left, right }: Phrase): boolean =>
    !columnEdges.some((edge) => edge > left + 2 && edge < right - 2);
  const isRow = ({ phrases }: Line): boolean => phrases.length > 1 && shareOf(phrases, staysInColumn) >= 0.5;
  const chainFrom = (outwards: Line[]): Line[] => {
    const end = outwards.findIndex((line, index) => {
      const inner = outwards[index - 1] ?? table;
      return !isRow(line) || Math.max(line.top - inner.bottom, inner.top - line.bottom) > 0.8 * line.size;
    });
    return end < 0 ? outwards : outwards.slice(0, end);
  };
  const above = chainFrom(lines.filter(({ baseline }) => baseline <= table.top + 1).reverse());
  const below = chainFrom(lines.filter(({ baseline }) => baseline > table.bottom));
  const edges = [...above.map(({ top }) => top - 1), ...below.map(({ bottom }) => bottom + 1)];
  const heights = [
    { top: Math.min(table.top, ...edges), bottom: table.top },
    { top: table.bottom, bottom: Math.max(table.bottom, ...edges) },
  ];
  return {
    phrases: [...above, ...below].flatMap(({ phrases }) => phrases),
    horizontal: edges.map((y) => unseenRule({ ...table, top: y, bottom: y })),
    vertical: heights.flatMap((height) =>
      columnEdges.map((x) => unseenRule({ ...height, left: x, right: x })),
    ),
  };
}

/** Statements and price lists draw no line between their entries. Figures that stand under one another tell them. */
export function undrawnRowRules({ cells, columnEdges }: Grid): Rule[] {
  const [left = 0, right = 0] = [columnEdges[0], columnEdges.at(-1)];
  return runsOf(cells, (cell, last) => cell.row === last.row).flatMap((row) => {
    const stacks = row.filter(({ rowSpan }) => rowSpan === 1).map(({ phrases }) => linesOf(phrases));
    const figures = stacks.filter((lines) => shareOf(lines, ({ text }) => isFigure(text)) > 0.7).flat();
    const hasNeighbour = (line: Line): boolean =>
      stacks.filter((lines) =>
        lines.some(({ baseline }) => Math.abs(baseline - line.baseline) < line.size / 3),
      ).length > 1;
    const entries = linesOf(figures.flatMap(({ phrases }) => phrases)).filter(hasNeighbour);
    return entries.slice(1).map(({ top }) => unseenRule({ left, right, top, bottom: top }));
  });
}
