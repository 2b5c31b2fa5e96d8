import type { Rect } from '../../pages/source';
import type { Run } from '../model/cell';
import type { Font, Styles } from '../model/style';
import { cssFont, type Measure, type Pen } from './pen';

/** Text in one font. */
export interface Piece {
  text: string;
  font: Font;
}

export interface Line {
  /** One without text only takes up room. */
  pieces: (Piece & { width: number })[];
  width: number;
  height: number;
}

/** Where text sits in the room that it leaves: 0 at the left or top, 1 at the right or bottom. */
export interface Placement {
  across: number;
  down: number;
}

const LINE_SPACING = 1.22;
/** The share of a line's height that lies below its baseline. */
const DESCENT = 0.22;
const BASELINE_SHIFTS: Record<string, number> = { superscript: -0.33, subscript: 0.12 };
const SHARES: Record<string, number> = {
  center: 0.5,
  centerContinuous: 0.5,
  distributed: 0.5,
  right: 1,
  bottom: 1,
};

/** A line break, or a word with the hyphens and spaces after it. */
const WORD = /\n|[^ \n-]+-* *|[ -]+/g;

export const lineHeightOf = (font: Font): number => font.size * LINE_SPACING;
export const heightOfLines = (lines: Line[]): number => lines.reduce((sum, line) => sum + line.height, 0);

export function placementOf(horizontal: string, vertical: string): Placement {
  return { across: SHARES[horizontal] ?? 0, down: SHARES[vertical] ?? 0 };
}

export function piecesOf(text: string, runs: Run[] | undefined, font: Font, styles: Styles): Piece[] {
  return (
    runs?.map((run) => ({ text: run.text, font: { ...font, ...styles.runFont(run.properties) } })) ?? [
      { text, font },
    ]
  );
}

export function lineOf(pieces: Line['pieces']): Line {
  return {
    pieces,
    width: pieces.reduce((sum, piece) => sum + piece.width, 0),
    height: pieces.reduce((tallest, piece) => Math.max(tallest, lineHeightOf(piece.font)), 0),
  };
}

/** Breaks after words, and inside one that is wider than a line. */
export function breakIntoLines(pieces: Piece[], maxWidth: number, measure: Measure): Line[] {
  const lines: Line[] = [];
  let current: Line['pieces'] = [];
  let used = 0;
  const endLine = (font: Font): void => {
    const last = current.pop() ?? { text: '', font };
    const text = last.text.trimEnd();
    lines.push(lineOf([...current, { text, font: last.font, width: measure(text, last.font) }]));
    [current, used] = [[], 0];
  };
  const add = (text: string, font: Font): void => {
    const width = measure(text, font);
    if (used > 0 && used + width > maxWidth && used + measure(text.trimEnd(), font) > maxWidth) endLine(font);
    const last = current.at(-1);
    if (last?.font === font) Object.assign(last, { text: last.text + text, width: last.width + width });
    else current.push({ text, font, width });
    used += width;
  };

  for (const { text, font } of pieces) {
    for (const word of text.replaceAll('\r', '').match(WORD) ?? []) {
      if (word === '\n') endLine(font);
      else if (measure(word.trimEnd(), font) <= maxWidth) add(word, font);
      else for (const character of word) add(character, font);
    }
  }
  const lastFont = pieces.at(-1)?.font;
  if (lastFont) endLine(lastFont);
  return lines;
}

export function paintLines(pen: Pen, lines: Line[], box: Rect, { across, down }: Placement): void {
  let bottom = box.y + (box.height - heightOfLines(lines)) * down;
  for (const line of lines) {
    bottom += line.height;
    let x = box.x + (box.width - line.width) * across;
    for (const piece of line.pieces) {
      if (piece.text) paintPiece(pen, piece, x, bottom - line.height * DESCENT);
      x += piece.width;
    }
  }
}

function paintPiece(
  pen: Pen,
  { text, font, width }: Line['pieces'][number],
  x: number,
  baseline: number,
): void {
  const y = baseline + (BASELINE_SHIFTS[font.script] ?? 0) * font.size;
  pen.font = cssFont(font);
  pen.fillStyle = font.color;
  pen.fillText(text, x, y);
  if (font.underline) pen.fillRect(x, y + font.size * 0.1, width, font.size / 16);
  if (font.strike) pen.fillRect(x, y - font.size * 0.3, width, font.size / 16);
}
