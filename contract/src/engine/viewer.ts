import type { Call, Engine, EngineEvent, NoParams } from './define';
import type { DocumentFile } from './files';
import type { TextLocation } from './paragraphs';
import type { Appearance } from './surface';

/** Pages as they would print, text reflowed to the screen's width, or a grid of cells. */
export type ViewMode = 'pages' | 'reading' | 'grid';

/** Where the reader is. Only the mode that reported it can make sense of `offset`. */
export interface ViewPosition {
  /** From 1: the page, slide or sheet. */
  page: number;
  offset: number;
}

export interface ViewState {
  position: ViewPosition;
  /** It can grow while a long Word file is being laid out. */
  pageCount: number;
}

export interface OpenedView extends ViewState {
  mode: ViewMode;
  /** A workbook's visible sheets, which are its pages. */
  sheetNames?: string[];
}

/** `current` counts from 1, and is 0 when nothing was found. */
export interface FindState {
  current: number;
  total: number;
}

export interface Bookmark {
  title: string;
  depth: number;
  position: ViewPosition;
}

export interface Selection {
  text: string;
  /** The page that the selection ends on, and in the reading view its paragraph. */
  page: number;
  paragraph?: number;
}

/** A place to jump to, with the words there that should be highlighted. */
export interface Passage {
  location: TextLocation;
  text: string;
}

export interface ViewerCalls {
  /** Without a mode, the one that suits the file is chosen. */
  open: Call<
    { file: DocumentFile; appearance: Appearance; mode?: ViewMode; position?: ViewPosition },
    OpenedView
  >;
  goTo: Call<ViewPosition>;
  reveal: Call<Passage>;
  /** Highlights every match and shows the next one. An empty query clears the highlights. */
  find: Call<{ query: string }, FindState>;
  findNext: Call<{ step: 1 | -1 }, FindState>;
  /** The grid's selection as text for the clipboard. */
  selectedCells: Call<NoParams, string>;
  bookmarks: Call<NoParams, Bookmark[]>;
  /** A small picture of a page as a data URI, so that nothing of a protected file reaches the disk. */
  pageThumbnail: Call<{ page: number }, string>;
}

export const viewerEngine: Engine<ViewerCalls> = { name: 'viewer', runsIn: 'page' };

export const viewMoved: EngineEvent<ViewState> = { name: 'viewMoved' };
export const selectionChanged: EngineEvent<Selection | null> = { name: 'selectionChanged' };
/** A link never navigates by itself: the app shows the address and asks. */
export const linkTapped: EngineEvent<{ url: string }> = { name: 'linkTapped' };
/** The first pages are on the screen, but the others can't be laid out. */
export const layoutBrokeOff: EngineEvent<null> = { name: 'layoutBrokeOff' };
