import type { LinkTarget, PageLink, Rect, Size } from '../../pages/source';
import type { Dict, Stream } from '../file/objects';
import type { Embedder } from './embedder';
import { flip, invert, multiply, transformRect, type Matrix } from './matrix';
import { operands, transformOperator } from './operators';
import type { Picture } from './pictures';
import { ShapeCanvas } from './shape-canvas';
import { shapeLine, sizeOfLine, type LineOptions, type ShapedRun, type TextSize } from './shaping';
import { lineOperators, spacedWidth, type TextStyle } from './text-operators';
import { loadFont, parseFont } from './typeface';

type Box = [x: number, y: number, width: number, height: number];

/** Letters that are any wider look distorted. */
const MAX_STRETCH = 1.15;

/** Draws on a canvas. */
export type Draw = (canvas: PdfCanvas) => void | Promise<void>;

/** What was drawn, as a content stream whose origin is the bottom left corner. */
export interface DrawnContent {
  content: Uint8Array;
  resources: Dict;
  links: PageLink[];
}

/**
 * A subset of `CanvasRenderingContext2D` that writes vector PDF. A unit, and a font's `px`, is a point, and the
 * origin is the top left corner. Colours are CSS strings: there are no gradients, patterns or shadows.
 */
export class PdfCanvas extends ShapeCanvas {
  private readonly links: PageLink[] = [];
  private readonly textByFont = new Map<string, string>();

  private constructor(
    private readonly embedder: Embedder,
    readonly size: Size,
  ) {
    super();
    this.operators.push(`q ${transformOperator(flip(size.height))}`);
  }

  static async record(embedder: Embedder, size: Size, draw: Draw): Promise<DrawnContent> {
    const canvas = new PdfCanvas(embedder, size);
    await draw(canvas);
    while (canvas.savedStates.length > 0) canvas.restore();
    await Promise.all(Array.from(canvas.textByFont, ([font, text]) => loadFont(embedder.assets, font, text)));
    const operators = canvas.operators.map((operator) =>
      typeof operator === 'string' ? operator : operator(),
    );
    const content = new TextEncoder().encode(`${operators.join('\n')}\nQ`);
    return { content, resources: canvas.resources.dictionary, links: canvas.links };
  }

  /** Loads the current font, with the fallbacks that `text` needs, so that `measureText` can be used. */
  loadFont(text = ''): Promise<void> {
    return loadFont(this.embedder.assets, this.font, text);
  }

  measureText(text: string): TextSize {
    const style = this.textStyle('fill');
    return sizeOf(shapeLine(text, style.face, this.lineOptions()), style);
  }

  fillText(text: string, x: number, y: number, maxWidth?: number): void {
    this.addText(text, 'fill', this.anchoredAt(x, y, maxWidth));
  }

  /** Squeezes or stretches text to the width that it was laid out with. */
  fitText(text: string, x: number, y: number, width: number): void {
    this.addText(text, 'fill', this.anchoredAt(x, y, width, MAX_STRETCH));
  }

  strokeText(text: string, x: number, y: number, maxWidth?: number): void {
    this.addText(text, 'stroke', this.anchoredAt(x, y, maxWidth));
  }

  /** Text that can be found and selected but not seen, stretched over the box where a picture shows it. */
  invisibleText(text: string, { x, y, width, height }: Rect): void {
    const { font } = this;
    this.font = `${operands(height)}px sans-serif`;
    this.addText(text, 'invisible', (size) => [
      width / size.width,
      0,
      0,
      1,
      x,
      y + height * shareAboveBaseline(size),
    ]);
    this.font = font;
  }

