import type { Rect } from '../../pages/source';
import { rotation, transformRect, type Matrix } from '../drawing/matrix';

export interface Extent {
  left: number;
  right: number;
}

export interface Box extends Extent {
  top: number;
  bottom: number;
}

export const widthOf = ({ left, right }: Extent): number => right - left;
export const heightOf = ({ top, bottom }: Box): number => bottom - top;
export const areaOf = (box: Box): number => widthOf(box) * heightOf(box);
export const centerOf = ({ left, right }: Extent): number => (left + right) / 2;
export const middleOf = ({ top, bottom }: Box): number => (top + bottom) / 2;

export function rectOf(box: Box): Rect {
  return { x: box.left, y: box.top, width: widthOf(box), height: heightOf(box) };
}

export function boxOf({ x, y, width, height }: Rect): Box {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function transformBox(matrix: Matrix, box: Box): Box {
  return boxOf(transformRect(matrix, rectOf(box)));
}

/** Turns a box clockwise around the page's corner. */
export function turned<T extends Box>(box: T, angle: number): T {
  return angle === 0 ? box : { ...box, ...transformBox(rotation(angle), box) };
}

export function around(boxes: Box[]): Box {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    all.left = Math.min(all.left, left);
    all.top = Math.min(all.top, top);
    all.right = Math.max(all.right, right);
    all.bottom = Math.max(all.bottom, bottom);
  }
  return all;
}

/** Negative for the gap between two that don't overlap. */
export function sharedWidth(a: Extent, b: Extent): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function sharedHeight(a: Box, b: Box): number {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
}

export function touches(a: Box, b: Box, reach = 0): boolean {
  return sharedWidth(a, b) >= -reach && sharedHeight(a, b) >= -reach;
}

export function intersection(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

/** Whether the centre of `inner` lies in `outer`. */
export function holds(outer: Box, inner: Box): boolean {
  const x = centerOf(inner);
  const y = middleOf(inner);
  return x >= outer.left && x < outer.right && y >= outer.top && y < outer.bottom;
}
