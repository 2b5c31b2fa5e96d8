import { clamp } from '@folio/contract/clamp';
import { around, heightOf, sharedWidth, widthOf, type Box, type Extent } from '../../../pdf/layout/boxes';
import { blocksOf, type Band, type PageLayout, type TextBlock } from '../../../pdf/layout/model';
import { runsOf } from '../../../pdf/layout/statistics';
import { PLAIN_MARGIN, type Block, type Flow, type Paragraph, type Section } from '../model';
import { flowBlocks, type ColumnPlace, type FigureImages } from './blocks';
import { continueWith } from './continuation';
import { lineTopOf, paragraphOf, withPageNumber } from './paragraphs';

/** Word sets a line a little differently, so it gets this much more room than it had. */
const SLACK = { right: 2, bottom: 24 };
const MIN_MARGIN = 12;
const MAX_GUTTER = 12;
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
      const columns = flowingColumnsOf(band, body);
      let section = sections.at(-1);
      if (!section || section.columns?.count !== columns?.count) {
        const firstPageNumber = section ? undefined : blank.firstPageNumber;
        section = { ...blank, columns, firstPageNumber, isContinuous: !startsPage, blocks: [] };
        sections.push(section);
        startsPage = false;
      }
      const parts =
        columns || band.columns.length === 1 ? blocksOfColumns(band, place) : [sideBySide(band, place)];
      const first = parts[0]?.[0];
      if (first?.kind === 'paragraph') first.startsPage = startsPage;
      for (const part of parts) continueWith(section.blocks, part);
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

function blocksOfColumns({ columns }: Band, place: ColumnPlace): Block[][] {
  return columns.map((column) =>
    flowBlocks(column.blocks, { ...place, frame: columns.length === 1 ? place.frame : column }),
  );
}

/** Each part reaches to where the next one starts. */
function sideBySide(band: Band, place: ColumnPlace): Block[] {
  const columns = band.columns.toSorted((a, b) => a.left - b.left);
  const parts = columns.map((column, index) => {
    const left = index === 0 ? Math.min(place.frame.left, column.left) : column.left;
    const frame = { left, right: columns[index + 1]?.left ?? Math.max(place.frame.right, column.right) };
    const gap = clamp(frame.right - column.right - SLACK.right, 0, MAX_GUTTER);
    return {
      width: widthOf(frame),
      gap,
      blocks: flowBlocks(column.blocks, { ...place, frame, isInCell: true }),
    };
  });
  return [
    { kind: 'paragraph', runs: [], lineHeight: 1 },
    { kind: 'sideBySide', parts },
  ];
}

/** The columns of an article, unlike the address and the details beside it in a letter's head. */
function flowingColumnsOf({ columns }: Band, body: Box): Section['columns'] {
  const [first, second] = columns;
  const widths = columns.map(widthOf);
  const isTall =
    heightOf(around(columns.flatMap(({ blocks }) => blocks))) > FLOWING_COLUMN_SHARE * heightOf(body);
  const isProse = columns.every(({ blocks }) =>
    blocks.some((block) => block.kind === 'text' && block.lines.length > 2),
  );
  if (!first || !second || !(isTall || isProse) || Math.min(...widths) < 0.8 * Math.max(...widths))
    return undefined;
  return { count: columns.length, gap: Math.max(0, -sharedWidth(first, second) - SLACK.right) };
}
