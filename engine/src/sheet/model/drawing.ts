import type { Rect, Size } from '../../pages/source';
import type { Address } from './address';
import type { Font } from './style';

/** A point of the sheet: a cell's top left corner, and how many points from there. */
export interface Marker extends Address {
  x: number;
  y: number;
}

export interface Picture {
  kind: 'picture';
  part: string;
  /** The part of the picture that shows, in shares of the whole. */
  crop: Rect;
}

export interface Chart {
  kind: 'chart';
  part: string;
}

export interface Shape {
  kind: 'shape';
  /** Like "rect", "ellipse" or "line". */
  geometry: string;
  isFlipped: boolean;
  fill: string | undefined;
  outline: string | undefined;
  text: { text: string; font: Partial<Font> }[];
  horizontal: string;
  vertical: string;
}

/** Something that floats over the cells. */
export interface Drawing {
  from: Marker;
  extent: Marker | Size;
  /** Its place within that extent, in shares of it. Only the members of a group take less than all. */
  share: Rect;
  content: Picture | Chart | Shape;
}
