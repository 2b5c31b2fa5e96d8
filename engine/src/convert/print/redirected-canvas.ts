import { createCanvas } from '../../pages/canvas';
import type { Rect } from '../../pages/source';
import type { PdfCanvas } from '../../pdf/drawing/canvas';
import { multiply, transformRect, type Matrix } from '../../pdf/drawing/matrix';
import { remembering } from '../../remembering';
import type { Bitmap, Bitmaps } from './bitmaps';
import { averageColor, hasShadow, paintPicture, withShadow, type Painted, type PaintShape } from './effects';

const PATH_METHODS = [
  'beginPath',
  'closePath',
  'moveTo',
  'lineTo',
  'bezierCurveTo',
  'quadraticCurveTo',
  'arcTo',
  'rect',
  'roundRect',
  'arc',
  'ellipse',
  'clip',
] as const;

/** The layout library puts a name of its own before each font that we hand it. */
const withoutAlias = remembering((font) => font.replace(/"?ooxml-font-source[\w-]*"?,\s*/g, ''));

/**
 * Lends `draw` a real canvas whose painting goes to a PDF page instead. The canvas itself still keeps the drawing
 * state, measures text and makes gradients, so code that was written for the screen runs on it unchanged.
 */
export async function canvasThatDrawsOn(
  page: PdfCanvas,
  bitmaps: Bitmaps,
  pixelsPerPoint: number,
  draw: (pen: CanvasRenderingContext2D) => void | Promise<void>,
): Promise<void> {
  const canvas = createCanvas(1, 1);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('There is no memory left for a canvas.');
  // Whatever size it is given, it keeps its one pixel. Clearing a page's worth took a tenth of the time.
  Object.defineProperties(canvas, {
    width: { value: 1, writable: true },
    height: { value: 1, writable: true },
  });
  // Setting the language makes a canvas look its font up anew, and the library sets it twice for every word.
  Object.defineProperty(pen, 'lang', { value: '', writable: true });
  new Redirection(pen, page, bitmaps, pixelsPerPoint).install();
  await draw(pen);
}

class Redirection {
  private readonly toPoints: Matrix;
  private readonly toPixels: Matrix;

  constructor(
    private readonly pen: CanvasRenderingContext2D,
    private readonly page: PdfCanvas,
    private readonly bitmaps: Bitmaps,
    pixelsPerPoint: number,
  ) {
    this.toPixels = [pixelsPerPoint, 0, 0, pixelsPerPoint, 0, 0];
    this.toPoints = [1 / pixelsPerPoint, 0, 0, 1 / pixelsPerPoint, 0, 0];
  }

  install(): void {
    const { pen, page } = this;
    for (const method of PATH_METHODS) {
      const onPage: (...operands: never[]) => void = page[method].bind(page);
      pen[method] = (...operands: unknown[]) => {
        this.followTransform();
        onPage(...(operands as never[]));
      };
    }
    for (const method of ['save', 'restore'] as const) {
      const native = pen[method].bind(pen);
      pen[method] = () => {
        native();
        page[method]();
      };
    }
    Object.assign(pen, {
      fill: (rule?: CanvasFillRule) => this.fill(rule),
      fillRect: (x: number, y: number, width: number, height: number) =>
        this.fillRect({ x, y, width, height }),
      stroke: () => this.stroke(page.pathBounds(), () => page.stroke()),
      strokeRect: (x: number, y: number, width: number, height: number) =>
        this.stroke(transformRect(this.followTransform(), { x, y, width, height }), () =>
          page.strokeRect(x, y, width, height),
        ),
      fillText: (text: string, x: number, y: number, maxWidth?: number) =>
        this.fillText(text, x, y, maxWidth),
      // An outline repeats the letters that it goes around, which would then be found and copied twice.
      strokeText: () => {},
      drawImage: (source: Bitmap, ...place: number[]) => this.drawImage(source, place),
    });
  }

  private followTransform(): Matrix {
    const { a, b, c, d, e, f } = this.pen.getTransform();
    const matrix = multiply(this.toPoints, [a, b, c, d, e, f]);
    this.page.setTransform(...matrix);
    return matrix;
  }

  /** Tells whether painting shows at all. On opaque paper, what goes behind it does not. */
  private followBlending(): boolean {
    const { globalAlpha, globalCompositeOperation } = this.pen;
    this.page.globalAlpha = globalAlpha;
    this.page.globalCompositeOperation = globalCompositeOperation === 'multiply' ? 'multiply' : 'source-over';
    return !globalCompositeOperation.startsWith('destination');
  }

