import type { LanguagePair } from '@folio/contract/text/languages';
import { haveSameFigures, keepsMonths } from '@folio/contract/text/numbers';

/** Signs that a translation may bring in for a word, as "§ 4" for "Section 4", if the source matches. */
const SIGNS_FOR_WORDS: [sign: string, source: RegExp][] = [
  ['§', /\d/],
  ['%', /cent|zent/i],
  ['€', /euro/i],
  ['$', /dollar/i],
];

/** A German "Billion" is a thousand English ones. */
const SCALES: Partial<Record<string, RegExp>>[] = [
  { en: /million/i, de: /million|\bmio\b/i },
  { en: /billion/i, de: /milliard|\bmrd\b/i },
  { en: /trillion/i, de: /billion/i },
];

/** A pack that has lost its way repeats itself until it is stopped. */
const MAX_GROWTH = 3;
const SHORT_TEXT_BYTES = 20;

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** Whether a translation may go out: it has words, and the very figures and months of its source. */
export function isFaithful(source: string, translation: string, languages: LanguagePair): boolean {
  const withoutNewSigns = SIGNS_FOR_WORDS.filter(
    ([sign, word]) => !source.includes(sign) && word.test(source),
  ).reduce((text, [sign]) => text.replaceAll(sign, ' '), translation);
  return (
    /\p{L}/u.test(translation) &&
    byteLength(translation) <= MAX_GROWTH * byteLength(source) + SHORT_TEXT_BYTES &&
    haveSameFigures(source, withoutNewSigns) &&
    keepsScales(source, translation, languages) &&
    keepsMonths(
      { text: source, language: languages.source },
      { text: translation, language: languages.target },
    )
  );
}

function keepsScales(source: string, translation: string, languages: LanguagePair): boolean {
  return SCALES.filter((scale) => scale[languages.source]?.test(source)).every(
    (scale) => scale[languages.target]?.test(translation) ?? true,
  );
}
