// All of this works on a page whose light has been evened out, so that its paper is white.
import { blurred, brightnessAt, darkestWithin, emptyPlane, WHITE_PIXEL, type Pixels } from './plane';

/** A byte for each pixel: 1 where there is ink. */
export type InkMask = Uint8Array;

const NEARLY_WHITE = 235;
const LIGHTEST_INK = 180;

/** A pixel is sharpened against those this far away, so that hairlines are kept and small loops stay open. */
const SHARPEN_PX = 2;
const SHARPENING = 2;

const TILE_PX = 16;

/** A tile's ink has a colour if its channels differ by more than this on average. */
const LEAST_COLOUR = 34;

/** Where less of a tile and its neighbours is white, they show a picture or a tinted box. */
const LEAST_WHITE_AROUND_TEXT = 0.3;

/** How far the grey fringe of a stroke reaches. */
const FRINGE_PX = 2;

export function findInk(page: Pixels): InkMask {
  const ink = new Uint8Array(page.width * page.height);
  const rows = SHARPEN_PX * page.width;
  for (let pixel = rows; pixel < ink.length - rows; pixel++) {
    const own = brightnessAt(page, pixel);
    if (own > NEARLY_WHITE) continue;
    const beside = brightnessAt(page, pixel - SHARPEN_PX) + brightnessAt(page, pixel + SHARPEN_PX);
    const around = (beside + brightnessAt(page, pixel - rows) + brightnessAt(page, pixel + rows)) / 4;
    if (own + SHARPENING * (own - around) < LIGHTEST_INK) ink[pixel] = 1;
  }
  return ink;
}

/** Takes the black print off a page and returns it. Colours, pictures and faint marks stay on the page. */
export function liftBlackPrint(page: Pixels): InkMask {
  const { width, height } = page;
  const ink = findInk(page);
  const isText = textTiles(page);
  const tilesAcross = Math.ceil(width / TILE_PX);
  const pixels = new Int32Array(page.data.buffer);
  for (let y = 0; y < height; y++) {
    const firstTile = Math.floor(y / TILE_PX) * tilesAcross;
    for (let x = 0, pixel = y * width; x < width; x++, pixel++) {
      if (!ink[pixel]) continue;
      if (isText[firstTile + Math.floor(x / TILE_PX)]) whitenAround(pixels, pixel, width);
      else ink[pixel] = 0;
    }
  }
  return ink;
}

function whitenAround(pixels: Int32Array, centre: number, width: number): void {
  for (let row = centre - FRINGE_PX * width; row <= centre + FRINGE_PX * width; row += width) {
    for (let pixel = row - FRINGE_PX; pixel <= row + FRINGE_PX; pixel++) pixels[pixel] = WHITE_PIXEL;
  }
}

/** For each tile, whether it holds only black on white. */
function textTiles(page: Pixels): boolean[] {
  const whiteness = emptyPlane({
    width: Math.ceil(page.width / TILE_PX),
    height: Math.ceil(page.height / TILE_PX),
  });
  const colourfulness: number[] = [];
  for (let top = 0; top < page.height; top += TILE_PX) {
    for (let left = 0; left < page.width; left += TILE_PX) {
      const { white, colour } = surveyTile(page, left, top);
      whiteness.values[colourfulness.length] = white;
      colourfulness.push(colour);
    }
  }
  const whiteAround = darkestWithin(blurred(whiteness, 1), 1).values;
  return colourfulness.map(
    (colour, tile) => colour < LEAST_COLOUR && (whiteAround[tile] ?? 0) > LEAST_WHITE_AROUND_TEXT,
  );
}

/** The share of a tile that is white, and how far the mean colour of the rest is from grey. */
function surveyTile(
  { width, height, data }: Pixels,
  left: number,
  top: number,
): { white: number; colour: number } {
  const [right, bottom] = [Math.min(width, left + TILE_PX), Math.min(height, top + TILE_PX)];
  let [red, green, blue, marked] = [0, 0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let at = 4 * (y * width + left); at < 4 * (y * width + right); at += 4) {
      if (Math.min(data[at] ?? 0, data[at + 1] ?? 0, data[at + 2] ?? 0) > NEARLY_WHITE) continue;
      red += data[at] ?? 0;
      green += data[at + 1] ?? 0;
      blue += data[at + 2] ?? 0;
      marked++;
    }
  }
  return {
    white: 1 - marked / ((right - left) * (bottom - top)),
    colour: (Math.max(red, green, blue) - Math.min(red, green, blue)) / Math.max(1, marked),
  };
}

/** Whether nothing that could be seen is on the page. */
export function isBlank({ data }: Pixels): boolean {
  for (let at = 0; at < data.length; at++) if ((data[at] ?? 0) <= NEARLY_WHITE) return false;
  return true;
}
