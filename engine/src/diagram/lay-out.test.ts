import { nodeContext } from '@folio/test/engine/context';
import fc from 'fast-check';
import { layOutDiagram } from './lay-out';

const layOut = (diagram) => layOutDiagram(nodeContext().assets, { diagram, label: 'AI-generated' });

const word = fc.constantFrom(
  'ja',
  'order',
  'received',
  '1.234,50 €',
  '<b>',
  'Grundstücksverkehrsgenehmigungszuständigkeitsübertragung',
);
const label = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(' '));
const nodes = fc
  .array(fc.record({ label, shape: fc.constantFrom('step', 'decision', 'terminal') }), {
    minLength: 2,
    maxLength: 40,
    size: 'max',
  })
  .map((list) => list.map((node, index) => ({ ...node, id: String(index) })));

/** With cycles, loops, double edges and unconnected nodes. */
const flow = fc
  .tuple(
    nodes,
    fc.array(fc.tuple(fc.nat(), fc.nat(), fc.constantFrom('', 'yes', 'only if paid')), {
      maxLength: 45,
      size: 'max',
    }),
  )
  .map(([nodes, edges]) => ({
    type: 'flow',
    nodes,
    edges: edges.map(([from, to, label]) => ({
      from: String(from % nodes.length),
      to: String(to % nodes.length),
      label,
    })),
  }));

const mindmap = fc.tuple(nodes, fc.infiniteStream(fc.nat())).map(([nodes, random]) => ({
  type: 'mindmap',
  nodes,
  edges: nodes
    .slice(1)
    .map(({ id }, index) => ({ from: String(random.next().value % (index + 1)), to: id, label: '' })),
}));

const comparison = fc.array(label, { minLength: 2, maxLength: 6 }).map((options) => ({
  type: 'comparison',
  options,
  rows: options.map((criterion) => ({ criterion, cells: options.toReversed() })),
}));

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test.each(Object.entries({ flow, mindmap, comparison }))(
  'in any %s, nothing overlaps or leaves the paper',
  async (_, diagrams) => {
    const isSound = fc.asyncProperty(diagrams, async (diagram) => {
      const { boxes, width, height } = await layOut(diagram);
      const isOnPaper = (box) =>
        box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;

      expect(
        boxes.filter((box) => !isOnPaper(box) || boxes.some((other) => other !== box && overlap(box, other))),
      ).toEqual([]);
      expect(boxes.length).toBeGreaterThan(diagram.nodes?.length ?? 4);
    });
    await fc.assert(isSound, { seed: 1, numRuns: 20, endOnFailure: true });
  },
);

const twoSteps = (first: string, edges = []) => ({
  type: 'flow',
  nodes: [
    { id: 'constructor', label: first, shape: 'step' },
    { id: '__proto__', label: 'End', shape: 'step' },
  ],
  edges,
});

test('a very long word is broken, and loses no letter', async () => {
  const { boxes } = await layOut(twoSteps('W'.repeat(100)));

  expect(boxes[0].width).toBeLessThan(300);
  expect(boxes[0].label.lines.join('')).toBe('W'.repeat(100));
});

test('an edge to nowhere is left out', async () => {
  const edges = ['__proto__', 'nowhere'].map((to) => ({ from: 'constructor', to, label: '' }));

  expect((await layOut(twoSteps('Start', edges))).connectors).toHaveLength(1);
});

test('the label is part of the picture', async () => {
  expect((await layOut(twoSteps('Start'))).boxes.at(-1).label.lines).toEqual(['AI-generated']);
});
