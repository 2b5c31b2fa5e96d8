// Word notes where each page began when it last saved. Reading those marks needs no layout and no parsing.

const BREAKS =
  /<(?:\w+:)?(?:(lastRenderedPageBreak|pageBreakBefore\s*\/)|br\s[^<>]*type=["']page|(sectPr)[\s>])/g;
const CONTENT = /<\/(?:\w+:)?(?:t|drawing|pict|object)>/;
const CELL_END = /<\/(?:\w+:)?tc>/;
const ROW_END = /<\/(?:\w+:)?tr>/;
const ON_SAME_PAGE = /val=["'](?:continuous|nextColumn)/;
const CHARACTERS_PER_PAGE = 3000;

export class SavedPages {
  /** Where in the source each page after the first begins. */
  private readonly starts: number[] = [];

  constructor(private readonly source: string) {
    const breaks = [...source.matchAll(BREAKS)];
    const sections = breaks.filter(([, , section]) => section).map(({ index }) => index);
    for (const { 1: mark, 2: section, index } of breaks) {
      if (section) sections.shift();
      if (section && !startsOnNewPage(source, sections[0])) continue;
      if (mark && repeatsBreak(source.slice(this.starts.at(-1) ?? 0, index))) continue;
      // A section's settings stand at the start of its last paragraph, which is still on the old page.
      this.starts.push(section ? endOfParagraph(source, index) : index);
    }
    this.starts.sort((a, b) => a - b);
  }

  get count(): number {
    return this.starts.length + 1;
  }

  /** Not every writer saves page marks, so this also goes by the length of the text. */
  likelyCount(): number {
    return Math.max(this.count, Math.ceil(this.source.replace(/<[^<>]*>/g, '').length / CHARACTERS_PER_PAGE));
  }

  /** From 1. */
  pageAt(offset: number): number {
    return this.starts.findLastIndex((start) => start <= offset) + 2;
  }

  startOf(page: number): number {
    return this.starts[Math.min(page, this.count) - 2] ?? 0;
  }
}

/** A section says how it begins, so the kind of a break is in the section after it. */
function startsOnNewPage(source: string, section: number | undefined): boolean {
  return (
    section !== undefined &&
    !ON_SAME_PAGE.test(source.slice(section, source.indexOf('sectPr>', section + 12)))
  );
}

/** Word also marks the page after a manual break, and each cell of a row that runs over. */
function repeatsBreak(sinceLastBreak: string): boolean {
  return !CONTENT.test(sinceLastBreak) || (CELL_END.test(sinceLastBreak) && !ROW_END.test(sinceLastBreak));
}

function endOfParagraph(source: string, from: number): number {
  return from + Math.max(0, source.slice(from).search(/<\/(?:\w+:)?p>/));
}

/** Where a paragraph's first words end. A mark before them puts the paragraph on the new page. */
export function firstWordsOf(source: string, { start, end }: { start: number; end: number }): number {
  return start + Math.max(0, source.slice(start, end).search(CONTENT));
}
