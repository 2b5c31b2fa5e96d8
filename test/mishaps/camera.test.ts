import { SidePhotos } from '@folio/app/src/features/id-copy/side-photos';
import { takePhoto, type KeepPhoto } from '@folio/app/src/features/scanner/camera/photos';
import { saveScan } from '@folio/app/src/features/scanner/review/save-scan';
import { scanOf } from '@folio/app/src/features/scanner/use-scan';
import { runJob } from '@folio/app/src/jobs/run-job';
import { idCopyEngine } from '@folio/contract/engine/scan-id';
import {
  afterEachDeath,
  afterEachFullDisk,
  emptyPhone,
  phoneAfter,
  TOLD_OF_FULL_DISK,
  type App,
} from './outcomes';

function photograph(app: App, motif: string, keep: KeepPhoto) {
  const shot = { saveTo: (path: string) => app.storage.files.writeText(path, motif), release: () => {} };
  return takePhoto(app, { press: async () => shot }, keep);
}

describe('a scan of two pages', () => {
  const BOTH_PAGES = 'page: one, page: two';
  const capture = (app: App, motif: string, retakenId?: string) =>
    photograph(app, motif, (path) => scanOf(app).addPhoto(path, retakenId));
  const phoneWithScan = () =>
    phoneAfter(async (app) => {
      await capture(app, 'one');
      await capture(app, 'two');
    });

  describe.each<[string, (app: App) => Promise<unknown>, string]>([
    ['capturing a page', (app) => capture(app, 'three'), 'page: one, page: two, page: three'],
    [
      'retaking a page',
      (app) => capture(app, 'sharper', scanOf(app).pages[0].id),
      'page: sharper, page: two',
    ],
  ])('%s', (_, action, done) => {
    test('is done whole or not at all, wherever the app dies', async () => {
      expect(await afterEachDeath(await phoneWithScan(), action)).toEqual([BOTH_PAGES, done]);
    });

    test('loses no page on a full disk, even one whose corners no longer fit', async () => {
      expect(await afterEachFullDisk(await phoneWithScan(), action)).toEqual([
        `${BOTH_PAGES} ${TOLD_OF_FULL_DISK}`,
        `${done} ${TOLD_OF_FULL_DISK}`,
        done,
      ]);
    });
  });

  describe.each<[string, (app: App) => Promise<unknown>, string]>([
    ['reordering', (app) => scanOf(app).setPages(scanOf(app).pages.toReversed()), 'page: two, page: one'],
    ['deleting a page', (app) => scanOf(app).setPages(scanOf(app).pages.slice(1)), 'page: two'],
    ['saving', (app) => saveScan(app, 'Lease', () => {}), 'Lease: one + two'],
  ])('%s', (_, action, done) => {
    test('is done whole or not at all, wherever the app dies', async () => {
      expect(await afterEachDeath(await phoneWithScan(), action)).toEqual([BOTH_PAGES, done]);
    });

    test('is done, or the user hears of the full disk and loses no page', async () => {
      expect(await afterEachFullDisk(await phoneWithScan(), action)).toEqual([
        `${BOTH_PAGES} ${TOLD_OF_FULL_DISK}`,
        done,
      ]);
    });
  });

  describe('discarding', () => {
    const discard = (app: App) => scanOf(app).end();

    test('leaves all photos or none, wherever the app dies', async () => {
      expect(await afterEachDeath(await phoneWithScan(), discard)).toEqual([BOTH_PAGES, 'nothing']);
    });

    test('works on a full disk', async () => {
      expect(await afterEachFullDisk(await phoneWithScan(), discard)).toEqual(['nothing']);
    });
  });
});

describe('an ID copy', () => {
  async function copyId(app: App) {
    const photos = new SidePhotos(app.storage, app.jobPage.call);
    const sides = [];
    for (const motif of ['front', 'back'])
      await photograph(app, motif, async (path) => void sides.push((await photos.add(path, 'card')).side));
    await runJob(app, {
      kind: 'scan',
      title: '',
      inputs: [],
      work: async ({ call, out }) => [
        { name: 'ID', file: await call(idCopyEngine, 'writeCopy', { sides, out }) },
      ],
    });
  }

  test('leaves no photo, wherever the app dies', async () => {
    expect(await afterEachDeath(emptyPhone(), copyId)).toEqual(['nothing', 'ID: front + back']);
  });

  test('leaves no photo when the disk fills up', async () => {
    expect(await afterEachFullDisk(emptyPhone(), copyId)).toEqual([
      `nothing ${TOLD_OF_FULL_DISK}`,
      'ID: front + back',
    ]);
  });
});
