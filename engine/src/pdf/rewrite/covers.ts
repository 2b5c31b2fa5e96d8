import { discardCanvas, drawWholePage } from '../../pages/canvas';
import type { PageSource } from '../../pages/source';
import { rotation, transformPoint } from '../drawing/matrix';
import { heightOf, widthOf } from '../layout/boxes';
import type { Fill } from '../layout/model';
import { median } from '../layout/statistics';
import type { TextArea } from './areas';

/** A patch in the colour of the paper, over a line that is part of a picture. */
export interface Cover extends Fill {
  area: TextArea;
}

const SAMPLE_WIDTH_PX = 800;
const SAMPLES_ALONG_A_LINE = 20;
/** In line heights. Recognition draws its boxes tightly, and a line of a photo is never quite straight. */
const MARGIN = 0.22;

export const isPrinted = ({ words }: TextArea): boolean => words.some(({ look }) => look.isRecognized);

export async function coversFor(areas: TextArea[], pages: PageSource, index: number): Promise<Cover[]> {
  const canvas = await drawWholePage(pages, index, SAMPLE_WIDTH_PX);
  const { width, height } = canvas;
  const pixels = canvas.getContext('2d')?.getImageData(0, 0, width, height).data;
  const scale = width / (await pages.size(index)).width;
  discardCanvas(canvas);
  await pages.release?.(index);

  return areas.flatMap((area) =>
    area.lines.map((line) => {
      const margin = MARGIN * heightOf(line);
      const box = {
        left: line.left - margin,
        top: line.top - margin,
        right: line.right + margin,
        bottom: line.bottom + margin,
      };
      const alongEdges = Array.from({ length: SAMPLES_ALONG_A_LINE }, (_, step) => {
        const along = box.left + (widthOf(box) * step) / SAMPLES_ALONG_A_LINE;
        const [x, y] = transformPoint(rotation(area.angle), [
          along,
          step % 2 ? line.top - margin / 2 : line.bottom,
        ]);
        return 4 * (Math.floor(y * scale) * width + Math.floor(x * scale));
      });
      const paper = [0, 1, 2].map((channel) => median(alongEdges.map((at) => pixels?.[at + channel] ?? 255)));
      return { ...box, area, color: `rgb(${paper.join(', ')})` };
    }),
  );
}
