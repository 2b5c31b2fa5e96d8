import { WORD_LABELS } from '@folio/contract/engine/word-labels';
import { readComments } from '../../word/comments';
import type { Looks } from '../../word/look/looks';
import type { SavedPages } from '../../word/saved-pages';
import type { DocumentView, ViewRequest } from '../view';
import { installFontsOf, keepFontsInstalled } from './fonts-in-use';
import { ItemPainter } from './item-painter';
import { Paper } from './paper';
import { ReadingView } from './view';
import { wordSource } from './word-source';

export async function openWordReadingView(
  request: ViewRequest,
  looks: Looks,
  pages: SavedPages,
): Promise<DocumentView> {
  const { context, root, appearance, position } = request;
  const comments = await readComments(looks.word);
  const items = new ItemPainter(looks, WORD_LABELS[appearance.language], { comments });
  const paper = new Paper(root, 'word');
  paper.sheet.style.cssText = looks.documentCss();
  const view = new ReadingView(request, paper, wordSource(items, pages));
  keepFontsInstalled(context.assets, paper.sheet);
  if (position) {
    // The fonts decide where lines break, and so where the place is.
    await installFontsOf(context.assets, paper.sheet);
    view.goTo(position);
  }
  return view;
}
