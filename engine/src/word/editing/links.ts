import type { Node } from 'prosemirror-model';
import type { Selection } from 'prosemirror-state';
import { freshId } from '../../ooxml/package-edits';
import type { Wrapper } from '../model';
import { withProperties, type PropertyChanges } from '../properties';
import type { Styles } from '../styles';
import type { Edit } from './editor';
import { childrenOf, marksFor, paragraphsBetween, runOf, schema, types, wrappersOf } from './schema';
import { swapParagraphs } from './settle';
import { keepingSelection, mapInlines, restyleInline } from './text-format';
import { typingMarksOf } from './typing-look';

const NO_LINK_LOOK = { rStyle: undefined, color: undefined, u: undefined };

const linkOf = (node: Node | null): Wrapper | undefined =>
  wrappersOf(node?.marks ?? []).findLast(({ kind }) => kind === 'link');

/** The link that the cursor touches or that the selection begins in. */
export function selectedLink({ $from, empty }: Selection): Wrapper | undefined {
  return linkOf($from.nodeAfter) ?? (empty ? linkOf($from.nodeBefore) : undefined);
}

function linkLook(styles: Styles): PropertyChanges {
  const style = styles.all.find(({ name }) => name === 'Hyperlink');
  return style
    ? { ...NO_LINK_LOOK, rStyle: { val: style.id } }
    : { color: { val: '0563C1' }, u: { val: 'single' } };
}

function relink(node: Node, link: Wrapper | undefined, styles: Styles): Node {
  if (!link && !linkOf(node)) return node;
  const wrappers = wrappersOf(node.marks).filter(({ kind }) => kind !== 'link');
  // A tracked insertion may lie in a link, but not around one.
  const insertion = wrappers.findIndex(({ kind }) => kind === 'insertion');
  if (link) wrappers.splice(insertion < 0 ? wrappers.length : insertion, 0, link);
  const wrapped = node.mark(marksFor(wrappers, node.type === types.item ? undefined : runOf(node.marks)));
  if (link && linkOf(node)) return wrapped;
  return restyleInline(wrapped, (properties) =>
    withProperties('rPr', properties, link ? linkLook(styles) : NO_LINK_LOOK),
  );
}

/** The selection, or for a cursor the whole link that it touches. */
function linkRange(selection: Selection): { from: number; to: number } {
  const { $from, empty } = selection;
  const link = empty ? selectedLink(selection) : undefined;
  const pieces = link
    ? childrenOf({ node: $from.parent, at: $from.before() }).filter(
        ({ node }) => linkOf(node)?.id === link.id,
      )
    : [];
  const [first, last] = [pieces[0], pieces.at(-1)];
  return first && last ? { from: first.at, to: last.at + last.node.nodeSize } : selection;
}

/** Links the selection, or with `null` unlinks it. At a bare cursor the address becomes the link's text. */
export const setLink =
  (url: string | null): Edit =>
  (tr, { word: { styles } }) => {
    const link: Wrapper | undefined = url
      ? { kind: 'link', id: freshId(), open: '', close: '', target: url }
      : undefined;
    const range = linkRange(tr.selection);
    if (range.from < range.to) {
      const paragraphs = paragraphsBetween(tr.doc, range.from, range.to);
      keepingSelection(tr, () =>
        swapParagraphs(tr, paragraphs, (paragraph) =>
          mapInlines(paragraph, range, (node) => relink(node, link, styles)),
        ),
      );
    } else if (url) {
      const marks = typingMarksOf(tr, styles);
      tr.insert(
        range.from,
        relink(schema.text(url.replace(/^(mailto|tel):/, ''), marks), link, styles),
      ).setStoredMarks(marks);
    }
  };
