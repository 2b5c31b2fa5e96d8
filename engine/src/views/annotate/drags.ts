// What one finger does while it moves. Each drag gives the edits as they would be if it lifted there.
import type { AnnotateTool } from '@folio/contract/engine/annotate';
import { smoothed, type Stroke } from '@folio/contract/ink';
import type { PlacedText } from '../../pdf/annotate/glyphs';
import { withMark, withoutMarks, type Edits, type Mark, type MarkContent } from '../../pdf/annotate/marks';
import { boundsOf, distance, grown, type Point } from '../../pdf/drawing/matrix';
import type { Touchdown } from './fingers';
import { highlightBoxes } from './highlighting';
import { distanceToMark, pointBetween } from './hit';
import { movedBy, stretchedBy } from './placing';

export type Drag = (to: Point) => Edits | Promise<Edits>;

interface DragStart {
  edits: Edits;
  touch: Touchdown;
  /** For the mark that the drag makes. */
  id: number;
  wordsOf: (page: number) => Promise<PlacedText[]>;
}

export function dragOfSelection(edits: Edits, mark: Mark, { point, part, pageSize }: Touchdown): Drag {
  const change = part === 'handle' ? stretchedBy : movedBy;
  return ([x, y]) => withMark(edits, change(mark, x - point[0], y - point[1], pageSize));
}

/** Gives nothing for a tool that leaves dragging to the scroller. */
export function dragOfTool(
  { name, color, width }: AnnotateTool,
  { edits, touch, id, wordsOf }: DragStart,
): Drag | undefined {
  const { page, point: from, reach } = touch;
  const adding = (content: MarkContent): Edits => withMark(edits, { ...content, id, page });
  const stroke: Stroke = [from];
  switch (name) {
    case 'pen':
      return (to) => {
        // Closer samples only add the finger's tremble.
        if (distance(stroke.at(-1) ?? from, to) > reach / 10) stroke.push(to);
        return adding({ kind: 'ink', strokes: [smoothed(stroke)], color, width });
      };
    case 'highlight':
      return async (to) =>
        adding({ kind: 'highlight', boxes: highlightBoxes(await wordsOf(page), from, to, reach), color });
    case 'blackOut':
      // A stroke along a line of text is meant to cover it.
      return (to) => adding({ kind: 'blackOut', box: grown(boundsOf([from, to]), reach / 3) });
    case 'eraser':
      return erasing(edits, touch);
    default:
      return undefined;
  }
}

function erasing(edits: Edits, { page, point, reach }: Touchdown): Drag {
  let [remaining, from] = [edits, point];
  return (to) => {
    // A quick finger jumps further between two samples than the eraser is wide.
    const steps = 1 + Math.floor((2 * distance(from, to)) / reach);
    const way = Array.from({ length: steps }, (_, step) => pointBetween(from, to, (step + 1) / steps));
    const isErased = (mark: Mark): boolean =>
      (mark.kind === 'ink' || mark.kind === 'highlight') &&
      way.some((at) => distanceToMark(at, mark) < reach / 2);
    from = to;
    remaining = withoutMarks(
      remaining,
      remaining.marks.filter((mark) => mark.page === page && isErased(mark)),
    );
    return remaining;
  };
}
