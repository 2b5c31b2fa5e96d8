import type { SheetCalls } from '@folio/contract/engine/sheet';
import { writeOffice } from '../ooxml/office-file';
import type { Handlers } from '../page/context';
import { openWorkbook } from '../sheet/open';
import { newWorkbook } from '../sheet/write/new-workbook';

export const calls: Handlers<SheetCalls> = {
  newWorkbook: async ({ sheetName, out }, context) => {
    const zip = await newWorkbook([{ name: sheetName, rows: [] }]);
    return writeOffice(context, out, { zip, extension: 'xlsx', password: undefined });
  },

  recalculate: async ({ file, locale }, context) => {
    const [open, { freshResults }] = await Promise.all([
      openWorkbook(context, file, locale),
      import('../sheet/calculation/fresh-results'),
    ]);
    return freshResults(open);
  },
};
