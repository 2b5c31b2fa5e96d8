import { FolioError } from '@folio/contract/errors';
import { createCanvas, paperOf } from '../../pages/canvas';
import type { PdfCanvas } from '../../pdf/drawing/canvas';
import { intersection, overlaps, type Area } from '../../sheet/model/address';
import { hasContent } from '../../sheet/model/cell';
import { forEachCell } from '../../sheet/model/sheet';
import { openWorkbook } from '../../sheet/open';
import { paintArea } from '../../sheet/paint/paint-area';
import { measureWith, roughMeasure, type Measure } from '../../sheet/paint/pen';
import type { PaintOptions, Scene } from '../../sheet/paint/scene';
import { readPrintSetup, type PrintSetup } from '../../sheet/read/print-setup';
import { SheetImages } from '../../sheet/screen/images';
import { screenScene } from '../../sheet/screen/scene';
import { sheetsToExport } from '../sheets';
import { requireConvertibleLength } from '../task';
import { withBitmaps } from './bitmaps';
import type { Print } from './printout';
import { canvasThatDrawsOn } from './redirected-canvas';
import { headerParts, type HeaderFields } from './sheet-headers';
import { paginate, roomOn, usedArea, type SheetPage } from './sheet-pages';

const HAIRLINE = 0.25;
const HEADER_SIZE = 9;
const HEADER_LINE_HEIGHT = 11;

interface PlannedPage extends SheetPage {
  scene: Scene;
  setup: PrintSetup;
}

export const printWorkbook: Print = async (context, { file, sheets, locale, title = '' }, addPage) => {
  const open = await openWorkbook(context, file, locale);
  const pages: PlannedPage[] = [];
  for (const sheet of sheetsToExport(open.workbook, sheets)) {
    const [scene, setup] = [
      await screenScene(context.assets, open, sheet),
      readPrintSetup(open.workbook, sheet),
    ];
    const measure = roughMeasure(measureWith(paperOf(createCanvas(1, 1))));
    for (const page of paginate(scene, setup, usedArea(scene, measure))) {
      if (showsAnything(page, scene, measure)) pages.push({ ...page, scene, setup });
    }
  }
  requireConvertibleLength(pages.length);
  if (pages.length === 0) throw new FolioError('nothingToConvert', 'The print areas are empty.');

  const images = new SheetImages(context.assets, open);
  const fields = { pageCount: pages.length, fileName: title, locale, now: new Date() };
  await withBitmaps(async (bitmaps) => {
    for (const [index, page] of pages.entries()) {
      context.progress(index, pages.length);
      for (const area of areasOf(page)) await images.load(page.scene, area);
      await addPage(page.size, (canvas) => {
        drawHeaderAndFooter(canvas, page.setup, {
          ...fields,
          page: index + 1,
          sheetName: page.scene.sheet.name,
        });
        return canvasThatDrawsOn(canvas, bitmaps, 1, (pen) =>
          drawCells(pen, canvas, page, (image, rect) => images.paint(pen, image, rect)),
        );
      });
    }
  });
};

/** The repeated titles, and last the page's own cells. */
function areasOf({ rows, columns }: SheetPage): Area[] {
  return rows.flatMap(([top, bottom]) => columns.map(([left, right]) => ({ top, bottom, left, right })));
}

/** One cell far from the others would otherwise bring hundreds of blank pages. */
function showsAnything(page: SheetPage, { sheet, styles, layout }: Scene, measure: Measure): boolean {
  const area = areasOf(page).at(-1);
  if (!area) return false;
  let shows = sheet.attachments.drawings.some((drawing) =>
    overlaps(layout.areaUnder(layout.rectOfDrawing(drawing)), area),
  );
  forEachCell(
    sheet,
    (cell, _, column) => {
      if (shows || !hasContent(cell)) return;
      const { font, wraps } = styles.at(cell.style);
      const runsIn = (): boolean =>
        typeof cell.value === 'string' &&
        !wraps &&
        measure(cell.value, font) > layout.columns.sizeOf(column, area.left - 1);
      shows = column >= area.left || runsIn();
    },
    { ...area, left: 0 },
  );
  return shows;
}

function drawCells(
  pen: CanvasRenderingContext2D,
  canvas: PdfCanvas,
  page: PlannedPage,
  paintImage: PaintOptions['paintImage'],
): void {
  const { scene, setup, scale } = page;
  const { layout } = scene;
  const width = scale * page.columns.reduce((sum, span) => sum + layout.columns.sizeOf(...span), 0);
  const { isRightToLeft } = scene.sheet.setup;
  const margin =
    setup.margins[isRightToLeft ? 'right' : 'left'] +
    (setup.isCentered ? (roomOn(page.size, setup).width - width) / 2 : 0);
  let y = setup.margins.top;
  for (const [top, bottom] of page.rows) {
    let x = margin;
    for (const [left, right] of page.columns) {
      const area = { top, bottom, left, right };
      const [across, start] = isRightToLeft ? [-scale, page.size.width - x] : [scale, x];
      pen.setTransform(across, 0, 0, scale, start, y);
      paintArea(pen, scene, area, { gridLines: setup.printsGridLines, hairline: HAIRLINE, paintImage });
      canvas.setTransform(across, 0, 0, scale, start, y);
      addLinks(canvas, scene, area);
      x += scale * layout.columns.sizeOf(left, right);
    }
    y += scale * layout.rows.sizeOf(top, bottom);
  }
}

function addLinks(canvas: PdfCanvas, { sheet, layout }: Scene, area: Area): void {
  const corner = layout.rectOf(area);
  canvas.translate(-corner.x, -corner.y);
  for (const { url, area: linked } of sheet.setup.links) {
    const shown = intersection(linked, area);
    const box = shown && layout.rectOf(shown);
    if (url && box && box.width * box.height > 0) canvas.link(box, { url });
  }
}

function drawHeaderAndFooter(
  canvas: PdfCanvas,
  { header, footer, margins }: PrintSetup,
  fields: HeaderFields,
): void {
  const { width, height } = canvas.size;
  const anchors = { left: margins.left, center: width / 2, right: width - margins.right };
  const draw = (codes: string, middle: number): void => {
    const parts = headerParts(codes, fields);
    for (const side of ['left', 'center', 'right'] as const) {
      const lines = parts[side].split(/\r?\n/);
      const top = middle - ((lines.length - 1) * HEADER_LINE_HEIGHT) / 2;
      canvas.textAlign = side;
      lines.forEach((line, index) => canvas.fillText(line, anchors[side], top + index * HEADER_LINE_HEIGHT));
    }
  };
  canvas.font = `${HEADER_SIZE}px Carlito`;
  canvas.textBaseline = 'middle';
  draw(header, margins.top / 2);
  draw(footer, height - margins.bottom / 2);
}
