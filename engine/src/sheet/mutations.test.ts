import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { editing } from '@folio/test/engine/workbook';
import { officeMutations, textMutations } from '@folio/test/fixtures/mutations';
import { XLSX_OF_ALL_KINDS } from '@folio/test/fixtures/office-of-all-kinds';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { freshResults } from './calculation/fresh-results';
import { laidOutText, shownColor, shownText } from './locale/display';
import { conventionsFor } from './locale/locale';

const FORMULAS = [
  'ROUND(SUM(A1:A3)*19%,2)&" €"',
  'IF(A1>=2,VLOOKUP(2,$A$1:$B$3,2,FALSE),-A2^3)',
  'SUMPRODUCT((A1:A3>1)*{1;2;3})+COUNTIF(B:B,"a*")',
  'SUM(OFFSET(A1,1,0,2,1),INDIRECT("A"&3),INDEX(A1:B3,2,1))',
  'TEXT(DATE(2027,3,5)+WORKDAY(1,10),"dd.mm.yyyy")&REPT("-",3)&MID(B1,1,2)&FIXED(A1,2)',
  'LET(n,3,SUM(SEQUENCE(n,2),MAKEARRAY(2,2,LAMBDA(r,c,r*c)),FACT(5),COMBIN(6,2)))',
];
const CELLS = { A1: 1, A2: 2, A3: 3, B1: 'ash', B2: 'oak' };

test('a changed workbook is recalculated, edited and saved, or gives a clear error', async () => {
  async function editAndSave(file: Uint8Array) {
    const book = await editing(file);
    await freshResults(book.open);
    book.state('B2');
    await book.type('B2', '14');
    await book.copy('B2:C2', 'B10');
    await book.edit('A2', { kind: 'insert', lines: 'rows' });
    await book.edit('A1:B2', { kind: 'format', change: { bold: true, decimals: 1 } });
    await book.save();
  }

  expect(await unclearFailures(officeMutations(XLSX_OF_ALL_KINDS, /^xl\//), editAndSave, 20)).toEqual([]);
});

test('an array formula that claims the whole sheet is refused', async () => {
  const claim = { ...formula('1'), formulaAttributes: 't="array" ref="A1:XFD1048576"' };

  await expect(editing(xlsx({ cells: { A1: claim } }))).rejects.toMatchObject({ code: 'fileCorrupt' });
});

test('a formula that would take two billion steps is left to Excel', async () => {
  const book = await editing(xlsx({ cells: { A1: formula('PERMUT(2000000000,2000000000)') } }));

  expect(book.cell('A1').doubt).toBe('outOfDate');
});

// Without our patch, @borgar/fx throws on it.
test('a formula that begins with a bracket and names something "c" is calculated', async () => {
  const book = await editing(xlsx({ cells: { A1: formula('(1+2)*LET(c,2,c)') } }));

  expect(book.value('A1')).toBe(6);
});

test('a changed formula in a file is calculated, or left to Excel', async () => {
  const open = (text: string) => editing(xlsx({ cells: { ...CELLS, D1: formula(text) } }));

  expect(await unclearFailures(textMutations(...FORMULAS), open)).toEqual([]);
});

test.each([
  ['en-US', FORMULAS.map((text) => `=${text}`)],
  [
    'de-DE',
    [
      '=WENN(A1>1,5;SUMME(A1:A3;Sheet1!A2);{1.2;3.4})',
      '-1.234,50 €',
      '5.3.2027 14:30',
      '19 %',
      '1 1/2',
      '1,5E3',
    ],
  ],
])('what is typed in %s is entered, or gives a clear error', async (locale, texts) => {
  const book = await editing(xlsx({ cells: CELLS }), locale);
  async function typeAndShow(text: string) {
    await book.type('D1', text);
    book.state('D1');
    book.editor.undo();
  }

  expect(await unclearFailures(textMutations(...texts), typeAndShow)).toEqual([]);
});

test('what is pasted is entered, or gives a clear error', async () => {
  const book = await editing(xlsx({ cells: CELLS }));
  async function paste(text: string) {
    await book.edit('D1', { kind: 'paste', text });
    book.editor.undo();
  }

  expect(
    await unclearFailures(textMutations('Oak\t12.50\r\n"Two\nlines ""here"""\t=A1*2\r\n'), paste),
  ).toEqual([]);
});

test('a changed number format still shows every value', async () => {
  const mutations = textMutations(
    '#,##0.00 "€";[Red]-#,##0.00_);* "-"??;@',
    '[$-407]dddd, d. mmmm yyyy h:mm:ss.00 AM/PM',
    '[>=1000][Color10]0.0,,\\k;# ?/16;0.00E+00',
  );
  function showValues(format: string) {
    for (const value of [1234.5, -1e300, 0, 'text', true])
      for (const show of [shownText, laidOutText, shownColor]) show(value, format, conventionsFor('de-DE'));
  }

  expect(await unclearFailures(mutations, showValues)).toEqual([]);
});
