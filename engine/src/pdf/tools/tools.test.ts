import { nodeContext } from '../../../../test/engine/context';
import { documentFile, emptyOutput } from '../../../../test/engine/page';
import { everythingIn, fieldValues, readPdf } from '../../../../test/engine/pdf';
import { pageReference, pdf, pdfOfObjects, pdfStream } from '../../../../test/fixtures/pdf';
import { formPdf } from '../../../../test/fixtures/pdf-form';
import { calls } from '../../engines/pdf-tools';
import { pageContent } from '../file/content';
import { decodedText } from '../file/decode';
import { latin1Text } from '../file/objects';
import { readBookmarks } from '../structure/bookmarks';
import { targetPage } from '../structure/destinations';

const run = (tool, bytes, params) =>
  calls[tool]({ file: documentFile('pdf', bytes), out: emptyOutput(), ...params }, nodeContext());
const mergeFiles = (files, context = nodeContext()) => calls.merge({ files, out: emptyOutput() }, context);
const merge = async (...pdfs) => readPdf(await mergeFiles(pdfs.map((bytes) => documentFile('pdf', bytes))));
const keep = async (bytes, ...pages) =>
  readPdf(await run('sortPages', bytes, { pages: pages.map((page) => ({ page, turn: 0 })) }));
const linkedPage = ({ pages }, from) => pages.indexOf(targetPage(pages[from - 1].dicts('Annots')[0])) + 1;

const link = (destination) => `/Annots [<< /Subtype /Link /Rect [0 0 9 9] /Dest ${destination} >>]`;

/** Two pages that share their resources. Page 2 has a drawing, a field, a tag and a bookmark, and page 1 links to it. */
const interwoven = pdfOfObjects([
  '<< /Pages 2 0 R /AcroForm << /Fields [9 0 R << /T (Pay) /V (secret copy) >>] >> /Outlines << /First 10 0 R >> /StructTreeRoot << /K [11 0 R] >> >>',
  '<< /Type /Pages /Count 2 /Kids [3 0 R 4 0 R] /Resources << /XObject << /A 7 0 R /B 8 0 R >> >> >>',
  `<< /Type /Page /Parent 2 0 R /Contents 5 0 R ${link('[4 0 R /Fit]')} >>`,
  '<< /Type /Page /Parent 2 0 R /Contents 6 0 R /Annots [9 0 R] >>',
  pdfStream('/A Do'),
  pdfStream('/B Do (secret text) Tj'),
  pdfStream('(public drawing) Tj', '/Subtype /Form /BBox [0 0 9 9]'),
  pdfStream('(secret drawing) Tj', '/Subtype /Form /BBox [0 0 9 9]'),
  '<< /Subtype /Widget /FT /Tx /T (Pay) /V (secret value) /P 4 0 R >>',
  '<< /Title (secret bookmark) /Dest [4 0 R /Fit] >>',
  '<< /S /Sect /K [<< /S /Figure /Pg 3 0 R /K 0 /Alt (public tag) >> << /S /Figure /Pg 4 0 R /K 0 /Alt (secret tag) >>] >>',
]);

const eInvoice = pdfOfObjects([
  '<< /Pages 2 0 R /Metadata 6 0 R /AF [4 0 R] /Names << /EmbeddedFiles << /Names [(factur-x.xml) 4 0 R] >> >> >>',
  '<< /Type /Pages /Count 1 /Kids [3 0 R] >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >>',
  '<< /Type /Filespec /F (factur-x.xml) /EF << /F 5 0 R >> >>',
  pdfStream(`<Invoice/>${' '.repeat(2000)}`),
  pdfStream('<fx:Version/>', '/Type /Metadata'),
]);

describe('taking pages out', () => {
  test('a part holds nothing of the other pages', async () => {
    const [{ file }] = await run('split', interwoven, { ranges: '1' });

    expect(everythingIn(await readPdf(file))).not.toContain('secret');
  });

  test('a deleted page is gone, and the remaining one keeps all that is its own', async () => {
    expect(
      everythingIn(await keep(interwoven, 1))
        .match(/(public|secret) \w+/g)
        .sort(),
    ).toEqual(['public drawing', 'public tag']);
  });

  test('a link still reaches its page', async () => {
    const original = pdf([{ entries: link(`[${pageReference(3)} /Fit]`) }, 'Second', 'Third']);

    expect(linkedPage(await keep(original, 3, 1), 2)).toBe(1);
  });
});

