import type { Rect } from '../../pages/source';
import type { Control, Drawing, Shape } from '../model/drawing';
import type { Font } from '../model/style';
import { breakIntoLines, paintLines, placementOf } from './lines';
import { clipped, fillRect, inset, measureWith, type Pen } from './pen';
import type { PaintOptions, Scene } from './scene';

const TEXT_INSET = 4;
const OUTLINE_WIDTH = 0.75;
const CONTROL_FONT_SIZE = 9;
const DROP_DOWN_EDGE_COLOR = '#8A909B';

export function paintDrawing(
  pen: Pen,
  { content }: Drawing,
  rect: Rect,
  { styles, controlText }: Scene,
  { paintImage }: PaintOptions,
): void {
  const { font } = styles.at(0);
  if (content.kind === 'control') return paintControl(pen, content, controlText(content), rect, font);
  if (content.kind === 'shape') return paintShape(pen, content, rect, font);
  if (rect.width <= 0 || rect.height <= 0) return;
  if (content.kind === 'chart') return paintImage(content, rect);
  const { crop } = content;
  const [width, height] = [rect.width / crop.width, rect.height / crop.height];
  const whole = { x: rect.x - crop.x * width, y: rect.y - crop.y * height, width, height };
  clipped(pen, rect, () => paintImage(content, whole));
}

function paintControl(pen: Pen, { type }: Control, text: string, rect: Rect, font: Font): void {
  if (type === 'Drop' && text !== '') {
    fillRect(pen, rect, DROP_DOWN_EDGE_COLOR);
    fillRect(pen, inset(rect, OUTLINE_WIDTH), '#FFFFFF');
  }
  const box = inset(rect, TEXT_INSET / 2);
  // Controls shrink to nothing with the rows and columns that are hidden under them.
  if (box.width <= 0 || box.height <= 0) return;
  const pieces = [{ text, font: { ...font, size: CONTROL_FONT_SIZE } }];
  paintLines(pen, breakIntoLines(pieces, box.width, measureWith(pen)), box, placementOf('left', 'center'));
}

/** Other shapes than lines, boxes and ovals show as a box if they hold text, and else not at all. */
function paintShape(pen: Pen, shape: Shape, rect: Rect, font: Font): void {
  const hasText = shape.text.some(({ text }) => text.trim() !== '');
  if (!hasText && !/^line$|rect$|^ellipse$/i.test(shape.geometry)) return;
  traceShape(pen, shape, rect);
  if (shape.fill) {
    pen.fillStyle = shape.fill;
    pen.fill();
  }
  if (shape.outline) {
    pen.strokeStyle = shape.outline;
    pen.lineWidth = OUTLINE_WIDTH;
    pen.setLineDash([]);
    pen.stroke();
  }
  const box = inset(rect, TEXT_INSET);
  if (!hasText || box.width <= 0) return;
  const pieces = shape.text.map((run) => ({ text: run.text, font: { ...font, ...run.font } }));
  const lines = breakIntoLines(pieces, box.width, measureWith(pen));
  clipped(pen, rect, () => paintLines(pen, lines, box, placementOf(shape.horizontal, shape.vertical)));
}

function traceShape(pen: Pen, { geometry, isFlipped }: Shape, { x, y, width, height }: Rect): void {
  pen.beginPath();
  if (geometry === 'line') {
    pen.moveTo(x, isFlipped ? y + height : y);
    pen.lineTo(x + width, isFlipped ? y : y + height);
  } else if (geometry === 'ellipse') {
    pen.ellipse(x + width / 2, y + height / 2, Math.abs(width) / 2, Math.abs(height) / 2, 0, 0, 2 * Math.PI);
  } else {
    pen.rect(x, y, width, height);
  }
}
