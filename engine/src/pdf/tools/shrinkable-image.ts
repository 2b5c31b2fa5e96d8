import type { Assets } from '../../page/context';
import { scaleThatFits } from '../../pages/canvas';
import { wholePixels } from '../../scan/page-size';
import { scaledJpegOf } from '../../scan/photo';
import { deflate } from '../file/deflate';
import { Stream } from '../file/objects';
import type { Quality } from './best-quality';
import { componentsOf, decodePdfImage, isPlainJpeg } from './image-pixels';

const POINTS_PER_INCH = 72;
const SMALLEST_WORTH_SHRINKING_BYTES = 4000;

/** Small pictures are logos, signatures and QR codes, which need the pixels that they have. */
const FEWEST_PIXELS_ACROSS = 400;

/** Black-and-white scans are smaller than any JPEG, and some kinds of transparency need the exact pixels. */
export function canShrink(image: Stream): boolean {
  const needsExactPixels =
    Array.isArray(image.get('Mask')) || image.dict('SMask')?.get('Matte') || image.get('SMaskInData');
  const isBilevel = image.get('ImageMask') === true || image.number('BitsPerComponent') === 1;
  return !needsExactPixels && !isBilevel && image.data.length >= SMALLEST_WORTH_SHRINKING_BYTES;
}

/** An image of a PDF, for which smaller versions can be tried. */
export class ShrinkableImage {
  private readonly original: Stream;

  static async of(assets: Assets, image: Stream, pixelSizePoints: number): Promise<ShrinkableImage> {
    // Saving would compress it anyway, and that is the size to beat.
    if (!image.get('Filter'))
      image.assign({ Filter: 'FlateDecode', DecodeParms: undefined }).data = await deflate(image.data);
    return new ShrinkableImage(assets, image, pixelSizePoints);
  }

  private constructor(
    private readonly assets: Assets,
    private readonly image: Stream,
    private readonly pixelSizePoints: number,
  ) {
    this.original = new Stream(image.data, Object.fromEntries(image.entries));
  }

  get originalBytes(): number {
    return this.original.data.length;
  }

  /** The image as a JPEG of this quality, or as it was if that is smaller or it can't be decoded. */
  async versionAt(quality: Quality): Promise<Stream> {
    const { original } = this;
    const bitmap = await decodePdfImage(this.assets, original);
    if (!bitmap) return original;
    const wanted = (quality.dotsPerInch * this.pixelSizePoints) / POINTS_PER_INCH;
    const least = FEWEST_PIXELS_ACROSS / Math.max(bitmap.width, bitmap.height);
    const scale = scaleThatFits(bitmap, Math.min(1, Math.max(wanted, least)));
    const { width, height } = wholePixels(bitmap, scale);
    const jpeg = await scaledJpegOf(bitmap, scale, quality.jpeg);
    if (jpeg.length >= original.data.length) return original;

    const hasSameColors = isPlainJpeg(original) && componentsOf(original) === 3;
    return new Stream(jpeg, {
      ...Object.fromEntries(original.entries),
      Width: width,
      Height: height,
      BitsPerComponent: 8,
      Filter: 'DCTDecode',
      DecodeParms: undefined,
      Decode: undefined,
      ColorSpace: hasSameColors ? original.get('ColorSpace') : 'DeviceRGB',
    });
  }

  /** Puts a version into the document. */
  use(version: Stream): void {
    this.image.entries.clear();
    this.image.assign(Object.fromEntries(version.entries)).data = version.data;
  }
}
