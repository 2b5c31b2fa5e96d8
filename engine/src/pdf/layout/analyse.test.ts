import { textOf } from '@folio/contract/engine/paragraphs';
import fc from 'fast-check';
import { cells, page, rule, text } from '../../../../test/fixtures/page-marks';
import { analyseLayout } from './analyse';
import { withDrawnSigns } from './drawn-signs';
import { listLayout } from './listing';
import { blocksOf, type PageMarks } from './model';
import { recognizedMarks } from './recognized';

const listed = (...pages: PageMarks[]) => listLayout(analyseLayout(pages)).map(({ paragraph }) => paragraph);
const texts = (...pages: PageMarks[]) => listed(...pages).map(textOf);

function rowsOf(marks: PageMarks) {
  const rows: string[][] = [];
  for (const paragraph of listed(marks)) {
    if (paragraph.cell) (rows[paragraph.cell.row] ??= [])[paragraph.cell.column] = textOf(paragraph);
  }
  return rows;
}

const RENT =
  'The tenant pays the rent by the third\nworking day of each month to the bank\naccount that the landlord has named.';
const NOTICE =
  'Either side may end this contract with\nthree months of notice in writing, to\nthe end of any month of the year.';
const oneLine = (lines: string) => lines.replaceAll('\n', ' ');

describe('paragraphs', () => {
  test('wrapped lines are one paragraph, and a gap starts the next', () => {
    expect(texts(page([text(50, 200, RENT), text(50, 244, NOTICE)]))).toEqual([RENT, NOTICE].map(oneLine));
  });

  test('the short lines of an address stay apart', () => {
    expect(texts(page([text(50, 200, 'Kiosk am Markt\nMarkt 1\n01067 Dresden')]))).toHaveLength(3);
  });

  test.each([
    ['Kündigungs-', 'frist', 'Kündigungsfrist'],
    ['E-', 'Mail', 'E-Mail'],
    ['Ein-', 'und Auszug', 'Ein- und Auszug'],
  ])('"%s" before a line that starts with "%s" gives "%s"', (end, start, joined) => {
    const lead = 'Für beide Seiten gilt nach diesem Vertrag die ';
    expect(texts(page([text(50, 200, `${lead}${end}\n${start}`)]))).toEqual([lead + joined]);
  });

  test('two columns are read one after the other, under their title', () => {
    const title = 'General terms and conditions of rental';
    const marks = page([text(150, 160, title, { size: 16 }), text(50, 200, RENT), text(300, 200, NOTICE)]);
    expect(texts(marks)).toEqual([title, oneLine(RENT), oneLine(NOTICE)]);
  });

  test('larger headings get the higher levels', () => {
    const marks = page([
      text(50, 130, 'Contract', { size: 20 }),
      text(50, 170, 'Rent', { bold: true }),
      text(50, 200, RENT),
    ]);
    expect(listed(marks).map(({ level }) => level)).toEqual([1, 2, undefined]);
  });

  test('a bold word is a span of its own', () => {
    const [{ spans }] = listed(
      page([text(50, 200, 'Pay'), text(70, 200, 'now', { bold: true }), text(90, 200, 'please')]),
    );
    expect(spans.map((span) => [span.text.trim(), span.style])).toEqual([
      ['Pay', 0],
      ['now', 1],
      ['please', 0],
    ]);
  });

  test('each bullet starts a paragraph, even after a full line', () => {
    const item = '• the keys to the flat, the cellar and the letter box';
    expect(texts(page([text(50, 200, `${item}\n${item}`)]))).toEqual([item, item]);
  });

  test('Hebrew is read from the right, and a name within it from the left', () => {
    expect(texts(page([text(50, 200, 'ותודה New York שלום')]))).toEqual(['שלום New York ותודה']);
  });

  test('text that is drawn twice to look bold is read once', () => {
    expect(texts(page([text(50, 200, 'Total'), text(50.3, 200, 'Total')]))).toEqual(['Total']);
  });
});

describe('headers and footers', () => {
  test('lines that every page repeats at its edges are its header and footer', () => {
    const pages = [RENT, NOTICE].map((body, index) =>
      page([text(50, 40, 'Lease'), text(50, 200, body), text(50, 800, `Page ${index + 1} of 2`)]),
    );
    expect(listed(...pages).map(({ role }) => role)).toEqual([
      'header',
      'body',
      'footer',
      'header',
      'body',
      'footer',
    ]);
  });

  test('the repeated heading of a table is no header', () => {
    const pages = ['Bolts', 'Nuts'].map((item) =>
      page([cells(40, ['Item', 'Price'], [item, '1.00'], [`More ${item}`, '2.00'])]),
    );
    expect(listed(...pages).filter(({ role }) => role === 'header')).toEqual([]);
  });
});

