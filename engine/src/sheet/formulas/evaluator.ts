import type { Conventions } from '../locale/locale';
import { heightOf, widthOf, type Address } from '../model/address';
import type { Formula } from '../model/cell';
import type { Sheet } from '../model/sheet';
import type { CellValue } from '../model/values';
import type { Workbook } from '../model/workbook';
import { compile } from './compile';
import { dereferenced, intersected, toValue } from './convert';
import {
  CANNOT_COMPUTE,
  CIRCULAR,
  Doubt,
  Matrix,
  type Book,
  type Evaluate,
  type Place,
  type Reference,
} from './operands';
import { shapeOf, type Program } from './program';

/** Areas up to this height are read in full. Taller ones, like A:A, end a row after the last one in use. */
const MAX_FULL_HEIGHT = 20_000;
const MIN_CACHED_CELLS = 64;
const MAX_CACHED_CELLS = 4_000_000;

export type Result = CellValue | Matrix | Doubt;

/** Calculates single formulas from what the cells hold now. It is good until names, tables or sheets change. */
export class Evaluator implements Book {
  /** Called before a formula's cell is read, so that it can be calculated first. */
  beforeReading: ((formula: Formula) => void) | undefined;
  private readonly programsByShape = new Map<Sheet, Map<string, Program>>();
  /** The cells of a shared formula have one `home` between them. */
  private readonly programsByHome = new Map<Address, Program>();
  private readonly areas = new Map<string, Matrix>();
  private cachedCells = 0;

  constructor(
    readonly workbook: Workbook,
    readonly conventions: Conventions,
  ) {}

  programOf({ sheet, text, home, kind }: Formula): Program {
    const known = this.programsByHome.get(home);
    if (known) return known;
    const programs = this.programsByShape.get(sheet) ?? new Map<string, Program>();
    const shape = kind === 'plain' ? shapeOf(text, home) : `{${shapeOf(text, home)}`;
    let program = programs.get(shape);
    if (!program) {
      program = compile(this.workbook, sheet, text, home, kind !== 'plain');
      this.programsByShape.set(sheet, programs.set(shape, program));
    }
    this.programsByHome.set(home, program);
    return program;
  }

  prepare(text: string, sheet: Sheet, home: Address): Evaluate {
    return compile(this.workbook, sheet, text, home, true).evaluate;
  }

  resultOf(formula: Formula): Result {
    return this.run(this.programOf(formula).evaluate, formula, formula.kind !== 'plain');
  }

  run(evaluate: Evaluate, { sheet, row, column }: Place, takesArrays: boolean): Result {
    const context = { book: this, sheet, row, column };
    try {
      const result = (takesArrays ? dereferenced : intersected)(evaluate(context), context);
      return takesArrays && result instanceof Matrix ? result : toValue(result, context);
    } catch (thrown) {
      if (thrown instanceof Doubt) return thrown;
      // A name or a LAMBDA that refers to itself without end overflows the stack.
      if (thrown instanceof RangeError) return CANNOT_COMPUTE;
      throw thrown;
    }
  }

  valueAt(sheet: Sheet, row: number, column: number): CellValue {
    const cell = sheet.rows[row]?.cells[column];
    if (!cell?.formula) return cell ? cell.value : null;
    this.beforeReading?.(cell.formula);
    const current = sheet.rows[row]?.cells[column];
    if (current?.doubt) throw current.doubt === 'circular' ? CIRCULAR : CANNOT_COMPUTE;
    return current ? current.value : null;
  }

  valuesIn({ sheet, area }: Reference): Matrix {
    const [height, width] = [this.usefulHeight(heightOf(area)), widthOf(area)];
    const read = (): Matrix =>
      Matrix.from(
        height,
        width,
        (row, column) => this.valueAt(sheet, area.top + row, area.left + column),
        heightOf(area) - height,
      );
    if (height * width < MIN_CACHED_CELLS) return read();

    const key = `${area.top} ${area.left} ${area.bottom} ${area.right} ${sheet.name}`;
    const known = this.areas.get(key);
    if (known) return known;
    const matrix = read();
    if (this.cachedCells > MAX_CACHED_CELLS) this.forgetValues();
    this.cachedCells += matrix.values.length;
    this.areas.set(key, matrix);
    return matrix;
  }

  usefulHeight(height: number): number {
    if (height <= MAX_FULL_HEIGHT) return height;
    return Math.min(
      height,
      this.workbook.sheets.reduce((most, { rows }) => Math.max(most, rows.length), 1) + 1,
    );
  }

  /** To be called when cells change that may have been read. */
  forgetValues(): void {
    this.areas.clear();
    this.cachedCells = 0;
  }
}
