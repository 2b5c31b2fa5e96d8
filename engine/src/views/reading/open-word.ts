import type { ViewMode } from '@folio/contract/engine/viewer';
import { WORD_LABELS } from '@folio/contract/engine/word-labels';
import { hasCode } from '@folio/contract/errors';
import { openOffice } from '../../ooxml/office-file';
import { readWord, type WordDocument } from '../../word/document';
import { Looks } from '../../word/look/looks';
import { SavedPages } from '../../word/saved-pages';
import type { DocumentView, ViewRequest } from '../view';
import { installFontsOf, keepFontsInstalled } from './fonts-in-use';
import { ItemPainter } from './item-painter';
import { Paper } from './paper';
import { ReadingView } from './view';
import { wordSource } from './word-source';

/** Beyond any of these, laying out pages takes a phone several seconds. Not every writer saves page marks. */
const LONG = { pages: 20, characters: 60_000, xmlLength: 600_000 };

function isLong({ body: { part } }: WordDocument, pages: SavedPages): boolean {
  return (
    pages.count > LONG.pages ||
    part.source.length > LONG.xmlLength ||
    part.source.replace(/<[^<>]*>/g, '').length > LONG.characters
  );
}

/** Shows pages, unless the reading view was asked for, the file is long, or its pages can't be laid out. */
export async function openWordView(request: ViewRequest, mode: ViewMode | undefined): Promise<DocumentView> {
  const asked = mode === 'pages' ? await pagesIfPossible(request) : undefined;
  if (asked) return asked;

  const word = await readWord(await openOffice(request.context, request.file));
  const pages = new SavedPages(word.body.part.source);
  const suited = mode === undefined && !isLong(word, pages) ? await pagesIfPossible(request) : undefined;
  if (suited) return suited;

  const { context, root, appearance, position } = request;
  const looks = await Looks.of(word);
  const paper = new Paper(root, 'word');
  paper.sheet.style.cssText = looks.documentCss();
  const source = wordSource(new ItemPainter(looks, WORD_LABELS[appearance.language]), pages);
  const start = mode === 'reading' ? position : position && { ...position, offset: 0 };
  const view = new ReadingView({ ...request, position: start }, paper, source);
  keepFontsInstalled(context.assets, paper.sheet);
  if (start) {
    // The fonts decide where lines break, and so where the place is.
    await installFontsOf(context.assets, paper.sheet);
    view.goTo(start);
  }
  return view;
}

async function pagesIfPossible(request: ViewRequest): Promise<DocumentView | undefined> {
  try {
    return await (await import('../pages/open')).openPagesView(request);
  } catch (error) {
    if (!hasCode(error, 'layoutFailed')) throw error;
    request.root.replaceChildren();
    return undefined;
  }
}
