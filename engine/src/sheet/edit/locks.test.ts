import { editing } from '@folio/test/engine/workbook';
import { xlsx } from '@folio/test/fixtures/xlsx';

const protectedFile = xlsx({
  cells: { A1: 1, B1: { style: '<protection locked="0"/>' } },
  after: '<sheetProtection sheet="1"/>',
});

test.each([
  ['sheetProtected', protectedFile],
  ['pivotLocked', xlsx({ pivot: 'A1:B5' })],
  [
    'partOfArray',
    xlsx({
      cells: { A1: { formula: '{1;2}', formulaAttributes: 't="array" ref="A1:A2"', value: 1 }, A2: 2 },
    }),
  ],
])('a cell is locked with the reason %s', async (code, file) => {
  await expect((await editing(file)).type('A1', '5')).rejects.toMatchObject({ code });
});

test('a pivot table that has no size yet locks all that it could grow into', async () => {
  const book = await editing(xlsx({ pivot: 'A1' }));

  expect(book.state('E4').cell.lock).toBe('pivotLocked');
});

test('an unlocked cell of a protected sheet takes input', async () => {
  const book = await editing(protectedFile);

  await book.type('B1', '5');

  expect(book.value('B1')).toBe(5);
});
