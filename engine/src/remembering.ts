const MAX_REMEMBERED = 20_000;

/** Makes `compute` run only once for each text. Callers share its results, so they must not change them. */
export function remembering<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size >= MAX_REMEMBERED) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}

/** Makes `load` run once for each name. One that failed, as on a full disk, is tried again when it is next asked for. */
export function loadingOnce<Loaded>(): (name: string, load: () => Promise<Loaded>) => Promise<Loaded> {
  const loads = new Map<string, Promise<Loaded>>();
  return (name, load) => {
    const loading =
      loads.get(name) ??
      load().catch((error: unknown) => {
        loads.delete(name);
        throw error;
      });
    loads.set(name, loading);
    return loading;
  };
}
