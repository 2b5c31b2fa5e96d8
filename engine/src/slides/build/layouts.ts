import type { OutlineSlide } from '@folio/contract/relay/ai-results';
import type { ColorRole, Frame, SlideTheme } from '@folio/contract/slides/themes';

export type LayoutName = OutlineSlide['layout'];

/** A place for text on a layout, and the part of a slide's outline that goes there. */
export interface Placeholder {
  type: 'title' | 'ctrTitle' | 'subTitle' | 'body';
  frame: Frame;
  points: number;
  color: ColorRole;
  anchor: 't' | 'ctr' | 'b';
  isBold?: boolean;
  isCentred?: boolean;
  isList?: boolean;
  paragraphsOf: (slide: OutlineSlide) => string[];
}

export interface Layout {
  /** As PowerPoint lists it. */
  title: string;
  type: 'title' | 'secHead' | 'obj' | 'twoTxTwoObj' | 'cust';
  isCover: boolean;
  placeholders: Placeholder[];
}

const COLUMN_GAP = 36;
const COLUMN_HEADING_HEIGHT = 56;

export function isTitle({ type }: Placeholder): boolean {
  return type === 'title' || type === 'ctrTitle';
}

/** The part of a frame between two shares of its height. */
function band([x, y, width, height]: Frame, from: number, to: number): Frame {
  return [x, y + from * height, width, (to - from) * height];
}

function coverPlaceholders(
  theme: SlideTheme,
  points: number,
  [titleEnd, subtitleEnd]: [number, number],
): [Placeholder, Placeholder] {
  const { cover, isCentred, hasBoldHeadings: isBold } = theme;
  const look = { color: 'tx2', isCentred } as const;
  return [
    {
      ...look,
      type: 'title',
      frame: band(cover.text, 0, titleEnd),
      points,
      anchor: 'b',
      isBold,
      paragraphsOf: ({ title }) => [title],
    },
    {
      ...look,
      type: 'body',
      frame: band(cover.text, titleEnd + 0.04, subtitleEnd),
      points: 22,
      anchor: 't',
      paragraphsOf: ({ subtitle }) => [subtitle],
    },
  ];
}

function list(frame: Frame, points: number, paragraphsOf: Placeholder['paragraphsOf']): Placeholder {
  return { type: 'body', frame, points, color: 'tx1', anchor: 't', isList: true, paragraphsOf };
}

function column([x, y, fullWidth, height]: Frame, index: number): Placeholder[] {
  const width = (fullWidth - COLUMN_GAP) / 2;
  const left = x + index * (width + COLUMN_GAP);
  const heading: Placeholder = {
    type: 'body',
    frame: [left, y, width, COLUMN_HEADING_HEIGHT - 8],
    points: 26,
    color: 'accent1',
    anchor: 'ctr',
    isBold: true,
    paragraphsOf: ({ columns }) => [columns[index]?.heading ?? ''],
  };
  const frame: Frame = [left, y + COLUMN_HEADING_HEIGHT, width, height - COLUMN_HEADING_HEIGHT];
  return [heading, list(frame, 24, ({ columns }) => columns[index]?.bullets ?? [])];
}

export function layoutsOf(theme: SlideTheme): Record<LayoutName, Layout> {
  const { content, cover } = theme;
  const title: Placeholder = {
    type: 'title',
    frame: content.title,
    points: 32,
    color: content.titleColor,
    anchor: 'ctr',
    isBold: theme.hasBoldHeadings,
    isCentred: theme.isCentred,
    paragraphsOf: (slide) => [slide.title],
  };
  const isBesideTitle = content.body[1] === content.title[1];
  const bullets: Placeholder = {
    ...list(content.body, 28, (slide) => slide.bullets),
    anchor: isBesideTitle ? 'ctr' : 't',
  };
  const nextSteps: Placeholder = {
    ...list(band(cover.text, 0.62, 1), 20, (slide) => slide.bullets),
    color: 'tx2',
    isCentred: theme.isCentred,
  };
  const [deckTitle, subtitle] = coverPlaceholders(theme, 50, [0.58, 0.9]);

  return {
    title: {
      title: 'Title Slide',
      type: 'title',
      isCover: true,
      placeholders: [
        { ...deckTitle, type: 'ctrTitle' },
        { ...subtitle, type: 'subTitle' },
      ],
    },
    bullets: { title: 'Title and Content', type: 'obj', isCover: false, placeholders: [title, bullets] },
    section: {
      title: 'Section Header',
      type: 'secHead',
      isCover: true,
      placeholders: coverPlaceholders(theme, 38, [0.55, 0.9]),
    },
    twoColumn: {
      title: 'Comparison',
      type: 'twoTxTwoObj',
      isCover: false,
      placeholders: [title, ...column(content.body, 0), ...column(content.body, 1)],
    },
    closing: {
      title: 'Closing',
      type: 'cust',
      isCover: true,
      placeholders: [...coverPlaceholders(theme, 44, [0.42, 0.6]), nextSteps],
    },
  };
}
