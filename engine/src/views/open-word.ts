import type { ViewMode } from '@folio/contract/engine/viewer';
import { hasCode } from '@folio/contract/errors';
import { openWordFile, type WordFile } from '../word/open';
import { SavedPages } from '../word/saved-pages';
import { showSketch } from './pages/word-sketch';
import { openWordReadingView } from './reading/open-word';
import type { DocumentView, ViewRequest } from './view';

/** Beyond either of these, laying out pages takes a phone many seconds. */
const LONG = { pages: 20, xmlLength: 600_000 };

function isLong({ looks }: WordFile, pages: SavedPages): boolean {
  return looks.word.body.part.source.length > LONG.xmlLength || pages.likelyCount() > LONG.pages;
}

/** Shows pages, unless the reading view was asked for, the file is long, or its pages can't be laid out. */
export async function openWordView(request: ViewRequest, mode: ViewMode | undefined): Promise<DocumentView> {
  const file = await openWordFile(request.context, request.file);
  const pages = new SavedPages(file.looks.word.body.part.source);
  const wanted = mode ?? (isLong(file, pages) ? 'reading' : 'pages');
  const view = wanted === 'pages' ? await pagesIfPossible(request, file, pages) : undefined;
  if (view) return view;

  // Only the mode that reported an offset can make sense of it.
  const position =
    mode === 'reading' ? request.position : request.position && { ...request.position, offset: 0 };
  return openWordReadingView({ ...request, position }, file.looks, pages);
}

async function pagesIfPossible(
  request: ViewRequest,
  file: WordFile,
  pages: SavedPages,
): Promise<DocumentView | undefined> {
  const sketch = showSketch(request, file.looks, pages);
  try {
    const [{ showPages }, source] = await Promise.all([
      import('./pages/open'),
      import('../pages/word').then(({ openGrowingWordPages }) => openGrowingWordPages(request.context, file)),
    ]);
    return await showPages(request, source);
  } catch (error) {
    if (!hasCode(error, 'layoutFailed')) throw error;
    request.root.replaceChildren();
    return undefined;
  } finally {
    sketch?.remove();
  }
}
