import {
  layoutBrokeOff,
  linkTapped,
  selectionChanged,
  viewMoved,
  type Selection,
} from '@folio/contract/engine/viewer';
import { discardCanvas, drawWholePage } from '../../pages/canvas';
import { openPages } from '../../pages/open';
import type { PageSource } from '../../pages/source';
import { throttled } from '../throttled';
import type { DocumentView, ViewRequest } from '../view';
import { PageList } from './page-list';
import { PageSearch } from './page-search';

const THUMBNAIL_WIDTH_PX = 280;

export async function openPagesView(request: ViewRequest): Promise<DocumentView> {
  return showPages(request, await openPages(request.context, request.file));
}

export async function showPages(
  { context, root, appearance, position }: ViewRequest,
  source: PageSource,
): Promise<DocumentView> {
  if (position && position.page > source.pageCount) await source.layout?.finished();

  let search: PageSearch | undefined = undefined;
  const list: PageList = await PageList.open(root, source, {
    language: appearance.language,
    position,
    onMoved: throttled((state) => context.emit(viewMoved, state)),
    onLink: (target) => ('url' in target ? context.emit(linkTapped, target) : list.goTo(target)),
    onPageReady: () => search?.highlight(),
  });
  search = new PageSearch(source, list);
  source.layout?.finished().then(
    () => list.redraw(),
    () => context.emit(layoutBrokeOff, null),
  );
  document.addEventListener(
    'selectionchange',
    throttled(() => context.emit(selectionChanged, currentSelection())),
  );

  return {
    mode: 'pages',
    state: () => list.state,
    goTo: (target) => list.goTo(target),
    find: (query, signal) => search.find(query, signal),
    reveal: async ({ location, text }) => {
      const matches = await search.find(text, undefined, location.page - 1);
      if (matches.count > 0) await matches.show(matches.nearest);
      else list.goTo({ page: location.page, offset: 0 });
    },
    bookmarks: source.bookmarks,
    pageThumbnail: (page) => thumbnailOf(source, page - 1),
  };
}

function currentSelection(): Selection | null {
  const selection = document.getSelection();
  const text = selection?.toString().trim();
  const page = selection?.focusNode?.parentElement?.closest<HTMLElement>('.page')?.dataset.page;
  return text && page ? { text, page: Number(page) } : null;
}

async function thumbnailOf(source: PageSource, index: number): Promise<string> {
  const canvas = await drawWholePage(source, index, THUMBNAIL_WIDTH_PX);
  const dataUri = canvas.toDataURL('image/jpeg', 0.8);
  discardCanvas(canvas);
  return dataUri;
}
