import { isBullet } from './letters';
import { blocksOf, type PageLayout, type TextBlock } from './model';
import { prevailing } from './statistics';

const MAX_LEVEL = 6;
const MAX_LENGTH = 160;
const MIN_ENLARGEMENT = 1.14;

export const sizeOf = ({ spans }: Pick<TextBlock, 'spans'>): number =>
  prevailing(spans, ({ look }) => look.size) ?? 0;

/** Marks the short paragraphs that are larger or bolder than the document's text. The largest get level 1. */
export function markHeadings(pages: PageLayout[]): void {
  const blocks = pages.flatMap(blocksOf);
  const paragraphs = blocks.filter((block) => block.kind === 'text');
  const inCells = blocks.flatMap((block) =>
    block.kind === 'table' ? block.cells.flatMap((cell) => cell.paragraphs) : [],
  );
  const spans = [...paragraphs, ...inCells].flatMap((paragraph) => paragraph.spans);
  const prose = paragraphs.filter(({ lines }) => lines.length > 3).flatMap((paragraph) => paragraph.spans);
  const bodySize = Math.max(sizeOf({ spans }), sizeOf({ spans: prose }));
  const isBodyBold = prevailing(spans, ({ look }) => look.bold);

  const headings = paragraphs.filter((paragraph) => {
    const text = paragraph.spans.map((span) => span.text).join('');
    if (!mayBeHeading(paragraph, text)) return false;
    const isBold = !isBodyBold && paragraph.spans.every(({ look }) => look.bold) && !/[.:]$/.test(text);
    return sizeOf(paragraph) >= (isBold ? 0.98 : MIN_ENLARGEMENT) * bodySize;
  });
  const sizes = [...new Set(headings.map((heading) => Math.round(sizeOf(heading))))].sort((a, b) => b - a);
  for (const heading of headings) {
    heading.role = 'heading';
    heading.level = Math.min(MAX_LEVEL, depthOf(heading) ?? sizes.indexOf(Math.round(sizeOf(heading))) + 1);
  }
}

function mayBeHeading({ role, lines, marker }: TextBlock, text: string): boolean {
  const isShort = lines.length <= 3 && text.length <= MAX_LENGTH;
  const title = text.replace(/^[\d.]+\t/, '');
  return (
    role === 'body' &&
    isShort &&
    !isBullet(marker?.text ?? '') &&
    /\p{L}{2}/u.test(title) &&
    !/\t|[,;]$/.test(title)
  );
}

/** "2.1 Terms" is on level 2, whatever its size. */
function depthOf({ spans }: TextBlock): number | undefined {
  return /^\d\d?(\.\d\d?)*(?=\.?\s)/.exec(spans[0]?.text ?? '')?.[0].split('.').length;
}
