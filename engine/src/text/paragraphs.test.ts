import { textOf } from '@folio/contract/engine/paragraphs';
import { listParagraphs, rewrite } from '@folio/test/engine/paragraphs';

test.each(['\n', '\r\n', '\r'])('each line that ends in %j is a paragraph', async (ending) => {
  const paragraphs = await listParagraphs('txt', ['One', '', 'Two', ''].join(ending));

  expect(paragraphs.map(textOf)).toEqual(['One', '', 'Two']);
});

test('a copy keeps the line endings and the byte order mark', async () => {
  const copy = await rewrite('txt', '\ufeffOne\r\nTwo\nThree', 'Two', 'Zwei');

  expect(Buffer.from(copy).toString()).toBe('\ufeffOne\r\nZwei\nThree');
});
