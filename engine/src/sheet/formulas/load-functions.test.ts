import { editing } from '@folio/test/engine/workbook';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { needsLibrary } from './load-functions';

const fileNeedsLibrary = async (file: Uint8Array) => needsLibrary((await editing(file)).workbook);

test('a workbook of everyday functions does without the library', async () => {
  const cells = { A1: formula('ROUND(SUM(B1:B9)*(1+C1),2)', 0), A2: formula('_xlfn.IFNA(A1,0)', 0) };

  expect(await fileNeedsLibrary(xlsx({ cells }))).toBe(false);
});

const rule = (type: string, xml: string) =>
  `<conditionalFormatting sqref="A1"><cfRule type="${type}" priority="1">${xml}</cfRule></conditionalFormatting>`;
const validation =
  '<dataValidations><dataValidation sqref="A1"><formula1>COS(1)</formula1></dataValidation></dataValidations>';

test.each([
  ['a cell', xlsx({ cells: { A1: formula('SUM(1,COS(1))', 0) } })],
  ['an argument', xlsx({ cells: { A1: formula('_xlfn.MAP(B1:B2,_xleta.COS)', 0) } })],
  ['a subtotal', xlsx({ cells: { A1: formula('SUBTOTAL(7,B1:B2)', 0) } })],
  ['a name', xlsx({}, { names: { Angle: 'COS(1)' } })],
  ['a conditional format', xlsx({ after: rule('expression', '<formula>COS(1)</formula>') })],
  ['a data bar', xlsx({ after: rule('dataBar', '<dataBar><cfvo type="formula" val="COS(1)"/></dataBar>') })],
  ['a validation', xlsx({ after: validation })],
])('a library function in %s needs the library', async (_, file) => {
  expect(await fileNeedsLibrary(file)).toBe(true);
});
