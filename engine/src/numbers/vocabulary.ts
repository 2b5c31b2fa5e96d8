import { MonthWords } from './months';
import { NumberWords } from './number-words';
import { spellerOf } from './spellers';
import { UnitWords } from './units';

/** How one language words numbers, units and months. */
export interface Vocabulary {
  numbers: NumberWords;
  units: UnitWords;
  months: MonthWords;
  /** Whether it says "of €20, €5" for "€5 of €20". */
  putsDetailsFirst: boolean;
}

const DETAILS_FIRST = ['az', 'et', 'fi', 'hu', 'ja', 'tr', 'zh'];

const vocabularies = new Map<string, Vocabulary>();

/** `language` is a BCP 47 tag without a region. */
export async function vocabularyOf(language: string): Promise<Vocabulary> {
  const spell = await spellerOf(language);
  const vocabulary = vocabularies.get(language) ?? {
    numbers: new NumberWords(language, spell),
    units: new UnitWords(language),
    months: new MonthWords(language),
    putsDetailsFirst: DETAILS_FIRST.includes(language),
  };
  vocabularies.set(language, vocabulary);
  return vocabulary;
}
