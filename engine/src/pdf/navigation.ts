import { clamp } from '@folio/contract/clamp';
import type { Bookmark, ViewPosition } from '@folio/contract/engine/viewer';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PageLink } from '../pages/source';

type PageReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];
type ExplicitDestination = [
  page: PageReference | number,
  kind?: { name: string },
  ...coordinates: (number | null)[],
];
type Destination = string | unknown[] | null | undefined;

interface LinkAnnotation {
  subtype: string;
  rect: [number, number, number, number];
  url?: string;
  dest?: Destination;
}

interface OutlineItem {
  title: string;
  dest: Destination;
  items: OutlineItem[];
}

/** Which of a destination's coordinates is its top edge (ISO 32000, table 151). */
const TOP_COORDINATE: Record<string, number> = { XYZ: 1, FitH: 0, FitBH: 0, FitR: 3 };

async function positionOf(pdf: PDFDocumentProxy, destination: Destination): Promise<ViewPosition> {
  const explicit = typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  if (!explicit) throw new Error('The destination does not exist.');
  const [target, kind, ...coordinates] = explicit as ExplicitDestination;
  const page = 1 + (typeof target === 'number' ? target : await pdf.getPageIndex(target));
  const top = coordinates[TOP_COORDINATE[kind?.name ?? ''] ?? -1];
  const viewport = (await pdf.getPage(page)).getViewport({ scale: 1 });
  if (typeof top !== 'number' || viewport.rotation !== 0) return { page, offset: 0 };
  const [, y = 0] = viewport.convertToViewportPoint(0, top) as number[];
  return { page, offset: clamp(y / viewport.height, 0, 1) };
}

/** Files often hold links and bookmarks to pages that were removed. Like other readers, we leave those out. */
async function thoseThatLeadSomewhere<T>(resolving: Promise<T>[]): Promise<T[]> {
  const results = await Promise.allSettled(resolving);
  return results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
}

export async function pdfLinks(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<PageLink[]> {
  const viewport = page.getViewport({ scale: 1 });
  const links = ((await page.getAnnotations()) as LinkAnnotation[]).filter(
    ({ subtype }) => subtype === 'Link',
  );
  return thoseThatLeadSomewhere(
    links.map(async ({ rect, url, dest }) => {
      const [x1 = 0, y1 = 0] = viewport.convertToViewportPoint(rect[0], rect[1]) as number[];
      const [x2 = 0, y2 = 0] = viewport.convertToViewportPoint(rect[2], rect[3]) as number[];
      const box = {
        x: Math.min(x1, x2),
        y: Math.min(y1, y2),
        width: Math.abs(x2 - x1),
        height: Math.abs(y2 - y1),
      };
      return { ...box, target: url ? { url } : await positionOf(pdf, dest) };
    }),
  );
}

export async function pdfBookmarks(pdf: PDFDocumentProxy): Promise<Bookmark[]> {
  const flatten = (items: OutlineItem[], depth: number): (OutlineItem & { depth: number })[] =>
    items.flatMap((item) => [{ ...item, depth }, ...flatten(item.items, depth + 1)]);
  const items = flatten((await pdf.getOutline()) ?? [], 0);
  return thoseThatLeadSomewhere(
    items.map(async ({ title, depth, dest }) => ({ title, depth, position: await positionOf(pdf, dest) })),
  );
}
