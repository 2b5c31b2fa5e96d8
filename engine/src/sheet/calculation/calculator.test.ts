import { translateFormulaToR1C1 } from '@borgar/fx/xlsx';
import { FUNCTION_NAMES } from '@folio/contract/engine/sheet-functions';
import fc from 'fast-check';
import { editing } from '@folio/test/engine/workbook';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { functionNamed } from '../formulas/functions/index';
import { loadLibrary } from '../formulas/functions/lazy-library';
import { shapeOf } from '../formulas/program';
import { copiedText } from '../formulas/references';
import { cellName } from '../model/address';
import { outOfDateCells } from '../open';
import { freshResults } from './fresh-results';

describe('results', () => {
  const orders = {
    name: 'My orders',
    cells: { A1: 'Item', B1: 'Price', A2: 'Apple', B2: 10, A3: 'Pear', B3: 20, A4: 'apple', B4: 30 },
    rows: { 3: 'hidden="1"' },
    table: { name: 'Orders', ref: 'A1:B4', columns: ['Item', 'Price'] },
  };
  const names = { Rate: '0.19', Prices: "'My orders'!$B$2:$B$4" };

  test.each([
    ['ROUND(42.5*19%,2)', 8.08],
    ['ROUND(-2.5,0)', -3],
    ['0.1+0.2=0.3', true],
    ['1.1+2.2-3.3', 0],
    ['-2^2', 4],
    ['"3"+TRUE', 4],
    ['1/3&""', '0.333333333333333'],
    ['1/0', '#DIV/0!'],
    ['IFERROR(1/0,"none")', 'none'],
    ['IF(TRUE,1,MYMACRO())', 1],
    ["SUM('My orders'!B:B)", 60],
    ['SUM(Prices)*Rate', 11.4],
    ['SUM(Orders[Price])', 60],
    ['SUMIF(Orders[Item],"APPLE",Orders[Price])', 40],
    ['COUNTIFS(Orders[Item],"a*",Orders[Price],">10")', 1],
    ['SUM(COUNTIF(Orders[Item],{"Apple","Pear"}))', 3],
    ['SUMPRODUCT((Orders[Item]="Pear")*Prices)', 20],
    ['SUMPRODUCT(--(\'My orders\'!A:A=""))', 1_048_572],
    ['SUBTOTAL(109,Prices)', 40],
    ['VLOOKUP("pear",Orders,2,FALSE)', 20],
    ['INDEX(Orders[Item],MATCH(25,Prices))', 'Pear'],
    ['_xlfn.XLOOKUP("Plum",Orders[Item],Prices,0)', 0],
    ['SUM(INDIRECT("\'My orders\'!B2:B3"))', 30],
    ['_xlfn.LET(_xlpm.x,2,_xlfn.LAMBDA(_xlpm.y,_xlpm.x*_xlpm.y)(4))', 8],
    ['TEXT(DATE(2027,1,7),"d mmm yyyy")', '7 Jan 2027'],
    ['TEXT(1234,"0.0e+00")', '1.2e+03'],
    ['MEDIAN(Prices)', 20],
    ['SUMPRODUCT(Prices,{1;-1;2})', 50],
    ['CHAR(128)&CODE("–")', '€150'],
    ["IFERROR('My orders'!#REF!,1)", 1],
    ['Missing+1', '#NAME?'],
    ['MYMACRO(1)', null],
    ['[1]Other!A1', null],
  ])('%s gives %p', async (text, result) => {
    const { open } = await editing(xlsx([{ cells: { A1: formula(text, 0) } }, orders], { names }));

    expect(await freshResults(open)).toEqual([['Sheet1!A1', result]]);
  });

  test.each([
    ['a text, as a beginning', { D2: 'apple' }, 30],
    ['a text after "=", as a whole', { D2: '=apple' }, 10],
    ['a decimal comma', { E2: '>1,6' }, 30],
    ['all conditions of a row', { D2: 'apple', E2: '>10' }, 20],
    ['any of several rows', { D2: 'Pear', E3: 10 }, 11.5],
  ])('DSUM in German takes %s', async (_, conditions, sum) => {
    const table = {
      A1: 'Item',
      B1: 'Price',
      A2: 'Apple',
      B2: 10,
      A3: 'Apple pie',
      B3: 20,
      A4: 'Pear',
      B4: 1.5,
    };
    const total = formula(`DSUM(A1:B4,"price",D1:E${'E3' in conditions ? 3 : 2})`);
    const cells = { ...table, D1: 'Item', E1: 'Price', ...conditions, G1: total };

    expect((await editing(xlsx({ cells }), 'de-DE')).value('G1')).toBe(sum);
  });

  test('a workbook with 1904 dates counts from 1904', async () => {
    const { open } = await editing(
      xlsx({ cells: { A1: formula('DATE(1904,1,3)', 0) } }, { before: '<workbookPr date1904="1"/>' }),
    );

    expect(await freshResults(open)).toEqual([['Sheet1!A1', 2]]);
  });

  test('a chain of 100,000 cells does not overflow the stack', async () => {
    const first = '<row><c><f t="shared" ref="A1:A100000" si="0">A2+1</f></c></row>';
    const rest = '<row><c><f t="shared" si="0"/></c></row>'.repeat(99_999);
    const parts = {
      'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${first}${rest}</sheetData></worksheet>`,
    };

    expect((await editing(xlsx({}, { parts }))).value('A1')).toBe(100_000);
  }, 30_000);

  test('lookups give the same with an index as without', async () => {
    const cells = {};
    for (let row = 1; row <= 100; row++) {
      Object.assign(cells, {
        [`A${row}`]: `k${row % 10}`,
        [`B${row}`]: formula('MATCH("K3",$A$1:$A$100,0)&COUNTIF($A$1:$A$100,"K3")'),
      });
    }

    const results = await freshResults((await editing(xlsx({ cells }))).open);

    expect(new Set(results.map(([, value]) => value))).toEqual(new Set(['310']));
  });

  test('every function that is suggested can be calculated', async () => {
    await loadLibrary();

    const missing = FUNCTION_NAMES.map(({ en }) => en).filter((name) => !functionNamed(name));

    expect(missing).toEqual(['LAMBDA', 'LET']);
  });

  test('formulas share a program only if they are copies of one another', () => {
    const part = fc.constantFrom(
      'B2',
      '$B2',
      'B$2:C9',
      'b2',
      'B:C',
      '$B:C',
      '2:3',
      'ABC7',
      '"B2"',
      "'B2'!C3",
      'Q1:Q4!B2',
      'LOG10(B2)',
    );
    const text = fc.array(part, { minLength: 1, maxLength: 3 }).map((parts) => parts.join('+'));
    const address = fc.record({ row: fc.nat(2), column: fc.nat(2) });
    const property = fc.property(text, address, address, fc.boolean(), (first, here, there, isCopied) => {
      const second = isCopied ? copiedText(first, here, there) : first;
      const areCopies =
        translateFormulaToR1C1(first, cellName(here)) === translateFormulaToR1C1(second, cellName(there));

      expect(areCopies || shapeOf(first, here) !== shapeOf(second, there)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('after an edit', () => {
  test('dependants follow, through shared formulas and other sheets', async () => {
    const first = { formula: 'A1*2', formulaAttributes: 't="shared" ref="B1:B2" si="0"', value: 2 };
    const second = { formula: '', formulaAttributes: 't="shared" si="0"', value: 4 };
    const book = await editing(
      xlsx([
        { cells: { A1: 1, A2: 2, B1: first, B2: second } },
        { cells: { A1: formula('SUM(Sheet1!B:B)', 6) } },
      ]),
    );

    await book.type('A2', '10');

    expect(book.value('Sheet2!A1')).toBe(22);
  });

  test('a formula that does not depend on it keeps its result', async () => {
    const book = await editing(xlsx({ cells: { A1: 1, B1: formula('MYMACRO(C1)', 7) } }));

    await book.type('A1', '2');

    expect(book.cell('B1')).toMatchObject({ value: 7, doubt: undefined });
  });

  test('a volatile formula is simply calculated again', async () => {
    const book = await editing(
      xlsx({ cells: { B1: formula('TODAY()', 1), C1: formula('B1>40000', false) } }),
    );

    await book.type('A1', 'x');

    expect(book.value('C1')).toBe(true);
  });

  test('INDIRECT follows the cell that it points at', async () => {
    const book = await editing(xlsx({ cells: { A1: 1, B1: formula('INDIRECT("A"&1)', 1) } }));

    await book.type('A1', '2');

    expect(book.value('B1')).toBe(2);
  });

  test('an array formula fills all its cells', async () => {
    const array = { formula: 'A1:A2*2', formulaAttributes: 't="array" ref="B1:B2"', value: 2 };
    const book = await editing(xlsx({ cells: { A1: 1, A2: 2, B1: array, B2: 4, C1: formula('B2+1', 5) } }));

    await book.type('A2', '5');

    expect(['B2', 'C1'].map(book.value)).toEqual([10, 11]);
  });

  test('"precision as displayed" rounds a result to its format', async () => {
    const book = await editing(
      xlsx({ cells: { A1: 3, B1: formula('A1/3', 1, '0.00') } }, { after: '<calcPr fullPrecision="0"/>' }),
    );

    await book.type('A1', '1');

    expect(book.value('B1')).toBe(0.33);
  });
});

describe('a circular reference', () => {
  const file = xlsx({ cells: { A1: 1, B1: formula('IFERROR(A1+1,0)', 2) } });

  test('shows #REF!, which no formula can catch', async () => {
    const book = await editing(file);

    await book.type('A1', '=B1');

    expect([book.value('A1'), book.value('B1'), book.cell('B1').doubt]).toEqual([
      '#REF!',
      '#REF!',
      'circular',
    ]);
  });

  test('is gone once the circle is broken', async () => {
    const book = await editing(file);
    await book.type('A1', '=B1');

    await book.type('A1', '5');

    expect(book.value('B1')).toBe(6);
  });
});

describe('a spilling formula', () => {
  async function spilling() {
    const book = await editing(xlsx({ cells: { A1: 3, C1: formula('SUM(B2:B9)', 0) } }));
    await book.type('B1', '=SEQUENCE(A1)');
    return book;
  }

  test('feeds the formulas that read the cells it grows into', async () => {
    expect((await spilling()).value('C1')).toBe(5);
  });

  test('empties the cells that it no longer needs', async () => {
    const book = await spilling();

    await book.type('A1', '2');

    expect(['B3', 'C1'].map(book.value)).toEqual([null, 2]);
  });

  test('gives way to a value in its path', async () => {
    const book = await spilling();

    await book.type('B3', '7');

    expect(['B1', 'B2', 'B3', 'C1'].map(book.value)).toEqual(['#SPILL!', null, 7, 7]);
  });

  test('spills again once its path is clear', async () => {
    const book = await spilling();
    await book.type('B3', '7');

    await book.type('B3', '');

    expect(book.value('C1')).toBe(5);
  });

  test('still spills after saving', async () => {
    const book = await editing(await (await spilling()).save());

    await book.type('A1', '4');

    expect(book.value('B4')).toBe(4);
  });
});

describe.each([
  ['we can’t compute', formula('MYMACRO(A1)', 10)],
  ['does not give the result that the file holds', formula('A1*3', 10)],
])('a formula that %s', (_, doubtful) => {
  async function edited() {
    const book = await editing(
      xlsx({ cells: { A1: 5, B1: doubtful, C1: formula('IFERROR(B1+1,0)', 11), D1: formula('A1+1', 6) } }),
    );
    await book.type('A1', '7');
    return book;
  }

  test('is out of date after an edit, with its dependants', async () => {
    expect(outOfDateCells((await edited()).workbook)).toEqual(['Sheet1!B1', 'Sheet1!C1']);
  });

  test('is saved without a result, and is still out of date in the copy', async () => {
    const copy = await editing(await (await edited()).save());

    expect([outOfDateCells(copy.workbook), copy.value('B1')]).toEqual([['Sheet1!B1', 'Sheet1!C1'], null]);
  });

  test('makes Excel calculate on opening', async () => {
    expect(await (await edited()).savedXml('workbook.xml')).toContain('fullCalcOnLoad="1"');
  });

  test('is up to date again after undo', async () => {
    const book = await edited();

    book.editor.undo();

    expect(outOfDateCells(book.workbook)).toEqual([]);
  });
});

describe('a file from a program that does not calculate', () => {
  test('gets the results that it lacks', async () => {
    expect((await editing(xlsx({ cells: { A1: formula('1+1') } }))).value('A1')).toBe(2);
  });

  test('does not show its placeholder zeros', async () => {
    const file = xlsx({ cells: { A1: formula('1+1', 0) } }, { after: '<calcPr fullCalcOnLoad="1"/>' });

    expect((await editing(file)).value('A1')).toBe(2);
  });
});
