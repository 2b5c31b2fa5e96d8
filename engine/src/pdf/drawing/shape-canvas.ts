import { remembering } from '../../remembering';
import { Dict } from '../file/objects';
import { invert } from './matrix';
import { operands, parseColor, ResourceNames, transformOperator } from './operators';
import { PathBuilder } from './path';

const LINE_CAPS: CanvasLineCap[] = ['butt', 'round', 'square'];
const LINE_JOINS: CanvasLineJoin[] = ['miter', 'round', 'bevel'];

const inkOf = remembering((color): { operators: string; alpha: number } => {
  const { rgb, alpha } = parseColor(color);
  const parts = operands(...rgb);
  return { operators: `${parts} rg ${parts} RG`, alpha };
});

/** The part of `PdfCanvas` that keeps the drawing state and paints paths. */
export class ShapeCanvas extends PathBuilder {
  fillStyle = '#000000';
  strokeStyle = '#000000';
  globalAlpha = 1;
  globalCompositeOperation: 'source-over' | 'multiply' = 'source-over';
  lineWidth = 1;
  lineCap: CanvasLineCap = 'butt';
  lineJoin: CanvasLineJoin = 'miter';
  miterLimit = 10;
  lineDashOffset = 0;
  font = '10px sans-serif';
  fontKerning: CanvasFontKerning = 'auto';
  textAlign: CanvasTextAlign = 'start';
  textBaseline: CanvasTextBaseline = 'alphabetic';
  /** `inherit` orders a line by its first letter, and aligns it as left-to-right text. */
  direction: CanvasDirection = 'inherit';
  /** In `px`. */
  letterSpacing = '0px';

  protected readonly resources = new ResourceNames();
  /** Text is a function, because its fonts may still have to be loaded. */
  protected readonly operators: (string | (() => string))[] = [];
  protected readonly savedStates: object[] = [];
  private lineDash: number[] = [];

  save(): void {
    const { fillStyle, strokeStyle, globalAlpha, globalCompositeOperation, matrix } = this;
    const { lineWidth, lineCap, lineJoin, miterLimit, lineDash, lineDashOffset } = this;
    const { font, fontKerning, textAlign, textBaseline, direction, letterSpacing } = this;
    this.savedStates.push({
      ...{ fillStyle, strokeStyle, globalAlpha, globalCompositeOperation, matrix },
      ...{ lineWidth, lineCap, lineJoin, miterLimit, lineDash, lineDashOffset },
      ...{ font, fontKerning, textAlign, textBaseline, direction, letterSpacing },
    });
    this.operators.push('q');
  }

  restore(): void {
    const state = this.savedStates.pop();
    if (!state) return;
    Object.assign(this, state);
    this.operators.push('Q');
  }

  setLineDash(lengths: number[]): void {
    this.lineDash = lengths.some((length) => length > 0) ? [...lengths] : [];
  }

  fill(rule: CanvasFillRule = 'nonzero'): void {
    this.fillPath(this, rule);
  }

  stroke(): void {
    this.strokePath(this);
  }

  clip(rule: CanvasFillRule = 'nonzero'): void {
    this.operators.push(`${this.pathOperators() || '0 0 0 0 re'} ${rule === 'evenodd' ? 'W*' : 'W'} n`);
  }

  /** Leaves the current path as it is. */
  clipRect(x: number, y: number, width: number, height: number): void {
    this.operators.push(`${this.rectangle(x, y, width, height).pathOperators()} W n`);
  }

  fillRect(x: number, y: number, width: number, height: number): void {
    // PDF would paint a hairline for a box without area.
    if (width !== 0 && height !== 0) this.fillPath(this.rectangle(x, y, width, height), 'nonzero');
  }

  strokeRect(x: number, y: number, width: number, height: number): void {
    this.strokePath(this.rectangle(x, y, width, height));
  }

  /** Sets a CSS colour for both filling and stroking. */
  protected colorOperators(color: string): string {
    const { operators, alpha } = inkOf(color);
    return this.blendOperator(alpha) + operators;
  }

  protected blendOperator(alpha = 1): string {
    const opacity = alpha * this.globalAlpha;
    const mode = this.globalCompositeOperation === 'multiply' ? 'Multiply' : 'Normal';
    if (opacity === 1 && mode === 'Normal') return '';
    const state = new Dict({ ca: opacity, CA: opacity, BM: mode });
    return `${this.resources.nameOf('ExtGState', state, `${opacity} ${mode}`)} gs `;
  }

  protected penOperators(): string {
    const ends = `${LINE_CAPS.indexOf(this.lineCap)} J ${LINE_JOINS.indexOf(this.lineJoin)} j`;
    const dashes = `[${operands(...this.lineDash)}] ${operands(this.lineDashOffset)} d`;
    return `${operands(this.lineWidth)} w ${ends} ${operands(this.miterLimit)} M ${dashes}`;
  }

  private rectangle(x: number, y: number, width: number, height: number): PathBuilder {
    const path = new PathBuilder();
    path.setTransform(...this.matrix);
    path.rect(x, y, width, height);
    return path;
  }

  private fillPath(path: PathBuilder, rule: CanvasFillRule): void {
    const outline = path.pathOperators();
    if (!outline) return;
    this.operators.push(
      `q ${this.colorOperators(this.fillStyle)} ${outline} ${rule === 'evenodd' ? 'f*' : 'f'} Q`,
    );
  }

  /** The pen is shaped by the transform of the moment, so the path is taken back into that space. */
  private strokePath(path: PathBuilder): void {
    const inverse = invert(this.matrix);
    const outline = inverse && path.pathOperators(inverse);
    if (!outline) return;
    const pen = `${this.colorOperators(this.strokeStyle)} ${this.penOperators()}`;
    this.operators.push(`q ${transformOperator(this.matrix)} ${pen} ${outline} S Q`);
  }
}
