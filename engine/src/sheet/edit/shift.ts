import { COLUMN_COUNT, ROW_COUNT, WHOLE_SHEET, type Area } from '../model/address';

/** Rows or columns being inserted or deleted, and where that takes everything else. */
export class Shift {
  private readonly edges: readonly ['top', 'bottom'] | readonly ['left', 'right'];
  private readonly lastLine: number;
  readonly at: number;
  readonly count: number;

  /** The lines are those that `area` lies in. New ones go before them. */
  constructor(
    readonly lines: 'rows' | 'columns',
    area: Area,
    readonly deletes: boolean,
  ) {
    this.edges = lines === 'rows' ? ['top', 'bottom'] : ['left', 'right'];
    this.lastLine = (lines === 'rows' ? ROW_COUNT : COLUMN_COUNT) - 1;
    const [first, last] = this.spanOf(area);
    this.at = first;
    this.count = last - first + 1;
  }

  /** The deleted lines, or the place of the new ones. */
  get band(): Area {
    return this.withSpan(WHOLE_SHEET, [this.at, this.at + this.count - 1]);
  }

  /** All that moves or goes. */
  get affected(): Area {
    return this.withSpan(WHOLE_SHEET, [this.at, this.lastLine]);
  }

  /** What inserting pushes over the sheet's edge. */
  get overflow(): Area {
    return this.withSpan(WHOLE_SHEET, [this.lastLine - this.count + 1, this.lastLine]);
  }

  spanOf(area: Area): [first: number, last: number] {
    return [area[this.edges[0]], area[this.edges[1]]];
  }

  /** Where a line comes to be. A deleted one gives the place of the next that stays. */
  index(index: number): number {
    if (index < this.at) return index;
    return this.deletes ? Math.max(this.at, index - this.count) : Math.min(this.lastLine, index + this.count);
  }

  isDeleted(index: number): boolean {
    return this.deletes && index >= this.at && index < this.at + this.count;
  }

  /** Gives nothing if all of the lines are deleted. What reaches the sheet's end goes on doing so. */
  span(first: number, last: number): [first: number, last: number] | undefined {
    if (first === 0 && last === this.lastLine) return [first, last];
    if (this.isDeleted(first) && this.isDeleted(last)) return undefined;
    if (last === this.lastLine && first < last) return [this.index(first), last];
    return [this.index(first), this.isDeleted(last) ? this.at - 1 : this.index(last)];
  }

  area(area: Area): Area | undefined {
    const span = this.span(...this.spanOf(area));
    return span && this.withSpan(area, span);
  }

  /** Whether lines come or go inside an area. */
  cutsInto(area: Area): boolean {
    const [first, last] = this.spanOf(area);
    return this.deletes
      ? first < this.at + this.count && last >= this.at
      : first < this.at && last >= this.at;
  }

  /** An area as it is before the shift, from its first line that stays. */
  survivingPart(area: Area): Area {
    const [first, last] = this.spanOf(area);
    return this.isDeleted(first) ? this.withSpan(area, [this.at + this.count, last]) : area;
  }

  private withSpan(area: Area, [first, last]: [number, number]): Area {
    return { ...area, [this.edges[0]]: first, [this.edges[1]]: last };
  }
}
