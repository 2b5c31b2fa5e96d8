import { inputFile, outputFolder } from '@folio/contract/engine/files';
import { grantsIn, mayRead, mayWrite } from './access';

const grants = grantsIn({
  files: [inputFile('documents/a/file.pdf')],
  out: outputFolder('scratch/1'),
  text: 'documents/b/file.pdf',
});

test('a call may read its inputs and what is in its output folder', () => {
  expect([mayRead(grants, 'documents/a/file.pdf'), mayRead(grants, 'scratch/1/page-1.png')]).toEqual([
    true,
    true,
  ]);
});

test('a call may not read a file that only its text names', () => {
  expect(mayRead(grants, 'documents/b/file.pdf')).toBe(false);
});

test.each([
  'documents/a/file.pdf',
  'scratch/1/../2/x',
  'scratch/1/..',
  'scratch/1/%2e%2e%2fx',
  'scratch/10/x',
])('a call may not write %s', (path) => {
  expect(mayWrite(grants, path)).toBe(false);
});
