import type { Graph } from '@folio/contract/relay/ai-results';
import { ACCENT, FONTS, INK, joined, padded, wrapLabel, type Box, type Label, type Scene } from './scene';

const LABEL_WIDTH = 140;
const LEVEL_GAP = 44;
const SIBLING_GAP = 12;
const BRANCH_COLORS = ['#1F6FB2', '#B4530A', '#2E7D4F', '#7A4FB5', '#B8324F', '#5B6472'];

interface Topic {
  label: Label;
  children: Topic[];
  /** What it takes together with all that hangs on it. */
  height: number;
}

const heightOfAll = (topics: Topic[]): number =>
  topics.reduce((sum, { height }) => sum + height + SIBLING_GAP, -SIBLING_GAP);

/** The central topic in the middle, and its branches shared out evenly to the right and the left. */
export function mindMapScene(graph: Graph): Scene {
  const { label, children } = topicOf(graph, graph.nodes[0]?.id, 0);
  const size = padded(label);
  const colors = { fill: ACCENT, stroke: ACCENT, text: 'white' };
  const centre: Box = { ...size, x: 0, y: -size.height / 2, label, shape: 'pill', colors };

  const onRight = children.filter(
    (_, index) => heightOfAll(children.slice(0, index)) < heightOfAll(children.slice(index + 1)) + 1,
  );
  const colorAt = (index: number): string => BRANCH_COLORS[index % BRANCH_COLORS.length] ?? ACCENT;
  return joined([
    { boxes: [centre], connectors: [] },
    branches(centre, onRight, 1, colorAt),
    branches(centre, children.slice(onRight.length), -1, (index) => colorAt(onRight.length + index)),
  ]);
}

function topicOf(graph: Graph, id: string | undefined, depth: number): Topic {
  const text = graph.nodes.find((node) => node.id === id)?.label ?? '';
  const label = wrapLabel(text, depth < 2 ? FONTS.bold : FONTS.plain, LABEL_WIDTH);
  const children = graph.edges
    .filter(({ from }) => from === id)
    .map(({ to }) => topicOf(graph, to, depth + 1));
  return { label, children, height: Math.max(padded(label).height, heightOfAll(children)) };
}

function branches(parent: Box, topics: Topic[], side: 1 | -1, colorAt: (index: number) => string): Scene {
  const start = { x: side > 0 ? parent.x + parent.width : parent.x, y: parent.y + parent.height / 2 };
  const [bend, near] = [start.x + (side * LEVEL_GAP) / 2, start.x + side * LEVEL_GAP];
  let top = start.y - heightOfAll(topics) / 2;

  return joined(
    topics.flatMap(({ label, children, height }, index) => {
      const [color, size, y] = [colorAt(index), padded(label), top + height / 2];
      top += height + SIBLING_GAP;
      const colors =
        label.font === FONTS.bold
          ? { fill: color, stroke: color, text: 'white' }
          : { fill: 'white', stroke: color, text: INK };
      const box: Box = {
        ...size,
        x: side > 0 ? near : near - size.width,
        y: y - size.height / 2,
        label,
        shape: 'rounded',
        colors,
      };
      const points = [start, { x: bend, y: start.y }, { x: bend, y }, { x: near, y }];
      return [
        { boxes: [box], connectors: [{ points, color, hasArrow: false }] },
        branches(box, children, side, () => color),
      ];
    }),
  );
}
