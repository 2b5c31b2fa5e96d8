import { foldForSearch } from '@folio/contract/text/find';
import { areaAt, contains, type Address, type Area } from '../../sheet/model/address';
import { forEachShownCell, mergeAt, type Sheet } from '../../sheet/model/sheet';
import { visibleSheets } from '../../sheet/model/workbook';
import { textOfCell, type OpenWorkbook } from '../../sheet/open';
import type { Matches } from '../view';
import type { Grid } from './grid';

const MATCH_COLOR = 'rgb(255 214 0 / 45%)';

interface Found extends Address {
  sheet: Sheet;
}

function cellsShowing(open: OpenWorkbook, query: string): Found[] {
  const wanted = foldForSearch(query).trim();
  const couldBePlainNumber = /^[\d.,e+-]+$/.test(wanted);
  const found: Found[] = [];
  for (const sheet of wanted ? visibleSheets(open.workbook) : []) {
    forEachShownCell(sheet, (cell, row, column) => {
      const isPlainNumber =
        typeof cell.value === 'number' && open.workbook.styles.at(cell.style).numberFormat === 0;
      if (isPlainNumber && !couldBePlainNumber) return;
      if (foldForSearch(textOfCell(open, cell)).includes(wanted)) found.push({ sheet, row, column });
    });
  }
  return found;
}

/** Marks the cells of every visible sheet that show the query. Showing a match selects it. */
export function findInGrid(grid: Grid, query: string, onShown: () => void): Matches {
  const found = cellsShowing(grid.open, query);
  const areaOf = (match: Found): Area => mergeAt(match.sheet, match) ?? areaAt(match);
  grid.marksIn = (area) =>
    found
      .filter((match) => match.sheet === grid.sheet && contains(area, match))
      .map((match) => ({ area: areaOf(match), color: MATCH_COLOR }));
  grid.redraw();

  const { down } = grid.viewport;
  const firstRow = down.scroll === 0 ? 0 : down.firstScrolled;
  return {
    count: found.length,
    nearest: Math.max(
      0,
      found.findIndex(({ sheet, row }) => sheet === grid.sheet && row >= firstRow),
    ),
    show: async (index) => {
      const match = found[index];
      if (!match) return;
      if (match.sheet !== grid.sheet) await grid.show(match.sheet);
      grid.select(areaAt(match));
      onShown();
    },
  };
}
