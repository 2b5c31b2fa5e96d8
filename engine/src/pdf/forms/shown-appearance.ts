import { between, matrixOf, transformRect, type Matrix } from '../drawing/matrix';
import { rectOf } from '../drawing/page-space';
import { isStream, type Dict, type Stream } from '../file/objects';

// ISO 32000, table 165.
const HIDDEN = 2;
const NOT_ON_SCREEN = 32;

export function isShown(annotation: Dict): boolean {
  return ((annotation.number('F') ?? 0) & (HIDDEN | NOT_ON_SCREEN)) === 0;
}

/** The form that readers draw for an annotation, and the transform that puts it in its place (ISO 32000, 12.5.5). */
export function appearanceOf(annotation: Dict): { form: Stream; toFile: Matrix } | undefined {
  const normal = annotation.dict('AP')?.dict('N');
  const form = isStream(normal) ? normal : normal?.stream(annotation.name('AS') ?? 'Off');
  if (!form || !isShown(annotation)) return undefined;
  const drawn = transformRect(matrixOf(form.numbers('Matrix')), rectOf(form.numbers('BBox')));
  if (drawn.width === 0 || drawn.height === 0) return undefined;
  return { form, toFile: between(drawn, rectOf(annotation.numbers('Rect'))) };
}
