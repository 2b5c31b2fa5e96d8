// Colours are CSS colours like "#1F4E79", and sizes are in points.

export interface Font {
  name: string;
  size: number;
  color: string;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
  script: string;
}

export interface Border {
  /** As the file names it, like "thin" or "mediumDashed". */
  line: string;
  color: string;
}

export const SIDES = ['left', 'right', 'top', 'bottom'] as const;
export type Side = (typeof SIDES)[number];
export type Borders = Partial<Record<Side, Border>>;

/** A format code, or the id of a built-in format, whose code depends on the locale. */
export type NumberFormat = string | number;

export const BUILT_IN = { general: 0, number: 4, percent: 9, date: 14, time: 20, dateAndTime: 22, text: 49 };

export interface CellStyle {
  font: Font;
  fill: string | undefined;
  borders: Borders;
  numberFormat: NumberFormat;
  horizontal: string;
  vertical: string;
  wraps: boolean;
  shrinks: boolean;
  indent: number;
  /** In degrees, anticlockwise. */
  rotation: number;
  /** These two count only while the sheet is protected. */
  isLocked: boolean;
  hidesFormula: boolean;
}

/** What a conditional format or a table style lays over a cell's own style. */
export interface StyleOverlay {
  font?: Partial<Font>;
  fill?: string;
  borders?: Borders;
  numberFormat?: NumberFormat;
}

export interface Styles {
  /** The style that a cell's `style` names. */
  at: (index: number) => CellStyle;
  overlays: StyleOverlay[];
  /** The table styles that the file defines itself, by their name and then by the part of a table. */
  tableStyles: Map<string, Record<string, StyleOverlay | undefined>>;
  /** The font of a run's `properties`. */
  runFont: (properties: string) => Partial<Font>;
  palette: Palette;
}

export interface Palette {
  /** By the index that cells use: light 1, dark 1, light 2, dark 2, six accents and two link colours. */
  theme: string[];
  indexed: string[];
}
