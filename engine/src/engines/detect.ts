import type { DetectCalls, Detection } from '@folio/contract/engine/detect';
import { decodeBase64 } from '../page/base64';
import type { Bytes, Handlers } from '../page/context';
import { DETECTION_SIZE_PX, detectPage } from '../scan/detect/detect-page';
import { pixelsOf, withPhoto } from '../scan/photo';

function findPageIn(file: Bytes): Promise<Detection> {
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

export const calls: Handlers<DetectCalls> = {
  findPage: async ({ photo }, context) => findPageIn(await context.read(photo)),
  findPageInGlimpse: ({ glimpse }) => findPageIn(decodeBase64(glimpse)),
};
