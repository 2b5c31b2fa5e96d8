import { edited } from '@folio/contract/engine/editor';
import {
  cellsTouched,
  sheetEditorChanged,
  type CellRange,
  type EditOutcome,
  type SheetEdit,
  type SheetEditorState,
} from '@folio/contract/engine/sheet-editor';
import type { CallContext } from '../../page/context';
import type { Step, WorkbookEditor } from '../../sheet/edit/editor';
import { editorState } from '../../sheet/edit/state';
import { prefixFor } from '../../sheet/formulas/references';
import { areaAt, cornerOf, type Area } from '../../sheet/model/address';
import { mergeAt } from '../../sheet/model/sheet';
import { firstShownSheet } from '../../sheet/model/workbook';
import { Finder } from '../finder';
import type { Grid } from './grid';
import { findInGrid } from './search';

const COPIED_COLOR = 'rgb(11 102 112 / 16%)';

/** The grid in the editor. It shows each edit, and tells the app what is selected. */
export class EditableGrid {
  readonly finder = new Finder({
    find: (query) => Promise.resolve(findInGrid(this.grid, query, () => this.tellState())),
  });
  private told: SheetEditorState | undefined;

  constructor(
    readonly grid: Grid,
    readonly editor: WorkbookEditor,
    private readonly context: CallContext,
  ) {
    grid.listener = { onSelected: (how) => this.onTouched(how) };
    grid.stretch(this.range.area);
    this.tellState();
  }

  state(): SheetEditorState {
    return editorState(this.editor, this.range);
  }

  async edit(range: CellRange, edit: SheetEdit): Promise<EditOutcome> {
    const outcome = await this.editor.edit(range, edit);
    this.context.emit(edited, { hasChanges: this.editor.canUndo });
    await this.select(
      edit.kind === 'addSheet' ? this.grid.open.workbook.sheets.length - 1 : this.range.sheet,
    );
    return outcome;
  }

  /** Shows the cells of a step that was undone or redone. */
  async showTurned(step: Step | undefined): Promise<void> {
    if (!step) return;
    this.context.emit(edited, { hasChanges: this.editor.canUndo });
    await this.select(step.range.sheet, step.range.area);
  }

  async select(index: number, area?: Area): Promise<void> {
    const { grid } = this;
    const { workbook } = grid.open;
    await grid.show(workbook.sheets[index] ?? firstShownSheet(workbook));
    if (area) grid.select(area);
    else grid.stretch(this.range.area);
    this.tellState();
  }

  async selectBelow({ sheet, area }: CellRange): Promise<void> {
    const { grid } = this;
    if (sheet !== this.range.sheet) await this.select(sheet);
    const { rows } = grid.scene.layout;
    const { bottom } = mergeAt(grid.sheet, cornerOf(area)) ?? areaAt(cornerOf(area));
    grid.select(areaAt({ row: rows.indexAt(rows.startOf(bottom + 1)), column: area.left }));
    this.tellState();
  }

  copy(range: CellRange, cuts: boolean): string {
    const text = this.editor.copy(range, cuts);
    this.tellState();
    return text;
  }

  private get range(): CellRange {
    const { open, sheet, selection, viewport } = this.grid;
    return {
      sheet: open.workbook.sheets.indexOf(sheet),
      area: selection?.area ?? areaAt(viewport.cellAt({ x: 0, y: 0 })),
    };
  }

  private tellState(): SheetEditorState {
    const { copied } = this.editor;
    this.grid.mark =
      copied?.range.sheet === this.range.sheet ? { area: copied.range.area, color: COPIED_COLOR } : undefined;
    this.grid.redraw();
    this.told = this.state();
    this.context.emit(sheetEditorChanged, this.told);
    return this.told;
  }

  private onTouched(how: 'tap' | 'drag'): void {
    const before = this.told?.selection.name;
    const { range, selection } = this.tellState();
    const { name } = selection;
    const sheetPrefix = prefixFor(this.grid.sheet.name);
    this.context.emit(cellsTouched, {
      sheet: range.sheet,
      name,
      sheetPrefix,
      isRepeated: how === 'tap' && name === before,
    });
  }
}
