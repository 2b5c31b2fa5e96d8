import fc from 'fast-check';
import { nodeContext } from '../../../../test/engine/context';
import { documentFile } from '../../../../test/engine/page';
import { xlsx, type SheetFixture } from '../../../../test/fixtures/xlsx';
import { cellName } from '../../sheet/model/address';
import { openWorkbook, sceneOf } from '../../sheet/open';
import { readPrintSetup } from '../../sheet/read/print-setup';
import { headerParts } from './sheet-headers';
import { paginate, usedArea } from './sheet-pages';

const measure = (text: string) => 5.5 * text.length;

async function pagesOf(sheet: SheetFixture, names?: Record<string, string>) {
  const open = await openWorkbook(nodeContext(), documentFile('xlsx', xlsx(sheet, { names })));
  const scene = await sceneOf(open, open.workbook.sheets[0], measure);
  return paginate(scene, readPrintSetup(open.workbook, scene.sheet), usedArea(scene, measure));
}

test('a sheet that is a little too wide is shrunk to one page', async () => {
  expect(await pagesOf({ cells: { A1: 1, K1: 2 } })).toMatchObject([{ columns: [[0, 10]] }]);
});

test('a wide sheet keeps the orientation that it asks for', async () => {
  const [{ size }] = await pagesOf({ cells: { A1: 1, Z1: 2 }, after: '<pageSetup orientation="portrait"/>' });
  expect(size.height).toBeGreaterThan(size.width);
});

test('only the print area is printed', async () => {
  const pages = await pagesOf({ cells: { A1: 1, F9: 2 } }, { '_xlnm.Print_Area': 'Sheet1!$B$2:$C$3' });
  expect(pages).toMatchObject([{ rows: [[1, 2]], columns: [[1, 2]] }]);
});

test('title rows are repeated on the second page', async () => {
  const [, second] = await pagesOf(
    { cells: { A1: 'Item', A80: 2 } },
    { '_xlnm.Print_Titles': 'Sheet1!$1:$1' },
  );
  expect(second.rows).toEqual([
    [0, 0],
    [expect.any(Number), 79],
  ]);
});

test('text that runs beyond the last column is not cut off', async () => {
  const [{ columns }] = await pagesOf({ cells: { A1: 'Payable within thirty days' } });
  expect(columns).toEqual([[0, 2]]);
});

test('the pages of any sheet show each of its cells once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(300), fc.nat(60), async (row, column) => {
      const pages = await pagesOf({ cells: { [cellName({ row, column })]: 1 } });
      const shown = pages.map(
        ({ rows: [[top, bottom]], columns: [[left, right]] }) => (bottom - top + 1) * (right - left + 1),
      );
      expect(shown.reduce((a, b) => a + b)).toBe((row + 1) * (column + 1));
    }),
    { seed: 7, numRuns: 12 },
  );
});

test('a footer gets its fields, and loses its formatting', () => {
  const fields = { page: 2, pageCount: 3, sheetName: 'Prices', fileName: '', locale: 'en', now: new Date() };
  expect(headerParts('&L&"Arial,Bold"&12R&&D&C&A&RPage &P of &N', fields)).toEqual({
    left: 'R&D',
    center: 'Prices',
    right: 'Page 2 of 3',
  });
});
