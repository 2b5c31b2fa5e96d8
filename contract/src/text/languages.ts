/** By BCP 47 tag, with the ISO 639-3 code. Mozilla has packs both ways, and our text fonts have their letters. */
const BOTH_WAYS = {
  af: 'afr',
  az: 'azj',
  be: 'bel',
  bg: 'bul',
  bs: 'bos',
  ca: 'cat',
  cs: 'ces',
  da: 'dan',
  de: 'deu',
  el: 'ell',
  en: 'eng',
  es: 'spa',
  et: 'ekk',
  fi: 'fin',
  fr: 'fra',
  hr: 'hrv',
  hu: 'hun',
  id: 'ind',
  it: 'ita',
  lt: 'lit',
  lv: 'lvs',
  ms: 'zlm',
  nb: 'nob',
  nl: 'nld',
  pl: 'pol',
  pt: 'por',
  ro: 'ron',
  ru: 'rus',
  sk: 'slk',
  sl: 'slv',
  sq: 'als',
  sr: 'srp',
  sv: 'swe',
  tr: 'tur',
  uk: 'ukr',
  vi: 'vie',
} as const;

/** Writing these takes a newer engine, or a document that is laid out from the right. */
const SOURCE_ONLY = { ar: 'arb', fa: 'pes', he: 'heb', ja: 'jpn', zh: 'cmn' } as const;

export const THREE_LETTER_CODES = { ...BOTH_WAYS, ...SOURCE_ONLY };

export type TargetLanguage = keyof typeof BOTH_WAYS;
export type SourceLanguage = keyof typeof THREE_LETTER_CODES;

export const TARGET_LANGUAGES = Object.keys(BOTH_WAYS) as TargetLanguage[];
export const SOURCE_LANGUAGES = Object.keys(THREE_LETTER_CODES) as SourceLanguage[];

export interface LanguagePair {
  source: string;
  target: string;
}

/** The packs that lead from one language to the other: one, or two that meet in English. */
export function packsFor<Pack extends LanguagePair>(
  { source, target }: LanguagePair,
  packs: Pack[],
): Pack[] | undefined {
  const find = (from: string, to: string): Pack | undefined =>
    packs.find((pack) => pack.source === from && pack.target === to);
  const [direct, intoEnglish, fromEnglish] = [find(source, target), find(source, 'en'), find('en', target)];
  if (direct) return [direct];
  return intoEnglish && fromEnglish && [intoEnglish, fromEnglish];
}
