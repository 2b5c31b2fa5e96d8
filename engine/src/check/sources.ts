import type { RuleFinding } from '@folio/contract/engine/check';
import { foldForSearch } from '@folio/contract/text/find';
import type { Line } from './line';

const LIST_TITLE =
  /^[\dIVX.\s]*(?:(?:list of )?references|sources|bibliography|works cited|literature?(?:verzeichnis)?|quellen(?:verzeichnis|angaben)?|bibliografie):?$/i;

/** Like "[3]", "[1, 4–6]" or "[2, p. 14]", and not the index in "a[3]" or "state[748]". */
const BY_NUMBER =
  /(?<!\b\p{L})(?!(?<=\p{L})\[\d{3})\[([1-9]\d{0,2}(?:\s*[,;–-]\s*\d{1,3})*)(?:,\s*(?:pp?|S)\.[^\]]{0,20})?\]/gu;
/** Some journals cite as "(3)". That can be a clause or an equation too, so it is never a fault itself. */
const MAYBE_BY_NUMBER = /\((\d{1,3}(?:\s*[,;–-]\s*\d{1,3})*)\)/g;
const YEAR = String.raw`(?:19|20)\d\d`;
const NAME = String.raw`\p{Lu}[\p{L}'’-]{1,40}`;
const AUTHORS = String.raw`(${NAME})(?:\s(?:et al\.?|u\.\s?a\.)|(?:\s?(?:,|,?\s(?:and|und|&)|/)\s?${NAME}){1,5})?`;
/** Like "Müller (2020)", or "Smith et al., 2019" within brackets. */
const BY_AUTHOR = new RegExp(
  String.raw`(?<!\p{L})${AUTHORS}\s\((${YEAR})[a-z]?(?:\)|(?=[,:](?! cited| zit)))|(?<=[(;]\s?(?:vgl\. |see |cf\. )?)${AUTHORS},?\s(${YEAR})[a-z]?(?=[),;:])`,
  'gu',
);
const MONTH_OR_STATUS =
  /^(?:Jan|Feb|M[aä]r[cz]|Apr|Ma[iy]$|Ju[nl][eiy]$|August$|Sept|O[ck]t|Novem|De[cz]em|Stand$)/;

const SIGN_OF_A_SOURCE = new RegExp(String.raw`\b${YEAR}|https?:|www\.|^\[\d+\]`);
const MOST_LINES_WITHOUT_A_SIGN = 5;
const QUOTED_CHARACTERS = 60;
const FEW_CITATIONS = 3;
const MOST_CHARACTERS_TO_THE_YEAR = 40;

interface Citation {
  line: Line;
  quote: string;
  /** For each source that it cites, a way to recognise that source's entry. */
  wanted: ((entry: Entry) => boolean)[];
}

interface Entry {
  line: Line;
  number?: number;
  folded: string;
}

/** A list of sources runs from its title for as long as years or addresses keep turning up. */
function entriesIn(lines: Line[]): Entry[] {
  let linesLeft = 0;
  return lines.flatMap((line) => {
    const isTitle = !line.cell && LIST_TITLE.test(line.text);
    const isInList = linesLeft-- > 0;
    if (isTitle || (isInList && SIGN_OF_A_SOURCE.test(line.shown))) linesLeft = MOST_LINES_WITHOUT_A_SIGN;
    if (isTitle || !isInList || line.role === 'note') return [];
    const number = /^\[?(\d{1,3})[\].)]?\s/.exec(line.shown)?.[1];
    return [{ line, number: number ? Number(number) : undefined, folded: foldForSearch(line.text) }];
  });
}

function numbersIn(list: string): number[] {
  return list.split(/[,;]/).flatMap((range) => {
    const [from = 0, to = from] = range.split(/[–-]/).map(Number);
    return Array.from({ length: to - from + 1 }, (_, index) => from + index);
  });
}

