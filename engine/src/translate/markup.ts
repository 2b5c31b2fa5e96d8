import type { Span } from '@folio/contract/engine/paragraphs';
import { escapeMarkup, TAG, unescapeMarkup } from '@folio/contract/relay/markup';
import { hiddenIn, type Hidden, type Protection } from './protect';
import { joined, sliced, spansOf, styled, type StyledText } from './styled-text';

/** A sentence on its way through a translator. */
export interface MarkedUp {
  markup: string;
  /** Gives the translation its looks and its hidden parts back, or nothing if one of those is lost or doubled. */
  restore: (translation: string) => StyledText | undefined;
}

const PLAIN: Span = { text: '', style: 0 };
const STYLE_TAG = /^<(\/?)s(\d+)>$/;
/** Packs garble words in capitals. One or two among small letters are mostly names. */
const WORDS_IN_CAPITALS = /(?<!\p{L})\p{Lu}{2,}(?:[ ,"“”]+\p{Lu}+(?![\p{L}\d])){2,}/gu;

export function markUp(sentence: StyledText, protection: Protection, language = 'en'): MarkedUp {
  const hidden = hiddenIn(sentence, protection, language);
  const spans = spansOf(withStandIns(withWholeWords(sentence), hidden));
  const looks = looksOf(spans);
  const isForAPack = protection !== 'tags';
  const isInCapitals = isForAPack && !/[\p{Ll}\p{Lo}]/u.test(sentence.text);

  const markup = spans
    .map(({ text, style, locked }, index) => {
      if (locked) return text;
      const words = escapeMarkup(
        isForAPack ? inSmallLetters(withPlainPunctuation(text), isInCapitals, index === 0) : text,
      );
      const number = looks.findIndex((look) => look.style === style);
      return number > 0 ? `<s${number}>${words}</s${number}>` : words;
    })
    .join('')
    .replace(/[\u00ad\u200b]/g, '')
    .replace(/\s+/g, ' ');

  const restore: MarkedUp['restore'] = (translation) => {
    const waiting = new Map(hidden.map((part) => [part.standIn, part]));
    const parts: StyledText[] = [];
    let look = looks[0] ?? PLAIN;
    for (const token of tokensOf(withMarksClinging(translation.trim(), sentence, hidden), hidden)) {
      const part = waiting.get(token);
      const [, isClosing, number] = STYLE_TAG.exec(token) ?? [];
      if (part) parts.push(sliced(sentence, part.start, part.end));
      else if (hidden.some(({ standIn }) => standIn === token)) return undefined;
      else if (number) look = looks[isClosing ? 0 : Number(number)] ?? look;
      else parts.push(styled(wordsOf(token, isInCapitals), look));
      waiting.delete(token);
    }
    return waiting.size === 0 ? joined(parts) : undefined;
  };
  return { markup, restore };
}

/** A tag inside a word would have its halves translated one by one. */
function withWholeWords({ text, origins }: StyledText): StyledText {
  const whole = [...origins];
  for (const { 0: word, index } of text.matchAll(/\p{L}+(?:['’]\p{L}+)?/gu))
    whole.fill(origins[index + Math.floor(word.length / 2)] ?? PLAIN, index, index + word.length);
  return { text, origins: whole };
}

function withStandIns(sentence: StyledText, hidden: Hidden[]): StyledText {
  const parts = hidden.flatMap(({ start, standIn }, index) => {
    const origin = sentence.origins.findLast((span, at) => at <= start && !span.locked) ?? PLAIN;
    return [
      sliced(sentence, hidden[index - 1]?.end ?? 0, start),
      isTag(standIn) ? styled(' ', { ...origin, text: standIn, locked: true }) : styled(standIn, origin),
    ];
  });
  return joined([...parts, sliced(sentence, hidden.at(-1)?.end ?? 0)]);
}

const isTag = (standIn: string): boolean => standIn.startsWith('<');

/** One span for each style. The style with the most text comes first, and needs no tag. */
function looksOf(spans: Span[]): Span[] {
  const texts = new Map<number, string>();
  for (const { style, text, locked } of spans) if (!locked) texts.set(style, (texts.get(style) ?? '') + text);
  return Array.from(texts, ([style, text]) => ({ style, text }))
    .filter(({ text }) => text.trim() !== '')
    .sort((a, b) => b.text.length - a.text.length);
}

/** Older packs know only a typewriter's marks, and drop the others. */
function withPlainPunctuation(text: string): string {
  return text.replace(/[–—]/g, ' - ').replace(/[‘’]/g, "'").replace(/[“”„]/g, '"');
}

function inSmallLetters(text: string, isInCapitals: boolean, startsSentence: boolean): string {
  return text.replace(isInCapitals ? /\p{Lu}+(?!\d)/gu : WORDS_IN_CAPITALS, (words, index: number) =>
    startsSentence && index === 0 ? words.charAt(0) + words.slice(1).toLowerCase() : words.toLowerCase(),
  );
}

/** Bergamot puts a tag in front of the next word, also one that followed its word without a space. */
function withMarksClinging(translation: string, sentence: StyledText, hidden: Hidden[]): string {
  return hidden
    .filter(({ standIn, start }) => isTag(standIn) && /[\p{L}.,;]/u.test(sentence.text.charAt(start - 1)))
    .reduce(
      (text, { standIn }) => text.replace(new RegExp(` ${standIn}(?=[\\p{L}<])`, 'u'), `${standIn} `),
      translation,
    );
}

/** Tags, stand-ins, and the text between them. */
function tokensOf(markup: string, hidden: Hidden[]): string[] {
  const standIns = hidden
    .filter(({ standIn }) => !isTag(standIn))
    .map(({ standIn }) => `(?<!\\d)${standIn.replaceAll('.', '\\.')}(?!\\d)`);
  return markup.split(new RegExp(`(${[TAG.source, ...standIns].join('|')})`));
}

function wordsOf(markup: string, isInCapitals: boolean): string {
  const words = unescapeMarkup(markup.replace(TAG, ''));
  return isInCapitals ? words.toUpperCase() : words;
}
