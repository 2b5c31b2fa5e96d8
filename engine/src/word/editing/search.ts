import type { FindState } from '@folio/contract/engine/viewer';
import { FolioError } from '@folio/contract/errors';
import { findMatches, type Match } from '@folio/contract/text/find';
import type { Node } from 'prosemirror-model';
import { TextSelection } from 'prosemirror-state';
import { Transform } from 'prosemirror-transform';
import type { Styles } from '../styles';
import type { WordEditor } from './editor';
import { paragraphOf, paragraphsBetween, types } from './schema';
import { swapParagraphs } from './settle';
import { textNodes } from './to-nodes';
import { marksForTyping } from './typing-look';

/** In a folded stretch, `from` and `to` are both the position of the stretch. */
interface Hit {
  from: number;
  to: number;
}

function exactMatches(text: string, query: string): Match[] {
  const matches: Match[] = [];
  if (query === '') return matches;
  for (let at = text.indexOf(query); at >= 0; at = text.indexOf(query, at + query.length))
    matches.push({ start: at, end: at + query.length });
  return matches;
}

/** Finds and replaces one query. The current match is the selection. */
export class Search {
  private readonly known = new WeakMap<Node, Match[]>();
  private readonly counts = new WeakMap<Node, number>();

  constructor(
    private readonly editor: WordEditor,
    readonly query: string,
    readonly isExact = false,
  ) {}

  /** In the document's order. Blocks that end before `from` are not read. */
  *hits(from = 0): Generator<Hit> {
    if (this.query !== '') yield* this.hitsIn(this.editor.state.doc.children, 0, from);
  }

  /** Selects the first match from the selection on (0), or the next or the previous one. */
  step(direction: 0 | 1 | -1): FindState {
    const { editor } = this;
    const hits = [...this.hits()];
    const { from, to } = editor.state.selection;
    const found =
      direction < 0
        ? hits.findLastIndex((hit) => hit.from < from)
        : Math.max(
            0,
            hits.findIndex((hit) => hit.from >= (direction > 0 ? to : from)),
          );
    const index = (found + hits.length) % hits.length;
    if (hits.length === 0) return { current: 0, total: 0 };

    editor.refold((tr) => editor.folding.unfold(tr, ({ at }) => at === hits[index]?.from));
    const hit = [...this.hits()][index];
    if (hit) editor.select(hit.from, hit.to);
    return { current: index + 1, total: hits.length };
  }

  /** Replaces the first match from the selection on. It reads no further than that. */
  replaceNext(text: string): void {
    const { editor } = this;
    const folded = this.nextHit();
    editor.refold((tr) => editor.folding.unfold(tr, ({ at }) => at === folded.from));
    const { from, to } = this.nextHit();
    editor.edit((tr) => {
      swapParagraphs(tr, paragraphsBetween(tr.doc, from, to), ({ node, at }) =>
        replaceIn(node, [{ start: from - at - 1, end: to - at - 1 }], text, editor.word.styles),
      );
      tr.setSelection(TextSelection.create(tr.doc, from + text.length));
    });
  }

  replaceAll(text: string): void {
    const { editor } = this;
    const places = new Set(Array.from(this.hits(), ({ from }) => from));
    editor.refold((tr) => editor.folding.unfold(tr, ({ at }) => places.has(at)));
    editor.edit((tr) => {
      const paragraphs = paragraphsBetween(tr.doc, 0, tr.doc.content.size).filter(
        ({ node }) => this.matchesIn(node).length > 0,
      );
      swapParagraphs(tr, paragraphs, ({ node }) =>
        replaceIn(node, this.matchesIn(node), text, editor.word.styles),
      );
    });
  }

  private nextHit(): Hit {
    const { from } = this.editor.state.selection;
    for (const hit of this.hits(from)) if (hit.from >= from) return hit;
    const [first] = this.hits();
    if (!first) throw new FolioError('textNotFound');
    return first;
  }

  private *hitsIn(nodes: readonly Node[], start: number, from = 0): Generator<Hit> {
    let end = start;
    for (const node of nodes) {
      const at = end;
      end += node.nodeSize;
      if (end <= from) continue;
      if (node.isTextblock)
        yield* this.matchesIn(node).map((match) => ({ from: at + 1 + match.start, to: at + 1 + match.end }));
      else if (node.type === types.folded) yield* Array<Hit>(this.countIn(node)).fill({ from: at, to: at });
      else yield* this.hitsIn(node.children, at + 1, from);
    }
  }

  private countIn(folded: Node): number {
    const count = this.counts.get(folded) ?? [...this.hitsIn(this.editor.folding.nodesOf(folded), 0)].length;
    this.counts.set(folded, count);
    return count;
  }

  private matchesIn(paragraph: Node): Match[] {
    const matches =
      this.known.get(paragraph) ??
      (this.isExact ? exactMatches : findMatches)(paragraph.textContent, this.query);
    this.known.set(paragraph, matches);
    return matches;
  }
}

/** New text takes the look and the link of the first character that it replaces. */
function replaceIn(paragraph: Node, matches: Match[], text: string, styles: Styles): Node {
  const change = new Transform(paragraph);
  for (const { start, end } of matches.toReversed()) {
    const marks = marksForTyping(styles, paragraph.resolve(start), undefined, paragraph.nodeAt(start)?.marks);
    change.replaceWith(start, end, textNodes(text, marks));
  }
  const markers = paragraphOf(paragraph).markers.map((placed) => ({
    ...placed,
    offset: change.mapping.map(placed.offset, -1),
  }));
  return types.paragraph.create({ ...paragraph.attrs, markers }, change.doc.content);
}
