import { findMatches, type Match } from '@folio/contract/text/find';
import { nextTask } from '../../page/next-task';
import type { Matches } from '../view';
import type { Flow } from './flow';
import type { Piece, Place } from './source';

type FlowMatch = Match & Place;

const WORK_SLICE_MS = 40;

/** Finds text in all pieces and highlights it in those that are drawn. */
export class FlowSearch {
  private byPiece = new Map<number, FlowMatch[]>();
  private current?: FlowMatch;

  constructor(
    private readonly flow: Flow,
    private readonly pieces: Piece[],
  ) {}

  async find(query: string, signal: AbortSignal): Promise<Matches> {
    const matches = query.trim() === '' ? [] : await this.searchAll(query, signal);
    this.mark(matches);
    const top = this.flow.topPlace;
    const nearest = matches.findIndex(
      ({ piece, paragraph }) => piece > top.piece || (piece === top.piece && paragraph >= top.paragraph),
    );
    return {
      count: matches.length,
      nearest: Math.max(0, nearest),
      show: (index) => this.show(matches[index]),
    };
  }

  /** Highlights words in a paragraph, or all of it if they are not there. */
  reveal(place: Place, words: string): void {
    const text = this.pieces[place.piece]?.paragraphs()[place.paragraph]?.text ?? '';
    const [found = { start: 0, end: text.length }] = findMatches(text, words);
    const match = { ...place, ...found };
    this.mark([match]);
    this.show(match);
  }

  highlight(): void {
    const [others, current] = [new Highlight(), new Highlight()];
    for (const piece of this.flow.drawn.keys()) {
      const matches = this.byPiece.get(piece);
      if (!matches) continue;
      const paragraphs = this.flow.paragraphsOf(piece);
      for (const match of matches) {
        const paragraph = paragraphs[match.paragraph];
        if (paragraph) (match === this.current ? current : others).add(rangeIn(paragraph, match));
      }
    }
    CSS.highlights.set('match', others);
    CSS.highlights.set('current-match', current);
  }

  private mark(matches: FlowMatch[]): void {
    this.byPiece = Map.groupBy(matches, ({ piece }) => piece);
    this.current = undefined;
    this.highlight();
  }

  private async searchAll(query: string, signal: AbortSignal): Promise<FlowMatch[]> {
    const matches: FlowMatch[] = [];
    let pauseAt = performance.now() + WORK_SLICE_MS;
    for (const [piece, source] of this.pieces.entries()) {
      for (const [paragraph, { text }] of source.paragraphs().entries()) {
        for (const match of findMatches(text, query)) matches.push({ ...match, piece, paragraph });
      }
      if (performance.now() < pauseAt) continue;
      await nextTask();
      signal.throwIfAborted();
      pauseAt = performance.now() + WORK_SLICE_MS;
    }
    return matches;
  }

  private show(match: FlowMatch | undefined): void {
    const paragraph = match && this.flow.prepare(match);
    if (!paragraph) return;
    this.current = match;
    const range = rangeIn(paragraph, match);
    this.flow.paper.bringIntoView(
      range.startContainer.parentElement,
      () => range.getBoundingClientRect().top,
    );
    this.flow.update();
    this.highlight();
  }
}

/** Leaves out the paragraphs of text boxes inside `paragraph`. */
function rangeIn(paragraph: HTMLElement, { start, end }: Match): Range {
  const range = new Range();
  range.selectNodeContents(paragraph);
  const texts = document.createTreeWalker(paragraph, NodeFilter.SHOW_TEXT);
  let offset = 0;
  for (let node = texts.nextNode(); node && offset < end; node = texts.nextNode()) {
    if (node.parentElement?.closest('p') !== paragraph) continue;
    const length = node.nodeValue?.length ?? 0;
    if (start >= offset && start < offset + length) range.setStart(node, start - offset);
    if (end <= offset + length) range.setEnd(node, end - offset);
    offset += length;
  }
  return range;
}
