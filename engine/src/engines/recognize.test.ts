import { documentEngine } from '@folio/contract/engine/document';
import { inputFile, type DocumentFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { recognizeText, type RecognizedWord } from '@folio/contract/engine/recognition';
import { recognizeEngine } from '@folio/contract/engine/recognize';
import { photoJpeg } from '@folio/test/fixtures/photos';
import { documentFile, emptyOutput, jobPage } from '@folio/test/engine/page';
import { pdf } from '@folio/test/fixtures/pdf';
import { readdirSync } from 'node:fs';

const word = (text: string, x: number, y: number) => ({ text, box: { x, y, width: 120, height: 40 } });

/** Gives the text of the searchable copy, for a platform that reads these lines on any page. */
async function makeSearchable(file: DocumentFile, ...lines: RecognizedWord[][]) {
  const { call } = await jobPage();
  const answers = [{ question: recognizeText.name, give: async () => lines.map((words) => ({ words })) }];
  const { path } = await call(recognizeEngine, 'makeSearchable', { file, out: emptyOutput() }, { answers });
  return (
    await call(documentEngine, 'listParagraphs', { file: { ...inputFile(path), extension: 'pdf' } })
  ).map(textOf);
}

const smallPhoto = photoJpeg({ width: 60, height: 80, desk: 'pale' });

test('a picture becomes a PDF with its words, umlauts and all', async () => {
  const text = await makeSearchable(documentFile('jpg', smallPhoto), [
    word('Größe', 300, 500),
    word('ändern', 440, 502),
  ]);

  expect(text).toEqual(['Größe ändern']);
});

test('no picture of a page lies on the disk while it is read', async () => {
  const out = emptyOutput();
  let filesWhileReading;
  const give = async () => {
    filesWhileReading = readdirSync(out.path);
    return [{ words: [word('Rent', 245, 1400)] }];
  };

  const params = { file: documentFile('pdf', pdf([''])), out };
  await (
    await jobPage()
  ).call(recognizeEngine, 'makeSearchable', params, { answers: [{ question: recognizeText.name, give }] });

  expect(filesWhileReading).toEqual([]);
});

test('words that a scanned page already holds as text are not added again', async () => {
  const text = await makeSearchable(
    documentFile('pdf', pdf(['Stamp'])),
    [word('Stamp', 245, 205)],
    [word('Rent', 245, 1400)],
  );

  expect(text).toEqual(['Stamp', 'Rent']);
});

test('a PDF that is all text is said to be searchable already', async () => {
  const file = documentFile('pdf', pdf(['The rent is due on the third working day.\n'.repeat(10)]));

  await expect(makeSearchable(file, [word('rent', 0, 0)])).rejects.toMatchObject({
    code: 'alreadySearchable',
  });
});

test('a picture without text gives no copy', async () => {
  await expect(makeSearchable(documentFile('jpg', smallPhoto))).rejects.toMatchObject({
    code: 'nothingRecognized',
  });
});
