import { folded, numberFormat, wordsFromIntl } from './words';
import type { Spell } from './spellers';

/** Chinese and Japanese count in ten thousands. */
const SCALES = [1e3, 1e4, 1e6, 1e8, 1e9, 1e12];
/** A shorter one, like "M", could as well be a unit. */
const SHORTEST_ABBREVIATION = 3;

/** The languages that spell a number the same way wherever it stands, with the words that no library lists. */
const FURTHER_WORDS: Partial<Record<string, { one: string[]; scales: Record<string, number> }>> = {
  en: { one: ['a', 'an'], scales: { hundred: 100, millions: 1e6, billions: 1e9, trillions: 1e12 } },
  de: { one: ['ein', 'eine', 'einem', 'einen', 'einer', 'eines'], scales: { hundert: 100 } },
};
const LEADING_AND = /^(?:and|und) ?/;

/** Reads the numbers that one language writes in words. They come folded, with spaces for hyphens. */
export class NumberWords {
  /** Other languages inflect their numbers, and only the basic forms are known. */
  readonly knowsEveryForm: boolean;
  private readonly belowThousand = new Map<string, number>();
  private readonly singleWords: Set<string>;
  /** The largest first. */
  private readonly scales: [word: string, scale: number][];

  constructor(
    language: string,
    private readonly spell: Spell | undefined,
  ) {
    const further = FURTHER_WORDS[language];
    this.knowsEveryForm = further !== undefined;
    for (let value = 1; spell && value < 1000; value++)
      this.belowThousand.set(folded(spell(value)).replaceAll('-', ' '), value);
    for (const word of further?.one ?? []) this.belowThousand.set(word, 1);
    this.singleWords = new Set([...this.belowThousand.keys()].flatMap((words) => words.split(' ')));

    const scales = [...scaleWordsOf(language), ...Object.entries(further?.scales ?? {})];
    this.scales = scales.sort(([a, scaleOfA], [b, scaleOfB]) => scaleOfB - scaleOfA || b.length - a.length);
  }

  /** The number that these words are, all of them together. */
  valueOf(words: string, scalesBelow = Infinity): number | undefined {
    const small = this.belowThousand.get(words);
    const [word, scale] =
      this.scales.find(([each, size]) => size < scalesBelow && words.includes(each)) ?? [];
    if (small !== undefined || word === undefined || scale === undefined) return small;

    const at = words.indexOf(word);
    const before = words.slice(0, at).trim();
    const after = words.slice(at + word.length).trim();
    const times = before === '' ? 1 : this.valueOf(before, scale);
    const rest = after === '' ? 0 : this.valueOf(after.replace(LEADING_AND, ''), scale);
    return times === undefined || rest === undefined || rest >= scale ? undefined : times * scale + rest;
  }

  /** The number that a word begins with: 3 for "dreitägig", and 13 for "dreizehntägig". */
  leadingValueOf(word: string): number | undefined {
    for (let length = word.length; length > 0; length--) {
      const value = this.valueOf(word.slice(0, length));
      if (value !== undefined) return value;
    }
    return undefined;
  }

  mayBePartOfNumber(word: string): boolean {
    return this.singleWords.has(word) || this.valueOf(word) !== undefined;
  }

  isScale(word: string): boolean {
    return this.scales.some(([each]) => each === word);
  }

  /** Of a number in several words, one may be inflected. The others would then pass for another number. */
  mayBeReadInPart(value: number): boolean {
    return !this.knowsEveryForm && (!this.spell || /[ -]/.test(this.spell(value)));
  }
}

/** Words like "million" and "Mrd". */
function scaleWordsOf(language: string): Map<string, number> {
  const long = numberFormat(language, { notation: 'compact', compactDisplay: 'long' });
  const short = numberFormat(language, { notation: 'compact', compactDisplay: 'short' });
  const scales = new Map<string, number>();
  for (const scale of SCALES) {
    const abbreviations = wordsFromIntl(short, 'compact', scale)
      .map((word) => word.replace('.', ''))
      .filter((word) => word.length >= SHORTEST_ABBREVIATION);
    for (const word of [...wordsFromIntl(long, 'compact', scale), ...abbreviations])
      if (!scales.has(word)) scales.set(word, scale);
  }
  return scales;
}
