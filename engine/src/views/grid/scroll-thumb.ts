import type { Rect } from '../../pages/source';
import type { Viewport } from './viewport';

const THUMB = { width: 28, height: 48 };
/** A sheet that is fewer screens long than this is quickly crossed by flicking. */
const MIN_SCREENS = 6;

/** The grip at the far edge that carries a finger through a long sheet. */
export function scrollThumb({ across, down }: Viewport): Rect | undefined {
  if (down.maxScroll * down.scale < down.length * MIN_SCREENS) return undefined;
  const travel = down.length - down.heading - THUMB.height;
  return {
    x: across.length - THUMB.width,
    y: down.heading + (travel * down.scroll) / down.maxScroll,
    ...THUMB,
  };
}

export function dragScrollThumb({ down }: Viewport, pixels: number): void {
  down.scroll += (pixels / (down.length - down.heading - THUMB.height)) * down.maxScroll;
}
