import { hasCode } from '@folio/contract/errors';
import type { Assets } from '../../page/context';
import { discardCanvas } from '../../pages/canvas';
import { decodeImage } from '../../pages/image';
import type { Rect, Size } from '../../pages/source';
import { overlaps, type Area } from '../model/address';
import type { Chart, Drawing, Picture } from '../model/drawing';
import type { OpenWorkbook } from '../open';
import type { Scene } from '../paint/scene';
import { withCurrentData } from './chart-data';

const PLACEHOLDER_COLOR = '#C4C8D0';

type Image = HTMLCanvasElement | ImageBitmap;

/** The pictures and charts of a workbook, each made when it first comes into view. */
export class SheetImages {
  private readonly requested = new WeakMap<Scene, Set<Drawing>>();
  private readonly ready = new Map<string, Image>();
  /** What each chart was drawn from, so that it is drawn again only when an edit has changed that. */
  private readonly chartSources = new Map<string, string>();

  constructor(
    private readonly assets: Assets,
    private readonly open: OpenWorkbook,
  ) {}

  /** Tells whether there is something new to paint. */
  async load(scene: Scene, area: Area): Promise<boolean> {
    const { sheet, layout } = scene;
    const requested = this.requested.get(scene) ?? new Set();
    this.requested.set(scene, requested);
    const due = sheet.attachments.drawings.filter(
      (drawing) => !requested.has(drawing) && overlaps(layout.areaUnder(layout.rectOfDrawing(drawing)), area),
    );
    for (const drawing of due) requested.add(drawing);
    for (const drawing of due) await this.make(drawing.content, layout.rectOfDrawing(drawing));
    return due.length > 0;
  }

  /** Nothing until it is loaded, and for one that can't be drawn. */
  imageOf({ part }: Picture | Chart): Image | undefined {
    return this.ready.get(part);
  }

  paint(pen: CanvasRenderingContext2D, content: Picture | Chart, { x, y, width, height }: Rect): void {
    const image = this.imageOf(content);
    if (image) return pen.drawImage(image, x, y, width, height);
    Object.assign(pen, { strokeStyle: PLACEHOLDER_COLOR, lineWidth: 0.5 });
    pen.strokeRect(x, y, width, height);
  }

  private async make(content: Drawing['content'], size: Size): Promise<void> {
    if (!('part' in content) || size.width * size.height === 0) return;
    const { part } = content;
    try {
      if (content.kind === 'chart') await this.makeChart(part, size);
      else if (!this.ready.has(part))
        this.ready.set(part, await decodeImage(await this.open.workbook.parts.original.readBytes(part)));
    } catch (error) {
      // One that is damaged, or in a format that browsers don't decode, keeps its empty frame.
      if (!hasCode(error, 'fileCorrupt')) throw error;
    }
  }

  private async makeChart(part: string, { width, height }: Size): Promise<void> {
    const source = withCurrentData(await this.open.workbook.parts.readText(part), this.open);
    const signature = `${width} ${height} ${source}`;
    if (this.chartSources.get(part) === signature) return;
    this.chartSources.set(part, signature);
    const chart = await (
      await import('./charts')
    ).drawChart(this.assets, this.open, { part, source, width, height });
    const isCurrent = this.chartSources.get(part) === signature;
    const unused = isCurrent ? this.ready.get(part) : chart;
    if (isCurrent) this.ready.set(part, chart);
    if (unused instanceof HTMLCanvasElement) discardCanvas(unused);
  }
}
