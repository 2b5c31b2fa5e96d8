import type { DiagramCalls, LabelledDiagram } from '@folio/contract/engine/diagram';
import { diagramPage } from '../diagram/paint';
import type { Assets, Handlers } from '../page/context';
import { drawWholePage, encodeCanvas } from '../pages/canvas';
import { PageList } from '../views/pages/page-list';
import { addStyles, createSurface } from '../views/surface';

const PIXELS_PER_POINT = 3;

const CENTRED = '.pages-scroller { display: flex } .pages-column { flex: none; margin-block: auto }';

async function draw(assets: Assets, diagram: LabelledDiagram): Promise<HTMLCanvasElement> {
  const page = await diagramPage(assets, diagram);
  return drawWholePage(page, 0, (await page.size(0)).width * PIXELS_PER_POINT);
}

export const calls: Handlers<DiagramCalls> = {
  show: async ({ appearance, ...diagram }, { assets }) => {
    addStyles(CENTRED);
    await PageList.open(createSurface(appearance), await diagramPage(assets, diagram, innerWidth), {
      language: appearance.language,
    });
  },
  writePng: async ({ out, ...diagram }, context) => {
    const png = await encodeCanvas(await draw(context.assets, diagram), 'image/png');
    return {
      path: await context.write(out, 'diagram.png', png),
      extension: 'png',
      encrypted: false,
      pageCount: 1,
    };
  },
  toDataUri: async (diagram, { assets }) => (await draw(assets, diagram)).toDataURL(),
};
