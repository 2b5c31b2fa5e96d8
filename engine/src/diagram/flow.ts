import { graphlib, layout } from '@dagrejs/dagre';
import type { Point } from '@folio/contract/engine/point';
import type { Graph } from '@folio/contract/relay/ai-results';
import type { Size } from '../pages/source';
import {
  ACCENT,
  boundsOf,
  FONTS,
  INK,
  joined,
  movedTo,
  note,
  padded,
  PALE_ACCENT,
  wrapLabel,
  type Box,
  type Label,
  type Scene,
} from './scene';

const LABEL_WIDTH = 160;
const NARROW_LABEL_WIDTH = 110;
const GAP = 32;
const ROW_WIDTH = 900;
const LOOP_WIDTH = 24;
const LINE_COLOR = '#4A5561';

const LOOKS: Record<Graph['nodes'][number]['shape'], Pick<Box, 'shape' | 'colors'>> = {
  step: { shape: 'rounded', colors: { fill: PALE_ACCENT, stroke: ACCENT, text: INK } },
  decision: { shape: 'diamond', colors: { fill: '#FFF3D9', stroke: '#B87A0B', text: INK } },
  terminal: { shape: 'pill', colors: { fill: ACCENT, stroke: ACCENT, text: 'white' } },
};

/** dagre writes each one's centre into `x` and `y`. */
type Placed = Size & Point;
type PlacedNode = Placed & { box: Omit<Box, 'x' | 'y'>; loop?: Label };
type PlacedEdge = Placed & { text: Label; labelpos: 'c'; points: Point[] };

export function flowScene(graph: Graph): Scene {
  const parts = graphlib.alg.components(dagreGraph(graph)).map((ids) => ({
    nodes: graph.nodes.filter(({ id }) => ids.includes(keyOf(id))),
    edges: graph.edges,
  }));
  return inRows(parts.map(connectedScene));
}

/** dagre keeps nodes in plain objects, where an id like "constructor" would clash. */
const keyOf = (id: string): string => `node ${id}`;

function placedNode({ id, label: text, shape }: Graph['nodes'][number], edges: Graph['edges']): PlacedNode {
  const isDecision = shape === 'decision';
  const label = wrapLabel(
    text,
    shape === 'terminal' ? FONTS.bold : FONTS.plain,
    isDecision ? NARROW_LABEL_WIDTH : LABEL_WIDTH,
  );
  // A diamond holds a rectangle of half its width and height.
  const size = padded(isDecision ? { width: 2 * label.width, height: 2 * label.height } : label);
  const loops = edges.filter(({ from, to }) => from === id && to === id).map((edge) => edge.label);
  const loop = loops.length > 0 ? wrapLabel(loops.join(' / '), FONTS.small, NARROW_LABEL_WIDTH) : undefined;
  const room = loop
    ? { width: size.width + 2 * (1.5 * LOOP_WIDTH + loop.width), height: Math.max(size.height, loop.height) }
    : size;
  return { x: 0, y: 0, ...room, box: { ...size, ...LOOKS[shape], label }, loop };
}

function dagreGraph({ nodes, edges }: Graph): graphlib.Graph<object, PlacedNode, PlacedEdge> {
  const graph = new graphlib.Graph<object, PlacedNode, PlacedEdge>({ multigraph: true }).setGraph({
    nodesep: GAP,
    ranksep: 40,
  });
  for (const node of nodes) graph.setNode(keyOf(node.id), placedNode(node, edges));
  for (const [index, { from, to, label }] of edges.entries()) {
    if (from === to || !graph.hasNode(keyOf(from)) || !graph.hasNode(keyOf(to))) continue;
    const text = wrapLabel(label, FONTS.small, NARROW_LABEL_WIDTH);
    const size = { width: text.width, height: label === '' ? 0 : text.height };
    graph.setEdge(
      keyOf(from),
      keyOf(to),
      { x: 0, y: 0, ...size, text, labelpos: 'c', points: [] },
      String(index),
    );
  }
  return graph;
}

function connectedScene(part: Graph): Scene {
  const graph = dagreGraph(part);
  layout(graph);
  const edges = graph.edges().map((edge): Scene => {
    const { x, y, width, height, text, points } = graph.edge(edge);
    const [from, to] = [graph.node(edge.v), graph.node(edge.w)];
    const bends = points.slice(1, -1);
    const path = [onOutline(from, bends[0] ?? to), ...bends, onOutline(to, bends.at(-1) ?? from)];
    return {
      boxes: height > 0 ? [note(text, { x: x - width / 2, y: y - height / 2 })] : [],
      connectors: [{ points: path, color: LINE_COLOR, hasArrow: true }],
    };
  });
  return joined([...graph.nodes().map((id) => nodeScene(graph.node(id))), ...edges]);
}

function nodeScene(node: PlacedNode): Scene {
  const { x, y, box, loop } = node;
  const placed = { ...box, x: x - box.width / 2, y: y - box.height / 2 };
  if (!loop) return { boxes: [placed], connectors: [] };
  const right = x + box.width / 2 + LOOP_WIDTH;
  const [out, back] = [
    { x: right, y: y + LOOP_WIDTH / 2 },
    { x: right, y: y - LOOP_WIDTH / 2 },
  ];
  return {
    boxes: [placed, note(loop, { x: right + LOOP_WIDTH / 4, y: y - loop.height / 2 })],
    connectors: [
      { points: [onOutline(node, out), out, back, onOutline(node, back)], color: LINE_COLOR, hasArrow: true },
    ],
  };
}

/** Where a line from the node's centre to `toward` leaves its shape. */
function onOutline({ x, y, box }: PlacedNode, toward: Point): Point {
  const [dx, dy] = [toward.x - x, toward.y - y];
  const [across, down] = [Math.abs((2 * dx) / box.width), Math.abs((2 * dy) / box.height)];
  const reach = box.shape === 'diamond' ? across + down : Math.max(across, down);
  return { x: x + dx / reach, y: y + dy / reach };
}

/** dagre would put all unconnected parts side by side, however many there are. */
function inRows(parts: Scene[]): Scene {
  const corner = { x: 0, y: 0 };
  let bottom = 0;
  return joined(
    parts.map((part) => {
      const { width, height } = boundsOf(part);
      if (corner.x > 0 && corner.x + width > ROW_WIDTH) Object.assign(corner, { x: 0, y: bottom + GAP });
      const placed = movedTo(part, corner);
      corner.x += width + GAP;
      bottom = Math.max(bottom, corner.y + height);
      return placed;
    }),
  );
}
