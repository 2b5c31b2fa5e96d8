import { clamp } from '@folio/contract/clamp';
import type { RecognizedLine } from '@folio/contract/engine/recognition';
import type { FinishedPage, PhotographedPage } from '@folio/contract/engine/scan';
import { hasCode } from '@folio/contract/errors';
import type { Bytes, CallContext } from '../page/context';
import { applyFilter } from './filters';
import { layersOf } from './layers';
import { encodeJpeg } from './photo';
import { recognizeJpeg } from './recognize';
import { straightenPage, type StraightPage } from './straighten';

/** An A4 page at 150 and at 240 dpi. */
const LEAST_PIXELS = 2_200_000;
const MOST_PIXELS = 5_600_000;

/** A page that is small in its photo is enlarged, which smooths its letters and helps recognition. */
const pixelsFor = (photoPixels: number): number => clamp(3 * photoPixels, LEAST_PIXELS, MOST_PIXELS);

export async function finishPage(
  context: CallContext,
  photographed: PhotographedPage,
  ocr: boolean,
): Promise<FinishedPage<Bytes>> {
  const page = await straightenPage(context, photographed, pixelsFor);
  applyFilter(page.pixels, photographed.filter);
  const lines = ocr ? await tryToRead(context, page) : undefined;
  return { size: page.size, lines, layers: await layersOf(page, photographed.filter) };
}

/** Gives nothing if recognition fails, which must not cost the user the scan. */
async function tryToRead(
  context: CallContext,
  { pixels, size }: StraightPage,
): Promise<RecognizedLine[] | undefined> {
  try {
    return await recognizeJpeg(
      context,
      await encodeJpeg(pixels, { quality: 0.85 }),
      size.width / pixels.width,
    );
  } catch (error) {
    if (hasCode(error, 'recognitionFailed')) return undefined;
    throw error;
  }
}
