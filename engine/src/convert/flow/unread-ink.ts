// Recognition gives only words. Whatever other ink a scanned page has is a logo, a stamp, a signature or a figure.
import type { CallContext } from '../../page/context';
import { discardCanvas, scaleThatFits } from '../../pages/canvas';
import type { PageSource, Size } from '../../pages/source';
import { grown, rotation } from '../../pdf/drawing/matrix';
import { offscreenContext } from '../../pdf/drawing/pictures';
import {
  around,
  boxOf,
  heightOf,
  holds,
  rectOf,
  transformBox,
  turned,
  widthOf,
  type Box,
} from '../../pdf/layout/boxes';
import { clustersOf } from '../../pdf/layout/clusters';
import type { PageMarks, Word } from '../../pdf/layout/model';
import { median, runsOf } from '../../pdf/layout/statistics';

/** A page is drawn with a pixel for each point, unless it is larger than A3. */
const MAX_PIXELS = 1_000_000;
/** It is looked at in squares of this many pixels. */
const CELL = 3;
/** Ink is darker than this share of the paper's brightness. */
const INK_BRIGHTNESS = 0.75;
/** In font sizes. A recognised word's box is only an estimate. */
const WORD_MARGIN = 0.25;
/** The strokes of one signature lie within this many points of one another. */
const REACH = 9;
/** Anything thinner is a line or a speck. */
const MIN_SIDE = 15;
/** A stamp or a signature may lie over this many words. */
const MAX_COVERED_WORDS = 3;
/** Against the page's usual size of type. */
const SCRIBBLE_SIZE = 2.5;

/** The marks of all pages, with the ink beside the recognised words of scanned ones as pictures. */
export async function withUnreadInk(
  context: CallContext,
  pages: PageSource,
  marks: PageMarks[],
): Promise<PageMarks[]> {
  const completed = [...marks];
  for (const [index, page] of marks.entries()) {
    if (page.words.length === 0 || !page.words.every(({ look }) => look.isRecognized)) continue;
    context.progress(index, marks.length);
    const canvas = await pages.draw(index, {
      x: 0,
      y: 0,
      ...page.size,
      scale: scaleThatFits(page.size, 1, MAX_PIXELS),
    });
    completed[index] = withInkOf(canvas, page);
    discardCanvas(canvas);
    await pages.release?.(index);
  }
  return completed;
}

function withInkOf(canvas: HTMLCanvasElement, page: PageMarks): PageMarks {
  const scribbles = scribblesOn(page);
  const printed = page.words.filter((word) => !scribbles.includes(word));
  const scale = canvas.width / page.size.width;
  const ink = inkBoxes(pixelsWithout(printed, canvas, scale)).map((box) =>
    transformBox([1 / scale, 0, 0, 1 / scale, 0, 0], box),
  );
  const pictures = picturesOf(ink, printed.map(asShown), page.size);
  const pictured = scribbles.filter((word) => pictures.some((box) => holds(box, asShown(word))));
  return {
    ...page,
    words: page.words.filter((word) => !pictured.includes(word)),
    pictures: [...page.pictures, ...pictures],
  };
}

const asShown = (word: Word): Word => turned(word, word.angle);

/** Recognition reads a signature as a few huge letters. Near the top of a page, those are more likely its title. */
function scribblesOn({ words, size }: PageMarks): Word[] {
  const usual = median(words.map(({ look }) => look.size)) ?? Infinity;
  return words.filter(
    (word) =>
      word.look.size > SCRIBBLE_SIZE * usual && asShown(word).top > size.height / 3 && !isNumber(word),
  );
}

const isNumber = ({ text }: Word): boolean => /\d\d/.test(text);

function picturesOf(ink: Box[], words: Word[], { width, height }: Size): Box[] {
  // The scanner's lid and the desk show at the edges.
  const strokes = clustersOf(ink, 1)
    .map(around)
    .filter(({ left, top, right, bottom }) => Math.min(left, top, width - right, height - bottom) > CELL);
  // Words in a picture are no longer text, so a frame or a table's lines must not become one.
  const sparesText = (box: Box): boolean => {
    const covered = words.filter((word) => word.text.length > 1 && holds(box, word));
    return covered.length <= MAX_COVERED_WORDS && !covered.some(isNumber);
  };
  return clustersOf(strokes, REACH)
    .flatMap((near) => (sparesText(around(near)) ? around(near) : near.filter(sparesText)))
    .filter((box) => Math.min(widthOf(box), heightOf(box)) >= MIN_SIDE);
}

function pixelsWithout(words: Word[], canvas: HTMLCanvasElement, scale: number): ImageData {
  const pen = offscreenContext(canvas.width, canvas.height);
  pen.drawImage(canvas, 0, 0);
  pen.fillStyle = 'white';
  for (const word of words) {
    const { x, y, width, height } = grown(rectOf(word), WORD_MARGIN * word.look.size);
    pen.setTransform(...rotation(word.angle));
    pen.scale(scale, scale);
    pen.fillRect(x, y, width, height);
  }
  return pen.getImageData(0, 0, canvas.width, canvas.height);
}

/** Each stretch of inked squares in a row, in pixels. */
function inkBoxes(pixels: ImageData): Box[] {
  const rows = darkestInSquares(pixels);
  const paper = median(rows.flat()) ?? 0;
  return rows.flatMap((squares, row) => {
    const inked = squares.flatMap((darkest, column) => (darkest < INK_BRIGHTNESS * paper ? [column] : []));
    return runsOf(inked, (column, last) => column === last + 1).map((run) =>
      boxOf({ x: run[0] * CELL, y: row * CELL, width: run.length * CELL, height: CELL }),
    );
  });
}

/** Going by the darkest channel, a coloured logo counts as ink too. */
function darkestInSquares({ data, width, height }: ImageData): number[][] {
  const darkestAt = (left: number, top: number): number => {
    let darkest = 255;
    for (let y = top; y < top + CELL; y++) {
      const start = 4 * (y * width + left);
      for (let at = start; at < start + 4 * CELL; at++) darkest = Math.min(darkest, data[at] ?? 255);
    }
    return darkest;
  };
  return Array.from({ length: Math.floor(height / CELL) }, (_, row) =>
    Array.from({ length: Math.floor(width / CELL) }, (_, column) => darkestAt(column * CELL, row * CELL)),
  );
}
