import { editing } from '@folio/test/engine/workbook';
import { xlsx } from '@folio/test/fixtures/xlsx';

test('every kind of format is still there after saving', async () => {
  const font = {
    fontName: 'Arial',
    fontSize: 14,
    bold: true,
    italic: true,
    underline: true,
    strike: true,
    color: '#C00000',
  };
  const change = {
    ...font,
    fill: '#FFF2CC',
    horizontal: 'center',
    vertical: 'top',
    wraps: true,
    numberStyle: 'currency',
    decimals: 3,
  };
  const book = await editing(xlsx({}));

  await book.edit('B2', { kind: 'format', change });

  expect((await editing(await book.save())).state('B2').cell.format).toEqual(change);
});

test('a whole column is formatted without storing its empty cells', async () => {
  const book = await editing(xlsx({}));

  await book.edit('B:B', { kind: 'format', change: { bold: true } });

  expect([book.state('B900000').cell.format.bold, book.workbook.sheets[0].rows]).toEqual([true, []]);
});

test('an outside border goes only around the edge', async () => {
  const book = await editing(xlsx({}));

  await book.edit('A1:B2', { kind: 'format', change: { borders: 'outside' } });

  expect(Object.keys(book.workbook.styles.at(book.cell('A1').style).borders)).toEqual(['left', 'top']);
});

test.each([
  ['#,##0.00 "€"', 3, '1,234.500 €'],
  ['0.0%', 0, '123450%'],
  [undefined, 2, '1234.50'],
])('%s with %d decimals shows %s', async (format, decimals, shown) => {
  const book = await editing(xlsx({ cells: { A1: { value: 1234.5, format } } }));

  await book.edit('A1', { kind: 'format', change: { decimals } });

  expect(book.shown('A1')).toBe(shown);
});

test('a new width leaves the columns beside it as they were', async () => {
  const book = await editing(xlsx({ before: '<cols><col min="1" max="3" width="20"/></cols>' }));

  await book.edit('B1', { kind: 'columnWidth', width: 5 });

  expect(['A1', 'B1', 'C1'].map((name) => book.state(name).cell.columnWidth)).toEqual([20, 5, 20]);
});

test('merging is refused where it would hide a value', async () => {
  const book = await editing(xlsx({ cells: { A1: 1, B1: 2 } }));

  await expect(book.edit('A1:B1', { kind: 'merge' })).rejects.toMatchObject({ code: 'mergeHidesValues' });
});

test('formatting a whole row leaves its empty cells the format of their column', async () => {
  const book = await editing(xlsx({}));
  await book.edit('B:B', { kind: 'format', change: { numberStyle: 'percent' } });

  await book.edit('2:2', { kind: 'format', change: { bold: true } });

  expect(book.state('B2').cell.format).toMatchObject({ bold: true, numberStyle: 'percent' });
});

test('formatting a whole column reaches the empty cells of a formatted row', async () => {
  const book = await editing(xlsx({}));
  await book.edit('2:2', { kind: 'format', change: { bold: true } });

  await book.edit('B:B', { kind: 'format', change: { numberStyle: 'percent' } });

  expect(book.state('B2').cell.format).toMatchObject({ bold: true, numberStyle: 'percent' });
});
