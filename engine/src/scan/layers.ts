import type { ScanFilter } from '@folio/contract/engine/scan';
import type { Size } from '../pages/source';
import { jpegPicture, rawPicture, type Picture } from '../pdf/drawing/pictures';
import { findInk, forEachStroke, isBlank, liftBlackPrint, type InkMask } from './ink';
import { encodeJpeg } from './photo';
import type { StraightPage } from './straighten';

/** With fewer of the photo's pixels, about 110 dpi on A4, small print needs its greys to be legible. */
const PIXELS_FOR_PURE_BLACK = 1_200_000;

/** An A4 page at 200 dpi, and at 150 dpi for what lies under the black print. */
const PICTURE_PIXELS = 3_900_000;
const UNDERLAY_PIXELS = 2_200_000;

/**
 * The pictures that make up a filtered page, from the bottom up. As a JPEG, sharp text takes five times the
 * room that it does at a bit a pixel. So Auto stores black print as bits, over a JPEG of all the rest.
 */
export async function layersOf(
  { pixels, photoPixels }: StraightPage,
  filter: ScanFilter,
): Promise<Picture[]> {
  const jpeg = async (mostPixels: number, quality: number): Promise<Picture> => {
    const scale = Math.sqrt(Math.min(mostPixels, photoPixels) / (pixels.width * pixels.height));
    return jpegPicture(await encodeJpeg(pixels, { quality, scale }));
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

/** A picture that paints its ink black and leaves the rest as it is (ISO 32000, 8.9.6.2). */
function stencil(ink: InkMask, { width, height }: Size): Picture {
  const bytesPerRow = Math.ceil(width / 8);
  const data = new Uint8Array(bytesPerRow * height).fill(0xff);
  forEachStroke(ink, width, (y, start, end) => {
    for (let x = start; x < end; x++) {
      const at = y * bytesPerRow + (x >> 3);
      data[at] = (data[at] ?? 0) ^ (0x80 >> (x & 7));
    }
  });
  const picture = rawPicture({ width, height, format: 'bilevel', data });
  return {
    ...picture,
    createImage: () => picture.createImage().assign({ ImageMask: true, ColorSpace: undefined }),
  };
}
