import { applySplices, childElements, parsePart } from '../../ooxml/xml';
import { COLUMN_COUNT } from '../model/address';
import { refitRow } from '../model/changes';
import { forEachCell } from '../model/sheet';
import { numberOf } from '../read/attributes';
import { attributesXml, element, inserting, replacing, type Attributes } from '../write/markup';
import { requireAllowed } from './locks';
import { setFrame, type Target } from './target';

const BEFORE_COLUMNS = ['sheetPr', 'dimension', 'sheetViews', 'sheetFormatPr'];
const MAX_WIDTH = 255;

/** Changes attributes of the target's columns. Neighbours that are alike share one element. */
export function changeColumns(
  { workbook, sheet, area }: Target,
  change: (column: Attributes) => Attributes,
): Promise<void> {
  const root = parsePart(sheet.frame);
  const lists = childElements(root, 'cols');
  const columns = new Array<Attributes | undefined>(COLUMN_COUNT).fill(undefined);
  for (const range of lists.flatMap((list) => childElements(list))) {
    columns.fill(
      { ...range.attributes, min: undefined, max: undefined },
      (numberOf(range, 'min') ?? 1) - 1,
      numberOf(range, 'max'),
    );
  }
  for (let index = area.left; index <= area.right; index++) {
    const column = { width: sheet.setup.defaultColumnWidth, ...columns[index] };
    columns[index] = { ...column, ...change(column) };
  }

  const ranges: { min: number; max: number; rest: string }[] = [];
  columns.forEach((column, index) => {
    const [last, rest] = [ranges.at(-1), column && attributesXml(column)];
    if (last?.max === index && last.rest === rest) last.max++;
    else if (rest) ranges.push({ min: index + 1, max: index + 1, rest });
  });
  const xml = element(
    'cols',
    {},
    ranges.map(({ min, max, rest }) => `<col min="${min}" max="${max}"${rest}/>`).join(''),
  );
  const splices = [inserting(root, xml, BEFORE_COLUMNS), ...lists.map((list) => replacing(list, ''))];
  return setFrame(workbook, sheet, applySplices(sheet.frame, splices));
}

export async function setColumnWidth(target: Target, width: number): Promise<void> {
  const { workbook, sheet, area } = target;
  requireAllowed(sheet, 'formatColumns');
  await changeColumns(target, () => ({
    width: Math.max(1, Math.min(MAX_WIDTH, width)),
    customWidth: 1,
    bestFit: undefined,
  }));
  forEachCell(
    sheet,
    ({ value, style }, row) =>
      typeof value === 'string' && workbook.styles.at(style).wraps && refitRow(workbook, sheet, row),
    { ...area, top: 0, bottom: sheet.rows.length },
  );
}
