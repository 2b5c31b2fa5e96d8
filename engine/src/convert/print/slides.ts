import { FolioError } from '@folio/contract/errors';
import type { PptxTextRunInfo } from '@silurus/ooxml/pptx';
import { drawSlide, layOutSlides, slideLinks, slideSize } from '../../pages/slides';
import { withBitmaps } from './bitmaps';
import type { Print } from './printout';
import { canvasThatDrawsOn } from './redirected-canvas';

/** The resolution of what can only be a picture, such as a shadow. */
const PIXELS_PER_POINT = 2;

/** As in PowerPoint, hidden slides are left out. */
export const printSlides: Print = (context, { file }, addPage) =>
  withBitmaps(async (bitmaps) => {
    const deck = await layOutSlides(context, file);
    try {
      const shown = Array.from({ length: deck.slideCount }, (_, index) => index).filter(
        (index) => !deck.isHidden(index),
      );
      if (shown.length === 0) throw new FolioError('nothingToConvert', 'The deck shows no slide.');
      for (const [done, index] of shown.entries()) {
        context.progress(done, shown.length);
        await addPage(slideSize(deck), async (page) => {
          const runs: PptxTextRunInfo[] = [];
          const options = { width: page.size.width * PIXELS_PER_POINT, dpr: 1, skipMediaControls: true };
          await canvasThatDrawsOn(page, bitmaps, PIXELS_PER_POINT, ({ canvas }) =>
            drawSlide(deck, index, canvas, { ...options, onTextRun: (run) => runs.push(run) }),
          );
          page.setTransform(1 / PIXELS_PER_POINT, 0, 0, 1 / PIXELS_PER_POINT, 0, 0);
          for (const { target, ...box } of slideLinks(deck, index, runs)) {
            page.link(
              box,
              'url' in target ? target : { ...target, page: shown.indexOf(target.page - 1) + 1 },
            );
          }
        });
      }
    } finally {
      deck.destroy();
    }
  });
