import RBush, { type BBox } from 'rbush';
import { COLUMN_COUNT, contains, isOneCell, type Area } from '../model/address';
import type { Sheet } from '../model/sheet';

interface Group<Item> extends BBox {
  items: Item[];
}

const boxOf = (area: Area): BBox => ({
  minX: area.left,
  minY: area.top,
  maxX: area.right,
  maxY: area.bottom,
});

/** Items by the areas that they belong to. Those of the same area share a list. */
class SheetAreas<Item> {
  private readonly cells = new Map<number, Item[]>();
  private readonly groups = new Map<string, Group<Item>>();
  private readonly tree = new RBush<Group<Item>>();
  /** The tree is much quicker to fill with many at once. */
  private unplanted: Group<Item>[] = [];

  listFor(area: Area): Item[] {
    if (isOneCell(area)) {
      const key = area.top * COLUMN_COUNT + area.left;
      const items = this.cells.get(key) ?? [];
      if (items.length === 0) this.cells.set(key, items);
      return items;
    }
    const key = `${area.top} ${area.left} ${area.bottom} ${area.right}`;
    const known = this.groups.get(key);
    if (known) return known.items;
    const group = { ...boxOf(area), items: [] };
    this.groups.set(key, group);
    this.unplanted.push(group);
    return group.items;
  }

  listsOver(area: Area): Item[][] {
    if (this.unplanted.length > 0) this.tree.load(this.unplanted.splice(0));
    const lists = this.tree.search(boxOf(area)).map((group) => group.items);
    if (isOneCell(area)) {
      const items = this.cells.get(area.top * COLUMN_COUNT + area.left);
      return items ? [...lists, items] : lists;
    }
    for (const [key, items] of this.cells) {
      if (contains(area, { row: Math.floor(key / COLUMN_COUNT), column: key % COLUMN_COUNT }))
        lists.push(items);
    }
    return lists;
  }
}

/** Finds what was filed under any area that overlaps a given one. */
export class AreaMap<Item> {
  private readonly sheets = new Map<Sheet, SheetAreas<Item>>();

  add(sheet: Sheet, area: Area, item: Item): void {
    const areas = this.sheets.get(sheet) ?? new SheetAreas<Item>();
    this.sheets.set(sheet, areas);
    areas.listFor(area).push(item);
  }

  /** An area's list is the same object each time, so callers can skip one that they have been through. */
  listsOver(sheet: Sheet, area: Area): Item[][] {
    return this.sheets.get(sheet)?.listsOver(area) ?? [];
  }
}
