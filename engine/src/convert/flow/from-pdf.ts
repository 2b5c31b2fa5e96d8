import type { CallContext } from '../../page/context';
import { createCanvas, discardCanvas, encodeCanvas, paperOf, scaleThatFits } from '../../pages/canvas';
import type { PageSource } from '../../pages/source';
import { analyseLayout } from '../../pdf/layout/analyse';
import { rectOf, turned } from '../../pdf/layout/boxes';
import { withDrawnSigns } from '../../pdf/layout/drawn-signs';
import { blocksOf, type FigureBlock, type PageLayout } from '../../pdf/layout/model';
import { openForLayout, readAllMarks } from '../../pdf/layout/read/open';
import { withScansRead } from '../../pdf/layout/read/scans';
import { pdfPages } from '../../pdf/pages';
import { requireConvertibleLength } from '../task';
import { flowOfLayout } from './layout/sections';
import type { FigureImages } from './layout/blocks';
import type { ReadFlow } from './model';
import { withUnreadInk } from './unread-ink';

const FIGURE_PIXELS_PER_POINT = 200 / 72;

export const flowOfPdf: ReadFlow = async (context, { file, to }) => {
  const pdf = await openForLayout(context, file, { withPictures: true });
  const pages = pdfPages(pdf);
  try {
    requireConvertibleLength(pdf.numPages);
    const drawn = (await readAllMarks(pdf, context.progress)).map(withDrawnSigns);
    const marks = await withScansRead(context, pages, drawn);
    if (to !== 'docx') return flowOfLayout(analyseLayout(marks));
    const layout = analyseLayout(await withUnreadInk(context, pages, marks));
    return flowOfLayout(layout, await drawFigures(context, pages, layout));
  } finally {
    await pages.close();
  }
};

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
