// A formula as users type it, like =SUMME(A1;1,5), and as the file holds it: SUM(A1,1.5).
import { isRange, tokenize, tokenTypes, type Token } from '@borgar/fx/xlsx';
import { FUNCTION_NAMES } from '@folio/contract/engine/sheet-functions';
import { withoutFilePrefixes } from '../formulas/program';
import { ownText, splitPrefix } from '../formulas/references';
import type { Formula } from '../model/cell';
import { GERMAN_ERRORS, isGerman, localeData, type Conventions } from './locale';

type Words = Map<string, string>;

const GERMAN_FUNCTIONS: Words = new Map(FUNCTION_NAMES.map(({ en, de }) => [en, de]));
const ENGLISH_FUNCTIONS: Words = new Map(FUNCTION_NAMES.map(({ en, de }) => [de, en]));
const SECTIONS = {
  '#All': '#Alle',
  '#Data': '#Daten',
  '#Headers': '#Kopfzeilen',
  '#Totals': '#Ergebnisse',
  '#This Row': '#Diese Zeile',
};

/** Phone keyboards offer these signs, which a file would take as letters of a name. */
const PLAIN_OPERATORS: Record<string, string> = {
  '×': '*',
  '÷': '/',
  '−': '-',
  '–': '-',
  '≥': '>=',
  '≤': '<=',
  '≠': '<>',
};

/** Text, a quoted sheet name, or the innermost brackets of a table reference. */
const QUOTED = /("[^"]*"?|'(?:[^']|'')*'(?=!)|\[(?:'.|[^[\]])*\])/;

/** A number with dots between its thousands. Text, names and arrays, where a dot means something else, are passed over. */
const GROUPED_NUMBER =
  /"[^"]*"|'[^']*'!|\[[^\]]*\]|\{[^}]*\}|(?<![\p{L}\d$_.,])([1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?)(?![\p{L}\d.])/gu;

/** What stands between a function's arguments. */
export function listSeparator({ locale }: Conventions): string {
  return localeData(locale).decimal === ',' ? ';' : ',';
}

function outsideQuotes(text: string, change: (plain: string) => string): string {
  return text
    .split(QUOTED)
    .map((part, index) => (index % 2 === 0 ? change(part) : part))
    .join('');
}

/** Where the decimal sign is a comma, a formula's 1.19 is taken as 1,19. So 1.200 could mean 1,2 as well as 1200. */
export function ambiguousNumberIn(typed: string, conventions: Conventions): string | undefined {
  if (!typed.startsWith('=') || listSeparator(conventions) === ',') return undefined;
  return Array.from(withStraightQuotes(typed).matchAll(GROUPED_NUMBER), ([, number = '']) => number).find(
    (number) => /^\d+\.\d+$/.test(number),
  );
}

/** With "=", in the user's language and separators. */
export function typedFormula(formula: Formula, conventions: Conventions): string {
  const usesComma = listSeparator(conventions) === ';';
  const plain = ownText(formula).replace(/_xlfn\.ANCHORARRAY\(([^()"]+)\)/g, '$1#');
  let isInArray = false;
  const spelled = tokenize(plain).map((token) => {
    const { type, value } = token;
    if (value === '{' || value === '}') isInArray = value === '{';
    if (usesComma && type === tokenTypes.NUMBER) return value.replace('.', ',');
    if (usesComma && value === ',') return isInArray ? '.' : ';';
    const word = isGerman(conventions) ? inGerman(token) : withoutFilePrefixes(value);
    return usesComma && type === tokenTypes.REF_STRUCT
      ? outsideQuotes(word, (part) => part.replaceAll(',', ';'))
      : word;
  });
  return `=${spelled.join('')}`;
}

function inGerman({ type, value }: Token): string {
  const word = withoutFilePrefixes(value);
  if (type === tokenTypes.FUNCTION || type === tokenTypes.BOOLEAN)
    return GERMAN_FUNCTIONS.get(word.toUpperCase()) ?? word;
  if (type === tokenTypes.ERROR) return GERMAN_ERRORS[word] ?? word;
  if (type !== tokenTypes.REF_STRUCT) return word;
  return Object.entries(SECTIONS).reduce((text, [en, de]) => text.replace(`[${en}]`, `[${de}]`), word);
}

/** The tokens of what was typed after "=", in English and with the file's separators. */
export function englishTokens(typed: string, conventions: Conventions): Token[] {
  const straight = withPlainOperators(withStraightQuotes(typed.trim()));
  const separated = listSeparator(conventions) === ';' ? withEnglishSeparators(straight) : straight;
  const tokens = tokenize(isGerman(conventions) ? withEnglishMarks(separated) : separated);
  return tokens.map((token, index) => {
    const [prefix, cells] = splitPrefix(token.value);
    const english = isGerman(conventions) ? ENGLISH_FUNCTIONS.get(token.value.toUpperCase()) : undefined;
    const isCall = tokens[index + 1]?.value === '(';
    if (english && isCall) return { type: tokenTypes.FUNCTION, value: english };
    if (english === 'TRUE' || english === 'FALSE') return { type: tokenTypes.BOOLEAN, value: english };
    return isRange(token) ? { ...token, value: prefix + cells.toUpperCase() } : token;
  });
}

/** Phone keyboards curl quotes as they are typed. Inside straight quotes they are text. */
function withStraightQuotes(text: string): string {
  return outsideQuotes(text, (part) => part.replace(/[“”„]/g, '"').replace(/[‘’‚]([^‘’‚"]+)[‘’]!/g, "'$1'!"));
}

function withPlainOperators(text: string): string {
  return outsideQuotes(text, (part) => Array.from(part, (sign) => PLAIN_OPERATORS[sign] ?? sign).join(''));
}

function withEnglishSeparators(text: string): string {
  const ungrouped = text.replace(
    GROUPED_NUMBER,
    (part, number?: string) => number?.replaceAll('.', '') ?? part,
  );
  let isInArray = false;
  return outsideQuotes(ungrouped, (part) =>
    // A comma after a cell, as in SUM(A1,2), can only be meant to separate.
    part.replace(/[{};.]|(?<![\p{L}$_]\d*),(?=\d)/gu, (sign) => {
      if (sign === '{' || sign === '}') isInArray = sign === '{';
      if (sign === ',') return '.';
      return sign === (isInArray ? '.' : ';') ? ',' : sign;
    }),
  );
}

function withEnglishMarks(text: string): string {
  const replaced = (part: string, words: Record<string, string>, spell: (word: string) => string): string =>
    Object.entries(words).reduce((result, [en, de]) => result.replaceAll(spell(de), spell(en)), part);
  const withSections = replaced(text, SECTIONS, (word) => `[${word}]`);
  const names = (part: string): string =>
    part.replace(/[\p{L}\d.]+(?=\()/gu, (name) =>
      /[^\w.]/.test(name) ? (ENGLISH_FUNCTIONS.get(name.toUpperCase()) ?? name) : name,
    );
  return outsideQuotes(withSections, (part) => names(replaced(part, GERMAN_ERRORS, String)));
}
