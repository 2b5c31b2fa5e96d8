import { centerOf, heightOf, widthOf } from './boxes';
import type { Phrase } from './lines';
import type { Rule } from './model';
import { runsOf } from './statistics';

/** Lines that are closer than this, in points, are one line, or meet. */
export const RULE_REACH = 2.5;
const MIN_LENGTH = 5;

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
      ({ baseline, size, left, right }) =>
        rule.top > baseline &&
        rule.top < baseline + size / 4 &&
        rule.left > left - 1 &&
        rule.right < right + size / 2,
    );
    for (const word of phrase?.words ?? []) {
      if (centerOf(word) > rule.left && centerOf(word) < rule.right)
        word.look = { ...word.look, underline: true };
    }
    return !phrase;
  });
}
