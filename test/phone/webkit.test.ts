import { documentEngine } from '@folio/contract/engine/document';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { ENGINE_STEPS } from '@folio/dev/self-test/engine-steps';
import { PLAIN_APPEARANCE as appearance } from '@folio/dev/stand-ins/appearance';
import { execFileSync } from 'node:child_process';
import { benchFor, samples } from '../engine/samples';
import { startWebKit } from './webkit';

let webKit: Awaited<ReturnType<typeof startWebKit>>;

beforeAll(async () => void (webKit = await startWebKit()));
afterEach(() => webKit.page.end());
afterAll(() => webKit.stop());

/** An empty surface has a handful of colours. Drawn text has dozens. */
const colourCount = (png: Buffer) => Number(execFileSync('identify', ['-format', '%k', '-'], { input: png }));

test.each([
  ['pdf', 'pages'],
  ['docx', 'pages'],
  ['docx', 'reading'],
  ['xlsx', 'grid'],
  ['pptx', 'pages'],
  ['jpg', 'pages'],
  ['txt', 'reading'],
])('WebKit identifies a %s file and draws it as %s', async (extension, mode) => {
  const file = samples[extension];

  expect(await webKit.page.call(documentEngine, 'identify', { file, name: '' })).toMatchObject({ extension });
  expect(await webKit.page.call(viewerEngine, 'open', { file, appearance, mode })).toMatchObject({ mode });

  expect(await webKit.evaluate(`return document.querySelector('.page-failure')`)).toBeNull();
  expect(colourCount(await webKit.screenshot())).toBeGreaterThan(30);
});

test.each(Object.entries(ENGINE_STEPS))('WebKit passes the self-test’s step "%s"', async (_, step) => {
  expect(await step(benchFor(webKit.page))).toBe(true);
});
