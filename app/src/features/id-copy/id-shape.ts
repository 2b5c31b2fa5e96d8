import { mapCorners, scaleQuad, WHOLE_PHOTO, type Crop, type Detection } from '@folio/contract/engine/detect';
import { ID_SIZES, type IdKind } from '@folio/contract/engine/scan-id';

/** Allows for a camera that is tilted by 30 degrees. */
const SHAPE_TOLERANCE = 0.15;

export function aspectOf(kind: IdKind): number {
  return ID_SIZES[kind].width / ID_SIZES[kind].height;
}

/** About where the camera's guide is. */
export function middleOf(photo: Detection, kind: IdKind): Crop {
  const width = 0.84 * Math.min(photo.width, photo.height * aspectOf(kind));
  return mapCorners(WHOLE_PHOTO, ({ x, y }) => ({
    x: 0.5 + ((x - 0.5) * width) / photo.width,
    y: 0.5 + ((y - 0.5) * width) / aspectOf(kind) / photo.height,
  }));
}

/** Whatever is cut out gets the ID's true size. An open passport has the same proportions as one of its pages. */
export function isSurelyTheId({ crop, width, height }: Detection, kind: IdKind): boolean {
  if (!crop || kind === 'passport') return false;
  const [a, b, c, d] = scaleQuad(crop, width, height);
  const across = Math.hypot(b.x - a.x + c.x - d.x, b.y - a.y + c.y - d.y);
  const down = Math.hypot(d.x - a.x + c.x - b.x, d.y - a.y + c.y - b.y);
  const aspect = Math.max(across, down) / Math.min(across, down);
  return Math.abs(Math.log(aspect / aspectOf(kind))) < SHAPE_TOLERANCE;
}
