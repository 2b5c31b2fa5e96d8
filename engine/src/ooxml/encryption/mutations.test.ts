import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { byteMutations, xmlMutations } from '@folio/test/fixtures/mutations';
import { zip } from '@folio/test/fixtures/zip';
import CFB from 'cfb';
import { decryptOffice, encryptOffice } from './container';

const HEADER_BYTES = 8;
/** MS-CFB 2.6.1. */
const DIRECTORY_ENTRY = { bytes: 128, leftSiblingOffset: 68 };

const locked = encryptOffice(zip({ 'secret.txt': 'Salary' }), 'secret1', { spinCount: 1 });
const unlock = (file: Uint8Array) => decryptOffice(file, 'secret1');

test('a protected file with damaged bytes is opened, or gives a clear error', async () => {
  expect(await unclearFailures(byteMutations(locked), unlock, 100)).toEqual([]);
});

test('a protected file with changed settings is opened, or gives a clear error', async () => {
  const container = CFB.parse(locked);
  const info = Buffer.from(CFB.find(container, '/EncryptionInfo').content);
  function unlockWith(settings: string) {
    CFB.utils.cfb_add(
      container,
      '/EncryptionInfo',
      Buffer.concat([info.subarray(0, HEADER_BYTES), Buffer.from(settings)]),
    );
    unlock(new Uint8Array(CFB.write(container)));
  }

  expect(await unclearFailures(xmlMutations(info.toString('utf8', HEADER_BYTES)), unlockWith)).toEqual([]);
});

test('a protected file whose directory leads in a circle is refused', () => {
  const file = Buffer.from(locked);
  const thirdEntry = file.indexOf('Root Entry', 0, 'utf16le') + 2 * DIRECTORY_ENTRY.bytes;
  file.writeInt32LE(1, thirdEntry + DIRECTORY_ENTRY.leftSiblingOffset);

  expect(() => unlock(new Uint8Array(file))).toThrow('has a loop');
});
