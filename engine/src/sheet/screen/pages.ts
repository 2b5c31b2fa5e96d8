import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { CallContext } from '../../page/context';
import { createCanvas, paperOf } from '../../pages/canvas';
import type { PageSource, Size } from '../../pages/source';
import { visibleSheets } from '../model/workbook';
import { openWorkbook } from '../open';
import { paintArea } from '../paint/paint-area';
import { mirror } from '../paint/pen';
import type { Scene } from '../paint/scene';
import { SheetImages } from './images';
import { screenScene } from './scene';

const MIN_PAGE_WIDTH = 420;
const MAX_PAGE_WIDTH = 900;
const RIGHT_MARGIN = 12;

/** In the shape of A4, and as wide as the sheet's content within limits. */
function pageSizeOf({ layout }: Scene): Size {
  const content = layout.rectOf(layout.contentArea());
  const width = Math.min(MAX_PAGE_WIDTH, Math.max(MIN_PAGE_WIDTH, content.width + RIGHT_MARGIN));
  return { width, height: width * Math.SQRT2 };
}

/** The first cells of each visible sheet as a page. */
export async function openSheetPages(context: CallContext, file: DocumentFile): Promise<PageSource> {
  const open = await openWorkbook(context, file);
  const sheets = visibleSheets(open.workbook);
  const images = new SheetImages(context.assets, open);
  const scenes: Promise<Scene>[] = [];
  const sceneAt = (index: number): Promise<Scene> => {
    const sheet = sheets[index];
    if (!sheet) throw new FolioError('noSuchPage', undefined, { page: index + 1, pageCount: sheets.length });
    return (scenes[index] ??= screenScene(context.assets, open, sheet));
  };

  return {
    pageCount: sheets.length,
    size: async (index) => pageSizeOf(await sceneAt(index)),
    draw: async (index, region) => {
      const scene = await sceneAt(index);
      const { isRightToLeft } = scene.sheet.setup;
      const x = isRightToLeft ? pageSizeOf(scene).width - region.x - region.width : region.x;
      const area = scene.layout.areaUnder({ ...region, x });
      await images.load(scene, area);
      const canvas = createCanvas(region.width * region.scale, region.height * region.scale);
      const pen = paperOf(canvas);
      const corner = scene.layout.rectOf(area);
      pen.scale(region.scale, region.scale);
      if (isRightToLeft) mirror(pen, { x: 0, width: region.width });
      pen.translate(corner.x - x, corner.y - region.y);
      paintArea(pen, scene, area, {
        gridLines: scene.sheet.setup.showsGridLines,
        hairline: Math.min(1, 1 / region.scale),
        paintImage: (image, rect) => images.paint(pen, image, rect),
      });
      return canvas;
    },
    close: () => {},
  };
}
