// The end of a page or a column cuts a paragraph in two, mostly in the middle of a sentence.
import { textOf } from '@folio/contract/engine/paragraphs';
import { widthOf } from '../layout/boxes';
import { endsSentence, startsInLowerCase } from '../layout/letters';
import type { PlacedParagraph } from '../layout/listing';
import type { LookSpan, TextBlock } from '../layout/model';
import { mergeSpans } from '../layout/spans';
import { prevailing, sum } from '../layout/statistics';

/** A paragraph's pieces, in their order. */
export type RunOn = [PlacedParagraph, ...PlacedParagraph[]];

/** A last line that leaves more of its column free was ended on purpose. */
const FULL_LINE_SHARE = 0.8;
/** No heading or list item ends like this, so the sentence goes on even if a capital follows. */
const LEADS_ON = /(?:,|\p{L}-| \p{Ll}+)$/u;

/** Every paragraph once, each with the pieces that continue it. Notes, captions and footers may stand between them. */
export function runOnsIn(placed: PlacedParagraph[]): RunOn[] {
  const runOns: RunOn[] = [];
  const lastByType = new Map<string | undefined, RunOn>();
  for (const [index, piece] of placed.entries()) {
    const { role } = piece.paragraph;
    const last = lastByType.get(typeOf(piece.block));
    // A caption's second sentence can pass for a paragraph.
    const mayStartWithCapital = placed[index - 1]?.paragraph.role !== 'caption';
    if (last && continues(last.at(-1) ?? last[0], piece, mayStartWithCapital)) {
      last.push(piece);
      continue;
    }
    const runOn: RunOn = [piece];
    runOns.push(runOn);
    if (role === 'body') lastByType.set(typeOf(piece.block), runOn);
    if (role === 'heading') lastByType.clear();
  }
  return runOns;
}

function isProse({ paragraph, cell, block }: PlacedParagraph): boolean {
  const isReadable = !block.spans.some(({ look }) => look.isGarbled);
  return paragraph.role === 'body' && !cell && block.tabs.length === 0 && isReadable;
}

function typeOf({ spans, angle }: TextBlock): string | undefined {
  return prevailing(spans, ({ look }) => `${look.font} ${look.size} ${angle}`);
}

function continues(before: PlacedParagraph, piece: PlacedParagraph, mayStartWithCapital: boolean): boolean {
  if (!isProse(before) || !isProse(piece)) return false;
  const { paragraph, block } = piece;
  const { lines, frame, right, bottom } = before.block;
  const pagesOn = paragraph.location.page - before.paragraph.location.page;
  const isInNextColumn = pagesOn === 0 && block.left > right && block.top < bottom;
  const endsInFullLine =
    lines.length > 1 && (lines.at(-1)?.right ?? 0) - frame.left > FULL_LINE_SHARE * widthOf(frame);
  const end = textOf(before.paragraph);
  if (!(pagesOn === 1 || isInNextColumn) || !endsInFullLine || endsSentence(end) || block.marker)
    return false;
  return startsInLowerCase(textOf(paragraph)) || (mayStartWithCapital && LEADS_ON.test(end));
}

/** Cuts a paragraph's new text between words, so that each piece gets the share that it had of the old. */
export function spreadOver(runOn: RunOn, spans: LookSpan[]): LookSpan[][] {
  const lengthOf = (some: LookSpan[]): number => sum(some, ({ text }) => text.length);
  const growth = lengthOf(spans) / sum(runOn, ({ block }) => lengthOf(block.spans));
  const words = spans.flatMap(({ text, look }) => text.split(/(?<= )/).map((word) => ({ text: word, look })));
  let room = 0;
  return runOn.map(({ block }, index) => {
    room += growth * lengthOf(block.spans);
    const last = words.findIndex(({ text }) => (room -= text.length) <= 0 && text.endsWith(' '));
    const takesTheRest = last < 0 || index === runOn.length - 1;
    return mergeSpans(words.splice(0, takesTheRest ? words.length : last + 1));
  });
}
