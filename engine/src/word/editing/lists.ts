import type { ListKind } from '@folio/contract/engine/word-editor';
import type { Node } from 'prosemirror-model';
import { listItemXml } from '../build/lists';
import { isBullet, type ListPlace } from '../numbering';
import { withProperties } from '../properties';
import type { Edit, WordEditor } from './editor';
import { formatParagraphs, selectedParagraphs } from './paragraph-format';
import { paragraphOf } from './schema';

/** Word's way to say that a paragraph is in no list, although its style is. */
const NO_LIST = listItemXml(0, 0);

export function listKindOf(place: ListPlace | undefined): ListKind | undefined {
  return place && (isBullet(place) ? 'bullets' : 'numbers');
}

export const leaveList: Edit = formatParagraphs(({ properties }, { word }) => {
  const isListByStyle = word.numbering.placeOf(withProperties('pPr', properties, { numPr: undefined }));
  return { numPr: isListByStyle ? NO_LIST : undefined, ind: undefined };
});

/** Goes on with the list just above if that is of the same kind, and otherwise starts a new one. */
export const toggleList =
  (kind: ListKind): Edit =>
  (tr, editor) => {
    const { numbering } = editor.word;
    const placeOf = (node: Node | null): ListPlace | undefined =>
      node?.isTextblock ? numbering.placeOf(paragraphOf(node).properties) : undefined;
    const [first] = selectedParagraphs(tr);
    if (!first) return;
    if (listKindOf(placeOf(first.node)) === kind) return leaveList(tr, editor);

    const above = placeOf(tr.doc.resolve(first.at).nodeBefore);
    const goesOn = above && listKindOf(above) === kind && !above.level.settings.pStyle;
    const listId = goesOn ? above.listId : startList(editor, kind);
    formatParagraphs(({ properties }) => ({
      numPr: listItemXml(listId, numbering.placeOf(properties)?.depth ?? 0),
      ind: undefined,
    }))(tr, editor);
  };

function startList(editor: WordEditor, kind: ListKind): number {
  const id = editor.word.numbering.unusedId();
  editor.addList({ id, kind });
  return id;
}
