import { recognizeText, type RecognizedLine } from '@folio/contract/engine/recognition';
import { encodeBase64 } from '../page/base64';
import type { Bytes, CallContext } from '../page/context';
import { drawWholePage, encodeCanvas } from '../pages/canvas';
import type { PageSource } from '../pages/source';

/** An A4 page at 240 dpi, which is enough for small print. */
export const PIXELS_TO_READ = 5_600_000;

/**
 * Has the platform read a page of a PDF, or a picture. The boxes are in the units of `pages.size`, from the
 * page's top left corner. It draws on a canvas, so it runs on the page and not in a worker.
 */
export async function recognizePage(
  context: CallContext,
  pages: PageSource,
  index: number,
): Promise<RecognizedLine[]> {
  const { width, height } = await pages.size(index);
  const canvas = await drawWholePage(pages, index, Math.sqrt((PIXELS_TO_READ * width) / height));
  const unitsPerPixel = width / canvas.width;
  return recognizeJpeg(context, await encodeCanvas(canvas, 'image/jpeg', 0.9), unitsPerPixel);
}

/** Has the platform read an upright JPEG, and scales the boxes. Every line has words, and no word is blank. */
export async function recognizeJpeg(
  context: CallContext,
  jpeg: Bytes,
  scale: number,
): Promise<RecognizedLine[]> {
  const lines = await context.ask(recognizeText, { jpeg: encodeBase64(jpeg) });
  return lines
    .map(({ words }) => ({
      words: words
        .filter(({ text }) => text.trim() !== '')
        .map(({ text, box: { x, y, width, height } }) => ({
          text: text.trim().normalize('NFC'),
          box: { x: x * scale, y: y * scale, width: width * scale, height: height * scale },
        })),
    }))
    .filter(({ words }) => words.length > 0);
}
