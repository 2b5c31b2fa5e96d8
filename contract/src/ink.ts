/** What a finger draws between touching down and lifting. */
export type Stroke = [x: number, y: number][];

/** Rounds off the corners between a finger's samples, and keeps the ends where they are (Chaikin's method). */
export function smoothed(stroke: Stroke): Stroke {
  return cutCorners(cutCorners(stroke));
}

function cutCorners(stroke: Stroke): Stroke {
  return stroke.flatMap(([x, y], index): Stroke => {
    const [previous, next] = [stroke[index - 1], stroke[index + 1]];
    if (!previous || !next) return [[x, y]];
    return [previous, next].map(([otherX, otherY]) => [(3 * x + otherX) / 4, (3 * y + otherY) / 4]);
  });
}

/** A stroke of one point gets a line of no length, which a round pen draws as a dot. */
export function svgPathOf(strokes: Stroke[]): string {
  const pair = (point: number[]): string => point.map((value) => Number(value.toFixed(2))).join(' ');
  return strokes
    .map((stroke) => `M${(stroke.length > 1 ? stroke : [...stroke, ...stroke]).map(pair).join('L')}`)
    .join('');
}

/** Reads a path that `svgPathOf` wrote. */
export function strokesOf(svgPath: string): Stroke[] {
  const point = (pair: string): Stroke[number] => {
    const [x = 0, y = 0] = pair.split(' ').map(Number);
    return [x, y];
  };
  return svgPath
    .split('M')
    .filter(Boolean)
    .map((stroke) => stroke.split('L').map(point));
}

/** The box around strokes, with a margin on every side. */
export function boxAround(
  strokes: Stroke[],
  margin: number,
): { x: number; y: number; width: number; height: number } {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of strokes.flat()) {
    [left, right] = [Math.min(left, x - margin), Math.max(right, x + margin)];
    [top, bottom] = [Math.min(top, y - margin), Math.max(bottom, y + margin)];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
