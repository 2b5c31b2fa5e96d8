import { documentEngine } from '@folio/contract/engine/document';
import { inputFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { translateEngine, translateMarkup } from '@folio/contract/engine/translate';
import type { Extension } from '@folio/contract/formats';
import { documentFile, emptyOutput, jobPage } from '@folio/test/engine/page';
import { everythingIn, readPdf } from '@folio/test/engine/pdf';
import { docx, docxWith, listItem, paragraph, textBox } from '@folio/test/fixtures/docx';
import { pdf } from '@folio/test/fixtures/pdf';
import { pptx, slide } from '@folio/test/fixtures/pptx';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { readFileSync } from 'node:fs';

/** Translates "Price", and no other word. */
async function translate(
  extension: Extension,
  content: Uint8Array | string,
  { sideBySide = false, into = 'Preis' } = {},
) {
  const { call } = await jobPage();
  const give = async ({ texts }: { texts: string[] }) => texts.map((text) => text.replaceAll('Price', into));
  const { file, pairs } = await call(
    translateEngine,
    'translate',
    {
      file: documentFile(extension, content),
      languages: { source: 'en', target: 'de' },
      sideBySide,
      out: emptyOutput(),
    },
    { answers: [{ question: translateMarkup.name, give }] },
  );
  const paragraphs = await call(documentEngine, 'listParagraphs', {
    file: { ...file, ...inputFile(file.path) },
  });
  return { file, pairs, texts: paragraphs.map(textOf).filter((text) => /\w/.test(text)) };
}

describe('a PDF', () => {
  test('holds the new text, and nothing of the old', async () => {
    const { file, texts } = await translate('pdf', pdf(['Price list']));

    expect(texts).toEqual(['Preis list']);
    expect(everythingIn(await readPdf(file))).not.toContain('Price');
  });

  test('keeps the very glyphs of an amount that stands beside the text', async () => {
    const source = pdf([{ text: 'Price', content: 'BT /F1 14 Tf 400 770 Td (224.72) Tj ET' }]);

    expect(everythingIn(await readPdf((await translate('pdf', source)).file))).toContain('(224.72) Tj');
  });

  test('keeps an amount that was drawn in one go with the text', async () => {
    const source = pdf([{ content: 'BT /F1 14 Tf 72 700 Td [(Price) -20000 (224.72)] TJ ET' }]);

    expect((await translate('pdf', source)).texts.join('\t')).toBe('Preis\t224.72');
  });

  test('has a number once that was printed twice to look bold', async () => {
    const strike = (x: number) => `BT /F1 14 Tf ${x} 700 Td (Price ) Tj (3) Tj ET`;

    expect((await translate('pdf', pdf([{ content: `${strike(72)} ${strike(72.3)}` }]))).texts).toEqual([
      'Preis 3',
    ]);
  });

  test('keeps a line whose font does not say which letters it draws', async () => {
    const { file } = await translate('pdf', pdf(['Price \x01\x02\x03\x04\x05\x06']));

    expect(everythingIn(await readPdf(file))).toContain('(Price ');
  });

  test('loses an underline that a browser drew low under the old text', async () => {
    const { file } = await translate('pdf', pdf([{ text: 'Price list', content: '72 765.8 31.9 0.5 re f' }]));

    expect(everythingIn(await readPdf(file))).toContain('72 765.8 31.9 0.5 re n');
  });

  test('has a sentence that runs on into the next page translated as one', async () => {
    const line = 'the buyer shall pay the whole Price of all the goods that this offer names and';
    const end = 'those that were billed under another Price before it was made.';

    const { pairs, texts } = await translate('pdf', pdf([`${line}\n${line}`, end]));

    expect(pairs).toHaveLength(1);
    expect(texts).toEqual([`${line} ${line}`, end].map((text) => text.replaceAll('Price', 'Preis')));
  });

  test('has room for a translation that is far longer', async () => {
    const lineOf = (word: string) => Array(12).fill(word).join(' ');

    const { texts } = await translate('pdf', pdf([lineOf('Price')]), { into: 'Verkaufspreis' });

    expect(texts.join(' ')).toBe(lineOf('Verkaufspreis'));
  });
});

test('a Word file is translated in its header and text boxes too', async () => {
  const source = docxWith({ header: 'Price list' }, paragraph(textBox('Price tag')));

  expect((await translate('docx', source)).texts.sort()).toEqual(['Preis list', 'Preis tag']);
});

test('text that a formula reads stays as it is', async () => {
  const source = xlsx({ cells: { A1: 'Price', A2: 'Price', A3: formula('LEN(A2)', 5) } });

  expect((await translate('xlsx', source)).texts).toEqual(['Preis', 'Price', '5']);
});

test('a CSV field is quoted once it holds the separator', async () => {
  const { file } = await translate('csv', 'Price,5\r\nTotal,6\r\n', { into: 'Preis, netto' });

  expect(readFileSync(file.path, 'utf8')).toBe('"Preis, netto",5\r\nTotal,6\r\n');
});

test('a sentence that is wrapped over the lines of a text file is translated whole', async () => {
  const { pairs } = await translate(
    'txt',
    'The goods remain the property of the seller until the\nwhole sum is paid.',
  );

  expect(pairs).toHaveLength(1);
});

test.each([
  ['pdf', pdf(['Price']), /^Price\sPreis$/],
  ['docx', docx(listItem('Price')), /^1\. Price 1\. Preis$/],
  ['pptx', pptx(slide('Price A'), slide('Price B')), /^Price A Preis A Price B Preis B$/],
  ['xlsx', xlsx({ cells: { A1: 'Price', B1: formula('LEN(A1)', 5) } }), /^Price 5 Preis 5$/],
  ['txt', 'Price', /^Price Preis$/],
] as const)(
  'side by side, a %s file holds the source and the translation',
  async (extension, source, expected) => {
    expect((await translate(extension, source, { sideBySide: true })).texts.join(' ')).toMatch(expected);
  },
);

test.each([
  ['The goods are delivered within thirty days.', 'en'],
  ['Die Ware wird innerhalb von dreißig Tagen geliefert.', 'de'],
  ['Les marchandises sont livrées dans un délai de trente jours.', 'fr'],
  ['12 345', null],
])('the language of "%s" is %s', async (text, language) => {
  const { call } = await jobPage();

  expect(
    await call(translateEngine, 'detectLanguage', { file: documentFile('txt', text), out: emptyOutput() }),
  ).toBe(language);
});
