import { editing } from '@folio/test/engine/workbook';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { partsOf, partText } from '@folio/test/fixtures/zip';

const file = xlsx(
  [
    { cells: { A1: 'Price', B1: 2, B2: formula('B1*2', 4), B3: 9 }, chart: 'Sheet1!$B$1:$B$3' },
    { cells: { A1: 1 } },
  ],
  { parts: { 'xl/vbaProject.bin': new Uint8Array([1, 2, 3]) } },
);
const SHEET = 'xl/worksheets/sheet1.xml';

test('changes only the edited cell and the results that follow from it', async () => {
  const book = await editing(file);

  await book.type('B1', '3');

  expect(await book.savedXml()).toBe(
    partText(file, SHEET).replace('<v>2</v>', '<v>3</v>').replace('<v>4</v>', '<v>6</v>'),
  );
});

test('leaves every other part as it was', async () => {
  const book = await editing(file);

  await book.type('A1', 'Preis');

  expect({ ...partsOf(await book.save()), [SHEET]: '' }).toEqual({ ...partsOf(file), [SHEET]: '' });
});

test('keeps a shared formula whose first cell is overwritten', async () => {
  const first = { formula: 'A1*2', formulaAttributes: 't="shared" ref="B1:B2" si="0"', value: 0 };
  const book = await editing(
    xlsx({ cells: { B1: first, B2: { formula: '', formulaAttributes: 't="shared" si="0"', value: 0 } } }),
  );

  await book.type('B1', '1');

  expect((await editing(await book.save())).input('B2')).toBe('=A2*2');
});

test('gives the original parts once every edit is undone', async () => {
  const book = await editing(file);
  await book.type('B1', '3');
  await book.edit('A1', { kind: 'format', change: { bold: true } });
  await book.edit('1:1', { kind: 'insert', lines: 'rows' });
  await book.edit('A1', { kind: 'renameSheet', name: 'Offer' });
  await book.edit('A1', { kind: 'addSheet', name: 'More' });

  while (book.editor.undo());

  expect(partsOf(await book.save())).toEqual(partsOf(file));
});

test('redo brings an edit back with its results', async () => {
  const book = await editing(file);
  await book.type('B1', '3');
  book.editor.undo();

  book.editor.redo();

  expect(book.value('B2')).toBe(6);
});
