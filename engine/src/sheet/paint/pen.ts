import { substituteFor } from '../../fonts/catalogue';
import type { Rect } from '../../pages/source';
import type { Font } from '../model/style';

/** All that painting cells needs of a canvas, so that a surface which writes PDF can take its place. */
export interface Pen extends Pick<
  CanvasRenderingContext2D,
  | 'save'
  | 'restore'
  | 'translate'
  | 'rotate'
  | 'scale'
  | 'beginPath'
  | 'rect'
  | 'moveTo'
  | 'lineTo'
  | 'ellipse'
  | 'setLineDash'
  | 'fillRect'
  | 'fillText'
  | 'fillStyle'
  | 'strokeStyle'
  | 'lineWidth'
  | 'font'
> {
  clip: () => void;
  fill: () => void;
  stroke: () => void;
  measureText: (text: string) => { width: number };
}

/** The width of a text, in points. */
export type Measure = (text: string, font: Font) => number;

const cssFonts = new WeakMap<Font, string>();

/** One unit of the pen is a point. */
export function cssFont(font: Font): string {
  const known = cssFonts.get(font);
  if (known) return known;
  const size = font.script === 'baseline' ? font.size : font.size * 0.67;
  const css = `${font.italic ? 'italic ' : ''}${font.bold ? 'bold ' : ''}${size}px "${substituteFor(font.name)}", sans-serif`;
  cssFonts.set(font, css);
  return css;
}

export function measureWith(pen: Pick<Pen, 'font' | 'measureText'>): Measure {
  return (text, font) => {
    pen.font = cssFont(font);
    return pen.measureText(text).width;
  };
}

/** Adds up the widths of single characters, which is a little generous and quick enough for a whole sheet. */
export function roughMeasure(measure: Measure): Measure {
  const widthsByFont = new Map<string, Map<string, number>>();
  return (text, font) => {
    const widths = widthsByFont.get(cssFont(font)) ?? new Map<string, number>();
    widthsByFont.set(cssFont(font), widths);
    let total = 0;
    for (const character of text) {
      if (!widths.has(character)) widths.set(character, measure(character, font));
      total += widths.get(character) ?? 0;
    }
    return total;
  };
}

export function clipped(pen: Pen, { x, y, width, height }: Rect, paint: () => void): void {
  pen.save();
  pen.beginPath();
  pen.rect(x, y, width, height);
  pen.clip();
  paint();
  pen.restore();
}

/** From now on, left and right change places within these edges. */
export function mirror(pen: Pen, { x, width }: Pick<Rect, 'x' | 'width'>): void {
  pen.translate(2 * x + width, 0);
  pen.scale(-1, 1);
}

export function fillRect(pen: Pen, { x, y, width, height }: Rect, color: string): void {
  pen.fillStyle = color;
  pen.fillRect(x, y, width, height);
}

/** A negative margin makes it larger. */
export function inset({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x + margin, y: y + margin, width: width - 2 * margin, height: height - 2 * margin };
}
