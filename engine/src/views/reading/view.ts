import {
  linkTapped,
  selectionChanged,
  viewMoved,
  type Passage,
  type Selection,
  type ViewPosition,
  type ViewState,
} from '@folio/contract/engine/viewer';
import { throttled } from '../throttled';
import type { DocumentView, Matches, ViewRequest } from '../view';
import { Flow } from './flow';
import { FlowSearch } from './flow-search';
import type { Paper } from './paper';
import type { Piece, Place, ReadingSource } from './source';

const wholeParagraphsIn = (piece: Piece): number =>
  piece.paragraphs().length - (piece.endsMidParagraph ? 1 : 0);

/** Text reflowed to the screen's width. */
export class ReadingView implements DocumentView {
  readonly mode = 'reading';
  private readonly flow: Flow;
  private readonly search: FlowSearch;

  constructor(
    { context, position }: ViewRequest,
    paper: Paper,
    private readonly source: ReadingSource,
  ) {
    this.flow = new Flow(paper, source.pieces, () => this.search.highlight());
    this.search = new FlowSearch(this.flow, source.pieces);
    this.goTo(position ?? { page: 1, offset: 0 });

    const reportPosition = throttled<void>(() => context.emit(viewMoved, this.state()));
    paper.onMove(() => {
      this.flow.update();
      reportPosition();
    });
    document.addEventListener(
      'selectionchange',
      throttled(() => context.emit(selectionChanged, this.selection())),
    );
    document.addEventListener('copy', () => this.flow.drawSelection());
    paper.sheet.addEventListener('click', ({ target }) => {
      const data =
        target instanceof Element
          ? target.closest<HTMLElement>('[data-target], .note-mark')?.dataset
          : undefined;
      if (data?.target && !data.target.startsWith('#')) return context.emit(linkTapped, { url: data.target });
      const place = data && source.placeOfTarget?.(data);
      if (place) this.flow.goTo(place);
    });
  }

  state(): ViewState {
    return {
      position: { page: this.pageOf(this.flow.topPlace), offset: this.flow.offset },
      pageCount: this.source.pageCount,
    };
  }

  goTo({ page, offset }: ViewPosition): void {
    if (offset === 0 && page > 1) this.flow.goTo(this.source.placeOfPage(page));
    else this.flow.goToOffset(offset);
  }

  find(query: string, signal: AbortSignal): Promise<Matches> {
    return this.search.find(query, signal);
  }

  reveal({ location, text }: Passage): void {
    let { paragraph } = location;
    for (const [piece, source] of this.source.pieces.entries()) {
      if (paragraph < source.paragraphs().length) return this.search.reveal({ piece, paragraph }, text);
      paragraph -= wholeParagraphsIn(source);
    }
  }

  private pageOf({ piece, paragraph }: Place): number {
    return this.source.pieces[piece]?.paragraphs()[paragraph]?.page ?? 1;
  }

  private selection(): Selection | null {
    const selection = document.getSelection();
    const text = selection?.toString().trim();
    if (!selection || !text) return null;
    const range = selection.getRangeAt(0);
    // Selecting a whole paragraph reaches to the very start of the next one.
    const holdsText = (line: HTMLElement): boolean =>
      range.intersectsNode(line) && !(range.endOffset === 0 && line === range.endContainer);
    const last = Array.from(this.flow.paper.sheet.querySelectorAll('p')).findLast(holdsText);
    if (!last) return null;
    const place = this.flow.placeOf(last);
    const before = this.source.pieces
      .slice(0, place.piece)
      .reduce((count, piece) => count + wholeParagraphsIn(piece), 0);
    return { text, page: this.pageOf(place), paragraph: before + place.paragraph };
  }
}
