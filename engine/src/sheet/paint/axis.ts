/** Where the rows or the columns of a sheet lie, in points. Hidden ones have no size. */
export class Axis {
  private readonly starts: Float64Array;

  /** `sizes` are those of the first few. All the others, up to `count`, have `defaultSize`. */
  constructor(
    sizes: Float64Array,
    private readonly defaultSize: number,
    readonly count: number,
  ) {
    this.starts = new Float64Array(sizes.length + 1);
    let total = 0;
    sizes.forEach((size, index) => (this.starts[index + 1] = total += Math.max(0, size)));
  }

  startOf(index: number): number {
    const listed = Math.min(index, this.starts.length - 1);
    return (this.starts[listed] ?? 0) + (index - listed) * this.defaultSize;
  }

  sizeOf(first: number, last = first): number {
    return this.startOf(last + 1) - this.startOf(first);
  }

  /** The one that lies at an offset, or the nearest to it that is not hidden. */
  indexAt(offset: number): number {
    const end = this.startOf(this.count);
    let [low, high] = [0, this.count - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      const start = this.startOf(middle);
      if (start <= Math.max(0, offset) && start < end) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** Those from `first` to `last` that are not hidden. */
  shown(first: number, last: number): number[] {
    const indexes: number[] = [];
    for (let index = first; index <= last; index++) {
      if (this.sizeOf(index) === 0) index = Math.max(index, this.indexAt(this.startOf(index)));
      if (index <= last && this.sizeOf(index) > 0) indexes.push(index);
    }
    return indexes;
  }
}
