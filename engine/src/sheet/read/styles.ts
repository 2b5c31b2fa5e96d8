import { attribute, child, childElements, parsePart, type XmlElement } from '../../ooxml/xml';
import {
  SIDES,
  type Borders,
  type CellStyle,
  type Font,
  type Palette,
  type StyleOverlay,
  type Styles,
} from '../model/style';
import { flag, numberOf } from './attributes';
import { mixed, readColor, readPalette } from './colors';

const PLAIN_LETTERS = { color: '#000000', bold: false, italic: false, underline: false, strike: false };
const PLAIN_FONT: Font = { name: 'Calibri', size: 11, script: 'baseline', ...PLAIN_LETTERS };

/** How much of a pattern is ink. Patterns are shown as the shade that they give from afar. */
const PATTERN_INK: Record<string, number> = {
  solid: 1,
  darkGray: 0.75,
  mediumGray: 0.5,
  gray125: 0.125,
  gray0625: 0.06,
};
const STRICT_SIDES: Record<string, string> = { left: 'start', right: 'end' };
const STACKED_LETTERS = 255;

export function readStyles(source: string | undefined, themeSource: string | undefined): Styles {
  const root = source ? parsePart(source) : undefined;
  const palette = readPalette(themeSource, root);
  const overlays = entriesOf(root, 'dxfs').map((element) => readOverlay(element, palette));
  const runFonts = new Map<string, Partial<Font>>([['', {}]]);
  return {
    at: cellStyles(root, palette),
    overlays,
    palette,
    tableStyles: new Map(entriesOf(root, 'tableStyles').map((style) => readTableStyle(style, overlays))),
    runFont: (properties) => {
      const font = runFonts.get(properties) ?? {
        ...PLAIN_LETTERS,
        ...readFont(parsePart(properties), palette),
      };
      runFonts.set(properties, font);
      return font;
    },
  };
}

/** The entries of a list such as "fonts". Some writers wrap single entries in alternatives. */
export function entriesOf(root: XmlElement | undefined, list: string): XmlElement[] {
  return childElements(child(root, list)).map((entry) => childElements(child(entry, 'Fallback'))[0] ?? entry);
}

/** Some files have tens of thousands of styles, so each is read when it is first used. */
function cellStyles(root: XmlElement | undefined, palette: Palette): Styles['at'] {
  const [formats, fonts, fills, borders] = ['cellXfs', 'fonts', 'fills', 'borders'].map((list) =>
    entriesOf(root, list),
  );
  const codes = new Map(
    entriesOf(root, 'numFmts').map((format) => [
      numberOf(format, 'numFmtId'),
      attribute(format, 'formatCode'),
    ]),
  );
  const read = (format: XmlElement | undefined): CellStyle => {
    const id = (name: string): number => numberOf(format, name) ?? 0;
    return {
      font: { ...PLAIN_FONT, ...readFont(fonts?.[id('fontId')], palette) },
      fill: readFill(fills?.[id('fillId')], palette),
      borders: readBorders(borders?.[id('borderId')], palette),
      numberFormat: codes.get(id('numFmtId')) ?? id('numFmtId'),
      ...readAlignment(child(format, 'alignment')),
      isLocked: flag(child(format, 'protection'), 'locked', true),
      hidesFormula: flag(child(format, 'protection'), 'hidden'),
    };
  };
  const known: CellStyle[] = [];
  return (index) => (known[index] ??= read(formats?.[index]));
}

function readAlignment(
  alignment: XmlElement | undefined,
): Pick<CellStyle, 'horizontal' | 'vertical' | 'wraps' | 'shrinks' | 'indent' | 'rotation'> {
  const horizontal = attribute(alignment, 'horizontal') ?? 'general';
  const rotation = numberOf(alignment, 'textRotation') ?? 0;
  const downward = rotation === STACKED_LETTERS ? -90 : 90 - rotation;
  return {
    horizontal,
    vertical: attribute(alignment, 'vertical') ?? 'bottom',
    wraps: flag(alignment, 'wrapText') || horizontal === 'justify' || horizontal === 'distributed',
    shrinks: flag(alignment, 'shrinkToFit'),
    indent: numberOf(alignment, 'indent') ?? 0,
    rotation: rotation <= 90 ? rotation : downward,
  };
}

/** Has only the properties that the element sets. */
function readFont(element: XmlElement | undefined, palette: Palette): Partial<Font> {
  const isOn = (name: string): boolean | undefined =>
    child(element, name) && flag(child(element, name), 'val', true);
  const font: Partial<Font> = {
    name: attribute(child(element, 'name') ?? child(element, 'rFont'), 'val'),
    size: numberOf(child(element, 'sz'), 'val'),
    color: readColor(child(element, 'color'), palette),
    bold: isOn('b'),
    italic: isOn('i'),
    strike: isOn('strike'),
    underline: child(element, 'u') && attribute(child(element, 'u'), 'val') !== 'none',
    script: attribute(child(element, 'vertAlign'), 'val'),
  };
  return Object.fromEntries(Object.entries(font).filter(([, value]) => value !== undefined));
}

function readFill(fill: XmlElement | undefined, palette: Palette): string | undefined {
  const stops = childElements(child(fill, 'gradientFill'));
  const [from, to] = stops.map((stop) => readColor(child(stop, 'color'), palette));
  if (from && to) return mixed(from, to, 0.5);

  const pattern = child(fill, 'patternFill');
  const type = attribute(pattern, 'patternType') ?? 'none';
  if (type === 'none') return undefined;
  const paper = readColor(child(pattern, 'bgColor'), palette) ?? '#FFFFFF';
  const ink = readColor(child(pattern, 'fgColor'), palette) ?? (type === 'solid' ? paper : '#000000');
  return mixed(paper, ink, PATTERN_INK[type] ?? 0.3);
}

function readBorders(border: XmlElement | undefined, palette: Palette): Borders {
  const borders: Borders = {};
  for (const side of SIDES) {
    const edge = child(border, side) ?? child(border, STRICT_SIDES[side] ?? side);
    const line = attribute(edge, 'style') ?? 'none';
    if (line !== 'none')
      borders[side] = { line, color: readColor(child(edge, 'color'), palette) ?? '#000000' };
  }
  return borders;
}

export function readOverlay(element: XmlElement, palette: Palette): StyleOverlay {
  const fill = child(element, 'fill');
  const pattern = child(fill, 'patternFill');
  // Unlike a cell's own fill, a plain one has its colour in the background here.
  const isPlain = pattern && (attribute(pattern, 'patternType') ?? 'solid') === 'solid';
  return {
    font: readFont(child(element, 'font'), palette),
    fill: isPlain
      ? readColor(child(pattern, 'bgColor') ?? child(pattern, 'fgColor'), palette)
      : readFill(fill, palette),
    borders: readBorders(child(element, 'border'), palette),
    numberFormat: attribute(child(element, 'numFmt'), 'formatCode'),
  };
}

function readTableStyle(
  style: XmlElement,
  overlays: StyleOverlay[],
): [string, Record<string, StyleOverlay | undefined>] {
  const parts = childElements(style).map(
    (part) => [attribute(part, 'type') ?? '', overlays[numberOf(part, 'dxfId') ?? -1]] as const,
  );
  return [attribute(style, 'name') ?? '', Object.fromEntries(parts)];
}
