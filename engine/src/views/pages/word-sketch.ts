import { sketchShown } from '@folio/contract/engine/surface';
import { WORD_LABELS } from '@folio/contract/engine/word-labels';
import { cssText, scaled } from '../../word/look/css';
import type { Looks } from '../../word/look/looks';
import type { Block } from '../../word/model';
import { pageSetupOf, type PageSetup } from '../../word/page-setup';
import { readStretch } from '../../word/read-blocks';
import { firstWordsOf, type SavedPages } from '../../word/saved-pages';
import { paragraphsIn } from '../../word/walk';
import { BlockPainter } from '../reading/block-painter';
import { ItemPainter } from '../reading/item-painter';
import paperStyles from '../reading/paper.css';
import { addBox, addStyles } from '../surface';
import type { ViewRequest } from '../view';
import { Column } from './column';
import styles from './word-sketch.css';

const PX_PER_POINT = 96 / 72;

/**
 * Covers the screen with a likeness of the pages that it will show, drawn by the reading view's painters.
 * That takes a fraction of the time that the layout library needs for its first page.
 */
export function showSketch(request: ViewRequest, looks: Looks, pages: SavedPages): HTMLElement | undefined {
  const { context, root, appearance, position = { page: 1, offset: 0 } } = request;
  if (position.page > pages.count) return undefined;

  const sketch = addBox(root, 'sketch');
  addStyles(paperStyles + styles);
  const items = new ItemPainter(looks, WORD_LABELS[appearance.language]);
  const setup = pageSetupOf(looks.word);
  const column = Object.assign(new Column(setup, pages.count), { width: root.clientWidth });
  const top = column.yOf(position);
  for (let index = column.indexAt(top); index <= column.indexAt(top + root.clientHeight); index++) {
    const { x, y, width } = column.frameOf(index);
    const sheet = addBox(sketch, 'paper word');
    sheet.style.cssText = looks.documentCss() + sheetCss(setup);
    sheet.style.transform = `translate(${x}px, ${y - top}px) scale(${width / setup.width / PX_PER_POINT})`;
    fillSheet(sheet, items, pages, index + 1);
  }
  context.emit(sketchShown, null);
  return sketch;
}

function sheetCss({ width, height, margins: { top, right, bottom, left } }: PageSetup): string {
  return cssText({
    width: scaled(width),
    height: scaled(height),
    // Unlike padding, a border hides the text that runs over.
    'border-width': [top, right, bottom, left].map(scaled).join(' '),
  });
}

/** Draws the blocks that began on a page when Word last saved, as far as they fit. */
function fillSheet(sheet: HTMLElement, items: ItemPainter, pages: SavedPages, page: number): void {
  const { body } = items.looks.word;
  const beginsOnPage = (block: Block): boolean => {
    const [first] = paragraphsIn(body.part, [block]);
    return first !== undefined && pages.pageAt(firstWordsOf(body.part.source, first.paragraph)) === page;
  };
  for (const stretch of body.stretches.filter(({ end }) => end > pages.startOf(page))) {
    if (pages.pageAt(stretch.start) > page || sheet.scrollHeight > sheet.clientHeight) return;
    new BlockPainter(items, body, stretch).draw(readStretch(body.part, stretch).filter(beginsOnPage), sheet);
  }
}
