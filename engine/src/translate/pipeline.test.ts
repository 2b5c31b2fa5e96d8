import { textOf, type Span } from '@folio/contract/engine/paragraphs';
import fc from 'fast-check';
import { findFigures } from '../numbers/figures';
import { translateParagraphs } from './pipeline';

/** Runs one paragraph through a pack that does `change` to each sentence. */
async function translated(content: string | Span[], change = (markup: string) => markup) {
  const asked: string[] = [];
  const spans = typeof content === 'string' ? [{ text: content, style: 0 }] : content;
  const translate = async (texts: string[]) => {
    asked.push(...texts);
    return texts.map(change);
  };
  const { replacements, pairs } = await translateParagraphs(
    [{ location: { page: 1, paragraph: 0 }, role: 'body', spans }],
    { kind: 'pack', translate },
    { source: 'en', target: 'de' },
    () => {},
  );
  const result = replacements[0] ?? { spans };
  return { asked, spans: result.spans, text: textOf(result), untranslated: pairs[0]?.untranslated };
}

test('a pack gets whole sentences, each once', async () => {
  const { asked } = await translated('Ask Dr. Smith. Thank you. Thank you.');

  expect(asked).toEqual(['Ask Dr. Smith.', 'Thank you.']);
});

test('a pack never sees amounts, references, addresses or rare signs', async () => {
  const source = 'Pay €224.72 under § 4 for INV-2027/14 at www.example.com today.';

  const { asked, text } = await translated(source);

  expect(asked[0]).not.toMatch(/224|§|INV|example/);
  expect(text).toBe(source);
});

test('a sentence whose number comes back changed is tried another way', async () => {
  const { text } = await translated('Within 30 days', (markup) =>
    markup.replace('30 ', '3 ').replace('days', 'Tagen'),
  );

  expect(text).toBe('Within 30 Tagen');
});

test('a sentence that always comes back changed stays as it is, and is listed', async () => {
  const result = await translated('Hello. Pay 30 now.', (markup) =>
    markup.replace('Hello', 'Hallo').replace('now', '5'),
  );

  expect(result).toMatchObject({ text: 'Hallo. Pay 30 now.', untranslated: ['Pay 30 now.'] });
});

test('a billion does not go out as a German "Billion"', async () => {
  expect((await translated('It costs 2 billion', () => 'Es kostet 2 Billionen')).text).toBe(
    'It costs 2 billion',
  );
});

test('a unit that comes back changed is hidden with its number, and the sentence is tried again', async () => {
  const { text } = await translated('It weighs 5 kg', (markup) =>
    markup.replace('It weighs', 'Es wiegt').replace('kg', 'g'),
  );

  expect(text).toBe('Es wiegt 5 kg');
});

test('a name keeps the letters that a pack would drop', async () => {
  const { text } = await translated('Offices in Łódź and 東京', (markup) => markup.replace(/[^ -~]/g, ''));

  expect(text).toBe('Offices in Łódź and 東京');
});

test('a style moves with its words', async () => {
  const source = [
    { text: 'You must ', style: 0 },
    { text: 'pay', style: 1 },
    { text: ' today', style: 0 },
  ];

  const { spans } = await translated(source, () => 'Sie müssen heute <s1>zahlen</s1>');

  expect(spans).toEqual([
    { text: 'Sie müssen heute ', style: 0 },
    { text: 'zahlen', style: 1 },
  ]);
});

test('a footnote mark stays behind its word', async () => {
  const mark = { text: '', style: 1, locked: true };

  const { spans } = await translated(
    [{ text: 'The price', style: 0 }, mark, { text: ' is due', style: 0 }],
    () => 'Der Preis <x1/>ist fällig',
  );

  expect(spans).toEqual([{ text: 'Der Preis', style: 0 }, mark, { text: ' ist fällig', style: 0 }]);
});

test('capitals are translated in small letters and come back as capitals', async () => {
  const { text } = await translated('TERMS OF PAYMENT', (markup) =>
    markup.replace('Terms of payment', 'Zahlung'),
  );

  expect(text).toBe('ZAHLUNG');
});

test('markers, tabs and lines to write on stay out of the translation', async () => {
  expect((await translated('(a) Name ______\tDate.......5')).asked).toEqual(['Name', 'Date']);
});

test('whatever a pack does to a text, its figures go out unchanged', async () => {
  const word = fc.constantFrom(
    'pay',
    'Now.',
    '€224.72',
    '30',
    '637',
    '§',
    '≤',
    '<b>',
    '&amp;',
    'X1',
    '05.03.2027',
    '-4',
  );
  const figuresIn = (text: string) =>
    findFigures(text)
      .map((figure) => figure.text)
      .sort();
  const sentence = fc.array(word).map((words) => words.join(' '));

  await fc.assert(
    fc.asyncProperty(sentence, fc.nat(40), fc.constantFrom('', '1', ',', '€'), async (source, at, slip) => {
      const { text } = await translated(
        source,
        (markup) => markup.slice(0, at) + slip + markup.slice(at + 1),
      );
      expect(figuresIn(text)).toEqual(figuresIn(source));
    }),
    { seed: 9, numRuns: 300 },
  );
});
