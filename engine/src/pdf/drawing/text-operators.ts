// Turns a shaped line into operators. The line starts at the origin, on its baseline, with y pointing down.
import type { PathCommand } from 'fontkit';
import { GLYPH_UNITS } from './embedded-font';
import type { Embedder } from './embedder';
import { multiply } from './matrix';
import { operands, transformOperator, type ResourceNames } from './operators';
import { PathBuilder } from './path';
import type { ShapedRun } from './shaping';
import { systemTextBox } from './system-text';
import { loadedTypeface, type CssFont, type ShapedGlyph, type Typeface } from './typeface';

/** ISO 32000, table 106. */
const RENDERING_MODES = { fill: 0, stroke: 1, fillAndStroke: 2, invisible: 3 };

// The fallback fonts come in regular only, so they are thickened and slanted as browsers do it.
const THICKENING_EMS = 0.03;
const SLANT = 0.2;

export interface TextStyle extends CssFont {
  mode: 'fill' | 'stroke' | 'invisible';
  color: string;
  /** In ems, after each character. */
  spacing: number;
}

interface Target {
  embedder: Embedder;
  resources: ResourceNames;
}

/** In ems, with the spacing. */
export function spacedWidth(run: ShapedRun, spacing: number): number {
  if (!run.typeface || spacing === 0) return run.width;
  return run.glyphs.reduce((sum, glyph) => sum + spacedAdvance(glyph, spacing), 0);
}

function spacedAdvance({ advance, glyph }: ShapedGlyph, spacing: number): number {
  return advance > 0 ? advance + spacing * glyph.codePoints.length : advance;
}

export function lineOperators(runs: ShapedRun[], style: TextStyle, target: Target): string {
  let start = 0;
  let operators = '';
  for (const run of runs) {
    operators += run.typeface ? glyphRun(run, start, style, target) : systemRun(run, start, style, target);
    start += spacedWidth(run, style.spacing);
  }
  return operators;
}

function glyphRun(
  { typeface, glyphs }: { typeface: Typeface; glyphs: ShapedGlyph[] },
  start: number,
  { face, size, mode, spacing }: TextStyle,
  { embedder, resources }: Target,
): string {
  const font = embedder.font(typeface);
  const letterParts = new PathBuilder();
  let shown = '';
  let pen = 0;
  let readerPen = 0;
  let rise = 0;
  for (const shaped of glyphs) {
    const { glyph, text, offsetX, offsetY } = shaped;
    if (text === '') {
      // As a glyph, a part of a letter would be extracted as a character of its own.
      const scale = size / typeface.font.unitsPerEm;
      letterParts.setTransform(scale, 0, 0, -scale, (start + pen + offsetX) * size, -offsetY * size);
      trace(glyph.path.commands, letterParts);
    } else {
      const { code, width } = font.encode(glyph, text);
      const gap = Math.round((pen + offsetX) * GLYPH_UNITS - readerPen);
      if (offsetY !== rise) shown += `>] TJ ${operands(offsetY * size)} Ts [<`;
      shown += gap === 0 ? code : `>${-gap}<${code}`;
      readerPen += gap + width;
      rise = offsetY;
    }
    pen += spacedAdvance(shaped, spacing);
  }

  const isThickened = mode === 'fill' && face.bold && !typeface.face.bold;
  const rendering = isThickened
    ? `${operands(THICKENING_EMS * size)} w ${RENDERING_MODES.fillAndStroke}`
    : RENDERING_MODES[mode];
  const matrix = operands(1, 0, face.italic && !typeface.face.italic ? SLANT : 0, -1, start * size, 0);
  const selection = `${resources.nameOf('Font', font.dictionary)} ${operands(size)} Tf`;
  const text = `BT ${selection} ${rendering} Tr ${matrix} Tm [<${shown}>] TJ ${rise === 0 ? '' : '0 Ts '}ET `;
  const outlines = mode === 'invisible' ? '' : letterParts.pathOperators();
  return outlines ? `${text}${outlines} ${mode === 'fill' ? 'f' : 'S'} ` : text;
}

function trace(commands: PathCommand[], path: PathBuilder): void {
  for (const { command, args } of commands) {
    const add: (...coordinates: number[]) => void = path[command].bind(path);
    add(...args);
  }
}

/** A picture of the characters, under invisible stand-ins that let them be found and copied. */
function systemRun(
  { text, width }: { text: string; width: number },
  start: number,
  style: TextStyle,
  target: Target,
): string {
  const { face, size, color, mode } = style;
  const typeface = loadedTypeface(face);
  const glyph = typeface.font.glyphForCodePoint('M'.charCodeAt(0));
  const advance = glyph.advanceWidth / typeface.font.unitsPerEm;
  const glyphs = Array.from(text, (character) => ({
    glyph,
    text: character,
    advance,
    offsetX: 0,
    offsetY: 0,
  }));
  const stretch = transformOperator([width / (advance * glyphs.length) || 1, 0, 0, 1, start * size, 0]);
  const standIns = `q ${stretch} ${glyphRun({ typeface, glyphs }, 0, { ...style, mode: 'invisible', spacing: 0 }, target)}Q `;
  if (mode === 'invisible') return standIns;

  const picture = target.embedder.systemText(text, face, color);
  const box = systemTextBox(width);
  const place = multiply(
    [box.width * size, 0, 0, box.height * size, (start + box.x) * size, box.y * size],
    picture.upright,
  );
  return `q ${transformOperator(place)} ${target.resources.nameOf('XObject', target.embedder.image(picture))} Do Q ${standIns}`;
}
