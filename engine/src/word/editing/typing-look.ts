import type { Mark, ResolvedPos } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import { parseFormat } from '../format';
import { PLAIN_RUN, type Run } from '../model';
import { markProperties, withProperties } from '../properties';
import type { Styles } from '../styles';
import { marksFor, paragraphOf, runOf, schema, wrappersOf } from './schema';
import type { Change } from './settle';

/** These record what someone else did to the paragraph's end mark, or hide it. */
const NOT_FOR_TEXT = {
  ins: undefined,
  del: undefined,
  moveFrom: undefined,
  moveTo: undefined,
  rPrChange: undefined,
  vanish: undefined,
  specVanish: undefined,
};

export function isPlaceholder(styles: Styles, { properties }: Run): boolean {
  return styles.lineage(parseFormat(properties).rStyle?.val)[0]?.name === 'Placeholder Text';
}

/** The look of the nearest text in the paragraph, or else of its end mark. */
function runAt($pos: ResolvedPos): Run {
  const { parent, parentOffset } = $pos;
  const text =
    parent.cut(0, parentOffset).children.findLast(({ isText }) => isText) ??
    parent.children.find(({ isText }) => isText);
  if (text || !parent.isTextblock) return runOf(text?.marks ?? []);
  return {
    ...PLAIN_RUN,
    properties: withProperties('rPr', markProperties(paragraphOf(parent).properties), NOT_FOR_TEXT),
  };
}

/** The marks of text that is typed at `$from`, or over all up to `$to`. */
export function marksForTyping(
  styles: Styles,
  $from: ResolvedPos,
  $to = $from,
  stored?: readonly Mark[] | null,
): Mark[] {
  const marks = stored ?? ($from.pos < $to.pos ? $from.marksAcross($to) : null) ?? $from.marks();
  const run = schema.marks.run.isInSet(marks) ? runOf(marks) : runAt($from);
  const properties = isPlaceholder(styles, run)
    ? withProperties('rPr', run.properties, { rStyle: undefined })
    : run.properties;
  // New words are not part of what someone else inserted, and must stay if that is rejected.
  const wrappers = wrappersOf(marks).filter(({ kind }) => kind !== 'insertion');
  return marksFor(wrappers, { ...run, properties });
}

export function typingMarksOf(
  { selection, storedMarks }: Pick<Transaction, 'selection' | 'storedMarks'>,
  styles: Styles,
): Mark[] {
  return marksForTyping(styles, selection.$from, selection.$to, storedMarks);
}

/** Sets the look before the first letter comes, because redrawing a word would end the keyboard's composing of it. */
export function prepareTyping(tr: Transaction, styles: Styles): void {
  const { empty, $from } = tr.selection;
  if (empty && $from.parent.isTextblock) tr.ensureMarks(typingMarksOf(tr, styles));
}

/** Autocorrect and dictation can put text into the page with no look at all. */
export function dressNewText(tr: Transaction, { from, to, oldTo }: Change, styles: Styles): void {
  tr.doc.nodesBetween(from, to, (node, at) => {
    if (!node.isText || schema.marks.run.isInSet(node.marks)) return;
    const run = runOf(marksForTyping(styles, tr.before.resolve(from), tr.before.resolve(oldTo)));
    tr.addMark(at, at + node.nodeSize, schema.marks.run.create(run));
  });
}
