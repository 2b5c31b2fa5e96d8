import { clamp } from '@folio/contract/clamp';
import type { Axis } from '../../sheet/paint/axis';

/** Frozen rows or columns that would take more of the screen than this scroll with the rest. */
const MAX_FROZEN_SHARE = 0.6;

/** The frozen or the scrolling stretch of the screen along one direction, in pixels. */
export interface Band {
  first: number;
  last: number;
  from: number;
  to: number;
  /** Where `first` begins, which is before `from` when it is partly scrolled away. */
  origin: number;
}

/** How the rows or the columns of a sheet map to the screen. */
export class Track {
  /** How far the scrolling band has moved, in points. */
  private scrolled = 0;
  /** Pixels a point. */
  scale = 1;
  /** The pixels that the headings take, and those of the whole screen. */
  heading = 0;
  length = 0;

  constructor(
    public axis: Axis,
    public frozenCount: number,
    /** The last row or column that can be scrolled to. */
    public reach: number,
  ) {}

  private get room(): number {
    return (this.length - this.heading) / this.scale;
  }

  private get frozenSize(): number {
    const size = this.axis.startOf(this.frozenCount);
    return size <= this.room * MAX_FROZEN_SHARE ? size : 0;
  }

  /** In points. */
  get maxScroll(): number {
    return Math.max(0, this.axis.startOf(Math.min(this.reach + 1, this.axis.count)) - this.room);
  }

  get scroll(): number {
    return Math.min(this.scrolled, this.maxScroll);
  }

  set scroll(points: number) {
    this.scrolled = clamp(points, 0, this.maxScroll);
  }

  get firstScrolled(): number {
    return this.axis.indexAt(this.frozenSize + this.scroll);
  }

  scrollToIndex(index: number): void {
    this.scroll = this.axis.startOf(index) - this.frozenSize;
  }

  bands(): Band[] {
    const { axis, heading, frozenSize, firstScrolled: first } = this;
    const split = heading + frozenSize * this.scale;
    const origin = heading + (axis.startOf(first) - this.scroll) * this.scale;
    const scrolling = {
      first,
      last: axis.indexAt(this.scroll + this.room),
      from: split,
      to: this.length,
      origin,
    };
    const frozen = { first: 0, last: this.frozenCount - 1, from: heading, to: split, origin: heading };
    return frozenSize > 0 ? [scrolling, frozen] : [scrolling];
  }

  /** Where a row or column begins when it is seen through a band. */
  pixelIn(band: Band, index: number): number {
    return band.origin + (this.axis.startOf(index) - this.axis.startOf(band.first)) * this.scale;
  }

  /** Where a row or column begins or ends, if that edge is on the screen. */
  edgeOf(index: number, edge: 'start' | 'end'): number | undefined {
    const band = this.bands().find(({ first, last }) => index >= first && index <= last);
    const pixel = band && this.pixelIn(band, edge === 'start' ? index : index + 1);
    return band && pixel !== undefined && pixel >= band.from - 1 ? pixel : undefined;
  }

  indexAt(pixel: number): number {
    const offset = Math.max(0, pixel - this.heading) / this.scale;
    return this.axis.indexAt(offset < this.frozenSize ? offset : offset + this.scroll);
  }

  /** Scrolls no further than it takes to show these rows or columns, or at least the first. */
  reveal(first: number, last: number): void {
    const start = this.axis.startOf(first) - this.frozenSize;
    if (start < 0) return;
    this.reach = Math.max(this.reach, last);
    this.scroll = Math.min(start, Math.max(this.scroll, this.axis.startOf(last + 1) - this.room));
  }
}
