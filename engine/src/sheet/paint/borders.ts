import type { Rect } from '../../pages/source';
import { SIDES, type Border, type Borders } from '../model/style';
import type { Pen } from './pen';

const THIN = 0.75;
const DASHES: [RegExp, number[]][] = [
  [/dashDotDot/i, [5, 2, 1.5, 2, 1.5, 2]],
  [/dashDot/i, [5, 2, 1.5, 2]],
  [/dashed/i, [3, 1.5]],
  [/dotted/, [1, 1]],
];

function widthOf({ line }: Border): number {
  if (line === 'thick') return 3 * THIN;
  if (line === 'hair') return THIN / 2;
  return /^(medium|slant)/.test(line) ? 2 * THIN : THIN;
}

export function paintBorders(pen: Pen, borders: Borders, { x, y, width, height }: Rect): void {
  for (const side of SIDES) {
    const border = borders[side];
    if (!border) continue;
    const overhang = widthOf(border) / 2;
    pen.strokeStyle = border.color;
    pen.lineWidth = widthOf(border);
    pen.setLineDash(DASHES.find(([name]) => name.test(border.line))?.[1] ?? []);
    pen.beginPath();
    for (const shift of border.line === 'double' ? [-THIN, THIN] : [0]) {
      if (side === 'left' || side === 'right') {
        const at = (side === 'left' ? x : x + width) + shift;
        pen.moveTo(at, y - overhang);
        pen.lineTo(at, y + height + overhang);
      } else {
        const at = (side === 'top' ? y : y + height) + shift;
        pen.moveTo(x - overhang, at);
        pen.lineTo(x + width + overhang, at);
      }
    }
    pen.stroke();
  }
}
