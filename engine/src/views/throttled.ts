const INTERVAL_MS = 120;

/** Passes on only the newest value, a few times a second, so that scrolling does not flood the app with events. */
export function throttled<T>(listener: (value: T) => void): (value: T) => void {
  let waiting: { value: T } | undefined;
  return (value) => {
    if (waiting) {
      waiting.value = value;
      return;
    }
    const next = (waiting = { value });
    setTimeout(() => {
      waiting = undefined;
      listener(next.value);
    }, INTERVAL_MS);
  };
}
