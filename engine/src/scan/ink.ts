// All of this works on a page whose light has been evened out, so that its paper is white.
import type { Size } from '../pages/source';
import {
  blueOf,
  blurred,
  brightnessOf,
  darkestWithin,
  emptyPlane,
  greenOf,
  redOf,
  WHITE_PIXEL,
  wordsOf,
  type Pixels,
} from './plane';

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
  const { width, height } = page;
  const pixels = wordsOf(page);
  const ink = new Uint8Array(pixels.length);
  const rows = SHARPEN_PX * width;

  function markRow(first: number): void {
    for (let at = first; at < first + width; at++) {
      if (pixels[at] === WHITE_PIXEL) continue;
      const own = brightnessOf(pixels[at]);
      if (own > NEARLY_WHITE) continue;
      const beside = brightnessOf(pixels[at - SHARPEN_PX]) + brightnessOf(pixels[at + SHARPEN_PX]);
      const around = (beside + brightnessOf(pixels[at - rows]) + brightnessOf(pixels[at + rows])) / 4;
      if (own + SHARPENING * (own - around) < LIGHTEST_INK) ink[at] = 1;
    }
  }

  for (let y = SHARPEN_PX; y < height - SHARPEN_PX; y++) markRow(y * width);
  return ink;
}

/** Visits each unbroken stretch of ink in each row. `end` is the column behind it. */
export function forEachStroke(
  ink: InkMask,
  width: number,
  visit: (y: number, start: number, end: number) => void,
): void {
  for (let y = 0; y * width < ink.length; y++) {
    const row = ink.subarray(y * width, (y + 1) * width);
    let start = row.indexOf(1);
    while (start >= 0) {
      let end = start + 1;
      while (end < width && row[end]) end++;
      visit(y, start, end);
      start = row.indexOf(1, end);
    }
  }
}

/** Takes the black print off a page and returns it. Colours, pictures and faint marks stay on the page. */
export function liftBlackPrint(page: Pixels): InkMask {
  const { width } = page;
  const ink = findInk(page);
  const isText = textTiles(page);
  const tilesAcross = Math.ceil(width / TILE_PX);
  forEachStroke(ink, width, (y, start, end) => {
    const firstTile = Math.floor(y / TILE_PX) * tilesAcross;
    for (let x = start; x < end; x++)
      if (!isText[firstTile + Math.floor(x / TILE_PX)]) ink[y * width + x] = 0;
  });

  const pixels = wordsOf(page);
  forEachStroke(ink, width, (y, start, end) => {
    const [left, right] = [Math.max(0, start - FRINGE_PX), Math.min(width, end + FRINGE_PX)];
    for (let row = y - FRINGE_PX; row <= y + FRINGE_PX; row++) {
      for (let x = left; x < right; x++) pixels[row * width + x] = WHITE_PIXEL;
    }
  });
  return ink;
}

/** For each tile, whether it holds only black on white. */
function textTiles(page: Pixels): boolean[] {
  const whiteness = emptyPlane({
    width: Math.ceil(page.width / TILE_PX),
    height: Math.ceil(page.height / TILE_PX),
  });
  const pixels = wordsOf(page);
  const colourfulness: number[] = [];
  for (let top = 0; top < page.height; top += TILE_PX) {
    for (let left = 0; left < page.width; left += TILE_PX) {
      const { white, colour } = surveyTile(pixels, page, left, top);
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
  pixels: Int32Array,
  { width, height }: Size,
  left: number,
  top: number,
): { white: number; colour: number } {
  const [right, bottom] = [Math.min(width, left + TILE_PX), Math.min(height, top + TILE_PX)];
  let [red, green, blue, marked] = [0, 0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let at = y * width + left; at < y * width + right; at++) {
      const pixel = pixels[at] ?? 0;
      if (looksWhite(pixel)) continue;
      red += redOf(pixel);
      green += greenOf(pixel);
      blue += blueOf(pixel);
      marked++;
    }
  }
  return {
    white: 1 - marked / ((right - left) * (bottom - top)),
    colour: (Math.max(red, green, blue) - Math.min(red, green, blue)) / Math.max(1, marked),
  };
}

/** Whether nothing that could be seen is on the page. */
export function isBlank(page: Pixels): boolean {
  const pixels = wordsOf(page);
  for (let first = 0; first < pixels.length; first += page.width) {
    if (!isBlankRow(pixels.subarray(first, first + page.width))) return false;
  }
  return true;
}

function isBlankRow(row: Int32Array): boolean {
  for (let x = 0; x < row.length; x++) if (!looksWhite(row[x] ?? 0)) return false;
  return true;
}

function looksWhite(pixel: number): boolean {
  return pixel === WHITE_PIXEL || Math.min(redOf(pixel), greenOf(pixel), blueOf(pixel)) > NEARLY_WHITE;
}
