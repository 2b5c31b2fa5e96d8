/** Undo and redo over states that are never changed in place. */
export class History<State> {
  private readonly past: State[] = [];
  private future: State[] = [];
  private lastGroup?: string;

  constructor(public present: State) {}

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  /** Changes of one group that follow each other, like the letters of a name, are undone together. */
  push(state: State, group?: string): void {
    if (state === this.present) return;
    if (group === undefined || group !== this.lastGroup) this.past.push(this.present);
    this.present = state;
    this.future = [];
    this.lastGroup = group;
  }

  undo(): void {
    this.step(this.past, this.future);
  }

  redo(): void {
    this.step(this.future, this.past);
  }

  private step(from: State[], to: State[]): void {
    const state = from.pop();
    if (state === undefined) return;
    to.push(this.present);
    this.present = state;
    this.lastGroup = undefined;
  }
}
