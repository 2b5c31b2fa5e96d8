import { measureText } from '../drawing/shaping';
import { widthOf, type Box } from '../layout/boxes';
import { ASCENT, DESCENT } from '../layout/letters';
import type { Look, LookSpan, TextLine } from '../layout/model';
import { median, pairsOf, prevailing, runsOf, sum } from '../layout/statistics';
import type { TextArea } from './areas';
import type { Room } from './room';

/** New text in one look, in its place. The look has the size that it is drawn in. */
export interface SetText extends LookSpan, Box {
  baseline: number;
}

/** Widths are at full size. `ink` leaves out a space at the end. */
interface Measured extends LookSpan {
  width: number;
  ink: number;
}

interface BrokenLine extends TextLine {
  pieces: Measured[];
}

const SCALE_STEP = 0.97;
const MIN_SCALE = 0.1;
/** In font sizes, from one baseline to the next. */
const TIGHT_PITCH = 1.12;
/** In font sizes. A line whose spaces would grow by more is left ragged. */
const MAX_ADDED_SPACE = 0.8;
const SCRIPT_SCALE = 0.65;
const SCRIPT_DROP = { superscript: -0.33, subscript: 0.15 };
/** In points. */
const TOLERANCE = 0.3;

const AFTER_BREAK = /(?<= )(?! )|(?<=\p{L}[-/])(?=\p{L}{3})/u;
const LEADER = /(\. |[._…])\1{3,}/;

export function fontOf({ font, size, bold, italic, script }: Look): string {
  const points = (script ? SCRIPT_SCALE * size : size).toFixed(2);
  return `${italic ? 'italic ' : ''}${bold ? 'bold ' : ''}${points}px "${font}"`;
}

/** Sets an area's text as large as its room allows, up to `maxScale`. Its fonts must be loaded. */
export function fit(area: TextArea, room: Room, maxScale = 1): { scale: number; texts: SetText[] } {
  const size = prevailing(area.spans, ({ look }) => look.size) ?? 1;
  const pitches = pairsOf(area.lines).map(([above, line]) => line.baseline - above.baseline);
  const pitch = Math.max(size, median(pitches) ?? TIGHT_PITCH * size);
  const pieces = withLeaderFitted(area).flatMap(({ text, look }) =>
    text.split(AFTER_BREAK).map((piece) => measured({ text: piece, look })),
  );
  const words = runsOf(pieces, (_, last) => !/(?: |\p{L}[-/])$/u.test(last.text));

  for (let scale = maxScale; ; scale *= SCALE_STEP) {
    // Lines stay on the old baselines if they can, and otherwise move closer.
    for (const step of [pitch, pitch * scale, Math.min(pitch, (pitch + TIGHT_PITCH * size) / 2) * scale]) {
      const lines = breakLines(words, room, scale, step);
      const fits = lines.every(
        (line) =>
          inkOf(line.pieces) * scale <= widthOf(line) + TOLERANCE &&
          (line === lines[0] || line.baseline + DESCENT * size * scale <= room.bottom + TOLERANCE),
      );
      if (fits || scale < MIN_SCALE)
        return { scale, texts: lines.flatMap((line) => setLine(line, area, scale, line === lines.at(-1))) };
    }
  }
}

function measured({ text, look }: LookSpan): Measured {
  const font = fontOf(look);
  return { text, look, width: measureText(text, font).width, ink: measureText(text.trimEnd(), font).width };
}

function inkOf(pieces: Measured[]): number {
  return sum(pieces.slice(0, -1), ({ width }) => width) + (pieces.at(-1)?.ink ?? 0);
}

/** The dots before a page number, or a line to write on, give and take room so that the line ends where it did. */
function withLeaderFitted(area: TextArea): LookSpan[] {
  const { spans, lines } = area;
  const span = spans.find(({ text }) => LEADER.test(text));
  if (!span || lines.length > 1) return spans;
  const excess = sum(spans, (each) => measured(each).width) - widthOf(area);
  const text = span.text.replace(LEADER, (leader, unit: string) => {
    const tooMany = Math.ceil(excess / Math.max(TOLERANCE, measured({ ...span, text: unit }).width));
    return unit.repeat(Math.max(3, leader.length / unit.length - tooMany));
  });
  return spans.with(spans.indexOf(span), { ...span, text });
}

function breakLines(words: Measured[][], room: Room, scale: number, pitch: number): BrokenLine[] {
  const lines: BrokenLine[] = [];
  let used = 0;
  for (const word of words) {
    const line = lines.at(-1);
    if (line && (used + inkOf(word)) * scale <= widthOf(line) + TOLERANCE) {
      line.pieces.push(...word);
    } else {
      const baseline = (room.lines[0]?.baseline ?? 0) + lines.length * pitch;
      const nearest = room.lines.reduce((best, old) =>
        Math.abs(old.baseline - baseline) < Math.abs(best.baseline - baseline) ? old : best,
      );
      lines.push({ ...nearest, baseline, pieces: [...word] });
      used = 0;
    }
    used += sum(word, ({ width }) => width);
  }
  return lines;
}

function setLine(line: BrokenLine, { alignment }: TextArea, scale: number, isLast: boolean): SetText[] {
  const { pieces } = line;
  const spare = widthOf(line) - inkOf(pieces) * scale;
  const perSpace = spare / pieces.slice(0, -1).filter(({ text }) => text.endsWith(' ')).length;
  const isJustified =
    alignment === 'justify' && !isLast && Math.abs(perSpace) < MAX_ADDED_SPACE * (pieces[0]?.look.size ?? 0);
  let pen = line.left + spare * { left: 0, justify: 0, center: 0.5, right: 1 }[alignment];

  return runsOf(pieces, (piece, last) => !isJustified && piece.look === last.look).map((run) => {
    const { look } = run[0];
    const text = run.map((piece) => piece.text).join('');
    const [left, size] = [pen, look.size * scale];
    pen += sum(run, ({ width }) => width) * scale + (isJustified && text.endsWith(' ') ? perSpace : 0);
    return {
      text,
      look: { ...look, size },
      left,
      right: run.at(-1) === pieces.at(-1) ? left + inkOf(run) * scale : pen,
      top: line.baseline - ASCENT * size,
      bottom: line.baseline + DESCENT * size,
      baseline: line.baseline + (look.script ? SCRIPT_DROP[look.script] * size : 0),
    };
  });
}
