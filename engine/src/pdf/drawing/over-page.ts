import type { Size } from '../../pages/source';
import { pageContent, scanContent } from '../file/content';
import { Dict, isStream, latin1Bytes, Stream } from '../file/objects';
import { PdfCanvas, type Draw } from './canvas';
import type { Embedder } from './embedder';
import { flip, multiply } from './matrix';
import { transformOperator } from './operators';
import { pageSpace } from './page-space';

/** Draws a form XObject: an annotation's appearance, or something to lay over many pages. It holds no links. */
export async function drawForm(embedder: Embedder, size: Size, draw: Draw): Promise<Stream> {
  const { content, resources } = await PdfCanvas.record(embedder, size, draw);
  const box = [0, 0, size.width, size.height];
  return new Stream(content, { Type: 'XObject', Subtype: 'Form', BBox: box, Resources: resources });
}

/** Draws over a page as it is shown, whatever its rotation and crop. */
export async function drawOverPage(embedder: Embedder, page: Dict, draw: Draw): Promise<void> {
  layOverPage(page, await drawForm(embedder, pageSpace(page), draw));
}

/** Lays a form of the shown page's size over it. Screen readers skip an artifact. */
export function layOverPage(page: Dict, form: Stream, { isArtifact = false } = {}): void {
  const { height, toFile } = pageSpace(page);
  const painting = `q ${transformOperator(multiply(toFile, flip(height)))} /${addForm(page, form)} Do Q`;
  const { before, after } = isolation(page);
  page.set('Contents', [
    snippet(form, before),
    ...page.list('Contents').filter(isStream),
    snippet(form, after + (isArtifact ? `/Artifact BMC ${painting} EMC` : painting)),
  ]);
}

const snippetsByForm = new WeakMap<Stream, Map<string, Stream>>();

/** Pages that get the same form mostly need the same operators round it, which the file then holds once. */
function snippet(form: Stream, operators: string): Stream {
  const snippets = snippetsByForm.get(form) ?? new Map<string, Stream>();
  const stream = snippets.get(operators) ?? new Stream(latin1Bytes(operators));
  snippetsByForm.set(form, snippets.set(operators, stream));
  return stream;
}

/** Pages often share their resources, so the page gets a copy. Returns the form's name. */
function addForm(page: Dict, form: Stream): string {
  const resources = page.dict('Resources')?.copy() ?? new Dict();
  const forms = resources.dict('XObject')?.copy() ?? new Dict();
  let number = 1;
  while (forms.get(`Folio${number}`)) number++;
  forms.set(`Folio${number}`, form);
  page.set('Resources', resources.assign({ XObject: forms }));
  return `Folio${number}`;
}

/**
 * Operators to put round a page's content so that its transforms and clips end with it.
 * One `q` and `Q` are not enough: many pages save more often than they restore, or the other way round.
 */
function isolation(page: Dict): { before: string; after: string } {
  let depth = 0;
  let lowest = 0;
  scanContent(pageContent(page), {
    onOperator: (operator) => {
      if (operator === 'q') depth++;
      else if (operator === 'Q') lowest = Math.min(lowest, --depth);
    },
  });
  return { before: 'q\n'.repeat(1 - lowest), after: `\n${'Q\n'.repeat(1 - lowest + depth)}` };
}
