import type { Detection } from '@folio/contract/engine/detect';
import type { Bytes } from '../../page/context';
import { pixelsOf, withPhoto } from '../photo';
import { DETECTION_SIZE_PX, detectPage } from './detect-page';

export function findPageIn(file: Bytes): Promise<Detection> {
  return withPhoto(file, (photo) => {
    const { width, height } = photo;
    const pixels = pixelsOf(
      photo,
      { x: 0, y: 0, width, height },
      DETECTION_SIZE_PX / Math.max(width, height),
    );
    return { width, height, crop: detectPage(pixels) };
  });
}
