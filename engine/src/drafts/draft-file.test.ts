import { inputFile, outputFolder } from '@folio/contract/engine/files';
import { nodeContext } from '@folio/test/engine/context';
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
