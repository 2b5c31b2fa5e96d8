import type { Point } from '@folio/contract/engine/point';

/** The share of its speed that a flick keeps each millisecond, as in iOS's scroll views. */
const SPEED_KEPT_PER_MS = 0.998;
const MIN_PIXELS_PER_MS = 0.03;
/** A flick's speed is that of the finger's last moments. */
const SAMPLE_WINDOW_MS = 100;

/** Keeps scrolling after a flick. The browser can't, since a million rows are more than it lays out. */
export class Momentum {
  private samples: (Point & { time: number })[] = [];
  private frame: number | undefined;

  /** `scrollBy` tells whether anything moved. */
  constructor(private readonly scrollBy: (distance: Point) => boolean) {}

  /** Tells whether it was running. */
  stop(): boolean {
    const { frame } = this;
    if (frame !== undefined) cancelAnimationFrame(frame);
    this.frame = undefined;
    this.samples = [];
    return frame !== undefined;
  }

  track(finger: Point, time: number): void {
    this.samples = [
      ...this.samples.filter((sample) => time - sample.time < SAMPLE_WINDOW_MS),
      { ...finger, time },
    ];
  }

  release(finger: Point, time: number): void {
    const first = this.samples.find((sample) => time - sample.time < SAMPLE_WINDOW_MS);
    if (!first || time === first.time) return;
    const elapsed = time - first.time;
    this.glide({ x: (first.x - finger.x) / elapsed, y: (first.y - finger.y) / elapsed }, performance.now());
  }

  private glide(speed: Point, since: number): void {
    if (Math.hypot(speed.x, speed.y) < MIN_PIXELS_PER_MS) return;
    this.frame = requestAnimationFrame((now) => {
      this.frame = undefined;
      const elapsed = Math.max(1, now - since);
      const kept = SPEED_KEPT_PER_MS ** elapsed;
      const hasMoved = this.scrollBy({ x: speed.x * elapsed, y: speed.y * elapsed });
      if (hasMoved) this.glide({ x: speed.x * kept, y: speed.y * kept }, now);
    });
  }
}
