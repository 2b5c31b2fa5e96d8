import { annotateEngine } from '@folio/contract/engine/annotate';
import { convertEngine } from '@folio/contract/engine/convert';
import { inputFile, outputFolder } from '@folio/contract/engine/files';
import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { PLAIN_APPEARANCE as appearance } from '@folio/dev/stand-ins/appearance';
import { statSync, writeFileSync } from 'node:fs';
import { writeDraftFile } from '../../engine/src/drafts/draft-file';
import { nodeContext } from '../engine/context';
import { everythingIn, readPdf } from '../engine/pdf';
import { formPdf } from '../fixtures/pdf-form';
import { noisyPdfFile } from '../fixtures/pdf-picture';
import { tempFolder } from '../temp-folder';
import { startWebKit } from './webkit';

let webKit: Awaited<ReturnType<typeof startWebKit>>;

beforeAll(async () => void (webKit = await startWebKit()));
afterEach(() => webKit.page.end());
afterAll(() => webKit.stop());

const newFolder = () => outputFolder(tempFolder());

test('WebKit shrinks a picture in a worker', async () => {
  const { sizeBytes } = await webKit.page.call(pdfToolsEngine, 'shrink', {
    file: await noisyPdfFile(),
    maxBytes: 150_000,
    out: newFolder(),
  });

  expect(sizeBytes).toBeLessThanOrEqual(150_000);
});

test('WebKit encodes a page as a JPEG in a worker', async () => {
  const params = { files: [await noisyPdfFile()], to: 'jpg', out: newFolder() };

  const [{ path }] = await webKit.page.call(convertEngine, 'convert', params);

  // A blank page of this size takes under 5,000 bytes.
  expect(statSync(path).size).toBeGreaterThan(50_000);
});

test('WebKit saves a form with a black-out', async () => {
  const path = `${tempFolder()}/form.pdf`;
  writeFileSync(path, formPdf({ name: 'Secret' }));
  const marks = [{ kind: 'blackOut', id: 1, page: 0, box: { x: 100, y: 100, width: 200, height: 20 } }];
  const draft = await writeDraftFile(
    nodeContext(),
    newFolder(),
    { marks, values: [['IBAN', ['DE89']]] },
    undefined,
  );
  await webKit.page.call(annotateEngine, 'open', {
    file: inputFile(path),
    draft: inputFile(draft),
    appearance,
  });

  const copy = await webKit.page.call(annotateEngine, 'saveCopy', { out: newFolder() });

  expect(everythingIn(await readPdf(copy))).not.toContain('Secret');
});
