// pdf.js tells only where whole runs of text stand. Blacking out must know it of each letter,
// so this follows the operators that pdf.js would paint (ISO 32000, 9.4.4).
import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Rect } from '../../pages/source';
import {
  IDENTITY,
  matrixOf,
  multiply,
  transformPoint,
  transformRect,
  type Matrix,
  type Point,
} from '../drawing/matrix';

/** In points on the page as it is shown. `start` and `end` lie on the baseline. */
export interface PlacedText {
  text: string;
  box: Rect;
  start: Point;
  end: Point;
  size: number;
}

interface PdfJsFont {
  fontMatrix?: number[];
  vertical?: boolean;
  isType3Font?: boolean;
}

interface PdfJsGlyph {
  unicode: string;
  width: number;
  isSpace: boolean;
}

interface TextState {
  toPage: Matrix;
  font: PdfJsFont;
  size: number;
  letterSpacing: number;
  wordSpacing: number;
  stretch: number;
  leading: number;
  rise: number;
}

/** How much of an em lies below the baseline. */
export const DESCENT = 0.2;

const NUMBER_SETTERS: Record<number, 'letterSpacing' | 'wordSpacing' | 'leading' | 'rise'> = {
  [OPS.setCharSpacing]: 'letterSpacing',
  [OPS.setWordSpacing]: 'wordSpacing',
  [OPS.setLeading]: 'leading',
  [OPS.setTextRise]: 'rise',
};

/** Every glyph of a page and of its annotations, in the order of drawing. */
export async function glyphsOf(page: PDFPageProxy): Promise<PlacedText[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const follower = new TextFollower(page);
  for (const [index, operator] of fnArray.entries()) {
    const operands = (argsArray[index] ?? []) as unknown[];
    const font =
      operator === OPS.setGState ? new Map(operands[0] as [string, unknown][]).get('Font') : undefined;
    if (operator === OPS.setFont || font) await follower.setFont((font ?? operands) as [string, number]);
    else follower.follow(operator, operands);
  }
  return follower.glyphs;
}

class TextFollower {
  readonly glyphs: PlacedText[] = [];
  private readonly initial: TextState;
  private readonly saved: TextState[] = [];
  private state: TextState;
  private line = IDENTITY;
  private pen = IDENTITY;

  constructor(private readonly page: PDFPageProxy) {
    const toPage = matrixOf(page.getViewport({ scale: 1 }).transform);
    this.initial = {
      toPage,
      font: {},
      size: 0,
      letterSpacing: 0,
      wordSpacing: 0,
      stretch: 1,
      leading: 0,
      rise: 0,
    };
    this.state = { ...this.initial };
  }

  async setFont([name, size]: [string, number]): Promise<void> {
    const font = await new Promise<PdfJsFont>((resolve) => void this.page.commonObjs.get(name, resolve));
    Object.assign(this.state, { font, size });
  }

  follow(operator: number, operands: unknown[]): void {
    this.followTransforms(operator, operands as (Iterable<number> | null)[]);
    const [first = 0, second = 0] = operands as number[];
    const setting = NUMBER_SETTERS[operator];
    if (setting) this.state[setting] = first;
    if (operator === OPS.setHScale) this.state.stretch = first / 100;
    if (operator === OPS.setLeadingMoveText) this.state.leading = -second;
    if (operator === OPS.moveText || operator === OPS.setLeadingMoveText) this.startLine(first, second);
    if (operator === OPS.nextLine) this.startLine(0, -this.state.leading);
    if (operator === OPS.showText) this.show(operands[0] as (PdfJsGlyph | number)[]);
  }

  private followTransforms(operator: number, operands: (Iterable<number> | null)[]): void {
    const matrixAt = (index: number): Matrix => matrixOf([...(operands[index] ?? [])]);
    switch (operator) {
      case OPS.save:
        this.saved.push({ ...this.state });
        return;
      case OPS.paintFormXObjectBegin:
        this.saved.push({ ...this.state });
        this.state.toPage = multiply(this.state.toPage, matrixAt(0));
        return;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        this.state = this.saved.pop() ?? this.state;
        return;
      case OPS.transform:
        this.state.toPage = multiply(this.state.toPage, matrixOf(Array.from(operands, Number)));
        return;
      case OPS.beginAnnotation:
        this.state = {
          ...this.initial,
          toPage: multiply(this.initial.toPage, multiply(matrixAt(2), matrixAt(3))),
        };
        return;
      case OPS.beginText:
      case OPS.setTextMatrix:
        this.line = this.pen = matrixAt(0);
    }
  }

  private startLine(x: number, y: number): void {
    this.line = this.pen = multiply(this.line, [1, 0, 0, 1, x, y]);
  }

  private advance(distance: number): void {
    const { font, stretch } = this.state;
    this.pen = multiply(
      this.pen,
      font.vertical ? [1, 0, 0, 1, 0, distance] : [1, 0, 0, 1, distance * stretch, 0],
    );
  }

  /** A number among the glyphs moves the pen back by thousandths of an em. */
  private show(items: (PdfJsGlyph | number)[]): void {
    const { font, size, letterSpacing, wordSpacing } = this.state;
    for (const item of items) {
      if (typeof item === 'number') {
        this.advance((-item * size) / 1000);
        continue;
      }
      const width = item.width * (font.fontMatrix?.[0] ?? 0.001);
      this.glyphs.push(this.place(item.unicode, width));
      this.advance((font.vertical ? -1 : width) * size + letterSpacing + (item.isSpace ? wordSpacing : 0));
    }
  }

  private place(text: string, width: number): PlacedText {
    const { toPage, font, size, stretch, rise } = this.state;
    const fromEms = multiply(toPage, multiply(this.pen, [size * stretch, 0, 0, size, 0, rise]));
    // The em of a font that draws its own glyphs can be any size, so its letters' widths stand in.
    const height = font.isType3Font ? Math.max(1, 2 * width) : 1;
    const box = font.vertical
      ? { x: -0.5, y: -1, width: 1, height }
      : { x: 0, y: -DESCENT * height, width, height };
    return {
      text,
      box: transformRect(fromEms, box),
      start: transformPoint(fromEms, [0, 0]),
      end: transformPoint(fromEms, font.vertical ? [0, -1] : [width, 0]),
      size: height * Math.hypot(fromEms[2], fromEms[3]),
    };
  }
}
