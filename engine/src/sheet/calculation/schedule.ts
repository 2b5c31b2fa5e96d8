import { CIRCULAR } from '../formulas/operands';
import type { Formula } from '../model/cell';

/** How many formulas may wait for one another on the call stack. */
const MAX_DEPTH = 60;
const TOO_DEEP = new Error('The chain of formulas goes on from an empty stack.');

/**
 * Calculates formulas in the order in which they turn out to need one another. Where a chain gets deep, the
 * calls unwind and the chain is worked off from its far end, so its length is not limited by the stack.
 */
export class Schedule {
  readonly pending = new Set<Formula>();
  /** Each waits for the next. */
  private readonly chain: Formula[] = [];
  private readonly waiting = new Set<Formula>();
  private depth = 0;

  constructor(private readonly calculate: (formula: Formula) => void) {}

  run(): void {
    for (const formula of this.pending) {
      this.begin(formula);
      for (let last = this.chain.at(-1); last; last = this.chain.at(-1)) {
        this.depth = 0;
        try {
          this.finish(last);
        } catch (thrown) {
          if (thrown !== TOO_DEEP) throw thrown;
        }
      }
    }
  }

  /** To be called before a formula's result is read during `run`. */
  need(formula: Formula): void {
    if (!this.pending.has(formula)) return;
    if (this.waiting.has(formula)) throw CIRCULAR;
    this.begin(formula);
    if (++this.depth > MAX_DEPTH) throw TOO_DEEP;
    this.finish(formula);
    this.depth--;
  }

  private begin(formula: Formula): void {
    this.chain.push(formula);
    this.waiting.add(formula);
  }

  private finish(formula: Formula): void {
    this.calculate(formula);
    this.pending.delete(formula);
    // Where the stack overflowed, formulas that never finished are left behind this one. They stay pending.
    for (let last = this.chain.pop(); last; last = this.chain.pop()) {
      this.waiting.delete(last);
      if (last === formula) break;
    }
  }
}
