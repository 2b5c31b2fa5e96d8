import type { Node } from 'prosemirror-model';
import { Selection, type Transaction } from 'prosemirror-state';
import type { Edit } from './editor';
import { childrenOf, shareContainer, types, type Located } from './schema';
import { typingMarksOf } from './typing-look';

type Cut = [from: number, to: number];

export function putCursor(tr: Transaction, position: number): void {
  const $position = tr.doc.resolve(position);
  tr.setSelection(Selection.findFrom($position, 1, true) ?? Selection.near($position, -1));
}

/** Deletes what is selected. Cells, notes and headers that the selection only reaches into are emptied, never joined. */
export const clearSelection: Edit = (tr, { word }) => {
  const { $from, $to, from, to, empty } = tr.selection;
  if (empty) return;
  const marks = typingMarksOf(tr, word.styles);

  if (!shareContainer($from, $to)) {
    for (const cut of cutsIn({ node: tr.doc, at: -1 }, from, to).reverse()) tr.delete(...cut);
  } else if (
    !$from.sameParent($to) &&
    $from.parentOffset === 0 &&
    $to.parentOffset < $to.parent.content.size
  ) {
    // All that is left is of the last paragraph, so it keeps its own format.
    tr.delete($to.start(), to).delete($from.before(), $to.before());
  } else {
    tr.delete(from, to);
  }
  putCursor(tr, tr.mapping.map(from, -1));
  if ($from.parent.isTextblock) tr.setStoredMarks(marks);
};

function cutsIn(parent: Located, from: number, to: number): Cut[] {
  const children = childrenOf(parent);
  const lastParagraph = children.findLast(({ node }) => node.isTextblock);
  let lastKept: Node | undefined;
  return children.flatMap((child): Cut[] => {
    const { node, at } = child;
    const end = at + node.nodeSize;
    // Word needs a paragraph after each table and at the end of each cell.
    const isNeeded =
      node.isTextblock && (lastKept?.type === types.table || (child === lastParagraph && !lastKept));
    const isRemovable = node.type.isInGroup('block') && !isNeeded && lastParagraph !== undefined;
    if (from <= at && end <= to && isRemovable) return [[at, end]];
    lastKept = node;
    if (end <= from || at >= to) return [];
    return node.isTextblock ? [[Math.max(from, at + 1), Math.min(to, end - 1)]] : cutsIn(child, from, to);
  });
}
