import { attribute, child, childElements, parsePart, type XmlElement } from '../../ooxml/xml';
import { isOneCell, parseArea, WHOLE_SHEET, type Area } from '../model/address';
import type { Parts } from '../model/parts';
import type { SheetAttachments, Table } from '../model/sheet';
import type { Palette } from '../model/style';
import { flag, numberOf } from './attributes';
import { readControls } from './controls';
import { readDrawings } from './drawings';
import { unescapeText } from './strings';

export async function readAttachments(
  parts: Parts,
  sheetPart: string,
  palette: Palette,
): Promise<SheetAttachments> {
  const attachments: SheetAttachments = { tables: [], pivotAreas: [], drawings: [] };
  for (const { kind, target, isExternal } of await parts.relationships(sheetPart)) {
    if (isExternal) continue;
    const root = async (): Promise<XmlElement> => parsePart(await parts.readText(target));
    if (kind === 'table') attachments.tables.push(...readTable(await root(), target));
    if (kind === 'pivotTable') attachments.pivotAreas.push(...readPivotAreas(await root()));
    if (kind === 'drawing') {
      attachments.drawings = readDrawings(await root(), await parts.relationships(target), palette);
    }
  }
  for (const part of await parts.related(sheetPart, 'vmlDrawing')) {
    attachments.drawings = attachments.drawings.concat(readControls(await parts.readText(part)));
  }
  return attachments;
}

function readTable(root: XmlElement, part: string): Table[] {
  const area = parseArea(attribute(root, 'ref'));
  if (!area) return [];
  const style = child(root, 'tableStyleInfo');
  const columns = childElements(child(root, 'tableColumns'));
  const table: Table = {
    part,
    name: attribute(root, 'displayName') ?? attribute(root, 'name') ?? '',
    area,
    headerRows: numberOf(root, 'headerRowCount') ?? 1,
    totalsRows: numberOf(root, 'totalsRowCount') ?? 0,
    columns: columns.map((column) => unescapeText(attribute(column, 'name') ?? '')),
    columnFormulas: columns
      .map((column) => child(column, 'calculatedColumnFormula'))
      .map((formula) => (flag(formula, 'array') ? undefined : formula?.text)),
    isFromQuery: (attribute(root, 'tableType') ?? 'worksheet') !== 'worksheet',
    isFiltered: child(child(root, 'autoFilter'), 'filterColumn') !== undefined,
    style: style && {
      name: attribute(style, 'name') ?? '',
      hasStripes: flag(style, 'showRowStripes'),
      marksFirstColumn: flag(style, 'showFirstColumn'),
      marksLastColumn: flag(style, 'showLastColumn'),
    },
  };
  return [table];
}

/** A pivot table's body, and its filters, which stand above it with a row between. */
function readPivotAreas(root: XmlElement): Area[] {
  const location = child(root, 'location');
  const body = parseArea(attribute(location, 'ref'));
  if (!body) return [];
  // Excel has never laid this one out. It will on opening, over whatever stands there.
  if (isOneCell(body)) return [{ ...WHOLE_SHEET, top: body.top, left: body.left }];
  const filterRows = numberOf(location, 'rowPageCount') ?? 0;
  const filters = {
    top: body.top - filterRows - 1,
    bottom: body.top - 2,
    left: body.left,
    right: body.left + 1,
  };
  return filterRows > 0 && filters.top >= 0 ? [body, filters] : [body];
}
