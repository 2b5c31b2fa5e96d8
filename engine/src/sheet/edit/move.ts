import { FolioError } from '@folio/contract/errors';
import { areaOfRange, redirectReferences } from '../formulas/references';
import {
  addressesIn,
  areaAt,
  bounds,
  contains,
  cornerOf,
  covers,
  heightOf,
  intersection,
  moved,
  overlaps,
  widthOf,
  type Address,
  type Area,
} from '../model/address';
import { newCell, ownFormula } from '../model/cell';
import { putCell } from '../model/changes';
import { cellAt, styleIndexAt } from '../model/sheet';
import { mergesOutside, setMerges } from './merges';
import { prepareToFill, usedPart } from './paste';
import { meansSheet, replaceFormula, rewriteFormulas, type TextRewrite } from './rewrite-formulas';
import { syncTables } from './tables';
import type { Cells, Target } from './target';

/** Cut and paste. The cells keep their formulas as they are, and references to them follow. */
export async function moveCells(given: Target, cut: Cells): Promise<void> {
  const { workbook } = given;
  const source = { ...given, sheet: cut.sheet, area: usedPart(cut, given) };
  const target = {
    ...given,
    area: areaAt(cornerOf(given.area), heightOf(source.area), widthOf(source.area)),
  };
  const [from, to] = [cornerOf(source.area), cornerOf(target.area)];
  requireNoTableHeader(source);
  prepareToFill(source);
  prepareToFill(target);
  await rewriteFormulas(target, followingMove(cut, { sheet: target.sheet, area: moved(cut.area, from, to) }));

  const placeOf = (at: Address): Address => cornerOf(moved(areaAt(at), from, to));
  const taken = [...addressesIn(source.area)].map((at) => ({
    at,
    cell: cellAt(source.sheet, at),
    style: styleIndexAt(source.sheet, at),
  }));
  for (const { at, style } of taken)
    putCell(workbook, source.sheet, at, source.sheet.setup.protection && newCell(null, style));
  for (const { at, cell, style } of taken) {
    const isOnlyResult = cell?.formula && !ownFormula(cell, at);
    const origin = source.sheet === target.sheet ? cell?.origin : undefined;
    putCell(
      workbook,
      target.sheet,
      placeOf(at),
      !cell || isOnlyResult ? newCell(null, style) : { ...cell, origin },
    );
  }
  for (const formula of taken.flatMap(({ at, cell }) => ownFormula(cell, at) ?? [])) {
    if (formula.kind === 'dataTable') throw new FolioError('partOfArray');
    const results =
      formula.results && moved(formula.kind === 'spill' ? areaAt(formula) : formula.results, from, to);
    replaceFormula(target, formula, { sheet: target.sheet, ...placeOf(formula), results });
  }

  if (taken.length > 1) {
    const merges = source.sheet.setup.merges.filter((merge) => covers(source.area, merge));
    await setMerges(workbook, source.sheet, mergesOutside(source.sheet, source.area));
    await setMerges(workbook, target.sheet, [
      ...mergesOutside(target.sheet, target.area),
      ...merges.map((merge) => moved(merge, from, to)),
    ]);
  }
  await syncTables(source);
  await syncTables(target);
  given.calculator.forgetPrograms();
}

/** The table itself would stay behind, with formulas that still count on it. */
function requireNoTableHeader({ sheet, area }: Cells): void {
  const table = sheet.attachments.tables.find(
    (one) => one.headerRows > 0 && overlaps({ ...one.area, bottom: one.area.top }, area),
  );
  if (table) throw new FolioError('wouldBreakTable', undefined, { name: table.name });
}

function followingMove(source: Cells, target: Cells): TextRewrite {
  const changesSheet = source.sheet !== target.sheet;
  return (text, { sheet, cell }) =>
    redirectReferences(text, (range, sheetNames) => {
      // In a rule or a name, a reference without dollar signs means another cell for each cell that it serves.
      if (!cell && !(range.$top && range.$left)) return undefined;
      const area = areaOfRange(range);
      if (meansSheet(sheetNames, sheet, source.sheet) && covers(source.area, area)) {
        return {
          area: moved(area, cornerOf(source.area), cornerOf(target.area)),
          sheetName: changesSheet ? target.sheet.name : undefined,
        };
      }
      if (meansSheet(sheetNames, sheet, target.sheet) && covers(target.area, area)) return null;
      const grown =
        !changesSheet &&
        meansSheet(sheetNames, sheet, source.sheet) &&
        stretched(area, source.area, target.area);
      if (grown) return { area: grown };
      const leavesItBehind =
        changesSheet &&
        sheetNames.length === 0 &&
        cell?.sheet === source.sheet &&
        contains(source.area, cell);
      return leavesItBehind ? { area, sheetName: source.sheet.name } : undefined;
    });
}

/** As in Excel, a range grows when one of its ends is moved straight outward. So a sum keeps a line that is moved down. */
function stretched(range: Area, source: Area, target: Area): Area | undefined {
  const end = intersection(range, source);
  if (!end) return undefined;
  const [down, across] = [target.top - source.top, target.left - source.left];
  const followsRows =
    across === 0 &&
    widthOf(end) === widthOf(range) &&
    (down > 0 ? end.bottom === range.bottom : end.top === range.top);
  const followsColumns =
    down === 0 &&
    heightOf(end) === heightOf(range) &&
    (across > 0 ? end.right === range.right : end.left === range.left);
  return followsRows || followsColumns
    ? bounds(range, moved(end, cornerOf(source), cornerOf(target)))
    : undefined;
}
