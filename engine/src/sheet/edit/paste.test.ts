import { editing } from '@folio/test/engine/workbook';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';

const file = xlsx([{ cells: { A1: 1, A2: 2, A3: 3, B1: formula('A1*$A$3', 3), C1: 'two\nlines' } }, {}]);

test('other apps get what the cells show', async () => {
  const book = await editing(file);

  expect(book.editor.copy(book.range('A1:C2'), false)).toBe('1\t3\t"two\nlines"\n2\t\t');
});

test('text from another app becomes values, and never a formula', async () => {
  const book = await editing(xlsx({}), 'de-DE');

  await book.edit('A1', { kind: 'paste', text: '1.234,50\t"a\r\nb"\r\n=1+1\t5" disk\r\n' });

  expect(['A1', 'B1', 'A2', 'B2'].map(book.value)).toEqual([1234.5, 'a\nb', '=1+1', '5" disk']);
});

test('a copied formula moves the references without dollar signs', async () => {
  const book = await editing(file);

  await book.copy('B1', 'B2');

  expect(book.input('B2')).toBe('=A2*$A$3');
});

test('fill down copies the first row into the others', async () => {
  const book = await editing(file);

  await book.edit('B1:B3', { kind: 'fillDown' });

  expect(['B2', 'B3'].map(book.value)).toEqual([6, 9]);
});

test('references follow a cell that is cut and pasted', async () => {
  const book = await editing(file);

  await book.move('A1', 'Sheet2!D4');

  expect([book.input('B1'), book.value('B1'), book.value('A1')]).toEqual(['=Sheet2!D4*$A$3', 3, null]);
});

test('a formula that moves to another sheet keeps its cells', async () => {
  const book = await editing(file);

  await book.move('B1', 'Sheet2!A1');

  expect(book.input('Sheet2!A1')).toBe('=Sheet1!A1*Sheet1!$A$3');
});

test.each([
  { cut: 'C4', to: 'C6', range: 'C2:C6', sum: 6 },
  { cut: 'B3:D4', to: 'B4', range: 'C2:C5', sum: 6 },
  { cut: 'C2', to: 'C1', range: 'C1:C4', sum: 6 },
  { cut: 'C3', to: 'C6', range: 'C2:C4', sum: 4 },
  { cut: 'C4', to: 'D6', range: 'C2:C4', sum: 3 },
])('moving $cut to $to makes a sum of C2:C4 one of $range', async ({ cut, to, range, sum }) => {
  const book = await editing(xlsx({ cells: { C2: 1, C3: 2, C4: 3, C9: formula('SUM(C2:C4)', 6) } }));

  await book.move(cut, to);

  expect([book.input('C9'), book.value('C9')]).toEqual([`=SUM(${range})`, sum]);
});

test('a sum that stretches after a moved cell takes in the cells on the way', async () => {
  const book = await editing(xlsx({ cells: { A1: 1, A2: 2, A3: 10, B1: formula('SUM(A1:A2)', 3) } }));

  await book.move('A2', 'A4');

  expect(book.value('B1')).toBe(13);
});
