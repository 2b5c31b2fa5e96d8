import { launch, tap } from '../app/launch';
import { replaceLastWord } from '../app/word-editor';
import { bodyOf, docx, paragraph } from '../fixtures/docx';

test('2. editing a word and saving makes an "(edited)" Document, and the original is unchanged', async () => {
  const file = docx(paragraph('Dear customer'), paragraph('Total: 100'));
  const app = await launch();
  await app.importFiles({ 'Offer.docx': file });

  await tap('Edit');
  await replaceLastWord(app, '120');
  await tap('Save');

  const [original, copy] = [await app.document('Offer'), await app.document('Offer (edited)')];
  expect(copy.parentId).toBe(original.id);
  expect(bodyOf(app.bytesOf(copy))).toBe(paragraph('Dear customer') + paragraph('Total: 120'));
  expect(app.bytesOf(original)).toEqual(file);
});
