import { documentEngine } from '@folio/contract/engine/document';
import { inputFile } from '@folio/contract/engine/files';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { PLAIN_APPEARANCE as appearance } from '@folio/dev/node/headless-page';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { startWebKit } from './webkit';

let webKit: Awaited<ReturnType<typeof startWebKit>>;

beforeAll(async () => void (webKit = await startWebKit()));
afterEach(() => webKit.page.end());
afterAll(() => webKit.stop());

const sample = (name: string) => ({
  ...inputFile(path.join(__dirname, '../../dev/samples', name)),
  extension: path.extname(name).slice(1),
});

/** An empty surface has a handful of colours. Drawn text has dozens. */
const colourCount = (png: Buffer) => Number(execFileSync('identify', ['-format', '%k', '-'], { input: png }));

test.each([
  'application-form.pdf',
  'service-contract.docx',
  'quotation.xlsx',
  'project-plan.pptx',
  'receipt.jpg',
  'meeting-notes.txt',
])('WebKit identifies and draws %s', async (name) => {
  const file = sample(name);

  expect(await webKit.page.call(documentEngine, 'identify', { file, name: '' })).toMatchObject({
    extension: file.extension,
  });
  await webKit.page.call(viewerEngine, 'open', { file, appearance });

  expect(await webKit.evaluate(`return document.querySelector('.page-failure')`)).toBeNull();
  expect(colourCount(await webKit.screenshot())).toBeGreaterThan(30);
});

test.each([
  ['application-form.pdf', 'pages', 'Kennzeichen'],
  ['service-contract.docx', 'pages', 'notice period'],
  ['service-contract.docx', 'reading', 'notice period'],
  ['quotation.xlsx', 'grid', 'Empfangstresen'],
])('WebKit shows %s as %s and finds "%s"', async (name, mode, query) => {
  expect(
    await webKit.page.call(viewerEngine, 'open', { file: sample(name), appearance, mode }),
  ).toMatchObject({ mode });

  expect(await webKit.page.call(viewerEngine, 'find', { query })).toMatchObject({ current: 1 });
});
