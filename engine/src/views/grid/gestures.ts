import { distance, type Point } from '@folio/contract/engine/point';
import { listenForZoom, type Pinch } from '../zoom-gestures';
import { panning, selecting, thumbDragging, type Drag, type Touchable } from './drags';
import { Momentum } from './momentum';
import { scrollThumb } from './scroll-thumb';
import { areaUnder, handlesOf } from './selection';

const TAP_SLOP_PX = 8;
const LONG_PRESS_MS = 400;
const HANDLE_REACH_PX = 22;
/** A handle sits on a corner between cells, so the cell that it stands for is looked for a little inside. */
const HANDLE_INSET_PX = 6;

interface Press {
  start: Point;
  longPress: ReturnType<typeof setTimeout>;
  /** A touch that stops a flick is no tap. */
  hasStoppedFlick: boolean;
  drag?: Drag;
}

/** A tap selects, a handle or a long press stretches the selection, a drag scrolls and a pinch zooms. */
export class Gestures {
  private readonly momentum = new Momentum((pixels) => this.scrollBy(pixels));
  private press: Press | undefined;
  private lastPinch: Pinch | undefined;

  constructor(private readonly grid: Touchable) {}

  listenOn(element: HTMLElement): void {
    element.addEventListener('pointerdown', (event) => this.onDown(event));
    element.addEventListener('pointermove', (event) => this.onMove(event));
    element.addEventListener('pointerup', (event) => this.onUp(event));
    element.addEventListener('pointercancel', (event) => this.endPress(event));
    element.addEventListener('pointerleave', (event) => this.endPress(event));
    element.addEventListener('wheel', ({ deltaX, deltaY }) =>
      this.scrollBy({ x: this.grid.viewport.isRightToLeft ? -deltaX : deltaX, y: deltaY }),
    );
    // These would open the system's menu, and take the focus from the formula bar.
    for (const type of ['contextmenu', 'mousedown'])
      element.addEventListener(type, (event) => event.preventDefault());
    listenForZoom(element, {
      onPinch: (pinch) => this.onPinch(pinch),
      onPinchEnd: () => (this.lastPinch = undefined),
    });
  }

  private pointOf({ clientX, clientY }: PointerEvent): Point {
    return this.grid.viewport.fromScreen({ x: clientX, y: clientY });
  }

  private scrollBy(pixels: Point): boolean {
    const hasMoved = this.grid.viewport.scrollBy(pixels);
    this.grid.onMoved();
    return hasMoved;
  }

  private onDown(event: PointerEvent): void {
    const hasStoppedFlick = this.momentum.stop();
    this.endPress(event);
    if (!event.isPrimary) return;
    const longPress = setTimeout(() => this.onLongPress(), LONG_PRESS_MS);
    this.press = { start: this.pointOf(event), longPress, hasStoppedFlick };
  }

  private onLongPress(): void {
    const { grid, press } = this;
    if (!press || press.drag || this.gripAt(press.start)) return;
    const anchor = areaUnder(grid.viewport, press.start);
    grid.stretch(anchor);
    press.drag = selecting(grid, anchor);
  }

  private onMove(event: PointerEvent): void {
    const { press } = this;
    const finger = this.pointOf(event);
    if (!press || (!press.drag && distance(finger, press.start) <= TAP_SLOP_PX)) return;
    press.drag ??= this.gripAt(press.start) ?? panning(this.grid, this.momentum, press.start, finger);
    press.drag.move(finger, event.timeStamp);
  }

  private onUp(event: PointerEvent): void {
    const { grid, press } = this;
    this.endPress(event);
    if (!press || press.drag || press.hasStoppedFlick) return;
    grid.stretch(areaUnder(grid.viewport, press.start));
    grid.settle('tap');
  }

  private endPress(event: PointerEvent): void {
    clearTimeout(this.press?.longPress);
    this.press?.drag?.end(this.pointOf(event), event.timeStamp);
    this.press = undefined;
  }

  private gripAt(point: Point): Drag | undefined {
    const { grid } = this;
    const handles = grid.selection ? handlesOf(grid.viewport, grid.selection.area) : [];
    const handle = handles.find((one) => distance(one, point) <= HANDLE_REACH_PX);
    if (handle) {
      const inset = handle.inward * HANDLE_INSET_PX;
      return selecting(grid, handle.anchor, { x: handle.x - point.x + inset, y: handle.y - point.y + inset });
    }
    const thumb = scrollThumb(grid.viewport);
    const isOnThumb = thumb && point.x >= thumb.x && point.y >= thumb.y && point.y <= thumb.y + thumb.height;
    return isOnThumb ? thumbDragging(grid, point) : undefined;
  }

  private onPinch(pinch: Pinch): void {
    const last = this.lastPinch ?? pinch;
    this.lastPinch = pinch;
    const { viewport } = this.grid;
    const [from, to] = [viewport.fromScreen(last.to), viewport.fromScreen(pinch.to)];
    viewport.zoomBy(pinch.factor / last.factor, from);
    this.scrollBy({ x: from.x - to.x, y: from.y - to.y });
  }
}
