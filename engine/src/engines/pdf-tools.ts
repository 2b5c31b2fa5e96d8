import type { PdfToolCalls } from '@folio/contract/engine/pdf-tools';
import type { Handlers } from '../page/context';
import { merge } from '../pdf/tools/merge';
import { protect } from '../pdf/tools/protect';
import { sortPages, split } from '../pdf/tools/split';

export const calls: Handlers<PdfToolCalls> = {
  merge,
  split,
  sortPages,
  protect,
  watermark: async (params, context) => (await import('../pdf/tools/watermark')).watermark(params, context),
  shrink: async (params, context) => (await import('../pdf/tools/shrink')).shrink(params, context),
};
