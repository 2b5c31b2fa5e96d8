import { around, centerOf, heightOf, widthOf } from './boxes';
import type { Phrase } from './lines';
import type { Rule, Word } from './model';
import { runsOf } from './statistics';

/** Lines that are closer than this, in points, are one line, or meet. */
export const RULE_REACH = 2.5;
const MIN_LENGTH = 5;
const LOWEST_UNDERLINE_EMS = 0.4;

export interface Rules {
  horizontal: Rule[];
  vertical: Rule[];
}

/** Files draw a table's lines cell by cell or dash by dash. This joins the pieces. */
export function joinRules(pieces: Rule[]): Rules {
  const isHorizontal = (rule: Rule): boolean => widthOf(rule) >= heightOf(rule);
  return {
    horizontal: joinAlong(pieces.filter(isHorizontal), 'top', 'left', 'right'),
    vertical: joinAlong(
      pieces.filter((rule) => !isHorizontal(rule)),
      'left',
      'top',
      'bottom',
    ),
  };
}

function joinAlong(
  pieces: Rule[],
  across: 'top' | 'left',
  start: 'top' | 'left',
  end: 'bottom' | 'right',
): Rule[] {
  const tracks = runsOf(
    pieces.sort((a, b) => a[across] - b[across]),
    (piece, _, [first = piece]) => piece[across] - first[across] < 1,
  );
  return tracks.flatMap((track) => {
    const joined: Rule[] = [];
    for (const piece of track.sort((a, b) => a[start] - b[start])) {
      const last = joined.at(-1);
      if (last && piece[start] - last[end] < RULE_REACH) last[end] = Math.max(last[end], piece[end]);
      else joined.push({ ...piece });
    }
    return joined.filter((rule) => rule[end] - rule[start] >= MIN_LENGTH);
  });
}

/** Marks the words that a rule underlines, and returns the other rules. */
export function takeUnderlines(horizontal: Rule[], phrases: Phrase[]): Rule[] {
  return horizontal.filter((rule) => {
    const phrase = phrases.find(
      (each) =>
        Math.abs(rule.top - each.baseline) < each.size / 2 &&
        rule.left > each.left - 1 &&
        rule.right < each.right + each.size / 2 &&
        (isJustUnder(rule, each) || fitsItsWords(rule, wordsOver(rule, each))),
    );
    for (const word of phrase ? wordsOver(rule, phrase) : []) word.look = { ...word.look, underline: true };
    return !phrase;
  });
}

function wordsOver(rule: Rule, { words }: Phrase): Word[] {
  return words.filter((word) => centerOf(word) > rule.left && centerOf(word) < rule.right);
}

function isJustUnder({ top }: Rule, { baseline, size }: Phrase): boolean {
  return top > baseline && top < baseline + size / 4;
}

/** Browsers draw an underline lower, where a table's line could be, and that of a raised mark is raised with it. */
function fitsItsWords(rule: Rule, words: Word[]): boolean {
  const isUnder = ({ baseline, look }: Word): boolean =>
    rule.top > baseline && rule.top < baseline + LOWEST_UNDERLINE_EMS * look.size;
  const { left, right } = around(words);
  return words.length > 0 && words.every(isUnder) && rule.left > left - 1 && rule.right < right + 1;
}
