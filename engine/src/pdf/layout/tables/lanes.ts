import { centerOf, sharedWidth, widthOf, type Extent } from '../boxes';
import { isFigure } from '../letters';
import type { Phrase } from '../lines';
import { median, runsOf, shareOf } from '../statistics';

/** A column of a table without lines, with the phrases that lie in it alone. */
export interface Lane extends Extent {
  entries: { phrase: Phrase; line: number }[];
}

/** Cells may touch, and a clipped one may reach this many points into the next. */
const MIN_OVERLAP = 1;

export function lanesUnder(phrase: Phrase, lanes: Lane[]): Lane[] {
  return lanes.filter(
    (lane) => sharedWidth(lane, phrase) >= Math.min(MIN_OVERLAP, widthOf(phrase), widthOf(lane)),
  );
}

/** Narrow phrases found the columns, so that a title across several does not melt them into one. */
export function lanesOf(lines: Phrase[][]): Lane[] {
  const entries = lines.flatMap((phrases, line) => phrases.map((phrase) => ({ phrase, line })));
  const lanes: Lane[] = [];
  for (const entry of entries.sort((a, b) => widthOf(a.phrase) - widthOf(b.phrase))) {
    const { left, right } = entry.phrase;
    const [lane, another] = lanesUnder(entry.phrase, lanes);
    if (!lane) lanes.push({ left, right, entries: [entry] });
    if (!lane || another) continue;
    lane.entries.push(entry);
    lane.left = Math.min(lane.left, left);
    lane.right = Math.max(lane.right, right);
  }
  lanes.sort((a, b) => a.left - b.left);
  // A heading at the left of its column need not overlap the figures at the right, nor a centred one its text.
  const isBridged = (before: Lane, lane: Lane): boolean =>
    entries.some(({ phrase }) => lanesUnder(phrase, [before, lane]).length === 2);
  const headed = joinLanes(
    lanes,
    (before, lane) => mayBeLeftPart(before) && (holdsFigures(lane) || endsFlush(lane)),
  );
  const joined = joinLanes(
    headed,
    (before, lane) =>
      (Math.min(before.entries.length, lane.entries.length) === 1 && isClose(before, lane)) ||
      (isBridged(before, lane) && !(holdsFigures(before) && holdsFigures(lane))),
  );
  const alone = entries.filter(({ phrase }) => lanesUnder(phrase, joined).length === 1);
  return joined.map((lane) => ({
    ...lane,
    entries: alone.filter(({ phrase }) => lanesUnder(phrase, [lane]).length > 0),
  }));
}

const holdsFigures = ({ entries }: Lane): boolean =>
  shareOf(entries, ({ phrase }) => isFigure(phrase.text)) > 0.5;

const endsFlush = ({ entries, right }: Lane): boolean =>
  entries.length > 1 && shareOf(entries, ({ phrase }) => right - phrase.right < 1) > 0.6;

const startsFlush = ({ entries, left }: Lane): boolean =>
  shareOf(entries, ({ phrase }) => phrase.left - left < 1) > 0.9;

const mayBeLeftPart = (lane: Lane): boolean =>
  !holdsFigures(lane) || (lane.entries.length > 2 && startsFlush(lane) && !endsFlush(lane));

const isClose = (before: Lane, lane: Lane): boolean =>
  lane.left - before.right < 4 * (lane.entries[0]?.phrase.size ?? 0);

function joinLanes(lanes: Lane[], belongTogether: (before: Lane, lane: Lane) => boolean): Lane[] {
  const shareALine = (a: Lane, b: Lane): boolean => {
    const lines = new Set(a.entries.map(({ line }) => line));
    return b.entries.some(({ line }) => lines.has(line));
  };
  return runsOf(
    lanes,
    (lane, before, run) => run.length === 1 && belongTogether(before, lane) && !shareALine(before, lane),
  ).map((run) => ({
    left: run[0].left,
    right: Math.max(...run.map(({ right }) => right)),
    entries: run.flatMap(({ entries }) => entries),
  }));
}

/** Whether most of a lane's phrases share an edge or their centre, which gaps in running text don't. */
export function isAligned({ entries }: Lane): boolean {
  const phrases = entries.map(({ phrase }) => phrase);
  return [({ left }: Extent) => left, ({ right }: Extent) => right, centerOf].some((edgeOf) => {
    const usual = median(phrases.map(edgeOf)) ?? 0;
    const slackEms = phrases[0]?.words[0]?.look.isRecognized ? 0.6 : 0.15;
    const aligned = phrases.filter((phrase) => Math.abs(edgeOf(phrase) - usual) < slackEms * phrase.size);
    return aligned.length >= Math.max(2, phrases.length / 2);
  });
}
