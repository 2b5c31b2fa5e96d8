import type { ConvertCalls } from '@folio/contract/engine/convert';
import { convert } from '../convert/convert';
import type { Handlers } from '../page/context';

export const calls: Handlers<ConvertCalls> = {
  convert,
  listSheets: async ({ file }, context) => (await import('../convert/sheets')).listSheets(context, file),
};
