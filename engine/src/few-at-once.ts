/**
 * Works on up to `atOnce` items at a time, so that one is decoded or crosses the channel while this thread is busy
 * with another. After a failure no further item is begun, and those under way end before it is passed on.
 */
export async function fewAtOnce<Item, Result>(
  items: Item[],
  atOnce: number,
  work: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const failures: unknown[] = [];
  const waiting = items.entries();

  async function takeTurns(): Promise<void> {
    for (const [index, item] of waiting) {
      if (failures.length > 0) return;
      results[index] = await work(item, index);
    }
  }

  await Promise.all(
    Array.from({ length: atOnce }, () => takeTurns().catch((error: unknown) => failures.push(error))),
  );
  if (failures.length > 0) throw failures[0];
  return results;
}
