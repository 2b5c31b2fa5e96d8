import { attribute, child, childElements, descendant, parsePart, type XmlElement } from '../../ooxml/xml';
import type { Palette } from '../model/style';
import { numberOf } from './attributes';

const THEME_SLOTS = 'lt1 dk1 lt2 dk2 accent1 accent2 accent3 accent4 accent5 accent6 hlink folHlink'.split(
  ' ',
);
const SLOT_ALIASES: Record<string, string> = { bg1: 'lt1', tx1: 'dk1', bg2: 'lt2', tx2: 'dk2' };

const colorList = (list: string): string[] => list.split(/\s+/).map((hex) => `#${hex}`);

const OFFICE_THEME = colorList(
  'FFFFFF 000000 E7E6E6 44546A 4472C4 ED7D31 A5A5A5 FFC000 5B9BD5 70AD47 0563C1 954F72',
);

/** ECMA-376 §18.8.27 */
const INDEXED = colorList(`000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF
  000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF 800000 008000 000080 808000 800080 008080
  C0C0C0 808080 9999FF 993366 FFFFCC CCFFFF 660066 FF8080 0066CC CCCCFF 000080 FF00FF FFFF00 00FFFF
  800080 800000 008080 0000FF 00CCFF CCFFFF CCFFCC FFFF99 99CCFF FF99CC CC99FF FFCC99 3366FF 33CCCC
  99CC00 FFCC00 FF9900 FF6600 666699 969696 003366 339966 003300 333300 993300 993366 333399 333333`);

export function readPalette(themeSource: string | undefined, styleSheet: XmlElement | undefined): Palette {
  const scheme = themeSource ? descendant(parsePart(themeSource), 'clrScheme') : undefined;
  const theme = OFFICE_THEME.map((byDefault, index) => {
    const [color] = childElements(child(scheme, THEME_SLOTS[index] ?? ''));
    return fromHex(attribute(color, 'lastClr') ?? attribute(color, 'val')) ?? byDefault;
  });
  const custom = childElements(child(child(styleSheet, 'colors'), 'indexedColors'));
  return { theme, indexed: INDEXED.map((color, index) => fromHex(attribute(custom[index], 'rgb')) ?? color) };
}

/** Excel ignores the alpha that precedes the six digits. */
function fromHex(hex: string | undefined): string | undefined {
  return hex && /^[\da-f]{6,8}$/i.test(hex) ? `#${hex.slice(-6).toUpperCase()}` : undefined;
}

/** The colour of a cell's font, fill or border. "Automatic" has none. */
export function readColor(element: XmlElement | undefined, palette: Palette): string | undefined {
  const base =
    palette.theme[numberOf(element, 'theme') ?? -1] ??
    fromHex(attribute(element, 'rgb')) ??
    palette.indexed[numberOf(element, 'indexed') ?? -1];
  return base && tinted(base, numberOf(element, 'tint') ?? 0);
}

/** The colour inside a drawing's fill or style reference. */
export function readDrawingColor(parent: XmlElement | undefined, { theme }: Palette): string | undefined {
  const [color] = childElements(parent);
  const name = attribute(color, 'lastClr') ?? attribute(color, 'val') ?? '';
  const base = theme[THEME_SLOTS.indexOf(SLOT_ALIASES[name] ?? name)] ?? fromHex(name);
  const share = (change: string, byDefault: number): number =>
    (numberOf(child(color, change), 'val') ?? byDefault * 100_000) / 100_000;
  return base && tinted(base, share('lumOff', 0) || share('lumMod', 1) * share('shade', 1) - 1);
}

const channelsOf = (color: string): number[] => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

function colorOf(channels: number[]): string {
  const hex = channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${hex.join('').toUpperCase()}`;
}

/** Moves a colour's lightness toward white (1) or black (-1), keeping its hue and saturation. */
export function tinted(color: string, tint: number): string {
  if (tint === 0) return color;
  const channels = channelsOf(color);
  const before = (Math.max(...channels) + Math.min(...channels)) / 2;
  const after = before + Math.max(-1, Math.min(1, tint)) * (tint < 0 ? before : 255 - before);
  const room = (lightness: number): number => Math.min(lightness, 255 - lightness);
  return colorOf(channels.map((channel) => after + ((channel - before) * room(after)) / (room(before) || 1)));
}

export function mixed(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  return colorOf(channelsOf(from).map((channel, at) => channel + ((target[at] ?? 0) - channel) * share));
}
