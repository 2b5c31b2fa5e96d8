import type { EngineEvent } from './define';

/** A rectangle of cells, counted from 0. All four edges belong to it. */
export interface CellArea {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

/** The selected cells, in the Viewer and in the editor. */
export interface GridSelection {
  /** Like "B2:D9". */
  name: string;
  /** The cells that hold something. */
  count: number;
  /** As the sheet would show them. They are left out without numbers, and where an error or a doubt is among them. */
  sum?: string;
  average?: string;
  /** Why the value of a selected cell is not to be relied on. */
  doubt?: 'outOfDate' | 'circular';
}

export const cellsSelected: EngineEvent<GridSelection | null> = { name: 'cellsSelected' };
