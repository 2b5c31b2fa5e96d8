import { isDict, isString, latin1Text, type Dict, type PdfValue } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { containersOf } from './graph';
import { readNameTree } from './trees';

/**
 * Makes every link and bookmark point straight at its page. A name or a page's number would mean something else
 * once pages of other files stand beside it.
 */
export function resolveDestinations(pdf: Pdf): void {
  const byName = new Map([
    ...(pdf.catalog.dict('Dests')?.entries ?? []),
    ...readNameTree(pdf.catalog.dict('Names')?.dict('Dests')),
  ]);

  function resolve(destination: PdfValue | undefined): PdfValue[] | undefined {
    const name = isString(destination) ? latin1Text(destination) : destination;
    const named = typeof name === 'string' ? byName.get(name) : name;
    const explicit = isDict(named) ? named.get('D') : named;
    if (!Array.isArray(explicit)) return undefined;
    const [target, ...view] = explicit;
    const page = typeof target === 'number' ? pdf.pages[target] : target;
    return isDict(page) ? [page, ...view] : undefined;
  }

  for (const dict of containersOf(pdf).filter(isDict)) {
    const key = dict.name('S') === 'GoTo' ? 'D' : 'Dest';
    const leadsSomewhere = key === 'D' || dict.get('Title') || dict.get('Rect');
    if (leadsSomewhere && dict.get(key)) dict.set(key, resolve(dict.get(key)));
  }
}

/** The page that a link or a bookmark leads to, once destinations are resolved. */
export function targetPage(item: Dict): Dict | undefined {
  const action = item.dict('A');
  const [page] = action?.name('S') === 'GoTo' ? action.list('D') : item.list('Dest');
  return isDict(page) ? page : undefined;
}
