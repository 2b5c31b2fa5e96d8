import type { Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import type { Story, WordDocument } from '../document';
import type { Range } from '../model';
import { readStretch } from '../read-blocks';
import { foldedOf, topBlocksOf, types, type Located, type StretchId } from './schema';
import { toNodes } from './to-nodes';

/** A stretch whose nodes lie in the document just as they were read. */
export interface Unchanged {
  id: StretchId;
  from: number;
  to: number;
}

/**
 * A stretch that is far from the screen and unchanged is one `folded` node. So opening, typing, drafts and
 * saving cost what the user has touched, however long the file is.
 */
export class Folding {
  private readonly read = new Map<Range, Node[]>();
  private readonly origins = new WeakMap<Node, { id: StretchId; nodes: Node[]; isPinned: boolean }>();

  constructor(private readonly word: WordDocument) {}

  /** The whole file, folded. */
  foldedDocument(): Node {
    const stories = this.word.stories.flatMap(({ stretches, kind }, story) => {
      const blocks = stretches.map((_, stretch) => types.folded.create({ story, stretch }));
      if (blocks.length === 0 && kind !== 'body') return [];
      return types.story.create({ index: story }, blocks.length > 0 ? blocks : types.paragraph.create());
    });
    return types.doc.create(null, stories);
  }

  locate(id: StretchId): { story: Story; range: Range } {
    const story = this.word.stories[id.story];
    const range = story?.stretches[id.stretch];
    if (!story || !range) throw new RangeError('The file has no such stretch.');
    return { story, range };
  }

  nodesOf(folded: Node): Node[] {
    const id = foldedOf(folded);
    const { story, range } = this.locate(id);
    const known = this.read.get(range);
    if (known) return known;
    const origin = { id, nodes: toNodes(story.part, readStretch(story.part, range)), isPinned: false };
    for (const node of origin.nodes) this.origins.set(node, origin);
    this.read.set(range, origin.nodes);
    return origin.nodes;
  }

  unfold(tr: Transaction, isWanted: (folded: Located) => boolean): void {
    const wanted = topBlocksOf(tr.doc).filter((block) => block.node.type === types.folded && isWanted(block));
    for (const { node, at } of wanted.reverse()) tr.replaceWith(at, at + 1, this.nodesOf(node));
  }

  /** Unfolds all that the selection holds or touches. */
  unfoldSelection(tr: Transaction): void {
    const { from, to } = tr.selection;
    this.unfold(tr, ({ at }) => at + 2 >= from && at - 1 <= to);
  }

  /** The stretches that could be folded. The ends stay open, because the system's Select all reaches only what is open. */
  foldable({ doc, selection }: Transaction, { evenPinned = false } = {}): Unchanged[] {
    const blocks = topBlocksOf(doc);
    return blocks.flatMap(({ node, at: from }, first) => {
      const origin = this.origins.get(node);
      const next = origin && blocks[first + origin.nodes.length];
      if (!origin || !next || first === 0 || (origin.isPinned && !evenPinned)) return [];
      if (!origin.nodes.every((read, index) => blocks[first + index]?.node === read)) return [];
      const to = origin.nodes.reduce((end, { nodeSize }) => end + nodeSize, from);
      return selection.to + 1 >= from && selection.from - 1 <= to ? [] : [{ id: origin.id, from, to }];
    });
  }

  fold(tr: Transaction, stretches: (Unchanged & { heightPx?: number })[]): void {
    for (const { id, from, to, heightPx = null } of stretches.toReversed())
      tr.replaceWith(from, to, types.folded.create({ ...id, heightPx }));
  }

  /** Keeps the stretches around an edit open for good, because Undo and Redo name positions in them. */
  pin(doc: Node, from: number, to: number): void {
    doc.nodesBetween(Math.max(0, from - 1), Math.min(doc.content.size, to + 1), (node) => {
      const origin = this.origins.get(node);
      if (origin) origin.isPinned = true;
      return node.type === types.story;
    });
  }
}
