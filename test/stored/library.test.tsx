// What a released version stored must open in every later one. These fixtures are never written again.
import { screen } from '@testing-library/react-native';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readSignatures } from '../../app/src/features/annotate/signatures';
import { launch, tap } from '../app/launch';
import { testPhone } from '../app/phone';
import { partsOf, partText } from '../fixtures/zip';

/** The zip holds the storage root as it was, and AsyncStorage as `key-values.json`. */
async function launchWithVersion1() {
  const phone = await testPhone();
  const { 'key-values.json': keyValues, ...files } = partsOf(
    readFileSync(path.join(__dirname, 'library-1.zip')),
  );
  for (const [key, value] of JSON.parse(Buffer.from(keyValues).toString()))
    await phone.services.keyValues.setItem(key, value);
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(phone.root, name)), { recursive: true });
    writeFileSync(path.join(phone.root, name), bytes);
  }
  return launch(phone);
}

test('a Library of version 1 has its Documents with their marks', async () => {
  const { folio, document } = await launchWithVersion1();

  expect(folio.library.documents).toMatchObject([
    { name: 'Notes (copy)', parentId: (await document('Notes')).id, aiGenerated: true },
    { name: 'Notes', format: 'txt' },
    { name: 'Lease', format: 'pdf', pageCount: 1 },
    { name: 'Order', format: 'xlsx' },
    { name: 'Offer', format: 'docx' },
  ]);
});

test('a Library of version 1 has its signature and its preferences', async () => {
  const { folio } = await launchWithVersion1();

  expect(await readSignatures(folio.storage)).toMatchObject([{ svgPath: 'M0 0 L40 20' }]);
  expect(folio.preferences.getState().hasSeenBackupNote).toBe(true);
});

test.each([
  ['Offer', 'word/document.xml', 'Total: 120'],
  ['Order', 'xl/worksheets/sheet1.xml', '<v>77</v>'],
])('the draft of %s from version 1 can be saved', async (name, part, change) => {
  const app = await launchWithVersion1();

  for (const step of [name, 'Edit', 'Continue', 'Save']) await tap(step);

  expect(partText(app.bytesOf(await app.document(`${name} (edited)`)), part)).toContain(change);
});

test('a scan that version 1 left unfinished still has its page', async () => {
  await launchWithVersion1();

  await tap('Scan');

  expect(await screen.findByText(/1 page/)).toBeOnTheScreen();
});
