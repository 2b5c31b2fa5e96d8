import { documentEngine } from '@folio/contract/engine/document';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { ENGINE_STEPS } from '@folio/dev/self-test/engine-steps';
import { PLAIN_APPEARANCE as appearance } from '@folio/dev/stand-ins/appearance';
import { benchFor, samples } from '../engine/samples';
import { startWebKit } from './webkit';

let webKit: Awaited<ReturnType<typeof startWebKit>>;

beforeAll(async () => void (webKit = await startWebKit()));
afterEach(() => webKit.page.end());
afterAll(() => webKit.stop());

async function show(extension: string, mode: string) {
  const file = samples[extension];
  expect(await webKit.page.call(documentEngine, 'identify', { file, name: '' })).toMatchObject({ extension });
  expect(await webKit.page.call(viewerEngine, 'open', { file, appearance, mode })).toMatchObject({ mode });
  await webKit.evaluate(
    'return new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))',
  );
}

// The page is asked what it shows, because the driver never answers some requests for a screenshot.
const COLOURS_ON_CANVASES = `return new Set([...document.querySelectorAll('canvas')].filter(({ width }) => width > 0).flatMap((canvas) =>
  [...new Set(new Uint32Array(canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.buffer))])).size`;

test.each([
  ['pdf', 'pages'],
  ['docx', 'pages'],
  ['xlsx', 'grid'],
  ['pptx', 'pages'],
  ['jpg', 'pages'],
])('WebKit draws a %s file as %s', async (extension, mode) => {
  await show(extension, mode);

  // Blank paper has one colour, and drawn text has dozens.
  expect(await webKit.evaluate(COLOURS_ON_CANVASES)).toBeGreaterThan(30);
});

test.each([
  ['docx', 'Service Contract'],
  ['txt', 'Site meeting'],
])('WebKit shows a %s file in the reading view', async (extension, firstWords) => {
  await show(extension, 'reading');

  expect(await webKit.evaluate('return document.body.innerText')).toContain(firstWords);
});

test.each(Object.entries(ENGINE_STEPS))('WebKit passes the self-test’s step "%s"', async (_, step) => {
  expect(await step(benchFor(webKit.page))).toBe(true);
});
