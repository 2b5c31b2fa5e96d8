import type { Bytes } from '../../page/context';
import { decodeImage } from '../../pages/image';
import type { Size } from '../../pages/source';
import { Stream, type PdfValue } from '../file/objects';
import { isJpeg, readJpeg } from './jpeg';
import type { Matrix } from './matrix';

/** What `drawImage` draws, with its upright size in pixels. A document holds it once, however often it is drawn. */
export interface Picture extends Size {
  /** From PDF's image space to the upright picture as a unit square, with y pointing down. */
  upright: Matrix;
  createImage: () => Stream;
}

/** Rows from the top, each starting on a new byte. In `bilevel` a pixel is a bit, highest first, and 1 is white. */
export interface Pixels extends Size {
  format: 'bilevel' | 'grey' | 'rgb';
  data: Uint8Array;
  /** A byte for each pixel, where 255 is opaque. */
  alpha?: Uint8Array;
}

const AS_STORED: Matrix = [1, 0, 0, -1, 0, 1];

const EXIF_ORIENTATIONS: Record<number, Matrix> = {
  2: [-1, 0, 0, -1, 1, 1],
  3: [-1, 0, 0, 1, 1, 0],
  4: [1, 0, 0, 1, 0, 0],
  5: [0, 1, -1, 0, 1, 0],
  6: [0, 1, 1, 0, 0, 0],
  7: [0, -1, 1, 0, 0, 1],
  8: [0, -1, -1, 0, 1, 1],
};

const COLOR_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };

/** Pixels are read in strips, because iOS blanks a large canvas. */
const STRIP_PIXELS = 4_000_000;

function image(
  data: Uint8Array,
  { width, height }: Size,
  entries: Record<string, PdfValue | undefined>,
): Stream {
  return new Stream(data, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ...entries,
  });
}

/** A JPEG with its pixels as they are, turned as its EXIF data asks, and without that data. */
export function jpegPicture(file: Uint8Array): Picture {
  const jpeg = readJpeg(file);
  const upright = EXIF_ORIENTATIONS[jpeg.orientation] ?? AS_STORED;
  const isOnItsSide = upright[0] === 0;
  return {
    width: isOnItsSide ? jpeg.height : jpeg.width,
    height: isOnItsSide ? jpeg.width : jpeg.height,
    upright,
    createImage: () =>
      image(jpeg.bytes, jpeg, {
        Filter: 'DCTDecode',
        ColorSpace: COLOR_SPACES[jpeg.components],
        Decode: jpeg.components === 4 && jpeg.isFromAdobe ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
      }),
  };
}

/** Pixels that are stored without loss. */
export function rawPicture(pixels: Pixels): Picture {
  const { width, height, format, data, alpha } = pixels;
  return {
    width,
    height,
    upright: AS_STORED,
    createImage: () =>
      image(data, pixels, {
        ColorSpace: format === 'rgb' ? 'DeviceRGB' : 'DeviceGray',
        BitsPerComponent: format === 'bilevel' ? 1 : 8,
        SMask: alpha && image(alpha, pixels, { ColorSpace: 'DeviceGray' }),
      }),
  };
}

export function offscreenContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('There is no memory left for a canvas.');
  return context;
}

/** What a bitmap or a canvas shows now, without loss and with its transparency. */
export function pictureOf(source: ImageBitmap | OffscreenCanvas | HTMLCanvasElement): Picture {
  const { width, height } = source;
  const data = new Uint8Array(3 * width * height);
  const alpha = new Uint8Array(width * height);
  const rows = Math.min(height, Math.ceil(STRIP_PIXELS / width));
  const strip = offscreenContext(width, rows);
  for (let top = 0; top < height; top += rows) {
    strip.clearRect(0, 0, width, rows);
    strip.drawImage(source, 0, -top);
    const rgba = strip.getImageData(0, 0, width, Math.min(rows, height - top)).data;
    for (let from = 0, pixel = top * width; from < rgba.length; from += 4, pixel++) {
      data[3 * pixel] = rgba[from] ?? 0;
      data[3 * pixel + 1] = rgba[from + 1] ?? 0;
      data[3 * pixel + 2] = rgba[from + 2] ?? 0;
      alpha[pixel] = rgba[from + 3] ?? 0;
    }
  }
  const isOpaque = alpha.every((opacity) => opacity === 255);
  return rawPicture({ width, height, format: 'rgb', data, alpha: isOpaque ? undefined : alpha });
}

/** The picture in a JPEG, PNG, GIF, WebP or BMP file. */
export async function filePicture(file: Bytes): Promise<Picture> {
  if (isJpeg(file)) return jpegPicture(file);
  const bitmap = await decodeImage(file);
  try {
    return pictureOf(bitmap);
  } finally {
    bitmap.close();
  }
}
