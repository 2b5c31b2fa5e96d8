import { withEmbedder } from '../drawing/embedder';
import { drawForm, layOverPage } from '../drawing/over-page';
import { pageSpace } from '../drawing/page-space';
import { loadFont } from '../drawing/typeface';
import { loadPdf } from '../file/load';
import type { Stream } from '../file/objects';
import { savePdf } from '../file/save';
import type { Tool } from './tool';
import { drawWatermark, WATERMARK_FONT } from './watermark-look';

const PAGES_PER_REPORT = 50;

export const watermark: Tool<'watermark'> = async ({ file, out, ...look }, context) => {
  const [pdf] = await Promise.all([
    loadPdf(context, file),
    loadFont(context.assets, WATERMARK_FONT, look.text),
  ]);
  await withEmbedder(context.assets, async (embedder) => {
    const formsBySize = new Map<string, Stream>();
    for (const [index, page] of pdf.pages.entries()) {
      const size = pageSpace(page);
      const key = `${size.width} ${size.height}`;
      const form =
        formsBySize.get(key) ??
        (await drawForm(embedder, size, (canvas) => drawWatermark(canvas, size, look)));
      formsBySize.set(key, form);
      layOverPage(page, form, { isArtifact: true });
      if (index % PAGES_PER_REPORT === 0) context.progress(index, pdf.pages.length);
    }
  });
  return savePdf(context, out, pdf);
};
