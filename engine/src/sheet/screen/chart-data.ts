import {
  applySplices,
  child,
  escapeXml,
  localName,
  parsePart,
  descendant,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { addressesIn, heightOf, intersection, widthOf } from '../model/address';
import type { Cell } from '../model/cell';
import { cellAt, columnAt, storedArea } from '../model/sheet';
import { cellsNamed } from '../model/workbook';
import { textOfCell, type OpenWorkbook } from '../open';
import { descendants, flag } from '../read/attributes';
import { element, inserting, prefixed, prefixOf, replacing } from '../write/markup';

/** A chart's part holds a copy of its cells, which edits leave behind. This gives the part with today's values. */
export function withCurrentData(source: string, open: OpenWorkbook): string {
  const root = parsePart(source);
  const plotsHidden = !flag(descendant(root, 'plotVisOnly'), 'val', true);
  const references = [...descendants(root, 'numRef'), ...descendants(root, 'strRef')];
  return applySplices(
    source,
    references.flatMap((reference) => refreshed(reference, open, plotsHidden) ?? []),
  );
}

function refreshed(reference: XmlElement, open: OpenWorkbook, plotsHidden: boolean): Splice | undefined {
  const { sheet, area: named } = cellsNamed(open.workbook, child(reference, 'f')?.text ?? '') ?? {};
  const area = sheet && named && intersection(named, storedArea(sheet));
  if (!sheet || !area || Math.min(heightOf(area), widthOf(area)) > 1) return undefined;
  const shown = [...addressesIn(area)].filter(
    ({ row, column }) => plotsHidden || !(sheet.rows[row]?.isHidden || columnAt(sheet, column)?.isHidden),
  );

  const name = localName(reference) === 'numRef' ? 'numCache' : 'strCache';
  const textOf = (cell: Cell | undefined): string => {
    if (!cell || cell.doubt) return '';
    if (name === 'strCache') return textOfCell(open, cell);
    return typeof cell.value === 'number' ? String(cell.value) : '';
  };
  const points = shown
    .map((at) => textOf(cellAt(sheet, at)))
    .map((text, idx) => text && element('pt', { idx }, `<v>${escapeXml(text)}</v>`));
  const old = child(reference, name);
  const code = child(old, 'formatCode')?.text;
  const xml = element(
    name,
    {},
    (code ? element('formatCode', {}, escapeXml(code)) : '') +
      element('ptCount', { val: shown.length }) +
      points.join(''),
  );
  return old ? replacing(old, prefixed(xml, prefixOf(old))) : inserting(reference, xml, ['f']);
}
