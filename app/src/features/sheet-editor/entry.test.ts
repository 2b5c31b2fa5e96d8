import { entryFor, suggestionsFor, withFunction, withInserted, withReference, withText } from './entry';

const cellWith = (input) => entryFor({ range: { sheet: 0 }, cell: { name: 'A1', input } });
const typed = (text) => withText(cellWith(''), text);
const tapOn = (name, sheet = 0) => ({ sheet, name, sheetPrefix: 'Prices!' });

test('typing replaces a value', () => {
  expect(withInserted(cellWith('85'), '=').text).toBe('=');
});

test('typing continues a formula', () => {
  expect(withInserted(cellWith('=B2'), '*').text).toBe('=B2*');
});

test('a second tap replaces the reference of the first', () => {
  expect(withReference(withReference(typed('=1+'), tapOn('B2')), tapOn('B2:B9')).text).toBe('=1+B2:B9');
});

test('a cell of another sheet comes with its sheet', () => {
  expect(withReference(typed('='), tapOn('B2', 1)).text).toBe('=Prices!B2');
});

test.each(['12+', '=B2', '="a+'])('a tap adds no reference to %s', (text) => {
  expect(withReference(typed(text), tapOn('C3'))).toBeUndefined();
});

test('functions are suggested in the user’s language, the most used first', () => {
  expect(suggestionsFor(typed('=1+summe'), 'de-DE')).toEqual([
    'SUMME',
    'SUMMEWENN',
    'SUMMEWENNS',
    'SUMMENPRODUKT',
  ]);
});

test('a suggestion completes the name that was started', () => {
  expect(withFunction(typed('=1+su'), 'SUM').text).toBe('=1+SUM(');
});
