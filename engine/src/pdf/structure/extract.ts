import { decodedText } from '../file/decode';
import { Dict, isDict, type PdfValue } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { Belongings } from './belongings';
import { filterBookmarks, outlineOf, readBookmarks, type Bookmark } from './bookmarks';
import { resolveDestinations, targetPage } from './destinations';
import { copyGraph } from './graph';
import { pageLabelTree, readPageLabels, type PageLabel } from './page-labels';
import { nameTree, numberTree, readNameTree, readNumberTree } from './trees';
import { usedResources } from './used-resources';

/** Entries that can tell of any page, and that can't be cut down to some. */
const LEFT_OUT_ENTRIES = new Set([
  'XFA',
  'PieceInfo',
  'Threads',
  'Dests',
  'DSS',
  'DPartRoot',
  'DPart',
  'SpiderInfo',
]);

/** Lists that close up where an item is left out. In all others, places have a meaning. */
const LISTS = new Set(['K', 'Kids', 'Fields', 'CO']);

/** The entries in which a tag repeats or describes its content. */
const TAG_TEXTS = new Set(['ActualText', 'Alt', 'E']);

/** Adobe's programs put pictures of the pages into the metadata. */
const PREVIEW_IN_METADATA = 'GImg:image';

/** Makes documents of some of a PDF's pages, which hold nothing of the other pages. */
export class PageExtractor {
  private readonly belongings: Belongings;
  private readonly bookmarks: Bookmark[];
  private readonly labels: Map<Dict, PageLabel>;
  private readonly tagsByContent: [number, PdfValue][];
  private readonly tagsById: [string, PdfValue][];

  constructor(private readonly pdf: Pdf) {
    resolveDestinations(pdf);
    this.belongings = new Belongings(pdf);
    this.bookmarks = readBookmarks(pdf);
    this.labels = readPageLabels(pdf);
    const tags = pdf.catalog.dict('StructTreeRoot');
    this.tagsByContent = readNumberTree(tags?.dict('ParentTree'));
    this.tagsById = readNameTree(tags?.dict('IDTree'));
  }

  /** A copy with only `pages`. Those that are also in `redrawn` lose the tags and fields that they had. */
  extract(pages: Dict[], redrawn: Dict[] = []): Pdf {
    const keptPages = new Set(pages);
    const kept = this.belongings.of(pages.filter((page) => !redrawn.includes(page)));
    const needed = new Set<PdfValue>();
    const isLeftOut = (value: PdfValue | undefined): boolean => {
      if (!isDict(value)) return false;
      // A digital signature points back at the original's catalog.
      if (value === this.pdf.catalog) return true;
      if (value.name('Type') === 'Page') return !keptPages.has(value);
      return this.belongings.pageCountOf(value) !== undefined && !kept.has(value);
    };

    const entryOf = (owner: Dict, key: string, value: PdfValue): PdfValue => {
      if (LEFT_OUT_ENTRIES.has(key) || (key === 'B' && keptPages.has(owner))) return null;
      if (TAG_TEXTS.has(key) && kept.get(owner) !== this.belongings.pageCountOf(owner)) return null;
      if (key === 'Metadata' && decodedText(value).includes(PREVIEW_IN_METADATA)) return null;
      if (key === 'Resources' && isDict(value)) return usedResources(owner, value, needed);
      if (key === 'DR' && isDict(value))
        return new Dict({ Font: value.get('Font'), Encoding: value.get('Encoding') });
      if ((key === 'A' || key === 'Dest') && isLeftOut(targetPage(owner))) return null;
      if (key === 'ParentTree')
        return numberTree(this.tagsByContent.filter(([, tags]) => hasAny(tags, kept))) ?? null;
      if (key === 'IDTree') return nameTree(this.tagsById.filter(([, tag]) => hasAny(tag, kept))) ?? null;
      if (!LISTS.has(key) || !Array.isArray(value)) return value;
      // A number among a tag's children stands for content on the tag's own page.
      return value.filter((item) => !isLeftOut(typeof item === 'number' ? owner.get('Pg') : item));
    };

    const root = new Dict({ Catalog: this.catalogFor(pages, isLeftOut), Pages: pages });
    const copy = copyGraph(root, { isLeftOut, entryOf });
    return { ...this.pdf, catalog: copy.dict('Catalog') ?? new Dict(), pages: copy.dicts('Pages') };
  }

  private catalogFor(pages: Dict[], isLeftOut: (page: PdfValue | undefined) => boolean): Dict {
    const { catalog } = this.pdf;
    const names = catalog.dict('Names');
    const bookmarks = filterBookmarks(this.bookmarks, ({ item, children }) => {
      const page = targetPage(item);
      return page ? !isLeftOut(page) : children.length > 0 || item.dict('A')?.name('S') === 'URI';
    });
    const [openingPage] = catalog.dict('OpenAction')?.list('D') ?? catalog.list('OpenAction');
    return catalog.copy().assign({
      Outlines: outlineOf(bookmarks),
      PageLabels: pageLabelTree(pages, this.labels),
      Names:
        names && new Dict({ EmbeddedFiles: names.get('EmbeddedFiles'), JavaScript: names.get('JavaScript') }),
      OpenAction: isLeftOut(openingPage) ? undefined : catalog.get('OpenAction'),
    });
  }
}

function hasAny(tags: PdfValue, kept: Map<Dict, number>): boolean {
  return (Array.isArray(tags) ? tags : [tags]).some((tag) => isDict(tag) && kept.has(tag));
}
