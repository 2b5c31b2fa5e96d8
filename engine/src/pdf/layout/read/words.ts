import { multiply, rotation, transformPoint, type Point } from '../../drawing/matrix';
import { touches, turned, type Box } from '../boxes';
import { ASCENT, DESCENT, isRightToLeft, WORD_GAP_EMS } from '../letters';
import type { Look, Word } from '../model';
import { DrawnGlyphs } from './overprint';
import type { GraphicsState } from './state';

/** A glyph as pdf.js lists it, or a step back in thousandths of the font size. */
export type ShownGlyph = { unicode: string; width: number; isSpace: boolean; vmetric?: number[] } | number;

/** Fonts without a Unicode map often have their space at a control code. */
const BLANK = /^[\s\p{Cc}]*$/u;
const UNKNOWN = /(?!\s)[\p{Cc}\p{Co}\ufffd]/u;
const MIN_GARBLED_GLYPHS = 100;
const FILL_AND_STROKE = 2;
const INVISIBLE = 3;
const QUARTER_TURN = Math.PI / 2;
const DEGREE = Math.PI / 180;

/** The text layer of a crooked scan gives each line a slant of its own. */
const MAX_SLANT = 4 * DEGREE;

/** An accent is drawn back over its letter, so within a run the pen may step back this far. */
const MAX_STEP_BACK_EMS = 0.9;

/** A font that can be read may still have a space, a bullet or a ligature at an unknown code. */
const MAX_UNKNOWN_CODES = 5;

/** Where one run of glyphs stands, on axes that are turned with it. */
interface Run {
  look: Look;
  angle: number;
  baseline: number;
  start: number;
  /** Points for each unit that the pen advances. */
  scale: number;
  clip: Box;
  penStart: Point;
}

/** Puts a page's glyphs together into words. */
export class WordCollector {
  readonly words: Word[] = [];
  private readonly looks = new Map<string, Look>();
  private readonly counts = { all: 0, unknown: 0 };
  private readonly unknownCodes = new Map<Look, Set<string>>();
  private readonly drawn = new DrawnGlyphs();
  private spaces = 0;
  /** Where the last glyph ended, whether or not it was clipped. */
  private end = 0;
  private clipRight = 0;

  get isGarbled(): boolean {
    return this.counts.unknown > Math.max(MIN_GARBLED_GLYPHS, this.counts.all / 3);
  }

  /** Adds the glyphs and moves the pen past them. */
  show(glyphs: ShownGlyph[], state: GraphicsState, isHidden: boolean): void {
    const run = this.runAt(state);
    const placed = advance(glyphs, state);
    const { size } = run.look;
    const left = run.start + (placed[0]?.from ?? 0) * run.scale;
    const right = run.start + state.pen * run.scale;
    const box = {
      left: Math.min(left, right),
      right: Math.max(left, right),
      top: run.baseline - size / 2,
      bottom: run.baseline,
    };
    if (isHidden || !(size > 0) || !touches(box, run.clip)) return;
    placed.forEach(({ text, from, to }, index) =>
      this.add(text, run.start + from * run.scale, run.start + to * run.scale, run, index > 0),
    );
  }

  private add(text: string, from: number, to: number, run: Run, continuesRun: boolean): void {
    this.counts.all++;
    if (UNKNOWN.test(text)) this.noteUnknown(text, run.look);
    if (BLANK.test(text)) {
      this.spaces += text.length;
      return;
    }
    const { look, angle, baseline, clip, penStart } = run;
    const glyph = { text, left: from, baseline };
    const overprinted = to > from && this.drawn.wordUnder(glyph, look.size);
    if (overprinted && overprinted.angle === angle) {
      overprinted.penStarts?.push(penStart);
      this.spaces = 0;
      return;
    }
    // Text that its cell cuts off is kept, but must not reach into the next cell.
    const [left, right] = [
      Math.min(Math.max(from, clip.left), clip.right),
      Math.min(Math.max(to, clip.left), clip.right),
    ];
    const word = this.words.at(-1);
    const gap = (from - this.end) / look.size;
    const isAdjacent =
      gap < WORD_GAP_EMS &&
      gap > -(continuesRun ? MAX_STEP_BACK_EMS : WORD_GAP_EMS) &&
      right > (word?.left ?? 0) + 0.5;
    const isInSameCell = clip.right === this.clipRight || from < this.clipRight - 1;
    this.clipRight = clip.right;
    if (
      word &&
      isAdjacent &&
      isInSameCell &&
      this.spaces === 0 &&
      isInRun(word, run) &&
      isRightToLeft(word.text) === isRightToLeft(text)
    ) {
      word.text += text;
      this.drawn.add(glyph, word);
      if (word.penStarts?.at(-1) !== penStart) word.penStarts?.push(penStart);
      word.right = Math.max(word.right, right);
      this.end = Math.max(this.end, to);
      return;
    }
    const [top, bottom] = [baseline - ASCENT * look.size, baseline + DESCENT * look.size];
    const started = {
      text,
      look,
      left,
      right,
      top,
      bottom,
      baseline,
      angle,
      spacesBefore: this.spaces,
      continuesRun,
      penStarts: [penStart],
    };
    this.words.push(started);
    this.drawn.add(glyph, started);
    this.spaces = 0;
    this.end = to;
  }

