import { editing } from '@folio/test/engine/workbook';
import { xlsx } from '@folio/test/fixtures/xlsx';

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
