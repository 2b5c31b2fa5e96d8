import { mapCorners, scaleQuad, type Crop, type Quad } from '@folio/contract/engine/detect';
import type { PhotographedSheet } from '@folio/contract/engine/scan';
import type { CallContext } from '../page/context';
import { scaleThatFits } from '../pages/canvas';
import type { Rect, Size } from '../pages/source';
import { areaOf, centreOf } from './geometry';
import { paperSizeFor, scaledSize, wholePixels } from './page-size';
import { trueAspectOf } from './perspective';
import { pixelsOf, withPhoto } from './photo';
import type { Pixels } from './plane';
import { warp } from './warp';

/** How far a page's proportions may be from A4's or Letter's: as a camera tells them, and as a whole picture has them. */
const ESTIMATE_TOLERANCE = 0.05;
const EXACT_TOLERANCE = 0.01;

/** `warp` would skip pixels if it shrank a photo more than this, so the canvas shrinks it first. */
const MOST_SHRINKING_BY_WARP = 0.6;

/** Under a millimetre of each side is cut away, so that no line of the desk shows. */
const TRIM = 0.006;

export interface StraightPage {
  pixels: Pixels;
  /** In points. */
  size: Size;
  /** How many of the photo's pixels show the page. */
  photoPixels: number;
}

/** A photographed page as seen from straight above. `pixelsFor` says how many pixels it gets for those that it has. */
export async function straightenPage(
  context: CallContext,
  { photo: file, crop, rotation }: PhotographedSheet,
  pixelsFor: (photoPixels: number) => number,
): Promise<StraightPage> {
  return withPhoto(await context.read(file), (photo) => {
    const isWholePhoto = areaOf(crop) === 1;
    const corners = cornersIn(photo, isWholePhoto ? crop : trimmed(crop), rotation);
    const size = paperSizeFor(
      trueAspectOf(corners, photo),
      isWholePhoto ? EXACT_TOLERANCE : ESTIMATE_TOLERANCE,
    );
    const photoPixels = areaOf(corners);
    const scale = Math.sqrt(pixelsFor(photoPixels) / (size.width * size.height));
    return { size, photoPixels, pixels: straighten(photo, corners, scaledSize(size, scale)) };
  });
}

function trimmed(crop: Crop): Crop {
  const centre = centreOf(crop);
  return mapCorners(crop, ({ x, y }) => ({ x: x + TRIM * (centre.x - x), y: y + TRIM * (centre.y - y) }));
}

/** A crop in the photo's pixels, starting at the corner that is top left once it is turned clockwise. */
export function cornersIn(photo: Size, crop: Crop, degrees: number): Quad {
  const [a, b, c, d] = crop;
  return degrees > 0
    ? cornersIn(photo, [d, a, b, c], degrees - 90)
    : scaleQuad(crop, photo.width, photo.height);
}

/** Stretches the part of a photo between four corners over a rectangle. */
export function straighten(photo: ImageBitmap, corners: Quad, size: Size): Pixels {
  const part = boundsWithin(photo, corners);
  const shrinking = Math.sqrt((size.width * size.height) / areaOf(corners));
  const source = pixelsOf(photo, part, scaleThatFits(part, Math.min(1, shrinking / MOST_SHRINKING_BY_WARP)));
  const inPart = mapCorners(corners, ({ x, y }) => ({ x: x - part.x, y: y - part.y }));
  return warp(
    source,
    scaleQuad(inPart, source.width / part.width, source.height / part.height),
    wholePixels(size),
  );
}

function boundsWithin(photo: Size, corners: Quad): Rect {
  const span = (values: number[], limit: number): [start: number, length: number] => {
    const start = Math.max(0, Math.min(limit - 1, ...values.map(Math.floor)));
    return [start, Math.max(1, Math.min(limit, Math.max(...values.map(Math.ceil))) - start)];
  };
  const [x, width] = span(
    corners.map((corner) => corner.x),
    photo.width,
  );
  const [y, height] = span(
    corners.map((corner) => corner.y),
    photo.height,
  );
  return { x, y, width, height };
}
