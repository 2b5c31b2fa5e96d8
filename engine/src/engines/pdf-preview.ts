import type { PagePicture, PdfPreviewCalls } from '@folio/contract/engine/pdf-preview';
import { installFont } from '../fonts/load';
import type { Handlers } from '../page/context';
import { createCanvas, discardCanvas, drawWholePage, paperOf } from '../pages/canvas';
import { withPages } from '../pages/open';
import { cautionsOf } from '../pdf/tools/cautions';
import { drawWatermark, WATERMARK_FACE } from '../pdf/tools/watermark-look';

const WATERMARK_PREVIEW_PX = 720;

function dataUriOf(canvas: HTMLCanvasElement, type: 'image/jpeg' | 'image/png'): string {
  const uri = canvas.toDataURL(type, 0.8);
  discardCanvas(canvas);
  return uri;
}

export const calls: Handlers<PdfPreviewCalls> = {
  cautions: ({ file }, context) => cautionsOf(context, file),

  pagePictures: ({ file, first, count, widthPx }, context) =>
    withPages(context, file, async (pages) => {
      const pictures: PagePicture[] = [];
      for (let index = first - 1; index < pages.pageCount && pictures.length < count; index++) {
        context.signal.throwIfAborted();
        const canvas = await drawWholePage(pages, index, widthPx);
        pictures.push({ aspectRatio: canvas.width / canvas.height, uri: dataUriOf(canvas, 'image/jpeg') });
        await pages.release?.(index);
      }
      return pictures;
    }),

  watermarkPicture: async ({ aspectRatio, ...watermark }, { assets }) => {
    await installFont(assets, WATERMARK_FACE);
    const height = WATERMARK_PREVIEW_PX / Math.max(1, aspectRatio);
    const canvas = createCanvas(height * aspectRatio, height);
    const pen = paperOf(canvas);
    pen.clearRect(0, 0, canvas.width, canvas.height);
    drawWatermark(pen, canvas, watermark);
    return dataUriOf(canvas, 'image/png');
  },
};
