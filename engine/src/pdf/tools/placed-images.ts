import { FolioError } from '@folio/contract/errors';
import { matrixOf, multiply, type Matrix } from '../drawing/matrix';
import { appearanceOf } from '../forms/shown-appearance';
import { pageSpace } from '../drawing/page-space';
import { pageContent, scanContent } from '../file/content';
import { decodedData } from '../file/decode';
import { latin1Text, type Dict, type Stream } from '../file/objects';

/** Photos are often put on pages of a point for each pixel. Nobody reads those larger than A3. */
const LARGEST_PAGE_POINTS = 1191;

/** A few forms that each draw the next one several times add up to billions. */
const MAX_FORMS_PER_PAGE = 50_000;

/** The images that the pages draw, each with the largest size in points at which one of its pixels shows. */
export function placedImages(pages: Dict[]): Map<Stream, number> {
  const pixelSizes = new Map<Stream, number>();
  const openForms = new Set<Stream>();
  let formsOnPage = 0;

  function place(object: Stream, matrix: Matrix, outerResources: Dict | undefined): void {
    if (object.name('Subtype') === 'Image') {
      const [a, b, c, d] = matrix;
      const across = Math.hypot(a, b) / (object.number('Width') ?? 1);
      const down = Math.hypot(c, d) / (object.number('Height') ?? 1);
      pixelSizes.set(object, Math.max(across, down, pixelSizes.get(object) ?? 0));
    } else if (!openForms.has(object)) {
      const resources = object.dict('Resources') ?? outerResources;
      if (!resources?.get('XObject')) return;
      if (++formsOnPage > MAX_FORMS_PER_PAGE) throw new FolioError('pdfTooComplex');
      openForms.add(object);
      follow(decodedData(object), multiply(matrix, matrixOf(object.numbers('Matrix'))), resources);
      openForms.delete(object);
    }
  }

  function follow(content: Uint8Array, initial: Matrix, resources: Dict | undefined): void {
    const saved: Matrix[] = [];
    let matrix = initial;
    let lastName = '';
    scanContent(content, {
      onName: (name) => (lastName = name),
      onOperator: (operator, start, end) => {
        if (operator === 'q') saved.push(matrix);
        if (operator === 'Q') matrix = saved.pop() ?? matrix;
        if (operator === 'cm')
          matrix = multiply(matrix, matrixOf(numbersIn(latin1Text(content, start, end))));
        const object = operator === 'Do' && resources?.dict('XObject')?.stream(lastName);
        if (object) place(object, matrix, resources);
      },
    });
  }

  for (const page of pages) {
    formsOnPage = 0;
    const { width, height } = pageSpace(page);
    const scale = (page.number('UserUnit') ?? 1) * Math.min(1, LARGEST_PAGE_POINTS / Math.max(width, height));
    const toPoints: Matrix = [scale, 0, 0, scale, 0, 0];
    follow(pageContent(page), toPoints, page.dict('Resources'));
    for (const appearance of page.dicts('Annots').flatMap((annotation) => appearanceOf(annotation) ?? [])) {
      place(appearance.form, multiply(toPoints, appearance.toFile), undefined);
    }
  }
  return pixelSizes;
}

function numbersIn(operands: string): number[] {
  return (operands.match(/-?[\d.]+/g) ?? []).slice(-6).map(Number);
}
