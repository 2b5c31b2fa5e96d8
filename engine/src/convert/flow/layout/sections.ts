import { around, heightOf, widthOf, type Box, type Extent } from '../../../pdf/layout/boxes';
import { blocksOf, type Band, type PageLayout, type TextBlock } from '../../../pdf/layout/model';
import { runsOf } from '../../../pdf/layout/statistics';
import { PLAIN_MARGIN, type Block, type Flow, type Paragraph, type Section } from '../model';
import { flowBlocks, type ColumnPlace, type FigureImages } from './blocks';
import { continueWith } from './continuation';
import { lineTopOf, paragraphOf, withPageNumber } from './paragraphs';

/** Word sets a line a little differently, so it gets this much more room than it had. */
const SLACK = { right: 2, bottom: 24 };
const MIN_MARGIN = 12;
/** A page that leaves this share of its height empty was ended on purpose. */
const EARLY_END_SHARE = 0.12;
/** Text flows from one column into the next if they take this share of the page's height. */
const FLOWING_COLUMN_SHARE = 0.25;

/** Pages of one size with the same header and footer share their margins, and their text flows on. */
export function flowOfLayout(pages: PageLayout[], images: FigureImages = new Map()): Flow {
  return runsOf(pages, (page, last) => stationeryOf(page) === stationeryOf(last)).flatMap((run) =>
    sectionsOf(run, images),
  );
}

function stationeryOf(page: PageLayout): string {
  const running = runningParagraphs([...page.header, ...page.footer], page, page);
  const texts = running.flatMap(({ runs }) =>
    runs.filter((run) => !run.isPageNumber).map(({ text }) => text),
  );
  return `${Math.round(widthOf(page) / 8)} ${Math.round(heightOf(page) / 8)} ${texts.join('').trim()}`;
}

function runningParagraphs(blocks: TextBlock[], { printedNumber }: PageLayout, frame: Extent): Paragraph[] {
  return blocks.map((block) => withPageNumber(paragraphOf(block, frame), printedNumber));
}

/** What lies inside the margins of all of these pages. */
function bodyOf(pages: [PageLayout, ...PageLayout[]]): Box {
  const [page] = pages;
  const blocks = pages.flatMap(blocksOf).filter(({ kind }) => kind !== 'rule');
  const boxes = blocks.map((block) =>
    block.kind === 'text' ? { ...block, ...block.frame, top: lineTopOf(block) } : block,
  );
  const text = boxes.filter(({ kind }) => kind !== 'figure');
  const { top, bottom } = boxes.length > 0 ? around(boxes) : page;
  const { left, right } = text.length > 0 ? around(text) : page;
  const floor = Math.min(page.bottom - MIN_MARGIN, around(page.footer).top - 2);
  return {
    left: Math.max(page.left, left),
    right: Math.min(page.right, right + SLACK.right),
    top: Math.max(
      page.top,
      Math.min(top, Math.max(page.top + 1.5 * PLAIN_MARGIN, around(page.header).bottom)),
    ),
    bottom: Math.min(floor, Math.max(bottom + SLACK.bottom, page.bottom - PLAIN_MARGIN)),
  };
}

function blankSection(page: PageLayout, body: Box): Section {
  return {
    size: { width: widthOf(page), height: heightOf(page) },
    margins: {
      left: body.left - page.left,
      top: body.top - page.top,
      right: page.right - body.right,
      bottom: page.bottom - body.bottom,
      header: Math.max(0, (page.header[0]?.top ?? page.top) - page.top - 2),
      footer: Math.max(0, page.bottom - (page.footer.at(-1)?.bottom ?? page.bottom)),
    },
    header: runningParagraphs(page.header, page, body),
    footer: runningParagraphs(page.footer, page, body),
    firstPageNumber: page.printedNumber,
    blocks: [],
  };
}

function sectionsOf(pages: [PageLayout, ...PageLayout[]], images: FigureImages): Section[] {
  const body = bodyOf(pages);
  const blank = blankSection(pages[0], body);
  const sections: Section[] = [];
  let startsPage = true;

  for (const page of pages) {
    const place = { frame: body, pageLeft: page.left, top: body.top, angle: page.angle, images };
    for (const band of page.bands) {
      const flows = band.columns.length === 1 || isFlowing(band, body);
      const columns = columnsOf(band, body, flows);
      let section = sections.at(-1);
      if (!section || !flows || !haveSameColumns(section.columns, columns)) {
        const firstPageNumber = section ? undefined : blank.firstPageNumber;
        section = { ...blank, columns, firstPageNumber, isContinuous: !startsPage, blocks: [] };
        sections.push(section);
        startsPage = false;
      }
      addBand(section.blocks, band, place, { flows, startsPage });
      place.top = around(blocksOf({ bands: [band] })).bottom;
      startsPage = false;
    }
    if (sections.length === 0 && page.asides.length > 0) sections.push(blank);
    sections
      .at(-1)
      ?.blocks.push(...page.asides.map((aside) => ({ ...paragraphOf(aside, aside), lineHeight: undefined })));
    startsPage = body.bottom - SLACK.bottom - place.top > EARLY_END_SHARE * heightOf(page);
  }
  return sections.length > 0 ? sections : [blank];
}

function addBand(
  blocks: Block[],
  { columns }: Band,
  place: ColumnPlace,
  { flows, startsPage }: { flows: boolean; startsPage: boolean },
): void {
  for (const [index, column] of columns.entries()) {
    const frame =
      columns.length === 1
        ? place.frame
        : { left: index === 0 ? place.frame.left : column.left, right: column.right + SLACK.right };
    const next = flowBlocks(column.blocks, { ...place, frame });
    const [first] = next;
    if (first?.kind === 'paragraph' && index === 0 && startsPage) first.starts = 'page';
    if (first?.kind === 'paragraph' && index > 0 && !flows) first.starts = 'column';
    if (flows) continueWith(blocks, next);
    else blocks.push(...next);
  }
}

/** Columns of an article, unlike the address and the details beside it in a letter's head. */
function isFlowing({ columns }: Band, body: Box): boolean {
  const widths = columns.map(widthOf);
  const isTall =
    heightOf(around(columns.flatMap(({ blocks }) => blocks))) > FLOWING_COLUMN_SHARE * heightOf(body);
  return isTall && Math.min(...widths) > 0.85 * Math.max(...widths);
}

function columnsOf(band: Band, body: Extent, flows: boolean): Section['columns'] {
  if (band.columns.length === 1) return undefined;
  const columns = band.columns.toSorted((a, b) => a.left - b.left);
  const measured = columns.map((column, index) => {
    const next = columns[index + 1];
    const gap = next
      ? Math.max(2, Math.min(next.left - column.right - SLACK.right, flows ? Infinity : 8))
      : 0;
    return { width: (next?.left ?? body.right) - (index === 0 ? body.left : column.left) - gap, gap };
  });
  if (!flows) return measured;
  const gap = measured[0]?.gap ?? 0;
  return columns.map(() => ({ width: (widthOf(body) + gap) / columns.length - gap, gap }));
}

/** Flowing columns are all alike, and the last of the others has no gap. */
function haveSameColumns(a: Section['columns'], b: Section['columns']): boolean {
  return a?.length === b?.length && a?.at(-1)?.gap !== 0;
}
