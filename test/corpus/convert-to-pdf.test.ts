import { readFileSync } from 'node:fs';
import { partText } from '../fixtures/zip';
import { convertAll, everyNth, report, spacedOut } from './converting';
import { corpus } from './corpus';
import { qpdfSeverity } from './pdf-readers';
import { libreOffice, popplerText, shareOfWords } from './readers';

/** LibreOffice prints tracked deletions. They must not reach whoever gets our PDF. */
function withoutDeletions(text: string, file: string) {
  const zip = readFileSync(file);
  const body = zip.includes('word/document.xml') ? partText(zip, 'word/document.xml') : '';
  const deleted = Array.from(body.matchAll(/<w:delText[^>]*>([^<]*)/g), ([, part]) => part).join('');
  return text.replace(/[\p{L}\p{N}]+/gu, (word) => (deleted.includes(word) ? '' : word));
}

describe.each([
  ['docx', 5, 0.97],
  ['pptx', 6, 0.95],
] as const)('%s to PDF', (folder, step, leastShare) => {
  let conversions: Awaited<ReturnType<typeof convertAll>>;

  beforeAll(async () => {
    conversions = await convertAll(everyNth(corpus(folder), step), 'pdf');
  });

  test('every file gives a sound PDF', () => {
    const unsound = conversions.converted.filter(
      ({ result, password }) => qpdfSeverity({ path: result, password }) > 0,
    );
    expect([...conversions.failed, ...unsound]).toEqual([]);
  });

  test(`it keeps at least ${leastShare} of the words that LibreOffice prints`, () => {
    const open = conversions.converted.filter(({ password }) => !password);
    const theirs = libreOffice(
      open.map(({ path }) => path),
      'pdf',
    );
    const shares = open.flatMap(({ name, path, result }, index) =>
      theirs[index]
        ? {
            name,
            share: shareOfWords(
              spacedOut(withoutDeletions(popplerText(theirs[index]), path)),
              spacedOut(popplerText(result)),
            ),
          }
        : [],
    );
    expect(report(`Words kept from ${folder}`, shares)).toBeGreaterThanOrEqual(leastShare);
  });
});

test('every workbook that shows anything gives a sound PDF', async () => {
  const { converted, failed } = await convertAll(everyNth(corpus('xlsx'), 7), 'pdf');
  expect(failed.filter(({ error }) => error !== 'nothingToConvert')).toEqual([]);
  expect(converted.filter(({ result, password }) => qpdfSeverity({ path: result, password }) > 0)).toEqual(
    [],
  );
});
