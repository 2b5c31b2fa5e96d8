import { emptyDisk } from '@folio/test/app/disk';
import type { CallEngine } from '../../engine/calls';
import { Scan } from './scan';

const findsNoPage = (async () => ({ crop: null })) as CallEngine;

async function launch(disk: ReturnType<typeof emptyDisk>, call = findsNoPage) {
  const app = await disk.launch();
  const { files } = app.storage;
  const scan = new Scan(app.storage, call);
  await scan.load();
  const photograph = (content: string, retakenId?: string) =>
    app.storage.inScratch(async (folder) => {
      await files.writeText(`${folder}/shot`, content);
      await scan.addPhoto(`${folder}/shot`, retakenId);
    });
  const photos = () => Promise.all(scan.pages.map(({ imagePath }) => files.readText(imagePath)));
  return { ...app, scan, photograph, photos };
}

const photosOn = (disk: ReturnType<typeof emptyDisk>) => disk.files().filter((file) => file.endsWith('.jpg'));

test('a retaken page keeps its place', async () => {
  const { scan, photograph, photos } = await launch(emptyDisk());
  await photograph('blurred');
  await photograph('two');

  await photograph('sharp', scan.pages[0].id);

  expect(await photos()).toEqual(['sharp', 'two']);
});

test('a deleted page’s photo is deleted', async () => {
  const disk = emptyDisk();
  const { scan, photograph } = await launch(disk);
  await photograph('one');

  await scan.setPages([]);

  expect(photosOn(disk)).toEqual([]);
});

test('a scan that has ended leaves no file', async () => {
  const disk = emptyDisk();
  const { scan, photograph } = await launch(disk);
  await photograph('one');

  await scan.end();

  expect(disk.files()).toEqual([]);
});

describe('a page that was finished ahead', () => {
  async function finishedAs(finished: object) {
    const call = async (_engine, method) => (method === 'finishPage' ? finished : { crop: null });
    const { scan, photograph } = await launch(emptyDisk(), call as CallEngine);
    await photograph('one');
    await scan.finishAhead(scan.pages[0], () => true);
    return scan;
  }

  test('is saved as it is', async () => {
    const scan = await finishedAs({ layers: [], lines: [] });

    expect(await scan.pagesToSave()).toEqual([{ layers: [], lines: [] }]);
  });

  test('is saved from its photo once it has been rotated', async () => {
    const scan = await finishedAs({ layers: [], lines: [] });

    await scan.changePage(scan.pages[0], { rotation: 90 });

    expect(await scan.pagesToSave()).toMatchObject([{ rotation: 90 }]);
  });

  test('is saved from its photo if its text could not be read', async () => {
    const scan = await finishedAs({ layers: [] });

    expect(await scan.pagesToSave()).toMatchObject([{ photo: { path: scan.pages[0].imagePath } }]);
  });
});