test('a page is turned on from how it stood', async () => {
  const sorted = await run('sortPages', pdf([{ entries: '/Rotate 270' }]), {
    pages: [{ page: 1, turn: 180 }],
  });

  expect((await readPdf(sorted)).pages[0].number('Rotate')).toBe(90);
});

describe('merging', () => {
  test('fields of the same name keep their own values', async () => {
    const merged = await merge(formPdf({ name: 'First' }), formPdf({ name: 'Second' }));

    expect(fieldValues(merged)).toMatchObject({ Name: ['First'], Name_2: ['Second'] });
  });

  test('links to the same name stay within their own document', async () => {
    const report = pdf([{ entries: link('/end') }, 'End'], `/Dests << /end [${pageReference(2)} /Fit] >>`);
    const merged = await merge(report, report);

    expect([linkedPage(merged, 1), linkedPage(merged, 3)]).toEqual([2, 4]);
  });

  test('bookmarks follow their pages', async () => {
    const merged = await merge(pdf(['Cover']), interwoven);
    const [{ item }] = readBookmarks(merged);

    expect([decodedText(item.get('Title')), merged.pages.indexOf(targetPage(item))]).toEqual([
      'secret bookmark',
      2,
    ]);
  });

  test('a hidden layer stays hidden', async () => {
    const layered = pdf(['Plan'], '/OCProperties << /OCGs [<< /Name (Notes) >>] /D << /BaseState /OFF >> >>');
    const { catalog } = await merge(pdf(['Cover']), layered);

    expect(catalog.dict('OCProperties').dict('D').dicts('OFF')).toHaveLength(1);
  });

  test('the result takes the first password', async () => {
    const { path } = await run('protect', pdf(['Salary']), { newPassword: 'secret1' });
    const merged = await mergeFiles([documentFile('pdf', pdf(['Cover'])), { path, password: 'secret1' }]);

    expect((await readPdf(merged, 'secret1')).protection).toMatchObject({ needsPassword: true });
  });

  test.each([1, 51])('%i files are refused', async (count) => {
    await expect(mergeFiles(Array(count).fill({}))).rejects.toMatchObject({ code: 'mergeCount' });
  });

  test('files that are too large together are refused before any is read', async () => {
    const context = nodeContext({ open: async () => ({ sizeBytes: 150_000_000 }) });

    await expect(mergeFiles([{}, {}, {}], context)).rejects.toMatchObject({ code: 'mergeTooLarge' });
  });
});

test.each([
  [
    'watermark',
    async () => readPdf(await run('watermark', eInvoice, { text: 'Paid', opacity: 0.3, angle: 45 })),
  ],
  ['shrink', async () => readPdf((await run('shrink', eInvoice, { maxBytes: 1500 })).file)],
  ['protect', async () => readPdf(await run('protect', eInvoice, { newPassword: 'secret1' }), 'secret1')],
  ['sort', () => keep(eInvoice, 1)],
  ['merge', () => merge(pdf(['Cover']), eInvoice)],
])("an e-invoice's XML and metadata survive %s", async (_, result) => {
  const document = await result();

  expect(document.catalog.dicts('AF')).toHaveLength(1);
  expect(everythingIn(document).match(/<Invoice\/>|<fx:Version\/>/g)).toHaveLength(2);
});

test('a watermark is drawn outside a flip that the page never undoes', async () => {
  const flipped = pdf([{ content: '1 0 0 -1 0 842 cm q' }]);
  const { pages } = await readPdf(await run('watermark', flipped, { text: 'Copy', opacity: 0.3, angle: 0 }));

  expect(latin1Text(pageContent(pages[0]))).toMatch(/^q\s.* cm q\s+Q\s+Q\s+\/Artifact/s);
});
