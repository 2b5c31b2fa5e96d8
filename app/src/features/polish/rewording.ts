import { textOf, withoutObjects, type Span } from '@folio/contract/engine/paragraphs';
import { diffArrays } from 'diff';

/** A stretch of a paragraph before and after. Where nothing changes, both are the same. */
export interface Stretch {
  before: string;
  after: string;
}

/** A number with its separators is one word, so that a changed amount shows as a whole. */
const WORD = /\d+(?:[.,]\d+)*|[\p{L}\p{M}]+|\s+|./gsu;

function wordDiff(original: string, proposed: string): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { value, added, removed } of diffArrays(
    original.match(WORD) ?? [],
    proposed.match(WORD) ?? [],
  )) {
    const text = value.join('');
    const last = stretches.at(-1);
    if (added && last?.after === '') last.after = text;
    else stretches.push({ before: added ? '' : text, after: removed ? '' : text });
  }
  return stretches;
}

/** For reading: changed words with only a space between them are one change. */
export function phraseDiff(original: string, proposed: string): Stretch[] {
  const isChange = (stretch: Stretch): boolean => stretch.before !== stretch.after;
  const phrases: Stretch[] = [];
  for (const next of wordDiff(original, proposed)) {
    const [first, between] = [phrases.at(-2), phrases.at(-1)];
    if (first && isChange(first) && between?.before === ' ' && between.after === ' ' && isChange(next)) {
      phrases.splice(-2, 2, {
        before: `${first.before} ${next.before}`,
        after: `${first.after} ${next.after}`,
      });
    } else {
      phrases.push(next);
    }
  }
  return phrases;
}

/**
 * The spans with only the changed words replaced. A note's mark or a picture stays even if the proposal dropped it.
 * A proposal that rewords a field changes nothing, since half of it would make no sense.
 */
export function reword(spans: Span[], proposed: string): Span[] {
  let [result, at] = [spans, 0];
  for (const { before, after } of wordDiff(textOf({ spans }), proposed)) {
    const text = withoutObjects(after);
    const changed = before === after ? undefined : replaced(result, at, at + before.length, text);
    if (!changed && withoutObjects(before).trim() !== text.trim()) return spans;
    at += changed ? text.length : before.length;
    result = changed ?? result;
  }
  return result.filter(({ text, locked }) => locked || text !== '');
}

function replaced(spans: Span[], from: number, to: number, text: string): Span[] | undefined {
  let length = 0;
  const placed = spans.map((span) => ({ span, start: length, end: (length += span.text.length) }));
  const overlapped = placed.filter(({ start, end }) => start < to && end > from && end > start);
  if (overlapped.some(({ span }) => span.locked)) return undefined;

  // New words look like those that they replace. Between two looks they take the longer one's, which is seldom a link's.
  const beside = placed.filter(({ span, start, end }) => !span.locked && start <= from && from <= end);
  const host = overlapped[0] ?? beside.sort((a, b) => b.span.text.length - a.span.text.length)[0];
  if (!host) return undefined;

  return placed.map(({ span, start }) => {
    const [head, tail] = [
      span.text.slice(0, Math.max(0, from - start)),
      span.text.slice(Math.max(0, to - start)),
    ];
    return { ...span, text: head + (span === host.span ? text : '') + tail };
  });
}
