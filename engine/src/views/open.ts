import type { ViewMode } from '@folio/contract/engine/viewer';
import { formatOf } from '@folio/contract/formats';
import type { DocumentView, ViewRequest } from './view';

type OpenView = (request: ViewRequest) => Promise<DocumentView>;

/** Each view's code is loaded only when a file needs it. */
const VIEWS: Record<ViewMode, () => Promise<OpenView>> = {
  grid: async () => (await import('./grid/open')).openGridView,
  pages: async () => (await import('./pages/open')).openPagesView,
  reading: async () => (await import('./reading/open-text')).openTextView,
};

function modeThatSuits({ file }: ViewRequest): ViewMode {
  switch (formatOf(file)) {
    case 'xlsx':
      return 'grid';
    case 'txt':
      return 'reading';
    default:
      return 'pages';
  }
}

export async function openView(request: ViewRequest, mode?: ViewMode): Promise<DocumentView> {
  if (formatOf(request.file) === 'docx') return (await import('./open-word')).openWordView(request, mode);
  const load = VIEWS[mode ?? modeThatSuits(request)];
  return (await load())(request);
}
