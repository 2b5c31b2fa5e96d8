import type { CheckCalls } from '@folio/contract/engine/check';
import { applyRules } from '../check/rules';
import type { Handlers } from '../page/context';
import { openParagraphs } from '../paragraphs/open';

export const calls: Handlers<CheckCalls> = {
  applyRules: async ({ file }, context) => applyRules((await openParagraphs(context, file)).paragraphs),
  compareNumbers: async ({ rewordings }) => (await import('../numbers/rewordings')).changeNumbers(rewordings),
};
