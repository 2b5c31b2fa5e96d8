import { hasCode } from '@folio/contract/errors';
import { decodeImage } from '../../pages/image';
import type { Rect } from '../../pages/source';
import { overlaps, type Area } from '../model/address';
import type { Chart, Picture } from '../model/drawing';
import type { OpenWorkbook } from '../open';
import { fillRect } from '../paint/pen';
import type { Scene } from '../paint/scene';

const PLACEHOLDER_COLOR = 'rgb(120 128 140 / 15%)';

/** The pictures and charts of a workbook, each made when it first comes into view. */
export class SheetImages {
  private readonly requested = new Set<string>();
  private readonly ready = new Map<string, CanvasImageSource>();

  constructor(private readonly open: OpenWorkbook) {}

  /** Tells whether there is more to paint than before. */
  async load({ sheet, layout }: Scene, area: Area): Promise<boolean> {
    const before = this.ready.size;
    for (const drawing of sheet.attachments.drawings) {
      const { content } = drawing;
      if (content.kind !== 'picture' || this.requested.has(content.part)) continue;
      if (!overlaps(layout.areaUnder(layout.rectOfDrawing(drawing)), area)) continue;
      this.requested.add(content.part);
      try {
        this.ready.set(
          content.part,
          await decodeImage(await this.open.workbook.parts.original.readBytes(content.part)),
        );
      } catch (error) {
        // A picture in a format that browsers can't decode keeps its placeholder.
        if (!hasCode(error, 'fileCorrupt')) throw error;
      }
    }
    return this.ready.size > before;
  }

  paint(pen: CanvasRenderingContext2D, { part }: Picture | Chart, rect: Rect): void {
    const image = this.ready.get(part);
    if (image) pen.drawImage(image, rect.x, rect.y, rect.width, rect.height);
    else fillRect(pen, rect, PLACEHOLDER_COLOR);
  }
}
