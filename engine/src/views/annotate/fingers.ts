import type { Size } from '../../pages/source';
import { distance, type Point } from '../../pdf/drawing/matrix';
import type { Overlay } from './overlay';

/** Where a finger came down, in points on a page. */
export interface Touchdown {
  page: number;
  pageSize: Size;
  point: Point;
  /** How far off a fingertip may be at this zoom. */
  reach: number;
  part: 'page' | 'selection' | 'handle';
}

export interface Gesture {
  /** Not called until the finger has moved further than it does in a tap. */
  onMove: (to: Point) => void;
  onLift: (wasTap: boolean) => void;
  /** A second finger has come down, or the page has begun to scroll. */
  onCancel: () => void;
}

const REACH_PX = 14;
const TAP_SLOP_PX = 6;

/** Follows one finger at a time on the pages. Two fingers are left to scrolling and zooming. */
export function listenForFinger(
  root: HTMLElement,
  overlays: () => Overlay[],
  onTouchdown: (touch: Touchdown) => Gesture,
): void {
  let active:
    { overlay: Overlay; gesture: Gesture; start: Point; unsent: Point[]; isTap: boolean } | undefined;

  function cancel(): void {
    active?.gesture.onCancel();
    active = undefined;
  }

  root.addEventListener('pointerdown', (event) => {
    cancel();
    const overlay = overlays().find(({ element }) => event.composedPath().includes(element));
    if (!overlay || !event.isPrimary) return;
    const point = overlay.pointOf(event);
    const reach = REACH_PX * overlay.pointsPerPixel;
    const touch = {
      page: overlay.page.index,
      pageSize: overlay.size,
      point,
      reach,
      part: overlay.partOf(event.target),
    };
    active = { overlay, gesture: onTouchdown(touch), start: point, unsent: [], isTap: true };
  });

  root.addEventListener('pointermove', (event) => {
    if (!active) return;
    const { overlay, gesture, start, unsent } = active;
    const point = overlay.pointOf(event);
    unsent.push(point);
    active.isTap &&= distance(start, point) < TAP_SLOP_PX * overlay.pointsPerPixel;
    if (!active.isTap) unsent.splice(0).forEach((each) => gesture.onMove(each));
  });

  root.addEventListener('pointerup', () => {
    active?.gesture.onLift(active.isTap);
    active = undefined;
  });
  root.addEventListener('pointercancel', cancel);
  // This follows a tap, and would take the focus from the text field that the tap has just opened.
  root.addEventListener('mousedown', (event) => event.preventDefault());
}
