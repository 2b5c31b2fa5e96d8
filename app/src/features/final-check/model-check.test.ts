import { combined } from './findings';
import { planModelCheck } from './model-check';

const paragraphs = [
  { text: 'Confidential', role: 'header' },
  { text: 'Table 1: Fees' },
  { text: 'Design', cell: { table: 0, row: 0, column: 0 } },
  { text: '900', cell: { table: 0, row: 0, column: 1 } },
  { text: 'Studies show that drawing costs 800.' },
].map(({ text, ...rest }, paragraph) => ({
  role: 'body',
  location: { page: 1, paragraph },
  spans: [{ text, style: 0 }],
  ...rest,
}));

const check = planModelCheck(paragraphs, 'en');
const finding = (quote: string) => ({ type: 'source', paragraph: 1, quote, message: 'No source.' });

test('the text goes to the model with its tables beside it, and without running headers', () => {
  expect(check.job.chunks).toMatchObject([
    {
      text: 'Table 1: Fees\nStudies show that drawing costs 800.',
      params: { tables: ['Table 1: Fees\nDesign | 900'] },
    },
  ]);
});

test('a finding gets its place in the document, and one that quotes no real text is dropped', () => {
  expect(check.findingsIn([{ findings: [finding('Studies show'), finding('Experts agree')] }])).toMatchObject(
    [{ quote: 'Studies show', location: { paragraph: 4 } }],
  );
});

test('what a rule and the model have both found is told once', () => {
  const [byModel] = check.findingsIn([{ findings: [finding('costs 800')] }]);
  const byRule = { ...byModel, quote: '800', message: 'By rule' };

  expect(combined([byRule], [byModel])).toEqual([byRule]);
});
