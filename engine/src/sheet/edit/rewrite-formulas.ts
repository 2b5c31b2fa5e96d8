// Finding every formula of a workbook: in cells, names, rules, tables, charts, controls and pivot sources.
import { attribute, childElements, escapeXml, localName, parsePart, XmlElement } from '../../ooxml/xml';
import { resultsOf } from '../calculation/results';
import { ownText, prefixFor, sheetNamesIn, splitPrefix } from '../formulas/references';
import type { Formula } from '../model/cell';
import { putCell } from '../model/changes';
import { forEachCell, type Sheet } from '../model/sheet';
import { allFormulas, type Workbook } from '../model/workbook';
import { rewriteXml, type Rewrite } from './rewrite-xml';
import { changePart, setFrame, type Target } from './target';

/** `sheet` is the one that references without a sheet's name mean. A formula that is in no cell can serve many. */
export type TextRewrite = (text: string, where: { sheet?: Sheet; cell?: Formula }) => string;

const FORMULA_ELEMENTS = [
  'f',
  'formula',
  'formula1',
  'formula2',
  'definedName',
  'calculatedColumnFormula',
  'totalsRowFormula',
];
const FORMULA_ATTRIBUTES = new Map([
  ['cfvo', ['val']],
  ['hyperlink', ['location']],
  ['sp', ['textlink']],
  ['controlPr', ['linkedCell', 'listFillRange']],
  ['formControlPr', ['fmlaLink', 'fmlaRange', 'fmlaGroup', 'fmlaTxbx']],
]);
const VML_FORMULA = /(<(\w+:Fmla(?:Link|Range|Group|Txbx|Pict))>)[^<]*(<\/\2>)/g;

export async function rewriteFormulas(target: Target, rewrite: TextRewrite): Promise<void> {
  for (const formula of allFormulas(target.workbook)) {
    const before = ownText(formula);
    const text = rewrite(before, { sheet: formula.sheet, cell: formula });
    if (text !== before) replaceFormula(target, formula, { text });
  }
  await rewriteParts(target.workbook, rewrite);
}

/** Gives the cells that have a formula's results its successor. They must be where the successor says. */
export function replaceFormula(
  { workbook, calculator }: Target,
  old: Formula,
  changes: Partial<Formula>,
): void {
  const { sheet, row, column } = { ...old, ...changes };
  const formula: Formula = {
    ...old,
    ...changes,
    text: changes.text ?? ownText(old),
    home: { row, column },
    origin: undefined,
  };
  forEachCell(
    sheet,
    (cell, row, column) =>
      cell.formula === old && putCell(workbook, sheet, { row, column }, { ...cell, formula }),
    resultsOf(formula),
  );
  calculator.replaced(old, formula);
}

async function rewriteParts(workbook: Workbook, rewrite: TextRewrite): Promise<void> {
  const { mainPart, parts } = workbook;
  const inXml = (sheet?: Sheet) => (source: string) =>
    rewriteXml(
      source,
      formulasIn((text) => rewrite(text, { sheet })),
    );
  for (const part of [mainPart, ...(await parts.related(mainPart, 'pivotCacheDefinition'))]) {
    await changePart(workbook, part, undefined, inXml());
  }
  for (const sheet of workbook.sheets) {
    await setFrame(workbook, sheet, inXml(sheet)(sheet.frame));
    for (const part of await parts.related(sheet.part, 'table', 'drawing', 'ctrlProp')) {
      await changePart(workbook, part, sheet, inXml(sheet));
      for (const chart of await parts.related(part, 'chart', 'chartEx'))
        await changePart(workbook, chart, undefined, inXml());
    }
    for (const part of await parts.related(sheet.part, 'vmlDrawing')) {
      await changePart(workbook, part, sheet, (source) => inVml(source, (text) => rewrite(text, { sheet })));
    }
  }
}

function formulasIn(rewrite: (text: string) => string): Rewrite {
  return (element) => {
    const name = localName(element);
    if (isFormulaElement(element)) return { text: rewrite(element.text) };
    if (name === 'worksheetSource') return pivotSource(element, rewrite);
    if (
      name === 'name' &&
      element.parent instanceof XmlElement &&
      localName(element.parent) === 'pivotSource'
    ) {
      return { text: pivotChartSource(element.text, rewrite) };
    }
    const names = FORMULA_ATTRIBUTES.get(name)?.filter((one) => element.attributes[one]);
    return (
      names && {
        attributes: Object.fromEntries(names.map((one) => [one, rewrite(element.attributes[one] ?? '')])),
      }
    );
  };
}

export function isFormulaElement(element: XmlElement): boolean {
  return FORMULA_ELEMENTS.includes(localName(element)) && childElements(element).length === 0;
}

/** A pivot table whose source is gone keeps the old address, as it does in Excel. */
function pivotSource(element: XmlElement, rewrite: (text: string) => string): ReturnType<Rewrite> {
  const [sheet, cells] = [attribute(element, 'sheet'), attribute(element, 'ref')];
  if (!sheet || !cells || attribute(element, 'id')) return undefined;
  const [prefix, ref] = splitPrefix(rewrite(prefixFor(sheet) + cells));
  return ref === '#REF!' ? undefined : { attributes: { sheet: sheetNamesIn(prefix)[0], ref } };
}

/** A pivot chart names its table like "[Book.xlsx]My sheet!PivotTable1", never with quotes. */
function pivotChartSource(source: string, rewrite: (text: string) => string): string {
  const renamed = (sheet: string): string =>
    sheetNamesIn(splitPrefix(rewrite(`${prefixFor(sheet)}Pivot`))[0]).join();
  return source.replace(/[^[\]]+(?=![^!]*$)/, renamed);
}

/** Excel's VML is often not well-formed, so it can't go through the parser as a whole. */
function inVml(source: string, rewrite: (text: string) => string): string {
  return source.replace(VML_FORMULA, (element, opening: string, _, closing: string) => {
    const { text } = parsePart(element);
    const rewritten = rewrite(text);
    return rewritten === text ? element : opening + escapeXml(rewritten) + closing;
  });
}

/** Whether a reference with these sheet names, in a formula that belongs to `own`, points at `sheet`. */
export function meansSheet(sheetNames: string[], own: Sheet | undefined, sheet: Sheet): boolean {
  return sheetNames.length === 0
    ? own === sheet
    : sheetNames.join(':').toLowerCase() === sheet.name.toLowerCase();
}
