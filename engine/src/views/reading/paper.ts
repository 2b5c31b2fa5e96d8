import { clamp } from '@folio/contract/clamp';
import { addBox, addStyles } from '../surface';
import { listenForZoom, type Pinch } from '../zoom-gestures';
import styles from './paper.css';

const MIN_ZOOM = 0.7;
const MAX_ZOOM = 3;

/** A scrolling column of reflowed text. A pinch changes the size of its type. */
export class Paper {
  readonly scroller: HTMLElement;
  readonly sheet: HTMLElement;
  private zoom = 1;

  constructor(root: HTMLElement, kind: 'word' | 'plain') {
    addStyles(styles);
    this.scroller = addBox(root, 'scroller');
    this.sheet = addBox(this.scroller, `paper ${kind}`);
    listenForZoom(this.scroller, {
      onPinch: (pinch) => this.showZoomed(pinch),
      onPinchEnd: (pinch) => (this.zoom = this.showZoomed(pinch)),
    });
  }

  /** Hears of scrolling, and of a change in the size of the screen or the text. */
  onMove(listener: () => void): void {
    this.scroller.addEventListener('scroll', listener, { passive: true });
    const observer = new ResizeObserver(() => requestAnimationFrame(listener));
    observer.observe(this.scroller);
    observer.observe(this.sheet);
  }

  /** How many screens' heights lie between an element and the screen. */
  screensAway(element: Element): number {
    const { top, bottom } = element.getBoundingClientRect();
    const height = Math.max(1, this.scroller.clientHeight);
    return Math.max(0, top - height, -bottom) / height;
  }

  /** Makes a change without the element that `anchor` gives before and after it moving on the screen. */
  keepingPlace(anchor: () => Element | undefined, change: () => void): void {
    const top = (): number => anchor()?.getBoundingClientRect().top ?? 0;
    const before = top();
    change();
    const shift = top() - before;
    // Setting the position stops a fling on iOS, so it is left alone where it can be.
    if (Math.abs(shift) >= 1) this.scroller.scrollTop += shift;
  }

  /** Scrolls a place in `element` to the upper middle of the screen. */
  bringIntoView(element: Element | null, topOfPlace: () => number): void {
    element?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    this.scroller.scrollTop += topOfPlace() - this.scroller.clientHeight / 3;
  }

  private showZoomed({ from, factor }: Pinch): number {
    const zoom = clamp(this.zoom * factor, MIN_ZOOM, MAX_ZOOM);
    const anchor = Array.from(this.sheet.querySelectorAll('p')).find(
      (line) => line.getBoundingClientRect().bottom > from.y,
    );
    this.keepingPlace(
      () => anchor,
      () => this.sheet.style.setProperty('--zoom', String(zoom)),
    );
    return zoom;
  }
}
