import { listParagraphs } from '@folio/test/engine/paragraphs';
import { act, after, edited, openEditor, select, smallPicture } from '@folio/test/engine/word-editor';
import {
  bodyOf,
  cell,
  docx,
  heading,
  link,
  listItem,
  pageBreak,
  paragraph,
  paragraphWith,
  run,
  table,
} from '@folio/test/fixtures/docx';
import { partsOf, partText, zip } from '@folio/test/fixtures/zip';
import { withPictureAfter } from '../build/pictures';
import { textOfInlines } from '../model';
import { parseBlocks } from '../read-blocks';
import { columnWidths, placeCells } from '../table-grid';
import { describeSelection } from './describe';
import { holdsAiPicture, insertPicture } from './insert';
import { pressDelete, typeText } from './typing';

const bodyAfter = async (body, ...actions) => bodyOf(await edited(docx(body), ...actions));
const labelsAfter = async (body, ...actions) =>
  (await listParagraphs('docx', await edited(docx(body), ...actions))).map(({ label }) => label);

describe('text', () => {
  test.each([
    [{ type: 'toggle', which: 'bold' }, '<w:b/><w:bCs/>'],
    [{ type: 'toggle', which: 'underline' }, '<w:u w:val="single"/>'],
    [{ type: 'toggle', which: 'strike' }, '<w:strike/>'],
    [{ type: 'toggle', which: 'subscript' }, '<w:vertAlign w:val="subscript"/>'],
    [{ type: 'font', name: 'A&B' }, '<w:rFonts w:ascii="A&amp;B" w:hAnsi="A&amp;B" w:cs="A&amp;B"/>'],
    [{ type: 'size', points: 10.5 }, '<w:sz w:val="21"/><w:szCs w:val="21"/>'],
    [{ type: 'color', color: '#C00000' }, '<w:color w:val="C00000"/>'],
    [{ type: 'highlight', color: '#FFFF00' }, '<w:highlight w:val="yellow"/>'],
  ])('%j formats just the selection', async (command, properties) => {
    expect(await bodyAfter(paragraph('Pay now'), select('now'), command)).toBe(
      paragraph('Pay ', run('now', properties)),
    );
  });

  test('a format chosen at the cursor is for what is typed next', async () => {
    expect(
      await bodyAfter(paragraph('m'), after('m'), { type: 'toggle', which: 'superscript' }, typeText('2')),
    ).toBe(paragraph('m', run('2', '<w:vertAlign w:val="superscript"/>')));
  });

  test('bold that comes from a style can be switched off', async () => {
    expect(
      await bodyAfter(heading('Our terms'), select('terms'), { type: 'toggle', which: 'bold' }),
    ).toContain(run('terms', '<w:b w:val="0"/><w:bCs w:val="0"/>'));
  });

  test('the toolbar is told what the selection inherits', async () => {
    const editor = act(await openEditor(docx(heading('Terms'))), select('Terms'));

    expect(describeSelection(editor)).toMatchObject({
      switchedOn: ['bold'],
      points: 16,
      styleId: 'Heading1',
    });
  });

  test('a new link leads to its address', async () => {
    const copy = await edited(docx(paragraph('Our shop')), select('shop'), {
      type: 'link',
      url: 'https://example.org/?a&b',
    });

    expect(describeSelection(act(await openEditor(copy), select('shop'))).link).toBe(
      'https://example.org/?a&b',
    );
  });

  test('a cursor in a link unlinks all of it', async () => {
    expect(await bodyAfter(paragraph(link('shop')), after('sh'), { type: 'link', url: null })).toBe(
      paragraph('shop'),
    );
  });
});

describe('paragraphs', () => {
  test.each([
    [{ type: 'style', id: 'Heading2' }, '<w:pStyle w:val="Heading2"/><w:keepNext/>'],
    [{ type: 'align', to: 'justify' }, '<w:keepNext/><w:jc w:val="both"/>'],
    [{ type: 'indent', step: 1 }, '<w:keepNext/><w:ind w:left="720"/>'],
    [
      { type: 'spacing', which: 'line', amount: 1.5 },
      '<w:keepNext/><w:spacing w:line="360" w:lineRule="auto"/>',
    ],
  ])('%j is written in the order that Word needs', async (command, properties) => {
    expect(await bodyAfter(paragraphWith('<w:keepNext/>', 'Text'), command)).toBe(
      paragraphWith(properties, 'Text'),
    );
  });

  test('in right-to-left text, the left is the end of the line', async () => {
    expect(await bodyAfter(paragraphWith('<w:bidi/>', 'שלום'), { type: 'align', to: 'left' })).toContain(
      '<w:jc w:val="right"/>',
    );
  });

  test('a new list counts from 1, with letters one level down', async () => {
    const body = paragraph('A') + paragraph('B') + paragraph('C');

    expect(
      await labelsAfter(body, select('A', 'C'), { type: 'list', kind: 'numbers' }, select('B'), {
        type: 'indent',
        step: 1,
      }),
    ).toEqual(['1.', 'a.', '2.']);
  });

  test('a paragraph under a list joins that list', async () => {
    expect(
      await labelsAfter(listItem('A') + paragraph('B'), select('B'), { type: 'list', kind: 'numbers' }),
    ).toEqual(['1.', '2.']);
  });

  test('a page break ends its paragraph', async () => {
    expect(await bodyAfter(paragraph('AB'), after('A'), { type: 'pageBreak' })).toBe(
      paragraph('A', pageBreak) + paragraph('B'),
    );
  });
});

