import { sourceOf, type Assets } from '../../page/context';
import { drawWholePage, encodeCanvas } from '../../pages/canvas';
import type { Rect } from '../../pages/source';
import type { PdfCanvas } from '../drawing/canvas';
import { withEmbedder } from '../drawing/embedder';
import { distance, grown, rotation, transformRect } from '../drawing/matrix';
import { drawOverPage } from '../drawing/over-page';
import { intersection, pageSpace, rectOf } from '../drawing/page-space';
import { jpegPicture, type Picture } from '../drawing/pictures';
import { decodedText } from '../file/decode';
import { indirect, type Dict } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { plainBytesOf } from '../file/save';
import { openPdfSource } from '../open';
import { pdfPages } from '../pages';
import { removeAttachments } from '../structure/attachments';
import { filterBookmarks, outlineOf, readBookmarks } from '../structure/bookmarks';
import { targetPage } from '../structure/destinations';
import { PageExtractor } from '../structure/extract';
import { DESCENT, type PlacedText } from './glyphs';
import { wordsOf } from './words';

/** 216 dots an inch. */
const PIXELS_PER_POINT = 3;
const KEPT_PAGE_ENTRIES = ['Type', 'MediaBox', 'CropBox', 'Rotate', 'UserUnit', 'Annots'];

/** In ems. A box that only grazes a word, as it does those of the next line, leaves it readable. */
const GRAZE = 0.15;

interface RedrawnPage {
  picture: Picture;
  remaining: PlacedText[];
  covered: PlacedText[];
}

/**
 * A copy that holds nothing of what lies under the boxes, which are listed by page from 0. Such a page is replaced
 * whole by a picture of itself, so no kind of content can be overlooked. Its other words stay as a text layer.
 */
export async function blackOut(assets: Assets, pdf: Pdf, boxesByPage: Map<number, Rect[]>): Promise<Pdf> {
  const extractor = new PageExtractor(pdf);
  const redrawn = new Map<number, RedrawnPage>();
  for (const [index, page] of pdf.pages.entries()) {
    const boxes = boxesByPage.get(index);
    if (!boxes) continue;
    redrawn.set(index, await redraw(assets, extractor.extract([page]), boxes));
    page.set('Annots', uncoveredLinks(page, boxes));
  }

  const isRedrawn = (_: Dict, index: number): boolean => redrawn.has(index);
  const result = extractor.extract(pdf.pages, pdf.pages.filter(isRedrawn));
  await withEmbedder(assets, async (embedder) => {
    for (const [index, page] of result.pages.entries()) {
      const replacement = redrawn.get(index);
      if (!replacement) continue;
      page.remove(...[...page.entries.keys()].filter((key) => !KEPT_PAGE_ENTRIES.includes(key)));
      await drawOverPage(embedder, page, (canvas) => drawReplacement(canvas, replacement));
    }
  });

  // These often repeat what a page says: an e-invoice's XML, the document's title, a heading's bookmark.
  removeAttachments(result);
  removeBookmarks(
    result,
    result.pages.filter(isRedrawn),
    [...redrawn.values()].flatMap(({ covered }) => covered),
  );
  return { ...result, info: undefined };
}

async function redraw(assets: Assets, onePage: Pdf, boxes: Rect[]): Promise<RedrawnPage> {
  const opened = await openPdfSource(assets, sourceOf(await plainBytesOf(onePage)));
  const source = pdfPages(opened);
  try {
    const { width } = await source.size(0);
    const canvas = await drawWholePage(source, 0, width * PIXELS_PER_POINT);
    paintBlack(canvas, boxes, canvas.width / width);
    const words = await wordsOf(await opened.getPage(1));
    const { covered = [], remaining = [] } = Object.groupBy(words, (word) =>
      isCovered(word, boxes) ? 'covered' : 'remaining',
    );
    return { picture: jpegPicture(await encodeCanvas(canvas, 'image/jpeg', 0.8)), remaining, covered };
  } finally {
    await source.close();
  }
}

function paintBlack(canvas: HTMLCanvasElement, boxes: Rect[], scale: number): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no memory left for a canvas.');
  context.fillStyle = 'black';
  for (const box of boxes) {
    // The pixels on the edge hold a share of what is covered.
    const { x, y, width, height } = grown(transformRect([scale, 0, 0, scale, 0, 0], box), 1);
    context.fillRect(x, y, width, height);
  }
}

function isCovered({ box, size }: PlacedText, boxes: Rect[]): boolean {
  const graze = Math.min(GRAZE * size, box.width / 3, box.height / 3);
  // A word without area is under no box, and nobody can tell what it says.
  return !(graze > 0) || boxes.some((cover) => intersection(cover, grown(box, -graze)));
}

function drawReplacement(canvas: PdfCanvas, { picture, remaining }: RedrawnPage): void {
  canvas.drawImage(picture, 0, 0, canvas.size.width, canvas.size.height);
  for (const { text, start, end, size } of remaining) {
    canvas.setTransform(...rotation(Math.atan2(end[1] - start[1], end[0] - start[0]), start));
    canvas.invisibleText(text, { x: 0, y: (DESCENT - 1) * size, width: distance(start, end), height: size });
  }
}

/** Copies, which the extractor does not count among what the page had. */
function uncoveredLinks(page: Dict, boxes: Rect[]): Dict[] {
  const covers = boxes.map((box) => transformRect(pageSpace(page).toFile, box));
  return page
    .dicts('Annots')
    .filter((annotation) => annotation.name('Subtype') === 'Link')
    .filter((link) => !covers.some((cover) => intersection(cover, rectOf(link.numbers('Rect')))))
    .map((link) => indirect(link.copy().assign({ StructParent: undefined })));
}

function removeBookmarks(pdf: Pdf, redrawnPages: Dict[], covered: PlacedText[]): void {
  const wordsIn = (text: string): string[] =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{Script=Han}|[\p{L}\p{N}]{3,}/gu) ?? [];
  const secrets = new Set(covered.flatMap(({ text }) => wordsIn(text)));
  const harmless = filterBookmarks(readBookmarks(pdf), ({ item }) => {
    const namesSecret = wordsIn(decodedText(item.get('Title'))).some((word) => secrets.has(word));
    return !namesSecret && !redrawnPages.some((page) => page === targetPage(item));
  });
  pdf.catalog.set('Outlines', outlineOf(harmless));
}
