import type { Area } from './address';
import type { StyleOverlay } from './style';

export interface ColumnRange {
  first: number;
  last: number;
  /** In digits of the workbook's normal font. */
  width: number | undefined;
  isHidden: boolean;
  style: number | undefined;
}

/** A point on a colour scale, a data bar or an icon set, like the 50th "percentile". */
export interface Threshold {
  type: string;
  formula: string;
  isInclusive: boolean;
}

/** A conditional format, in the words of ECMA-376 §18.3.1.10. Its formulas are written for its first cell. */
export interface FormatRule {
  areas: Area[];
  type: string;
  priority: number;
  stopsIfTrue: boolean;
  operator: string;
  formulas: string[];
  overlay: StyleOverlay | undefined;
  /** For "top10" and "aboveAverage". */
  rank: number;
  isPercent: boolean;
  isLowEnd: boolean;
  /** For colour scales, data bars and icon sets. */
  thresholds: Threshold[];
  colors: string[];
  iconSet: string;
  isReversed: boolean;
  hidesValue: boolean;
}

/** What a cell may hold, in the words of ECMA-376 §18.3.1.32. Its formulas are written for its first cell. */
export interface Validation {
  areas: Area[];
  type: string;
  operator: string;
  formulas: string[];
  /** Whether Excel turns other input down, and with which of the author's words. */
  refusesOthers: boolean;
  message: string;
}

export interface Link {
  area: Area;
  url?: string;
  /** A place in the workbook, like "Prices!A1". */
  location?: string;
}

/** All that a sheet's part says beside its rows. */
export interface SheetSetup {
  columns: ColumnRange[];
  defaultColumnWidth: number;
  defaultRowHeight: number | undefined;
  hasFixedRowHeights: boolean;
  merges: Area[];
  frozen: { rows: number; columns: number };
  /** Column A is at the right. */
  isRightToLeft: boolean;
  showsGridLines: boolean;
  showsZeros: boolean;
  isFiltered: boolean;
  /** For a protected sheet: what it still allows, like "formatCells", and where anyone may edit. */
  protection: { allows: string[]; openAreas: Area[] } | undefined;
  /** By priority. */
  formatRules: FormatRule[];
  validations: Validation[];
  links: Link[];
}
