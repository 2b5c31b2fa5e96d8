import { A4, sideways } from '../pages/paper';
import type { Size } from '../pages/source';

// In points.
const LETTER: Size = { width: 612, height: 792 };

/** A4 or Letter if a page's width by height is within `tolerance` of theirs, and else its own proportions. */
export function paperSizeFor(aspect: number, tolerance: number): Size {
  const deviationOf = ({ width, height }: Size): number => Math.abs(Math.log((aspect * height) / width));
  const nearest = [A4, sideways(A4), LETTER, sideways(LETTER)].reduce((best, size) =>
    deviationOf(size) < deviationOf(best) ? size : best,
  );
  return deviationOf(nearest) <= tolerance ? nearest : fitIntoA4(aspect);
}

/** A photo does not tell how large a sheet is, so it gets the largest size that prints on A4. */
export function fitIntoA4(aspect: number): Size {
  const paper = aspect > 1 ? sideways(A4) : A4;
  const height = Math.min(paper.height, paper.width / aspect);
  return { width: height * aspect, height };
}

export function scaledSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

export function wholePixels({ width, height }: Size, scale = 1): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
