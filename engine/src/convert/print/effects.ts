// What a canvas can paint and our PDF surface can't is painted as pixels. Rectangles are in the canvas's pixels.
import type { Rect } from '../../pages/source';
import { offscreenContext } from '../../pdf/drawing/pictures';

type Pen = CanvasRenderingContext2D;
type Paint = Pen['fillStyle'];
export type PaintShape = (pen: OffscreenCanvasRenderingContext2D) => void;
export type Painted = (Rect & { pixels: OffscreenCanvasRenderingContext2D; isPhoto?: boolean }) | undefined;

/** A gradient has no more steps than this. */
const GRADIENT_PIXELS = 256;

function onCanvas({ canvas }: Pen, rect: Rect, margin = 0): Rect | undefined {
  const [x, y] = [Math.max(0, Math.floor(rect.x - margin)), Math.max(0, Math.floor(rect.y - margin))];
  const width = Math.min(canvas.width, Math.ceil(rect.x + rect.width + margin)) - x;
  const height = Math.min(canvas.height, Math.ceil(rect.y + rect.height + margin)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** How `paint` looks within `rect`, on at most `maxSide` pixels each way. */
function sample(pen: Pen, paint: Paint, rect: Rect, maxSide: number): OffscreenCanvasRenderingContext2D {
  const [width, height] = [Math.min(maxSide, rect.width), Math.min(maxSide, rect.height)];
  const swatch = offscreenContext(width, height);
  swatch.rect(0, 0, width, height);
  swatch.setTransform(
    new DOMMatrix()
      .scale(width / rect.width, height / rect.height)
      .translate(-rect.x, -rect.y)
      .multiply(pen.getTransform()),
  );
  swatch.fillStyle = paint;
  swatch.fill();
  return swatch;
}

/** The pen's gradient or pattern. */
export function paintPicture(pen: Pen, bounds: Rect): Painted {
  const rect = onCanvas(pen, bounds);
  const isPhoto = pen.fillStyle instanceof CanvasPattern;
  return (
    rect && {
      ...rect,
      isPhoto,
      pixels: sample(pen, pen.fillStyle, rect, isPhoto ? Infinity : GRADIENT_PIXELS),
    }
  );
}

/** Lines and letters are too thin to show a gradient, so they take the colour at their middle. */
export function averageColor(pen: Pen, paint: Paint, bounds: Rect): string {
  if (typeof paint === 'string') return paint;
  const rect = onCanvas(pen, bounds, 1) ?? { x: 0, y: 0, width: 1, height: 1 };
  const [red, green, blue, alpha = 0] = sample(pen, paint, rect, 1).getImageData(0, 0, 1, 1).data;
  return `rgba(${red}, ${green}, ${blue}, ${alpha / 255})`;
}

export function hasShadow(pen: Pen): boolean {
  return (
    (pen.shadowBlur > 0 || pen.shadowOffsetX !== 0 || pen.shadowOffsetY !== 0) &&
    !pen.shadowColor.endsWith(', 0)')
  );
}

/** What `paint` paints, together with the pen's shadow. */
export function withShadow(pen: Pen, bounds: Rect, paint: PaintShape): Painted {
  const rect = onCanvas(pen, bounds, 1.5 * pen.shadowBlur + Math.hypot(pen.shadowOffsetX, pen.shadowOffsetY));
  if (!rect) return undefined;
  const { shadowBlur, shadowColor, shadowOffsetX, shadowOffsetY, fillStyle, globalAlpha } = pen;
  const pixels = offscreenContext(rect.width, rect.height);
  Object.assign(pixels, { shadowBlur, shadowColor, shadowOffsetX, shadowOffsetY, fillStyle, globalAlpha });
  pixels.setTransform(new DOMMatrix().translate(-rect.x, -rect.y).multiply(pen.getTransform()));
  paint(pixels);
  return { ...rect, pixels };
}
