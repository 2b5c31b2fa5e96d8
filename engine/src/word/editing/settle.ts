// What must hold after any edit, whoever made it: markers are kept, ids stay unique, and new text has a look.
import type { Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import type { Styles } from '../styles';
import { keepMarkers } from './keep-markers';
import { NEW_PARAGRAPH, paragraphOf, paragraphsBetween, type Located } from './schema';
import { dressNewText } from './typing-look';

/** All that a transaction changed lay between `from` and `oldTo`, and lies between `from` and `to` now. */
export interface Change {
  from: number;
  to: number;
  oldTo: number;
}

const SETTLED = 'settled';

export function changeOf(tr: Transaction): Change | undefined {
  const range = tr.changedRange();
  return range ? { ...range, oldTo: range.to - (tr.doc.content.size - tr.before.content.size) } : undefined;
}

/** Swaps whole paragraphs for new ones that already have the right markers and looks. */
export function swapParagraphs(
  tr: Transaction,
  paragraphs: Located[],
  swap: (paragraph: Located) => Node,
): void {
  for (const paragraph of paragraphs.toReversed()) {
    const swapped = swap(paragraph);
    if (!swapped.eq(paragraph.node))
      tr.replaceWith(paragraph.at, paragraph.at + paragraph.node.nodeSize, swapped);
  }
  tr.setMeta(SETTLED, true);
}

export function settle(tr: Transaction, change: Change, styles: Styles): void {
  if (tr.getMeta(SETTLED)) return;
  const { storedMarks } = tr;
  keepMarkers(tr, change);
  keepIdsUnique(tr, change);
  dressNewText(tr, change, styles);
  if (storedMarks) tr.setStoredMarks(storedMarks);
}

/** Of the halves of a split paragraph, the first with text stays the paragraph that was read. */
function keepIdsUnique(tr: Transaction, { from, to }: Change): void {
  const isEmpty = ({ node }: Located): number => Number(node.childCount === 0);
  const taken = new Set<number>();
  for (const { node, at } of paragraphsBetween(tr.doc, from, to).sort((a, b) => isEmpty(a) - isEmpty(b))) {
    const { source } = paragraphOf(node);
    if (!source) continue;
    if (taken.has(source.start))
      tr.setNodeAttribute(at, 'source', null).setNodeAttribute(at, 'open', NEW_PARAGRAPH.open);
    taken.add(source.start);
  }
}
