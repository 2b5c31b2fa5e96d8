import fc from 'fast-check';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { OfficePackage } from '../../ooxml/package';
import { sourceOf } from '../../page/context';
import { shownText } from '../locale/display';
import { conventionsFor } from '../locale/locale';
import { parseTypedValue } from '../locale/typed-value';
import { areaName, parseArea } from '../model/address';
import { newWorkbook } from '../write/new-workbook';
import { readPrintSetup } from './print-setup';
import { readWorkbook } from './workbook';

const read = async (file) => readWorkbook(await OfficePackage.open(sourceOf(new Uint8Array(file))));
const withSheet = (xml) => read(xlsx({}, { parts: { 'xl/worksheets/sheet1.xml': xml } }));
const withRows = (rows) => withSheet(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
const valuesOf = ({ sheets }) => sheets[0].rows.map((row) => row.cells.map((cell) => cell.value));

test('the module of an old macro is no sheet to show', async () => {
  const sheets = '<sheet name="Sheet1" r:id="rId1"/><sheet name="Module" r:id=""/>';
  const parts = { 'xl/workbook.xml': `<workbook><sheets>${sheets}</sheets></workbook>` };

  const workbook = await read(xlsx({}, { parts }));

  expect(workbook.sheets.map(({ isHidden }) => isHidden)).toEqual([false, true]);
});

describe('reading cells', () => {
  test('a formula has the result that the file holds, right or not', async () => {
    const workbook = await read(xlsx({ cells: { A1: 'Total', B1: formula('1+1', 3), C1: true } }));

    expect(valuesOf(workbook)).toEqual([['Total', 3, true]]);
  });

  test('rows and cells without an address follow the one before', async () => {
    const workbook = await withRows('<row><c><v>1</v></c><c><v>2</v></c></row><row><c><v>3</v></c></row>');

    expect(valuesOf(workbook)).toEqual([[1, 2], [3]]);
  });

  test('prefixes, single quotes, comments and CDATA make no difference', async () => {
    const workbook = await withSheet(
      `<x:worksheet><x:sheetData><!-- <x:row> --><x:row r = '1' ><x:c t='inlineStr'>
        <x:is><x:t>a &amp; <![CDATA[<b>]]>&#x21;</x:t></x:is></x:c></x:row></x:sheetData></x:worksheet>`,
    );

    expect(valuesOf(workbook)).toEqual([['a & <b>!']]);
  });

  test.each([' s="1"/>', ' t="n"><v>-1.5E-3</v></c>', ' s="2" t="s"><v>0</v></c>', '><v>1.2.3</v></c>'])(
    'a cell that ends in %s is read alike in its usual spelling and in another',
    async (end) => {
      const usual = await withRows(`<row><c r="AB1"${end}<c/></row>`);
      const unusual = await withRows(`<row><c r='AB1'${end}<c/></row>`);

      expect(usual.sheets[0].rows).toEqual(unusual.sheets[0].rows);
    },
  );

  test('the ISO date of a Strict file becomes a serial number', async () => {
    const workbook = await withRows('<row><c t="d"><v>2027-01-07T12:00:00</v></c></row>');

    expect(valuesOf(workbook)).toEqual([[46394.5]]);
  });

  test('a sheet that is cut off is corrupt', async () => {
    await expect(withSheet('<worksheet><sheetData><row><c><v>1')).rejects.toMatchObject({
      code: 'fileCorrupt',
    });
  });

  test('a row beyond the last is corrupt', async () => {
    await expect(withRows('<row r="1048577"/>')).rejects.toMatchObject({ code: 'fileCorrupt' });
  });

  test('any values come back from a new workbook as they went in', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary-ascii', minLength: 1 }),
      fc.constantFrom('_x0041_', '=1+1', ' ä😀 '),
    );
    const value = fc.oneof(
      text,
      fc.boolean(),
      fc.double({ noNaN: true, noDefaultInfinity: true }).map((number) => number + 0),
    );
    const property = fc.asyncProperty(
      fc.array(fc.array(value, { minLength: 1 }), { minLength: 1 }),
      async (values) => {
        const rows = values.map((row) => row.map((one) => ({ value: one })));

        expect(valuesOf(await read(await newWorkbook([{ name: 'Data', rows }])))).toEqual(values);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});

test('the print area, repeated titles and orientation are read', async () => {
  const workbook = await read(
    xlsx(
      { name: 'Q1, net', after: '<pageSetup orientation="landscape"/>' },
      { names: { '_xlnm.Print_Area': "'Q1, net'!$A$1:$D$9", '_xlnm.Print_Titles': "'Q1, net'!$1:$2" } },
    ),
  );

  const { areas, titleRows, orientation } = readPrintSetup(workbook, workbook.sheets[0]);

  expect([areas.map(areaName), titleRows, orientation]).toEqual([['A1:D9'], parseArea('1:2'), 'landscape']);
});

test.each([
  ['de-DE', 1234.5, '#,##0.00\\ "€"', '1.234,50 €'],
  ['de-DE', 46394, 14, '07.01.2027'],
  ['de-DE', 46394, 'dd/mm/yy;@', '07.01.27'],
  ['en-US', 46394, 14, '1/7/2027'],
  ['en-DE', 1234.5, 4, '1.234,50'],
  ['en-US', 42.5 * 0.19, '0.00', '8.08'],
])('in %s, %d in the format %s shows as %s', (locale, value, format, shown) => {
  expect(shownText(value, format, conventionsFor(locale))).toBe(shown);
});

test.each([
  ['de-DE', '1.234,50', 1234.5],
  ['de-DE', '19 %', 0.19],
  ['de-DE', '12,50 €', 12.5],
  ['de-DE', '12,50\u00a0€', 12.5],
  ['de-DE', '12,- €', 12],
  ['de-DE', '−3', -3],
  ['de-DE', '7.1.2027', 46394],
  ['de-DE', 'wahr', true],
  ['de-DE', '1,234.50', '1,234.50'],
  ['de-DE', '31.2.2027', '31.2.2027'],
  ['de', '1,5', 1.5],
  ['de-CH', "1'234.50", 1234.5],
  ['en-US', '$1,234.50', 1234.5],
  ['en-US', '1/7/2027', 46394],
  ['en-GB', '7/1/2027', 46394],
])('in %s, typing %s gives %p', (locale, text, value) => {
  expect(parseTypedValue(text, conventionsFor(locale)).value).toBe(value);
});
