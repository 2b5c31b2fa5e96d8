import { askerOf } from '../model';
import { prepareTask } from '../tasks';

/** What the relay makes of this answer from the model. */
function resultOf(feature, text, params, answer) {
  const ask = askerOf({ answer: async () => JSON.stringify(answer) }, new AbortController().signal);
  return prepareTask(feature, { text, params })(ask);
}

const numbered = (...texts) => ({ paragraphs: texts.map((text, id) => ({ id, text })) });

describe('translate', () => {
  const translated = async (source, translation) =>
    (await resultOf('translate', source, { markup: true }, numbered(translation))).paragraphs[0];

  test('gives a line for each line, with blank lines and outer spaces kept', async () => {
    const { paragraphs } = await resultOf('translate', '\tOne \n\nTwo', {}, numbered('Eins $&', '', 'Zwei'));

    expect(paragraphs).toEqual(['\tEins $& ', '', 'Zwei']);
  });

  test('fails on a missing paragraph', async () => {
    await expect(resultOf('translate', 'One\nTwo', {}, numbered('Eins'))).rejects.toThrow('missing');
  });

  test('fails on an extra paragraph', async () => {
    await expect(resultOf('translate', 'One', {}, numbered('Eins', 'Zwei'))).rejects.toThrow('extra');
  });

  test('lets styles and placeholders move', async () => {
    expect(await translated('Pay <x1/> <b>now</b>', '<b>Jetzt</b> <x1/> zahlen')).toBe(
      '<b>Jetzt</b> <x1/> zahlen',
    );
  });

  test.each(['<b>Jetzt <x1/>', '<script>Jetzt</script> <x1/>', '</b>Jetzt<b> <x1/>'])(
    'keeps the words and the placeholder of the tangled %s',
    async (tangled) => {
      expect(await translated('<x1/> <b>now</b>', tangled)).toBe('Jetzt <x1/>');
    },
  );

  test.each(['Zahlen', '<x1/> <x1/> zahlen'])(
    'fails when the placeholder is not once in %s',
    async (answer) => {
      await expect(translated('Pay <x1/>', answer)).rejects.toThrow('placeholder');
    },
  );

  test('escapes signs that the model left bare', async () => {
    expect(await translated('A &amp; B &lt; 5', 'A & B < 5')).toBe('A &amp; B &lt; 5');
  });

  test('extends the glossary with real terms, and never changes an entry', async () => {
    const supplier = { term: 'Supplier', translation: 'Lieferant' };
    const goods = { term: 'Goods', translation: 'Waren' };
    const glossary = [
      { term: 'Supplier', translation: 'Anbieter' },
      goods,
      { term: 'Moon', translation: 'Mond' },
    ];

    const result = await resultOf(
      'translate',
      'The Supplier',
      { glossary: [supplier], terms: ['Goods'] },
      { ...numbered('Der Lieferant'), glossary },
    );

    expect(result.glossary).toEqual([supplier, goods]);
  });
});

describe('polish', () => {
  test('leaves a paragraph as it is where the model says nothing', async () => {
    expect(await resultOf('polish', 'one\nTwo', {}, numbered('One'))).toEqual({ paragraphs: ['One', 'Two'] });
  });

  test('drops characters that no document can hold', async () => {
    expect(await resultOf('polish', 'one', {}, numbered('O\u0000ne 😀'))).toEqual({ paragraphs: ['One 😀'] });
  });
});

