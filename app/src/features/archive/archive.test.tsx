import { launch, tap } from '@folio/test/app/launch';
import { partsOf, zip } from '@folio/test/fixtures/zip';
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

async function exportOfTwoDocuments() {
  const app = await launch();
  await app.importFiles({ 'Preise für 2027.csv': 'Tür;12,50', 'Notes.txt': 'Notes' });
  await app.folio.library.update(await app.document('Notes'), { aiGenerated: true });
  const shared = new Promise<Uint8Array>((resolve) => {
    app.phone.services.outbox.share = async ({ path }) =>
      resolve(new Uint8Array(readFileSync(`${app.phone.root}/${path}`)));
  });
  await tap('Settings');
  await tap('Export Library');
  return { archive: await shared.finally(app.quit), documents: app.folio.library.documents };
}

async function newPhoneThatImports(archive: Uint8Array) {
  const app = await launch();
  app.phone.willPick({ 'Folio.zip': archive });
  await tap('Settings');
  await tap('Import an exported Library');
  return app;
}

test('an export can be read without Folio', async () => {
  const { archive } = await exportOfTwoDocuments();

  expect(Object.keys(partsOf(archive)).map((name) => name.split('/').pop())).toEqual([
    'library.json',
    'Notes.txt',
    'Preise für 2027.csv',
  ]);
});

test('a new phone gets the same Documents from an export, and no more from importing it twice', async () => {
  const { archive, documents } = await exportOfTwoDocuments();

  const app = await newPhoneThatImports(archive);
  await tap('OK');
  await tap('Import an exported Library');

  expect(await screen.findByText('0 documents imported')).toBeVisible();
  expect(app.folio.library.documents).toEqual(documents);
  expect(Buffer.from(app.bytesOf(documents[1])).toString()).toBe('Tür;12,50');
});

test('another zip is refused', async () => {
  await newPhoneThatImports(zip({ 'a.txt': 'a' }));

  expect(await screen.findByText(/not an exported Library/)).toBeVisible();
});
