import { around, widthOf, type Box } from './boxes';
import { isBullet, isFigure, isListMarker, isWrittenWithoutSpaces, WORD_GAP_EMS } from './letters';
import type { Rule, Word } from './model';
import { median, pairsOf, prevailing, runsOf } from './statistics';

/** Words that follow one another at no more than a space's distance: a line of a column, or of a cell. */
export interface Phrase extends Box {
  words: Word[];
  text: string;
  baseline: number;
  size: number;
  /** Its place in the order of drawing. */
  order: number;
}

/** The phrases on one baseline, from left to right. */
export interface Line extends Box {
  phrases: Phrase[];
  text: string;
  baseline: number;
  size: number;
}

const MAX_SPACE_EMS = 0.85;
/** Justified text stretches its spaces, and recognition gives the box of the ink alone. */
const MAX_STRETCHED_SPACE_EMS = 2;
const MAX_RECOGNIZED_SPACE_EMS = 1.2;
const SIZE_NOISE = 0.22;

function phraseOf(words: Word[], order: number): Phrase {
  const size = prevailing(words, ({ look }) => look.size) ?? 0;
  const baseline = median(words.filter(({ look }) => look.size === size).map((word) => word.baseline)) ?? 0;
  return { ...around(words), words, text: words.map(({ text }) => text).join(' '), baseline, size, order };
}

/** `words` share an angle. No phrase crosses one of the vertical `rules`. */
export function phrasesOf(words: Word[], rules: Rule[]): Phrase[] {
  const drawsSpaces = hasDrawnSpaces(words);
  const runs = runsOf(
    words,
    (word, last) => follows(last, word, drawsSpaces) && !isRuledOff(last, word, rules),
  );
  const usualSize = median(words.filter(({ look }) => look.isRecognized).map(({ look }) => look.size));
  return runs.map((run, order) => phraseOf(usualSize ? withSteadySize(run, usualSize) : run, order));
}

/** TeX draws no spaces. Where a file does, a gap without one lies between two cells, however narrow it is. */
function hasDrawnSpaces(words: Word[]): boolean {
  const close = pairsOf(words).filter(
    ([a, b]) => gapEms(a, b) > WORD_GAP_EMS && gapEms(a, b) < MAX_SPACE_EMS,
  );
  const unspaced = close.filter(([before, word]) => word.spacesBefore === 0 && !isFigure(before.text));
  const withinRuns = unspaced.filter(([, word]) => word.continuesRun);
  return withinRuns.length <= 0.2 * close.length && unspaced.length < 0.45 * words.length;
}

function gapEms(before: Word, word: Word): number {
  return (word.left - before.right) / Math.max(before.look.size, word.look.size);
}

function follows(before: Word, word: Word, drawsSpaces: boolean): boolean {
  const gap = gapEms(before, word);
  const size = Math.max(before.look.size, word.look.size);
  if (Math.abs(word.baseline - before.baseline) > 0.55 * size || gap < -0.6) return false;
  if (word.look.isRecognized) return gap < MAX_RECOGNIZED_SPACE_EMS;
  if (word.spacesBefore === 1 && word.continuesRun && !isFigure(word.text))
    return gap < MAX_STRETCHED_SPACE_EMS;
  const isNextCell =
    drawsSpaces && word.spacesBefore === 0 && !isWrittenWithoutSpaces(before.text + word.text);
  if (!isNextCell || word.continuesRun) return gap < MAX_SPACE_EMS;
  // Two words in one look that touch were drawn over one another, or they would be one word.
  return gap < WORD_GAP_EMS && before.look !== word.look;
}

function isRuledOff(before: Word, word: Word, rules: Rule[]): boolean {
  const y = word.baseline - word.look.size / 3;
  return rules.some(
    ({ left, top, bottom }) => left > before.right - 1 && left < word.left + 1 && top < y && bottom > y,
  );
}

/** Recognition gives every word a size of its own. */
function withSteadySize(words: [Word, ...Word[]], usualSize: number): Word[] {
  if (!words[0].look.isRecognized) return words;
  const size = median(words.map(({ look }) => look.size)) ?? usualSize;
  const look = { ...words[0].look, size: Math.abs(size / usualSize - 1) < SIZE_NOISE ? usualSize : size };
  return words.map((word) => ({ ...word, look, spacesBefore: isWrittenWithoutSpaces(word.text) ? 0 : 1 }));
}

/** From top to bottom. */
export function linesOf(phrases: Phrase[]): Line[] {
  const rows = runsOf(
    phrases.toSorted((a, b) => a.baseline - b.baseline),
    (phrase, _, [first = phrase]) =>
      phrase.baseline - first.baseline < 0.45 * Math.min(phrase.size, first.size),
  );
  return rows.map((row) => lineOf(withoutOverprint(row.sort((a, b) => a.left - b.left))));
}

function lineOf(phrases: Phrase[]): Line {
  return {
    ...around(phrases),
    phrases,
    text: phrases.map(({ text }) => text).join(' '),
    baseline: prevailing(phrases, ({ baseline }) => baseline) ?? 0,
    size: prevailing(phrases, ({ size }) => size) ?? 0,
  };
}

/** Some programs make text bold, or give it a shadow, by drawing it twice. */
function withoutOverprint(phrases: Phrase[]): Phrase[] {
  const repeats = (phrase: Phrase, last: Phrase): boolean =>
    phrase.text === last.text && phrase.left - last.left < Math.min(phrase.size, widthOf(last)) / 3;
  return runsOf(phrases, repeats).map(([first]) => first);
}

export const wordsOf = ({ phrases }: Line): Word[] => phrases.flatMap(({ words }) => words);

/** The bullet or number that a line starts with. */
export function markerOf(line: Line): { text: string; textLeft: number } | undefined {
  const [first, second] = wordsOf(line);
  if (!first || !second || gapEms(first, second) < WORD_GAP_EMS) return undefined;
  const isWordsSecondBullet = first.text === 'o' && first.look.font !== second.look.font;
  const isMinus = /^[–-]$/.test(first.text) && isFigure(line.text);
  if (!isWordsSecondBullet && (isMinus || !isListMarker(first.text))) return undefined;
  return { text: first.text, textLeft: second.left };
}

/** A line's phrases, where a bullet is a part of its text, and a currency sign of its amount. */
export function cellPhrasesOf({ phrases }: Line): Phrase[] {
  const belongs = ({ text, left, size }: Phrase, last: Phrase): boolean =>
    isFigure(text)
      ? /^-?[$€£]$/.test(last.text)
      : isBullet(last.text) && !isBullet(text) && left - last.right < 2 * size;
  return runsOf(phrases, belongs).map((run) =>
    run.length === 1
      ? run[0]
      : phraseOf(
          run.flatMap(({ words }) => words),
          run[0].order,
        ),
  );
}
