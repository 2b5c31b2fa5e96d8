import type { Rect } from '../../pages/source';
import { GAP, laidOutText, shownColor, STRETCH } from '../locale/display';
import type { Cell } from '../model/cell';
import type { Font } from '../model/style';
import type { CellValue } from '../model/values';
import { CELL_PADDING, INDENT_STEP } from './layout';
import {
  breakIntoLines,
  heightOfLines,
  lineOf,
  paintLines,
  piecesOf,
  placementOf,
  type Line,
  type Piece,
  type Placement,
} from './lines';
import { clipped, type Measure, type Pen } from './pen';
import type { Look, Scene } from './scene';

/** A cell's text, laid out. */
export interface CellText {
  lines: Line[];
  /** The cell without its padding and indent. */
  box: Rect;
  placement: Placement;
  rotation: number;
}

const OUT_OF_DATE_FONT = { color: '#855400', italic: true, strike: true };
const MAX_GENERAL_DIGITS = 11;
/** Our fonts only stand in for the file's, so a number may shrink this far before it gives way to "###". */
const MIN_NUMBER_SCALE = 0.7;
const SPACING = new RegExp(`([${GAP}${STRETCH}].)`);
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

function naturalAlignment(value: CellValue): string {
  if (typeof value === 'number') return 'right';
  if (typeof value !== 'string') return 'center';
  return STARTS_RIGHT_TO_LEFT.test(value) ? 'right' : 'left';
}

export function layOutCellText(scene: Scene, cell: Cell, look: Look, rect: Rect, measure: Measure): CellText {
  const { rotation } = look;
  const placement = placementOf(
    look.horizontal === 'general' ? naturalAlignment(cell.value) : look.horizontal,
    look.vertical,
  );
  const indent = placement.across === 0.5 ? 0 : look.indent * INDENT_STEP;
  const box = {
    x: rect.x + CELL_PADDING + (placement.across === 0 ? indent : 0),
    y: rect.y + 0.5,
    width: Math.max(1, rect.width - 2 * CELL_PADDING - indent),
    height: rect.height - 1,
  };
  const room = rotation === 0 ? box.width : box.height / Math.abs(Math.sin(radians(rotation)));
  const pieces = shownPieces(scene, cell, look, room);
  if (look.wraps && typeof cell.value === 'string') {
    const plain = pieces.map(({ text, font }) => ({ text: withoutSpacing(text), font }));
    const lines = breakIntoLines(plain, room, measure);
    return { lines, box, placement, rotation };
  }

  const line = singleLine(pieces, room, measure);
  const mustFit = look.shrinks || (typeof cell.value !== 'string' && rotation === 0);
  const lines = [mustFit && line.width > room ? fitted(line, room, look, measure) : line];
  return { lines, box, placement, rotation };
}

function shownPieces({ conventions, styles, layout }: Scene, cell: Cell, look: Look, room: number): Piece[] {
  const { value, runs, doubt } = cell;
  const digitWidth = (layout.digitWidth * look.font.size) / styles.at(0).font.size;
  const digits = Math.max(1, Math.min(MAX_GENERAL_DIGITS, Math.round(room / digitWidth)));
  const text = laidOutText(value, look.numberFormat, conventions, digits);
  if (doubt === 'outOfDate') {
    return [{ text: text || '?', font: { ...look.font, ...OUT_OF_DATE_FONT, strike: text !== '' } }];
  }
  const color = shownColor(value, look.numberFormat, conventions);
  return piecesOf(
    text,
    text === value ? runs : undefined,
    color ? { ...look.font, color } : look.font,
    styles,
  );
}

function withoutSpacing(text: string): string {
  return text
    .split(SPACING)
    .filter((part) => !SPACING.test(part))
    .join('');
}

function singleLine(pieces: Piece[], room: number, measure: Measure): Line {
  const measured: Line['pieces'] = [];
  let stretch: Line['pieces'][number] | undefined;
  for (const { text, font } of pieces) {
    for (const part of text.replace(/[\r\n]+/g, ' ').split(SPACING)) {
      if (part.startsWith(STRETCH)) measured.push((stretch = { text: '', font, width: 0 }));
      else if (part.startsWith(GAP)) measured.push({ text: '', font, width: measure(part.slice(1), font) });
      else if (part) measured.push({ text: part, font, width: measure(part, font) });
    }
  }
  if (stretch) stretch.width = Math.max(0, room - lineOf(measured).width);
  return lineOf(measured);
}

/** A number is never cut off, because the rest would read as another number. */
function fitted(line: Line, room: number, { shrinks, font }: Look, measure: Measure): Line {
  const scale = room / line.width;
  if (shrinks || scale >= MIN_NUMBER_SCALE) {
    const smaller = (full: Font): Font => ({ ...full, size: full.size * scale });
    return lineOf(
      line.pieces.map((piece) => ({ ...piece, font: smaller(piece.font), width: piece.width * scale })),
    );
  }
  const text = '#'.repeat(Math.max(1, Math.floor(room / measure('#', font))));
  return lineOf([{ text, font, width: measure(text, font) }]);
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** `limits` is the cell, with the empty neighbours that its text runs into. */
export function paintCellText(pen: Pen, text: CellText, limits: Rect): void {
  const { lines, box, placement } = text;
  const width = lines.reduce((widest, line) => Math.max(widest, line.width), 0);
  const height = heightOfLines(lines);
  if (text.rotation !== 0) paintTurned(pen, text, width, height);
  else if (width <= box.width + CELL_PADDING && height <= limits.height)
    paintLines(pen, lines, box, placement);
  else clipped(pen, limits, () => paintLines(pen, lines, box, placement));
}

function paintTurned(
  pen: Pen,
  { lines, box, placement, rotation }: CellText,
  width: number,
  height: number,
): void {
  const [sin, cos] = [Math.abs(Math.sin(radians(rotation))), Math.cos(radians(rotation))];
  const turned = { width: width * cos + height * sin, height: width * sin + height * cos };
  pen.save();
  pen.translate(
    box.x + (box.width - turned.width) * placement.across + turned.width / 2,
    box.y + (box.height - turned.height) * placement.down + turned.height / 2,
  );
  pen.rotate(-radians(rotation));
  paintLines(pen, lines, { x: -width / 2, y: -height / 2, width, height }, { across: 0, down: 0 });
  pen.restore();
}
