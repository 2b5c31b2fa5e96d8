import type { Node } from 'prosemirror-model';
import type { EditorProps, NodeView, NodeViewConstructor } from 'prosemirror-view';
import type { WordEditor } from '../../word/editing/editor';
import { foldedOf, frameOf, itemOf, paragraphOf, runOf, wrappersOf } from '../../word/editing/schema';
import { tableCss } from '../../word/look/table-look';
import { estimatedHeightPx, styleParagraph, tableFrame, wrapperSpan } from '../reading/block-painter';
import type { ItemPainter } from '../reading/item-painter';
import { Drawn } from './drawn';

function box(className: string, label?: string): HTMLElement {
  const element = Object.assign(document.createElement('div'), { className });
  if (label !== undefined) element.dataset.label = label;
  return element;
}

/** Keeps its element when the node's attributes change, because a new element would end the keyboard's composing. */
function restyling(
  first: Node,
  view: NodeView,
  lookOf: (node: Node) => string,
  restyle: (node: Node) => void,
): NodeView {
  let look = lookOf(first);
  restyle(first);
  return {
    ...view,
    update: (node) => {
      if (node.type !== first.type) return false;
      if (lookOf(node) !== look) restyle(node);
      look = lookOf(node);
      return true;
    },
  };
}

/** Draws the editor's nodes with the reading view's painters. */
export function editorViews(
  editor: WordEditor,
  items: ItemPainter,
): Pick<EditorProps, 'nodeViews' | 'markViews' | 'domParser'> {
  const { looks, labels } = items;
  const drawn = new Drawn();
  const holding = (dom: HTMLElement): NodeView => ({ dom, contentDOM: dom });

  const nodeViews: Record<string, NodeViewConstructor> = {
    story: (node) => {
      const story = editor.storyOf(node);
      return holding(story.kind === 'body' ? box('body') : box('side-text', items.nameOf(story)));
    },
    paragraph: (first) => {
      const dom = document.createElement('p');
      const propertiesOf = (node: Node): string => paragraphOf(node).properties;
      return restyling(first, holding(dom), propertiesOf, (node) =>
        styleParagraph(looks, drawn.tag(dom, node), propertiesOf(node)),
      );
    },
    table: (first) => {
      const { frame, table } = tableFrame();
      const lookOf = (node: Node): string => frameOf(node).propertiesElement + frameOf(node).grid;
      return restyling(first, { dom: frame, contentDOM: table.createTBody() }, lookOf, (node) => {
        table.style.cssText = tableCss(looks, frameOf(node));
      });
    },
    textBox: () => {
      const dom = box('text-box', labels.textBox);
      dom.style.cssText = looks.documentCss();
      return holding(dom);
    },
    sectionBreak: () => ({ dom: box('item break', labels.sectionBreak) }),
    locked: () => ({ dom: box('item chip', labels.object) }),
    folded: (node) => {
      const dom = box('folded');
      dom.style.height = `${foldedOf(node).heightPx ?? estimatedHeightPx(editor.folding.locate(foldedOf(node)).range)}px`;
      return { dom };
    },
    item: (node, { state }, getPos) => ({
      dom: drawn.tag(items.item(itemOf(node), editor.storyAt(state.doc.resolve(getPos() ?? 0))), node),
    }),
  };

  return {
    domParser: drawn.parser,
    nodeViews,
    markViews: {
      run: (mark) => ({ dom: drawn.tag(items.run(runOf([mark]).properties), mark) }),
      openWrappers: (mark) => ({ dom: drawn.tag(wrapperSpan(wrappersOf([mark])), mark) }),
      closedWrappers: (mark) => ({ dom: drawn.tag(wrapperSpan(wrappersOf([mark])), mark) }),
    },
  };
}
