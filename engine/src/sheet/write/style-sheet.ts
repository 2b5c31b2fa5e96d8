import {
  applySplices,
  attribute,
  child,
  childElements,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { SIDES, type NumberFormat, type Side } from '../model/style';
import { numberOf } from '../read/attributes';
import { entriesOf } from '../read/styles';
import { element, innerXml, inserting, prefixed, prefixOf, replacing, type Attributes } from './markup';

/** What is left out stays as it is. Colours are like "#1F4E79", and `null` takes a colour or a line away. */
export interface StyleChange {
  fontName?: string;
  fontSize?: number;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  color?: string | null;
  fill?: string | null;
  borders?: Partial<Record<Side, string | null>>;
  horizontal?: string;
  vertical?: string;
  wraps?: boolean;
  numberFormat?: NumberFormat;
}

/** What Excel expects at the start of each list. */
const FIRST_ENTRIES = {
  numFmts: [],
  fonts: ['<font><sz val="11"/><name val="Calibri"/><family val="2"/></font>'],
  fills: [
    '<fill><patternFill patternType="none"/></fill>',
    '<fill><patternFill patternType="gray125"/></fill>',
  ],
  borders: ['<border><left/><right/><top/><bottom/><diagonal/></border>'],
  cellStyleXfs: ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>'],
  cellXfs: ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>'],
  cellStyles: ['<cellStyle name="Normal" xfId="0" builtinId="0"/>'],
};
type ListName = keyof typeof FIRST_ENTRIES;
const LISTS = Object.keys(FIRST_ENTRIES) as ListName[];

export const BLANK_STYLES = '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"/>';

const FONT_ORDER =
  'b i strike condense extend outline shadow u vertAlign sz color name family charset scheme';
const BORDER_ORDER = 'start end left right top bottom diagonal vertical horizontal';
const FORMAT_ORDER = 'alignment protection extLst';
const FIRST_CUSTOM_FORMAT = 164;

const colorXml = (name: string, color: string): string =>
  element(name, { rgb: `FF${color.slice(1).toUpperCase()}` });

/** Adds styles to a workbook's style part. Those that it has keep their places and their bytes. */
export class StyleSheet {
  private readonly root: XmlElement;
  private readonly lists = new Map<ListName, { entries: string[]; countInFile: number }>();
  private readonly results = new Map<string, number>();

  constructor(private readonly source: string) {
    this.root = parsePart(source);
  }

  /** The index of a style that is like the one at `index` but for a change. */
  changed(index: number, change: StyleChange): number {
    const key = `${index}${JSON.stringify(change)}`;
    const result =
      this.results.get(key) ?? this.add('cellXfs', this.changedFormat(this.entry('cellXfs', index), change));
    this.results.set(key, result);
    return result;
  }

  toXml(): string {
    const { root, source } = this;
    const lists = LISTS.flatMap((name) => {
      const { entries, countInFile } = this.list(name);
      if (entries.length === countInFile) return [];
      const old = child(root, name);
      const content = (old ? innerXml(source, old) : '') + entries.slice(countInFile).join('');
      return {
        name,
        old,
        xml: prefixed(element(name, { ...old?.attributes, count: entries.length }, content), prefixOf(root)),
      };
    });
    if (root.children.length === 0)
      return applySplices(source, [inserting(root, lists.map(({ xml }) => xml).join(''))]);
    const splices = lists.map(({ name, old, xml }): Splice =>
      old ? replacing(old, xml) : inserting(root, xml, LISTS.slice(0, LISTS.indexOf(name))),
    );
    return applySplices(source, splices);
  }

  private list(name: ListName): { entries: string[]; countInFile: number } {
    const known = this.lists.get(name);
    if (known) return known;
    const inFile = entriesOf(this.root, name).map(({ start, end }) => this.source.slice(start, end));
    const list = {
      entries: inFile.length > 0 ? inFile : [...FIRST_ENTRIES[name]],
      countInFile: inFile.length,
    };
    this.lists.set(name, list);
    return list;
  }

  private entry(name: ListName, index = 0): string {
    const { entries } = this.list(name);
    return entries[index] ?? entries[0] ?? '';
  }

  private add(name: ListName, unprefixed: string): number {
    const { entries } = this.list(name);
    const xml = prefixed(unprefixed, prefixOf(this.root));
    const index = entries.indexOf(xml);
    return index >= 0 ? index : entries.push(xml) - 1;
  }

  private changedFormat(xml: string, change: StyleChange): string {
    const format = parsePart(xml);
    const { fill, borders, numberFormat, horizontal, vertical, wraps } = change;
    const attributes: Attributes = {};
    const fontParts = fontChildren(change);
    if (Object.keys(fontParts).length > 0) {
      const font = rebuilt(this.entry('fonts', numberOf(format, 'fontId')), FONT_ORDER, fontParts);
      Object.assign(attributes, { fontId: this.add('fonts', font), applyFont: 1 });
    }
    if (fill !== undefined) Object.assign(attributes, { fillId: this.fillId(fill), applyFill: 1 });
    if (borders) {
      const border = rebuilt(
        this.entry('borders', numberOf(format, 'borderId')),
        BORDER_ORDER,
        this.borderChildren(borders),
      );
      Object.assign(attributes, { borderId: this.add('borders', border), applyBorder: 1 });
    }
    if (numberFormat !== undefined)
      Object.assign(attributes, { numFmtId: this.formatId(numberFormat), applyNumberFormat: 1 });
    if ((horizontal ?? vertical ?? wraps) === undefined) return rebuilt(xml, FORMAT_ORDER, {}, attributes);

    const alignment: Attributes = { ...child(format, 'alignment')?.attributes };
    if (horizontal) alignment.horizontal = horizontal;
    if (vertical) alignment.vertical = vertical;
    if (wraps !== undefined) alignment.wrapText = Number(wraps);
    return rebuilt(
      xml,
      FORMAT_ORDER,
      { alignment: element('alignment', alignment) },
      { ...attributes, applyAlignment: 1 },
    );
  }

  private fillId(color: string | null): number {
    if (!color) return 0;
    // Excel ignores what the first two fills say.
    const { entries } = this.list('fills');
    entries.push(...FIRST_ENTRIES.fills.slice(entries.length));
    return this.add(
      'fills',
      `<fill><patternFill patternType="solid">${colorXml('fgColor', color)}</patternFill></fill>`,
    );
  }

  private borderChildren(lines: NonNullable<StyleChange['borders']>): Record<string, string> {
    const isStrict = child(parsePart(this.entry('borders')), 'start') !== undefined;
    const names = {
      left: isStrict ? 'start' : 'left',
      right: isStrict ? 'end' : 'right',
      top: 'top',
      bottom: 'bottom',
    };
    const children: Record<string, string> = {};
    for (const side of SIDES) {
      const [name, style] = [names[side], lines[side]];
      if (style !== undefined)
        children[name] = style ? element(name, { style }, '<color auto="1"/>') : element(name);
    }
    return children;
  }

  private formatId(format: NumberFormat): number {
    if (typeof format === 'number') return format;
    const formats = this.list('numFmts').entries.map(parsePart);
    const known = numberOf(
      formats.find((entry) => attribute(entry, 'formatCode') === format),
      'numFmtId',
    );
    if (known !== undefined) return known;
    const inOverlays = entriesOf(this.root, 'dxfs').map((overlay) => child(overlay, 'numFmt'));
    const id = [...formats, ...inOverlays].reduce(
      (next, entry) => Math.max(next, (numberOf(entry, 'numFmtId') ?? 0) + 1),
      FIRST_CUSTOM_FORMAT,
    );
    this.add('numFmts', element('numFmt', { numFmtId: id, formatCode: format }));
    return id;
  }
}

function fontChildren({
  fontName,
  fontSize,
  bold,
  italic,
  underline,
  strike,
  color,
}: StyleChange): Record<string, string> {
  const children: Record<string, string> = {};
  for (const [name, isOn] of Object.entries({ b: bold, i: italic, u: underline, strike })) {
    if (isOn !== undefined) children[name] = isOn ? element(name) : '';
  }
  if (fontSize) children.sz = element('sz', { val: fontSize });
  if (color !== undefined) children.color = color ? colorXml('color', color) : '';
  // A font that belongs to the theme's scheme would ignore its name.
  if (fontName) Object.assign(children, { name: element('name', { val: fontName }), family: '', scheme: '' });
  return children;
}

/** An element with some of its children and attributes replaced. `order` names the children that it can have. */
function rebuilt(
  xml: string,
  order: string,
  children: Record<string, string>,
  attributes: Attributes = {},
): string {
  const root = parsePart(xml);
  const kept = new Map(childElements(root).map((one) => [localName(one), xml.slice(one.start, one.end)]));
  const content = order.split(' ').map((name) => children[name] ?? kept.get(name) ?? '');
  return element(root.name, { ...root.attributes, ...attributes }, content.join(''));
}
