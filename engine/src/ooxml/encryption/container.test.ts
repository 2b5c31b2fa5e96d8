import { zip } from '@folio/test/fixtures/zip';
import { randomBytes } from 'node:crypto';
import { decryptOffice, encryptOffice } from './container';

const plain = zip({ 'secret.bin': randomBytes(10_000) });
const locked = encryptOffice(plain, 'Pässwort€');

test('a protected file gives its zip back for its password', () => {
  expect(Buffer.from(decryptOffice(locked, 'Pässwort€')).equals(plain)).toBe(true);
});

test('a protected file refuses another password', () => {
  expect(() => decryptOffice(locked, 'Passwort€')).toThrow('wrongPassword');
});

test('a protected file shows nothing of its zip', () => {
  expect(Buffer.from(locked).includes('secret.bin')).toBe(false);
});
