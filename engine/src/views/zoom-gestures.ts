import { distance, type Point } from '@folio/contract/engine/point';

/** The content under `from` should come to lie under `to`, `factor` times as large. */
export interface Pinch {
  from: Point;
  to: Point;
  factor: number;
}

export interface ZoomListener {
  onPinch: (pinch: Pinch) => void;
  onPinchEnd: (pinch: Pinch) => void;
  onDoubleTap?: (at: Point) => void;
}

const DOUBLE_TAP_MS = 320;
const TAP_SLOP_PX = 24;

const pointOf = (touch: Touch): Point => ({ x: touch.clientX, y: touch.clientY });

function twoFingers({ touches }: TouchEvent): { centre: Point; spread: number } | undefined {
  const [a, b] = Array.from(touches, pointOf);
  return (
    a && b && { centre: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, spread: Math.max(1, distance(a, b)) }
  );
}

/** Reports pinches, which also pan, and double taps. One finger is left to the browser's own scrolling. */
export function listenForZoom(element: HTMLElement, listener: ZoomListener): void {
  listenForPinch(element, listener);
  if (listener.onDoubleTap) listenForDoubleTap(element, listener.onDoubleTap);
}

function listenForPinch(element: HTMLElement, { onPinch, onPinchEnd }: ZoomListener): void {
  let start: ReturnType<typeof twoFingers>;
  let pinch: Pinch | undefined;

  const follow = (event: TouchEvent): void => {
    const now = twoFingers(event);
    if (!now) return;
    if (event.cancelable) event.preventDefault();
    start ??= now;
    pinch = { from: start.centre, to: now.centre, factor: now.spread / start.spread };
    onPinch(pinch);
  };
  const finish = (): void => {
    if (pinch) onPinchEnd(pinch);
    start = pinch = undefined;
  };

  element.addEventListener('touchstart', follow, { passive: false });
  element.addEventListener('touchmove', follow, { passive: false });
  element.addEventListener('touchend', finish);
  element.addEventListener('touchcancel', finish);
}

function listenForDoubleTap(element: HTMLElement, onDoubleTap: (at: Point) => void): void {
  let previous: (Point & { time: number }) | undefined;
  element.addEventListener('click', (event) => {
    const tap = { x: event.clientX, y: event.clientY, time: event.timeStamp };
    const isSecond =
      previous && tap.time - previous.time < DOUBLE_TAP_MS && distance(tap, previous) < TAP_SLOP_PX;
    previous = isSecond ? undefined : tap;
    if (isSecond) onDoubleTap(tap);
  });
}
