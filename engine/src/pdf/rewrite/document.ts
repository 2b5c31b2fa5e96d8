import type { DocumentFile } from '@folio/contract/engine/files';
import { textOf, type Paragraph, type Replacement } from '@folio/contract/engine/paragraphs';
import type { CallContext } from '../../page/context';
import type { ParagraphDocument } from '../../paragraphs/document';
import { fillSpans, toSpans } from '../../paragraphs/pieces';
import { analyseLayout } from '../layout/analyse';
import { listLayout, piecesOf } from '../layout/listing';
import type { LookSpan, PageMarks, TextBlock } from '../layout/model';
import { joinLines } from '../layout/spans';
import type { PlaceTwin } from './copy';
import { runOnsIn, spreadOver, type RunOn } from './run-ons';

interface Options {
  /** Lists a paragraph that runs on into another column or page as one, where it begins. */
  joinsRunOns?: boolean;
  /** With it, the pages stay as they are, and twins get the new text. */
  placeTwin?: PlaceTwin;
}

/** A PDF as the paragraphs in `marks`. */
export function rewritablePdf(
  context: CallContext,
  file: DocumentFile,
  marks: PageMarks[],
  { joinsRunOns, placeTwin }: Options = {},
): ParagraphDocument {
  const placed = listLayout(analyseLayout(marks));
  const runOns = joinsRunOns ? runOnsIn(placed) : placed.map((whole): RunOn => [whole]);
  return {
    paragraphs: runOns.map(paragraphOf),
    writeCopy: async (replacements, out) => {
      const newSpans = newSpansByBlock(runOns, replacements);
      return (await import('./copy')).writePdfCopy(
        context,
        { file, marks, placed, newSpans, placeTwin },
        out,
      );
    },
  };
}

const spansOf = (runOn: RunOn): LookSpan[] => joinLines(runOn.map(({ block }) => block.spans));

function paragraphOf(runOn: RunOn, index: number): Paragraph {
  const [{ paragraph }] = runOn;
  return {
    ...paragraph,
    location: { ...paragraph.location, paragraph: index },
    spans: runOn.length === 1 ? paragraph.spans : toSpans(piecesOf(spansOf(runOn))),
  };
}

function newSpansByBlock(runOns: RunOn[], replacements: Replacement[]): Map<TextBlock, LookSpan[]> {
  const newSpans = new Map<TextBlock, LookSpan[]>();
  for (const replacement of replacements) {
    const runOn = runOns[replacement.paragraph];
    const pieces = runOn ? piecesOf(spansOf(runOn)) : [];
    if (!runOn || textOf(replacement) === textOf({ spans: toSpans(pieces) })) continue;
    const spans = fillSpans(pieces, replacement.spans).flatMap(({ source, text }) =>
      source ? { look: source, text } : [],
    );
    const shares = spreadOver(runOn, spans);
    runOn.forEach(({ block }, index) => newSpans.set(block, shares[index] ?? []));
  }
  return newSpans;
}
