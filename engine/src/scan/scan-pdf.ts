import { clamp } from '@folio/contract/clamp';
import type { RecognizedLine } from '@folio/contract/engine/recognition';
import type { ScanCalls } from '@folio/contract/engine/scan';
import { hasCode } from '@folio/contract/errors';
import type { CallContext, Handlers } from '../page/context';
import { writeNewPdf } from '../pdf/drawing/new-pdf';
import { applyFilter } from './filters';
import { layersOf } from './layers';
import { encodeJpeg } from './photo';
import { recognizeJpeg } from './recognize';
import { straightenPage, type StraightPage } from './straighten';
import { drawTextLayer } from './text-layer';

/** An A4 page at 150 and at 240 dpi. */
const LEAST_PIXELS = 2_200_000;
const MOST_PIXELS = 5_600_000;

/** A page that is small in its photo is enlarged, which smooths its letters and helps recognition. */
const pixelsFor = (photoPixels: number): number => clamp(3 * photoPixels, LEAST_PIXELS, MOST_PIXELS);

/** Holds one page at a time, however many there are. */
export const writeScanPdf: Handlers<ScanCalls>['writePdf'] = async ({ pages, ocr, out }, context) => {
  let unreadPages = 0;
  const written = await writeNewPdf(context, out, {}, async (addPage) => {
    for (const [index, photographed] of pages.entries()) {
      context.progress(index, pages.length);
      const page = await straightenPage(context, photographed, pixelsFor);
      applyFilter(page.pixels, photographed.filter);
      const lines = ocr ? await tryToRead(context, page) : [];
      if (!lines) unreadPages++;
      const layers = await layersOf(page, photographed.filter);
      await addPage(page.size, (canvas) => {
        for (const layer of layers) canvas.drawImage(layer, 0, 0, page.size.width, page.size.height);
        drawTextLayer(canvas, lines ?? []);
      });
    }
  });
  return { ...written, unreadPages };
};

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
