// The format that a place in the editor really has, with all that it inherits.
import type { ResolvedPos } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import { cascade, type Format } from '../format';
import type { Looks } from '../look/looks';
import { TableStyle } from '../look/table-look';
import { around, frameOf, itemOf, paragraphOf, runOf, types } from './schema';
import { typingMarksOf } from './typing-look';

function ofTableStyle({ word }: Looks, $pos: ResolvedPos, name: 'pPr' | 'rPr'): Format {
  const table = around($pos, 'table');
  if (!table) return {};
  const [row, index] = [$pos.index(table.depth), $pos.index(table.depth + 1)];
  const position = {
    row,
    index,
    isInLastRow: row === table.node.childCount - 1,
    isLastInRow: index === table.node.child(row).childCount - 1,
  };
  return new TableStyle(word.styles, frameOf(table.node).propertiesElement).formatAt(position, name);
}

export function propertiesAt({ parent }: ResolvedPos): string {
  return parent.isTextblock ? paragraphOf(parent).properties : '';
}

export function paragraphFormatAt(looks: Looks, $pos: ResolvedPos): Format {
  return cascade(
    looks.defaultParagraph,
    ofTableStyle(looks, $pos, 'pPr'),
    looks.paragraphFormat(propertiesAt($pos)),
  );
}

export function textFormatAt(looks: Looks, $pos: ResolvedPos, runProperties: string): Format {
  return cascade(
    looks.defaultText,
    ofTableStyle(looks, $pos, 'rPr'),
    looks.textFormat(propertiesAt($pos)),
    looks.runFormat(runProperties),
  );
}

/** That of the selection's first character, or of the next one to be typed. */
export function selectedTextFormat(
  looks: Looks,
  state: Pick<Transaction, 'selection' | 'storedMarks'>,
): Format {
  const { $from, from, to } = state.selection;
  let first: Format | undefined;
  $from.doc.nodesBetween(from, to, (node, at) => {
    const item = node.type === types.item ? itemOf(node) : undefined;
    const run = node.isText ? runOf(node.marks) : item?.shown?.[0]?.run;
    if (run && from < to && item?.kind !== 'deletion')
      first ??= textFormatAt(looks, $from.doc.resolve(at), run.properties);
    return !first;
  });
  return first ?? textFormatAt(looks, $from, runOf(typingMarksOf(state, looks.word.styles)).properties);
}