describe('slides', () => {
  const slide = (title, layout = 'bullets', bullets = ['a', 'b']) => ({ title, layout, bullets });
  const outline = async (pages, ...slides) =>
    (await resultOf('slides', 'Solar roofs', { pages }, { slides })).slides;

  test('too many lose their section slides first, and keep the last', async () => {
    const slides = await outline(
      3,
      slide('A', 'title'),
      slide('B', 'section', []),
      slide('C'),
      slide('D'),
      slide('E'),
    );

    expect(slides.map(({ title }) => title)).toEqual(['A', 'C', 'E']);
  });

  test('too few have the fullest spread over two', async () => {
    const slides = await outline(3, slide('A', 'title'), slide('B', 'bullets', ['1', '2', '3', '4']));

    expect(slides.map(({ bullets }) => bullets)).toEqual([[], ['1', '2'], ['3', '4']]);
  });

  test('far too few fail', async () => {
    await expect(outline(10, slide('A'), slide('B'))).rejects.toThrow('too few slides');
  });

  test('a two-column slide with one column becomes bullets', async () => {
    const lopsided = { title: 'A', layout: 'twoColumn', columns: [{ heading: 'Pros', bullets: ['Cheap'] }] };

    const [first] = await outline(3, lopsided, slide('B'), slide('C'));

    expect(first).toMatchObject({ layout: 'bullets', bullets: ['Cheap'], columns: [] });
  });

  test('markup is taken out of labels, and signs are left in', async () => {
    const bullets = ['- **Fast** and<br><b>cheap</b>', '- 5 °C', 'a < b > c'];

    const [first] = await outline(3, slide('A', 'bullets', bullets), slide('B'), slide('C'));

    expect(first.bullets).toEqual(['Fast and cheap', '- 5 °C', 'a < b > c']);
  });
});

describe('diagram', () => {
  const graph = (ids, ...edges) => ({
    nodes: [...ids].map((id) => ({ id, label: id })),
    edges: edges.map(([from, to]) => ({ from, to })),
  });
  const edgesOf = async (type, answer) =>
    (await resultOf('diagram', 'Text', { type }, answer)).edges.map(({ from, to }) => from + to);

  test('a flow chart loses repeated edges and those to nowhere, and keeps its cycles', async () => {
    expect(await edgesOf('flow', graph('ab', 'ab', 'ab', 'bz', 'ba'))).toEqual(['ab', 'ba']);
  });

  test('a mind map becomes a tree that holds every node', async () => {
    expect(await edgesOf('mindmap', graph('abcde', 'ab', 'bc', 'ca', 'de'))).toEqual([
      'ab',
      'ac',
      'ad',
      'de',
    ]);
  });

  test.each([
    ['one node', graph('a')],
    ['41 nodes', graph(Array.from({ length: 41 }, (_, index) => `n${index}`))],
    ['two nodes with one id', graph('aab')],
    ['an endless label', graph(['a', 'b'.repeat(201)])],
  ])('fails with %s', async (_what, answer) => {
    await expect(edgesOf('flow', answer)).rejects.toMatchObject({ code: 'aiFailed' });
  });

  test('a comparison fails rather than put a value under the wrong option', async () => {
    const answer = { options: ['Rent', 'Buy'], rows: [{ criterion: 'Price', cells: ['900'] }] };

    await expect(resultOf('diagram', 'Text', { type: 'comparison' }, answer)).rejects.toThrow('does not fit');
  });
});

describe('check', () => {
  const findingsFor = async (text, ...quotes) => {
    const findings = quotes.map((quote) => ({ type: 'source', paragraph: 0, quote, message: 'No source' }));
    return (await resultOf('check', text, {}, { findings })).findings;
  };

  test('a finding that quotes no real text is dropped', async () => {
    expect(await findingsFor('Sales rose.', 'Sales fell', ' ')).toEqual([]);
  });

  test('a finding moves to the paragraph that holds its quote', async () => {
    expect(await findingsFor('Intro\n\nSales rose.', 'Sales rose')).toMatchObject([{ paragraph: 2 }]);
  });

  test("a retyped quote gets the text's own signs back", async () => {
    expect(await findingsFor('Up „40\u00a0%“', '"40 %"')).toMatchObject([{ quote: '„40\u00a0%“' }]);
  });

  test('a finding is given once', async () => {
    expect(await findingsFor('Sales rose.', 'Sales', 'Sales')).toHaveLength(1);
  });
});
