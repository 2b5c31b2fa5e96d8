import { textOf } from '@folio/contract/engine/paragraphs';
import { listParagraphs, rewrite } from '@folio/test/engine/paragraphs';
import {
  bodyOf,
  bold,
  bookmark,
  cell,
  docx,
  docxWith,
  field,
  fieldPart,
  fieldStart,
  footnoteMark,
  heading,
  link,
  listItem,
  pageBreak,
  paragraph,
  run,
  table,
  textBox,
} from '@folio/test/fixtures/docx';
import { partsOf, partText, zip } from '@folio/test/fixtures/zip';
import fc from 'fast-check';

const list = (...blocks) => listParagraphs('docx', docx(...blocks));
const bodyAfter = async (find, replacement, ...blocks) =>
  bodyOf(await rewrite('docx', docx(...blocks), find, replacement));
const savedBreak = '<w:r><w:lastRenderedPageBreak/></w:r>';

describe('listing', () => {
  test('the body comes first, then notes, headers and footers', async () => {
    const file = docxWith(
      { header: 'Top', footer: 'Foot', footnotes: ['Note'] },
      heading('Offer'),
      paragraph('Text', textBox('Box')),
    );

    const paragraphs = await listParagraphs('docx', file);

    expect(paragraphs.map((one) => `${one.role}: ${textOf(one)}`)).toEqual([
      'heading: Offer',
      'body: Text',
      'textBox: Box',
      'note: Note',
      'header: Top',
      'footer: Foot',
    ]);
  });

  test('a heading has its level', async () => {
    expect(await list(heading('Terms', 2))).toMatchObject([{ role: 'heading', level: 2 }]);
  });

  test('list numbers count on, and start anew under a higher level or in a restarted list', async () => {
    const paragraphs = await list(
      listItem('a'),
      listItem('b', 1),
      listItem('c', 2),
      listItem('d'),
      listItem('e', 1),
      listItem('f', 0, 2),
    );

    expect(paragraphs.map(({ label }) => label)).toEqual(['1.', '1.1', '(a)', '2.', '2.1', '1.']);
  });

  test('a list item that is tracked as deleted is not counted', async () => {
    const deleted = listItem('').replace(
      '</w:pPr>',
      '<w:rPr><w:del w:id="1" w:author="Ada"/></w:rPr></w:pPr>',
    );

    const paragraphs = await list(listItem('Rent'), deleted, listItem('Deposit'));

    expect(paragraphs.map(({ label }) => label)).toEqual(['1.', undefined, '2.']);
  });

  test('a section break within a list is not counted', async () => {
    const sectionBreak = listItem('').replace('</w:pPr>', '<w:sectPr/></w:pPr>');

    const paragraphs = await list(listItem('Rent'), sectionBreak, listItem('Deposit'));

    expect(paragraphs.map(({ label }) => label)).toEqual(['1.', undefined, '2.']);
  });

  test('a cell after a merged one has its column on the grid', async () => {
    const [, last] = await list(table([cell('Wide', '<w:gridSpan w:val="2"/>'), 'Last']));

    expect(last.cell).toEqual({ table: 0, row: 0, column: 2 });
  });

  test('a manual break and the mark that Word saves after it start one page', async () => {
    const paragraphs = await list(
      paragraph('One', pageBreak),
      paragraph(savedBreak, 'Two'),
      paragraph(savedBreak, 'Three'),
    );

    expect(paragraphs.map(({ location }) => location.page)).toEqual([1, 2, 3]);
  });

  test('the marks in the cells of one row start one page', async () => {
    const paragraphs = await list(
      paragraph('One'),
      table([paragraph(savedBreak, 'A'), paragraph(savedBreak, 'B')]),
    );

    expect(paragraphs.map(({ location }) => location.page)).toEqual([1, 2, 2]);
  });

  test('runs that differ only in their language are one span', async () => {
    const [{ spans }] = await list(paragraph('Net ', run('total', '<w:lang w:val="en-GB"/>')));

    expect(spans).toEqual([{ text: 'Net total', style: 0 }]);
  });

  test('a field is a locked span with its result', async () => {
    const [{ spans }] = await list(paragraph('Table ', field('SEQ Table', '3')));

    expect(spans[1]).toEqual({ text: '3', style: 1, locked: true });
  });

  test('tracked changes read as accepted', async () => {
    const [changed] = await list(
      paragraph(
        `<w:del w:id="1"><w:r><w:delText>100</w:delText></w:r></w:del><w:ins w:id="2">${run('120')}</w:ins>`,
      ),
    );

    expect(textOf(changed)).toBe('120');
  });

  test('a body that is cut off is corrupt', async () => {
    await expect(list('<w:p><w:r>')).rejects.toMatchObject({ code: 'fileCorrupt' });
  });
});

describe('replacing', () => {
  test('only the changed paragraph differs', async () => {
    const untouched = "<w:p w:rsidR='00A1'>\n<w:r><w:t>Dear&#32;all</w:t></w:r></w:p><!-- </w:p> -->";

    expect(await bodyAfter('100', '120', untouched, paragraph('Total: ', bold('100')))).toBe(
      untouched + paragraph('Total: ', bold('120')),
    );
  });

  test.each([
    ['a link', (text) => paragraph('See ', link(text))],
    ['a link that is a field', (text) => paragraph(field('HYPERLINK "https://example.com"', text))],
    ['a bookmark', (text) => paragraph('See ', bookmark('Terms', text), ' here')],
    ['a field and a note mark', (text) => paragraph(field('PAGE', '4'), text, footnoteMark(1))],
    [
      'a field over several paragraphs',
      (text) => paragraph(fieldStart('TOC'), text) + paragraph(fieldPart('end')),
    ],
    ['both copies of a text box, and the paragraph around them', (text) => paragraph(text, textBox(text))],
  ])('%s survives', async (_, build) => {
    expect(await bodyAfter('old', 'much newer', build('old'))).toBe(build('much newer'));
  });

  test('a content control with new text is no longer bound to its old value', async () => {
    const control = (settings, text) =>
      paragraph(
        `<w:sdt><w:sdtPr>${settings}<w:text/></w:sdtPr><w:sdtContent>${run(text)}</w:sdtContent></w:sdt>`,
      );

    expect(
      await bodyAfter('Title', 'Offer', control('<w:showingPlcHdr/><w:dataBinding w:xpath="/a"/>', 'Title')),
    ).toBe(control('', 'Offer'));
  });

  test('a file with another prefix gets ours declared', async () => {
    const usual = docx(paragraph('old'));
    const source = partText(usual, 'word/document.xml').replace(/\bw(?=[:=])(?<!:w(?=="\d))/g, 'x');

    const copy = await rewrite('docx', zip({ ...partsOf(usual), 'word/document.xml': source }), 'old', 'new');

    expect(partText(copy, 'word/document.xml')).toContain(
      '<x:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"',
    );
  });

  test('any text comes back as it was given', async () => {
    const texts = fc.string({ unit: fc.constantFrom(...'a <>&"\'\t\n\u00ad]ü😀'), minLength: 1 });
    const comesBack = fc.asyncProperty(texts, async (text) => {
      const copy = await rewrite('docx', docx(paragraph('o', bookmark('b', 'l'), 'd')), 'old', text);
      expect((await listParagraphs('docx', copy)).map(textOf)).toEqual([text]);
    });

    await fc.assert(comesBack, { seed: 1, numRuns: 25 });
  });
});
