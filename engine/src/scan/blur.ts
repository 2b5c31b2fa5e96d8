import { brightnessOf, wordsOf, type Pixels } from './plane';

/** The page is probed along short runs of pixels, this long and this far apart. */
const RUN_PX = 16;
const RUN_SPACING_PX = 5;

/** A run with less contrast crosses only paper and noise. */
const LEAST_CONTRAST = 25;
const LEAST_RUNS = 40;

/** In sharp print, at least this share of the way from paper to ink is taken from one pixel to the next. */
const SHARP_STEP = 0.4;

/** Whether the print on a page of about 120 dpi is out of focus, or shaken in either direction. */
export function isBlurred(page: Pixels): boolean {
  return isSoftAlong(page, 1) || isSoftAlong(page, page.width);
}

/** `stride` leads from a pixel to the next one of a run. */
function isSoftAlong(page: Pixels, stride: number): boolean {
  const pixels = wordsOf(page);
  const steps: number[] = [];
  // The outermost pixels show the page's edge, not its print.
  for (let y = RUN_PX; y + 2 * RUN_PX < page.height; y += RUN_SPACING_PX) {
    for (let x = RUN_PX; x + 2 * RUN_PX < page.width; x += RUN_SPACING_PX) {
      const step = steepestStep(pixels, y * page.width + x, stride);
      if (step !== undefined) steps.push(step);
    }
  }
  return steps.length >= LEAST_RUNS && steps.filter((step) => step >= SHARP_STEP).length < steps.length / 3;
}

/** As a share of the run's contrast. Gives nothing if the run crosses no print. */
function steepestStep(pixels: Int32Array, first: number, stride: number): number | undefined {
  let previous = brightnessOf(pixels[first]);
  let [darkest, brightest, steepest] = [previous, previous, 0];
  for (let step = 1; step <= RUN_PX; step++) {
    const own = brightnessOf(pixels[first + step * stride]);
    darkest = Math.min(darkest, own);
    brightest = Math.max(brightest, own);
    steepest = Math.max(steepest, Math.abs(own - previous));
    previous = own;
  }
  return brightest - darkest < LEAST_CONTRAST ? undefined : steepest / (brightest - darkest);
}
