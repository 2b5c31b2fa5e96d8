import { emptyDisk } from '@folio/test/app/disk';
import { Draft } from '../editing/draft';

type App = Awaited<ReturnType<ReturnType<typeof emptyDisk>['launch']>>;

// A dead app can't write to the index, and says so.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

const offerIn = (app: App) => app.library.documents.at(-1)!;
const draftIn = (app: App) => new Draft(app.storage, offerIn(app), 'word');
const keepDraft = (app: App, text: string) =>
  draftIn(app).keep(async (out) => (await app.textFile(out.path, text)).file.path);

/** Kills the app before each write of `action` in turn, and tells each state that the next launch finds. */
async function statesAfterDeathDuring(action: (app: App) => Promise<unknown>) {
  const states = new Set<string>();
  for (let writes = 0, hasDied = true; hasDied; writes++) {
    const disk = emptyDisk();
    const app = await disk.launch();
    await app.add('Offer', '100');
    await keepDraft(app, 'first draft');
    app.dieAfter(writes);
    await Promise.allSettled([action(app)]);
    hasDied = app.hasDied();

    const next = await disk.launch();
    const documents = next.library.documents.map((document) => `${document.name}: ${disk.textOf(document)}`);
    const draft = offerIn(next) && (await draftIn(next).find());
    const strayFiles = disk.files().filter((file) => !next.library.find(file.split('/')[1]));
    states.add(
      [...documents, ...(draft ? [await next.storage.files.readText(draft.path)] : []), ...strayFiles].join(
        ', ',
      ),
    );
  }
  return [...states];
}

test('a Document that is being added is there whole, or not at all', async () => {
  expect(await statesAfterDeathDuring((app) => app.add('Copy', '120'))).toEqual([
    'Offer: 100, first draft',
    'Copy: 120, Offer: 100, first draft',
  ]);
});

test('a Document that is being renamed has its old name or its new one', async () => {
  expect(
    await statesAfterDeathDuring((app) => app.library.update(offerIn(app), { name: 'Angebot' })),
  ).toEqual(['Offer: 100, first draft', 'Angebot: 100, first draft']);
});

test('a Document that is being deleted for good is there whole, or not at all', async () => {
  expect(await statesAfterDeathDuring((app) => app.library.deleteForGood(offerIn(app)))).toEqual([
    'Offer: 100, first draft',
    '',
  ]);
});

test('a draft that is being replaced is the old one or the new one', async () => {
  expect(await statesAfterDeathDuring((app) => keepDraft(app, 'second draft'))).toEqual([
    'Offer: 100, first draft',
    'Offer: 100, second draft',
  ]);
});
