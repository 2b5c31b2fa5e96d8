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

/** A check box, an option button or a drop-down of a form. */
export interface Control {
  kind: 'control';
  type: 'Checkbox' | 'Radio' | 'Drop';
  caption: string;
  /** 1 if it is ticked, or the position of the chosen line. 0 is neither. */
  state: number;
  /** References to the cell that holds the state, and to the lines of a drop-down. Either may be empty. */
  link: string;
  choices: string;
}

/** Something that floats over the cells. */
export interface Drawing {
  from: Marker;
  extent: Marker | Size;
  /** Its place within that extent, in shares of it. Only the members of a group take less than all. */
  share: Rect;
  content: Picture | Chart | Shape | Control;
}
