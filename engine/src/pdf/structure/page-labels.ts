// The numbers that readers show for pages, like "iv" or "A-2" (ISO 32000, 12.4.2).
import { Dict, isDict, type PdfValue } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { numberTree, readNumberTree } from './trees';

export interface PageLabel {
  style: Dict;
  number: number;
}

export function readPageLabels({ catalog, pages }: Pdf): Map<Dict, PageLabel> {
  const styles = new Map(readNumberTree(catalog.dict('PageLabels')));
  const labels = new Map<Dict, PageLabel>();
  let label: PageLabel | undefined;
  for (const [index, page] of pages.entries()) {
    const style = styles.get(index);
    if (isDict(style)) label = { style, number: style.number('St') ?? 1 };
    else label &&= { ...label, number: label.number + 1 };
    if (label) labels.set(page, label);
  }
  return labels;
}

/** The catalog's PageLabels entry. A page without a label is numbered by its place. */
export function pageLabelTree(pages: Dict[], labels: Map<Dict, PageLabel>): Dict | undefined {
  if (labels.size === 0) return undefined;
  const decimal = new Dict({ S: 'D' });
  const starts: [number, PdfValue][] = [];
  let previous: PageLabel | undefined;
  for (const [index, page] of pages.entries()) {
    const { style, number } = labels.get(page) ?? { style: decimal, number: index + 1 };
    const continues = previous?.style === style && previous.number + 1 === number;
    if (!continues) starts.push([index, style.copy().assign({ St: number })]);
    previous = { style, number };
  }
  return numberTree(starts);
}
