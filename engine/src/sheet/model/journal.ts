interface Assignment {
  target: object;
  key: PropertyKey;
  /** What the property holds on the other side of the change. */
  other: unknown;
}

/** All that one edit did to the workbook. */
export type Change = Assignment[];

/** Notes each assignment of an edit, so that undo and redo are the same for every kind of edit. */
export class Journal {
  private current: Change | undefined;

  set<Target extends object, Key extends keyof Target>(target: Target, key: Key, value: Target[Key]): void {
    if (target[key] === value) return;
    this.current?.push({ target, key, other: target[key] });
    target[key] = value;
  }

  /** Undoes all that `work` changed once it has its result. */
  async tryOut<Result>(work: () => Promise<Result>): Promise<Result> {
    const change: Change = (this.current = []);
    try {
      return await work();
    } finally {
      this.current = undefined;
      reverse(change);
    }
  }

  /** An edit that fails leaves nothing behind. */
  async record(edit: () => void | Promise<void>): Promise<Change> {
    const change: Change = (this.current = []);
    try {
      await edit();
      return change;
    } catch (error) {
      reverse(change);
      throw error;
    } finally {
      this.current = undefined;
    }
  }
}

/** Undoes a change that is in force, and redoes one that was undone. */
export function reverse(change: Change): void {
  for (const assignment of change.reverse()) {
    const now: unknown = Reflect.get(assignment.target, assignment.key);
    Reflect.set(assignment.target, assignment.key, assignment.other);
    assignment.other = now;
  }
}
