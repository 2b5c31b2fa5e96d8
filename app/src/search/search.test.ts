import { nodeDatabases } from '@folio/test/app/stores';
import { emptyDisk } from '@folio/test/app/disk';
import { tempFolder } from '@folio/test/temp-folder';
import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import type { CallEngine } from '../engine/calls';
import { BackgroundWork } from '../jobs/background';
import { INDEX_FILE, Search } from './search';

/** A Library of text files, in which each line is a paragraph and a form feed begins a page. */
async function libraryOf(texts: Record<string, string>) {
  const { library, storage, add } = await emptyDisk().launch();
  const folder = tempFolder();
  const call = jest.fn(async (_engine, _method, { file }) =>
    (await storage.files.readText(file.path))
      .split('\f')
      .flatMap((page, index) =>
        page
          .split('\n')
          .map((text, paragraph) => ({ location: { page: index + 1, paragraph }, spans: [{ text }] })),
      ),
  );
  for (const [name, text] of Object.entries(texts)) await add(name, text);

  let search: Search;
  let stop = () => {};
  async function settle() {
    do await new Promise((resolve) => setTimeout(resolve, 1));
    while (search.state.getState().waitingCount > 0);
  }
  async function relaunch() {
    stop();
    search = new Search({
      library,
      background: new BackgroundWork(),
      call: call as CallEngine,
      openDatabase: nodeDatabases(folder),
    });
    stop = search.follow();
    await settle();
  }
  await relaunch();

  const document = (name: string) => library.documents.find((each) => each.name === name)!;
  return {
    library,
    call,
    settle,
    relaunch,
    document,
    indexFile: `${folder}/${INDEX_FILE}`,
    find: async (query: string) => (await search.find(query)).map((id) => library.find(id)?.name),
    snippet: (name: string, query: string) => search.snippet(document(name), query),
  };
}

test.each([
  { query: 'Kuendigungsfrist', text: 'Die Kündigungsfrist beträgt drei Monate.' },
  { query: 'kündigungsfrist', text: 'Die KUENDIGUNGSFRIST beträgt drei Monate.' },
  { query: 'Kuendigungsfrist', text: 'Die Kündi-\ngungsfrist beträgt drei Monate.' },
  { query: 'Kuendigungsfrist', text: 'Die Kündi-\fgungsfrist beträgt drei Monate.' },
  { query: 'frist', text: 'Die Kündigungsfrist beträgt drei Monate.' },
  { query: 'Kaution Miete', text: 'Die Miete\fDie Kaution' },
  { query: '1.240,00', text: 'Die Miete beträgt 1.240,00 Euro.' },
  { query: '§ 3', text: 'Es gilt § 3 des Vertrags.' },
  { query: '合同', text: '本合同自签字之日起生效' },
])('$query finds $text', async ({ query, text }) => {
  const { find } = await libraryOf({ Lease: text, Other: 'Die Miete ist am 3. Werktag fällig.' });

  expect(await find(query)).toEqual(['Lease']);
});

test('a word’s letters in other places are no match', async () => {
  const { find } = await libraryOf({ Notes: 'Miene, Dietrich, Peter' });

  expect(await find('Miete')).toEqual([]);
});

test('a snippet shows the match as it is written, with its page', async () => {
  const { snippet } = await libraryOf({
    Lease: 'Mietvertrag\fFür beide Seiten gilt von Anfang an eine Kündi-\ngungsfrist von drei Monaten.',
  });

  expect(await snippet('Lease', 'kuendigungsfrist')).toEqual({
    before: '…von Anfang an eine ',
    match: 'Kündigungsfrist',
    after: ' von drei Monaten.',
    location: { page: 2, paragraph: 0 },
  });
});

test('whatever is typed is only a search term', async () => {
  const text = 'rent deposit "net" 5% a_b';
  const { find } = await libraryOf({ Lease: text });
  const parts = [
    'rent',
    'deposit',
    'net',
    ' ',
    '"',
    "'",
    '*',
    '%',
    '_',
    '(',
    ')',
    ':',
    '^',
    ';',
    ' OR ',
    ' NOT ',
    'NEAR',
    '\\',
    '?',
  ];

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...parts), { maxLength: 4 }), async (typed) => {
      const query = `rent ${typed.join('')}`;
      const isInText = query
        .toLowerCase()
        .split(' ')
        .every((word) => text.includes(word));
      expect(await find(query)).toEqual(isInText ? ['Lease'] : []);
    }),
    { seed: 1 },
  );
});

test('a protected Document is not indexed', async () => {
  const { library, document, find } = await libraryOf({ Salary: 'Gehaltsabrechnung' });

  await library.update(document('Salary'), { encrypted: true });

  expect(await find('Gehalt')).toEqual([]);
});

test('a deleted Document leaves not even three letters of its text in the index’s file', async () => {
  const { library, document, settle, indexFile } = await libraryOf({
    Secret: 'xqzjvk '.repeat(3000),
    Lease: 'Miete',
  });
  const traces = () =>
    ['xqz', 'qzj', 'zjv', 'jvk'].filter((trigram) => readFileSync(indexFile).includes(trigram));
  expect(traces()).toHaveLength(4);

  await library.moveToTrash(document('Secret'));
  await settle();

  expect(traces()).toEqual([]);
});

test('a restored Document is found again', async () => {
  const { library, document, settle, find } = await libraryOf({ Lease: 'Miete' });

  await library.moveToTrash(document('Lease'));
  await library.restore(document('Lease'));
  await settle();

  expect(await find('Miete')).toEqual(['Lease']);
});

test('a Document is read only once', async () => {
  const { relaunch, call } = await libraryOf({ Lease: 'Miete' });

  await relaunch();

  expect(call).toHaveBeenCalledTimes(1);
});

test('a damaged index is built again', async () => {
  const { relaunch, find, indexFile } = await libraryOf({ Lease: 'Miete' });
  writeFileSync(indexFile, 'no database'.repeat(100));

  await relaunch();

  expect(await find('Miete')).toEqual(['Lease']);
});

test('a Document that keeps ending the engine is given up on', async () => {
  const { library, document, relaunch, settle, call } = await libraryOf({ Lease: 'Miete' });
  call.mockClear().mockRejectedValue(Object.assign(new Error(), { name: 'FolioError', code: 'cancelled' }));
  await library.duplicate(document('Lease'), 'copy');
  await settle();

  for (let launch = 0; launch < 4; launch++) await relaunch();

  expect(call).toHaveBeenCalledTimes(3);
});
