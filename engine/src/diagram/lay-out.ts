import type { Diagram, LabelledDiagram } from '@folio/contract/engine/diagram';
import type { Assets } from '../page/context';
import type { Size } from '../pages/source';
import { loadFont } from '../pdf/drawing/typeface';
import { comparisonScene } from './comparison';
import { flowScene } from './flow';
import { mindMapScene } from './mind-map';
import { boundsOf, FONTS, joined, movedTo, note, wrapLabel, type Scene } from './scene';

const MARGIN = 20;

/** Pictures are shown at the width of their page, where the text of a narrow diagram would be huge. */
const MIN_WIDTH = 520;

function sceneOf(diagram: Diagram): Scene {
  switch (diagram.type) {
    case 'flow':
      return flowScene(diagram);
    case 'mindmap':
      return mindMapScene(diagram);
    case 'comparison':
      return comparisonScene(diagram);
  }
}

/** The diagram on its paper, with the label in the bottom right corner. */
export async function layOutDiagram(
  assets: Assets,
  { diagram, label }: LabelledDiagram,
  screenWidth = Infinity,
): Promise<Scene & Size> {
  for (const font of Object.values(FONTS)) await loadFont(assets, font, JSON.stringify(diagram) + label);
  const scene = sceneOf(diagram);
  const bounds = boundsOf(scene);
  const width = Math.max(Math.min(MIN_WIDTH, screenWidth), bounds.width + 2 * MARGIN);
  const text = wrapLabel(label, FONTS.small, MIN_WIDTH);
  const mark = note(text, { x: width - MARGIN - text.width, y: bounds.height + 1.5 * MARGIN });
  const centred = movedTo(scene, { x: (width - bounds.width) / 2, y: MARGIN });
  return {
    ...joined([centred, { boxes: [mark], connectors: [] }]),
    width,
    height: mark.y + mark.height + MARGIN / 2,
  };
}
