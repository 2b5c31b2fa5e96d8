import type { Rect } from '../../pages/source';
import type { Conventions } from '../locale/locale';
import type { Address } from '../model/address';
import type { Chart, Control, Picture } from '../model/drawing';
import type { Sheet } from '../model/sheet';
import type { CellStyle, Styles } from '../model/style';
import type { SheetLayout } from './layout';

/** A cell's style with its table's style and its conditional formats. */
export interface Look extends CellStyle {
  /** From where to where it runs, in shares of the cell's width. */
  bar?: { from: number; to: number; color: string };
  icon?: { glyph: string; color: string };
  hidesValue?: boolean;
}

/** A sheet, ready to be painted. It is good until the next edit. */
export interface Scene {
  sheet: Sheet;
  styles: Styles;
  conventions: Conventions;
  layout: SheetLayout;
  lookAt: (at: Address) => Look;
  controlText: (control: Control) => string;
}

export interface PaintOptions {
  gridLines: boolean;
  /** The thinnest line that the surface can show, in points. */
  hairline: number;
  /** Draws a whole picture or chart into a rectangle. Each surface has its own kind of image. */
  paintImage: (image: Picture | Chart, rect: Rect) => void;
}
