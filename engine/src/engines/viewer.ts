import type { ViewerCalls } from '@folio/contract/engine/viewer';
import type { Handlers } from '../page/context';
import { Finder } from '../views/finder';
import { openView } from '../views/open';
import { createSurface } from '../views/surface';
import type { DocumentView } from '../views/view';

let shown: { view: DocumentView; finder: Finder } | undefined;

function current(): { view: DocumentView; finder: Finder } {
  if (!shown) throw new Error('No document is open.');
  return shown;
}

export const calls: Handlers<ViewerCalls> = {
  open: async ({ mode, ...request }, context) => {
    const view = await openView({ ...request, context, root: createSurface(request.appearance) }, mode);
    shown = { view, finder: new Finder(view) };
    return { ...view.state(), mode: view.mode, sheetNames: view.sheetNames };
  },
  goTo: (position) => current().view.goTo(position),
  reveal: (passage) => current().view.reveal(passage),
  find: ({ query }, { signal }) => current().finder.find(query, signal),
  findNext: ({ step }) => current().finder.next(step),
  selectedCells: () => current().view.selectedCells?.() ?? '',
  bookmarks: () => current().view.bookmarks?.() ?? [],
  pageThumbnail: ({ page }) => {
    const { view } = current();
    if (!view.pageThumbnail) throw new Error(`The ${view.mode} view has no thumbnails.`);
    return view.pageThumbnail(page);
  },
};
