// Moving all that a sheet and its parts tie to cells, other than formulas.
import { attribute, child, localName, XmlElement } from '../../ooxml/xml';
import { copiedText } from '../formulas/references';
import { homeOfRule } from '../formulas/rule-formulas';
import { areaName, cellName, isOneCell, parseArea, parseAreas, type Area } from '../model/address';
import { numberOf } from '../read/attributes';
import { isFormulaElement } from './rewrite-formulas';
import { rewriteXml, type Rewrite } from './rewrite-xml';
import type { Shift } from './shift';
import { changePart, setFrame, type Target } from './target';

const WITH_REF = [
  'mergeCell',
  'hyperlink',
  'autoFilter',
  'sortState',
  'sortCondition',
  'table',
  'location',
  'comment',
  'threadedComment',
];
const WITH_SQREF = ['conditionalFormatting', 'dataValidation', 'protectedRange', 'ignoredError'];
const AREA_ATTRIBUTES = new Map([
  ...WITH_REF.map((name) => [name, 'ref'] as const),
  ...WITH_SQREF.map((name) => [name, 'sqref'] as const),
  ...['cellWatch', 'inputCells'].map((name) => [name, 'r'] as const),
]);

const parentOf = ({ parent }: XmlElement): XmlElement | undefined =>
  parent instanceof XmlElement ? parent : undefined;

export async function shiftParts({ workbook, sheet }: Target, shift: Shift): Promise<void> {
  const inXml = (source: string): string => rewriteXml(source, (element) => shifted(element, shift));
  await setFrame(workbook, sheet, inXml(sheet.frame));
  for (const part of await workbook.parts.related(
    sheet.part,
    'table',
    'drawing',
    'pivotTable',
    'comments',
    'threadedComment',
  )) {
    await changePart(workbook, part, sheet, inXml);
  }
  for (const part of await workbook.parts.related(sheet.part, 'vmlDrawing')) {
    await changePart(workbook, part, sheet, (source) =>
      source.replace(/<(\w+:shape)[\s>].*?<\/\1>/gs, (shape) => shiftedVml(shape, shift)),
    );
  }
}

/** A rule's formulas are written for its first cell. If that is about to go, they are written for the next. */
export function rehomeRules({ workbook, sheet }: Target, shift: Shift): Promise<void> {
  const areasAround = (element: XmlElement | undefined): Area[] => {
    if (!element) return [];
    const list = attribute(element, 'sqref') ?? child(element, 'sqref')?.text;
    return list && WITH_SQREF.includes(localName(element))
      ? parseAreas(list)
      : areasAround(parentOf(element));
  };
  const rehomed: Rewrite = (element) => {
    const areas = isFormulaElement(element) ? areasAround(element) : [];
    const staying = areas.filter((area) => shift.area(area)).map((area) => shift.survivingPart(area));
    return staying.length > 0
      ? { text: copiedText(element.text, homeOfRule(areas), homeOfRule(staying)) }
      : undefined;
  };
  return setFrame(workbook, sheet, rewriteXml(sheet.frame, rehomed));
}

function shifted(element: XmlElement, shift: Shift): ReturnType<Rewrite> {
  const name = localName(element);
  const areaAttribute = AREA_ATTRIBUTES.get(name) ?? '';
  const own = element.attributes[areaAttribute];
  const list = own ?? child(element, 'sqref')?.text;
  if (list) {
    const moved = shiftedList(list, shift);
    if (!moved || (name === 'mergeCell' && moved !== list && parseAreas(moved).every(isOneCell))) return null;
    return own ? { attributes: { [areaAttribute]: moved } } : undefined;
  }
  if (name === 'sqref') return { text: shiftedList(element.text, shift) };
  if (name === 'pane') return shiftedPane(element, shift);
  if (name === 'brk') return shiftedBreak(element, shift);
  if (shift.lines === 'columns' && name === 'filterColumn') return shiftedFilterColumn(element, shift);
  if (shift.lines === 'columns' && name === 'col' && 'min' in element.attributes)
    return shiftedColumns(element, shift);
  return name === (shift.lines === 'rows' ? 'row' : 'col') ? shiftedMarker(element, shift) : undefined;
}

