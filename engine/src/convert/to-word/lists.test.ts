import { listsOf } from './lists';

function listIdsOf(...markers: string[]) {
  const paragraphs = markers.map((marker) => ({ kind: 'paragraph' as const, runs: [], marker }));
  const { ids } = listsOf(paragraphs);
  return paragraphs.map((paragraph) => ids.get(paragraph));
}

test('a list counts on around the one inside it', () => {
  expect(listIdsOf('1.', 'a)', 'b)', '2.')).toEqual([1, 2, 2, 1]);
});

test('a gap in the numbers starts another list, so that Word shows the same numbers', () => {
  expect(listIdsOf('(1)', '(2)', '(4)', '(5)')).toEqual([1, 1, 2, 2]);
});

test('a lone number is no list', () => {
  expect(listIdsOf('7.')).toEqual([undefined]);
});
