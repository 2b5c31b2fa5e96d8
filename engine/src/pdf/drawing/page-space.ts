import type { Rect, Size } from '../../pages/source';
import type { Dict } from '../file/objects';
import { boundsOf, multiply, type Matrix } from './matrix';

/** A page as it is shown: cropped, rotated, in points from its top left corner. It agrees with `PageSource`. */
export interface PageSpace extends Size {
  /** From the shown page to the coordinates that the file uses. */
  toFile: Matrix;
}

/** What readers assume of a page that states no size. */
const LETTER: Rect = { x: 0, y: 0, width: 612, height: 792 };

/** Reads a PDF rectangle, whose corners may come in any order. */
export function rectOf([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[]): Rect {
  return boundsOf([
    [x1, y1],
    [x2, y2],
  ]);
}

export function pdfRectangle({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height];
}

/** The part that two boxes share, if they share any. */
export function intersection(one: Rect, other: Rect): Rect | undefined {
  const x = Math.max(one.x, other.x);
  const y = Math.max(one.y, other.y);
  const width = Math.min(one.x + one.width, other.x + other.width) - x;
  const height = Math.min(one.y + one.height, other.y + other.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** A box of the file as it looks when turned clockwise by a multiple of 90 degrees. */
export function turnedSpace({ x, y, width, height }: Rect, degrees: number): PageSpace {
  switch (((degrees % 360) + 360) % 360) {
    case 90:
      return { width: height, height: width, toFile: [0, 1, 1, 0, x, y] };
    case 180:
      return { width, height, toFile: [-1, 0, 0, 1, x + width, y] };
    case 270:
      return { width: height, height: width, toFile: [0, -1, -1, 0, x + width, y + height] };
    default:
      return { width, height, toFile: [1, 0, 0, -1, x, y + height] };
  }
}

export function pageSpace(page: Dict): PageSpace {
  const stated = rectOf(page.numbers('MediaBox'));
  const media = stated.width > 0 && stated.height > 0 ? stated : LETTER;
  const visible = intersection(media, rectOf(page.numbers('CropBox'))) ?? media;
  const { width, height, toFile } = turnedSpace(visible, page.number('Rotate') ?? 0);
  const unit = page.number('UserUnit') || 1;
  return {
    width: width * unit,
    height: height * unit,
    toFile: multiply(toFile, [1 / unit, 0, 0, 1 / unit, 0, 0]),
  };
}
