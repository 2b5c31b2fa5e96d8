import { nodeFiles } from '@folio/dev/node/files';
import { HeadlessPage } from '@folio/dev/node/headless-page';
import { ENGINE_STEPS } from '@folio/dev/self-test/engine-steps';
import { emptyDisk } from '../app/disk';
import { browser } from '../browser';
import { benchFor } from '../engine/samples';
import { BackgroundWork } from '@folio/app/src/jobs/background';
import { JobRunner } from '@folio/app/src/jobs/runner';

/** Runs a real job, and lets `mishap` strike once its engine has written the first bytes. */
async function jobStruckBy(step: string, mishap: 'killedPage' | 'fullDisk') {
  const disk = emptyDisk();
  const app = await disk.launch();
  const files = nodeFiles(disk.root);
  const writeBase64: typeof files.writeBase64 = async (...write) => {
    await files.writeBase64(...write);
    if (mishap === 'killedPage') return jobPage.onKilled();
    app.storage.files.freeBytes = async () => 0;
    throw new Error('No space left on device');
  };
  const jobPage = new HeadlessPage(await browser(), { ...files, writeBase64 }, 'jobs');
  const runner = new JobRunner({
    ...app,
    jobPage,
    background: new BackgroundWork(),
    device: { keepAwake: (work) => work() },
    answers: [],
    locale: () => 'en',
  });

  const work = ({ out }) => ENGINE_STEPS[step]({ ...benchFor(jobPage), out }).then(() => []);
  const error = await runner
    .run({ kind: 'convert', title: step, inputs: [], work })
    .catch((failure) => failure.code);
  jobPage.end();
  return { error, filesLeft: disk.files() };
}

describe.each([
  'Merge PDFs',
  'Watermark a PDF',
  'Protect a PDF',
  'Excel to PDF',
  'PDF to Word',
  'Scan and recognise a photo',
  'Copy an ID',
  'Translate a PDF, without a pack',
  'Build slides',
  'Export a Library',
])('%s', (step) => {
  test('says so when the WebView is killed, and leaves no file', async () => {
    expect(await jobStruckBy(step, 'killedPage')).toEqual({ error: 'engineStopped', filesLeft: [] });
  });

  test('says so when the disk fills up, and leaves no file', async () => {
    expect(await jobStruckBy(step, 'fullDisk')).toEqual({ error: 'diskFull', filesLeft: [] });
  });
});
