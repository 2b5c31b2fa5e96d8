import type { LinkTarget, PageLink } from '../../pages/source';
import { Dict, indirect, latin1Bytes } from '../file/objects';
import { transformPoint, transformRect } from './matrix';
import { pageSpace, pdfRectangle } from './page-space';

/** The annotation flag that PDF/A asks for, and without which an annotation is left off paper. */
export const PRINTED = 4;

/** Adds links to one of `pages`. Those to a page that doesn't exist are left out. */
export function addLinks(page: Dict, links: PageLink[], pages: Dict[]): void {
  if (links.length === 0) return;
  const { toFile } = pageSpace(page);
  const annotations = links.flatMap((link) => {
    const action = actionFor(link.target, pages);
    if (!action) return [];
    const box = pdfRectangle(transformRect(toFile, link));
    return indirect(
      new Dict({ Type: 'Annot', Subtype: 'Link', F: PRINTED, Rect: box, Border: [0, 0, 0], A: action }),
    );
  });
  page.set('Annots', [...page.list('Annots'), ...annotations]);
}

function actionFor(target: LinkTarget, pages: Dict[]): Dict | undefined {
  if ('url' in target) {
    const address = target.url.toWellFormed().replace(/[^!-~]+/g, encodeURI);
    return new Dict({ S: 'URI', URI: latin1Bytes(address) });
  }
  const page = pages[target.page - 1];
  if (!page) return undefined;
  const { height, toFile } = pageSpace(page);
  return new Dict({
    S: 'GoTo',
    D: [page, 'XYZ', ...transformPoint(toFile, [0, target.offset * height]), null],
  });
}
