export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A task that fails fails its caller, and the next one still runs. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
