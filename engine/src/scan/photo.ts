// Between files and pixels. It uses only offscreen canvases, so it runs in workers too.
import type { Bytes } from '../page/context';
import { decodeImage } from '../pages/image';
import type { Rect } from '../pages/source';
import { offscreenContext } from '../pdf/drawing/pictures';
import { wholePixels } from './page-size';
import type { Pixels } from './plane';

/** Lends `work` the decoded, upright photo, which takes 48 MB at 12 megapixels. */
export async function withPhoto<T>(file: Bytes, work: (photo: ImageBitmap) => T | Promise<T>): Promise<T> {
  const photo = await decodeImage(file);
  try {
    return await work(photo);
  } finally {
    photo.close();
  }
}

/** A part of a photo, scaled, and on white where it is transparent. */
export function pixelsOf(photo: ImageBitmap, part: Rect, scale: number): Pixels {
  const pen = drawScaled(photo, part, scale);
  const pixels = pen.getImageData(0, 0, pen.canvas.width, pen.canvas.height);
  release(pen);
  return pixels;
}

export function encodeJpeg(
  { data, width, height }: Pixels,
  { quality, scale = 1 }: { quality: number; scale?: number },
): Promise<Bytes> {
  const whole = offscreenContext(width, height);
  whole.putImageData(new ImageData(data, width, height), 0, 0);
  if (scale >= 1) return takeJpeg(whole, quality);
  const scaled = drawScaled(whole.canvas, { x: 0, y: 0, width, height }, scale);
  release(whole);
  return takeJpeg(scaled, quality);
}

/** Its size is `wholePixels(photo, scale)`. The photo is closed, so that its memory is free while encoding. */
export function scaledJpegOf(photo: ImageBitmap, scale: number, quality: number): Promise<Bytes> {
  const scaled = drawScaled(photo, { x: 0, y: 0, width: photo.width, height: photo.height }, scale);
  photo.close();
  return takeJpeg(scaled, quality);
}

async function takeJpeg(pen: OffscreenCanvasRenderingContext2D, quality: number): Promise<Bytes> {
  const jpeg = await pen.canvas.convertToBlob({ type: 'image/jpeg', quality });
  release(pen);
  return new Uint8Array(await jpeg.arrayBuffer());
}

function drawScaled(
  source: ImageBitmap | OffscreenCanvas,
  part: Rect,
  scale: number,
): OffscreenCanvasRenderingContext2D {
  const { width, height } = wholePixels(part, scale);
  const pen = offscreenContext(width, height);
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  // Down to half the size, plain interpolation skips no pixel, and it is several times faster.
  pen.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  pen.drawImage(source, part.x, part.y, part.width, part.height, 0, 0, width, height);
  return pen;
}

/** A canvas keeps its memory until it is collected, unless its size is set to nothing. */
function release({ canvas }: OffscreenCanvasRenderingContext2D): void {
  canvas.width = 0;
  canvas.height = 0;
}
