import { emptyDisk } from '@folio/test/app/disk';
import { BackgroundWork } from './background';
import type { JobRequest } from './job';
import { JobRunner } from './runner';

async function setUp() {
  const disk = emptyDisk();
  const app = await disk.launch();
  const background = new BackgroundWork();
  const jobPage = { call: jest.fn(), releaseMemory: jest.fn() };
  const runner = new JobRunner({
    ...app,
    jobPage,
    background,
    device: { keepAwake: (work) => work() },
    answers: [],
    locale: () => 'en-US',
  });
  const run = (work: JobRequest['work']) =>
    runner.run({ kind: 'split', title: 'Splitting', inputs: [], work });
  return { ...app, disk, background, runner, run, job: () => runner.state.getState().jobs[0] };
}

test('a job’s files become Documents', async () => {
  const { run, textFile, job, disk } = await setUp();

  const parts = await run(async ({ out }) => [
    await textFile(out.path, 'One'),
    await textFile(out.path, 'Two'),
  ]);

  expect(parts.map(disk.textOf)).toEqual(['One', 'Two']);
  expect(job()).toMatchObject({ status: 'done', progress: 1, outputIds: parts.map(({ id }) => id) });
});

test('a job that fails leaves no file', async () => {
  const { run, textFile, job, disk } = await setUp();

  const failing = run(({ out }) =>
    textFile(out.path, 'Half').then(() => Promise.reject(new Error('Broken'))),
  );

  await expect(failing).rejects.toThrow('Broken');
  expect([job().status, disk.files()]).toEqual(['failed', []]);
});

test('a job that is cancelled leaves no file, even if its work finishes', async () => {
  const { run, runner, textFile, job, disk } = await setUp();

  const cancelled = run(async ({ out }) => {
    runner.cancel(job().id);
    return [await textFile(out.path, 'Late')];
  });

  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
  expect([job().status, disk.files()]).toEqual(['cancelled', []]);
});

test('a job gives none of its Documents if one can’t be stored', async () => {
  const { run, textFile, library } = await setUp();

  await Promise.allSettled([
    run(async ({ out }) => [await textFile(out.path, 'One'), await textFile(out.path, 'Two', '')]),
  ]);

  expect(library.documents).toEqual([]);
});

test('a write that fails on a disk that has filled up is reported as a full disk', async () => {
  const { run, storage } = await setUp();

  const failing = run(() => {
    storage.files.freeBytes = async () => 0;
    throw new Error('ENOSPC');
  });

  await expect(failing).rejects.toMatchObject({ code: 'diskFull' });
});

test('jobs run one at a time, and background work waits for all of them', async () => {
  const { run, background } = await setUp();
  const events: string[] = [];
  const work = (name: string) => async () => {
    events.push(`${name} starts`);
    await new Promise((resolve) => setTimeout(resolve, 5));
    events.push(`${name} ends`);
    return [];
  };

  await Promise.all([run(work('A')), background.run(work('thumbnail')), run(work('B'))]);

  expect(events).toEqual(['A starts', 'A ends', 'B starts', 'B ends', 'thumbnail starts', 'thumbnail ends']);
});
