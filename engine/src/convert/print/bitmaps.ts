import { decodeBase64 } from '../../page/base64';
import { createCanvas, discardCanvas, paperOf } from '../../pages/canvas';
import type { Rect, Size } from '../../pages/source';
import { isJpeg } from '../../pdf/drawing/jpeg';
import { jpegPicture, offscreenContext, pictureOf, type Picture } from '../../pdf/drawing/pictures';

export type Bitmap = ImageBitmap | OffscreenCanvas | HTMLCanvasElement | HTMLImageElement;

/** 300 dpi. */
const MAX_PIXELS_PER_POINT = 300 / 72;
const JPEG_QUALITY = 0.92;
const MAX_RECENT_PIXELS = 6_000_000;

/** Turns what a library draws with `drawImage` into pictures for a PDF. */
export class Bitmaps {
  private readonly jpegs = new WeakMap<Bitmap, Picture>();
  private readonly copies = new WeakMap<Bitmap, Map<string, Picture>>();
  private recent: { pixels: Uint32Array; picture: Picture }[] = [];

  async noteDecoded(bitmap: ImageBitmap, file: Blob): Promise<void> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (isJpeg(bytes)) this.jpegs.set(bitmap, jpegPicture(bytes));
  }

  /** A photo stays the file that it was, unless it is cropped: what was cut off must not travel with it. */
  pictureFor(source: Bitmap, part: Rect, onPage: Size): Picture {
    const jpeg = this.jpegs.get(source);
    if (jpeg && part.width > source.width - 1 && part.height > source.height - 1) return jpeg;

    const scale = Math.min(
      1,
      MAX_PIXELS_PER_POINT * Math.sqrt((onPage.width * onPage.height) / (part.width * part.height)),
    );
    const size = { width: Math.ceil(part.width * scale), height: Math.ceil(part.height * scale) };
    const copies = this.copies.get(source) ?? new Map<string, Picture>();
    const key = JSON.stringify([part, size]);
    const copy = copies.get(key) ?? this.pictureOfPixels(copyOf(source, part, size), jpeg !== undefined);
    // A canvas may show something else the next time.
    if (!('getContext' in source)) this.copies.set(source, copies.set(key, copy));
    return copy;
  }

  /** What a slide's master paints comes again on every slide, so pixels that were seen lately give the same picture. */
  pictureOfPixels(pen: OffscreenCanvasRenderingContext2D, isPhoto = false): Picture {
    const { width, height } = pen.canvas;
    const pixels = new Uint32Array(pen.getImageData(0, 0, width, height).data.buffer);
    const seen = this.recent.find((one) => one.picture.width === width && areEqual(one.pixels, pixels));
    const latest = seen ?? {
      pixels,
      picture: isPhoto && pixels.every(isOpaque) ? asJpeg(pen.canvas) : pictureOf(pen.canvas),
    };
    let kept = 0;
    this.recent = [
      latest,
      ...this.recent.filter((one) => one !== latest && (kept += one.pixels.length) < MAX_RECENT_PIXELS),
    ];
    return latest.picture;
  }
}

const isOpaque = (pixel: number): boolean => pixel >= 0xff000000;

function areEqual(a: Uint32Array, b: Uint32Array): boolean {
  return a.length === b.length && a.every((pixel, index) => pixel === b[index]);
}

function copyOf(source: Bitmap, part: Rect, { width, height }: Size): OffscreenCanvasRenderingContext2D {
  const pen = offscreenContext(width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(source, part.x, part.y, part.width, part.height, 0, 0, width, height);
  return pen;
}

/** Drawing can't wait, and only a canvas of the page encodes at once. */
function asJpeg(source: OffscreenCanvas): Picture {
  const canvas = createCanvas(source.width, source.height);
  paperOf(canvas).drawImage(source, 0, 0);
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  discardCanvas(canvas);
  return jpegPicture(decodeBase64(base64));
}

/**
 * The layout library decodes pictures itself and draws only the bitmaps. To learn which file each one came from,
 * the page's decoder is watched for as long as `work` runs. Jobs run one at a time.
 */
export async function withBitmaps(work: (bitmaps: Bitmaps) => Promise<void>): Promise<void> {
  const bitmaps = new Bitmaps();
  const decode = globalThis.createImageBitmap;
  globalThis.createImageBitmap = async (source: ImageBitmapSource, ...options: unknown[]) => {
    const bitmap = (await Reflect.apply(decode, globalThis, [source, ...options])) as ImageBitmap;
    if (source instanceof Blob && options.length <= 1) await bitmaps.noteDecoded(bitmap, source);
    return bitmap;
  };
  try {
    await work(bitmaps);
  } finally {
    globalThis.createImageBitmap = decode;
  }
}
