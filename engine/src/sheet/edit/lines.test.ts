import fc from 'fast-check';
import { editing } from '@folio/test/engine/workbook';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { makeEdits, sheetEdits } from '@folio/test/fixtures/sheet-edits';
import { freshResults } from '../calculation/fresh-results';

const file = xlsx(
  [
    {
      cells: {
        ...{ A2: 'Count', B2: 'Total', A3: 1, A4: 2, A6: 'Sum' },
        B3: formula('Orders[[#This Row],[Count]]*10', 10),
        B4: formula('A4*10', 20),
        C6: formula('SUM(B3:B4)', 30),
      },
      after:
        '<mergeCells count="1"><mergeCell ref="A6:B6"/></mergeCells>' +
        '<conditionalFormatting sqref="B3:B4"><cfRule type="expression" dxfId="0" priority="1"><formula>A3&gt;1</formula></cfRule></conditionalFormatting>' +
        '<dataValidations count="1"><dataValidation type="list" sqref="A8"><formula1>$A$3:$A$4</formula1></dataValidation></dataValidations>',
      table: { name: 'Orders', ref: 'A2:B4', columns: ['Count', 'Total'] },
      chart: 'Sheet1!$B$3:$B$4',
    },
    { cells: { A1: formula('Sheet1!A4+B4', 2), A2: formula('SUM(Orders[Count])', 3) } },
  ],
  { names: { Sum: 'Sheet1!$C$6', '_xlnm.Print_Area': 'Sheet1!$A$1:$C$6' } },
);

async function after(cells, edit) {
  const book = await editing(file);
  await book.edit(cells, edit);
  return book;
}

describe('inserting rows', () => {
  test.each([
    ['formulas', 'worksheets/sheet1.xml', '<c r="C7"><f>SUM(B4:B5)</f><v>30</v></c>'],
    ['formulas on other sheets', 'worksheets/sheet2.xml', 'Sheet1!A5+B4'],
    ['names', 'workbook.xml', '>Sheet1!$C$7<'],
    ['print areas', 'workbook.xml', '>Sheet1!$A$1:$C$7<'],
    ['tables', 'tables/table1.xml', 'ref="A3:B5"'],
    ['merges', 'worksheets/sheet1.xml', '<mergeCell ref="A7:B7"/>'],
    ['conditional formats', 'worksheets/sheet1.xml', /sqref="B4:B5".*A4&gt;1/],
    ['validations', 'worksheets/sheet1.xml', 'sqref="A9"><formula1>$A$4:$A$5<'],
    ['drawing anchors', 'drawings/drawing1.xml', /<row>2<.*<row>13</],
    ['chart series', 'charts/chart1.xml', '>Sheet1!$B$4:$B$5<'],
  ])('%s follow', async (_, part, expected) => {
    const book = await after('2:2', { kind: 'insert', lines: 'rows' });

    expect(await book.savedXml(part)).toMatch(expected);
  });

  test('a sum takes in a row inside its range', async () => {
    const book = await after('4:4', { kind: 'insert', lines: 'rows' });

    await book.type('B4', '5');

    expect(book.value('C7')).toBe(35);
  });
});

describe('deleting rows', () => {
  test('a sum loses the deleted row', async () => {
    expect((await after('4:4', { kind: 'delete', lines: 'rows' })).value('C5')).toBe(10);
  });

  test('a reference to a deleted cell becomes #REF!', async () => {
    expect((await after('4:4', { kind: 'delete', lines: 'rows' })).value('Sheet2!A1')).toBe('#REF!');
  });

  test('a rule outlives its first row', async () => {
    expect(await (await after('3:3', { kind: 'delete', lines: 'rows' })).savedXml()).toMatch(
      /sqref="B3".*A3&gt;1/,
    );
  });

  test('a list that loses its last entry goes too', async () => {
    expect(await (await after('6:6', { kind: 'delete', lines: 'rows' })).savedXml()).not.toContain(
      'mergeCell',
    );
  });

  test('a table keeps its header', async () => {
    await expect(after('2:2', { kind: 'delete', lines: 'rows' })).rejects.toMatchObject({
      code: 'wouldBreakTable',
    });
  });
});

describe('tables', () => {
  const columnsOf = ({ workbook }) => workbook.sheets[0].attachments.tables[0].columns;

  test('a column inserted into a table gets a header', async () => {
    const book = await after('B:B', { kind: 'insert', lines: 'columns' });

    expect([columnsOf(book), book.value('B2')]).toEqual([['Count', 'Column1', 'Total'], 'Column1']);
  });

  test('a reference to a deleted column becomes #REF!', async () => {
    expect((await after('A:A', { kind: 'delete', lines: 'columns' })).input('Sheet2!A2')).toBe('=SUM(#REF!)');
  });

  test('a new header renames the column, also in formulas', async () => {
    const book = await after('A2', { kind: 'enter', text: 'Pieces' });

    expect([columnsOf(book), book.input('B3'), book.value('B3')]).toEqual([
      ['Pieces', 'Total'],
      '=Orders[[#This Row],[Pieces]]*10',
      10,
    ]);
  });

  test('typing right below a table extends it', async () => {
    expect((await after('A5', { kind: 'enter', text: '4' })).value('Sheet2!A2')).toBe(7);
  });
});

describe('sheets', () => {
  test.each([
    ['worksheets/sheet2.xml', "'Bob''s offer'!A4+B4"],
    ['workbook.xml', "'Bob''s offer'!$C$6"],
    ['charts/chart1.xml', "'Bob''s offer'!$B$3:$B$4"],
  ])('a new name reaches %s', async (part, expected) => {
    expect(await (await after('A1', { kind: 'renameSheet', name: "Bob's offer" })).savedXml(part)).toContain(
      expected,
    );
  });

  test('an added sheet is saved with its cells', async () => {
    const book = await after('A1', { kind: 'addSheet', name: 'Notes' });

    await book.type('Notes!A1', '=Sum');

    expect((await editing(await book.save())).value('Notes!A1')).toBe(30);
  });

  test('two sheets can’t have one name', async () => {
    await expect(after('A1', { kind: 'addSheet', name: 'SHEET2' })).rejects.toMatchObject({
      code: 'sheetNameTaken',
    });
  });
});

test('after any edits, the results on the screen are those of calculating the saved file afresh', async () => {
  const property = fc.asyncProperty(sheetEdits({ sheets: [0, 1], rows: 8, columns: 4 }), async (actions) => {
    const book = await editing(file);
    await makeEdits(book.editor, actions);

    const fresh = await freshResults((await editing(await book.save())).open);

    expect(fresh.map(([name]) => [name, book.value(name)])).toEqual(fresh);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
}, 30_000);
