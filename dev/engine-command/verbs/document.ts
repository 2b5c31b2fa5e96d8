import { documentEngine } from '@folio/contract/engine/document';
import { textOf } from '@folio/contract/engine/paragraphs';
import { formatOf } from '@folio/contract/formats';
import * as v from 'valibot';
import { verb } from '../verb';

const RENDER_WIDTH_PX = 1240;

export const inspect = verb({}, async (_, { file, call }) => ({
  format: formatOf(file),
  pageCount: await call(documentEngine, 'countPages', { file }),
  text: (await call(documentEngine, 'listParagraphs', { file })).map(textOf).join('\n'),
}));

export const render = verb({ page: v.optional(v.number(), 1) }, async ({ page }, { file, out, call }) => ({
  files: [await call(documentEngine, 'render', { file, page, widthPx: RENDER_WIDTH_PX, out })],
}));
