import RBush from 'rbush';
import type { Box } from './boxes';

/** Groups the boxes that come within `reach` of one another, directly or through others. */
export function clustersOf<T extends Box>(boxes: T[], reach: number): T[][] {
  const entries = boxes.map((box) => ({
    minX: box.left,
    minY: box.top,
    maxX: box.right,
    maxY: box.bottom,
    box,
  }));
  const unvisited = new RBush<(typeof entries)[number]>().load(entries);
  const takeNear = ({ left, top, right, bottom }: Box): T[] => {
    const near = unvisited.search({
      minX: left - reach,
      minY: top - reach,
      maxX: right + reach,
      maxY: bottom + reach,
    });
    for (const entry of near) unvisited.remove(entry);
    return near.map(({ box }) => box);
  };
  return boxes.flatMap((box) => {
    const cluster = takeNear(box);
    for (const member of cluster) for (const near of takeNear(member)) cluster.push(near);
    return cluster.length > 0 ? [cluster] : [];
  });
}
