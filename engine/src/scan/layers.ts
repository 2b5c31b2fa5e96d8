import type { FinishedPage, ScanFilter } from '@folio/contract/engine/scan';
import type { Bytes } from '../page/context';
import type { Size } from '../pages/source';
import { findInk, forEachStroke, isBlank, liftBlackPrint, type InkMask } from './ink';
import { encodeJpeg } from './photo';
import type { StraightPage } from './straighten';

export type Layer = FinishedPage<Bytes>['layers'][number];

/** With fewer of the photo's pixels, about 110 dpi on A4, small print needs its greys to be legible. */
const PIXELS_FOR_PURE_BLACK = 1_200_000;

/** An A4 page at 200 dpi, and at 150 dpi for what lies under the black print. */
const PICTURE_PIXELS = 3_900_000;
const UNDERLAY_PIXELS = 2_200_000;

/**
 * The pictures that make up a filtered page, from the bottom up. As a JPEG, sharp text takes five times the
 * room that it does at a bit a pixel. So Auto stores black print as bits, over a JPEG of all the rest.
 */
export async function layersOf({ pixels, photoPixels }: StraightPage, filter: ScanFilter): Promise<Layer[]> {
  const jpeg = async (mostPixels: number, quality: number): Promise<Layer> => {
    const scale = Math.sqrt(Math.min(mostPixels, photoPixels) / (pixels.width * pixels.height));
    return { content: await encodeJpeg(pixels, { quality, scale }) };
  };

  if (filter === 'blackAndWhite') return [stencil(findInk(pixels), pixels)];
  if (filter !== 'auto') return [await jpeg(PICTURE_PIXELS, 0.75)];
  if (photoPixels < PIXELS_FOR_PURE_BLACK) {
    // The fewer pixels there are, the more each one matters and the less it costs.
    return [await jpeg(photoPixels, 0.95 - (0.55 * photoPixels) / PIXELS_FOR_PURE_BLACK)];
  }
  const print = stencil(liftBlackPrint(pixels), pixels);
  return isBlank(pixels) ? [print] : [await jpeg(UNDERLAY_PIXELS, 0.6), print];
}

/** The ink's bits are 0, and each row starts on a new byte. */
function stencil(ink: InkMask, { width, height }: Size): Layer {
  const bytesPerRow = Math.ceil(width / 8);
  const data = new Uint8Array(bytesPerRow * height).fill(0xff);
  forEachStroke(ink, width, (y, start, end) => {
    for (let x = start; x < end; x++) {
      const at = y * bytesPerRow + (x >> 3);
      data[at] = (data[at] ?? 0) ^ (0x80 >> (x & 7));
    }
  });
  return { content: data, stencil: { width, height } };
}
