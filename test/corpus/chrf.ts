const ORDERS = [1, 2, 3, 4, 5, 6];
const RECALL_WEIGHT = 4;

function gramsOf(line: string, order: number) {
  const text = line.replace(/\s/g, '');
  const counts = new Map<string, number>();
  for (let start = 0; start + order <= text.length; start++) {
    const gram = text.slice(start, start + order);
    counts.set(gram, (counts.get(gram) ?? 0) + 1);
  }
  return counts;
}

/** The F-score of character n-grams over a whole test set, from 0 to 100: up to 6 characters, β = 2, no spaces. */
export function chrF(lines: string[], references: string[]) {
  let [precision, recall] = [0, 0];
  for (const order of ORDERS) {
    let [shared, given, wanted] = [0, 0, 0];
    for (const [index, reference] of references.entries()) {
      const [ours, theirs] = [gramsOf(lines[index], order), gramsOf(reference, order)];
      for (const count of ours.values()) given += count;
      for (const [gram, count] of theirs) {
        wanted += count;
        shared += Math.min(count, ours.get(gram) ?? 0);
      }
    }
    precision += shared / given / ORDERS.length;
    recall += shared / wanted / ORDERS.length;
  }
  return (100 * (1 + RECALL_WEIGHT) * precision * recall) / (RECALL_WEIGHT * precision + recall);
}
