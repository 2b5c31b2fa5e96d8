import { documentEngine } from '@folio/contract/engine/document';
import { inputFile } from '@folio/contract/engine/files';
import type { Paragraph } from '@folio/contract/engine/paragraphs';
import { applyRules } from '../../engine/src/check/rules';
import { jobPage } from '../engine/page';
import { corpus } from './corpus';
import { SEEDERS } from './seeded-faults';

const documents: Paragraph[][] = [];
const findingsIn = (paragraphs: Paragraph[]) => applyRules(paragraphs).map(({ rule, quote }) => rule + quote);

beforeAll(async () => {
  const { call } = await jobPage();
  for (const extension of ['docx', 'pptx', 'pdf'] as const) {
    for (const { path, password } of corpus(extension)) {
      documents.push(
        await call(documentEngine, 'listParagraphs', { file: { ...inputFile(path), extension, password } }),
      );
    }
  }
});

test('the rules find at least 95% of the faults that are seeded into real documents', () => {
  const tally = Object.entries(SEEDERS).map(([kind, seed]) => {
    const outcomes = documents.flatMap((paragraphs) => {
      const faulty = seed(paragraphs);
      const before = new Set(faulty.length > 0 ? findingsIn(paragraphs) : []);
      return faulty.map((changed) => findingsIn(changed).some((finding) => !before.has(finding)));
    });
    return { kind, seeded: outcomes.length, found: outcomes.filter(Boolean).length };
  });

  console.table(tally);
  const sum = (key: 'seeded' | 'found') => tally.reduce((total, row) => total + row[key], 0);
  expect(tally.filter(({ seeded }) => seeded === 0)).toEqual([]);
  expect(sum('found') / sum('seeded')).toBeGreaterThanOrEqual(0.95);
});

test('at least nine in ten untouched documents have no finding', () => {
  const counts = documents.map((paragraphs) => applyRules(paragraphs).length).filter(Boolean);

  console.log(`Findings in ${counts.length} of ${documents.length} documents:`, counts.join(' '));
  expect(counts.length / documents.length).toBeLessThanOrEqual(0.1);
});
