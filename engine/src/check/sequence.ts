import type { RuleFinding } from '@folio/contract/engine/check';
import type { Line } from './line';

/** "2.1" is `[2, 1]`. */
type Numbering = number[];

export interface Numbered {
  line: Line;
  number: Numbering;
  /** The number with its word, as it is written, like "Figure 2". */
  name: string;
}

const CONTINUED = /\b(?:cont(?:inued|'d|\.)|forts(?:etzung|\.))/i;

export function parseNumbering(text: string): Numbering {
  return text
    .replace(/(?<=\d)(?:\.0)+$/, '')
    .split(/\D/)
    .map(Number);
}

const same = (a: Numbering, b: Numbering): boolean => a.join() === b.join();

/** What should stand after `previous` at the level where `number` leaves it. */
function expectedAfter(previous: Numbering, number: Numbering): Numbering {
  const differing = number.findIndex((part, level) => part !== previous[level]);
  const level = differing < 0 ? number.length - 1 : differing;
  return number.map((_, at) => (at > level ? 1 : (previous[at] ?? 0) + Number(at === level)));
}

const follows = (previous: Numbering, number: Numbering): boolean =>
  same(expectedAfter(previous, number), number);

function isAhead(number: Numbering, of: Numbering): boolean {
  const level = number.findIndex((part, at) => part !== of[at]);
  return (number[level] ?? 0) > (of[level] ?? 0);
}

/** A table or a slide that runs on repeats its title. */
function isContinuation({ line, number }: Numbered, before: Numbered | undefined): boolean {
  if (!before || !same(before.number, number) || before.line.location.page === line.location.page)
    return false;
  return before.line.shown === line.shown || CONTINUED.test(line.text);
}

/** Gaps, repeats and wrong order in numbers that should count up. `standsElsewhere` excuses one that seems missing. */
export function checkSequence(
  type: RuleFinding['type'],
  all: Numbered[],
  standsElsewhere: (number: string) => boolean = () => false,
): RuleFinding[] {
  const items = all.filter((item, index) => item.number[0] !== 0 && !isContinuation(item, all[index - 1]));
  const findings: RuleFinding[] = [];
  const seen = new Set<string>();
  // After a fault, counting may go on from the wrong number, from the right one, or from before either.
  let anchors: Numbering[] = [[]];

  for (const [index, { line, number, name }] of items.entries()) {
    const leadsToANewNumber = (anchor: Numbering): boolean => !seen.has(expectedAfter(anchor, number).join());
    const previous = anchors.find(leadsToANewNumber) ?? anchors[0] ?? [];
    const next = items[index + 1]?.number ?? [];
    const expected = expectedAfter(previous, number);
    // An appendix or a second part starts at 1 again, and goes on from there.
    const startsAnew = follows([], number) && !same(previous, number) && follows(number, next);
    if (startsAnew) seen.clear();
    const isRepeat = seen.has(number.join());
    seen.add(number.join());

    const isExcused = isAhead(number, expected) && standsElsewhere(expected.join('.'));
    if (!isRepeat && (startsAnew || isExcused || anchors.some((anchor) => follows(anchor, number)))) {
      anchors = isAhead(previous, number) && !startsAnew ? [number, previous] : [number];
      continue;
    }
    const isGap = isAhead(number, expected) && !same(next, expected);
    const fault = isGap ? 'gap' : 'order';
    const details = { name, expected: expected.join('.') };
    findings.push({
      type,
      rule: isRepeat ? 'repeat' : fault,
      details,
      location: line.location,
      quote: line.text,
    });
    anchors = [number, expected, previous];
  }

  // Numbers that mostly don't count up are no numbering, but quoted paragraphs of a law or the like.
  return findings.length <= items.length / 2 ? findings : [];
}
