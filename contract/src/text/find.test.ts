import { findMatches } from './find';

const found = (text: string, query: string) =>
  findMatches(text, query).map(({ start, end }) => text.slice(start, end));

test.each([
  ['another letter case', 'Die MIETE', 'miete', 'MIETE'],
  ['an umlaut spelled out', 'Die Kündigungsfrist', 'Kuendigungsfrist', 'Kündigungsfrist'],
  ['an umlaut in two code points', 'Die Ku\u0308ndigung', 'kündigung', 'Ku\u0308ndigung'],
  ['ß as ss', 'Hauptstraße 5', 'strasse', 'straße'],
  ['an accent left off', 'Das Café', 'cafe', 'Café'],
  ['a ligature', 'The ofﬁce', 'office', 'ofﬁce'],
  ['a hyphenated line break', 'Die Kündigungs-\nfrist ist', 'Kündigungsfrist', 'Kündigungs-\nfrist'],
  ['a line break between words', 'three\n  months', 'three months', 'three\n  months'],
  ['signs that a pattern would take for its own', 'Total (net): 5*3', '(net): 5*', '(net): 5*'],
])('a search gets past %s', (_, text, query, match) => {
  expect(found(text, query)).toEqual([match]);
});

test('the hyphen between numbers counts', () => {
  expect(found('pages 1-3', '13')).toEqual([]);
});

test('a blank query finds nothing', () => {
  expect(found('a b', ' ')).toEqual([]);
});
