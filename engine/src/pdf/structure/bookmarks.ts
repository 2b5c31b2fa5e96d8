import { Dict, indirect } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { chain } from './graph';

export interface Bookmark {
  item: Dict;
  children: Bookmark[];
}

export function readBookmarks({ catalog }: Pdf): Bookmark[] {
  const seen = new Set<Dict>();
  function childrenOf(parent: Dict | undefined): Bookmark[] {
    const items = chain(parent?.dict('First'), 'Next').filter((item) => !seen.has(item));
    for (const item of items) seen.add(item);
    return items.map((item) => ({ item, children: childrenOf(item) }));
  }
  return childrenOf(catalog.dict('Outlines'));
}

/** `keeps` sees a bookmark with its remaining children. Those of one that goes move up into its place. */
export function filterBookmarks(bookmarks: Bookmark[], keeps: (bookmark: Bookmark) => boolean): Bookmark[] {
  return bookmarks.flatMap(({ item, children }) => {
    const bookmark = { item, children: filterBookmarks(children, keeps) };
    return keeps(bookmark) ? [bookmark] : bookmark.children;
  });
}

/** The catalog's Outlines entry (ISO 32000, 12.3.3). The items are copied. */
export function outlineOf(bookmarks: Bookmark[]): Dict | undefined {
  if (bookmarks.length === 0) return undefined;
  const root = indirect(new Dict({ Type: 'Outlines' }));
  return root.assign({ Count: attach(root, bookmarks) });
}

/** Returns how many items show under `parent` while it is open. */
function attach(parent: Dict, bookmarks: Bookmark[]): number {
  let shown = bookmarks.length;
  const items = bookmarks.map(({ item, children }) => {
    const copy = indirect(item.copy());
    const below = attach(copy, children);
    const isOpen = (item.number('Count') ?? 0) > 0;
    if (isOpen) shown += below;
    return copy.assign({ Parent: parent, Count: (isOpen ? below : -below) || undefined });
  });
  items.forEach((item, index) => item.assign({ Prev: items[index - 1], Next: items[index + 1] }));
  parent.assign({ First: items[0], Last: items.at(-1) });
  return shown;
}
