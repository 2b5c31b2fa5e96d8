import { textOf } from '@folio/contract/engine/paragraphs';
import fc from 'fast-check';
import { phraseDiff, reword } from './rewording';
import { isProse, withAllAccepted } from './suggestions';

const plain = (text: string) => ({ text, style: 0 });
const bold = (text: string) => ({ text, style: 1 });
const locked = (text: string) => ({ text, style: 2, locked: true });

test('a new word takes the look of the word that it replaces', () => {
  expect(reword([plain('We '), bold('utilise'), plain(' very good oak.')], 'We use good oak.')).toEqual([
    plain('We '),
    bold('use'),
    plain(' good oak.'),
  ]);
});

test('words added behind a link do not become part of it', () => {
  expect(reword([bold('Terms'), plain('. They apply to all.')], 'Terms online. They apply to all.')).toEqual([
    bold('Terms'),
    plain(' online. They apply to all.'),
  ]);
});

test('a proposal that rewords a field changes nothing', () => {
  const spans = [plain('Look at '), locked('Table 1'), plain('.')];

  expect(reword(spans, 'See table 1.')).toEqual(spans);
});

test('a note’s mark that the proposal dropped stays', () => {
  expect(reword([plain('It is very true.'), locked('\ufffc')], 'It is true.')).toEqual([
    plain('It is true.'),
    locked('\ufffc'),
  ]);
});

test('any rewording gives the proposed text and keeps a bookmark', () => {
  const text = fc
    .array(fc.constantFrom('rent ', 'the ', 'due', '. ', '1.234,50', ' '), { minLength: 1 })
    .map((words) => words.join(''));
  const holds = fc.property(text, text, text, (first, second, proposed) => {
    const spans = reword([plain(first), locked(''), bold(second)], proposed);
    expect([textOf({ spans }), spans.filter((span) => span.locked)]).toEqual([proposed, [locked('')]]);
  });
  fc.assert(holds, { seed: 1 });
});

test('Accept all leaves out what changes a number, and what was rejected', () => {
  const suggestions = [
    { original: 'very good', proposed: 'good', decision: 'pending' },
    { original: '14 days', proposed: '41 days', decision: 'pending' },
    { original: 'very good', proposed: 'good', decision: 'rejected' },
  ];
  const changesNumber = (suggestion) => suggestion === suggestions[1];

  expect(withAllAccepted(suggestions, changesNumber).map(({ decision }) => decision)).toEqual([
    'accepted',
    'pending',
    'rejected',
  ]);
});

test.each([
  ['15 February 2027', false],
  ['The fee is due when the work has been accepted.', true],
])('a table cell that says "%s" counts as prose: %s', (text, expected) => {
  const cell = { table: 0, row: 0, column: 0 };
  const location = { page: 1, paragraph: 0 };

  expect(isProse({ role: 'body', cell, location, spans: [{ text, style: 0 }] })).toBe(expected);
});

test('neighbouring words that change show as one phrase', () => {
  expect(phraseDiff('We get back to you', 'We will reply to you')).toEqual([
    { before: 'We ', after: 'We ' },
    { before: 'get back', after: 'will reply' },
    { before: ' to you', after: ' to you' },
  ]);
});
