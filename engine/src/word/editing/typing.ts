import { Fragment, Slice, type Node } from 'prosemirror-model';
import { NodeSelection, type Transaction } from 'prosemirror-state';
import { parseFormat } from '../format';
import type { Item } from '../model';
import { propertyXml, withProperties } from '../properties';
import { clearSelection, putCursor } from './clear';
import type { Edit, WordEditor } from './editor';
import { leaveList } from './lists';
import { indent } from './paragraph-format';
import { marksFor, NEW_PARAGRAPH, paragraphOf, runOf, types, wrappersOf } from './schema';
import { inlineNodes, textNodes } from './to-nodes';
import { typingMarksOf } from './typing-look';

/** Deletes the selection, and tells whether the cursor then stands where something can be put. */
export function makeRoom(tr: Transaction, editor: WordEditor): boolean {
  // Typing must not take the place of a section break.
  if (tr.selection.$from.parent.isTextblock) clearSelection(tr, editor);
  else putCursor(tr, tr.selection.to);
  return tr.selection.$from.parent.isTextblock;
}

/** A new paragraph with the format and the place of `model`. */
export function paragraphLike(model: Node, content?: Fragment | Node[]): Node {
  const { properties, wrappers } = paragraphOf(model);
  const own = withProperties('pPr', properties, { pageBreakBefore: undefined, pPrChange: undefined });
  return types.paragraph.create({ properties: own, wrappers }, content);
}

/** Puts blocks at the cursor. The first and the last are paragraphs, which join the text before and after it. */
export function insertBlocks(tr: Transaction, blocks: Node[]): void {
  const { from } = tr.selection;
  const slice = new Slice(Fragment.from(blocks), 1, 1);
  putCursor(tr.replace(from, from, slice), from + slice.size);
}

/** Types or pastes plain text, in which each line is a paragraph. */
export const typeText =
  (text: string): Edit =>
  (tr, editor) => {
    if (!makeRoom(tr, editor)) return;
    const marks = typingMarksOf(tr, editor.word.styles);
    const empty = paragraphLike(tr.selection.$from.parent);
    insertBlocks(
      tr,
      text.split(/\r\n?|\n/).map((line) => empty.copy(Fragment.from(textNodes(line, marks)))),
    );
  };

export const breakLine: Edit = (tr, editor) => {
  if (makeRoom(tr, editor))
    tr.insert(tr.selection.from, textNodes('\n', typingMarksOf(tr, editor.word.styles)));
};

export const insertItem =
  (item: Omit<Item, 'type' | 'wrappers'>): Edit =>
  (tr, editor) => {
    if (!makeRoom(tr, editor)) return;
    const wrappers = wrappersOf(typingMarksOf(tr, editor.word.styles));
    tr.insert(tr.selection.from, inlineNodes({ ...item, type: 'item', wrappers }));
  };

export const splitParagraph: Edit = (tr, editor) => {
  if (!makeRoom(tr, editor)) return;
  const { styles } = editor.word;
  const { parent, parentOffset, pos } = tr.selection.$from;
  const run = runOf(typingMarksOf(tr, styles));
  const attributes = paragraphOf(parent);
  const style = styles.ofParagraph(attributes.properties);
  const nextStyle = parentOffset === parent.content.size ? style?.settings.next?.val : undefined;

  if (nextStyle && nextStyle !== style?.id) {
    const properties = propertyXml('pStyle', { val: nextStyle });
    tr.split(pos, 1, [{ type: parent.type, attrs: { ...attributes, ...NEW_PARAGRAPH, properties } }]);
  } else {
    const attrs = parentOffset === 0 ? attributes : paragraphLike(parent).attrs;
    tr.split(pos, 1, [{ type: parent.type, attrs }]).setStoredMarks(marksFor([], run));
  }
};

/** In an empty list item, Enter goes up a level and then ends the list. Inside a content control it breaks the line. */
export const pressEnter: Edit = (tr, editor) => {
  const { $from, $to, empty } = tr.selection;
  const isEmptyLine = empty && $from.parent.isTextblock && $from.parent.childCount === 0;
  const place = isEmptyLine ? editor.word.numbering.placeOf(paragraphOf($from.parent).properties) : undefined;
  if (place) return (place.depth > 0 ? indent(-1) : leaveList)(tr, editor);

  const controlOf = (node: Node | null): number | undefined =>
    wrappersOf(node?.marks ?? []).find(({ kind }) => kind === 'control')?.id;
  const control = controlOf($from.nodeBefore);
  const isInControl = control !== undefined && control === controlOf($to.nodeAfter);
  (isInControl ? breakLine : splitParagraph)(tr, editor);
};

/** Whether Backspace (-1) or Delete (1) would only take a character, which the browser knows best how to do. */
export function deletesCharacter({ empty, $from }: Transaction['selection'], direction: 1 | -1): boolean {
  return empty && Boolean((direction < 0 ? $from.nodeBefore : $from.nodeAfter)?.isText);
}

/** Backspace or Delete anywhere else. A locked item is selected first, so that it never goes by accident. */
export const pressDelete =
  (direction: 1 | -1): Edit =>
  (tr, editor) => {
    const { $from, empty, from } = tr.selection;
    if (!empty) return clearSelection(tr, editor);
    const beside = direction < 0 ? $from.nodeBefore : $from.nodeAfter;
    const at = Math.min(from, from + direction);
    if (beside?.type === types.item) return void tr.setSelection(NodeSelection.create(tr.doc, at));
    if (beside) return void tr.delete(at, at + 1);

    const { properties } = paragraphOf($from.parent);
    const hasOwnList = parseFormat(properties).numPr && editor.word.numbering.placeOf(properties);
    if (direction < 0 && hasOwnList) leaveList(tr, editor);
    else joinParagraphs(tr, direction);
  };

function joinParagraphs(tr: Transaction, direction: 1 | -1): void {
  const { $from } = tr.selection;
  const seam = direction < 0 ? $from.before() : $from.after();
  const { nodeBefore: upper, nodeAfter: lower } = tr.doc.resolve(seam);
  const other = direction < 0 ? upper : lower;

  if (upper?.isTextblock && lower?.isTextblock) {
    // Removing an empty line must not give the text below it that line's format.
    if (upper.childCount === 0 && lower.childCount > 0) tr.delete(seam - upper.nodeSize, seam);
    else tr.join(seam);
  } else if (other?.isAtom && NodeSelection.isSelectable(other)) {
    tr.setSelection(NodeSelection.create(tr.doc, direction < 0 ? seam - 1 : seam));
  } else if ($from.parent.childCount === 0 && tr.doc.resolve($from.after()).nodeAfter?.isTextblock) {
    tr.delete($from.before(), $from.after());
  }
}
