import { withCode } from '@folio/contract/errors';
import { fontResolver, XlsxWorkbook } from '@silurus/ooxml/xlsx';
import { namespaceOf, PackageEdits } from '../../ooxml/package-edits';
import type { Assets, Bytes } from '../../page/context';
import { createCanvas, discardCanvas, paperOf, scaleThatFits } from '../../pages/canvas';
import { bundledFonts, chartOptions } from '../../pages/office-layout';
import type { Size } from '../../pages/source';
import type { OpenWorkbook, Workbook } from '../model/workbook';
import { EMU_PER_POINT } from '../read/drawings';
import { SPREADSHEET_TYPES } from '../write/new-workbook';

const PIXELS_PER_POINT = 4 / 3;
/** The library always draws row and column headings of this size, in pixels. */
const HEADINGS = { width: 50, height: 22 };
const SHARPNESS = 3;
const MAX_CHART_PIXELS = 3_000_000;

const RELATIONSHIPS = `xmlns:r="${namespaceOf('officeDocument', 'relationships', false)}"`;
const SHEET_NAMESPACES = `xmlns="${namespaceOf('spreadsheetml', 'main', false)}" ${RELATIONSHIPS}`;
const NEWER_CHARTS = 'http://schemas.microsoft.com/office/drawing/2014/chartex';

/** A chart's part, what that should say, and the chart's size in points. */
interface ChartRequest extends Size {
  part: string;
  source: string;
}

/** The layout library draws only whole sheets, so it gets a workbook whose one sheet is this chart. */
export async function drawChart(
  assets: Assets,
  { workbook, conventions }: OpenWorkbook,
  chart: ChartRequest,
): Promise<HTMLCanvasElement> {
  const size = { width: chart.width * PIXELS_PER_POINT, height: chart.height * PIXELS_PER_POINT };
  const dpr = scaleThatFits(size, SHARPNESS, MAX_CHART_PIXELS);
  const [zip, options] = await Promise.all([
    workbookOf(workbook, chart),
    chartOptions(assets, workbook.parts.original),
  ]);
  const whole = createCanvas(1, 1);
  let loaded: XlsxWorkbook | undefined;
  try {
    loaded = await XlsxWorkbook.load(zip.buffer, {
      ...options,
      fonts: [fontResolver(bundledFonts(assets))],
      regionalFormat: conventions.locale,
    });
    const viewport = { width: size.width + HEADINGS.width, height: size.height + HEADINGS.height, dpr };
    await loaded.renderViewport(whole, 0, { row: 1, col: 1, rows: 1, cols: 1 }, viewport);
    const canvas = createCanvas(size.width * dpr, size.height * dpr);
    paperOf(canvas).drawImage(whole, -HEADINGS.width * dpr, -HEADINGS.height * dpr);
    return canvas;
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  } finally {
    loaded?.destroy();
    discardCanvas(whole);
  }
}

function workbookOf({ parts, mainPart, sheets }: Workbook, chart: ChartRequest): Promise<Bytes> {
  const edits = new PackageEdits(parts.original);
  const [sheet, drawing] = ['xl/worksheets/one-chart.xml', 'xl/drawings/one-chart.xml'];
  for (const { part } of sheets) edits.setPart(part, null);
  edits.setPart(chart.part, chart.source);
  edits.addPart(
    drawing,
    drawingXml(chart, edits.relate(drawing, 'chart', chart.part)),
    'application/vnd.openxmlformats-officedocument.drawing+xml',
  );
  edits.addPart(
    sheet,
    `<worksheet ${SHEET_NAMESPACES}><sheetViews><sheetView showGridLines="0" workbookViewId="0"/></sheetViews>` +
      `<sheetData/><drawing r:id="${edits.relate(sheet, 'drawing', drawing)}"/></worksheet>`,
    `${SPREADSHEET_TYPES}.worksheet+xml`,
  );
  const entry = `<sheet name="One chart" sheetId="1" r:id="${edits.relate(mainPart, 'worksheet', sheet)}"/>`;
  edits.setPart(mainPart, `<workbook ${SHEET_NAMESPACES}><sheets>${entry}</sheets></workbook>`);
  return edits.zip();
}

function drawingXml({ width, height, source }: ChartRequest, chartId: string): string {
  const kind = source.includes(`"${NEWER_CHARTS}"`) ? NEWER_CHARTS : namespaceOf('drawingml', 'chart', false);
  return (
    `<xdr:wsDr xmlns:xdr="${namespaceOf('drawingml', 'spreadsheetDrawing', false)}" ` +
    `xmlns:a="${namespaceOf('drawingml', 'main', false)}" ${RELATIONSHIPS}><xdr:oneCellAnchor>` +
    '<xdr:from><xdr:col>0</xdr:col><xdr:colOff>0</xdr:colOff><xdr:row>0</xdr:row><xdr:rowOff>0</xdr:rowOff></xdr:from>' +
    `<xdr:ext cx="${Math.round(width * EMU_PER_POINT)}" cy="${Math.round(height * EMU_PER_POINT)}"/>` +
    `<xdr:graphicFrame><a:graphic><a:graphicData uri="${kind}"><chart xmlns="${kind}" r:id="${chartId}"/>` +
    '</a:graphicData></a:graphic></xdr:graphicFrame><xdr:clientData/></xdr:oneCellAnchor></xdr:wsDr>'
  );
}
