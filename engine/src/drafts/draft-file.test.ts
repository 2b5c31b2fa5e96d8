import { inputFile, outputFolder } from '@folio/contract/engine/files';
import { heldInMemory, nodeContext } from '@folio/test/engine/context';
import { byteMutations } from '@folio/test/fixtures/mutations';
import { tempFolder } from '@folio/test/temp-folder';
import { readFileSync } from 'node:fs';
import { readDraftFile, writeDraftFile } from './draft-file';

const draft = { typed: 'Salary: 4,200' };
const write = (password?: string) =>
  writeDraftFile(nodeContext(), outputFolder(tempFolder()), draft, password);

test.each([undefined, 'secret1'])('a draft comes back under the password %s', async (password) => {
  expect(await readDraftFile(nodeContext(), inputFile(await write(password)), password)).toEqual(draft);
});

test('the draft of a protected file is not on the disk in the clear', async () => {
  expect(readFileSync(await write('secret1')).includes('Salary')).toBe(false);
});

function read(content: Uint8Array | string) {
  const { context, file } = heldInMemory('txt', content);
  return readDraftFile(context, file, undefined);
}

test.each([
  [1, '{"typed":"Salary: 4,200"}'],
  [2, '#keirKxDSZBdkMNnHgzV/ISeI45cuUThuSqxEFiGlBAw=\n{"typed":"Salary: 4,200"}'],
])('a draft as version %i stores it comes back', async (_, stored) => {
  expect(await read(stored)).toEqual(draft);
});

test('a draft with damaged bytes is refused, and never comes back as another', async () => {
  const { original, withSeed } = byteMutations(readFileSync(await write()));
  const damaged = Array.from({ length: 100 }, (_, seed) => withSeed(seed).input).filter(
    (bytes) => Buffer.compare(bytes, original) !== 0,
  );

  for (const bytes of damaged) await expect(read(bytes)).rejects.toMatchObject({ code: 'draftDamaged' });
});
