import type { Embedder } from '../../pdf/drawing/embedder';
import { IDENTITY, invert, multiply, transformRect } from '../../pdf/drawing/matrix';
import { drawOverPage } from '../../pdf/drawing/over-page';
import { pageSpace, pdfRectangle } from '../../pdf/drawing/page-space';
import { pageContent } from '../../pdf/file/content';
import { Stream, type Dict } from '../../pdf/file/objects';
import { appearanceOf } from '../../pdf/forms/shown-appearance';

/** Makes a page twice as wide and shows `twin` in its right half. Links, fields and bookmarks stay on the left. */
export async function addFacingPage(embedder: Embedder, page: Dict, twin: Dict): Promise<void> {
  const { width, height, toFile } = pageSpace(page);
  const boxOfPages = (count: number): number[] =>
    pdfRectangle(transformRect(toFile, { x: 0, y: 0, width: count * width, height }));
  const formOf = (half: Dict): Stream =>
    new Stream(pageContent(half), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: boxOfPages(1),
      Resources: half.get('Resources'),
      Group: half.get('Group'),
    });
  const [left, right] = [formOf(page), formOf(twin)];
  const filledIn = page.dicts('Annots').filter((annotation) => annotation.name('Subtype') === 'Widget');
  const fromFile = invert(toFile) ?? IDENTITY;

  page.remove('Contents', 'Resources', 'CropBox', 'BleedBox', 'TrimBox', 'ArtBox', 'Thumb');
  page.set('MediaBox', boxOfPages(2));
  await drawOverPage(embedder, page, (canvas) => {
    canvas.drawForm(left, fromFile);
    canvas.translate(width, 0);
    canvas.drawForm(right, fromFile);
    for (const field of filledIn.flatMap((widget) => appearanceOf(widget) ?? []))
      canvas.drawForm(field.form.assign({ Subtype: 'Form' }), multiply(fromFile, field.toFile));
    canvas.fillStyle = '#c8c8c8';
    canvas.fillRect(-0.25, 0, 0.5, height);
  });
}
