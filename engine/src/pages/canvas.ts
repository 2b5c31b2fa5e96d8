import { decodeBase64 } from '../page/base64';
import type { Bytes } from '../page/context';
import type { PageSource, Region, Size } from './source';

/** iOS blanks a canvas above 16.7 million pixels. */
const MAX_CANVAS_PIXELS = 16_000_000;

export function createCanvas(width: number, height: number): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  return canvas;
}

/** WebKit keeps a canvas's memory until it is collected, unless its size is set to nothing. */
export function discardCanvas(canvas: HTMLCanvasElement | undefined): void {
  if (!canvas) return;
  canvas.remove();
  canvas.width = 0;
  canvas.height = 0;
}

/** The canvas's context, with the canvas filled white. */
export function paperOf(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no memory left for a canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}

/** `scale`, or less where a page of this size would otherwise take more than `maxPixels`. */
export function scaleThatFits(size: Size, scale: number, maxPixels = MAX_CANVAS_PIXELS): number {
  return Math.min(scale, Math.sqrt(maxPixels / (size.width * size.height)));
}

/** Cuts a region out of a picture of a whole page. */
export function cutOut(
  picture: HTMLCanvasElement | ImageBitmap,
  page: Size,
  region: Region,
): HTMLCanvasElement {
  const { x, y, width, height, scale } = region;
  const canvas = createCanvas(width * scale, height * scale);
  const context = paperOf(canvas);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, -x * scale, -y * scale, page.width * scale, page.height * scale);
  return canvas;
}

export async function drawWholePage(
  source: PageSource,
  index: number,
  widthPx: number,
): Promise<HTMLCanvasElement> {
  const size = await source.size(index);
  return source.draw(index, { x: 0, y: 0, ...size, scale: scaleThatFits(size, widthPx / size.width) });
}

/** Encodes a canvas and gives its memory back. */
export function encodeCanvas(
  canvas: HTMLCanvasElement,
  type: 'image/png' | 'image/jpeg',
  quality = 0.85,
): Promise<Bytes> {
  // `toBlob` waits for the page to be idle, which can take seconds in a WebView that draws nothing.
  const dataUri = canvas.toDataURL(type, quality);
  discardCanvas(canvas);
  return Promise.resolve(decodeBase64(dataUri.slice(dataUri.indexOf(',') + 1)));
}
