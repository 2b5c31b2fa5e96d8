import { around, heightOf, holds, middleOf, sharedWidth, widthOf, type Box } from './boxes';
import { clustersOf } from './clusters';
import type { PageMarks, Word } from './model';

// In points.
const BULLET_SIDE = { min: 2, max: 5.5 };
const CHECK_BOX_SIDE = { min: 6, max: 18 };
const MAX_LABEL_DISTANCE = 20;

const TICK = /^[xX×✓✔✕✖✗✘●■]$/;

/** Turns the dots, squares and circles that are drawn beside words into "•", "☐" and "☒". A form's answers would otherwise be lost. */
export function withDrawnSigns(marks: PageMarks): PageMarks {
  const shapes = new Set<Box>(marks.shapes);
  const strokes = marks.rules.filter((rule) => widthOf(rule) + heightOf(rule) <= CHECK_BOX_SIDE.max);
  const replaced = new Set<Box>();
  let { words } = marks;
  for (const parts of clustersOf([...strokes, ...shapes], 0.5)) {
    const box = around(parts);
    const side = widthOf(box);
    if (side < BULLET_SIDE.min || side > CHECK_BOX_SIDE.max || Math.abs(side - heightOf(box)) > side / 5)
      continue;

    const inside = words.filter((word) => holds(box, word));
    const beside = words.filter(
      (word) =>
        word.angle === 0 &&
        word.top < middleOf(box) &&
        word.bottom > middleOf(box) &&
        sharedWidth(word, box) > -MAX_LABEL_DISTANCE &&
        !inside.includes(word),
    );
    const label = beside.find(({ left }) => left > box.left) ?? beside[0];
    const text = side <= BULLET_SIDE.max ? bulletBefore(beside, box) : checkBoxOf(parts, shapes, inside);
    if (!label || !text) continue;
    for (const part of parts) replaced.add(part);
    const sign: Word = {
      ...label,
      left: box.left,
      right: box.right,
      text,
      spacesBefore: 1,
      continuesRun: false,
    };
    words = words
      .flatMap((word) => (word === label ? [sign, word] : word))
      .filter((word) => !inside.includes(word));
  }
  return { ...marks, words, rules: marks.rules.filter((rule) => !replaced.has(rule)) };
}

/** A dot in a drawing has at most a letter beside it. */
function bulletBefore(beside: Word[], dot: Box): string | undefined {
  return beside.every(({ left }) => left > dot.right + 2) && beside.some(({ text }) => text.length > 1)
    ? '•'
    : undefined;
}

function checkBoxOf(parts: Box[], shapes: Set<Box>, inside: Word[]): string | undefined {
  const side = widthOf(around(parts));
  const edges = parts.filter((part) => !shapes.has(part) && widthOf(part) + heightOf(part) > 0.7 * side);
  const curves = parts.filter((part) => shapes.has(part));
  const outlines =
    edges.length >= 4
      ? []
      : curves.filter((curve) => Math.min(widthOf(curve), heightOf(curve)) > 0.75 * side);
  const isBox =
    side >= CHECK_BOX_SIDE.min && (edges.length >= 4 || outlines.length > 0) && curves.length <= 4;
  if (!isBox || inside.some(({ text }) => !TICK.test(text))) return undefined;
  return inside.length > 0 || curves.length > outlines.length ? '☒' : '☐';
}
