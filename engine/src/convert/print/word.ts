import type { DocxDocument, DocxTextRunInfo } from '@silurus/ooxml/docx';
import type { CallContext } from '../../page/context';
import { wordLinks, wordPageSize } from '../../pages/word';
import { layOutWholeWord } from '../../pages/word-layout';
import { openWordFile, type WordFile } from '../../word/open';
import { SavedPages } from '../../word/saved-pages';
import { requireWholeWord } from '../whole-word';
import { withBitmaps } from './bitmaps';
import type { Print } from './printout';
import { canvasThatDrawsOn } from './redirected-canvas';

/** The library rounds lines to whole pixels. At this scale, Word's quarter points are whole pixels. */
const PIXELS_PER_POINT = 4;

/** Laying the pages out takes about this share of the time, and painting them the rest. */
const LAYOUT_SHARE = 0.8;

function layOutWithProgress(context: CallContext, file: WordFile): Promise<DocxDocument> {
  const expected = new SavedPages(file.looks.word.body.part.source).likelyCount();
  let reported = 0;
  return layOutWholeWord(context, file, {
    // Words that the author has deleted must not reach the recipient.
    showTrackedChanges: false,
    onLayoutProgress: ({ committedUnits: count }) => {
      // The count can begin anew, as when a tall header takes room from the pages.
      if (count <= reported) return;
      reported = count;
      context.progress(LAYOUT_SHARE * count, Math.max(expected, count) + 1);
    },
  });
}

export const printWord: Print = (context, { file }, addPage) =>
  withBitmaps(async (bitmaps) => {
    const opened = await openWordFile(context, file);
    await requireWholeWord(opened.looks.word.office);
    const word = await layOutWithProgress(context, opened);
    try {
      for (let index = 0; index < word.pageCount; index++) {
        context.progress(LAYOUT_SHARE + ((1 - LAYOUT_SHARE) * index) / word.pageCount, 1);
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
