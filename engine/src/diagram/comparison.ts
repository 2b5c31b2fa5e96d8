import type { Comparison } from '@folio/contract/relay/ai-results';
import { ACCENT, FONTS, INK, padded, PALE_ACCENT, wrapLabel, type Box, type Scene } from './scene';

const LABEL_WIDTH = 150;
const GAP = 3;

function colorsAt(row: number, column: number): Box['colors'] {
  const on = (fill: string, text = INK): Box['colors'] => ({ fill, stroke: fill, text });
  if (row === 0) return column === 0 ? on('white') : on(ACCENT, 'white');
  return on(column === 0 ? PALE_ACCENT : '#F2F3F6');
}

/** A column for each option, all of one width, and a row for each criterion. */
export function comparisonScene({ options, rows }: Comparison): Scene {
  const table = [['', ...options], ...rows.map(({ criterion, cells }) => [criterion, ...cells])].map(
    (texts, row) =>
      texts.map((text, column) =>
        wrapLabel(text, row === 0 || column === 0 ? FONTS.bold : FONTS.plain, LABEL_WIDTH),
      ),
  );
  const widest = (from: number, to?: number): number =>
    Math.max(...table.flatMap((labels) => labels.slice(from, to)).map((label) => padded(label).width));
  const [criterionWidth, optionWidth] = [widest(0, 1), widest(1)];

  const boxes: Box[] = [];
  let y = 0;
  for (const [row, labels] of table.entries()) {
    const height = Math.max(...labels.map((label) => padded(label).height));
    let x = 0;
    for (const [column, label] of labels.entries()) {
      const width = column === 0 ? criterionWidth : optionWidth;
      boxes.push({ x, y, width, height, label, shape: 'plain', colors: colorsAt(row, column) });
      x += width + GAP;
    }
    y += height + GAP;
  }
  return { boxes, connectors: [] };
}
