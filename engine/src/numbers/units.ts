import { CURRENCIES } from './figures';
import { numberFormat, wordsFromIntl } from './words';

/** Symbols that are the same wherever the Latin script is used, with their names in `Intl` where it has one. */
const SYMBOLS: Record<string, string> = {
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  t: 'tonne',
  mm: 'millimeter',
  cm: 'centimeter',
  m: 'meter',
  km: 'kilometer',
  ml: 'milliliter',
  l: 'liter',
  kW: 'kilowatt',
  MW: 'megawatt',
  kWh: 'kilowatt-hour',
  MWh: 'megawatt-hour',
  MB: 'megabyte',
  GB: 'gigabyte',
  TB: 'terabyte',
};

export const LEADING_UNIT_SYMBOL = new RegExp(
  `^[ \u00a0\u202f]?(?:${Object.keys(SYMBOLS).join('|')})(?![\\p{L}\\p{N}'’])`,
  'u',
);

/** Their short forms, "in" and "st", mostly mean something else. */
const ONLY_IN_FULL = ['inch', 'stone'];
/** As in "Tage" and "Tagen". */
const LONGEST_ENDING = 2;
const SHORTEST_STEM = 4;

/** The units and currencies that a word of one language can mean. "Pound" means two. */
export class UnitWords {
  private readonly meanings = new Map<string, string[]>([['%', ['percent']]]);

  constructor(language: string) {
    for (const [symbol, unit] of Object.entries(SYMBOLS)) this.learn([symbol.toLowerCase()], unit);
    for (const unit of Intl.supportedValuesOf('unit')) {
      const wordsIn = (unitDisplay: 'long' | 'short'): string[] =>
        wordsFromIntl(numberFormat(language, { style: 'unit', unit, unitDisplay }), 'unit');
      const names = [...wordsIn('long'), ...(ONLY_IN_FULL.includes(unit) ? [] : wordsIn('short'))];
      this.learn(
        names.flatMap((name) => /^\p{L}+/u.exec(name) ?? []),
        unit,
      );
    }
    for (const currency of CURRENCIES) {
      const wordsIn = (currencyDisplay: 'name' | 'narrowSymbol'): string[] =>
        wordsFromIntl(numberFormat(language, { style: 'currency', currency, currencyDisplay }), 'currency');
      const wordsOfName = wordsIn('name').flatMap((name) => name.match(/\p{L}{4,}|^us\b/gu) ?? []);
      this.learn([currency.toLowerCase(), ...wordsIn('narrowSymbol'), ...wordsOfName], currency);
    }
  }

  /** `word` is folded. */
  meaningsOf(word: string): string[] {
    const shortest = Math.min(word.length, Math.max(SHORTEST_STEM, word.length - LONGEST_ENDING));
    const meanings: string[] = [];
    for (let length = word.length; length >= shortest; length--)
      meanings.push(...(this.meanings.get(word.slice(0, length)) ?? []));
    return meanings;
  }

  private learn(words: string[], unit: string): void {
    for (const word of new Set(words)) this.meanings.set(word, [...(this.meanings.get(word) ?? []), unit]);
  }
}
