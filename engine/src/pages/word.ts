import type { DocumentFile } from '@folio/contract/engine/files';
import type { DocxDocument, DocxTextRunInfo, LoadOptions } from '@silurus/ooxml/docx';
import type { CallContext } from '../page/context';
import { textPartsOf } from '../word/document';
import { openWordFile, type WordFile } from '../word/open';
import { drawRegion, withLineEnds } from './office-layout';
import type { GrowingLayout, LinkTarget, PageLink, PageSource, Rect, Size } from './source';
import { failLayout, layOutWholeWord, layOutWord } from './word-layout';

const TRACKED_CHANGE = /<(?:\w+:)?(?:ins|del|moveFrom|moveTo|cellIns|cellDel)[\s/>]/;

/** Asking the library to mark changes slows its layout by a sixth, even where there are none. */
function markingChanges({ looks }: WordFile): LoadOptions {
  return { showTrackedChanges: textPartsOf(looks.word).some(({ source }) => TRACKED_CHANGE.test(source)) };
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

/** Resolves once the first pages are laid out. The rest follow. */
export async function openGrowingWordPages(context: CallContext, file: WordFile): Promise<PageSource> {
  const listeners: (() => void)[] = [];
  const tell = (): void => listeners.forEach((listener) => listener());
  const pacing = { progressiveLayout: true, onLayoutPartial: tell, onLayoutComplete: tell };
  const word = await layOutWord(context, file, { ...pacing, ...markingChanges(file) });
  if (word.layoutComplete) return pagesOf(word);
  return pagesOf(word, {
    finished: () => word.waitUntilLayoutComplete().catch(failLayout),
    onMorePages: (listener) => listeners.push(listener),
  });
}

/** Showing the first pages early costs time, so work that needs all of them goes without. */
export async function openWordPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  const opened = await openWordFile(context, file);
  return pagesOf(await layOutWholeWord(context, opened, markingChanges(opened)));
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
