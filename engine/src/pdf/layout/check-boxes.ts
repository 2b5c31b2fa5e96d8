import { around, heightOf, holds, sharedHeight, sharedWidth, widthOf, type Box } from './boxes';
import { clustersOf } from './clusters';
import type { PageMarks, Word } from './model';

/** In points. */
const SIDE = { min: 6, max: 18 };
const MAX_LABEL_DISTANCE = 20;
const TICK = /^[xX×✓✔✕✖✗✘●■]$/;

/** Turns the small squares and circles beside words into "☐" and "☒". A form's answers would otherwise be lost. */
export function withCheckBoxes(marks: PageMarks): PageMarks {
  const isSmall = (box: Box): boolean => Math.max(widthOf(box), heightOf(box)) <= SIDE.max;
  const shapes = new Set<Box>(marks.shapes);
  let { words } = marks;
  for (const parts of clustersOf([...marks.rules.filter(isSmall), ...shapes], 0.5)) {
    const box = around(parts);
    const side = widthOf(box);
    const sides = parts.filter((part) => !shapes.has(part) && widthOf(part) + heightOf(part) > 0.7 * side);
    const isCircle =
      sides.length === 0 &&
      parts.length <= 3 &&
      parts.every((part) => Math.abs(widthOf(part) - heightOf(part)) < 0.5);
    if (
      !isSmall(box) ||
      side < SIDE.min * (isCircle ? 1.4 : 1) ||
      Math.abs(side - heightOf(box)) > side / 5 ||
      (sides.length < 4 && !isCircle)
    )
      continue;

    const inside = words.filter((word) => holds(box, word));
    const label = words.find(
      (word) =>
        word.angle === 0 &&
        !inside.includes(word) &&
        sharedHeight(word, box) > side / 3 &&
        sharedWidth(word, box) > -MAX_LABEL_DISTANCE,
    );
    if (!label || inside.some(({ text }) => !TICK.test(text))) continue;
    const isTicked =
      inside.length > 0 ||
      parts.some((part) => shapes.has(part) && (!isCircle || widthOf(part) < 0.7 * side));
    const sign: Word = {
      ...label,
      left: box.left,
      right: box.right,
      text: isTicked ? '☒' : '☐',
      spacesBefore: 1,
      continuesRun: false,
    };
    words = words
      .flatMap((word) => (word === label ? [sign, word] : word))
      .filter((word) => !inside.includes(word));
  }
  return { ...marks, words };
}
