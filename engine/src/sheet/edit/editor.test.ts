import { editing } from '@folio/test/engine/workbook';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { partsOf, partText } from '@folio/test/fixtures/zip';

const empty = (locale?: string) => editing(xlsx({}), locale);

describe('typing', () => {
  test.each(['1.234,50', '12,50 €', '07.01.2027', '19%'])(
    '%s in German shows as it was typed',
    async (text) => {
      const book = await empty('de-DE');

      await book.type('A1', text);

      expect([typeof book.value('A1'), book.shown('A1')]).toEqual(['number', text]);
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
});

describe('saving', () => {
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
});

describe('locks', () => {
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
});

describe('validation lists', () => {
  const withList = (list) => {
    const rule = `<dataValidation type="list" showErrorMessage="1" error="Pick one" sqref="A1"><formula1>${list}</formula1></dataValidation>`;
    return editing(
      xlsx({ cells: { C1: 'red', C2: 1.5 }, after: `<dataValidations>${rule}</dataValidations>` }),
      'de-DE',
    );
  };

  test.each([
    ['"yes, no"', ['yes', 'no']],
    ['$C$1:$C$3', ['red', '1,5']],
  ])('%s offers %p', async (list, labels) => {
    expect((await withList(list)).state('A1').cell.choices.map(({ label }) => label)).toEqual(labels);
  });

  test('another value is reported with the author’s message', async () => {
    expect(await (await withList('"yes,no"')).type('A1', 'maybe')).toEqual({
      brokenRule: { message: 'Pick one' },
    });
  });
});

describe('formatting', () => {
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
    const book = await empty();

    await book.edit('B2', { kind: 'format', change });

    expect((await editing(await book.save())).state('B2').cell.format).toEqual(change);
  });

  test('a whole column is formatted without storing its empty cells', async () => {
    const book = await empty();

    await book.edit('B:B', { kind: 'format', change: { bold: true } });

    expect([book.state('B900000').cell.format.bold, book.workbook.sheets[0].rows]).toEqual([true, []]);
  });

  test('an outside border goes only around the edge', async () => {
    const book = await empty();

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
});

describe('the clipboard', () => {
  const file = xlsx([{ cells: { A1: 1, A2: 2, A3: 3, B1: formula('A1*$A$3', 3), C1: 'two\nlines' } }, {}]);

  test('other apps get what the cells show', async () => {
    const book = await editing(file);

    expect(book.editor.copy(book.range('A1:C2'), false)).toBe('1\t3\t"two\nlines"\n2\t\t');
  });

  test('text from another app becomes values, and never a formula', async () => {
    const book = await empty('de-DE');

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
});
