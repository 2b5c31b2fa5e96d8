import type { Match } from '@folio/contract/text/find';
import { createCanvas, paperOf } from '../../pages/canvas';
import type { TextRun } from '../../pages/source';

/** The size that `pages.css` sets. Runs are scaled down from it, because browsers enlarge tiny text. */
const FONT_PX = 100;

let ruler: CanvasRenderingContext2D | undefined;

function widthOf(text: string): number {
  ruler ??= Object.assign(paperOf(createCanvas(1, 1)), { font: `${FONT_PX}px sans-serif` });
  return ruler.measureText(text).width;
}

/** A page's text, with a line break where a line ends. */
export function pageText(runs: TextRun[]): string {
  return runs.map((run) => (run.endsLine ? `${run.text}\n` : run.text)).join('');
}

/** The runs that a match in `pageText` touches, each with its own share of the match. */
export function runsOfMatch(runs: TextRun[], match: Match): (Match & { index: number })[] {
  const shares: (Match & { index: number })[] = [];
  let runStart = 0;
  for (const [index, { text, endsLine }] of runs.entries()) {
    const [start, end] = [Math.max(0, match.start - runStart), Math.min(text.length, match.end - runStart)];
    if (start < end) shares.push({ index, start, end });
    runStart += text.length + (endsLine ? 1 : 0);
  }
  return shares;
}

/** Invisible text over a page's picture, for selecting, for highlights and for screen readers. */
export class TextLayer {
  private readonly nodes: Text[];

  constructor(
    element: HTMLElement,
    private readonly runs: TextRun[],
  ) {
    this.nodes = runs.map(({ text, x, y, width, height, angle, endsLine }) => {
      const span = element.appendChild(document.createElement('span'));
      const scale = `scale(${width / (widthOf(text) || 1)}, ${height / FONT_PX})`;
      span.style.transform = `translate(${x}px, ${y}px) rotate(${angle}rad) ${scale}`;
      span.dir = 'auto';
      if (endsLine) element.append(document.createElement('br'));
      return span.appendChild(new Text(text));
    });
  }

  rangesOf(match: Match): StaticRange[] {
    return runsOfMatch(this.runs, match).flatMap(({ index, start, end }) => {
      const node = this.nodes[index];
      if (!node) return [];
      return new StaticRange({
        startContainer: node,
        startOffset: start,
        endContainer: node,
        endOffset: end,
      });
    });
  }
}
