import { createQueue } from '../storage/queue';

/**
 * Work that nobody waits for, such as thumbnails. It runs one task at a time and stands back for
 * documents, the camera and jobs, because on Android all WebViews share one thread.
 */
export class BackgroundWork {
  private readonly inTurn = createQueue();
  private readonly pauses = new Set<Promise<void>>();

  run<T>(task: () => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      while (this.pauses.size > 0) await Promise.all(this.pauses);
      return task();
    });
  }

  /** No task starts until the returned function is called. */
  pause(): () => void {
    let end: () => void;
    const pause = new Promise<void>((resolve) => (end = resolve));
    this.pauses.add(pause);
    return () => {
      this.pauses.delete(pause);
      end();
    };
  }
}
