import type { DocumentFile } from '@folio/contract/engine/files';
import { Util, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { CallContext } from '../page/context';
import { nextTask } from '../page/next-task';
import { createCanvas } from '../pages/canvas';
import type { PageSource, Region, TextRun } from '../pages/source';
import { pdfBookmarks, pdfLinks } from './navigation';
import { openPdf } from './open';
import { pdfPageAt } from './page-at';

export async function openPdfPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  return pdfPages(await openPdf(context, file));
}

export function pdfPages(pdf: PDFDocumentProxy): PageSource {
  const pageAt = (index: number): Promise<PDFPageProxy> => pdfPageAt(pdf, index);
  return {
    pageCount: pdf.numPages,
    size: async (index) => {
      const { width, height } = (await pageAt(index)).getViewport({ scale: 1 });
      return { width, height };
    },
    draw: async (index, region, signal) => drawPage(await pageAt(index), region, signal),
    text: async (index) => textRuns(await pageAt(index)),
    links: async (index) => pdfLinks(pdf, await pageAt(index)),
    bookmarks: () => pdfBookmarks(pdf),
    release: async (index) => void (await pageAt(index)).cleanup(),
    close: () => pdf.loadingTask.destroy(),
  };
}

async function drawPage(
  page: PDFPageProxy,
  region: Region,
  signal?: AbortSignal,
): Promise<HTMLCanvasElement> {
  signal?.throwIfAborted();
  const canvas = createCanvas(region.width * region.scale, region.height * region.scale);
  const viewport = page.getViewport({
    scale: region.scale,
    offsetX: -region.x * region.scale,
    offsetY: -region.y * region.scale,
  });
  const task = page.render({ canvas, viewport });
  // Our patch stops pdf.js from waiting for animation frames, of which a covered WebView may get few or none.
  task.onContinue = (goOn: () => void) => nextTask().then(goOn);
  const cancel = (): void => task.cancel();
  signal?.addEventListener('abort', cancel);
  await task.promise.finally(() => signal?.removeEventListener('abort', cancel));
  return canvas;
}

/** How much of a line's height lies above its baseline. */
const ASCENT = 0.82;

async function textRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .map((item) => {
      const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = Util.transform(
        viewport.transform,
        item.transform,
      ) as number[];
      const angle = Math.atan2(b, a);
      const height = Math.hypot(c, d);
      return {
        text: item.str,
        x: x + ASCENT * height * Math.sin(angle),
        y: y - ASCENT * height * Math.cos(angle),
        width: item.width * page.userUnit,
        height,
        angle,
        endsLine: item.hasEOL,
      };
    });
}
