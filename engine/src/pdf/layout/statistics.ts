export function median(values: number[]): number | undefined {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

export function sum<T>(items: T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** From 0 to 1. */
export function shareOf<T>(items: T[], counts: (item: T) => boolean): number {
  return items.length === 0 ? 0 : items.filter(counts).length / items.length;
}

/** The value that most of the characters have. */
export function prevailing<T extends { text: string }, Value>(
  items: T[],
  valueOf: (item: T) => Value,
): Value | undefined {
  const counts = new Map<Value, number>();
  let best: { value: Value; count: number } | undefined;
  for (const item of items) {
    const value = valueOf(item);
    const count = (counts.get(value) ?? 0) + item.text.length;
    counts.set(value, count);
    if (!best || count > best.count) best = { value, count };
  }
  return best?.value;
}

/** Cuts a list wherever an item does not belong with the run before it. */
export function runsOf<T>(items: T[], belongs: (item: T, last: T, run: T[]) => boolean): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && belongs(item, run.at(-1) ?? run[0], run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Each item with the one after it. */
export function pairsOf<T>(items: T[]): [T, T][] {
  return items.flatMap((item, index): [T, T][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });
}
