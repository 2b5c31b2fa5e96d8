import { emptyDisk } from '@folio/test/app/disk';
import { writeFileSync } from 'node:fs';
import { folderOf } from './document';

const daysAgo = (days: number) => new Date(Date.now() - days * 24 * 60 * 60 * 1000).toISOString();

test('Documents are listed newest first, also after a restart', async () => {
  const disk = emptyDisk();
  const app = await disk.launch();
  const names = Array.from({ length: 60 }, (_, index) => `Invoice ${index}`);
  for (const name of names) await app.add(name);

  const { library } = await disk.launch();

  expect(library.documents.map(({ name }) => name)).toEqual(names.reverse());
});

test('a copy names its source and leaves it unchanged', async () => {
  const disk = emptyDisk();
  const app = await disk.launch();
  const original = await app.add('Offer', 'Total: 100');

  const copy = await app.add('Offer (edited)', 'Total: 120', [original]);

  expect(copy.parentId).toBe(original.id);
  expect(disk.textOf(original)).toBe('Total: 100');
});

test('a Document made from several is marked as AI-generated if any of them is', async () => {
  const app = await emptyDisk().launch();
  const sources = [await app.add('Letter'), { ...(await app.add('Slides')), aiGenerated: true }];

  expect((await app.add('Merged', 'text', sources)).aiGenerated).toBe(true);
});

test.each([
  ['lost', (index: Map<string, string>) => index.clear()],
  [
    'damaged',
    (index: Map<string, string>) => index.forEach((value, key) => index.set(key, value.slice(0, 40))),
  ],
])('with the index %s, Documents come back with their names and marks', async (_, harm) => {
  const disk = emptyDisk();
  const app = await disk.launch();
  await app.library.update(await app.add('Offer'), { name: 'Angebot', encrypted: true, aiGenerated: true });

  harm(disk.index);

  expect((await disk.launch()).library.documents).toEqual(app.library.documents);
});

test('a file whose record is damaged too still comes back', async () => {
  const disk = emptyDisk();
  const offer = await (await disk.launch()).add('Offer', 'Total: 100');

  disk.index.clear();
  writeFileSync(`${disk.root}/${folderOf(offer)}/record.json`, '');

  expect((await disk.launch()).library.documents.map(disk.textOf)).toEqual(['Total: 100']);
});

test('a launch removes what was deleted 30 days ago and keeps what was deleted 29 days ago', async () => {
  const disk = emptyDisk();
  const app = await disk.launch();
  await app.library.update(await app.add('Old'), { deletedAt: daysAgo(30) });
  await app.library.update(await app.add('Recent'), { deletedAt: daysAgo(29) });

  const { library } = await disk.launch();

  expect(library.documents.map(({ name }) => name)).toEqual(['Recent']);
});

test('deleting for good takes the thumbnail, the drafts and the index entry too', async () => {
  const disk = emptyDisk();
  const app = await disk.launch();
  const offer = await app.add('Offer');
  for (const name of ['thumbnail.jpg', 'draft-word'])
    writeFileSync(`${disk.root}/${folderOf(offer)}/${name}`, 'x');

  await app.library.deleteForGood(offer);

  expect([...disk.files(), ...disk.index.keys()]).toEqual([]);
});
