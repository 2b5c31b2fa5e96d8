import type { Relationship } from '../../ooxml/relationships';
import { attribute, child, childElements, parsePart, type XmlElement } from '../../ooxml/xml';
import { COLUMN_COUNT, parseArea, parseAreas } from '../model/address';
import type { ColumnRange, Link, SheetSetup } from '../model/setup';
import type { Styles } from '../model/style';
import { flag, isTrue, numberOf } from './attributes';
import { readFormatRules, readValidations } from './rules';

const DEFAULT_COLUMN_DIGITS = 8;
/** What Excel adds to a default column for its margins and its rounding. */
const COLUMN_MARGIN_DIGITS = 1.14;

export function readSetup(frame: string, styles: Styles, relationships: Relationship[]): SheetSetup {
  const root = parsePart(frame);
  const view = child(child(root, 'sheetViews'), 'sheetView');
  const defaults = child(root, 'sheetFormatPr');

  return {
    columns: childElements(root, 'cols').flatMap((list) => childElements(list).map(readColumnRange)),
    defaultColumnWidth:
      numberOf(defaults, 'defaultColWidth') ??
      (numberOf(defaults, 'baseColWidth') ?? DEFAULT_COLUMN_DIGITS) + COLUMN_MARGIN_DIGITS,
    defaultRowHeight: numberOf(defaults, 'defaultRowHeight') || undefined,
    hasFixedRowHeights: flag(defaults, 'customHeight'),
    merges: childElements(child(root, 'mergeCells')).flatMap(
      (merge) => parseArea(attribute(merge, 'ref')) ?? [],
    ),
    frozen: readFrozen(view),
    isRightToLeft: flag(view, 'rightToLeft'),
    showsGridLines: flag(view, 'showGridLines', child(root, 'sheetData') !== undefined),
    showsZeros: flag(view, 'showZeros', true),
    isFiltered: child(child(root, 'autoFilter'), 'filterColumn') !== undefined,
    protection: readProtection(root),
    formatRules: readFormatRules(root, styles),
    validations: readValidations(root),
    links: readLinks(child(root, 'hyperlinks'), relationships),
  };
}

function readColumnRange(element: XmlElement): ColumnRange {
  const width = numberOf(element, 'width');
  return {
    first: Math.max(0, (numberOf(element, 'min') ?? 1) - 1),
    last: Math.min(COLUMN_COUNT, numberOf(element, 'max') ?? 1) - 1,
    width,
    isHidden: flag(element, 'hidden') || width === 0,
    style: numberOf(element, 'style'),
  };
}

function readFrozen(view: XmlElement | undefined): SheetSetup['frozen'] {
  const pane = child(view, 'pane');
  if (!attribute(pane, 'state')?.startsWith('frozen')) return { rows: 0, columns: 0 };
  const corner = parseArea(attribute(view, 'topLeftCell'));
  const [rows, columns] = [numberOf(pane, 'ySplit'), numberOf(pane, 'xSplit')];
  return {
    rows: rows ? Math.floor(rows) + (corner?.top ?? 0) : 0,
    columns: columns ? Math.floor(columns) + (corner?.left ?? 0) : 0,
  };
}

/** An attribute that is false allows what it names. */
function readProtection(root: XmlElement): SheetSetup['protection'] {
  const element = child(root, 'sheetProtection');
  if (!element || !flag(element, 'sheet')) return undefined;
  const openAreas = childElements(child(root, 'protectedRanges'))
    .filter((range) => !attribute(range, 'password') && !attribute(range, 'hashValue'))
    .flatMap((range) => parseAreas(attribute(range, 'sqref')));
  return {
    openAreas,
    allows: Object.keys(element.attributes).filter((name) => !isTrue(element.attributes[name])),
  };
}

function readLinks(list: XmlElement | undefined, relationships: Relationship[]): Link[] {
  const targets = new Map(relationships.map(({ id, target }) => [id, target]));
  return childElements(list).flatMap((link) => {
    const area = parseArea(attribute(link, 'ref'));
    const url = targets.get(attribute(link, 'id') ?? '');
    return area ? { area, url, location: attribute(link, 'location') } : [];
  });
}
