import { pdfPreviewEngine } from '@folio/contract/engine/pdf-preview';
import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { statSync } from 'node:fs';
import { documentFile, emptyOutput, jobPage } from '../../../../test/engine/page';
import { pdf } from '../../../../test/fixtures/pdf';
import { formPdf } from '../../../../test/fixtures/pdf-form';
import { noisyPdfFile } from '../../../../test/fixtures/pdf-picture';

async function sizeAfterShrinking(maxBytes) {
  const params = { file: await noisyPdfFile(), maxBytes, out: emptyOutput() };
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
