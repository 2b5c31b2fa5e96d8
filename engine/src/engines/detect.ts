import type { DetectCalls } from '@folio/contract/engine/detect';
import { decodeBase64 } from '../page/base64';
import type { Handlers } from '../page/context';
import { findPageIn } from '../scan/detect/find-page';

export const calls: Handlers<DetectCalls> = {
  findPage: async ({ photo }, context) => findPageIn(await context.read(photo)),
  findPageInGlimpse: ({ glimpse }) => findPageIn(decodeBase64(glimpse)),
};
