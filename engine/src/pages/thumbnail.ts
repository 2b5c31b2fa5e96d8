import type { DocumentFile } from '@folio/contract/engine/files';
import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';
import { formatOf } from '@folio/contract/formats';
import type { CallContext } from '../page/context';
import { openParagraphs } from '../paragraphs/open';
import { createCanvas, drawWholePage, paperOf } from './canvas';
import { withPages } from './open';

const WIDTH_PX = 160;
const HEIGHT_PX = 226;
const MARGIN_PX = 14;

export async function drawThumbnail(context: CallContext, file: DocumentFile): Promise<HTMLCanvasElement> {
  const format = formatOf(file);
  if (format === 'docx' || format === 'txt')
    return sketchPage((await openParagraphs(context, file)).paragraphs);
  return withPages(context, file, (pages) => drawWholePage(pages, 0, WIDTH_PX));
}

/** The first words on a sheet of paper. Laying a Word file out would take seconds. */
function sketchPage(paragraphs: Paragraph[]): HTMLCanvasElement {
  const canvas = createCanvas(WIDTH_PX, HEIGHT_PX);
  const paper = paperOf(canvas);
  paper.fillStyle = '#222';
  let y = MARGIN_PX;
  for (const paragraph of paragraphs) {
    const isHeading = paragraph.role === 'heading';
    const lineHeight = isHeading ? 13 : 8;
    paper.font = isHeading ? 'bold 10px sans-serif' : '6px sans-serif';
    let x = Infinity;
    for (const [word] of textOf(paragraph).matchAll(/\S+/g)) {
      const { width } = paper.measureText(`${word} `);
      if (x + width > WIDTH_PX - MARGIN_PX) [x, y] = [MARGIN_PX, y + lineHeight];
      if (y > HEIGHT_PX - MARGIN_PX) return canvas;
      paper.fillText(word, x, y);
      x += width;
    }
    y += lineHeight / 3;
  }
  return canvas;
}
