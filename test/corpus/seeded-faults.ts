// Each seeder gives copies of a document with one fault each. It picks its places without asking the rules.
import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';
import { tablesIn } from '@folio/contract/text/tables';

const FAULTS_PER_DOCUMENT = 4;
const HEADING_NUMBER = /^(\s*(?:\d+\.)*?)(\d{1,2})(?=\.?\s)/;
const CAPTION_NUMBER = /^(\s*(?:Figure|Table)\s(?:\d+\.)?)(\d+)(?=[:.]\s|\s[A-Z]|$)/;

const shown = (paragraph: Paragraph) => `${paragraph.label ?? ''} ${textOf(paragraph)}`.trim();
const retyped = (paragraph: Paragraph, text: string) => ({
  ...paragraph,
  label: undefined,
  spans: [{ text, style: 0 }],
});
const spread = <T>(items: T[]) =>
  items.filter((_, index) => index % Math.ceil(items.length / FAULTS_PER_DOCUMENT) === 0);

const withSentence = (paragraphs: Paragraph[], text: string): Paragraph[] => [
  { role: 'body', location: paragraphs[0].location, spans: [{ text, style: 0 }] },
  ...paragraphs,
];

const headingsOf = (paragraphs: Paragraph[]) =>
  paragraphs.filter((each) => each.role === 'heading' && HEADING_NUMBER.test(shown(each)));
const captionsOf = (paragraphs: Paragraph[]) =>
  paragraphs.filter((each) => each.role !== 'contents' && CAPTION_NUMBER.test(shown(each)));
const sourcesOf = (paragraphs: Paragraph[]) =>
  paragraphs
    .filter((each) => /^\[\d+\] \S/.test(shown(each)))
    .filter((each, index) => shown(each).startsWith(`[${index + 1}]`));

/** A number that jumps, one that is used twice, and two that have changed places. */
function misnumbered(paragraphs: Paragraph[], numbered: Paragraph[], pattern: RegExp) {
  if (numbered.length < 3) return [];
  return spread(numbered.slice(1)).flatMap((victim) => {
    const [, prefix] = pattern.exec(shown(victim))!;
    const sibling = numbered
      .slice(0, numbered.indexOf(victim))
      .findLast((each) => pattern.exec(shown(each))![1] === prefix);
    const shifted = (steps: Map<Paragraph, number>) =>
      paragraphs.map((each) =>
        steps.has(each)
          ? retyped(
              each,
              shown(each).replace(pattern, (_, start, last) => start + (Number(last) + steps.get(each)!)),
            )
          : each,
      );
    const jump = shifted(new Map([[victim, 3]]));
    return sibling
      ? [
          jump,
          shifted(new Map([[victim, -1]])),
          shifted(
            new Map([
              [victim, -1],
              [sibling, 1],
            ]),
          ),
        ]
      : [jump];
  });
}

/** A sentence that names a real row and gives a number that is 7% and 1 too high, in the other notation too. */
function misquotedCells(paragraphs: Paragraph[]) {
  const rows = tablesIn(paragraphs).flatMap(({ rows }) => rows.slice(1));
  const claims = rows.flatMap(([name, ...cells]) => {
    const cell = cells.find((text) => /^[1-9]\d{0,2}(,\d{3})*(\.\d\d?)?$/.test(text));
    if (!cell || !/^[A-Z][a-z]{3,}( [A-Za-z]+){0,3}$/.test(name)) return [];
    const wrong = Math.ceil(Number(cell.replaceAll(',', '')) * 1.07) + 1;
    const standsThereToo = rows.some((row) => row[0] === name && row.includes(wrong.toLocaleString('en')));
    return standsThereToo ? [] : [{ name, wrong }];
  });
  return spread(claims).map(({ name, wrong }, index) =>
    withSentence(
      paragraphs,
      index % 2
        ? `Laut Tabelle liegt ${name} bei ${wrong.toLocaleString('de')}.`
        : `The figure for ${name} is ${wrong.toLocaleString('en')}.`,
    ),
  );
}

export const SEEDERS: Record<string, (paragraphs: Paragraph[]) => Paragraph[][]> = {
  'heading numbers': (all) => misnumbered(all, headingsOf(all), HEADING_NUMBER),
  'caption numbers': (all) => misnumbered(all, captionsOf(all), CAPTION_NUMBER),
  'references to sections': (all) =>
    headingsOf(all).length < 3
      ? []
      : ['See section 61.', 'Siehe Abschnitt 1.47.'].map((text) => withSentence(all, text)),
  'references to figures': (all) =>
    captionsOf(all).length === 0
      ? []
      : ['See Figure 97.', 'Tabelle 88 zeigt es.'].map((text) => withSentence(all, text)),
  'citations without a source': (all) =>
    sourcesOf(all).length < 3
      ? []
      : ['As is known [412].', 'Compare [1, 530].'].map((text) => withSentence(all, text)),
  'sources never cited': (all) =>
    sourcesOf(all).length < 3
      ? []
      : spread(sourcesOf(all)).map((source) =>
          all.flatMap((each) =>
            each === source ? [each, retyped(each, '[777] An Unread Book. 2020.')] : each,
          ),
        ),
  'numbers from tables': misquotedCells,
};
