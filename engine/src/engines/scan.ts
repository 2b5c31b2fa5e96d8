import { inputFile } from '@folio/contract/engine/files';
import type { ScanCalls } from '@folio/contract/engine/scan';
import type { Handlers } from '../page/context';
import { isBlurred } from '../scan/blur';
import { applyFilter } from '../scan/filters';
import { encodeJpeg } from '../scan/photo';
import { straightenPage } from '../scan/straighten';

/** An A4 page at 120 dpi. */
const PREVIEW_PIXELS = 1_400_000;

export const calls: Handlers<ScanCalls> = {
  preview: async ({ page, out }, context) => {
    const { pixels } = await straightenPage(context, page, () => PREVIEW_PIXELS);
    const looksBlurred = isBlurred(pixels);
    applyFilter(pixels, page.filter);
    const jpeg = await encodeJpeg(pixels, { quality: 0.85 });
    return { path: await context.write(out, 'preview.jpg', jpeg), isBlurred: looksBlurred };
  },

  finishPage: async ({ page, ocr, out }, context) => {
    const finished = await (await import('../scan/finish')).finishPage(context, page, ocr);
    const writing = finished.layers.map(async (layer, index) => ({
      ...layer,
      content: inputFile(await context.write(out, `layer-${index}`, layer.content)),
    }));
    return { ...finished, layers: await Promise.all(writing) };
  },

  writePdf: async (params, context) => (await import('../scan/scan-pdf')).writeScanPdf(params, context),
};
