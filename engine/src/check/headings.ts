import type { RuleFinding } from '@folio/contract/engine/check';
import { groupBy } from '../group-by';
import type { Line } from './line';
import { checkSequence, parseNumbering, type Numbered } from './sequence';

const PART_WORD = String.raw`§|[Ss]ection|[Cc]hapter|[Cc]lause|[Aa]rticle|Abschnitt|Kapitel|Artikel|Ziffer`;
const NUMBER = String.raw`\d{1,2}(?:\.\d{1,2})*`;
const LEADING_NUMBER = new RegExp(String.raw`^(?:(${PART_WORD})\s*)?(${NUMBER})(?=[.:)]?(?:\s|$))`, 'i');
const REFERENCE = new RegExp(
  String.raw`(?<![\p{L}§]|Arti(?:cle|kel)\s\w{1,5},\s)(${PART_WORD})\s*(${NUMBER})(?![\p{L}\d-]|\.\d)`,
  'gu',
);

/** What follows a reference to a law or another document, like " Abs. 2 BGB" or " of the Data Protection Act". */
const OF_ANOTHER_TEXT =
  /^(?:\s*(?:\(\w+\)|[\d.,–]|Abs\.|Absatz|Satz|S\.|Nr\.|ff?\.|and|und|or|oder|to|bis))*\s*(?:\p{Lu}\p{L}*\p{Lu}|\p{L}+(?:gesetz|ordnung)|(?:of|in|des|der)\s+(?!this|these|diese|Vertrag))/u;

const LONGEST_HEADING = 90;

function numberedAs(line: Line): (Numbered & { word: string }) | undefined {
  const [name, word = '', number] = LEADING_NUMBER.exec(line.shown) ?? [];
  return name && number
    ? { line, name, word: word.toLowerCase(), number: parseNumbering(number) }
    : undefined;
}

/** People often type a heading as a short line of ordinary text. A list's items stand next to each other, though. */
function looksLikeHeading(
  { line, name, word }: Numbered & { word: string },
  neighbours: (Line | undefined)[],
): boolean {
  const title = line.shown.slice(name.length).replace(/^[.:)\s–-]+/, '');
  const isShortTitle = title.length < LONGEST_HEADING && !/^[^\p{Lu}]|[.,;:!?]$/u.test(title);
  if (line.cell || line.role !== 'body' || !isShortTitle) return false;
  const depthOf = (other?: Line): number | undefined => other && numberedAs(other)?.number.length;
  return word !== '' || (title !== '' && neighbours.every((other) => depthOf(other) !== depthOf(line)));
}

export function checkHeadings(lines: Line[]): RuleFinding[] {
  const numbered = lines.flatMap((line, index) => {
    const item = numberedAs(line);
    return item ? [{ ...item, isTyped: looksLikeHeading(item, [lines[index - 1], lines[index + 1]]) }] : [];
  });
  const hasHeadingStyles = lines.filter(({ role }) => role === 'heading').length > 1;
  const isHeading = ({ line, isTyped, word }: (typeof numbered)[number]): boolean =>
    line.role === 'heading' || (isTyped && (word !== '' || !hasHeadingStyles));

  const headings = numbered.filter(isHeading);
  const sequenceFindings = [...groupBy(headings, ({ word }) => word)].flatMap(([word, series]) => {
    // A heading may have lost its style, and a contract numbers its clauses in the same count as its headings.
    const others = numbered.filter(
      (item) => !isHeading(item) && item.word === word && (item.isTyped || item.number.length > 1),
    );
    const otherNumbers = new Set(others.map(({ number }) => number.join('.')));
    return checkSequence('headingNumber', series, (number) => otherNumbers.has(number));
  });
  return headings.length < 2 ? [] : [...sequenceFindings, ...checkReferences(lines, headings, numbered)];
}

function checkReferences(
  lines: Line[],
  headings: (Numbered & { word: string })[],
  numbered: Numbered[],
): RuleFinding[] {
  const targets = [...headings, ...numbered.filter(({ number }) => number.length > 1)];
  const existing = new Set(
    targets.flatMap(({ number }) => number.map((_, level) => number.slice(0, level + 1).join())),
  );
  const words = new Set(headings.map(({ word }) => word));
  // Paragraphs and articles are a law's, unless the document has its own.
  const isOwn = (word: string): boolean => words.has(word) || (words.has('') && !/^(?:§|arti)/.test(word));

  return lines.flatMap(({ text, location }) =>
    Array.from(text.matchAll(REFERENCE))
      .filter(
        ([, word = '', number = '']) =>
          isOwn(word.toLowerCase()) && !existing.has(parseNumbering(number).join()),
      )
      .filter(
        ({ 0: name, index }) =>
          !OF_ANOTHER_TEXT.test(text.slice(index + name.length, index + name.length + 80)),
      )
      .map(
        ([name]) =>
          ({ type: 'headingNumber', rule: 'noTarget', details: { name }, location, quote: name }) as const,
      ),
  );
}
