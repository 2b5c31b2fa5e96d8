// Where new marks go and how large they are. No mark may leave its page.
import { clamp } from '@folio/contract/clamp';
import { boxAround, strokesOf } from '@folio/contract/ink';
import type { Rect, Size } from '../../pages/source';
import {
  boxOf,
  fitted,
  textFont,
  type Mark,
  type MarkContent,
  type TextMark,
} from '../../pdf/annotate/marks';
import { LINE_HEIGHT, wrapLines } from '../../pdf/drawing/lines';
import { measureText } from '../../pdf/drawing/shaping';

export const SIGNATURE_SIZE: Size = { width: 150, height: 50 };
const SIGNATURE_PEN_POINTS = 1.2;
const SMALLEST_MARK_POINTS = 5;
const NARROWEST_TEXT_EMS = 6;
const TEXT_MARGIN_POINTS = 12;

const scaleToFit = (size: Size, room: Size): number =>
  Math.min(room.width / size.width, room.height / size.height);

function keptOnPage(box: Rect, page: Size): Rect {
  return { ...box, x: clamp(box.x, 0, page.width - box.width), y: clamp(box.y, 0, page.height - box.height) };
}

export function movedBy(mark: Mark, right: number, down: number, page: Size): Mark {
  const box = boxOf(mark);
  return fitted(mark, keptOnPage({ ...box, x: box.x + right, y: box.y + down }, page));
}

export function scaledBy(mark: Mark, factor: number, page: Size): Mark {
  const box = boxOf(mark);
  const least = SMALLEST_MARK_POINTS / (mark.kind === 'text' ? mark.size : Math.max(box.width, box.height));
  const allowed = clamp(factor, Math.min(1, least), scaleToFit(box, page));
  return fitted(mark, keptOnPage({ ...box, width: box.width * allowed, height: box.height * allowed }, page));
}

/** Follows a drag of the bottom right corner. Only plain boxes can change their proportions. */
export function stretchedBy(mark: Mark, right: number, down: number, page: Size): Mark {
  const { x, y, width, height } = boxOf(mark);
  if (mark.kind !== 'blackOut' && mark.kind !== 'highlight') {
    return scaledBy(mark, 1 + (right * width + down * height) / (width ** 2 + height ** 2), page);
  }
  return fitted(mark, {
    x,
    y,
    width: clamp(width + right, SMALLEST_MARK_POINTS, page.width - x),
    height: clamp(height + down, SMALLEST_MARK_POINTS, page.height - y),
  });
}

/** The mark as large as fits into `size`, in the middle of `area`. */
export function centredIn(mark: Mark, size: Size, area: Rect, page: Size): Mark {
  const box = boxOf(mark);
  const scale = Math.min(scaleToFit(box, size), scaleToFit(box, page));
  const [width, height] = [box.width * scale, box.height * scale];
  const [x, y] = [area.x + (area.width - width) / 2, area.y + (area.height - height) / 2];
  return fitted(mark, keptOnPage({ x, y, width, height }, page));
}

/** At the size of the pad, with a pen that will look like a ballpoint's at `SIGNATURE_SIZE`. */
export function signatureInk(svgPath: string, color: string): MarkContent {
  const strokes = strokesOf(svgPath);
  const width = SIGNATURE_PEN_POINTS / scaleToFit(boxAround(strokes, 1), SIGNATURE_SIZE);
  return { kind: 'ink', strokes, color, width, isSignature: true };
}

/** A text box is as large as its text, which wraps at the edge of the page. The text's fonts must be loaded. */
export function withText(mark: TextMark, text: string, page: Size): TextMark {
  const { box, size } = mark;
  const room = Math.max(NARROWEST_TEXT_EMS * size, page.width - box.x - TEXT_MARGIN_POINTS);
  const lines = wrapLines(text, textFont(size), room);
  const width = Math.max(size, ...lines.map((line) => measureText(line, textFont(size)).width));
  return {
    ...mark,
    text,
    lines,
    box: keptOnPage({ ...box, width, height: lines.length * size * LINE_HEIGHT }, page),
  };
}
