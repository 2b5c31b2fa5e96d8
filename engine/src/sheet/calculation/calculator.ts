import { Evaluator } from '../formulas/evaluator';
import { loadFunctionsOf } from '../formulas/load-functions';
import { CANNOT_COMPUTE, CIRCULAR, Reference } from '../formulas/operands';
import { covers, overlaps, type Area } from '../model/address';
import type { Formula } from '../model/cell';
import { cellAt, forEachCell, type Sheet } from '../model/sheet';
import { CellError } from '../model/values';
import type { OpenWorkbook } from '../model/workbook';
import { Dependencies } from './dependencies';
import { dropResults, holdsResult, place, resultsOf, storeResult } from './results';
import { Schedule } from './schedule';

/** Spilling formulas whose sizes still change one another after this many rounds are circular. */
const MAX_ROUNDS = 30;

const isInPlace = (formula: Formula): boolean => cellAt(formula.sheet, formula)?.formula === formula;

/**
 * Keeps formulas up to date. An edit names the cells that it is about to change, changes them, and then asks to
 * recalculate. Before the change, each formula that depends on those cells has to give the result that the file
 * holds for it. One that does not is never calculated by us: it and its dependants become out of date.
 */
export class Calculator {
  evaluator: Evaluator;
  private knownDependencies: Dependencies | undefined;
  private schedule = new Schedule((formula) => this.calculate(formula));
  private readonly markedLists = new Set<Formula[]>();
  /** Areas that results have newly spilled into. */
  private grown: Reference[] = [];
  private round = 0;

  constructor(private readonly open: OpenWorkbook) {
    this.evaluator = new Evaluator(open.workbook, open.conventions);
  }

  private get dependencies(): Dependencies {
    return (this.knownDependencies ??= new Dependencies(this.evaluator));
  }

  /** To be called while the cells still hold what they held. */
  willChange(sheet: Sheet, area: Area): void {
    const { restless, readers } = this.dependencies;
    const inArea: Formula[] = [];
    forEachCell(sheet, ({ formula }) => formula && inArea.push(formula), area);
    this.markOutdated([restless, inArea, ...readers.listsOver(sheet, area)]);
    this.willChangeRoom(sheet, area);
  }

  /** To be called before cells become free for results to spill into, or stop being so. */
  willChangeRoom(sheet: Sheet, area: Area): void {
    const isBlocked = (formula: Formula): boolean => cellAt(sheet, formula)?.value instanceof CellError;
    const onSheet = this.dependencies.spilling.filter((formula) => formula.sheet === sheet);
    this.markOutdated([
      onSheet.filter((formula) => isBlocked(formula) || overlaps(resultsOf(formula), area)),
    ]);
  }

  /** To be called before a table that ends with these cells gets more rows. */
  willExtend(sheet: Sheet, area: Area): void {
    this.markReaders(new Reference(sheet, area));
  }

  /** To be called before a sheet is added or renamed. */
  willChangeSheets(): void {
    this.markOutdated([this.dependencies.restless]);
  }

  /** To be called for each new formula, once it is in its cell. */
  added(formula: Formula): void {
    this.knownDependencies?.add(formula);
    this.schedule.pending.add(formula);
  }

  /** To be called when a formula has given way to one that means the same. */
  replaced(old: Formula, formula: Formula): void {
    this.knownDependencies?.add(formula);
    if (this.schedule.pending.has(old)) this.schedule.pending.add(formula);
  }

  /** To be called when names, tables or sheets have changed. */
  forgetPrograms(): void {
    this.evaluator = new Evaluator(this.open.workbook, this.open.conventions);
    this.knownDependencies = undefined;
  }

  /** To be called after undo, redo and an edit that failed. */
  reset(): void {
    this.forgetPrograms();
    this.schedule = new Schedule((formula) => this.calculate(formula));
    this.markedLists.clear();
    this.grown = [];
  }

  recalculate(): void {
    for (this.round = 0; this.schedule.pending.size > 0; this.round++) {
      this.evaluator.forgetValues();
      this.evaluator.beforeReading = (formula) => this.schedule.need(formula);
      this.schedule.run();
      this.evaluator.beforeReading = undefined;
      this.markedLists.clear();
      // Formulas may have read these cells while they were still empty.
      for (const reference of this.grown.splice(0)) this.markReaders(reference);
    }
    this.markedLists.clear();
    this.evaluator.forgetValues();
  }

  /** Finds out, once, whether we get the result that the file holds for a formula. */
  check(formula: Formula): void {
    if (formula.trust !== 'unchecked') return;
    const { evaluator } = this;
    const hasNothingToMatch =
      cellAt(formula.sheet, formula)?.doubt || evaluator.programOf(formula).isVolatile;
    const isTrusted =
      hasNothingToMatch || holdsResult(this.open, formula, place(formula, evaluator.resultOf(formula)));
    formula.trust = isTrusted ? 'trusted' : 'unreproducible';
  }

  private markReaders({ sheet, area }: Reference): void {
    this.markOutdated(this.dependencies.readers.listsOver(sheet, area));
  }

  private markOutdated(lists: Formula[][]): void {
    const { pending } = this.schedule;
    for (let list = lists.pop(); list; list = lists.pop()) {
      if (this.markedLists.has(list)) continue;
      this.markedLists.add(list);
      for (const formula of list) {
        if (pending.has(formula) || !isInPlace(formula)) continue;
        this.check(formula);
        pending.add(formula);
        for (const readers of this.dependencies.readers.listsOver(formula.sheet, resultsOf(formula))) {
          if (!this.markedLists.has(readers)) lists.push(readers);
        }
      }
    }
  }

  private calculate(formula: Formula): void {
    if (!isInPlace(formula)) return dropResults(this.open.workbook, formula, resultsOf(formula));
    const result = this.round < MAX_ROUNDS ? this.evaluator.resultOf(formula) : CIRCULAR;
    // Excel can be told to solve circles by repetition, which we don't do.
    const isBeyondUs =
      result === CIRCULAR ? this.open.workbook.settings.iteratesCircles : formula.trust === 'unreproducible';
    const placed = place(formula, isBeyondUs ? CANNOT_COMPUTE : result);
    if (formula.kind === 'spill' && !covers(resultsOf(formula), placed.area)) {
      this.willSpill(new Reference(formula.sheet, placed.area));
    }
    storeResult(this.open, formula, placed);
  }

  private willSpill(reference: Reference): void {
    const { evaluator } = this;
    const { beforeReading } = evaluator;
    evaluator.beforeReading = undefined;
    this.markReaders(reference);
    evaluator.beforeReading = beforeReading;
    evaluator.forgetValues();
    this.grown.push(reference);
  }
}

/** Calculates formulas afresh, whatever the file holds for them. */
export async function calculateAfresh(open: OpenWorkbook, formulas: Formula[]): Promise<void> {
  await loadFunctionsOf(open.workbook);
  const calculator = new Calculator(open);
  for (const formula of formulas) {
    formula.trust = 'trusted';
    calculator.added(formula);
  }
  calculator.recalculate();
}
