import type { DocxTextRunInfo } from '@silurus/ooxml/docx';
import { layOutWholeWord, wordLinks, wordPageSize } from '../../pages/word';
import { withBitmaps } from './bitmaps';
import type { Print } from './printout';
import { canvasThatDrawsOn } from './redirected-canvas';

/** The library rounds lines to whole pixels. At this scale, Word's quarter points are whole pixels. */
const PIXELS_PER_POINT = 4;

export const printWord: Print = (context, { file }, addPage) =>
  withBitmaps(async (bitmaps) => {
    const word = await layOutWholeWord(context, file);
    try {
      for (let index = 0; index < word.pageCount; index++) {
        context.progress(index, word.pageCount);
        await addPage(wordPageSize(word, index), async (page) => {
          const runs: DocxTextRunInfo[] = [];
          const options = { width: page.size.width * PIXELS_PER_POINT, dpr: 1 };
          await canvasThatDrawsOn(page, bitmaps, PIXELS_PER_POINT, ({ canvas }) =>
            word.renderPage(canvas, index, { ...options, onTextRun: (run) => runs.push(run) }),
          );
          page.setTransform(1 / PIXELS_PER_POINT, 0, 0, 1 / PIXELS_PER_POINT, 0, 0);
          for (const link of wordLinks(word, runs)) page.link(link, link.target);
        });
      }
    } finally {
      word.destroy();
    }
  });
