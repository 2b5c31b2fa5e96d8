// What was copied in this document stays in memory with all its formats. From the system's clipboard comes
// only plain text, so no XML or HTML from outside ever reaches the file.
import type { Mark, Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import { freshId } from '../../ooxml/package-edits';
import type { Story } from '../document';
import type { Item } from '../model';
import type { Edit, WordEditor } from './editor';
import {
  around,
  foldedOf,
  frameOf,
  itemOf,
  marksFor,
  NEW_PARAGRAPH,
  paragraphOf,
  runOf,
  textBoxOf,
  types,
  wrappersOf,
} from './schema';
import { inlineNodes } from './to-nodes';
import { insertBlocks, makeRoom, paragraphLike } from './typing';
import { typingMarksOf } from './typing-look';

export interface Copied {
  story: Story | undefined;
  blocks: Node[];
  text: string;
}

/** These name nothing outside themselves, so there can be any number of them anywhere. */
const SELF_CONTAINED: Item['kind'][] = ['symbol', 'equation', 'pageBreak', 'columnBreak'];

export function copySelection(editor: WordEditor): Copied {
  editor.refold((tr) => editor.folding.unfoldSelection(tr));
  const {
    doc,
    selection: { from, to, $from, $to },
  } = editor.state;
  const blocks: Node[] = [];
  doc.nodesBetween(from, to, (node, at) => {
    const isWhole =
      (node.type === types.table || node.type === types.textBox) && from <= at && at + node.nodeSize <= to;
    if (isWhole) blocks.push(node);
    if (node.isTextblock)
      blocks.push(node.cut(Math.max(0, from - at - 1), Math.min(node.content.size, to - at - 1)));
    return !isWhole && !node.isTextblock;
  });
  const story = editor.storyAt($from);
  return { story: story === editor.storyAt($to) ? story : undefined, blocks, text: plainText(doc, from, to) };
}

function plainText(node: Node, from = 0, to = node.content.size): string {
  return node.textBetween(from, to, '\n', (leaf) =>
    leaf.type === types.item ? itemOf(leaf).text : leaf.textContent,
  );
}

/** For a cursor it is the text of its paragraph. */
export function selectedText(editor: WordEditor): string {
  const { empty, $from } = editor.state.selection;
  return empty ? plainText($from.parent) : copySelection(editor).text;
}

export const paste =
  (copied: Copied): Edit =>
  (tr, editor) => {
    if (!makeRoom(tr, editor)) return;
    const { parent } = tr.selection.$from;
    const pasting = new Pasting(tr, editor, copied);
    const blocks = copied.blocks.flatMap((block) => pasting.block(block, paragraphOf(parent).wrappers));
    if (!blocks[0]?.isTextblock) blocks.unshift(paragraphLike(parent));
    // The text after the cursor stays in a paragraph with its own format.
    blocks.push(paragraphLike(parent, blocks.at(-1)?.isTextblock ? blocks.pop()?.content : undefined));

    const { $from } = tr.selection;
    const [first, second] = blocks;
    insertBlocks(tr, blocks);
    if (first && second && $from.parentOffset === 0)
      tr.setNodeAttribute($from.before(), 'properties', paragraphOf(first).properties);
  };

/** Makes copied nodes fit for their new place, where no id may come twice and no relationship may be missing. */
class Pasting {
  private readonly isSameStory: boolean;
  private readonly isInTextBox: boolean;
  private readonly marks: Mark[];

  constructor(
    private readonly tr: Transaction,
    private readonly editor: WordEditor,
    { story }: Copied,
  ) {
    this.isSameStory = story === editor.storyAt(tr.selection.$from);
    this.isInTextBox = around(tr.selection.$from, 'textBox') !== undefined;
    this.marks = typingMarksOf(tr, editor.word.styles);
  }

  block(node: Node, wrappers: Item['wrappers'] = []): Node[] {
    if (node.isTextblock) {
      return [
        types.paragraph.create(
          { ...node.attrs, ...NEW_PARAGRAPH, wrappers },
          node.children.flatMap((inline) => this.inline(inline)),
        ),
      ];
    }
    if (node.type === types.textBox && !this.wasCut(textBoxOf(node).drawingStart)) {
      return node.children.flatMap((child) => this.block(child, wrappers));
    }
    const { propertiesElement, grid } = frameOf(node);
    const attributes = node.type === types.textBox ? node.attrs : { propertiesElement, grid, wrappers };
    return [
      node.type.create(
        attributes,
        node.children.flatMap((child) => this.block(child)),
      ),
    ];
  }

  private inline(node: Node): Node[] {
    const links = wrappersOf(node.marks).filter(({ kind, target }) => kind === 'link' && target);
    const wrappers = [
      ...wrappersOf(this.marks).filter(({ kind }) => kind === 'control'),
      ...links.slice(-1).map((link) => ({ ...link, open: '', close: '' })),
    ];
    if (node.type !== types.item) return [node.mark(marksFor(wrappers, runOf(node.marks)))];

    const item = { ...itemOf(node), wrappers };
    if (item.kind === 'picture' && (this.isSameStory || item.start === undefined)) {
      return inlineNodes({
        ...item,
        xml: item.xml.replace(/(?<=:docPr\s(?:[^<>]*\s)?id=["'])\d+/g, String(freshId())),
      });
    }
    if (SELF_CONTAINED.includes(item.kind) || this.wasCut(item.start)) return inlineNodes(item);
    return inlineNodes({
      type: 'text',
      text: item.text,
      run: item.shown?.[0]?.run ?? runOf(this.marks),
      wrappers,
    });
  }

  /** Whether what was read at `start` has left this story, so that pasting it only moves it. */
  private wasCut(start = 0): boolean {
    let isThere = false;
    this.tr.selection.$from.node(1).descendants((node) => {
      if (node.type === types.item) isThere ||= itemOf(node).start === start;
      if (node.type === types.textBox) isThere ||= textBoxOf(node).drawingStart === start;
      if (node.type !== types.folded) return;
      const { range } = this.editor.folding.locate(foldedOf(node));
      isThere ||= range.start <= Math.abs(start) && Math.abs(start) < range.end;
    });
    return this.isSameStory && !this.isInTextBox && !isThere;
  }
}
