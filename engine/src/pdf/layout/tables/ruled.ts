import { areaOf, around, centerOf, holds, middleOf } from '../boxes';
import { clustersOf } from '../clusters';
import { isFigure } from '../letters';
import { cellPhrasesOf, linesOf, type Line, type Phrase } from '../lines';
import type { Rule, TableBlock } from '../model';
import { joinRules, RULE_REACH, type Rules } from '../rules';
import { tabsOf } from '../spans';
import { runsOf, shareOf } from '../statistics';
import { bordersOf, boxAt, tableOf, type Grid } from './grid';

/** A finer mesh is graph paper or a drawing. */
const MAX_CELLS = 10_000;

/** The tables whose cells have lines around them, and what remains of the page without them. */
export function takeRuledTables(phrases: Phrase[], rules: Rules): { tables: TableBlock[]; rest: Phrase[] } {
  const meshes = clustersOf([...rules.horizontal, ...rules.vertical], RULE_REACH).filter(
    (mesh) => mesh.length > 2,
  );
  const tables: TableBlock[] = [];
  let rest = phrases;
  for (const mesh of meshes.sort((a, b) => areaOf(around(a)) - areaOf(around(b)))) {
    const box = around(mesh);
    const inside = rest.filter((phrase) => holds(box, phrase));
    if (inside.length < 2 || tables.some((table) => holds(box, table))) continue;
    const drawn = joinRules(mesh);
    const grid = gridOf(drawn, inside);
    if (!grid || !isTable(grid)) continue;
    const unseen = undrawnRowRules(grid);
    const finer =
      unseen.length > 0 && gridOf({ ...drawn, horizontal: [...drawn.horizontal, ...unseen] }, inside);
    tables.push(tableOf(finer || grid, drawn));
    rest = rest.filter((phrase) => !holds(box, phrase));
  }
  return { tables, rest };
}

function edgesAt(positions: number[]): number[] {
  return runsOf(
    positions.sort((a, b) => a - b),
    (position, _, [first = 0]) => position - first < 2 * RULE_REACH,
  ).map(([first]) => first);
}

function gridOf(rules: Rules, phrases: Phrase[]): Grid | undefined {
  const box = around([...rules.horizontal, ...rules.vertical]);
  const columnEdges = edgesAt([box.left, box.right, ...rules.vertical.map(({ left }) => left)]);
  const rowEdges = edgesAt([box.top, box.bottom, ...rules.horizontal.map(({ top }) => top)]);
  const [columns, rows] = [columnEdges.length - 1, rowEdges.length - 1];
  if (columns < 2 || rows < 1 || columns * rows > MAX_CELLS) return undefined;

  const grid: Grid = { columnEdges, rowEdges, cells: [] };
  const owners = new Array<Grid['cells'][number] | undefined>(rows * columns);
  const isOpen = (row: number, column: number, side: 'left' | 'top'): boolean =>
    !owners[row * columns + column] &&
    !bordersOf(boxAt(grid, { row, column, rowSpan: 1, columnSpan: 1 }), rules)[side];
  for (let slot = 0; slot < owners.length; slot++) {
    if (owners[slot]) continue;
    const [row, column] = [Math.floor(slot / columns), slot % columns];
    const cell = { row, column, rowSpan: 1, columnSpan: 1, phrases: [] };
    while (column + cell.columnSpan < columns && isOpen(row, column + cell.columnSpan, 'left'))
      cell.columnSpan++;
    const spanned = Array.from({ length: cell.columnSpan }, (_, offset) => column + offset);
    while (
      row + cell.rowSpan < rows &&
      spanned.every(
        (at) =>
          isOpen(row + cell.rowSpan, at, 'top') && (at === column || isOpen(row + cell.rowSpan, at, 'left')),
      )
    )
      cell.rowSpan++;
    for (let down = 0; down < cell.rowSpan; down++)
      owners.fill(cell, slot + down * columns, slot + down * columns + cell.columnSpan);
    grid.cells.push(cell);
  }
  for (const phrase of phrases) {
    owners[
      slotAt(rowEdges, middleOf(phrase)) * columns + slotAt(columnEdges, centerOf(phrase))
    ]?.phrases.push(phrase);
  }
  return grid;
}

function slotAt(edges: number[], position: number): number {
  return Math.max(
    0,
    Math.min(
      edges.length - 2,
      edges.findLastIndex((edge) => edge <= position),
    ),
  );
}

/** A chart's grid has next to no text, and a frame around several columns of text does not tell them apart. */
function isTable({ cells }: Grid): boolean {
  const hasText = ({ phrases }: Grid['cells'][number]): boolean => phrases.length > 0;
  const filled = Math.max(
    2 * shareOf(cells, hasText),
    shareOf(
      cells.filter(({ row }) => row === 0),
      hasText,
    ),
    shareOf(
      cells.filter(({ column }) => column === 0),
      hasText,
    ),
  );
  const lines = cells.flatMap(({ phrases }) => linesOf(phrases));
  const holdsColumns = (line: Line): boolean => tabsOf(line).length > 0 && cellPhrasesOf(line).length > 1;
  return cells.filter(hasText).length >= 2 && filled >= 0.5 && shareOf(lines, holdsColumns) < 0.3;
}

/** Statements and price lists draw no line between their entries. Figures that stand under one another tell them. */
function undrawnRowRules({ cells, columnEdges }: Grid): Rule[] {
  const [left = 0, right = 0] = [columnEdges[0], columnEdges.at(-1)];
  return runsOf(cells, (cell, last) => cell.row === last.row).flatMap((row) => {
    const stacks = row.filter(({ rowSpan }) => rowSpan === 1).map(({ phrases }) => linesOf(phrases));
    const figures = stacks.filter((lines) => shareOf(lines, ({ text }) => isFigure(text)) > 0.7).flat();
    const hasNeighbour = (line: Line): boolean =>
      stacks.filter((lines) =>
        lines.some(({ baseline }) => Math.abs(baseline - line.baseline) < line.size / 3),
      ).length > 1;
    const entries = linesOf(figures.flatMap(({ phrases }) => phrases)).filter(hasNeighbour);
    return entries.slice(1).map(({ top }) => ({ left, right, top, bottom: top, color: '#ffffff' }));
  });
}
