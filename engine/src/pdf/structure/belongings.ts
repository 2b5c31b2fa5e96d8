import type { Dict } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { chain } from './graph';

/** What goes with each page: its annotations, their fields, and the tags of its content with their ancestors. */
export class Belongings {
  private readonly byPage = new Map<Dict, Set<Dict>>();
  private readonly pageCounts = new Map<Dict, number>();

  constructor({ catalog, pages }: Pdf) {
    // Some programs leave copies of fields behind that are on no page, with their values.
    const fields = new Set(catalog.dict('AcroForm')?.dicts('Fields'));
    for (const field of fields) {
      this.pageCounts.set(field, 0);
      for (const kid of field.dicts('Kids')) fields.add(kid);
    }
    for (const page of pages) {
      this.byPage.set(page, new Set());
      for (const annotation of page.dicts('Annots')) this.add(page, chain(annotation, 'Parent'));
    }
    for (const tag of catalog.dict('StructTreeRoot')?.dicts('K') ?? []) this.addTag([tag], undefined);
  }

  /** How many pages of the document an object goes with. Gives nothing for one that belongs to the whole. */
  pageCountOf(dict: Dict): number | undefined {
    return this.pageCounts.get(dict);
  }

  /** What goes with any of `pages`, and with how many of them. */
  of(pages: Dict[]): Map<Dict, number> {
    const counts = new Map<Dict, number>();
    for (const page of pages) {
      for (const dict of this.byPage.get(page) ?? []) counts.set(dict, (counts.get(dict) ?? 0) + 1);
    }
    return counts;
  }

  private add(page: Dict, dicts: Dict[]): void {
    const belongings = this.byPage.get(page);
    for (const dict of dicts) {
      if (!belongings || belongings.has(dict)) continue;
      belongings.add(dict);
      this.pageCounts.set(dict, (this.pageCounts.get(dict) ?? 0) + 1);
    }
  }

  /** `lineage` is a tag followed by its ancestors (ISO 32000, 14.7.2). */
  private addTag(lineage: [Dict, ...Dict[]], pageOfParent: Dict | undefined): void {
    const [tag] = lineage;
    if (this.pageCounts.has(tag)) return;
    this.pageCounts.set(tag, 0);
    const page = tag.dict('Pg') ?? tag.dict('Obj')?.dict('P') ?? pageOfParent;
    const children = tag.dicts('K');
    const holdsContent = children.length === 0 || children.length < tag.list('K').length;
    if (page && holdsContent) this.add(page, lineage);
    for (const child of children) this.addTag([child, ...lineage], page);
  }
}
