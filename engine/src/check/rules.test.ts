import { applyRules } from './rules';

/** A line that starts with "# " is a heading, and one with " | " a table's row. An object gives a paragraph's own fields. */
function findingsIn(...lines) {
  const paragraphs = lines.flatMap((line, row) => {
    if (typeof line !== 'string') return [line];
    if (line.startsWith('# ')) return [{ role: 'heading', text: line.slice(2) }];
    return line.includes(' | ')
      ? line.split(' | ').map((text, column) => ({ text, cell: { table: 0, row, column } }))
      : [{ text: line }];
  });
  return applyRules(
    paragraphs.map(({ text, ...rest }, paragraph) => ({
      role: 'body',
      spans: [{ text, style: 0 }],
      location: { page: 1, paragraph },
      ...rest,
    })),
  ).map(({ rule, quote }) => `${rule}: ${quote}`);
}

const headings = (numbers: string) => numbers.split(' ').map((number) => `# ${number} Title`);

describe('heading numbers', () => {
  test.each([
    ['1 1.1 1.2 2 2.1.1 3', []],
    ['1 2 4 5', ['gap: 4 Title']],
    ['1 2 2 3', ['repeat: 2 Title']],
    ['1 2 2 4', ['repeat: 2 Title']],
    ['1 3 2 4', ['order: 3 Title']],
    ['1 3 2 5 4', ['order: 3 Title', 'order: 5 Title']],
    ['1 2 7 4', ['gap: 7 Title']],
    ['1 1.1 1.3 2', ['gap: 1.3 Title']],
    ['1 2 3 1 2', []],
    ['1.0 1.1 2.0', []],
    ['12 47 90', []],
  ])('%s gives %j', (numbers, findings) => {
    expect(findingsIn(...headings(numbers))).toEqual(findings);
  });

  test('automatic and typed numbers count together', () => {
    const automatic = ['1.', '2.'].map((label) => ({ role: 'heading', label, text: 'Title' }));

    expect(findingsIn(...automatic, '# 4. Typed')).toEqual(['gap: 4. Typed']);
  });

  test('a contract’s paragraphs count without heading styles', () => {
    expect(findingsIn('§ 1 Miete', 'Text.', '§ 2 Kaution', 'Text.', '§ 4 Kündigung')).toEqual([
      'gap: § 4 Kündigung',
    ]);
  });

  test('the items of a typed list are no headings', () => {
    expect(
      findingsIn('1. Scope', 'Text.', '2. Parts', 'We need:', '1. Screws', '2. Glue', 'Text.', '3. Price'),
    ).toEqual([]);
  });

  test.each([
    ['See section 2.', []],
    ['See Section 2.3 of this contract.', ['noTarget: Section 2.3']],
    ['Siehe Abschnitt 5.', ['noTarget: Abschnitt 5']],
    ['Under section 9 of the Companies Act.', []],
    ['Nach § 14 gilt das.', []],
  ])('"%s" gives %j', (text, findings) => {
    expect(findingsIn(...headings('1 2'), text)).toEqual(findings);
  });

  test('a law’s paragraph is not the contract’s own', () => {
    expect(findingsIn('§ 1 Miete', 'Es gelten § 19 Abs. 1 UStG und § 7.', '§ 2 Kaution')).toEqual([
      'noTarget: § 7',
    ]);
  });
});

describe('figures and tables', () => {
  test('are counted apart, in either language', () => {
    expect(findingsIn('Figure 1: A', 'Tabelle 1: B', 'Abb. 2 C', 'Table 3 – D')).toEqual([
      'gap: Table 3 – D',
    ]);
  });

  test('may be counted within chapters, of which some have none', () => {
    expect(findingsIn('Figure 1-1: A', 'Figure 3-1: B', 'Figure 3-3: C')).toEqual(['gap: Figure 3-3: C']);
  });

  test('a sentence that starts with a figure’s name is a reference, and must have a target', () => {
    expect(findingsIn('Figure 1: A', 'Figure 1 shows costs.', 'Figure 2 shows more.')).toEqual([
      'noTarget: Figure 2',
    ]);
  });
});

describe('sources', () => {
  test('by number', () => {
    const list = ['# References', '[1] First.', '[2] Second.', '[3] Third.', '[4] Fourth.'];

    expect(findingsIn('As shown [1–3] and [7], a[9] is empty.', ...list)).toEqual([
      'noSource: [7]',
      'neverCited: [4] Fourth.',
    ]);
  });

  test('by author and year', () => {
    const list = ['# Literatur', 'Muster, A. und Probe, B. (2020): Dächer.', 'Beispiel, C. (2018): Strom.'];

    expect(
      findingsIn('So Muster & Probe (2020), anders (vgl. Exempel et al. 2021, S. 4), (Stand 2024).', ...list),
    ).toEqual(['noSource: Exempel et al. 2021', 'neverCited: Beispiel, C. (2018): Strom.']);
  });

  test('a source counts as cited wherever its author and year stand together', () => {
    const list = ['# References', 'Muster, A. (2020): Roofs.', 'Probe, B. (2018): Power.'];

    expect(findingsIn('So Muster (2020). (For a review see Probe and others, 2018.)', ...list)).toEqual([]);
  });

  test('an entry stays one when a page’s number has joined its line', () => {
    expect(
      findingsIn('So Muster (2020).', '# References', 'Muster (2020): Roofs, in\t175', 'Journal 3'),
    ).toEqual([]);
  });

  test('a list that can’t be read is one fault', () => {
    const citing = 'See Adler (2001), Baum (2002), Clement (2003) and Dorn (2004).';

    expect(findingsIn(citing, '# References', 'O& > <& (7009)&')).toEqual(['noSource: Adler (2001)']);
  });

  test('a list of further reading needs no citations', () => {
    expect(findingsIn('Text.', '# Bibliography', 'Muster (2020): Roofs.')).toEqual([]);
  });
});

describe('numbers in the text and in a table', () => {
  const table = [
    'Posten | 2025 | 2026',
    'Umsatz | 1.100.000 € | 1.234.500,00 €',
    'Total fee | €900.00 | €12,484.50',
    'Staff | 4 | 7',
  ];

  test.each([
    'Der Umsatz betrug 2026 EUR 1,234,500.',
    'Der Umsatz lag 2026 bei 1,2 Mio. €.',
    'Der Umsatz stieg um 134.500 €.',
    'Der Umsatz stieg auf 112 %.',
    'The total fee is about €12,000.',
    'The total fee is due within a period of 14 days.',
    'Our staff is seven in 2026.',
  ])('agree in "%s"', (sentence) => {
    expect(findingsIn(...table, sentence)).toEqual([]);
  });

  test.each([
    ['Der Umsatz betrug 2026 1.243.500 €.', '1.243.500 €'],
    ['2025 lag der Umsatz bei 1,2 Mio. Euro.', '1,2 Mio. Euro'],
    ['The total fees in Table 1 come to 12.484,05 €.', '12.484,05 €'],
    ['Our staff is eight in 2026.', 'eight'],
  ])('differ in "%s"', (sentence, number) => {
    expect(findingsIn(...table, sentence)).toEqual([`differsFromTable: ${number}`]);
  });
});

test('a sentence that begins with a part of a figure is no second caption', () => {
  expect(findingsIn('Figure 1.1a shows the roof.', 'Figure 1.1: The house')).toEqual([]);
});
