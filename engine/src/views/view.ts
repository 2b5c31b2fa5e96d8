import type { DocumentFile } from '@folio/contract/engine/files';
import type { Appearance } from '@folio/contract/engine/surface';
import type { Bookmark, Passage, ViewMode, ViewPosition, ViewState } from '@folio/contract/engine/viewer';
import type { CallContext } from '../page/context';

export interface ViewRequest {
  /** It stays good for as long as the view is shown. */
  context: CallContext;
  /** An empty element that fills the screen. */
  root: HTMLElement;
  file: DocumentFile;
  appearance: Appearance;
  position?: ViewPosition;
}

/** The matches of one search, in the document's order. */
export interface Matches {
  count: number;
  /** The first one at or after the place that the reader is at. */
  nearest: number;
  /** Scrolls to a match and marks it as the current one. */
  show: (index: number) => void | Promise<void>;
}

/** A document on the screen. A page shows one view in its life, so a view is never closed. */
export interface DocumentView {
  mode: ViewMode;
  sheetNames?: string[];
  state: () => ViewState;
  goTo: (position: ViewPosition) => void | Promise<void>;
  reveal: (passage: Passage) => void | Promise<void>;
  /** Highlights every match in place of those of the last search. */
  find: (query: string, signal: AbortSignal) => Promise<Matches>;
  selectedCells?: () => string;
  bookmarks?: () => Promise<Bookmark[]>;
  pageThumbnail?: (page: number) => Promise<string>;
}