describe('tables', () => {
  /** A cell is its text or "_", with a ">" for each further column that it spans. "^" continues the cell above. */
  async function sketchAfter(body, cellText, change) {
    const [{ rows }] = parseBlocks(
      await bodyAfter(body + paragraph(), select(cellText), { type: 'table', change }),
    );
    const sketch = ({ columnSpan, rowSpan }, { blocks }) =>
      (rowSpan === 0 ? '^' : textOfInlines(blocks.at(-1).inlines) || '_') + '>'.repeat(columnSpan - 1);
    return placeCells(rows).map((places, row) =>
      places.map((place, index) => sketch(place, rows[row].cells[index])).join(''),
    );
  }
  const tables = {
    plain: table(['A', 'B'], ['C', 'D']),
    wide: table([cell('A', '<w:gridSpan w:val="2"/>')], ['C', 'D']),
    tall: table([cell('A', '<w:vMerge w:val="restart"/>'), 'B'], [cell(paragraph(), '<w:vMerge/>'), 'D']),
    nested: table([table(['X']) + paragraph('A'), 'B']),
  };

  test.each([
    ['plain', 'C', 'rowAbove', ['AB', '__', 'CD']],
    ['plain', 'B', 'columnAfter', ['AB_', 'CD_']],
    ['plain', 'A', 'removeRow', ['CD']],
    ['plain', 'A', 'removeColumn', ['B', 'D']],
    ['wide', 'D', 'columnBefore', ['A>>', 'C_D']],
    ['wide', 'C', 'removeColumn', ['A', 'D']],
    ['tall', 'B', 'rowBelow', ['AB', '^_', '^D']],
    ['tall', 'D', 'rowBelow', ['AB', '^D', '__']],
    ['tall', 'B', 'removeRow', ['_D']],
    ['nested', 'X', 'rowBelow', ['AB']],
  ])('in the %s table at %s, %s gives %j', async (name, cellText, change, sketch) => {
    expect(await sketchAfter(tables[name], cellText, change)).toEqual(sketch);
  });

  test('a table keeps its width when a column is added', async () => {
    const [{ grid }] = parseBlocks(
      await bodyAfter(table(['A']) + paragraph(), { type: 'table', change: 'columnAfter' }),
    );

    expect(columnWidths(grid)).toEqual([50, 50]);
  });

  test('removing the only row removes the table', async () => {
    expect(await bodyAfter(table(['A']) + paragraph('End'), { type: 'table', change: 'removeRow' })).toBe(
      paragraph('End'),
    );
  });

  test('typing goes on in the first cell of a new table', async () => {
    const copy = await edited(
      docx(paragraph('Prices')),
      { type: 'insertTable', rows: 1, columns: 2 },
      typeText('Item'),
    );

    expect((await listParagraphs('docx', copy))[1]).toMatchObject({
      spans: [{ text: 'Item' }],
      cell: { row: 0, column: 0 },
    });
  });
});

describe('pictures', () => {
  const selectPicture = pressDelete(-1);
  const mediaOf = (file) => Object.keys(partsOf(file)).filter((name) => name.startsWith('word/media/'));

  test('a resized picture keeps its proportions', async () => {
    const body = await bodyAfter(paragraph(), insertPicture(smallPicture), selectPicture, {
      type: 'pictureWidth',
      percent: 50,
    });

    expect(body).toContain('<wp:extent cx="2880360" cy="1440180"/>');
  });

  test('a picture that was removed again is not saved', async () => {
    expect(
      mediaOf(
        await edited(docx(paragraph()), insertPicture(smallPicture), selectPicture, { type: 'remove' }),
      ),
    ).toEqual([]);
  });

  test('a picture that is removed from a file does not stay hidden in it', async () => {
    const file = await edited(docx(paragraph('Logo')), after('Logo'), insertPicture(smallPicture));

    const copy = await edited(file, after('Logo'), pressDelete(1), { type: 'remove' });

    expect([mediaOf(file).length, mediaOf(copy).length]).toEqual([1, 0]);
  });

  test('a copy counts as made with AI only while the picture is in it', async () => {
    const editor = act(
      await openEditor(docx(paragraph())),
      insertPicture({ ...smallPicture, aiGenerated: true }, true),
    );

    expect([holdsAiPicture(editor), holdsAiPicture(act(editor, { type: 'undo' }))]).toEqual([true, false]);
  });

  test('a picture can be put after a paragraph without the editor', async () => {
    const { word } = await openEditor(docx(paragraph('One'), paragraph('Two')));

    const blocks = parseBlocks(bodyOf(await withPictureAfter(word, 0, smallPicture)));

    expect(blocks.map(({ inlines: [first] }) => first.kind ?? first.text)).toEqual(['One', 'picture', 'Two']);
  });
});

test('a Strict file stays strict', async () => {
  const transitional =
    /http:\/\/schemas.openxmlformats.org\/(wordprocessingml|officeDocument|drawingml)\/2006/g;
  const textsOf = (file) => Object.keys(partsOf(file)).map((name) => [name, partText(file, name)]);
  const strict = zip(
    Object.fromEntries(
      textsOf(docx(paragraph('Text'))).map(([name, text]) => [
        name,
        text.replace(transitional, 'http://purl.oclc.org/ooxml/$1'),
      ]),
    ),
  );

  const copy = await edited(
    strict,
    { type: 'align', to: 'right' },
    { type: 'indent', step: 1 },
    { type: 'link', url: 'https://example.org' },
    insertPicture(smallPicture),
    { type: 'insertTable', rows: 1, columns: 1 },
  );

  expect(textsOf(copy).join()).not.toMatch(transitional);
  expect(bodyOf(copy)).not.toMatch(/left|right/);
});
