import type { InputFile } from '@folio/contract/engine/files';
import { installFont } from '../fonts/load';
import type { CallContext } from '../page/context';
import { createCanvas, paperOf } from '../pages/canvas';
import { A4 } from '../pages/paper';
import type { PageSource } from '../pages/source';
import { linesOf, readTextFile } from './lines';
import { columnsOf, wrapLine } from './wrap';

// A typewriter's font keeps what was lined up with spaces or tabs in line.
const FONT_SIZE = 10;
const COLUMN_WIDTH = 6;
const LINE_HEIGHT = 13;
const COLUMNS = 80;
const MARGIN = (A4.width - COLUMNS * COLUMN_WIDTH) / 2;
const LINES_PER_PAGE = Math.floor((A4.height - 2 * MARGIN) / LINE_HEIGHT);

/** The lines of each A4 page. A form feed starts a new one. */
export async function paginateText(context: CallContext, file: InputFile): Promise<string[][]> {
  const { text } = await readTextFile(context, file);
  return text
    .trimEnd()
    .split('\f')
    .flatMap((part) => {
      const lines = linesOf(part).flatMap((line) => wrapLine(line.text, COLUMNS));
      const length = Math.max(1, Math.ceil(lines.length / LINES_PER_PAGE));
      return Array.from({ length }, (_, page) =>
        lines.slice(page * LINES_PER_PAGE, (page + 1) * LINES_PER_PAGE),
      );
    });
}

export function drawTextPage(
  lines: string[],
  pen: Pick<CanvasRenderingContext2D, 'font' | 'fillText'>,
): void {
  pen.font = `${FONT_SIZE}px Cousine`;
  lines.forEach((line, index) => pen.fillText(line, MARGIN, MARGIN + index * LINE_HEIGHT + FONT_SIZE));
}

export async function openTextPages(context: CallContext, file: InputFile): Promise<PageSource> {
  const pages = await paginateText(context, file);
  return {
    pageCount: pages.length,
    size: () => Promise.resolve(A4),
    draw: async (index, { x, y, width, height, scale }) => {
      await installFont(context.assets, { family: 'Cousine', bold: false, italic: false });
      const canvas = createCanvas(width * scale, height * scale);
      const paper = paperOf(canvas);
      paper.setTransform(scale, 0, 0, scale, -x * scale, -y * scale);
      paper.fillStyle = 'black';
      drawTextPage(pages[index] ?? [], paper);
      return canvas;
    },
    text: (index) =>
      Promise.resolve(
        (pages[index] ?? []).map((text, line) => ({
          text,
          x: MARGIN,
          y: MARGIN + line * LINE_HEIGHT,
          width: columnsOf(text) * COLUMN_WIDTH,
          height: LINE_HEIGHT,
          angle: 0,
          endsLine: true,
        })),
      ),
    close: () => {},
  };
}
