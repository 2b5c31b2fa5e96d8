import { partsThatWordTakes } from './wide-tables';

test('a table of 70 columns becomes one of 63 and one of 7', () => {
  const columnEdges = Array.from({ length: 71 }, (_, index) => 5 * index);
  const cells = columnEdges
    .slice(1)
    .map((_, column) => ({ column, columnSpan: 1, rowSpan: 1, paragraphs: [] }));
  const parts = partsThatWordTakes({ kind: 'table', columnEdges, rows: [{ cells }] });
  expect(parts.map(({ rows }) => rows[0].cells.length)).toEqual([63, 7]);
});
