import type { Assets } from '../../page/context';
import type { Rect } from '../../pages/source';
import { withEmbedder } from '../drawing/embedder';
import { drawOverPage } from '../drawing/over-page';
import type { Pdf } from '../file/pdf';
import { fillForm } from '../forms/fill';
import { flattenForm } from '../forms/flatten';
import { addAnnotation } from './annotations';
import { shapesOf, type Edits } from './marks';
import { drawShapes } from './shapes';

/** The document with the user's work in it. Flattening makes fields and marks a fixed part of their pages. */
export async function applyEdits(
  assets: Assets,
  pdf: Pdf,
  { marks, values }: Edits,
  flattens: boolean,
): Promise<Pdf> {
  const blackOuts = new Map<number, Rect[]>();
  await withEmbedder(assets, async (embedder) => {
    if (values.length > 0 || flattens) await fillForm(embedder, pdf, new Map(values));
    if (flattens) await flattenForm(embedder, pdf);

    for (const [index, page] of pdf.pages.entries()) {
      const onPage = marks.filter((mark) => mark.page === index);
      const boxes = onPage.flatMap((mark) => (mark.kind === 'blackOut' ? mark.box : []));
      const others = onPage.filter((mark) => mark.kind !== 'blackOut');
      if (boxes.length > 0) blackOuts.set(index, boxes);
      if (flattens && others.length > 0) {
        await drawOverPage(embedder, page, (canvas) => drawShapes(canvas, others.flatMap(shapesOf)));
      } else {
        for (const mark of others) await addAnnotation(embedder, page, mark);
      }
    }
  });
  return blackOuts.size > 0 ? (await import('./black-out')).blackOut(assets, pdf, blackOuts) : pdf;
}
