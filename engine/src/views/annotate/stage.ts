import type { Appearance } from '@folio/contract/engine/surface';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect, Size } from '../../pages/source';
import type { PlacedText } from '../../pdf/annotate/glyphs';
import { wordsOf } from '../../pdf/annotate/words';
import { intersection } from '../../pdf/drawing/page-space';
import { pdfPages } from '../../pdf/pages';
import { PageList } from '../pages/page-list';
import { addStyles, createSurface } from '../surface';
import styles from './annotate.css';
import { Overlay } from './overlay';

/** The pages on the screen, each with an overlay. */
export interface Stage {
  root: HTMLElement;
  overlays: () => Overlay[];
  sizeOf: (page: number) => Promise<Size>;
  wordsOf: (page: number) => Promise<PlacedText[]>;
  /** The page that fills most of the screen, and its part that shows. */
  mainArea: () => Promise<{ page: number; area: Rect }>;
  goTo: (page: number) => void;
  /** Scrolls only if the box is not well in view. */
  reveal: (page: number, box: Rect) => Promise<void>;
}

export async function openStage(
  pdf: PDFDocumentProxy,
  appearance: Appearance,
  onNewOverlay: () => void,
): Promise<Stage> {
  const root = createSurface(appearance);
  root.classList.add('annotate');
  addStyles(styles);

  const source = pdfPages(pdf);
  const words = new Map<number, Promise<PlacedText[]>>();
  let overlays: Overlay[] = [];
  const list = await PageList.open(root, source, {
    language: appearance.language,
    onPageReady: (page, size) => {
      overlays = [...overlays.filter((overlay) => !overlay.page.isRemoved), new Overlay(page, size)];
      onNewOverlay();
    },
  });

  return {
    root,
    overlays: () => overlays,
    sizeOf: source.size,
    wordsOf: (page) => {
      const found = words.get(page) ?? pdf.getPage(page + 1).then(wordsOf);
      words.set(page, found);
      return found;
    },
    mainArea: async () => {
      const shownHeight = (page: number): number => {
        const part = list.visiblePartOf(page);
        return part ? part.height / part.width : 0;
      };
      const [page = 0] = [...list.shown.keys()].sort((a, b) => shownHeight(b) - shownHeight(a) || a - b);
      return { page, area: list.visiblePartOf(page) ?? { x: 0, y: 0, ...(await source.size(page)) } };
    },
    goTo: (page) => list.goTo({ page: page + 1, offset: 0 }),
    reveal: async (page, box) => {
      const visible = list.visiblePartOf(page);
      const shown = visible && intersection(visible, box);
      if (!shown || shown.height < Math.min(box.height, visible.height) - 1)
        await list.bringIntoView(page, box);
    },
  };
}
