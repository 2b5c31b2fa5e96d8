import { editing } from '@folio/test/engine/workbook';
import { xlsx } from '@folio/test/fixtures/xlsx';

const empty = (locale?: string) => editing(xlsx({}), locale);

test.each(['1.234,50', '12,50 €', '07.01.2027', '19%'])(
  '%s in German shows as it was typed',
  async (text) => {
    const book = await empty('de-DE');

    await book.type('A1', text);

    expect([typeof book.value('A1'), book.shown('A1')]).toEqual(['number', text]);
  },
);

test.each([
  ['12,50 EUR', 'de-DE', 12.5],
  ['1.200 Euro', 'de-DE', 1200],
  ['1 234,50', 'de-DE', 1234.5],
  ['1.234,50-', 'de-DE', -1234.5],
  ['1,234.50', 'de-DE', 1234.5],
  ['5€', 'en-US', 5],
  ['12,50', 'en-US', 12.5],
  ['EUR -1.234,50', 'en-US', -1234.5],
])('the amount %s in %s counts as %p', async (text, locale, value) => {
  const book = await empty(locale);

  await book.type('A1', text);

  expect(book.value('A1')).toBe(value);
});

test.each(['123 456', '12-', '1,799 EUR', '5 Europaletten', 'Euro 6'])(
  '%s in German is no clear amount',
  async (text) => {
    const book = await empty('de-DE');

    await book.type('A1', text);

    expect(book.value('A1')).toBe(text);
  },
);

test.each([
  ['=SUMME(A1;B1)', 'SUM(A1,B1)'],
  ['=RUNDEN(A1*1,19;2)', 'ROUND(A1*1.19,2)'],
  ['=WENN(WAHR;"a;1,5";#NV)', 'IF(TRUE,"a;1,5",#N/A)'],
  ['=ZÄHLENWENN(A:A;">1")', 'COUNTIF(A:A,">1")'],
  ['=XVERWEIS(1;A1:A2;B1:B2)', '_xlfn.XLOOKUP(1,A1:A2,B1:B2)'],
  ['=SUMME({1,5.2;3.4})', 'SUM({1.5,2;3,4})'],
  ['=LET(x;2;x*x)', '_xlfn.LET(_xlpm.x,2,_xlpm.x*_xlpm.x)'],
  ['=SUMME(A1#)', 'SUM(_xlfn.ANCHORARRAY(A1))'],
])('%s in German is stored as %s, and shown as it was typed', async (typed, stored) => {
  const book = await empty('de-DE');

  await book.type('C3', typed);

  expect([book.cell('C3').formula.text, book.input('C3')]).toEqual([stored, typed]);
});

test.each([
  ['=1.234,50*2', 2469],
  ['=SUMME(1.000.000;1)', 1_000_001],
  ['=0.125+1.25', 1.375],
  ['=PRODUKT("1.500";2)', 3000],
  ['=TAG(ARBEITSTAG("5.1.2027";1;"6.1.2027"))', 7],
  ['=WENN(2≥1;6×4÷2−1&"×")', '11×'],
  ['="1.200"&"1.234,50"', '1.2001.234,50'],
])('%s in German gives %p', async (text, value) => {
  const book = await empty('de-DE');

  await book.type('A1', text);

  expect(book.value('A1')).toBe(value);
});

test('small letters, curled quotes and an open bracket are put right', async () => {
  const book = await empty('de-DE');

  await book.type('C3', '=wenn(a1=„x“;1;2');

  expect(book.input('C3')).toBe('=WENN(A1="x";1;2)');
});

test.each([
  ['=1+', 'formulaInvalid'],
  ['=RUNDEN(1)', 'wrongArgumentCount'],
  ['=Preise!A1', 'noSuchSheet'],
  ['12.50', 'ambiguousNumber'],
  ['=1.200*0,19', 'ambiguousThousands'],
])('%s in German is refused with %s, and changes nothing', async (text, code) => {
  const book = await editing(xlsx({ cells: { A1: 5 } }), 'de-DE');

  await expect(book.type('A1', text)).rejects.toMatchObject({ code });

  expect([book.value('A1'), book.editor.canUndo]).toEqual([5, false]);
});

test('19 in a percent cell is 19%', async () => {
  const book = await editing(xlsx({ cells: { A1: { value: 0.07, format: '0%' } } }));

  await book.type('A1', '19');

  expect(book.value('A1')).toBe(0.19);
});

test('an apostrophe keeps a postcode text', async () => {
  const book = await empty();

  await book.type('A1', "'01067");

  expect([book.value('A1'), book.input('A1')]).toEqual(['01067', "'01067"]);
});

test('a number with more digits than Excel keeps stays text', async () => {
  const book = await empty();

  await book.type('A1', '1234567890123456');

  expect(book.value('A1')).toBe('1234567890123456');
});

test('a sum of amounts shows as an amount', async () => {
  const book = await empty('de-DE');
  await book.type('A1', '2,50 €');

  await book.type('A2', '=SUMME(A1)');

  expect(book.shown('A2')).toBe('2,50 €');
});
