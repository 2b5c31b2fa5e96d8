import { areaOf, around, centerOf, holds, middleOf, type Box } from '../boxes';
import { clustersOf } from '../clusters';
import { isFigure } from '../letters';
import { cellPhrasesOf, linesOf, type Line, type Phrase } from '../lines';
import type { TableBlock, TableCell } from '../model';
import { joinRules, RULE_REACH, type Rules } from '../rules';
import { tabsOf } from '../spans';
import { runsOf, shareOf, sum } from '../statistics';
import { bordersOf, boxAt, EDGE_REACH, tableOf, type Grid } from './grid';
import { adjoiningRows, goesOnBeside, undrawnRowRules } from './undrawn';

/** A finer mesh is graph paper or a drawing. */
const MAX_CELLS = 10_000;

/** The room between two neighbouring edges each way. A cell takes one or several. */
interface Slot extends Box {
  borders: TableCell['borders'];
  phrases: Phrase[];
  isTaken: boolean;
}

/** The tables whose cells have lines around them, and what remains of the page without them. */
export function takeRuledTables(phrases: Phrase[], rules: Rules): { tables: TableBlock[]; rest: Phrase[] } {
  const meshes = clustersOf([...rules.horizontal, ...rules.vertical], RULE_REACH).filter(
    (mesh) => mesh.length > 2,
  );
  const tables: TableBlock[] = [];
  let rest = phrases;
  for (const mesh of meshes.sort((a, b) => areaOf(around(a)) - areaOf(around(b)))) {
    const table = tables.some((inner) => holds(around(mesh), inner))
      ? undefined
      : tableIn(joinRules(mesh), rest);
    if (!table) continue;
    tables.push(table.block);
    rest = rest.filter((phrase) => !table.phrases.has(phrase));
  }
  return { tables, rest };
}

function tableIn(drawn: Rules, phrases: Phrase[]): { block: TableBlock; phrases: Set<Phrase> } | undefined {
  const box = around([...drawn.horizontal, ...drawn.vertical]);
  const inside = phrases.filter((phrase) => holds(box, phrase));
  const grid = inside.length > 1 ? gridOf(drawn, inside) : undefined;
  if (!grid || !isTable(grid)) return undefined;
  const outside = phrases.filter((phrase) => !holds(box, phrase));
  if (goesOnBeside(inside, outside)) return undefined;

  const adjoining = adjoiningRows(grid, box, outside);
  const unseen = [...undrawnRowRules(grid), ...adjoining.horizontal];
  const all = {
    horizontal: [...drawn.horizontal, ...unseen],
    vertical: [...drawn.vertical, ...adjoining.vertical],
  };
  const whole = (unseen.length > 0 && gridOf(all, [...inside, ...adjoining.phrases])) || grid;
  return { block: tableOf(whole, drawn), phrases: new Set(whole.cells.flatMap((cell) => cell.phrases)) };
}

function edgesAt(positions: number[]): number[] {
  return runsOf(
    positions.sort((a, b) => a - b),
    (position, _, [first = 0]) => position - first < EDGE_REACH,
  ).map(([first]) => first);
}

function gridOf(rules: Rules, phrases: Phrase[]): Grid | undefined {
  const box = around([...rules.horizontal, ...rules.vertical]);
  const columnEdges = edgesAt([box.left, box.right, ...rules.vertical.map(({ left }) => left)]);
  const rowEdges = edgesAt([box.top, box.bottom, ...rules.horizontal.map(({ top }) => top)]);
  const [columns, rows] = [columnEdges.length - 1, rowEdges.length - 1];
  if (columns < 2 || rows < 1 || columns * rows > MAX_CELLS) return undefined;

  const edges = { columnEdges, rowEdges };
  const slots = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column): Slot => {
      const box = boxAt(edges, { row, column, rowSpan: 1, columnSpan: 1 });
      return { ...box, borders: bordersOf(box, rules), phrases: [], isTaken: false };
    }),
  );
  for (const phrase of phrases)
    slots[slotAt(rowEdges, middleOf(phrase))]?.[slotAt(columnEdges, centerOf(phrase))]?.phrases.push(phrase);
  return {
    ...edges,
    cells: slots.flatMap((inRow, row) =>
      inRow.flatMap((slot, column) => (slot.isTaken ? [] : takeCell(slots, row, column))),
    ),
  };
}

/** A cell reaches as far as the next lines, unless what stands beyond a missing one is a text of its own. */
function takeCell(slots: Slot[][], row: number, column: number): Grid['cells'][number] {
  const [open = []] = runsOf(slots[row]?.slice(column) ?? [], (slot) => !slot.isTaken && !slot.borders.left);
  const reachesBack = (phrase: Phrase, slot: Slot): boolean =>
    phrase.left < slot.left - 1 ||
    (Math.abs(centerOf(phrase) - centerOf(around(open))) < phrase.size && !isFigure(phrase.text));
  const [first = []] = runsOf(open, (slot, _, before) =>
    slot.phrases.every(
      (phrase) => reachesBack(phrase, slot) && before.every(({ phrases }) => phrases.length === 0),
    ),
  );
  const taken: Slot[][] = [first];
  for (const below of slots.slice(row + 1)) {
    const next = below.slice(column, column + first.length);
    if (next.some((slot, index) => slot.isTaken || slot.borders.top || (index > 0 && slot.borders.left)))
      break;
    taken.push(next);
  }
  for (const slot of taken.flat()) slot.isTaken = true;
  return {
    row,
    column,
    rowSpan: taken.length,
    columnSpan: first.length,
    phrases: taken.flat().flatMap(({ phrases }) => phrases),
  };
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
  const holdsColumns = (line: Line): boolean =>
    cellPhrasesOf(line).length > 1 &&
    (tabsOf(line).length > 0 || line.phrases.every(({ text }) => isFigure(text)));
  const phrasesIn = (some: Line[]): number => sum(some, ({ phrases }) => phrases.length);
  return (
    cells.filter(hasText).length >= 2 &&
    filled >= 0.5 &&
    phrasesIn(lines.filter(holdsColumns)) < 0.4 * phrasesIn(lines)
  );
}
