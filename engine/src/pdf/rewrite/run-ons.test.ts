import { textOf } from '@folio/contract/engine/paragraphs';
import { page, text } from '@folio/test/fixtures/page-marks';
import { analyseLayout } from '../layout/analyse';
import { listLayout } from '../layout/listing';
import { runOnsIn, spreadOver } from './run-ons';

const LINE =
  'The tenant shall pay the rent and all of the charges that this lease names within a period of thirty';
const FULL_LINES = `${LINE}\n${LINE.toLowerCase()}`;

const runOnsOn = (...pages) => runOnsIn(listLayout(analyseLayout(pages)));
const textsOf = (runOns) => runOns.map((runOn) => runOn.map(({ paragraph }) => textOf(paragraph)));

test('a sentence runs on into the next page, past a footnote', () => {
  const first = page([text(50, 600, FULL_LINES), text(50, 660, 'A note', { size: 7 })]);

  expect(textsOf(runOnsOn(first, page([text(50, 200, 'days of the invoice.')])))).toEqual([
    [FULL_LINES.replace('\n', ' '), 'days of the invoice.'],
    ['A note'],
  ]);
});

test.each([
  ['a full stop', `${FULL_LINES}.`],
  ['a short line', `${LINE}\nand so on`],
])('nothing runs on after %s', (_, end) => {
  expect(runOnsOn(page([text(50, 600, end)]), page([text(50, 200, 'eBay is next.')]))).toHaveLength(2);
});

test('new text is shared out between words, and all of it', () => {
  const [runOn] = runOnsOn(
    page([text(50, 600, FULL_LINES)]),
    page([text(50, 200, FULL_LINES.toLowerCase())]),
  );
  const { look } = runOn[0].block.spans[0];

  expect(spreadOver(runOn, [{ text: 'eins zwei drei vier', look }])).toEqual([
    [{ text: 'eins zwei ', look }],
    [{ text: 'drei vier', look }],
  ]);
});
