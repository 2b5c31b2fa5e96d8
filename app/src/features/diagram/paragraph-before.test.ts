import { paragraphBeforeDiagram } from './paragraph-before';

const paragraphs = [
  ['We check the order.', 1],
  ['Then we ship the order.', 1],
  ['We check the order.', 3],
  ['The end.', 3],
  ['Page 3', 3, 'footer'],
].map(([text, page, role = 'body'], paragraph) => ({
  role,
  location: { page, paragraph },
  spans: [{ text, style: 0 }],
}));

test.each([
  ['the paragraph that the reading view named', { text: 'order', page: 1, paragraph: 1 }, 1],
  ['the paragraph in which a selection on a page ends', { text: 'the order.\nThen we\nship', page: 1 }, 1],
  ['the nearest of two that read alike', { text: 'We check the order.', page: 3 }, 2],
  ['the text’s last paragraph if nothing is selected', { text: '', page: 1 }, 3],
])('a diagram follows %s', (_, selection, paragraph) => {
  expect(paragraphBeforeDiagram(paragraphs, selection)).toBe(paragraph);
});