function citationsByNumber(line: Line, pattern: RegExp): Citation[] {
  return Array.from(line.text.matchAll(pattern), ([quote, list = '']) => ({
    line,
    quote,
    // In a PDF, several entries can run together as one paragraph.
    wanted: numbersIn(list).map(
      (number) => (entry: Entry) => entry.number === number || entry.folded.includes(`[${number}]`),
    ),
  }));
}

function citationsByAuthor(line: Line): Citation[] {
  return Array.from(line.text.matchAll(BY_AUTHOR)).flatMap(([quote, ...groups]) => {
    const [author = '', year = ''] = groups.filter(Boolean);
    // In "However, Muster and Probe (2020)" the first name is no author's.
    const names = Array.from(quote.matchAll(new RegExp(NAME, 'gu')), ([name]) =>
      foldForSearch(name.replace(/['’]s$/, '')),
    );
    const wanted = [
      ({ folded }: Entry) => folded.includes(year) && names.some((name) => folded.includes(name)),
    ];
    return MONTH_OR_STATUS.test(author) ? [] : [{ line, quote, wanted }];
  });
}

/** Whether a source's first author stands shortly before its year, in whatever style of citing. */
function isNamedIn(foldedText: string, { folded }: Entry): boolean {
  const [author, year] = [/\p{L}{2,}/u.exec(folded)?.[0], new RegExp(YEAR).exec(folded)?.[0]];
  if (!author || !year) return false;
  const afterEachMention = foldedText.split(author).slice(1);
  return afterEachMention.some((rest) => rest.slice(0, MOST_CHARACTERS_TO_THE_YEAR).includes(year));
}

/** Citations that the list of sources lacks, and sources that nothing cites. */
export function checkSources(lines: Line[]): RuleFinding[] {
  const entries = entriesIn(lines);
  const listed = new Set(entries.map(({ line }) => line));
  const text = lines.filter((line) => !listed.has(line));
  const isNumbered = entries.some(({ number }) => number === 1);
  // With no list, brackets may be the marks of notes, and a name with a year may be anything.
  if (entries.length === 0 && lines.some(({ shown }) => /^\[\d+\]/.test(shown))) return [];
  const citations = text.flatMap((line) =>
    isNumbered || entries.length === 0 ? citationsByNumber(line, BY_NUMBER) : citationsByAuthor(line),
  );
  const possible = text.flatMap((line) => citationsByNumber(line, MAYBE_BY_NUMBER));
  const wanted = [...citations, ...possible].flatMap((citation) => citation.wanted);

  const missing = citations.filter((citation) => citation.wanted.some((fits) => !entries.some(fits)));
  // A list that is missing or can't be read is one fault, however much is cited.
  const isListMissing =
    entries.length === 0 || missing.length > Math.max(FEW_CITATIONS, citations.length / 2);
  const unsourced = isListMissing ? missing.slice(0, 1) : missing;
  const sources = entries.filter((entry) =>
    isNumbered ? entry.number !== undefined : new RegExp(YEAR).test(entry.folded),
  );
  const foldedText =
    isNumbered || sources.length === 0 ? '' : foldForSearch(text.map((line) => line.text).join(' '));
  const uncited = sources.filter(
    (entry) => !wanted.some((fits) => fits(entry)) && !isNamedIn(foldedText, entry),
  );
  // A list of which little is cited is further reading, or is cited in a way that we don't read.
  const neverCited = uncited.length <= sources.length / 2 ? uncited : [];

  const finding = (rule: RuleFinding['rule'], { location }: Line, quote: string): RuleFinding => ({
    type: 'source',
    rule,
    details: { name: quote },
    location,
    quote,
  });
  return [
    ...unsourced.map(({ line, quote }) => finding('noSource', line, quote)),
    ...neverCited.map(({ line }) => finding('neverCited', line, line.text.slice(0, QUOTED_CHARACTERS))),
  ];
}
