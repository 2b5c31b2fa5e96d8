import type { Embedder } from '../drawing/embedder';
import { PRINTED } from '../drawing/links';
import { cornersOf, grown, transformPoint, transformRect, type Point } from '../drawing/matrix';
import { operands, parseColor } from '../drawing/operators';
import { pageSpace, pdfRectangle } from '../drawing/page-space';
import { Dict, indirect, latin1Bytes, textString, type PdfValue } from '../file/objects';
import { boxOf, shapesOf, type Mark } from './marks';
import { drawAppearance } from './shapes';

/** Room for accents and for the edges of strokes. */
const MARGIN_POINTS = 2;

/** Adds a mark as the annotation that other readers know it by, with an appearance stream (ISO 32000, 12.5.6). */
export async function addAnnotation(embedder: Embedder, page: Dict, mark: Mark): Promise<void> {
  const box = grown(boxOf(mark), MARGIN_POINTS);
  const annotation = new Dict({
    Type: 'Annot',
    P: page,
    F: PRINTED,
    Rect: pdfRectangle(transformRect(pageSpace(page).toFile, box)),
    AP: new Dict({ N: await drawAppearance(embedder, shapesOf(mark), box, page.number('Rotate') ?? 0) }),
    ...entriesOfKind(mark, page),
  });
  page.set('Annots', [...page.dicts('Annots'), indirect(annotation)]);
}

function entriesOfKind(mark: Mark, page: Dict): Record<string, PdfValue | undefined> {
  const { toFile } = pageSpace(page);
  const inFile = (points: Point[]): number[] =>
    points.flatMap((point) => transformPoint(toFile, point)).map((value) => Number(value.toFixed(2)));
  const color = 'color' in mark ? parseColor(mark.color).rgb : [];
  switch (mark.kind) {
    case 'ink':
      return { Subtype: 'Ink', InkList: mark.strokes.map(inFile), C: color, BS: new Dict({ W: mark.width }) };
    case 'highlight':
      return { Subtype: 'Highlight', QuadPoints: inFile(mark.boxes.flatMap(cornersOf)), C: color };
    case 'text':
      return {
        Subtype: 'FreeText',
        Contents: textString(mark.text),
        DA: latin1Bytes(`/Helv ${operands(mark.size)} Tf ${operands(...color)} rg`),
        BS: new Dict({ W: 0 }),
        Rotate: page.number('Rotate'),
      };
    default:
      return { Subtype: 'Stamp' };
  }
}
