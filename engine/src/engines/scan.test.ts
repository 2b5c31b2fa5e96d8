import { WHOLE_PHOTO } from '@folio/contract/engine/detect';
import { documentEngine } from '@folio/contract/engine/document';
import { inputFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { recognizeText } from '@folio/contract/engine/recognition';
import { PAGE_DEFAULTS, scanEngine } from '@folio/contract/engine/scan';
import { documentFile, emptyOutput, jobPage } from '@folio/test/engine/page';
import { jpegsByPage } from '@folio/test/engine/pictures';
import { photoJpeg } from '@folio/test/fixtures/photos';
import { readFileSync } from 'node:fs';

const smallPhoto = photoJpeg({ width: 60, height: 80, desk: 'pale' });

test('a scan keeps nothing that the camera noted in its photo', async () => {
  const note = Buffer.from('http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>52,31N</exif:GPSLatitude>');
  const segment = Buffer.from([0xff, 0xe1, 0, note.length + 2, ...note]);
  const photo = documentFile(
    'jpg',
    Buffer.concat([smallPhoto.subarray(0, 2), segment, smallPhoto.subarray(2)]),
  );
  const pages = [{ photo, crop: WHOLE_PHOTO, rotation: 0, filter: 'original' } as const];

  const { path } = await (
    await jobPage()
  ).call(scanEngine, 'writePdf', { pages, ocr: false, out: emptyOutput() });

  expect(readFileSync(path, 'latin1')).not.toContain('GPSLatitude');
});

/** A PDF that has one photo twice: finished ahead, with its text, and not. */
async function savedBothWays({ ocr }: { ocr: boolean }) {
  const { call } = await jobPage();
  const words = [{ text: 'Miete', box: { x: 300, y: 500, width: 120, height: 40 } }];
  const options = { answers: [{ question: recognizeText.name, give: async () => [{ words }] }] };
  const page = { ...PAGE_DEFAULTS, photo: documentFile('jpg', smallPhoto), crop: WHOLE_PHOTO };
  const finished = await call(scanEngine, 'finishPage', { page, ocr: true, out: emptyOutput() }, options);
  const { path } = await call(
    scanEngine,
    'writePdf',
    { pages: [finished, page], ocr, out: emptyOutput() },
    options,
  );
  const paragraphs = await call(documentEngine, 'listParagraphs', {
    file: { ...inputFile(path), extension: 'pdf' },
  });
  return { pictures: await jpegsByPage(readFileSync(path)), texts: paragraphs.map(textOf) };
}

test('a page that was finished ahead is saved just as its photo would be', async () => {
  const { pictures, texts } = await savedBothWays({ ocr: true });

  expect(pictures[0]).toEqual(pictures[1]);
  expect(texts).toEqual(['Miete', 'Miete']);
});

test('text that was read ahead stays out once recognition is turned off', async () => {
  expect((await savedBothWays({ ocr: false })).texts).toEqual([]);
});
