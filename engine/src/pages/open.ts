import type { DocumentFile } from '@folio/contract/engine/files';
import { formatOf } from '@folio/contract/formats';
import type { CallContext } from '../page/context';
import type { PageSource } from './source';

/** Each format's code is loaded only when a file needs it. */
export async function openPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  switch (formatOf(file)) {
    case 'pdf':
      return (await import('../pdf/pages')).openPdfPages(context, file);
    case 'docx':
      return (await import('./word')).openWordPages(context, file);
    case 'xlsx':
      return (await import('../sheet/screen/pages')).openSheetPages(context, file);
    case 'pptx':
      return (await import('./slides')).openSlidePages(context, file);
    case 'image':
      return (await import('./image')).openImagePage(context, file);
    case 'txt':
      return (await import('../text/pages')).openTextPages(context, file);
  }
}

/** Hands `work` the pages, and closes them afterwards. */
export async function withPages<T>(
  context: CallContext,
  file: DocumentFile,
  work: (pages: PageSource) => T | Promise<T>,
): Promise<T> {
  const pages = await openPages(context, file);
  try {
    return await work(pages);
  } finally {
    await pages.close();
  }
}
