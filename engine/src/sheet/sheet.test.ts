import { textOf } from '@folio/contract/engine/paragraphs';
import { editing } from '@folio/test/engine/workbook';
import { nodeContext } from '@folio/test/engine/context';
import { formula, xlsx } from '@folio/test/fixtures/xlsx';
import { sourceOf } from '../page/context';
import { cornerOf, parseArea } from './model/address';
import { sceneOf } from './open';
import { paintArea } from './paint/paint-area';
import { openSheetParagraphs } from './paragraphs';
import { withCurrentData } from './screen/chart-data';

const measure = (text) => text.length * 6;

async function scene(sheet) {
  const { open, workbook } = await editing(xlsx(sheet));
  return sceneOf(open, workbook.sheets[0], measure);
}

describe('painting', () => {
  async function paintedTexts(sheet, cells = 'A1:E9') {
    const texts = [];
    const known = { fillText: (text) => texts.push(text), measureText: (text) => ({ width: measure(text) }) };
    const pen = new Proxy(known, { get: (_, name) => known[name] ?? (() => {}) });
    paintArea(pen, await scene(sheet), parseArea(cells), {
      gridLines: true,
      hairline: 1,
      paintImage: () => {},
    });
    return texts;
  }

  test('hidden rows and columns are left out', async () => {
    const before = '<cols><col min="2" max="2" hidden="1"/></cols>';

    expect(
      await paintedTexts({ before, cells: { A1: 'a', B1: 'b', A2: 'c' }, rows: { 2: 'hidden="1"' } }),
    ).toEqual(['a']);
  });

  test('what lies beyond the last shown column belongs to it, and not to a hidden one', async () => {
    const { layout } = await scene({ before: '<cols><col min="3" max="16384" hidden="1"/></cols>' });

    expect(layout.columns.indexAt(500)).toBe(1);
  });

  test('Hebrew text runs on into the later columns of a right-to-left sheet', async () => {
    const before = '<sheetViews><sheetView rightToLeft="1" workbookViewId="0"/></sheetViews>';

    expect(await paintedTexts({ before, cells: { A1: 'שלום '.repeat(6) } }, 'C1:D1')).toHaveLength(1);
  });

  test('a number that is too wide is never cut off', async () => {
    expect(await paintedTexts({ cells: { A1: { value: 123456789012, format: '#,##0.00' } } })).toEqual([
      '########',
    ]);
  });

  test('text runs in from a cell beside the area', async () => {
    expect(await paintedTexts({ cells: { A1: 'a title that needs four columns' } }, 'C1:D1')).toHaveLength(1);
  });

  test('merged cells show their text when only their end is in the area', async () => {
    const after = '<mergeCells><mergeCell ref="A1:C3"/></mergeCells>';

    expect(await paintedTexts({ cells: { A1: 'merged' }, after }, 'C3:D4')).toEqual(['merged']);
  });

  test.each([
    ['Checkbox', '<x:Checked>1</x:Checked>', '☒ R&D'],
    ['Checkbox', '<x:Checked>1</x:Checked><x:FmlaLink>$H$1</x:FmlaLink>', '☐ R&D'],
    ['Radio', '', '○ R&D'],
    ['Drop', '<x:FmlaRange>$H$2:$H$3</x:FmlaRange><x:Sel>2</x:Sel>', 'Card'],
  ])('a form’s %s with %p shows as %s', async (type, state, shown) => {
    const vml =
      `<v:shape><v:textbox><div>R&amp;D<br></div></v:textbox><x:ClientData ObjectType="${type}">` +
      `<x:Anchor>0, 0, 0, 0, 2, 0, 1, 0</x:Anchor>${state}</x:ClientData></v:shape>`;

    expect(await paintedTexts({ vml, cells: { H1: false, H2: 'Cash', H3: 'Card' } })).toEqual([shown]);
  });

  test('a row grows to fit wrapped text', async () => {
    const { layout } = await scene({
      cells: { A1: { value: 'first second third', style: '<alignment wrapText="1"/>' } },
    });

    expect(Math.round(layout.rows.sizeOf(0) / layout.rows.sizeOf(1))).toBe(3);
  });
});

