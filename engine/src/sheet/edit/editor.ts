import type { CellRange, EditOutcome, SheetEdit } from '@folio/contract/engine/sheet-editor';
import { FolioError } from '@folio/contract/errors';
import { Calculator } from '../calculation/calculator';
import { cellsAsText } from '../clipboard-text';
import { loadFunctionsOf } from '../formulas/load-functions';
import { ambiguousNumberIn } from '../locale/formula-text';
import { conventionsFor, type Conventions } from '../locale/locale';
import { cornerOf, covers, WHOLE_SHEET } from '../model/address';
import { reverse, type Change } from '../model/journal';
import type { OpenWorkbook } from '../model/workbook';
import { readWorkbookStyles } from '../read/workbook';
import { element } from '../write/markup';
import { StyleSheet } from '../write/style-sheet';
import { setColumnWidth } from './columns';
import { clear, enter } from './enter';
import { format } from './format';
import { shiftLines } from './lines';
import { merge, unmerge } from './merges';
import { moveCells } from './move';
import { copyCells, fillDown, pasteText } from './paste';
import { addSheet, renameSheet } from './sheets';
import { Shift } from './shift';
import type { Cells, Target } from './target';
import { brokenRuleAt } from './validation';

/** An edit with all that it takes to make it again. A draft is a list of these. */
export interface Step {
  range: CellRange;
  edit: SheetEdit | { kind: 'copyCells' | 'moveCells'; from: CellRange };
  locale: string;
}

interface Done {
  step: Step;
  change: Change;
}

/** Edits a workbook, with undo and redo. Callers wait for one edit before they start the next. */
export class WorkbookEditor {
  readonly calculator: Calculator;
  /** The cells that were last copied or cut. */
  copied: { range: CellRange; cuts: boolean } | undefined;
  private readonly done: Done[] = [];
  private undone: Done[] = [];

  static async of(open: OpenWorkbook): Promise<WorkbookEditor> {
    await loadFunctionsOf(open.workbook);
    return new WorkbookEditor(open);
  }

  private constructor(readonly open: OpenWorkbook) {
    this.calculator = new Calculator(open);
  }

  get steps(): Step[] {
    return this.done.map(({ step }) => step);
  }

  get canUndo(): boolean {
    return this.done.length > 0;
  }

  get canRedo(): boolean {
    return this.undone.length > 0;
  }

  cellsOf({ sheet: index, area }: CellRange): Cells {
    const sheet = this.open.workbook.sheets[index];
    if (!sheet) throw new Error(`There is no sheet ${index}.`);
    if (!covers(WHOLE_SHEET, area)) throw new FolioError('noRoomOnSheet');
    return { sheet, area };
  }

  copy(range: CellRange, cuts: boolean): string {
    const text = this.textOf(range);
    this.copied = { range, cuts };
    return text;
  }

  async edit(range: CellRange, given: SheetEdit): Promise<EditOutcome> {
    if (given.kind === 'enter') requireClearNumbers(given.text, this.open.conventions);
    const { copied } = this;
    const isOwnCopy =
      given.kind === 'paste' && copied && this.textOf(copied.range) === given.text.replaceAll('\r\n', '\n');
    const edit: Step['edit'] = isOwnCopy
      ? { kind: copied.cuts ? 'moveCells' : 'copyCells', from: copied.range }
      : given;
    await this.take({ range, edit, locale: this.open.conventions.locale });
    this.copied = copied && copiedAfter(copied, range, edit);
    if (edit.kind !== 'enter') return {};
    return {
      brokenRule: brokenRuleAt(this.calculator.evaluator, this.cellsOf(range).sheet, cornerOf(range.area)),
    };
  }

  async take(step: Step): Promise<void> {
    try {
      const change = await this.open.workbook.journal.record(() => this.apply(step));
      if (change.length === 0) return;
      this.done.push({ step, change });
      this.undone = [];
    } catch (error) {
      this.calculator.reset();
      throw error;
    }
  }

  /** Gives the step that it undid. */
  undo(): Step | undefined {
    return this.turn(this.done, this.undone);
  }

  redo(): Step | undefined {
    return this.turn(this.undone, this.done);
  }

  private turn(from: Done[], to: Done[]): Step | undefined {
    const last = from.pop();
    if (!last) return undefined;
    reverse(last.change);
    to.push(last);
    this.calculator.reset();
    if (last.step.edit.kind !== 'copyCells') this.copied = undefined;
    return last.step;
  }

  private textOf(range: CellRange): string {
    return cellsAsText(this.open, this.cellsOf(range).sheet, range.area);
  }

  private async apply({ range, edit, locale }: Step): Promise<void> {
    const { workbook } = this.open;
    const { journal, parts, stylesPart } = workbook;
    const source = parts.has(stylesPart)
      ? await parts.readText(stylesPart)
      : element('styleSheet', { xmlns: workbook.namespace });
    let styles: StyleSheet | undefined;
    await this.perform(edit, {
      ...this.cellsOf(range),
      workbook,
      conventions: conventionsFor(locale, workbook.settings.uses1904Dates),
      calculator: this.calculator,
      restyled: (style, change) => (styles ??= new StyleSheet(source)).changed(style, change),
    });
    if (styles) {
      journal.set(workbook, 'parts', workbook.parts.with(stylesPart, styles.toXml()));
      journal.set(workbook, 'styles', await readWorkbookStyles(workbook));
    }
    this.calculator.recalculate();
  }

  private perform(edit: Step['edit'], target: Target): void | Promise<void> {
    switch (edit.kind) {
      case 'enter':
        return enter(target, edit.text);
      case 'paste':
        return pasteText(target, edit.text);
      case 'format':
        return format(target, edit.change);
      case 'columnWidth':
        return setColumnWidth(target, edit.width);
      case 'insert':
      case 'delete':
        return shiftLines(target, new Shift(edit.lines, target.area, edit.kind === 'delete'));
      case 'copyCells':
      case 'moveCells':
        return { copyCells, moveCells }[edit.kind](target, this.cellsOf(edit.from));
      case 'addSheet':
      case 'renameSheet':
        return { addSheet, renameSheet }[edit.kind](target, edit.name);
      default:
        return { clear, fillDown, merge, unmerge }[edit.kind](target);
    }
  }
}

/** This is no part of a step, because a stored draft with such a formula must still be replayed. */
function requireClearNumbers(typed: string, conventions: Conventions): void {
  const text = ambiguousNumberIn(typed, conventions);
  if (!text) return;
  const details = { text, whole: text.replace('.', ''), decimal: text.replace('.', ',') };
  throw new FolioError('ambiguousThousands', undefined, details);
}

/** Copied cells can still be pasted after rows or columns have moved them. Cut ones are pasted once. */
function copiedAfter<Copied extends { range: CellRange }>(
  copied: Copied,
  range: CellRange,
  edit: Step['edit'],
): Copied | undefined {
  if (edit.kind === 'moveCells') return undefined;
  if (!('lines' in edit) || range.sheet !== copied.range.sheet) return copied;
  const area = new Shift(edit.lines, range.area, edit.kind === 'delete').area(copied.range.area);
  return area && { ...copied, range: { ...range, area } };
}