  private fill(rule?: CanvasFillRule): void {
    const { pen, page } = this;
    if (!this.followBlending()) return;
    if (hasShadow(pen)) {
      this.castShadow(page.pathBounds(), (shadow) => {
        shadow.setTransform(...this.toPixels);
        shadow.fill(new Path2D(page.svgPath()), rule);
      });
    }
    if (typeof pen.fillStyle !== 'string')
      return this.fillWithPaint(page.pathBounds(), () => page.clip(rule));
    page.fillStyle = pen.fillStyle;
    page.fill(rule);
  }

  private fillRect(rect: Rect): void {
    const { pen, page } = this;
    const { x, y, width, height } = rect;
    if (!this.followBlending()) return;
    const bounds = transformRect(this.followTransform(), rect);
    if (hasShadow(pen)) this.castShadow(bounds, (shadow) => shadow.fillRect(x, y, width, height));
    if (typeof pen.fillStyle !== 'string')
      return this.fillWithPaint(bounds, () => page.clipRect(x, y, width, height));
    page.fillStyle = pen.fillStyle;
    page.fillRect(x, y, width, height);
  }

  /** The outline stays a path. Only the gradient or pattern inside it becomes a picture. */
  private fillWithPaint(bounds: Rect, clip: () => void): void {
    const painted = paintPicture(this.pen, transformRect(this.toPixels, bounds));
    this.page.save();
    clip();
    this.place(painted);
    this.page.restore();
  }

  private castShadow(bounds: Rect, paint: PaintShape): void {
    this.page.save();
    this.page.globalAlpha = 1;
    this.place(withShadow(this.pen, transformRect(this.toPixels, bounds), paint));
    this.page.restore();
  }

  private place(painted: Painted): void {
    if (!painted) return;
    const { pixels, isPhoto, x, y, width, height } = painted;
    this.page.setTransform(...this.toPoints);
    this.page.drawImage(this.bitmaps.pictureOfPixels(pixels, isPhoto), x, y, width, height);
  }

  private stroke(bounds: Rect, strokeOnPage: () => void): void {
    const { pen, page } = this;
    const { lineWidth, lineCap, lineJoin, miterLimit, lineDashOffset } = pen;
    if (!this.followBlending()) return;
    this.followTransform();
    Object.assign(page, { lineWidth, lineCap, lineJoin, miterLimit, lineDashOffset });
    page.setLineDash(pen.getLineDash());
    page.strokeStyle = averageColor(pen, pen.strokeStyle, transformRect(this.toPixels, bounds));
    strokeOnPage();
  }

  /** The layout may have measured with a font of the phone's, so our own is fitted to that width. */
  private fillText(text: string, x: number, y: number, maxWidth = Infinity): void {
    const { pen, page } = this;
    // WebKit's canvas has neither of the last two.
    const { fillStyle, letterSpacing = '0px', fontKerning = 'auto' } = pen;
    if (!this.followBlending()) return;
    const width = Math.min(maxWidth, pen.measureText(text).width);
    const matrix = this.followTransform();
    const bounds = (): Rect => transformRect(multiply(this.toPixels, matrix), { x, y, width, height: -1 });
    page.font = withoutAlias(pen.font);
    page.fontKerning = fontKerning;
    page.letterSpacing = letterSpacing;
    page.textAlign = pen.textAlign;
    page.textBaseline = pen.textBaseline;
    page.direction = pen.direction;
    page.fillStyle = typeof fillStyle === 'string' ? fillStyle : averageColor(pen, fillStyle, bounds());
    page.fitText(text, x, y, width);
  }

  private drawImage(source: Bitmap, place: number[]): void {
    const { pen, page } = this;
    const [x = 0, y = 0, width = source.width, height = source.height] = place.slice(-4);
    const [left = 0, top = 0, partWidth = source.width, partHeight = source.height] = place.slice(0, -4);
    const bounds = transformRect(this.followTransform(), { x, y, width, height });
    if (!this.followBlending() || !(bounds.width * bounds.height * partWidth * partHeight > 0)) return;
    if (hasShadow(pen)) {
      this.castShadow(bounds, (shadow) =>
        shadow.drawImage(source, left, top, partWidth, partHeight, x, y, width, height),
      );
    }
    const part = { x: left, y: top, width: partWidth, height: partHeight };
    page.drawImage(this.bitmaps.pictureFor(source, part, bounds), x, y, width, height);
  }
}
