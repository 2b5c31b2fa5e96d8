import type { Node } from 'prosemirror-model';
import { NodeSelection, type Selection, type Transaction } from 'prosemirror-state';
import { freshId } from '../../ooxml/package-edits';
import type { NewPicture } from '../../ooxml/prepare-picture';
import { paragraphXml, tableXml } from '../build/elements';
import { CENTRED, fittedDrawing } from '../build/pictures';
import { PLAIN_RUN, type Item, type Wrapper } from '../model';
import { textWidthOf } from '../page-setup';
import { readPicture, scalePicture } from '../picture';
import { parseBlocks } from '../read-blocks';
import { putCursor } from './clear';
import type { Edit, WordEditor } from './editor';
import { around, itemOf, paragraphOf, types } from './schema';
import { cellWidth } from './tables';
import { inlineNodes, toNodes } from './to-nodes';
import { insertItem, splitParagraph } from './typing';

const CELL_MARGINS_POINTS = 11;
const CELL_PARAGRAPH = '<w:spacing w:before="40" w:after="40"/>';

function widthAtCursor(tr: Transaction, { word }: WordEditor): number {
  const cell = cellWidth(tr);
  return cell === undefined ? textWidthOf(word) : Math.max(cell / 2, cell - CELL_MARGINS_POINTS);
}

export function canBreakPage({ $from }: Selection, editor: WordEditor): boolean {
  return editor.storyAt($from).kind === 'body' && !around($from, 'cell', 'textBox');
}

export const breakPage: Edit = (tr, editor) => {
  if (!canBreakPage(tr.selection, editor)) return;
  insertItem({ kind: 'pageBreak', xml: '<w:br w:type="page"/>', run: PLAIN_RUN, text: '\n' })(tr, editor);
  splitParagraph(tr, editor);
};

/** Nodes that were read from our own XML have no place in the file's source. */
function asNew(node: Node, wrappers: Wrapper[] = []): Node {
  return node.type.create(
    { ...node.attrs, source: null, wrappers },
    node.children.map((child) => asNew(child)),
  );
}

/** The table takes the place above an empty paragraph, and otherwise follows the cursor's paragraph. */
export const insertTable =
  (rows: number, columns: number): Edit =>
  (tr, editor) => {
    const { $to } = tr.selection;
    if (!$to.parent.isTextblock) return;
    const cells = Array.from({ length: rows }, () =>
      Array<string>(columns).fill(paragraphXml('', CELL_PARAGRAPH)),
    );
    const widths = Array<number>(columns).fill(widthAtCursor(tr, editor) / columns);
    const { wrappers } = paragraphOf($to.parent);
    const table = toNodes(
      editor.storyAt($to).part,
      parseBlocks(tableXml(cells, widths, editor.word.isStrict)),
    ).map((node) => asNew(node, wrappers));

    // Word makes one table of two that touch.
    const above = tr.doc.resolve($to.before()).nodeBefore;
    const fitsAbove = $to.parent.childCount === 0 && above?.type !== types.table;
    const at = fitsAbove ? $to.before() : $to.after();
    putCursor(tr.insert(at, fitsAbove ? table : [...table, types.paragraph.create({ wrappers })]), at);
  };

/** `below` gives the picture a paragraph of its own after the selection, and leaves the selected text as it is. */
export const insertPicture =
  (picture: NewPicture & { aiGenerated?: boolean }, below = false): Edit =>
  (tr, editor) => {
    const id = `addedPicture${freshId()}`;
    editor.additions.pictures.set(id, picture);
    const xml = fittedDrawing(editor.word, picture, id, widthAtCursor(tr, editor));
    const item: Item = { type: 'item', kind: 'picture', xml, run: PLAIN_RUN, text: '', wrappers: [] };
    const { $to } = tr.selection;
    if (!below || !$to.parent.isTextblock) return insertItem(item)(tr, editor);
    const { wrappers } = paragraphOf($to.parent);
    putCursor(
      tr.insert($to.after(), types.paragraph.create({ properties: CENTRED, wrappers }, inlineNodes(item))),
      $to.after() + 2,
    );
  };

export function selectedPicture(selection: Selection): Node | undefined {
  const node = selection instanceof NodeSelection ? selection.node : undefined;
  return node?.type === types.item &&
    itemOf(node).kind === 'picture' &&
    readPicture(itemOf(node).xml).width > 0
    ? node
    : undefined;
}

export const setPictureWidth =
  (percent: number): Edit =>
  (tr, { word }) => {
    const node = selectedPicture(tr.selection);
    if (!node) return;
    const item = itemOf(node);
    const factor = (textWidthOf(word) * percent) / 100 / readPicture(item.xml).width;
    tr.setNodeAttribute(tr.selection.from, 'item', { ...item, xml: scalePicture(item.xml, factor) });
  };

/** Whether a picture that AI made has been put in and is still there. */
export function holdsAiPicture({ state, additions }: WordEditor): boolean {
  const ids = [...additions.pictures].flatMap(([id, { aiGenerated }]) => (aiGenerated ? [id] : []));
  let isFound = false;
  state.doc.descendants((node) => {
    isFound ||= node.type === types.item && ids.some((id) => itemOf(node).xml.includes(id));
  });
  return isFound;
}
