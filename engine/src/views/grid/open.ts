import { cellsSelected } from '@folio/contract/engine/sheet-grid';
import { linkTapped, viewMoved, type ViewPosition, type ViewState } from '@folio/contract/engine/viewer';
import { cellsAsText } from '../../sheet/clipboard-text';
import { listedCells } from '../../sheet/listed-cells';
import { areaAt, areaName, contains, type Area } from '../../sheet/model/address';
import type { Sheet } from '../../sheet/model/sheet';
import { cellsNamed, firstShownSheet, visibleSheets } from '../../sheet/model/workbook';
import { openWorkbook } from '../../sheet/open';
import { summarize } from '../../sheet/summary';
import { throttled } from '../throttled';
import type { CallContext } from '../../page/context';
import type { DocumentView, ViewRequest } from '../view';
import { Grid } from './grid';
import { findInGrid } from './search';

export async function openGridView({
  context,
  root,
  file,
  appearance,
  position,
}: ViewRequest): Promise<DocumentView> {
  const open = await openWorkbook(context, file, appearance.locale);
  const sheets = visibleSheets(open.workbook);
  const first = sheets[(position?.page ?? 0) - 1] ?? firstShownSheet(open.workbook);
  const grid = await Grid.create(root, context.assets, open, first);
  const reader = new GridReader(grid, sheets, context);
  if (position) await reader.goTo(position);

  return {
    mode: 'grid',
    sheetNames: sheets.map((sheet) => sheet.name),
    state: () => reader.state(),
    goTo: (target) => reader.goTo(target),
    find: (query) => Promise.resolve(findInGrid(grid, query, () => reader.tellSelection())),
    selectedCells: () => (grid.selection ? cellsAsText(open, grid.sheet, grid.selection.area) : ''),
    reveal: async ({ location }) => {
      const listed = listedCells(open.workbook)[location.paragraph];
      if (listed?.page === location.page) await reader.jumpTo(listed.sheet, areaAt(listed));
      else await reader.goTo({ page: location.page, offset: 0 });
    },
  };
}

/** The grid in the Viewer. A position's offset is the first row below the frozen ones. */
class GridReader {
  private lastSelected: string | undefined;

  constructor(
    private readonly grid: Grid,
    private readonly sheets: Sheet[],
    private readonly context: CallContext,
  ) {
    const tellPosition = throttled((state: ViewState) => context.emit(viewMoved, state));
    grid.listener = {
      onMoved: () => tellPosition(this.state()),
      onSelected: (how) => (how === 'tap' ? this.onTap() : this.tellSelection()),
    };
  }

  state(): ViewState {
    const { grid, sheets } = this;
    const position = { page: sheets.indexOf(grid.sheet) + 1, offset: grid.viewport.down.firstScrolled };
    return { position, pageCount: sheets.length };
  }

  async goTo({ page, offset }: ViewPosition): Promise<void> {
    const { grid } = this;
    const sheet = this.sheets[page - 1] ?? grid.sheet;
    if (sheet !== grid.sheet) await grid.show(sheet);
    grid.viewport.down.scrollToIndex(Math.floor(offset));
    grid.onMoved();
    this.tellSelection();
  }

  async jumpTo(sheet: Sheet, area: Area): Promise<void> {
    if (sheet !== this.grid.sheet) await this.grid.show(sheet);
    this.grid.select(area);
    this.tellSelection();
  }

  tellSelection(): void {
    const { open, sheet, selection } = this.grid;
    this.lastSelected = selection && areaName(selection.area);
    this.context.emit(cellsSelected, selection ? summarize(open, sheet, selection.area) : null);
  }

  /** A second tap on a cell lets go of it. */
  private onTap(): void {
    const { grid } = this;
    if (grid.selection && areaName(grid.selection.area) === this.lastSelected) grid.stretch(undefined);
    this.tellSelection();
    this.followLink();
  }

  private followLink(): void {
    const { open, sheet, selection } = this.grid;
    const link = selection && sheet.setup.links.find(({ area }) => contains(area, selection.active));
    if (link?.url) return this.context.emit(linkTapped, { url: link.url });
    const named = open.workbook.settings.names.find(({ name }) => name === link?.location);
    const target = cellsNamed(open.workbook, named?.formula ?? link?.location ?? '', sheet);
    if (target && !target.sheet.isHidden) void this.jumpTo(target.sheet, target.area);
  }
}