  /** Takes a corner, a box, or the picture's part and then its box, as a canvas does. */
  drawImage(picture: Picture, ...place: [x: number, y: number] | Box | [...Box, ...Box]): void {
    const [x = 0, y = 0, width = picture.width, height = picture.height] = place.slice(-4);
    const [left, top, partWidth, partHeight] =
      place.length === 8 ? place : [0, 0, picture.width, picture.height];
    const [scaleX, scaleY] = [width / partWidth, height / partHeight];
    const whole: Matrix = [
      picture.width * scaleX,
      0,
      0,
      picture.height * scaleY,
      x - left * scaleX,
      y - top * scaleY,
    ];
    const clip = place.length === 8 ? `${operands(x, y, width, height)} re W n ` : '';
    this.addObject(this.embedder.image(picture), multiply(whole, picture.upright), clip);
  }

  /** Draws a form XObject. `place` leads from the form's coordinates to the canvas's. */
  drawForm(form: Stream, place: Matrix): void {
    this.addObject(form, place);
  }

  /** Makes a box lead to an address, or to a place in the same document. */
  link(box: Rect, target: LinkTarget): void {
    this.links.push({ ...transformRect(this.matrix, box), target });
  }

  private addObject(object: Stream, place: Matrix, clip = ''): void {
    if (!invert(multiply(this.matrix, place))) return;
    const name = this.resources.nameOf('XObject', object);
    const placing = `${transformOperator(this.matrix)} ${clip}${transformOperator(place)}`;
    this.operators.push(`q ${this.blendOperator()}${placing} ${name} Do Q`);
  }

  private textStyle(mode: TextStyle['mode']): TextStyle {
    const { face, size } = parseFont(this.font);
    const color = mode === 'stroke' ? this.strokeStyle : this.fillStyle;
    return { face, size, mode, color, spacing: parseFloat(this.letterSpacing) / size || 0 };
  }

  private lineOptions(): LineOptions {
    const { direction, fontKerning } = this;
    return { direction: direction === 'inherit' ? undefined : direction, isKerned: fontKerning !== 'none' };
  }

  private anchoredAt(x: number, y: number, maxWidth = Infinity, stretch = 1): (size: TextSize) => Matrix {
    const { textAlign, textBaseline, direction } = this;
    const em = parseFont(this.font).size;
    const start = direction === 'rtl' ? 1 : 0;
    const shareBefore = { left: 0, center: 0.5, right: 1, start, end: 1 - start }[textAlign];
    return (size) => {
      const width = Math.min(size.width * stretch, maxWidth);
      const top = shareAboveBaseline(size);
      const drop = {
        alphabetic: 0,
        top,
        hanging: 0.8 * top,
        middle: top - 0.5,
        bottom: top - 1,
        ideographic: top - 1,
      };
      return [width / size.width || 1, 0, 0, 1, x - shareBefore * width, y + em * drop[textBaseline]];
    };
  }

  private addText(text: string, mode: TextStyle['mode'], place: (size: TextSize) => Matrix): void {
    const { font, matrix, embedder, resources } = this;
    const style = this.textStyle(mode);
    if (text === '' || style.size === 0) return;
    const options = this.lineOptions();
    const paint = `${this.colorOperators(style.color)}${mode === 'stroke' ? ` ${this.penOperators()}` : ''}`;
    this.textByFont.set(font, `${this.textByFont.get(font) ?? ''} ${text}`);
    this.operators.push(() => {
      const runs = shapeLine(text, style.face, options);
      const onPage = multiply(matrix, place(sizeOf(runs, style)));
      if (!invert(onPage)) return '';
      return `q ${transformOperator(onPage)} ${paint} ${lineOperators(runs, style, { embedder, resources })}Q`;
    });
  }
}

function sizeOf(runs: ShapedRun[], style: TextStyle): TextSize {
  const ems = runs.reduce((sum, run) => sum + spacedWidth(run, style.spacing), 0);
  return sizeOfLine(ems, style);
}

function shareAboveBaseline({ fontBoundingBoxAscent, fontBoundingBoxDescent }: TextSize): number {
  return fontBoundingBoxAscent / (fontBoundingBoxAscent + fontBoundingBoxDescent);
}