describe('conditional formats', () => {
  async function fills(rule) {
    const after = `<conditionalFormatting sqref="A3 A1:A2"><cfRule dxfId="0" priority="1" ${rule}</cfRule></conditionalFormatting>`;
    const { lookAt } = await scene({ cells: { A1: 1, A2: 1, A3: 9 }, after });
    return ['A1', 'A2', 'A3'].map((name) => lookAt(cornerOf(parseArea(name))).fill);
  }

  test.each([
    'type="cellIs" operator="greaterThan"><formula>5</formula>',
    'type="expression"><formula>A1=MAX($A$1:$A$3)</formula>',
    'type="top10" rank="1">',
    'type="aboveAverage">',
    'type="uniqueValues">',
  ])('%s marks only the 9', async (rule) => {
    expect(await fills(rule)).toEqual([undefined, undefined, '#FF0000']);
  });

  test('a colour scale runs from the lowest to the highest', async () => {
    const scale =
      '<colorScale><cfvo type="min"/><cfvo type="max"/><color rgb="FFFFFFFF"/><color rgb="FF00FF00"/></colorScale>';

    expect(await fills(`type="colorScale">${scale}`)).toEqual(['#FFFFFF', '#FFFFFF', '#00FF00']);
  });
});

test('a chart is drawn from what its cells hold now', async () => {
  const book = await editing(xlsx({ cells: { B1: 1 }, chart: 'Sheet1!$B$1:$B$3' }));

  await book.type('B1', '42');

  expect(withCurrentData(await book.savedXml('charts/chart1.xml'), book.open)).toContain(
    '<pt idx="0"><v>42</v></pt>',
  );
});

test('a selection’s figures leave out text and hidden rows', async () => {
  const book = await editing(
    xlsx({ cells: { A1: { value: 1, format: '0.0' }, A2: 100, A3: 2, A4: 'x' }, rows: { 2: 'hidden="1"' } }),
  );

  expect(book.state('A:A').selection).toEqual({ name: 'A:A', sum: '3.0', average: '1.5', count: 3 });
});

describe('paragraphs', () => {
  async function paragraphsOf(file) {
    let written;
    const context = nodeContext({
      open: async () => sourceOf(new Uint8Array(file)),
      write: async (_, name, bytes) => ((written = bytes), name),
    });
    const { paragraphs, writeCopy } = await openSheetParagraphs(context, { path: '', extension: 'xlsx' });
    return {
      paragraphs,
      copyWith: (replacements) => writeCopy(replacements, {}).then(() => paragraphsOf(written)),
    };
  }
  const unlockedIn = async (sheet) =>
    (await paragraphsOf(xlsx(sheet))).paragraphs.filter(({ spans }) => !spans[0].locked).map(textOf);

  test('every visible cell is listed with what it shows', async () => {
    const { paragraphs } = await paragraphsOf(
      xlsx([
        { hidden: true, cells: { A1: 'secret' } },
        { cells: { A1: 'VAT', B2: { value: 0.19, format: '0%' } } },
      ]),
    );

    expect(paragraphs.map((one) => [textOf(one), one.location.page, one.cell])).toEqual([
      ['VAT', 1, { table: 0, row: 0, column: 0 }],
      ['19%', 1, { table: 0, row: 1, column: 1 }],
    ]);
  });

  test('text that a formula compares is locked, and a heading above summed numbers is not', async () => {
    const cells = { A1: 'paid', B1: 'Amount', B2: 5, C1: formula('IF(A1="paid","ok",SUM(B:B))', 'ok') };

    expect(await unlockedIn({ cells })).toEqual(['Amount']);
  });

  test('text that INDIRECT reaches is locked', async () => {
    expect(
      await unlockedIn({ cells: { A1: 'read', A2: 'free', C1: formula('LEN(INDIRECT("A1"))', 4) } }),
    ).toEqual(['free']);
  });

  test('a table’s header is locked', async () => {
    expect(
      await unlockedIn({
        cells: { A1: 'Item', A2: 'Apple' },
        table: { name: 'Fruit', ref: 'A1:A2', columns: ['Item'] },
      }),
    ).toEqual(['Apple']);
  });

  test('a replacement keeps the fonts of its words', async () => {
    const { copyWith } = await paragraphsOf(
      xlsx({ cells: { A1: { runs: '<r><t>net </t></r><r><rPr><b/></rPr><t>price</t></r>' } } }),
    );
    const spans = [
      { text: 'Netto', style: 0 },
      { text: 'preis', style: 1 },
    ];

    expect((await copyWith([{ paragraph: 0, spans }])).paragraphs[0].spans).toEqual(spans);
  });

  test('a locked cell is not replaced', async () => {
    const { copyWith } = await paragraphsOf(xlsx({ cells: { A1: 5 } }));

    expect(
      (await copyWith([{ paragraph: 0, spans: [{ text: '6', style: 0 }] }])).paragraphs.map(textOf),
    ).toEqual(['5']);
  });
});
