// What needs a browser: pdf.js, fonts, a canvas or a view.
import { annotateEngine } from '@folio/contract/engine/annotate';
import { convertEngine } from '@folio/contract/engine/convert';
import { translateEngine, translateMarkup } from '@folio/contract/engine/translate';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { answer, appearance, documentFile, emptyOutput, jobPage, surfacePage } from '@folio/test/engine/page';
import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { officeMutations, pdfMutations } from '@folio/test/fixtures/mutations';
import { DOCX_OF_ALL_KINDS, XLSX_OF_ALL_KINDS } from '@folio/test/fixtures/office-of-all-kinds';
import { pdfOfObjects } from '@folio/test/fixtures/pdf';
import { OBJECTS_OF_ALL_KINDS } from '@folio/test/fixtures/pdf-of-all-kinds';
import { xlsx } from '@folio/test/fixtures/xlsx';

const SEEDS = 3;
const CHANGED = {
  pdf: pdfMutations(OBJECTS_OF_ALL_KINDS),
  docx: officeMutations(DOCX_OF_ALL_KINDS, /document|styles|numbering/),
  xlsx: officeMutations(XLSX_OF_ALL_KINDS, /workbook|sheet1|styles|table/),
};

test.each([
  ['pdf', 'docx'],
  ['xlsx', 'docx'],
  ['xlsx', 'pdf'],
])('a changed %s file becomes %s, or gives a clear error', async (from, to) => {
  const { call } = await jobPage();
  const convert = (content: Uint8Array) =>
    call(convertEngine, 'convert', { files: [documentFile(from, content)], to, out: emptyOutput() });

  expect(await unclearFailures(CHANGED[from], convert, SEEDS)).toEqual([]);
});

test.each(['A1:XFD1048576', 'A1:B1048576'])('a sheet with %s merged is too long for Word', async (area) => {
  const sheet = { cells: { A1: 'Offer' }, after: `<mergeCells><mergeCell ref="${area}"/></mergeCells>` };
  const conversion = { files: [documentFile('xlsx', xlsx(sheet))], to: 'docx', out: emptyOutput() };

  await expect((await jobPage()).call(convertEngine, 'convert', conversion)).rejects.toMatchObject({
    code: 'tooLongToConvert',
  });
});

test.each([
  ['has no pages', '/Count 2', '/Count 0'],
  ['has lost a page', '/Kids [4 0 R', '/Kids [null'],
])('a PDF that %s is called damaged', async (_, sound, damaged) => {
  const content = pdfOfObjects(OBJECTS_OF_ALL_KINDS.map((object) => object.replace(sound, damaged)));
  const conversion = { files: [documentFile('pdf', content)], to: 'docx', out: emptyOutput() };

  await expect((await jobPage()).call(convertEngine, 'convert', conversion)).rejects.toMatchObject({
    code: 'fileCorrupt',
  });
});

test('a changed PDF is translated, or gives a clear error', async () => {
  const { call } = await jobPage();
  const answers = [answer(translateMarkup, async ({ texts }) => texts.map((text) => `Neu ${text}`))];
  const request = { languages: { source: 'en', target: 'de' }, sideBySide: true, out: emptyOutput() };
  const translate = (content: Uint8Array) =>
    call(translateEngine, 'translate', { ...request, file: documentFile('pdf', content) }, { answers });

  expect(await unclearFailures(CHANGED.pdf, translate, SEEDS)).toEqual([]);
});

test.each([
  ['docx', viewerEngine, { mode: 'reading' }],
  ['xlsx', viewerEngine, {}],
  ['pdf', annotateEngine, {}],
])('a changed %s file is shown, or gives a clear error', async (extension, engine, options) => {
  const { call } = await surfacePage();
  const open = (content: Uint8Array) =>
    call(engine, 'open', { file: documentFile(extension, content), appearance, ...options });

  expect(await unclearFailures(CHANGED[extension], open, SEEDS)).toEqual([]);
});
