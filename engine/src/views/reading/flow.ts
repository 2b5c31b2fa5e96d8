import { clamp } from '@folio/contract/clamp';
import { addBox } from '../surface';
import type { Paper } from './paper';
import type { Piece, Place } from './source';

const DRAW_WITHIN_SCREENS = 1;
const KEEP_WITHIN_SCREENS = 3;

/** Browsers can't lay out much more than 30 million pixels. */
const MAX_ESTIMATED_PX = 8_000_000;

/** A column of pieces, of which only those near the screen are drawn. The others are empty boxes. */
export class Flow {
  readonly drawn = new Map<number, HTMLElement>();
  private readonly boxes: HTMLElement[];

  /** `onDrawn` hears when pieces have come or gone. */
  constructor(
    readonly paper: Paper,
    private readonly pieces: Piece[],
    private readonly onDrawn: () => void,
  ) {
    const total = pieces.reduce((sum, piece) => sum + piece.estimatedHeightPx, 0);
    const scale = Math.min(1, MAX_ESTIMATED_PX / total);
    this.boxes = pieces.map(({ estimatedHeightPx }) => {
      const box = addBox(paper.sheet, 'piece');
      box.style.height = `${Math.ceil(estimatedHeightPx * scale)}px`;
      return box;
    });
  }

  /** The piece at the top of the screen, plus the share of it that has scrolled away. */
  get offset(): number {
    const index = this.topPiece();
    const { top = 0, height = 0 } = this.boxes[index]?.getBoundingClientRect() ?? {};
    return index + clamp(-top / Math.max(1, height), 0, 0.999);
  }

  get topPlace(): Place {
    const piece = this.topPiece();
    return {
      piece,
      paragraph: Math.max(
        0,
        this.paragraphsOf(piece).findIndex((line) => line.getBoundingClientRect().bottom > 1),
      ),
    };
  }

  paragraphsOf(piece: number): HTMLElement[] {
    return Array.from(this.drawn.get(piece)?.querySelectorAll('p') ?? []);
  }

  placeOf(paragraph: HTMLElement): Place {
    const [piece = 0] = [...this.drawn].find(([, box]) => box.contains(paragraph)) ?? [];
    return { piece, paragraph: this.paragraphsOf(piece).indexOf(paragraph) };
  }

  /** Draws a place and what is around it, so that it can be scrolled to. */
  prepare({ piece, paragraph }: Place): HTMLElement | undefined {
    this.goToOffset(piece);
    this.draw(piece + 1);
    return this.paragraphsOf(piece)[paragraph];
  }

  goTo(place: Place): void {
    this.prepare(place)?.scrollIntoView();
    this.update();
  }

  goToOffset(offset: number): void {
    const index = Math.min(Math.floor(offset), this.boxes.length - 1);
    this.draw(index);
    const box = this.boxes[index];
    this.paper.scroller.scrollTop = box && offset > 0 ? box.offsetTop + (offset % 1) * box.offsetHeight : 0;
    this.update();
  }

  update(): void {
    const top = this.topPiece();
    const anchor =
      [...this.drawn.values()].find((box) => this.paper.screensAway(box) === 0) ?? this.boxes[top];
    this.paper.keepingPlace(
      () => anchor,
      () => {
        for (let index = top; this.isNear(index); index++) this.draw(index);
      },
    );
    for (let index = top - 1; this.isNear(index); index--)
      this.paper.keepingPlace(
        () => anchor,
        () => this.draw(index),
      );
    this.emptyFarPieces();
  }

  private isNear(index: number): boolean {
    const box = this.boxes[index];
    return box !== undefined && this.paper.screensAway(box) < DRAW_WITHIN_SCREENS;
  }

  private topPiece(): number {
    const top = this.paper.scroller.scrollTop + 1;
    let [low, high] = [0, this.boxes.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((this.boxes[middle]?.offsetTop ?? 0) <= top) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  private draw(index: number): void {
    const box = this.boxes[index];
    if (!box || this.drawn.has(index)) return;
    this.pieces[index]?.draw(box);
    box.style.height = '';
    this.drawn.set(index, box);
    this.onDrawn();
  }

  /** Draws all that is selected, so that a copy leaves nothing out. */
  drawSelection(): void {
    const selected = this.boxes.flatMap((box, index) => (isSelected(box) ? [index] : []));
    const anchor = this.boxes[this.topPiece()];
    this.paper.keepingPlace(
      () => anchor,
      () => selected.forEach((index) => this.draw(index)),
    );
  }

  private emptyFarPieces(): void {
    const far = [...this.drawn]
      .filter(([, box]) => this.paper.screensAway(box) > KEEP_WITHIN_SCREENS && !isSelected(box))
      .map(([index, box]) => ({ index, box, height: box.getBoundingClientRect().height }));
    for (const { index, box, height } of far) {
      box.style.height = `${height}px`;
      box.replaceChildren();
      this.drawn.delete(index);
    }
  }
}

function isSelected(box: HTMLElement): boolean {
  const selection = document.getSelection();
  return selection !== null && !selection.isCollapsed && selection.containsNode(box, true);
}
