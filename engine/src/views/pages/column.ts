import { clamp } from '@folio/contract/clamp';
import type { ViewPosition } from '@folio/contract/engine/viewer';
import type { Rect, Size } from '../../pages/source';

/** The gap around pages, as a share of the column's width, so that zooming scales the whole column evenly. */
const GAP = 0.02;
const PAGE_WIDTH = 1 - 2 * GAP;

/** Where pages lie in a column in which each is as wide as the others. Lengths are in CSS pixels. */
export class Column {
  width = 1;
  private readonly sizes: (Size | undefined)[] = [];
  /** Where each page starts and the column ends, in column widths. */
  private tops: number[] = [];

  /** A page counts as large as the first until it has been seen, so that opening reads only one. */
  constructor(
    private readonly firstSize: Size,
    pageCount: number,
  ) {
    this.setPageCount(pageCount);
  }

  get pageCount(): number {
    return this.tops.length - 1;
  }

  get height(): number {
    return this.topOf(this.pageCount);
  }

  setPageCount(pageCount: number): void {
    let top = GAP;
    this.tops = [top];
    for (let index = 0; index < pageCount; index++) {
      const { width, height } = this.sizeOf(index);
      top += (PAGE_WIDTH * height) / width + GAP;
      this.tops.push(top);
    }
  }

  sizeOf(index: number): Size {
    return this.sizes[index] ?? this.firstSize;
  }

  setSize(index: number, size: Size): void {
    this.sizes[index] = size;
    this.setPageCount(this.pageCount);
  }

  frameOf(index: number): Rect {
    const size = this.sizeOf(index);
    const width = PAGE_WIDTH * this.width;
    return { x: GAP * this.width, y: this.topOf(index), width, height: (width * size.height) / size.width };
  }

  /** The page at this height. The gap above a page belongs to it. */
  indexAt(y: number): number {
    const next = this.tops.findIndex((top) => (top - GAP) * this.width > y + 1);
    return next < 0 ? this.pageCount - 1 : Math.max(0, next - 1);
  }

  positionAt(y: number, index = this.indexAt(y)): ViewPosition {
    const frame = this.frameOf(index);
    return { page: index + 1, offset: (y + frame.x - frame.y) / frame.height };
  }

  yOf({ page, offset }: ViewPosition): number {
    const frame = this.frameOf(clamp(page, 1, this.pageCount) - 1);
    return frame.y - frame.x + offset * frame.height;
  }

  private topOf(index: number): number {
    return (this.tops[index] ?? 0) * this.width;
  }
}
