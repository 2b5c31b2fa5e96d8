import { pdfPreviewEngine } from '@folio/contract/engine/pdf-preview';
import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { nodeContext } from '../../../../test/engine/context';
import { documentFile, emptyOutput, jobPage } from '../../../../test/engine/page';
import { pdf } from '../../../../test/fixtures/pdf';
import { formPdf } from '../../../../test/fixtures/pdf-form';
import { writeNewPdf } from '../drawing/new-pdf';
import { rawPicture } from '../drawing/pictures';

/** About 1 MB: noise at 300 dots an inch. */
async function sizeAfterShrinking(maxBytes) {
  const data = createHash('shake128', { outputLength: 600 * 600 * 3 }).digest();
  const picture = rawPicture({ width: 600, height: 600, format: 'rgb', data });
  const { path } = await writeNewPdf(nodeContext(), emptyOutput(), {}, (addPage) =>
    addPage({ width: 144, height: 144 }, (canvas) => canvas.drawImage(picture, 0, 0, 144, 144)),
  );
  const params = { file: { access: 'read', path, extension: 'pdf' }, maxBytes, out: emptyOutput() };
  const { file } = await (await jobPage()).call(pdfToolsEngine, 'shrink', params);
  return statSync(file.path).size;
}

test('shrinking uses most of the size that it is given, and no more', async () => {
  const size = await sizeAfterShrinking(150_000);

  expect(size).toBeGreaterThan(90_000);
  expect(size).toBeLessThanOrEqual(150_000);
});

test('a size that no legible version fits gives the closest', async () => {
  const size = await sizeAfterShrinking(2000);

  expect(size).toBeGreaterThan(2000);
  expect(size).toBeLessThan(60_000);
});

test.each([
  [[], formPdf()],
  [['needsScripts'], formPdf({ formEntries: '/CO [5 0 R]' })],
  [['xfaOnly'], pdf(['Please wait'], '/AcroForm << /Fields [] /XFA 5 0 R >>')],
])('a form has the cautions %j', async (cautions, form) => {
  expect(
    await (await jobPage()).call(pdfPreviewEngine, 'cautions', { file: documentFile('pdf', form) }),
  ).toEqual(cautions);
});
