import type { DocumentFile } from '@folio/contract/engine/files';
import { withCode } from '@folio/contract/errors';
import { DocxDocument, fontResolver, type DocxTextRunInfo } from '@silurus/ooxml/docx';
import type { CallContext } from '../page/context';
import { bundledFonts, drawRegion, layoutInput, withLineEnds } from './office-layout';
import type { LinkTarget, PageSource, Rect, Size } from './source';

/** Resolves once the first pages are laid out. The rest follow, and `onMorePages` hears of them. */
export async function layOutWord(
  context: CallContext,
  file: DocumentFile,
  onMorePages?: () => void,
): Promise<DocxDocument> {
  const { zip, options } = await layoutInput(context, file, 'docx');
  return DocxDocument.load(zip, {
    ...options,
    fonts: [fontResolver(bundledFonts(context.assets))],
    progressiveLayout: true,
    onLayoutPartial: onMorePages,
    onLayoutComplete: onMorePages,
    signal: context.signal,
  }).catch(failLayout);
}

function failLayout(error: unknown): never {
  throw withCode(error, 'layoutFailed');
}

export async function openWordPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  const listeners: (() => void)[] = [];
  const word = await layOutWord(context, file, () => listeners.forEach((listener) => listener()));

  const sizeOf = (index: number): Size => {
    const { widthPt, heightPt } = word.pageSize(index);
    return { width: widthPt, height: heightPt };
  };
  const runsOf = (index: number): Promise<DocxTextRunInfo[]> =>
    word.collectPageRuns(index, { width: sizeOf(index).width });

  return {
    get pageCount() {
      return word.pageCount;
    },
    layout: {
      finished: () => word.waitUntilLayoutComplete().catch(failLayout),
      onMorePages: (listener) => listeners.push(listener),
    },
    size: (index) => Promise.resolve(sizeOf(index)),
    draw: (index, region) =>
      drawRegion(sizeOf(index), region, (canvas, size) => word.renderPage(canvas, index, size)),
    text: async (index) =>
      withLineEnds((await runsOf(index)).map((run) => ({ ...boxOf(run), text: run.text, angle: 0 }))),
    links: async (index) =>
      (await runsOf(index)).flatMap((run) => {
        const target = targetOf(word, run);
        return target ? [{ ...boxOf(run), target }] : [];
      }),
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
