import { keepsNumbers, type Wording } from '../numbers/compare';

/** Signs that a translation may bring in for a word, as "§ 4" for "Section 4", if the source matches. */
const SIGNS_FOR_WORDS: [sign: string, source: RegExp][] = [
  ['§', /\d/],
  ['%', /cent|zent/i],
  ['€', /euro/i],
  ['$', /dollar/i],
];

/** A pack that has lost its way repeats itself until it is stopped. */
const MAX_GROWTH = 3;
const SHORT_TEXT_BYTES = 20;

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** Whether a translation may go out: it has words, and the very numbers of its source. */
export function isFaithful(source: Wording, translation: Wording): boolean {
  const withoutNewSigns = SIGNS_FOR_WORDS.filter(
    ([sign, word]) => !source.text.includes(sign) && word.test(source.text),
  ).reduce((text, [sign]) => text.replaceAll(sign, ' '), translation.text);
  return (
    /\p{L}/u.test(translation.text) &&
    byteLength(translation.text) <= MAX_GROWTH * byteLength(source.text) + SHORT_TEXT_BYTES &&
    keepsNumbers(source, { ...translation, text: withoutNewSigns })
  );
}
