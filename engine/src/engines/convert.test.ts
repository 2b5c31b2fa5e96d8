import { answer } from '@folio/test/engine/page';
import { convertEngine, type Target } from '@folio/contract/engine/convert';
import { documentEngine } from '@folio/contract/engine/document';
import { inputFile, type DocumentFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { recognizeText } from '@folio/contract/engine/recognition';
import { readFileSync } from 'node:fs';
import { nodeContext } from '../../../test/engine/context';
import { documentFile, emptyOutput, jobPage } from '../../../test/engine/page';
import { everythingIn, readPdf } from '../../../test/engine/pdf';
import {
  bodyOf,
  cell,
  docx,
  link,
  listItem,
  pageBreak,
  paragraph,
  table,
  trackedChange,
} from '../../../test/fixtures/docx';
import { cells } from '../../../test/fixtures/page-marks';
import { pdf } from '../../../test/fixtures/pdf';
import { pptx, slide } from '../../../test/fixtures/pptx';
import { xlsx } from '../../../test/fixtures/xlsx';
import { partsOf, relationships, zip } from '../../../test/fixtures/zip';
import { openWorkbook } from '../sheet/open';
import { drawingXml } from '../word/build/elements';
import { newDocument } from '../word/build/new-document';
import { addPicture } from '../word/build/pictures';

const PHOTO = new Uint8Array(readFileSync(`${__dirname}/../../../dev/samples/receipt.jpg`));

const recognizedTable = answer(recognizeText, async () =>
  cells(100, ['Coffee', '3,20'], ['Cake', '4,50']).map(({ text, left, right, top }) => ({
    words: [{ text, box: { x: left, y: top, width: right - left, height: 8 } }],
  })),
);

async function convert(given: DocumentFile | DocumentFile[], to: Target) {
  const files = [given].flat();
  const written = await (
    await jobPage()
  ).call(convertEngine, 'convert', { files, to, out: emptyOutput() }, { answers: [recognizedTable] });
  return written.map((file) => ({ ...file, ...inputFile(file.path), bytes: readFileSync(file.path) }));
}

const textsIn = async ({ access, path, extension }: DocumentFile) =>
  (await (await jobPage()).call(documentEngine, 'listParagraphs', { file: { access, path, extension } })).map(
    textOf,
  );

async function cellsIn(file: DocumentFile) {
  const { workbook } = await openWorkbook(nodeContext(), file);
  return workbook.sheets[0].rows.flatMap((row) =>
    row.cells.map(({ value, style }) => ({ value, ...workbook.styles.at(style) })),
  );
}

const holds = (file: Buffer, part: Uint8Array) => file.includes(Buffer.from(part));

describe('to PDF', () => {
  test('Word text in any script can be copied from the PDF', async () => {
    const lines = ['Größe 12 €', 'Ελληνικά', 'Привет', 'שלום', 'مرحبا', '你好', '☑ 안녕'];
    const [result] = await convert(
      documentFile('docx', docx(...lines.map((line) => paragraph(line)))),
      'pdf',
    );
    expect(await textsIn(result)).toEqual(lines);
  });

  test('words that are tracked as deleted stay out of the PDF', async () => {
    const [result] = await convert(documentFile('docx', docx(paragraph(trackedChange('30', '60')))), 'pdf');
    expect(await textsIn(result)).toEqual(['60']);
  });

  test.each<Target>(['pdf', 'txt'])(
    'a Word file with HTML for Word to take in gives no %s, which would lack it',
    async (to) => {
      const word = zip({
        ...partsOf(docx('<w:altChunk r:id="rId1"/>', paragraph('Regards'))),
        'word/_rels/document.xml.rels': relationships(['aFChunk', 'offer.html']),
        'word/offer.html': '<p>Total: 120</p>',
      });

      await expect(convert(documentFile('docx', word), to)).rejects.toMatchObject({
        code: 'partOnlyForWord',
      });
    },
  );

  test('progress moves on through the layout of Word pages and then their painting', async () => {
    const files = [
      documentFile('docx', docx(paragraph('One', pageBreak, 'Two'), paragraph(pageBreak, 'Three'))),
    ];
    const shares: number[] = [];
    const onProgress = ({ done, total }) => shares.push(done / total);

    await (
      await jobPage()
    ).call(convertEngine, 'convert', { files, to: 'pdf', out: emptyOutput() }, { onProgress });

    expect(shares.length).toBeGreaterThan(3);
    expect(shares).toEqual(shares.toSorted());
  });

  test.each([
    ['docx', docx('<w:p><w:r><w:t>Tom & Co</w:t></w:r></w:p>')],
    ['pptx', pptx(slide('Offer'), slide('Tom and Co').replace(' and ', ' & '))],
  ] as const)('a %s file with damaged XML is refused', async (extension, content) => {
    await expect(convert(documentFile(extension, content), 'pdf')).rejects.toMatchObject({
      code: 'fileCorrupt',
    });
  });

  test('a link in Word is a link in the PDF', async () => {
    const [result] = await convert(documentFile('docx', docx(paragraph(link('Terms')))), 'pdf');
    expect(everythingIn(await readPdf(result))).toContain('https://example.com/');
  });

  test('a photo in Word is not encoded anew', async () => {
    const word = await newDocument('en', (edits, part) => {
      const relationshipId = addPicture(edits, part, { bytes: PHOTO, type: 'jpeg' });
      return paragraph(`<w:r>${drawingXml({ relationshipId, width: 60, height: 80 })}</w:r>`);
    });
    const [result] = await convert(documentFile('docx', word), 'pdf');
    expect(holds(result.bytes, PHOTO.subarray(-2000))).toBe(true);
  });

  test('several photos become the pages of one PDF', async () => {
    expect(await convert([documentFile('jpg', PHOTO), documentFile('jpg', PHOTO)], 'pdf')).toMatchObject([
      { pageCount: 2 },
    ]);
  });

  test('a hidden slide stays out', async () => {
    const deck = pptx(slide('Offer'), slide('Our margin').replace('<p:sld ', '<p:sld show="0" '));
    expect(await textsIn((await convert(documentFile('pptx', deck), 'pdf'))[0])).toEqual(['Offer']);
  });
});

test.each(['pdf', 'docx'] as const)(
  'hidden rows, columns and sheets stay out of a workbook as %s',
  async (to) => {
    const workbook = xlsx([
      {
        cells: { A1: 'Price', B1: 'Margin', A2: 'Cost' },
        rows: { 2: 'hidden="1"' },
        before: '<cols><col min="2" max="2" hidden="1"/></cols>',
      },
      { cells: { A1: 'Secret' }, hidden: true },
    ]);
    const [result] = await convert(documentFile('xlsx', workbook), to);
    expect((await textsIn(result)).filter(Boolean)).toEqual(['Price']);
  },
);

describe('from PDF', () => {
  test('a numbered list is a list again in Word', async () => {
    const [printed] = await convert(documentFile('docx', docx(listItem('Keys'), listItem('Meter'))), 'pdf');
    const [word] = await convert(printed, 'docx');
    expect(bodyOf(word.bytes).match(/<w:numPr>/g)).toHaveLength(2);
  });

  test('ink beside the words of a scan, like a signature, stays as a picture in Word', async () => {
    const oneDarkPatch = `BI /W 9 /H 9 /BPC 8 /CS /G /F /AHx ID ${'ff'.repeat(40)}00${'ff'.repeat(40)}> EI`;
    const content = `q 595 0 0 842 0 0 cm ${oneDarkPatch} Q BT 3 Tr /F1 12 Tf 72 600 Td (Kind regards) Tj ET`;

    const [word] = await convert(documentFile('pdf', pdf([{ content }])), 'docx');

    expect(bodyOf(word.bytes).match(/Kind regards|<w:drawing>/g)).toEqual(['Kind regards', '<w:drawing>']);
  });

  test('text that looks like markup stays text in Word', async () => {
    const [word] = await convert(documentFile('pdf', pdf(['</w:t> & <b>'])), 'docx');
    expect(await textsIn(word)).toEqual(['</w:t> & <b>']);
  });

  test('a page that is turned on its side is read along its lines', async () => {
    const [result] = await convert(
      documentFile('pdf', pdf([{ text: 'First line.\nSecond line.', entries: '/Rotate 90' }])),
      'txt',
    );
    expect(result.bytes.toString()).toBe('First line.\nSecond line.\n');
  });

  test('a printed table comes back with real numbers', async () => {
    const wide = (text: string) => cell(text, '<w:tcW w:w="2000" w:type="dxa"/>');
    const [printed] = await convert(
      documentFile('docx', docx(table([wide('01067'), '1.234,50'], [wide('=A1'), '2.000']))),
      'pdf',
    );
    const [workbook] = await convert(printed, 'xlsx');
    expect((await cellsIn(workbook)).map(({ value }) => value)).toEqual(['01067', 1234.5, '=A1', 2000]);
  });

  test('with no table, there is no workbook', async () => {
    await expect(convert(documentFile('pdf', pdf(['Only words'])), 'xlsx')).rejects.toMatchObject({
      code: 'noTables',
    });
  });

  test('each page becomes a picture', async () => {
    expect(await convert(documentFile('pdf', pdf(['One', 'Two'])), 'jpg')).toMatchObject([
      { extension: 'jpg' },
      { extension: 'jpg' },
    ]);
  });
});

test('cells that were read from a photo are marked for checking', async () => {
  const [workbook] = await convert(documentFile('jpg', PHOTO), 'xlsx');
  expect(await cellsIn(workbook)).toMatchObject(
    ['Coffee', 3.2, 'Cake', 4.5].map((value) => ({ value, fill: expect.stringMatching(/^#FFF2CC$/i) })),
  );
});

test('a conversion that is not offered is refused', async () => {
  await expect(convert(documentFile('txt', 'Notes'), 'xlsx')).rejects.toMatchObject({
    code: 'noSuchConversion',
  });
});
