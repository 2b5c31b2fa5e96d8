import type { OutputFolder } from '@folio/contract/engine/files';
import type { CallContext } from '../../page/context';
import { createCanvas, discardCanvas, encodeCanvas, paperOf, scaleThatFits } from '../../pages/canvas';
import type { PageSource } from '../../pages/source';
import { analyseLayout } from '../../pdf/layout/analyse';
import { areaOf, rectOf, turned } from '../../pdf/layout/boxes';
import { withDrawnSigns } from '../../pdf/layout/drawn-signs';
import { blocksOf, type FigureBlock, type PageLayout, type PageMarks } from '../../pdf/layout/model';
import { openForLayout, readAllMarks } from '../../pdf/layout/read/open';
import { recognizedMarks } from '../../pdf/layout/recognized';
import { sum } from '../../pdf/layout/statistics';
import { pdfPages } from '../../pdf/pages';
import { recognizePage } from '../../scan/recognize';
import { requireConvertibleLength } from '../task';
import { flowOfLayout } from './layout/sections';
import type { FigureImages } from './layout/blocks';
import type { ReadFlow } from './model';

/** A page with fewer words may be a scan that has been given a stamp, a page number or a watermark. */
const WORDS_OF_A_TEXT_PAGE = 40;
/** Recognition finds a stray word or two in any photo. */
const MIN_WORDS_GAINED = 3;
/** Letters that were turned into curves are hundreds of shapes. */
const SHAPES_OF_OUTLINED_TEXT = 100;
const FIGURE_PIXELS_PER_POINT = 200 / 72;

export const flowOfPdf: ReadFlow = async (context, { file, to, out }) => {
  const pdf = await openForLayout(context, file, { withPictures: true });
  const pages = pdfPages(pdf);
  try {
    requireConvertibleLength(pdf.numPages);
    const marks = (await readAllMarks(pdf, context.progress)).map(withDrawnSigns);
    const layout = analyseLayout(await withScansRead(context, pages, marks, out));
    return flowOfLayout(layout, to === 'docx' ? await drawFigures(context, pages, layout) : undefined);
  } finally {
    await pages.close();
  }
};

function looksScanned({ words, pictures, shapes, size }: PageMarks): boolean {
  if (words.length >= WORDS_OF_A_TEXT_PAGE || words.some(({ look }) => look.isRecognized)) return false;
  const pictured = sum(pictures, areaOf) / (size.width * size.height);
  return (
    pictured > (words.length === 0 ? 0.1 : 0.5) ||
    (words.length === 0 && shapes.length > SHAPES_OF_OUTLINED_TEXT)
  );
}

async function withScansRead(
  context: CallContext,
  pages: PageSource,
  marks: PageMarks[],
  out: OutputFolder,
): Promise<PageMarks[]> {
  const read = [...marks];
  for (const [index, page] of marks.entries()) {
    if (!page.isGarbled && !looksScanned(page)) continue;
    context.progress(index, marks.length);
    const recognized = recognizedMarks(await recognizePage(context, pages, index, out), page.size);
    const realWords = recognized.words.filter(({ text }) => /[\p{L}\d]{3}/u.test(text));
    if (realWords.length >= (page.isGarbled ? 0 : 2 * page.words.length) + MIN_WORDS_GAINED)
      read[index] = recognized;
    await pages.release?.(index);
  }
  return read;
}

async function drawFigures(
  context: CallContext,
  pages: PageSource,
  layout: PageLayout[],
): Promise<FigureImages> {
  const images: FigureImages = new Map();
  for (const [index, page] of layout.entries()) {
    context.progress(index, layout.length);
    for (const figure of blocksOf(page).filter((block) => block.kind === 'figure')) {
      const type = figure.isPhoto ? 'jpeg' : 'png';
      const canvas = await drawFigure(pages, index, figure, page.angle);
      images.set(figure, { type, bytes: await encodeCanvas(canvas, `image/${type}`, 0.9) });
    }
    await pages.release?.(index);
  }
  return images;
}

/** Cuts a figure out of its page as it is shown, and turns it as the page's text was turned. */
async function drawFigure(
  pages: PageSource,
  index: number,
  figure: FigureBlock,
  angle: number,
): Promise<HTMLCanvasElement> {
  const region = rectOf(turned(figure, angle));
  const scale = scaleThatFits(region, FIGURE_PIXELS_PER_POINT);
  const shown = await pages.draw(index, { ...region, scale });
  if (angle === 0) return shown;
  const { width, height } = rectOf(figure);
  const upright = createCanvas(width * scale, height * scale);
  const pen = paperOf(upright);
  pen.translate(upright.width / 2, upright.height / 2);
  pen.rotate(-angle);
  pen.drawImage(shown, -shown.width / 2, -shown.height / 2);
  discardCanvas(shown);
  return upright;
}
