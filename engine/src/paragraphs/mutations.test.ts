import { heldInMemory } from '@folio/test/engine/context';
import { samples } from '@folio/test/engine/samples';
import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { byteMutations, officeMutations, textMutations, xmlMutations } from '@folio/test/fixtures/mutations';
import { DOCX_OF_ALL_KINDS, XLSX_OF_ALL_KINDS } from '@folio/test/fixtures/office-of-all-kinds';
import { readFileSync } from 'node:fs';
import { applyRules } from '../check/rules';
import { identify } from '../identify/identify';
import { openForTranslation } from '../translate/open';
import { translateParagraphs } from '../translate/pipeline';
import { openParagraphs } from './open';

async function translate(extension: string, content: Uint8Array | string, sideBySide: boolean) {
  const { context, file, out } = heldInMemory(extension, content);
  const { paragraphs, writeCopy } = await openForTranslation(context, file, { sideBySide, out });
  const pack = { kind: 'pack', translate: async (texts) => texts.map((text) => `Neu ${text}`) };
  const { replacements } = await translateParagraphs(
    paragraphs,
    pack,
    { source: 'en', target: 'de' },
    () => {},
  );
  await writeCopy(replacements, out);
}

describe.each([
  ['docx', DOCX_OF_ALL_KINDS, /^word\//],
  ['xlsx', XLSX_OF_ALL_KINDS, /^xl\//],
  ['pptx', new Uint8Array(readFileSync(samples.pptx.path)), /presentation|slides\//],
])('a changed %s file gives a result or a clear error', (extension, original, contentParts) => {
  const changedXml = officeMutations(original, contentParts);

  async function importAndCheck(content: Uint8Array) {
    const { context, file } = heldInMemory(extension, content);
    await identify({ file, name: '' }, context);
    applyRules((await openParagraphs(context, file)).paragraphs);
  }

  test('when its zip is damaged', async () => {
    expect(await unclearFailures(byteMutations(original), importAndCheck, 10)).toEqual([]);
  });

  test('when it is imported and checked', async () => {
    expect(await unclearFailures(officeMutations(original), importAndCheck, 10)).toEqual([]);
  });

  test.each([false, true])('when it is translated (side by side: %s)', async (sideBySide) => {
    expect(await unclearFailures(changedXml, (file) => translate(extension, file, sideBySide), 10)).toEqual(
      [],
    );
  });
});

test.each([
  [
    'txt',
    textMutations(
      '1. Pay €1,250.50 (net) by 5 March to a.b@example.com,\r\nsee www.example.com.\n\tName ____ 3',
    ),
  ],
  ['csv', textMutations('Item;Price\r\n"Oak; ""light""";12,50\r\n')],
  ['xml', xmlMutations('<offer id="1"><item><name>Oak</name><new/></item></offer>')],
])('a changed %s file is translated, or gives a clear error', async (extension, mutations) => {
  expect(await unclearFailures(mutations, (text) => translate(extension, text, false))).toEqual([]);
});
