import { parsePageRanges } from '@folio/contract/text/page-ranges';
import { heldInMemory } from '@folio/test/engine/context';
import { samples } from '@folio/test/engine/samples';
import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { byteMutations, pdfMutations, textMutations } from '@folio/test/fixtures/mutations';
import { pdfOfObjects, pdfStream } from '@folio/test/fixtures/pdf';
import { OBJECTS_OF_ALL_KINDS } from '@folio/test/fixtures/pdf-of-all-kinds';
import { readFileSync } from 'node:fs';
import { calls } from '../engines/pdf-tools';
import { applyEdits } from './annotate/apply';
import { jpegPicture } from './drawing/pictures';
import { loadPdf, parsePdf } from './file/load';
import { plainBytesOf, savePdf } from './file/save';
import { erase } from './rewrite/erase';

type Held = ReturnType<typeof heldInMemory>;

const changedObjects = pdfMutations(OBJECTS_OF_ALL_KINDS);

const JOBS: Record<string, (held: Held) => Promise<unknown>> = {
  merged: ({ context, file, out }) => calls.merge({ files: [file, file], out }, context),
  split: ({ context, ...params }) => calls.split({ ...params, ranges: '1' }, context),
  sorted: ({ context, ...params }) => calls.sortPages({ ...params, pages: [{ page: 2, turn: 90 }] }, context),
  shrunk: ({ context, ...params }) => calls.shrink({ ...params, maxBytes: 1 }, context),
  watermarked: ({ context, ...params }) =>
    calls.watermark({ ...params, text: 'Copy', opacity: 0.3, angle: 45 }, context),
  async 'filled and flattened'({ context, file, out }) {
    const values = Object.entries({ IBAN: ['DE89'], Size: ['Large'], Country: ['DE'] });
    const filled = await applyEdits(
      context.assets,
      await loadPdf(context, file),
      { marks: [], values },
      true,
    );
    return savePdf(context, out, filled);
  },
  async 'cleared of its text'({ context, file, out }) {
    const pdf = await loadPdf(context, file);
    for (const page of pdf.pages) erase(page, { isOldText: () => true, isOldUnderline: () => true });
    return savePdf(context, out, pdf);
  },
};

test.each(Object.keys(JOBS))('a PDF with a changed object is %s, or gives a clear error', async (job) => {
  expect(await unclearFailures(changedObjects, (pdf) => JOBS[job](heldInMemory('pdf', pdf)), 20)).toEqual([]);
});

test('a compressed PDF with damaged bytes is split, or gives a clear error', async () => {
  const compressed = await plainBytesOf(await parsePdf(changedObjects.original));

  expect(
    await unclearFailures(byteMutations(compressed), (pdf) => JOBS.split(heldInMemory('pdf', pdf))),
  ).toEqual([]);
});

test('a field that claims a comb of two billion cells is filled as a plain one', async () => {
  const objects = OBJECTS_OF_ALL_KINDS.map((object) => object.replace('/MaxLen 8', '/MaxLen 2000000000'));

  expect(await JOBS['filled and flattened'](heldInMemory('pdf', pdfOfObjects(objects)))).toMatchObject({
    pageCount: 2,
  });
});

test('a page whose forms draw one another a billion times is too complex to shrink', async () => {
  const drawing = (next: number) => `/Resources << /XObject << /Next ${next} 0 R >> >>`;
  const forms = Array.from({ length: 30 }, (_, index) =>
    pdfStream('/Next Do /Next Do', `/Subtype /Form ${drawing(index + 5)}`),
  );
  const file = pdfOfObjects([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Count 1 /Kids [3 0 R] >>',
    `<< /Type /Page /Contents 4 0 R ${drawing(5)} >>`,
    ...forms,
  ]);

  await expect(JOBS.shrunk(heldInMemory('pdf', file))).rejects.toMatchObject({ code: 'pdfTooComplex' });
});

test('a JPEG with a damaged header becomes a picture, or gives a clear error', async () => {
  const photo = readFileSync(samples.jpg.path);
  const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  const mutations = byteMutations(Buffer.concat([photo.subarray(0, 2), exif, photo.subarray(2)]), 240);

  expect(await unclearFailures(mutations, (jpeg) => jpegPicture(jpeg).createImage())).toEqual([]);
});

test('mistyped page ranges are read, or give a clear error', async () => {
  expect(
    await unclearFailures(textMutations('1-3, 5; 7 bis 9 und 11-'), (text) => parsePageRanges(text, 12)),
  ).toEqual([]);
});