describe('tables', () => {
  const PRICES = [
    ['Item', 'Count', 'Price'],
    ['Bolts', '10', '1.50'],
    ['Nuts', '200', '0.25'],
  ];

  test('cells that line up are a table without any lines', () => {
    expect(rowsOf(page([text(50, 150, RENT), cells(200, ...PRICES)]))).toEqual(PRICES);
  });

  test('an empty cell does not shift the ones after it', () => {
    expect(rowsOf(page([cells(200, ...PRICES, ['Postage', '', '4.90'])])).at(-1)).toEqual([
      'Postage',
      undefined,
      '4.90',
    ]);
  });

  test('a heading at the left of its column belongs to the figures at its right', () => {
    const marks = page([
      cells(200, ['Item', 'Price']),
      text(54, 234, 'Bolts'),
      text(225, 234, '1.50'),
      text(54, 254, 'Nuts'),
      text(225, 254, '0.25'),
    ]);
    expect(rowsOf(marks)).toEqual([
      ['Item', 'Price'],
      ['Bolts', '1.50'],
      ['Nuts', '0.25'],
    ]);
  });

  test('text that wraps in its cell stays in its row', () => {
    const marks = page([
      cells(200, ...PRICES, ['Washers of\nBrass', '5', '0.10']),
      cells(292, ['Pins', '7', '0.05']),
    ]);
    expect(rowsOf(marks).slice(3)).toEqual([
      ['Washers of Brass', '5', '0.10'],
      ['Pins', '7', '0.05'],
    ]);
  });

  test('a missing line merges two cells', () => {
    const rules = [
      ...[200, 220, 240].map((y) => rule(50, y, 250, y)),
      rule(50, 200, 50, 240),
      rule(250, 200, 250, 240),
      rule(150, 220, 150, 240),
    ];
    const [table] = analyseLayout([page([cells(200, ['Prices'], ['Bolts', '1.50'])], { rules })]).flatMap(
      blocksOf,
    );
    expect(table).toMatchObject({ cells: [{ columnSpan: 2 }, { columnSpan: 1 }, { columnSpan: 1 }] });
  });

  test('entries with no line between them are rows of their own', () => {
    const rules = [
      ...[200, 220, 260].map((y) => rule(50, y, 350, y)),
      ...[50, 150, 250, 350].map((x) => rule(x, 200, x, 260)),
    ];
    expect(rowsOf(page([cells(200, ...PRICES)], { rules }))).toEqual(PRICES);
  });
});

test('the lines of a crooked scan are read as one paragraph', () => {
  const lines = RENT.split('\n').map((line, row) => ({
    words: text(50, 200 + 12 * row, line).map(({ text, left, right, top }) => ({
      text,
      box: { x: left, y: top + left * 0.05, width: right - left, height: 8 },
    })),
  }));
  expect(texts(recognizedMarks(lines, { width: 595, height: 842 }))).toEqual([oneLine(RENT)]);
});

test('wherever words, lines and pictures lie, each word is listed once', () => {
  const place = fc.tuple(fc.nat(12), fc.nat(30)).map(([across, down]) => [50 + 40 * across, 60 + 12 * down]);
  const box = fc
    .tuple(place, fc.nat(8), fc.nat(8))
    .map(([[x, y], width, height]) => rule(x, y, x + 40 * width, y + 12 * height));
  fc.assert(
    fc.property(
      fc.array(place, { maxLength: 120, size: 'max' }),
      fc.array(box),
      fc.array(box),
      (places, frames, pictures) => {
        const words = places.map(([x, y], index) => text(x + 2, y + 9, `w${index}x`));
        const rules = frames.flatMap(({ left, top, right, bottom }) => [
          rule(left, top, right, top),
          rule(left, bottom, right, bottom),
          rule(left, top, left, bottom),
          rule(right, top, right, bottom),
        ]);
        const found = texts(page(words, { rules, pictures })).join(' ').match(/w\d+x/g) ?? [];
        expect(found.toSorted()).toEqual(words.map(([word]) => word.text).toSorted());
      },
    ),
    { seed: 7, numRuns: 150 },
  );
});

test('an address and the details beside it are read one after the other, and before the letter', () => {
  const marks = page([
    text(50, 200, 'Kiosk\nMarkt 1\nDresden'),
    text(400, 204, 'No. 12\nJanuary\nCustomer 7'),
    text(50, 300, 'Invoice'),
  ]);
  expect(texts(marks)).toEqual(['Kiosk', 'Markt 1', 'Dresden', 'No. 12', 'January', 'Customer 7', 'Invoice']);
});

test('a sum under the last line of a table is one of its rows', () => {
  const rules = [
    ...[200, 220].map((y) => rule(50, y, 250, y)),
    ...[50, 150, 250].map((x) => rule(x, 200, x, 220)),
  ];
  const rows = [
    ['Bolts', '1.50'],
    ['Total', '1.50'],
  ];
  expect(rowsOf(page([cells(200, ...rows)], { rules }))).toEqual(rows);
});

test('drawn check boxes say which of them is ticked', () => {
  const square = (x: number) => [
    rule(x, 192, x + 8, 192),
    rule(x, 200, x + 8, 200),
    rule(x, 192, x, 200),
    rule(x + 8, 192, x + 8, 200),
  ];
  const marks = page([text(62, 200, 'Yes'), text(94, 200, 'No')], {
    rules: [...square(50), ...square(82)],
    shapes: [rule(82, 192, 90, 200)],
  });
  expect(texts(withDrawnSigns(marks))).toEqual(['☐ Yes ☒ No']);
});
