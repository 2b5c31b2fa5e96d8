import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError, withCode } from '@folio/contract/errors';
import type { PptxPresentation, PptxTextRunInfo, RenderSlideOptions } from '@silurus/ooxml/pptx';
import { openOfficeZip } from '../ooxml/office-file';
import { CONTENT_TYPES_PART, OfficePackage } from '../ooxml/package';
import { EMU_PER_POINT } from '../ooxml/units';
import type { ByteSource, CallContext } from '../page/context';
import { bundledFonts, drawRegion, layoutInput, withLineEnds, type LayoutInput } from './office-layout';
import { withObjectPictures } from './rewrites/object-pictures';
import { rewritten } from './rewrites/rewrite';
import type { LinkTarget, PageLink, PageSource, Size, TextRun } from './source';

async function inputOf(context: CallContext, source: ByteSource): Promise<LayoutInput> {
  const office = await OfficePackage.open(source);
  const hasVml = (await office.readText(CONTENT_TYPES_PART)).includes('vmlDrawing');
  return layoutInput(context, await rewritten(source, hasVml ? [withObjectPictures] : []), office, 'pptx');
}

export async function layOutSlides(context: CallContext, file: DocumentFile): Promise<PptxPresentation> {
  const source = await openOfficeZip(context, file);
  const [{ fontResolver, PptxPresentation }, { zip, options }] = await Promise.all([
    import('./slides-library'),
    inputOf(context, source),
  ]);
  try {
    const fonts = [fontResolver(bundledFonts(context.assets))];
    return await PptxPresentation.load(zip, { ...options, fonts });
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  }
}

export function slideSize(deck: PptxPresentation): Size {
  return { width: deck.slideWidth / EMU_PER_POINT, height: deck.slideHeight / EMU_PER_POINT };
}

/** Fails for a damaged slide, in whose place the library would draw its error message. */
export async function drawSlide(
  deck: PptxPresentation,
  index: number,
  canvas: HTMLCanvasElement,
  options: RenderSlideOptions,
): Promise<void> {
  const failure = deck.partFailures.find(({ slideIndex }) => slideIndex === index);
  if (failure) throw new FolioError('fileCorrupt', failure.message);
  await deck.renderSlide(canvas, index, options);
}

export function slideLinks(deck: PptxPresentation, index: number, runs: PptxTextRunInfo[]): PageLink[] {
  return runs.flatMap((run) => {
    const target = targetOf(deck, index, run);
    return target ? [{ ...placeOnSlide(run), target }] : [];
  });
}

export async function openSlidePages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  const deck = await layOutSlides(context, file);
  const size = slideSize(deck);
  const runsOf = (index: number): Promise<PptxTextRunInfo[]> => deck.collectSlideRuns(index, size.width);
  return {
    pageCount: deck.slideCount,
    size: () => Promise.resolve(size),
    draw: (index, region) =>
      drawRegion(size, region, (canvas, options) => drawSlide(deck, index, canvas, options)),
    text: async (index) => withLineEnds((await runsOf(index)).map(placeOnSlide)),
    links: async (index) => slideLinks(deck, index, await runsOf(index)),
    close: () => deck.destroy(),
  };
}

/** A run is placed within its shape, which turns around its centre. */
function placeOnSlide(run: PptxTextRunInfo): Omit<TextRun, 'endsLine'> {
  const degrees = run.rotation + (run.textBodyRotation ?? 0);
  const { x, y } = new DOMMatrix()
    .translate(run.shapeX + run.shapeW / 2, run.shapeY + run.shapeH / 2)
    .rotate(degrees)
    .transformPoint({ x: run.inShapeX - run.shapeW / 2, y: run.inShapeY - run.shapeH / 2 });
  return { text: run.text, x, y, width: run.w, height: run.h, angle: (degrees * Math.PI) / 180 };
}

function targetOf(
  deck: PptxPresentation,
  fromIndex: number,
  { hyperlink }: PptxTextRunInfo,
): LinkTarget | undefined {
  if (!hyperlink) return undefined;
  if (hyperlink.kind === 'external') return { url: hyperlink.url };
  const index = hyperlink.slideIndex ?? deck.resolveInternalTarget(hyperlink.ref, fromIndex);
  return index === undefined ? undefined : { page: index + 1, offset: 0 };
}
