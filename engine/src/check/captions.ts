import type { RuleFinding } from '@folio/contract/engine/check';
import { groupBy } from '../group-by';
import type { Line } from './line';
import { checkSequence, parseNumbering, type Numbered } from './sequence';

const WORDS = String.raw`Figures?|Figs?\.|Abbildung(?:en)?|Abb\.|Tables?|Tabellen?|Tab\.`;
const NUMBER = String.raw`\d{1,3}(?:[.\u2011-]\d{1,3})*(?!\d)`;
const LEADING_NAME = new RegExp(String.raw`^(${WORDS})\s*(${NUMBER})`, 'i');
const REFERENCE = new RegExp(
  String.raw`(?<!\p{L})(${WORDS})\s*(${NUMBER})(?:\s(?:and|und)\s(${NUMBER}))?`,
  'giu',
);

/** "Figure 2: Costs" and "Figure 2 Costs" are captions. "Figure 2 shows" and "Figure 2.1a shows" are sentences. */
const GOES_ON_AS_CAPTION = /^(?:$|\s*[:.|–—-](?!\d)|\s+[\p{Lu}\d„“"])/u;
const OF_ANOTHER_TEXT = /^\s+(?:of|in|from|aus|bei|des|der)\s+(?:the\s+)?[\p{Lu}[]/u;
const PLURAL = /(?:s\.?|en)$/i;

const kindOf = (word: string): 'table' | 'figure' => (/^t/i.test(word) ? 'table' : 'figure');

type Caption = Numbered & { kind: 'table' | 'figure' };

function captionIn(line: Line): Caption[] {
  const [name, word, number] = LEADING_NAME.exec(line.shown) ?? [];
  if (!name || !word || !number) return [];
  const isCaption = line.role === 'caption' || GOES_ON_AS_CAPTION.test(line.shown.slice(name.length));
  return isCaption ? [{ line, name, kind: kindOf(word), number: parseNumbering(number) }] : [];
}

/** A list of figures or of picture credits names captions again, word for word or with "Fig." for "Figure". */
function withoutListings(captions: Caption[]): Caption[] {
  const firsts = new Map<string, Caption>();
  return captions.filter((caption) => {
    const key = caption.kind + caption.number.join();
    const first = firsts.get(key);
    if (!first) firsts.set(key, caption);
    return !first || (first.name === caption.name && first.line.shown !== caption.line.shown);
  });
}

export function checkCaptions(lines: Line[]): RuleFinding[] {
  const captions = withoutListings(lines.flatMap(captionIn));
  if (captions.length === 0) return [];
  const series = [...groupBy(captions, ({ kind }) => kind).values()];
  return [
    ...series.flatMap(chaptersOf).flatMap((items) => checkSequence('figureNumber', items)),
    ...checkReferences(lines, captions),
  ];
}

/** Where captions are counted within chapters, like "Figure 3-1", a chapter may have none. So each is checked alone. */
function chaptersOf(captions: Caption[]): Caption[][] {
  const chapters = groupBy(captions, ({ number }) => number.slice(0, -1).join());
  return [...chapters.values()].map((chapter) =>
    chapter.map((caption) => ({ ...caption, number: caption.number.slice(-1) })),
  );
}

function checkReferences(lines: Line[], captions: Caption[]): RuleFinding[] {
  const existing = new Set(captions.map(({ kind, number }) => kind + number.join()));
  return lines.flatMap(({ text, location }) =>
    Array.from(text.matchAll(REFERENCE))
      .filter(
        ({ 0: name, index }) =>
          !OF_ANOTHER_TEXT.test(text.slice(index + name.length, index + name.length + 20)),
      )
      .filter(([, word = '', first = '', second]) =>
        [first, ...(second && PLURAL.test(word) ? [second] : [])].some(
          (number) => !existing.has(kindOf(word) + parseNumbering(number).join()),
        ),
      )
      .map(
        ([name]) =>
          ({ type: 'figureNumber', rule: 'noTarget', details: { name }, location, quote: name }) as const,
      ),
  );
}
