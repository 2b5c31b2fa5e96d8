import bidiFactory from 'bidi-js';
import type { Face } from '../../fonts/catalogue';
import { systemTextWidth } from './system-text';
import {
  drawableText,
  loadedTypeface,
  parseFont,
  typefaceWith,
  type CssFont,
  type Setting,
  type ShapedText,
  type Typeface,
} from './typeface';

/** A stretch of a line in one typeface and one direction. Its width is in ems. */
export type ShapedRun =
  | ({ typeface: Typeface } & ShapedText)
  /** Characters that no bundled font has. */
  | { typeface: undefined; text: string; width: number };

interface Stretch {
  text: string;
  typeface: Typeface | undefined;
  /** Odd levels run from right to left. */
  level: number;
  start: number;
}

export interface LineOptions {
  /** Without one, the first letter decides. */
  direction?: 'ltr' | 'rtl';
  isKerned?: boolean;
}

export interface TextSize {
  width: number;
  fontBoundingBoxAscent: number;
  fontBoundingBoxDescent: number;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067]/;
const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

/** One line's runs from left to right. Its fonts must be loaded. */
export function shapeLine(
  line: string,
  face: Face,
  { direction, isKerned = true }: LineOptions = {},
): ShapedRun[] {
  const text = drawableText(line);
  const typeface = loadedTypeface(face);
  const isPlain = direction !== 'rtl' && !RIGHT_TO_LEFT.test(text) && typeface.has(text);
  const stretches = isPlain
    ? [{ text, typeface, level: 0, start: 0 }]
    : visualStretches(text, face, direction);
  return stretches.map((stretch) => shapeStretch(stretch, face, isKerned ? 'ltr' : 'unkerned'));
}

/** The size of a line as it will be drawn. `loadFont` must have been called with this font and text. */
export function measureText(text: string, font: string): TextSize {
  const parsed = parseFont(font);
  const ems = shapeLine(text, parsed.face).reduce((sum, run) => sum + run.width, 0);
  return sizeOfLine(ems, parsed);
}

export function sizeOfLine(widthEms: number, { face, size }: CssFont): TextSize {
  const { ascent, descent, unitsPerEm } = loadedTypeface(face).font;
  return {
    width: size * widthEms,
    fontBoundingBoxAscent: (size * ascent) / unitsPerEm,
    fontBoundingBoxDescent: (size * -descent) / unitsPerEm,
  };
}

function shapeStretch({ text, typeface, level }: Stretch, face: Face, leftToRight: Setting): ShapedRun {
  if (!typeface) return { typeface, text, width: systemTextWidth(text, face) };
  return { typeface, ...typeface.shape(text, level % 2 === 1 ? 'rtl' : leftToRight) };
}

function visualStretches(text: string, face: Face, direction: 'ltr' | 'rtl' | undefined): Stretch[] {
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const stretches: Stretch[] = [];
  for (const { segment, index } of graphemes.segment(text)) {
    const level = embedding.levels[index] ?? 0;
    const shown = level % 2 === 1 ? (bidi.getMirroredCharacter(segment) ?? segment) : segment;
    const typeface = typefaceWith(shown, face);
    const last = stretches.at(-1);
    if (last?.level === level && last.typeface === typeface) last.text += shown;
    else stretches.push({ text: shown, typeface, level, start: index });
  }
  const byStart = new Map(stretches.map((stretch) => [stretch.start, stretch]));
  return bidi.getReorderedIndices(text, embedding).flatMap((index) => byStart.get(index) ?? []);
}
