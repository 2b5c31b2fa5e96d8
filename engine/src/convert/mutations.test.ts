import { heldInMemory } from '@folio/test/engine/context';
import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { cell, docx, table } from '@folio/test/fixtures/docx';
import { officeMutations, textMutations } from '@folio/test/fixtures/mutations';
import { DOCX_OF_ALL_KINDS } from '@folio/test/fixtures/office-of-all-kinds';
import { convert } from './convert';
import { headerParts } from './print/sheet-headers';
import { columnReader, conventionOf } from './to-excel/values';

test.each(['xlsx', 'txt'])('a changed Word file becomes %s, or gives a clear error', async (to) => {
  function convertFile(content: Uint8Array) {
    const { context, file, out } = heldInMemory('docx', content);
    return convert({ files: [file], to, out, locale: 'en-US' }, context);
  }

  expect(await unclearFailures(officeMutations(DOCX_OF_ALL_KINDS, /document.xml$/), convertFile, 10)).toEqual(
    [],
  );
});

test('a table that claims two billion columns is converted at once', async () => {
  const { context, file, out } = heldInMemory(
    'docx',
    docx(table([cell('Oak', '<w:gridSpan w:val="2000000000"/>'), '12'])),
  );

  expect(await convert({ files: [file], to: 'txt', out }, context)).toHaveLength(1);
});

test('any text in a table is read as a value', async () => {
  const read = (text: string) => columnReader([text], conventionOf([text], [text]))(text);

  expect(
    await unclearFailures(textMutations('-1.234,50 €', '($1,234.50)', '5. März 2027', '03/05/27'), read),
  ).toEqual([]);
});

test('any codes in a sheet’s header are read', async () => {
  const read = (codes: string) =>
    headerParts(codes, { page: 1, pageCount: 2, locale: 'en', now: new Date() });

  expect(
    await unclearFailures(
      textMutations('&L&"Arial,Bold"&12&KFF0000Offer && more&CPage &P+1 of &N&R&D'),
      read,
    ),
  ).toEqual([]);
});
