import { thumbnailUri } from '@folio/app/src/documents/thumbnails';
import { EditingSession } from '@folio/app/src/editing/editing-session';
import { addSignature } from '@folio/app/src/features/annotate/signatures';
import { importLibrary } from '@folio/app/src/features/archive/library-archive';
import { importAll } from '@folio/app/src/documents/import-all';
import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import {
  afterEachDeath,
  afterEachFullDisk,
  contentsOf,
  emptyPhone,
  phoneAfter,
  runsStruckBy,
  TOLD_OF_FULL_DISK,
  type App,
} from './outcomes';

const incoming = (app: App, name: string, text: string) => ({
  name,
  sizeBytes: text.length,
  copyTo: (path: string) => app.storage.files.writeText(path, text),
});

const importOffer = (app: App) => importAll(app, [incoming(app, 'Offer.txt', '100')]);
const offerIn = (app: App) => app.library.documents.at(-1)!;
const phoneWithOffer = () => phoneAfter(importOffer);

describe('an imported file', () => {
  test('is there whole or not at all, wherever the app dies', async () => {
    expect(await afterEachDeath(emptyPhone(), importOffer)).toEqual(['nothing', 'Offer: 100']);
  });

  test('is there whole, or the user hears of the full disk', async () => {
    expect(await afterEachFullDisk(emptyPhone(), importOffer)).toEqual([
      `nothing ${TOLD_OF_FULL_DISK}`,
      'Offer: 100',
    ]);
  });
});

test('a thumbnail that met a full disk is drawn once there is room again', async () => {
  const showThumbnail = (app: App) => thumbnailUri(app, offerIn(app), new AbortController().signal);

  for await (const { phone } of runsStruckBy('fullDisk', await phoneWithOffer(), showThumbnail)) {
    await phoneAfter(async (app) => expect(await showThumbnail(app)).toMatch(/thumbnail/), phone);
  }
});

describe('a renamed Document', () => {
  const renameTo = (name: string) => (app: App) => app.library.update(offerIn(app), { name });

  test('has its old name or its new one, wherever the app dies', async () => {
    expect(await afterEachDeath(await phoneWithOffer(), renameTo('Angebot'))).toEqual([
      'Offer: 100',
      'Angebot: 100',
    ]);
  });

  test('has one of its names even if the app dies in two renamings running', async () => {
    const outcomes = new Set<string>();
    for await (const { phone } of runsStruckBy('death', await phoneWithOffer(), renameTo('Angebot'))) {
      for (const outcome of await afterEachDeath(phone, renameTo('Offerte'))) outcomes.add(outcome);
    }

    expect(outcomes).toEqual(new Set(['Offer: 100', 'Angebot: 100', 'Offerte: 100']));
  });

  test('has its new name, or the user hears of the full disk', async () => {
    expect(await afterEachFullDisk(await phoneWithOffer(), renameTo('Angebot'))).toEqual([
      `Offer: 100 ${TOLD_OF_FULL_DISK}`,
      'Angebot: 100',
    ]);
  });
});

describe('an edit that is being saved', () => {
  async function editAndSave(app: App) {
    const { call } = app.jobPage;
    const session = new EditingSession(app, offerIn(app), wordEditorEngine);
    for (const text of ['110', '120']) {
      await call(wordEditorEngine, 'type', { text });
      session.noteEdit(call, true);
      await session.updateDraftNow(call);
    }
    await session.saveCopy(call);
  }

  test('stays in its last draft until the copy is whole, wherever the app dies', async () => {
    expect(await afterEachDeath(await phoneWithOffer(), editAndSave)).toEqual([
      'Offer: 100',
      'Offer: 100, draft: 110',
      'Offer: 100, draft: 120',
      'Offer: 100, draft: 120, Offer (edited): 120',
      'Offer: 100, Offer (edited): 120',
    ]);
  });

  test('stays in its last draft when the disk fills up', async () => {
    expect(await afterEachFullDisk(await phoneWithOffer(), editAndSave)).toEqual([
      `Offer: 100 ${TOLD_OF_FULL_DISK}`,
      `Offer: 100, draft: 110 ${TOLD_OF_FULL_DISK}`,
      `Offer: 100, draft: 120 ${TOLD_OF_FULL_DISK}`,
      'Offer: 100, Offer (edited): 120',
    ]);
  });
});

describe('emptying Recently deleted', () => {
  const phoneWithTwoDeleted = () =>
    phoneAfter(async (app) => {
      const files = [incoming(app, 'Offer.txt', '100'), incoming(app, 'Bill.txt', '200')];
      for (const document of await importAll(app, files)) await app.library.moveToTrash(document);
    });

  async function deleteAll({ library }: App) {
    for (const document of library.documents) await library.deleteForGood(document);
  }

  test('leaves each Document whole or gone, wherever the app dies', async () => {
    expect(await afterEachDeath(await phoneWithTwoDeleted(), deleteAll)).toEqual([
      'deleted Offer: 100, deleted Bill: 200',
      'deleted Offer: 100',
      'nothing',
    ]);
  });

  test('works on a full disk, since that is how to make room', async () => {
    expect(await afterEachFullDisk(await phoneWithTwoDeleted(), deleteAll)).toEqual(['nothing']);
  });
});

describe('a new signature', () => {
  const phoneWithSignature = () => phoneAfter((app) => addSignature(app.storage, 'Anna'));
  const signAsBen = (app: App) => addSignature(app.storage, 'Ben');

  test('leaves the earlier ones, wherever the app dies', async () => {
    expect(await afterEachDeath(await phoneWithSignature(), signAsBen)).toEqual([
      'signature: Anna',
      'signature: Ben, signature: Anna',
    ]);
  });

  test('is kept, or the user hears of the full disk', async () => {
    expect(await afterEachFullDisk(await phoneWithSignature(), signAsBen)).toEqual([
      `signature: Anna ${TOLD_OF_FULL_DISK}`,
      'signature: Ben, signature: Anna',
    ]);
  });
});

describe('importing a Library', () => {
  let archive: string;

  beforeAll(() =>
    phoneAfter(async (app) => {
      const documents = await importAll(app, [incoming(app, 'Offer', '100'), incoming(app, 'Bill', '200')]);
      const entries = documents.map((document) => ({ name: document.name, document }));
      archive = JSON.stringify({
        listing: JSON.stringify({ version: 1, entries }),
        Offer: '100',
        Bill: '200',
      });
    }),
  );

  function importArchive(app: App) {
    app.services.inbox.pickFiles = async () => [incoming(app, 'Library.zip', archive)];
    return importLibrary(app);
  }

  test('leaves only whole Documents, wherever the app dies', async () => {
    expect(await afterEachDeath(emptyPhone(), importArchive)).toEqual([
      'nothing',
      'Offer: 100',
      'Offer: 100, Bill: 200',
    ]);
  });

  test('brings each Document once when it is run again after a death', async () => {
    for await (const { phone } of runsStruckBy('death', emptyPhone(), importArchive)) {
      expect(await contentsOf(await phoneAfter(importArchive, phone))).toBe('Offer: 100, Bill: 200');
    }
  });

  test('keeps the Documents that fit, and tells of the full disk', async () => {
    expect(await afterEachFullDisk(emptyPhone(), importArchive)).toEqual([
      `nothing ${TOLD_OF_FULL_DISK}`,
      `Offer: 100 ${TOLD_OF_FULL_DISK}`,
      expect.stringMatching(/^Offer: 100, Bill: 200 \(Documents that/),
    ]);
  });
});
