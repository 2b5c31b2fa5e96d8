import type { DocumentFile } from '@folio/contract/engine/files';
import { withCode } from '@folio/contract/errors';
import { DocxDocument, fontResolver, type DocxTextRunInfo, type LoadOptions } from '@silurus/ooxml/docx';
import type { CallContext } from '../page/context';
import { bundledFonts, drawRegion, layoutInput, withLineEnds } from './office-layout';
import type { GrowingLayout, LinkTarget, PageLink, PageSource, Rect, Size } from './source';

function layOut(context: CallContext, zip: ArrayBuffer, options: LoadOptions): Promise<DocxDocument> {
  const fonts = [fontResolver(bundledFonts(context.assets))];
  return DocxDocument.load(zip, { ...options, fonts, signal: context.signal });
}

/** Showing the first pages early costs time, so work that needs all of them goes without. */
export async function layOutWholeWord(context: CallContext, file: DocumentFile): Promise<DocxDocument> {
  const { zip, options } = await layoutInput(context, file, 'docx');
  try {
    return await layOut(context, zip.slice(0), options);
  } catch (error) {
    // On rare files, floating objects push the text that anchors them from page to page without end.
    if (!String(error).includes('NON_CONVERGENCE')) return failLayout(error);
    const { withoutFloats } = await import('./word-without-floats');
    return layOut(context, (await withoutFloats(new Uint8Array(zip))).buffer, options).catch(failLayout);
  }
}

export function wordPageSize(word: DocxDocument, index: number): Size {
  const { widthPt, heightPt } = word.pageSize(index);
  return { width: widthPt, height: heightPt };
}

export function wordLinks(word: DocxDocument, runs: DocxTextRunInfo[]): PageLink[] {
  return runs.flatMap((run) => {
    const target = targetOf(word, run);
    return target ? [{ ...boxOf(run), target }] : [];
  });
}

function failLayout(error: unknown): never {
  throw withCode(error, 'layoutFailed');
}

/** Resolves once the first pages are laid out. The rest follow. */
export async function openWordPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  const listeners: (() => void)[] = [];
  const tell = (): void => listeners.forEach((listener) => listener());
  const { zip, options } = await layoutInput(context, file, 'docx');
  const pacing = { progressiveLayout: true, onLayoutPartial: tell, onLayoutComplete: tell };
  const word = await layOut(context, zip, { ...options, ...pacing }).catch(failLayout);
  return pagesOf(word, {
    finished: () => word.waitUntilLayoutComplete().catch(failLayout),
    onMorePages: (listener) => listeners.push(listener),
  });
}

export async function openAllWordPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  return pagesOf(await layOutWholeWord(context, file));
}

function pagesOf(word: DocxDocument, layout?: GrowingLayout): PageSource {
  const sizeOf = (index: number): Size => wordPageSize(word, index);
  const runsOf = (index: number): Promise<DocxTextRunInfo[]> =>
    word.collectPageRuns(index, { width: sizeOf(index).width });

  return {
    get pageCount() {
      return word.pageCount;
    },
    layout,
    size: (index) => Promise.resolve(sizeOf(index)),
    draw: (index, region) =>
      drawRegion(sizeOf(index), region, (canvas, size) => word.renderPage(canvas, index, size)),
    text: async (index) =>
      withLineEnds((await runsOf(index)).map((run) => ({ ...boxOf(run), text: run.text, angle: 0 }))),
    links: async (index) => wordLinks(word, await runsOf(index)),
    close: () => word.destroy(),
  };
}

function boxOf({ x, y, w, h, highlightBounds }: DocxTextRunInfo): Rect {
  return highlightBounds ?? { x, y, width: w, height: h };
}

function targetOf(word: DocxDocument, { hyperlink }: DocxTextRunInfo): LinkTarget | undefined {
  if (!hyperlink) return undefined;
  if (hyperlink.kind === 'external') return { url: hyperlink.url };
  const index = word.getBookmarkPage(hyperlink.ref);
  return index === undefined ? undefined : { page: index + 1, offset: 0 };
}
