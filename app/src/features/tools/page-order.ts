// What the page sorter does to its list. `selected` holds pages by their number in the source.
import type { SortedPage } from '@folio/contract/engine/pdf-tools';

export function originalOrder(pageCount: number): SortedPage[] {
  return Array.from({ length: pageCount }, (_, index) => ({ page: index + 1, turn: 0 }));
}

export function isOriginalOrder(pages: SortedPage[], pageCount: number): boolean {
  return (
    pages.length === pageCount && pages.every(({ page, turn }, index) => page === index + 1 && turn === 0)
  );
}

export function rotated(pages: SortedPage[], selected: number[]): SortedPage[] {
  return pages.map(({ page, turn }) => ({ page, turn: selected.includes(page) ? (turn + 90) % 360 : turn }));
}

export function without(pages: SortedPage[], selected: number[]): SortedPage[] {
  return pages.filter(({ page }) => !selected.includes(page));
}

/** Puts the selected pages together, with the first of them at `position`, counted from 1. */
export function movedTo(pages: SortedPage[], selected: number[], position: number): SortedPage[] {
  const others = without(pages, selected);
  const moving = pages.filter(({ page }) => selected.includes(page));
  return [...others.slice(0, position - 1), ...moving, ...others.slice(position - 1)];
}
