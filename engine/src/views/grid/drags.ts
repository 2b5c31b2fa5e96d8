// What one finger can do on the grid once it moves.
import type { Point } from '@folio/contract/engine/point';
import { areaAt, bounds, type Area } from '../../sheet/model/address';
import type { Momentum } from './momentum';
import { dragScrollThumb } from './scroll-thumb';
import type { CellSelection } from './selection';
import type { Viewport } from './viewport';

/** A finger that selects this near an edge of the screen scrolls the sheet. */
const EDGE_PX = 28;
const EDGE_SPEED = 0.5;
/** A pan that starts this much more along one direction than the other keeps to it. */
const AXIS_LOCK_RATIO = 2;

/** What gestures need of the grid. */
export interface Touchable {
  readonly viewport: Viewport;
  readonly selection: CellSelection | undefined;
  /** Selects while a finger is still down. */
  stretch: (area: Area) => void;
  /** Makes the selection final. */
  settle: (how: 'tap' | 'drag') => void;
  onMoved: () => void;
}

export interface Drag {
  move: (finger: Point, time: number) => void;
  end: (finger: Point, time: number) => void;
}

export function panning(grid: Touchable, momentum: Momentum, start: Point, now: Point): Drag {
  const [dx, dy] = [Math.abs(now.x - start.x), Math.abs(now.y - start.y)];
  const onTrack = ({ x, y }: Point): Point => ({
    x: dy > dx * AXIS_LOCK_RATIO ? start.x : x,
    y: dx > dy * AXIS_LOCK_RATIO ? start.y : y,
  });
  let last = start;
  return {
    move: (finger, time) => {
      const next = onTrack(finger);
      grid.viewport.scrollBy({ x: last.x - next.x, y: last.y - next.y });
      grid.onMoved();
      momentum.track((last = next), time);
    },
    end: (finger, time) => momentum.release(onTrack(finger), time),
  };
}

export function thumbDragging(grid: Touchable, start: Point): Drag {
  let lastY = start.y;
  return {
    move: ({ y }) => {
      dragScrollThumb(grid.viewport, y - lastY);
      grid.onMoved();
      lastY = y;
    },
    end: () => {},
  };
}

/** Stretches the selection from `anchor` to the cell that lies `offset` from the finger. */
export function selecting(grid: Touchable, anchor: Area, offset: Point = { x: 0, y: 0 }): Drag {
  const { viewport } = grid;
  let frame = 0;
  const beyond = (pixel: number, from: number, to: number): number =>
    (Math.min(0, pixel - from) + Math.max(0, pixel - (to - EDGE_PX))) * EDGE_SPEED;
  const follow = (finger: Point): void => {
    cancelAnimationFrame(frame);
    const { across, down } = viewport;
    const push = {
      x: beyond(finger.x, across.heading, across.length),
      y: beyond(finger.y, down.heading, down.length),
    };
    if (viewport.scrollBy(push)) frame = requestAnimationFrame(() => follow(finger));
    grid.stretch(bounds(anchor, areaAt(viewport.cellAt({ x: finger.x + offset.x, y: finger.y + offset.y }))));
  };
  return {
    move: follow,
    end: () => {
      cancelAnimationFrame(frame);
      grid.onMoved();
      grid.settle('drag');
    },
  };
}
