import { datedName, fileNameOf, nameOfCopy, nameWithoutExtension } from './names';

test.each([
  ['Offer.PDF', 'Offer'],
  ['Offer 1.2.docx', 'Offer 1.2'],
  ['Offer 1.2', 'Offer 1.2'],
  ['IMG_0001.HEIC', 'IMG_0001'],
  ['Ku\u0308ndigung.pdf', 'Kündigung'],
])('the file %s is named %s', (fileName, name) => {
  expect(nameWithoutExtension(fileName)).toBe(name);
});

test.each([
  ['Offer', [], 'Offer (edited)'],
  ['Offer', ['Offer (edited)'], 'Offer (edited 2)'],
  ['Offer (edited)', ['Offer (edited)'], 'Offer (edited 2)'],
  ['Offer (May 2)', [], 'Offer (May 2) (edited)'],
])('a copy of %s beside %j is named %s', (source, taken, name) => {
  expect(nameOfCopy(source, 'edited', taken)).toBe(name);
});

test('a name can’t leave its folder or hide the file when it is shared', () => {
  expect(fileNameOf({ name: '../Offer 3/2027: "A"', extension: 'pdf' })).toBe('_Offer 3_2027_ _A_.pdf');
});

test('a long name is cut to what file systems allow, between characters', () => {
  expect(fileNameOf({ name: '契'.repeat(120), extension: 'pdf' })).toBe(`${'契'.repeat(80)}.pdf`);
});

test('the date in a name is the phone’s own day', () => {
  expect(datedName('Scan', new Date(2027, 0, 7, 23, 59))).toBe('Scan 2027-01-07');
});
