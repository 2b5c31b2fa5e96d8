import { detectEngine, scaleQuad, WHOLE_PHOTO } from '@folio/contract/engine/detect';
import { PAGE_DEFAULTS, scanEngine, type PhotographedPage } from '@folio/contract/engine/scan';
import * as v from 'valibot';
import { verb } from '../verb';

export const detectPage = verb({}, async (_, { file, call }) => {
  const { crop, width, height } = await call(detectEngine, 'findPage', { photo: file });
  return { corners: crop && scaleQuad(crop, width, height).map(({ x, y }) => [x, y]) };
});

export const scan = verb(
  { ocr: v.optional(v.boolean(), true) },
  async ({ ocr }, { file, files, out, call }) => {
    const pages: PhotographedPage[] = [];
    for (const photo of [file, ...files.slice(1)]) {
      const { crop } = await call(detectEngine, 'findPage', { photo });
      pages.push({ ...PAGE_DEFAULTS, photo, crop: crop ?? WHOLE_PHOTO });
    }
    return { files: [(await call(scanEngine, 'writePdf', { pages, ocr, out })).path] };
  },
);
