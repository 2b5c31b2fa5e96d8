import { boxAround, type Stroke } from '@folio/contract/ink';
import type { Rect } from '../../pages/source';
import { BASELINE, LINE_HEIGHT } from '../drawing/lines';
import { between, boundsOf, cornersOf, transformPoint, transformRect } from '../drawing/matrix';
import type { Shape } from './shapes';

export type MarkContent =
  /** Pen strokes, signatures, ticks and crosses. */
  | { kind: 'ink'; strokes: Stroke[]; color: string; width: number; isSignature?: boolean }
  | { kind: 'highlight'; boxes: Rect[]; color: string }
  | { kind: 'text'; box: Rect; text: string; lines: string[]; size: number; color: string }
  | { kind: 'picture'; box: Rect; dataUri: string; aiGenerated: boolean }
  | { kind: 'blackOut'; box: Rect };

/** Something that the user has put on a page, in points on the page as it is shown. Pages count from 0. */
export type Mark = MarkContent & { id: number; page: number };

export type TextMark = Extract<Mark, { kind: 'text' }>;

/** All unsaved work. It is never changed in place, and it is the draft. */
export interface Edits {
  marks: Mark[];
  /** The fields that were changed, by name. */
  values: [name: string, value: string[]][];
}

export const textFont = (size: number): string => `${size}px Arimo`;

/** The strokes of a stamp in a box of one by one. */
const STAMPS: Record<'tick' | 'cross', Stroke[]> = {
  // prettier-ignore
  tick: [[[0.1, 0.55], [0.38, 0.85], [0.9, 0.15]]],
  // prettier-ignore
  cross: [[[0.15, 0.15], [0.85, 0.85]], [[0.85, 0.15], [0.15, 0.85]]],
};

export function stampInk(
  name: keyof typeof STAMPS,
  box: Rect,
  color: string,
): Extract<Shape, { kind: 'ink' }> {
  const size = Math.min(box.width, box.height);
  const [left, top] = [box.x + (box.width - size) / 2, box.y + (box.height - size) / 2];
  const strokes = STAMPS[name].map((stroke): Stroke =>
    stroke.map(([x, y]) => [left + x * size, top + y * size]),
  );
  return { kind: 'ink', strokes, color, width: size / 8 };
}

export function boxOf(mark: MarkContent): Rect {
  if (mark.kind === 'ink') return boxAround(mark.strokes, mark.width / 2);
  return mark.kind === 'highlight' ? boundsOf(mark.boxes.flatMap(cornersOf)) : mark.box;
}

/** The mark moved and stretched into a box. */
export function fitted(mark: Mark, box: Rect): Mark {
  const matrix = between(boxOf(mark), box);
  const [scale] = matrix;
  switch (mark.kind) {
    case 'ink': {
      const strokes = mark.strokes.map((stroke) => stroke.map((point) => transformPoint(matrix, point)));
      return { ...mark, strokes, width: mark.width * scale };
    }
    case 'highlight':
      return { ...mark, boxes: mark.boxes.map((part) => transformRect(matrix, part)) };
    case 'text':
      return { ...mark, box, size: mark.size * scale };
    default:
      return { ...mark, box };
  }
}

export function shapesOf(mark: Mark): Shape[] {
  switch (mark.kind) {
    case 'highlight':
      return mark.boxes.map((box) => ({ kind: 'marker', box, color: mark.color }));
    case 'text': {
      const { box, size, color } = mark;
      const baseline = (line: number): number => box.y + size * (BASELINE + line * LINE_HEIGHT);
      return mark.lines.map((text, line) => ({
        kind: 'text',
        text,
        x: box.x,
        y: baseline(line),
        font: textFont(size),
        color,
      }));
    }
    case 'blackOut':
      return [{ kind: 'box', box: mark.box, color: 'black' }];
    default:
      return [mark];
  }
}

/** Adds a mark, or replaces the one with its id. */
export function withMark(edits: Edits, mark: Mark): Edits {
  const index = edits.marks.findIndex(({ id }) => id === mark.id);
  return { ...edits, marks: index < 0 ? [...edits.marks, mark] : edits.marks.with(index, mark) };
}

export function withoutMarks(edits: Edits, marks: Mark[]): Edits {
  const remaining = edits.marks.filter((mark) => !marks.some(({ id }) => id === mark.id));
  return remaining.length === edits.marks.length ? edits : { ...edits, marks: remaining };
}
