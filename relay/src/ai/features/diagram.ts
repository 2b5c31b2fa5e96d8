import type { AiParams, DiagramType } from '@folio/contract/relay/ai-requests';
import {
  comparisonSchema,
  graphSchema,
  MAX_COMPARED_OPTIONS,
  MAX_DIAGRAM_NODES,
  type AiResult,
  type Comparison,
  type Graph,
} from '@folio/contract/relay/ai-results';
import { unusableAnswer, type Ask } from '../model';
import { plainLabel } from './plain-text';

const SHARED_RULES = `Write in the text's language. Use only what the text says, and copy its numbers exactly. Keep each label under 60 characters.`;

const INSTRUCTIONS: Record<DiagramType, string> = {
  flow: `Turn "text" into a flow chart of 2 to ${MAX_DIAGRAM_NODES} nodes, as few as tell it fully.
A start or an end has the shape "terminal", an action "step", and a question "decision". Each edge goes from one node's id to another's. Label every edge that leaves a decision with its answer. A repetition is an edge back to an earlier node.
${SHARED_RULES}`,
  mindmap: `Turn "text" into a mind map of 2 to ${MAX_DIAGRAM_NODES} nodes, at most three levels deep.
The first node is the central topic. Every other node has exactly one edge, from its parent's id to its own. Edges have no labels.
${SHARED_RULES}`,
  comparison: `Turn "text" into a comparison table. "options" names the 2 to ${MAX_COMPARED_OPTIONS} things that are compared.
Each of up to 12 rows has a criterion and exactly one cell for each option, in the order of "options". Write "–" where the text says nothing.
${SHARED_RULES}`,
};

export async function drawDiagram(
  ask: Ask,
  text: string,
  { type }: AiParams<'diagram'>,
): Promise<AiResult<'diagram'>> {
  const question = { instructions: INSTRUCTIONS[type], material: { task: type, text } };
  if (type === 'comparison') {
    return { type, ...mendComparison(await ask({ ...question, answerSchema: comparisonSchema })) };
  }
  const graph = mendGraph(await ask({ ...question, answerSchema: graphSchema }));
  return { type, ...(type === 'mindmap' ? asTree(graph) : graph) };
}

function mendComparison({ options, rows }: Comparison): Comparison {
  if (options.length < 2 || options.length > MAX_COMPARED_OPTIONS)
    throw unusableAnswer('too few or too many options');
  if (rows.length === 0 || rows.length > MAX_DIAGRAM_NODES) throw unusableAnswer('too few or too many rows');
  // Padding a short row could put a value under the wrong option.
  if (rows.some(({ cells }) => cells.length !== options.length))
    throw unusableAnswer('a row does not fit the options');
  return {
    options: options.map(plainLabel),
    rows: rows.map(({ criterion, cells }) => ({
      criterion: plainLabel(criterion),
      cells: cells.map(plainLabel),
    })),
  };
}

function mendGraph(graph: Graph): Graph {
  const nodes = graph.nodes
    .map((node) => ({ ...node, label: plainLabel(node.label) }))
    .filter(({ label }) => label !== '');
  const ids = new Set(nodes.map(({ id }) => id));
  if (ids.size < nodes.length) throw unusableAnswer('two nodes share an id');
  if (nodes.length < 2 || nodes.length > MAX_DIAGRAM_NODES) throw unusableAnswer('too few or too many nodes');

  const edges = graph.edges
    .filter(({ from, to }) => ids.has(from) && ids.has(to))
    .map(({ from, to, label }) => ({ from, to, label: plainLabel(label) }));
  const distinctEdges = new Map(edges.map((edge) => [JSON.stringify(edge), edge]));
  return { nodes, edges: [...distinctEdges.values()] };
}

/** Keeps the first way from the root to each node, and hangs on the root whatever it can't reach. */
function asTree({ nodes, edges }: Graph): Graph {
  const [root] = nodes;
  if (!root) return { nodes, edges };

  const reached = new Set([root.id]);
  const branches: Graph['edges'] = [];
  function growFrom(parent: string, children = neighboursOf(parent, edges)): void {
    const fresh = [...new Set(children)].filter((child) => !reached.has(child));
    for (const child of fresh) {
      reached.add(child);
      branches.push({ from: parent, to: child, label: '' });
    }
    for (const child of fresh) growFrom(child);
  }

  growFrom(root.id);
  for (const { id } of nodes) growFrom(root.id, [id]);
  return { nodes, edges: branches };
}

function neighboursOf(id: string, edges: Graph['edges']): string[] {
  return edges
    .filter(({ from, to }) => from === id || to === id)
    .map(({ from, to }) => (from === id ? to : from));
}
