// What a node looks like because of its neighbours: list numbers, and the borders and bands of cells.
import type { Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import { AttrStep } from 'prosemirror-transform';
import { Decoration, DecorationSet } from 'prosemirror-view';
import type { WordEditor } from '../../word/editing/editor';
import { childrenOf, foldedOf, paragraphOf, shapeOf, types, type Located } from '../../word/editing/schema';
import type { Search } from '../../word/editing/search';
import { changeOf } from '../../word/editing/settle';
import { listPlacesIn } from '../../word/list-places';
import { cellAttributes } from '../../word/look/table-look';
import { ListCounter } from '../../word/numbering';
import { span } from '../reading/item-painter';

/** Typing within one paragraph changes no number and no border. */
function isTyping(tr: Transaction): boolean {
  if (tr.steps.some((step) => step instanceof AttrStep && step.attr !== 'markers')) return false;
  const change = changeOf(tr);
  if (!change) return true;
  const staysInParagraph = (doc: Node, to: number): boolean => {
    const $from = doc.resolve(change.from);
    return (
      $from.parent.isTextblock &&
      to <= $from.end() &&
      !paragraphOf($from.parent).markers.some(({ marker }) => marker.isComment)
    );
  };
  return staysInParagraph(tr.before, change.oldTo) && staysInParagraph(tr.doc, change.to);
}

export class Decorations {
  search?: Search;
  private structure: DecorationSet;
  private readonly cellLooks = new WeakMap<Node, Record<string, string>[][]>();

  constructor(
    private readonly editor: WordEditor,
    private readonly commentLabel: string,
  ) {
    this.structure = this.build();
  }

  follow(transactions: Transaction[]): void {
    this.structure = transactions.every(isTyping)
      ? transactions.reduce((set, { mapping, doc }) => set.map(mapping, doc), this.structure)
      : this.build();
  }

  current(): DecorationSet {
    const { doc, selection } = this.editor.state;
    const hits = [...(this.search?.hits() ?? [])].filter(({ from, to }) => from < to);
    const highlights = hits.map(({ from, to }) =>
      Decoration.inline(from, to, { class: from === selection.from ? 'current match' : 'match' }),
    );
    return this.structure.add(doc, highlights);
  }

  private build(): DecorationSet {
    const { state, word, folding } = this.editor;
    const found: Decoration[][] = [];
    let counter = new ListCounter();
    let uncounted: Node[] = [];

    state.doc.descendants((node, at) => {
      if (node.type === types.story) [counter, uncounted] = [new ListCounter(), []];
      if (node.type === types.folded) uncounted.push(node);
      if (node.type === types.table) found.push(this.cells({ node, at }));
      if (!node.isTextblock) return true;

      found.push(this.comments({ node, at }));
      const place = word.numbering.countedPlaceOf(paragraphOf(node).properties, node.childCount === 0);
      if (!place) return false;
      for (const { story, range } of uncounted.splice(0).map((folded) => folding.locate(foldedOf(folded)))) {
        counter.skip(listPlacesIn(word.numbering, story, range));
      }
      found.push([Decoration.node(at, at + node.nodeSize, { 'data-label': counter.next(place) })]);
      return false;
    });
    return DecorationSet.create(state.doc, found.flat());
  }

  private cells(table: Located): Decoration[] {
    const looks = this.cellLooks.get(table.node) ?? cellAttributes(this.editor.looks, shapeOf(table.node));
    this.cellLooks.set(table.node, looks);
    return childrenOf(table).flatMap((row, rowIndex) =>
      childrenOf(row).map(({ node, at }, index) =>
        Decoration.node(at, at + node.nodeSize, looks[rowIndex]?.[index] ?? {}),
      ),
    );
  }

  private comments({ node, at }: Located): Decoration[] {
    return paragraphOf(node)
      .markers.filter(({ marker }) => marker.isComment)
      .map(({ offset }) =>
        Decoration.widget(at + 1 + offset, () => span('item chip', this.commentLabel), { key: 'comment' }),
      );
  }
}
