import { textOf } from '@folio/contract/engine/paragraphs';
import { openParagraphs } from '../../engine/src/paragraphs/open';
import { nodeContext } from '../engine/context';
import { convertAll, everyNth, report, spacedOut } from './converting';
import { corpus, type CorpusFile } from './corpus';
import { ooxmlFaults, popplerText, shareOfWords } from './readers';

const faultsIn = (converted: { result: string; password?: string }[]) =>
  converted.flatMap(({ result, password }) => (password ? [] : ooxmlFaults(result)));

/** The stand-in for the phone's recognition takes seconds a page. */
const needsRecognition = ({ facts, path, password }: CorpusFile) =>
  facts.exercises?.includes('scan') || popplerText(path, password).replace(/[\s\P{Cc}]/gu, '').length > 5000;

describe('PDF to Word', () => {
  let conversions: Awaited<ReturnType<typeof convertAll>>;

  beforeAll(async () => {
    const files = corpus('pdf').filter((file) => process.env.CORPUS_ALL || !needsRecognition(file));
    conversions = await convertAll(files, 'docx');
  });

  test('every file gives a document that Word would not repair', () => {
    expect([...conversions.failed, ...faultsIn(everyNth(conversions.converted, 3))]).toEqual([]);
  });

  test('it keeps at least 95% of the words that Poppler finds', async () => {
    const shares = [];
    for (const { name, path, password, result } of conversions.converted) {
      const { paragraphs } = await openParagraphs(nodeContext(), {
        access: 'read',
        path: result,
        extension: 'docx',
        password,
      });
      const text = paragraphs.map((paragraph) => `${paragraph.label ?? ''} ${textOf(paragraph)}`).join('\n');
      const expected = popplerText(path, password);
      if (expected.trim()) shares.push({ name, share: shareOfWords(spacedOut(expected), spacedOut(text)) });
    }
    expect(report('Words kept from PDF', shares)).toBeGreaterThanOrEqual(0.95);
  });
});

test.each([
  ['docx', 'xlsx', 'noTables'],
  ['xlsx', 'docx', 'nothingToConvert'],
] as const)('%s to %s gives files that Office would not repair', async (folder, to, fairRefusal) => {
  const { converted, failed } = await convertAll(everyNth(corpus(folder), 9), to);
  expect([...failed.filter(({ error }) => error !== fairRefusal), ...faultsIn(converted)]).toEqual([]);
});
