import { createI18n } from '../../i18n/i18n';
import { bytesIn, protectForm, shrinkForm } from './forms';

const { t } = createI18n('en');

test.each(['1.5', '1,5', ' 1,5 MB', '1.5mb', '1500 kB'])('%j is one and a half million bytes', (size) => {
  expect(bytesIn(size)).toBe(1_500_000);
});

test.each([
  ['', 'Enter a size, like 5 or 0.5.'],
  ['0', 'Enter a size, like 5 or 0.5.'],
  ['5', 'The document is already this small.'],
])('shrinking 2 MB to %j says "%s"', async (size, message) => {
  await expect(shrinkForm(t, 2_000_000).validate({ size })).rejects.toThrow(message);
});

test.each([
  ['short', 'short', 'Use at least 6 characters.'],
  ['secret1', 'secret2', 'The two passwords differ.'],
])('the passwords %s and %s say "%s"', async (password, repeated, message) => {
  await expect(protectForm(t).validate({ password, repeated })).rejects.toThrow(message);
});