  private noteUnknown(code: string, look: Look): void {
    const codes = (this.unknownCodes.get(look) ?? new Set<string>()).add(code);
    this.unknownCodes.set(look, codes);
    this.counts.unknown++;
    if (codes.size > MAX_UNKNOWN_CODES) look.isGarbled = true;
  }

  private runAt(state: GraphicsState): Run {
    const { font, fontSize, stretch, rise, pen } = state;
    const matrix = multiply(state.toPage, state.lineMatrix);
    const [a, b, c, d] = matrix;
    const forwards = Math.sign(fontSize * stretch);
    const [alongX, alongY] = font.isVertical ? [-c, -d] : [a, b];
    const scale = Math.hypot(alongX, alongY);
    const angle = steadyAngle(Math.atan2(forwards * alongY, forwards * alongX));
    const onPage = transformPoint(matrix, font.isVertical ? [0, -pen] : [pen, rise]);
    const [x, baseline] = transformPoint(rotation(-angle), onPage);
    const size = Math.abs((fontSize * font.em * (a * d - b * c)) / scale);
    return {
      look: this.lookOf(state, Math.round(size * 10) / 10),
      angle,
      baseline,
      start: x - pen * scale * forwards,
      scale: scale * forwards,
      clip: turned(state.clip, -angle),
      penStart: transformPoint(matrix, [0, 0]),
    };
  }

  private lookOf({ font, fillColor: color, renderingMode }: GraphicsState, size: number): Look {
    const bold = font.bold || renderingMode === FILL_AND_STROKE;
    const isRecognized = renderingMode === INVISIBLE;
    const key = `${font.family} ${size} ${bold} ${font.italic} ${color} ${isRecognized}`;
    const look = this.looks.get(key) ?? {
      font: font.family,
      size,
      bold,
      italic: font.italic,
      color,
      isRecognized,
    };
    this.looks.set(key, look);
    return look;
  }
}

function isInRun(word: Word, { look, angle, baseline }: Run): boolean {
  return word.look === look && word.angle === angle && Math.abs(word.baseline - baseline) < look.size / 4;
}

function steadyAngle(angle: number): number {
  const square = Math.round(angle / QUARTER_TURN) * QUARTER_TURN;
  const steady = Math.abs(angle - square) < MAX_SLANT ? square : Math.round(angle / DEGREE) * DEGREE;
  return steady === -Math.PI ? Math.PI : steady || 0;
}

/** Where the pen stands before and after each glyph (ISO 32000, 9.4.4). */
function advance(glyphs: ShownGlyph[], state: GraphicsState): { text: string; from: number; to: number }[] {
  const { font, fontSize, characterSpacing, wordSpacing } = state;
  const stretch = font.isVertical ? -1 : state.stretch;
  const placed = [];
  for (const glyph of glyphs) {
    if (typeof glyph === 'number') {
      state.pen -= (glyph * fontSize * stretch) / 1000;
      continue;
    }
    const units = font.isVertical ? (glyph.vmetric?.[0] ?? -glyph.width) : glyph.width;
    const width = units * font.unit * fontSize;
    // Slight spacing widens a word's letters. Some programs use a large one to jump to the next column.
    const tracking = Math.abs(characterSpacing) < Math.abs(fontSize) / 5 ? characterSpacing : 0;
    placed.push({ text: glyph.unicode, from: state.pen, to: state.pen + (width + tracking) * stretch });
    state.pen += (width + characterSpacing + (glyph.isSpace ? wordSpacing : 0)) * stretch;
  }
  return placed;
}
