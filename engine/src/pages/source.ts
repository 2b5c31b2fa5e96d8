import type { Bookmark, ViewPosition } from '@folio/contract/engine/viewer';

// All lengths are in points, from the top left corner of the page as it is shown. Pages count from 0.

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** A part of a page, to be drawn at `scale` pixels a point. */
export interface Region extends Rect {
  scale: number;
}

export interface TextRun extends Rect {
  text: string;
  /** Clockwise in radians, around the run's top left corner. */
  angle: number;
  endsLine: boolean;
}

export type LinkTarget = { url: string } | ViewPosition;

export interface PageLink extends Rect {
  target: LinkTarget;
}

/** Pages that are still being laid out. Until all are, their breaks and their page numbers may change. */
export interface GrowingLayout {
  finished: () => Promise<void>;
  onMorePages: (listener: () => void) => void;
}

/** A document as pages, whatever its format. */
export interface PageSource {
  readonly pageCount: number;
  layout?: GrowingLayout;
  size: (index: number) => Promise<Size>;
  draw: (index: number, region: Region, signal?: AbortSignal) => Promise<HTMLCanvasElement>;
  text?: (index: number) => Promise<TextRun[]>;
  links?: (index: number) => Promise<PageLink[]>;
  bookmarks?: () => Promise<Bookmark[]>;
  /** Gives back the memory that drawing a page took. */
  release?: (index: number) => Promise<void>;
  close: () => void | Promise<void>;
}
