import type { Rect } from '../../pages/source';
import type { PlacedText } from '../../pdf/annotate/glyphs';
import { boundsOf, distance, grown, union, type Point } from '../../pdf/drawing/matrix';
import { distanceToBox, nearest } from './hit';

const FREE_MARKER_POINTS = 12;

/** In ems. Words further apart are in different lines or columns. */
const WIDEST_SPACE = 1.1;

/**
 * What a marker covers that is drawn between two points: whole words, with a box for each line.
 * Where it starts beyond `reach` of any word, as on a scan, it covers just the way between them.
 */
export function highlightBoxes(words: PlacedText[], from: Point, to: Point, reach: number): Rect[] {
  const first = nearest(words, ({ box }) => distanceToBox(from, box), reach);
  const last = nearest(words, ({ box }) => distanceToBox(to, box));
  if (!first || !last) return [grown(boundsOf([from, to]), FREE_MARKER_POINTS / 2)];

  const ends = [words.indexOf(first), words.indexOf(last)];
  const lines: Rect[] = [];
  let previous: PlacedText | undefined;
  for (const word of words.slice(Math.min(...ends), Math.max(...ends) + 1)) {
    const continuesLine = previous && distance(previous.end, word.start) < WIDEST_SPACE * word.size;
    const line = continuesLine ? lines.pop() : undefined;
    lines.push(union(line ?? word.box, grown(word.box, word.size / 20)));
    previous = word;
  }
  return lines;
}