function shiftedList(list: string, shift: Shift): string {
  const areas = parseAreas(list);
  const spell = (some: Area[]): string => some.map(areaName).join(' ');
  const moved = spell(areas.flatMap((area) => shift.area(area) ?? []));
  return moved === spell(areas) ? list : moved;
}

function shiftedColumns(element: XmlElement, shift: Shift): ReturnType<Rewrite> {
  const [first, last] = [(numberOf(element, 'min') ?? 1) - 1, (numberOf(element, 'max') ?? 1) - 1];
  const span = shift.span(first, last);
  if (!span || (!shift.deletes && first >= shift.overflow.left)) return null;
  // New columns take after the one to their left.
  const gained = !shift.deletes && last === shift.at - 1 && !attribute(element, 'hidden') ? shift.count : 0;
  return { attributes: { min: span[0] + 1, max: span[1] + gained + 1 } };
}

function shiftedPane(pane: XmlElement, shift: Shift): ReturnType<Rewrite> {
  const split = { xSplit: numberOf(pane, 'xSplit') ?? 0, ySplit: numberOf(pane, 'ySplit') ?? 0 };
  const name = shift.lines === 'rows' ? 'ySplit' : 'xSplit';
  if (!attribute(pane, 'state')?.startsWith('frozen') || shift.at >= split[name]) return undefined;
  // The view's other settings name the panes, so one line stays frozen.
  split[name] = Math.max(1, shift.index(split[name]));
  return {
    attributes: { [name]: split[name], topLeftCell: cellName({ row: split.ySplit, column: split.xSplit }) },
  };
}

function shiftedBreak(element: XmlElement, shift: Shift): ReturnType<Rewrite> {
  const list = parentOf(element);
  const isAlong = list && localName(list) === (shift.lines === 'rows' ? 'rowBreaks' : 'colBreaks');
  return isAlong ? { attributes: { id: shift.index(numberOf(element, 'id') ?? 0) } } : undefined;
}

function shiftedFilterColumn(element: XmlElement, shift: Shift): ReturnType<Rewrite> {
  const left = parseArea(attribute(parentOf(element), 'ref'))?.left ?? 0;
  const column = left + (numberOf(element, 'colId') ?? 0);
  return shift.isDeleted(column) ? null : { attributes: { colId: shift.index(column) - shift.index(left) } };
}

/** The row or column of a drawing's corner. A drawing whose cells are all deleted keeps its size. */
function shiftedMarker(element: XmlElement, shift: Shift): ReturnType<Rewrite> {
  const marker = parentOf(element);
  const anchor = marker && parentOf(marker);
  if (!marker || !child(anchor, 'from') || attribute(anchor, 'editAs') === 'absolute') return undefined;
  const from = Number(child(child(anchor, 'from'), localName(element))?.text);
  const own = Number(element.text);
  const keepsSize = attribute(anchor, 'editAs') === 'oneCell' || shift.index(from) === shift.index(own);
  return { text: String(keepsSize ? own + shift.index(from) - from : shift.index(own)) };
}

/** The box of a note or a control. Its anchor lists column, offset, row and offset for two corners. */
function shiftedVml(shape: string, shift: Shift): string {
  const noteCell = shift.lines === 'rows' ? /(?<=<\w+:Row>\s*)\d+/ : /(?<=<\w+:Column>\s*)\d+/;
  if (shift.isDeleted(Number(noteCell.exec(shape)?.[0]))) return '';
  const first = shift.lines === 'rows' ? 2 : 0;
  return shape
    .replace(noteCell, (index) => String(shift.index(Number(index))))
    .replace(/(?<=<\w+:Anchor>)[^<]+/, (anchor) => {
      const numbers = anchor.split(',').map(Number);
      const distance = shift.index(numbers[first] ?? 0) - (numbers[first] ?? 0);
      return distance === 0
        ? anchor
        : numbers.map((number, at) => (at % 4 === first ? number + distance : number)).join(', ');
    });
}
