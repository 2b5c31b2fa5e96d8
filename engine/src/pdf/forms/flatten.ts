import type { Embedder } from '../drawing/embedder';
import { IDENTITY, invert, multiply } from '../drawing/matrix';
import { drawOverPage } from '../drawing/over-page';
import { pageSpace } from '../drawing/page-space';
import type { Dict } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { appearanceOf } from './shown-appearance';

const isWidget = (annotation: Dict): boolean => annotation.name('Subtype') === 'Widget';

/** Draws every field into its page as it looks now, and removes the form. */
export async function flattenForm(embedder: Embedder, { catalog, pages }: Pdf): Promise<void> {
  const formResources = catalog.dict('AcroForm')?.get('DR');
  for (const page of pages.filter((each) => each.dicts('Annots').some(isWidget))) {
    const annotations = page.dicts('Annots');
    const fromFile = invert(pageSpace(page).toFile) ?? IDENTITY;
    await drawOverPage(embedder, page, (canvas) => {
      for (const { form, toFile } of annotations
        .filter(isWidget)
        .flatMap((widget) => appearanceOf(widget) ?? [])) {
        // An appearance may leave these out, and a part of a page may not.
        form.assign({ Subtype: 'Form', Resources: form.get('Resources') ?? formResources });
        canvas.drawForm(form, multiply(fromFile, toFile));
      }
    });
    page.set(
      'Annots',
      annotations.filter((annotation) => !isWidget(annotation)),
    );
  }
  catalog.remove('AcroForm');
}
