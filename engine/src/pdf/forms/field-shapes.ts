import type { FormField } from '@folio/contract/engine/annotate';
import type { Assets } from '../../page/context';
import type { Rect, Size } from '../../pages/source';
import { stampInk } from '../annotate/marks';
import type { Shape } from '../annotate/shapes';
import { BASELINE, LINE_HEIGHT, wrapLines } from '../drawing/lines';
import { grown } from '../drawing/matrix';
import { measureText } from '../drawing/shaping';
import { loadFont } from '../drawing/typeface';
import { hasFlag, isToggle, type Widget } from './fields';
import { styleOf, type WidgetStyle } from './widget-style';

const PADDING = 2;
const AUTOMATIC_SIZE = 12;
const SMALLEST_SIZE = 2;
const SHRINKING_STEP = 0.95;
const MOST_COMB_CELLS = 1000;

/** How a widget looks with a value, in its own upright box. */
export async function fieldShapes(
  assets: Assets,
  field: FormField,
  widget: Widget,
  value: string[],
): Promise<Shape[]> {
  const style = styleOf(widget);
  const box = { x: 0, y: 0, ...widget.size };
  if (isToggle(field)) {
    const tick = stampInk('tick', grown(box, -0.15 * Math.min(box.width, box.height)), style.color);
    return [...frame(box, style, 1), ...(value.includes(widget.onValue) ? [tick] : [])];
  }

  const text = shownText(field, widget, value);
  await loadFont(assets, style.font(1), text);
  const cells = field.kind === 'text' && hasFlag(widget.inherited, 'comb') ? field.maxLength : undefined;
  if (cells && cells <= MOST_COMB_CELLS && [...text].length <= cells)
    return [...frame(box, style, cells), ...combed(text, cells, box, style)];
  const wraps = field.isMultiline || (field.kind === 'choice' && !hasFlag(widget.inherited, 'dropDown'));
  const padded = grown(box, -PADDING - (style.border?.width ?? 0));
  // A low field needs all of its height for its text.
  const inner = padded.height < 2 * AUTOMATIC_SIZE ? { ...padded, y: 0, height: box.height } : padded;
  return [...frame(box, style, 1), ...fittedText(text, inner, style, wraps)];
}

function shownText({ options, kind }: FormField, { inherited }: Widget, value: string[]): string {
  const labelOf = (item: string): string => options.find((option) => option.value === item)?.label ?? item;
  const text = value.map(labelOf).join('\n').normalize('NFC');
  return kind === 'text' && hasFlag(inherited, 'password') ? '•'.repeat(text.length) : text;
}

function frame(box: Rect, { background, border }: WidgetStyle, cells: number): Shape[] {
  const ground: Shape[] = background ? [{ kind: 'box', box, color: background }] : [];
  if (!border) return ground;
  const { color, width, isUnderline } = border;
  const bottom = { ...box, y: box.height - width, height: width };
  const uprights = Array.from({ length: cells + 1 }, (_, index) => ({
    ...box,
    x: ((box.width - width) * index) / cells,
    width,
  }));
  const sides = isUnderline ? [bottom] : [bottom, { ...box, height: width }, ...uprights];
  return [...ground, ...sides.map((side): Shape => ({ kind: 'box', box: side, color }))];
}

/** A character in each cell, as for an IBAN. */
function combed(text: string, cells: number, { width, height }: Size, style: WidgetStyle): Shape[] {
  const cell = { y: 0, width: width / cells, height };
  const centred = {
    ...style,
    alignment: 0.5,
    size: Math.min(style.size || AUTOMATIC_SIZE, 1.2 * cell.width),
  };
  return [...text].flatMap((character, index) =>
    fittedText(character, { ...cell, x: index * cell.width }, centred, false),
  );
}

/** Text that is too long for its field is made smaller, since an amount that is cut off would read as another. */
function fittedText(text: string, box: Rect, style: WidgetStyle, wraps: boolean): Shape[] {
  const linesAt = (size: number): string[] => (wraps ? wrapLines(text, style.font(size), box.width) : [text]);
  const fitsAt = (size: number): boolean => {
    const lines = linesAt(size);
    const isLowEnough = size * (1 + (lines.length - 1) * LINE_HEIGHT) <= box.height;
    return isLowEnough && lines.every((line) => measureText(line, style.font(size)).width <= box.width);
  };
  let size = style.size || AUTOMATIC_SIZE;
  while (size > SMALLEST_SIZE && !fitsAt(size)) size *= SHRINKING_STEP;

  const font = style.font(size);
  const top = wraps ? box.y : box.y + (box.height - size * LINE_HEIGHT) / 2;
  return linesAt(size).map((line, index) => ({
    kind: 'text',
    text: line,
    x: box.x + style.alignment * (box.width - measureText(line, font).width),
    y: top + size * (BASELINE + index * LINE_HEIGHT),
    font,
    color: style.color,
  }));
}
