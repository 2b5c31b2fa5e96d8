import { clamp } from '@folio/contract/clamp';
import type { Point } from '@folio/contract/engine/point';
import type { Rect, Size } from '../pages/source';
import { wrapLines } from '../pdf/drawing/lines';
import { measureText } from '../pdf/drawing/shaping';

export const FONTS = { plain: '15px Carlito', bold: 'bold 15px Carlito', small: '13px Carlito' };
export const LINE_HEIGHT = 19;
const PADDING = { x: 14, y: 10 };

export const INK = '#1C2733';
export const ACCENT = '#0B6670';
export const PALE_ACCENT = '#E4F2F3';

export interface Label extends Size {
  lines: string[];
  font: string;
}

/** A shape with its label in the middle. */
export interface Box extends Rect {
  label: Label;
  shape: 'plain' | 'rounded' | 'pill' | 'diamond';
  colors: { fill: string; stroke: string; text: string };
}

export interface Connector {
  points: Point[];
  color: string;
  hasArrow: boolean;
}

/** A diagram once it is laid out. No two of its boxes overlap. */
export interface Scene {
  boxes: Box[];
  connectors: Connector[];
}

export function wrapLabel(text: string, font: string, wantedWidth: number): Label {
  const widthOf = (line: string): number => measureText(line, font).width;
  // A long word may widen its label by half before it is broken.
  const longestWord = Math.max(...text.split(' ').map(widthOf));
  const lines = wrapLines(text, font, clamp(longestWord, wantedWidth, 1.5 * wantedWidth));
  return { lines, font, width: Math.max(...lines.map(widthOf)), height: lines.length * LINE_HEIGHT };
}

export function padded({ width, height }: Size): Size {
  return { width: width + 2 * PADDING.x, height: height + 2 * PADDING.y };
}

/** Text on the bare paper. */
export function note(label: Label, corner: Point): Box {
  const colors = { fill: 'white', stroke: 'white', text: '#5A616D' };
  return { ...corner, width: label.width, height: label.height, label, shape: 'plain', colors };
}

export function boundsOf({ boxes, connectors }: Scene): Rect {
  const corners = boxes.flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  const points = [...corners, ...connectors.flatMap((connector) => connector.points)];
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** The scene with its top left corner at `corner`. */
export function movedTo(scene: Scene, corner: Point): Scene {
  const { x, y } = boundsOf(scene);
  const move = <T extends Point>(point: T): T => ({
    ...point,
    x: point.x - x + corner.x,
    y: point.y - y + corner.y,
  });
  return {
    boxes: scene.boxes.map(move),
    connectors: scene.connectors.map((connector) => ({ ...connector, points: connector.points.map(move) })),
  };
}

export function joined(scenes: Scene[]): Scene {
  return {
    boxes: scenes.flatMap(({ boxes }) => boxes),
    connectors: scenes.flatMap(({ connectors }) => connectors),
  };
}
