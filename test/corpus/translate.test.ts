import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import { tempFolder } from '../temp-folder';
import { chrF } from './chrf';
import { CORPUS_DIR, engine } from './corpus';
import { qpdfSeverity } from './pdf-readers';
import { ooxmlFaults, popplerText } from './readers';

const FOLDER = `${CORPUS_DIR}/translation`;

const linesIn = (file: string) => readFileSync(file, 'utf8').split('\n').filter(Boolean);

async function intoGerman(file: string, sideBySide = false) {
  const reply = await engine({
    do: 'translate',
    files: [file],
    sourceLang: 'en',
    targetLang: 'de',
    sideBySide,
    pack: `${FOLDER}/model-ende`,
  });
  expect(reply).toMatchObject({ ok: true });
  return { path: reply.files[0], untranslated: reply.untranslated };
}

async function translateLines(lines: string[]) {
  const file = `${tempFolder()}/lines.txt`;
  writeFileSync(file, lines.join('\n\n'));
  const { path, untranslated } = await intoGerman(file);
  return { lines: linesIn(path), untranslated };
}

test('the reference sentences score a chrF of at least 59', async () => {
  const { lines, untranslated } = await translateLines(linesIn(`${FOLDER}/ntrex300.en.txt`));

  const score = chrF(lines, linesIn(`${FOLDER}/ntrex300.de.txt`));

  console.log(`chrF ${score.toFixed(1)}. Left untranslated:`, untranslated);
  expect(score).toBeGreaterThanOrEqual(59);
});

const whole = (min: number, max: number) => fc.integer({ min, max });
const spelled = (...parts: (fc.Arbitrary<unknown> | string)[]) =>
  fc
    .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
    .map((all) => all.join(''));
const sum = whole(100, 99_999_999).map((cents) =>
  (cents / 100).toLocaleString('en', { minimumFractionDigits: 2 }),
);

const FIGURES = fc.record({
  amount: fc.oneof(spelled(fc.constantFrom('€', '$', '£', 'EUR ', '-€'), sum), spelled(sum, ' CHF')),
  date: fc.oneof(
    spelled(whole(10, 28), '.0', whole(1, 9), '.', whole(1990, 2040)),
    spelled(whole(1990, 2040), '-0', whole(1, 9), '-', whole(10, 28)),
    spelled(whole(1, 12), '/', whole(1, 28), '/', whole(1990, 2040)),
  ),
  count: spelled(whole(2, 9999)),
  rate: spelled(whole(0, 30), '.', whole(1, 99), '%'),
  clause: spelled('§ ', whole(1, 900)),
  limit: spelled(fc.constantFrom('≤ ', '≥ ', '±', '< '), whole(1, 500), '.', whole(1, 9)),
  reference: spelled(fc.constantFrom('INV-', 'PO', 'RE/'), whole(2020, 2030), '-', whole(1, 9999)),
  iban: spelled('DE', whole(10, 99), ' 3704 ', whole(1000, 9999), ' 0532 ', whole(1000, 9999), ' 00'),
  mail: spelled('billing', whole(1, 99), '@example.com'),
});

const SENTENCES = fc.constantFrom(
  'The buyer shall pay {amount} by {date}.',
  'Invoice {reference} for {amount} is due within {count} days.',
  'Under {clause}, interest of {rate} is charged from {date}.',
  'Please transfer {amount} to the account {iban} and quote {reference}.',
  'The deviation must be {limit} mm for all {count} parts.',
  'Write to {mail} before {date} if the total of {amount} is wrong.',
  'We delivered {count} units on {date} at a discount of {rate}, which saves you {amount}.',
  'Order {reference} has been checked ✓ and weighs {limit} kg, as {clause} requires.',
);

test('of 500 sentences with amounts, dates and signs, none is changed and at most 2% stay untranslated', async () => {
  const cases = fc
    .sample(fc.noBias(fc.tuple(SENTENCES, FIGURES)), { seed: 9, numRuns: 500 })
    .map(([sentence, figures]) => ({
      text: sentence.replace(/{(\w+)}/g, (_, name) => figures[name]),
      figures: Array.from(sentence.matchAll(/{(\w+)}/g), ([, name]) => figures[name]),
    }));

  const { lines, untranslated } = await translateLines(cases.map(({ text }) => text));

  const digitsAndTicks = (text: string) => text.match(/\d+|✓/g)?.sort();
  for (const [index, { text, figures }] of cases.entries()) {
    for (const figure of figures) expect(lines[index]).toContain(figure);
    expect(digitsAndTicks(lines[index])).toEqual(digitsAndTicks(text));
  }
  console.log('Left untranslated:', untranslated);
  expect(untranslated.length).toBeLessThanOrEqual(10);
});

test.each([
  'plumber-150109DSP-Milw-505-90D.pdf',
  'plumber-cupertino_usd_4-6-16.pdf',
  'plumber-senate-expenditures.pdf',
])('%s stays sound, keeps its digits and loses its English', async (name) => {
  const source = `${CORPUS_DIR}/pdf/${name}`;

  const { path } = await intoGerman(source);

  const count = (file: string, pattern: RegExp) => popplerText(file).match(pattern)?.length ?? 0;
  expect(qpdfSeverity({ path })).toBeLessThanOrEqual(qpdfSeverity({ path: source }));
  expect(count(path, /\d/g)).toBe(count(source, /\d/g));
  expect(count(path, /\b(the|and)\b/gi)).toBeLessThanOrEqual(count(source, /\b(the|and)\b/gi) / 5);
});

test.each([
  ['docx/poi_form_footnotes.docx', false],
  ['docx/poi_table_footnotes.docx', true],
  ['pptx/poi_45545_Comment.pptx', true],
  ['xlsx/poi_simple-monthly-budget.xlsx', true],
])('%s gives Office nothing to repair (side by side: %s)', async (name, sideBySide) => {
  const source = `${CORPUS_DIR}/${name}`;

  const { path } = await intoGerman(source, sideBySide);

  expect(ooxmlFaults(path, source)).toEqual([]);
});
