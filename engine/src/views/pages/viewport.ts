import { clamp } from '@folio/contract/clamp';
import type { ViewPosition } from '@folio/contract/engine/viewer';
import type { Rect } from '../../pages/source';
import { addBox } from '../surface';
import { listenForZoom, type Pinch } from '../zoom-gestures';
import type { Column } from './column';

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;

/** The window that scrolls and zooms over a column of pages. */
export class Viewport {
  /** The pages go in here. */
  readonly content: HTMLElement;
  private readonly scroller: HTMLElement;
  private zoom = 1;

  constructor(
    root: HTMLElement,
    private readonly column: Column,
    private readonly onChange: () => void,
  ) {
    this.scroller = addBox(root, 'pages-scroller');
    this.content = addBox(this.scroller, 'pages-column');
    this.resizeContent();
    this.scroller.addEventListener('scroll', onChange, { passive: true });
    new ResizeObserver(() => this.keepingPlace(() => {})).observe(this.scroller);
    listenForZoom(this.scroller, {
      onPinch: (pinch) => this.preview(pinch),
      onPinchEnd: (pinch) => this.apply(pinch),
      onDoubleTap: (at) => this.apply({ from: at, to: at, factor: this.zoom > 1 ? 0 : DOUBLE_TAP_ZOOM }),
    });
  }

  /** The part of the column that is on the screen. */
  get visible(): Rect {
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = this.scroller;
    return { x: scrollLeft, y: scrollTop, width: clientWidth, height: clientHeight };
  }

  /** The page counts by a line that moves down the screen as the reader nears the end, so the last page has its turn. */
  get position(): ViewPosition {
    const { y, height } = this.visible;
    const range = this.column.height - height;
    const nearnessToEnd = range > 0 ? Math.max(0, 1 - (range - y) / Math.min(range, height / 4)) : 0;
    const line = Math.min(height / 3, this.column.frameOf(this.column.indexAt(y)).height / 2);
    return this.column.positionAt(y, this.column.indexAt(y + line + nearnessToEnd * (height - line)));
  }

  goTo(position: ViewPosition): void {
    this.scrollTo(this.visible.x, this.column.yOf(position));
  }

  scrollTo(x: number, y: number): void {
    this.scroller.scrollTo(x, y);
    this.onChange();
  }

  /** Changes the column while the reader stays at the same place in the document. */
  keepingPlace(change: () => void): void {
    const { x, y } = this.visible;
    const position = this.position;
    change();
    this.resizeContent();
    const newY = this.column.yOf(position);
    // Setting the scroll position would stop a fling on iOS.
    if (Math.abs(newY - y) < 1) this.onChange();
    else this.scrollTo(x, newY);
  }

  private resizeContent(): void {
    this.column.width = Math.max(1, this.scroller.clientWidth) * this.zoom;
    Object.assign(this.content.style, { width: `${this.column.width}px`, height: `${this.column.height}px` });
  }

  /** The factor that a pinch may apply, and where the screen's corner then lies in the column. */
  private resultOf({ from, to, factor }: Pinch): { factor: number; x: number; y: number } {
    const allowed = clamp(this.zoom * factor, 1, MAX_ZOOM) / this.zoom;
    const { x, y } = this.visible;
    return { factor: allowed, x: (x + from.x) * allowed - to.x, y: (y + from.y) * allowed - to.y };
  }

  private preview(pinch: Pinch): void {
    const { factor, x, y } = this.resultOf(pinch);
    this.content.style.transform = `translate(${this.visible.x - x}px, ${this.visible.y - y}px) scale(${factor})`;
  }

  private apply(pinch: Pinch): void {
    const { factor, x, y } = this.resultOf(pinch);
    this.content.style.transform = '';
    this.zoom *= factor;
    this.resizeContent();
    this.scrollTo(x, y);
  }
}
