import type { Box, RecognizedLine } from '@folio/contract/engine/recognition';
import { FolioError } from '@folio/contract/errors';
import type { CallContext } from '../page/context';
import type { PageSource, TextRun } from '../pages/source';
import { recognizePage } from './recognize';

/** A page with fewer characters may be a scan that has been given a stamp, a page number or a watermark. */
const CHARACTERS_OF_A_TEXT_PAGE = 300;

/** For each page, the words that it shows and does not hold as text. Fails if there are none at all. */
export async function recognizeMissingText(
  context: CallContext,
  pages: PageSource,
): Promise<RecognizedLine[][]> {
  const linesByPage: RecognizedLine[][] = [];
  let hasText = false;
  for (let index = 0; index < pages.pageCount; index++) {
    context.progress(index, pages.pageCount);
    const runs = ((await pages.text?.(index)) ?? []).filter(({ text }) => text.trim() !== '');
    const characters = runs.reduce((sum, { text }) => sum + text.length, 0);
    const lines = characters < CHARACTERS_OF_A_TEXT_PAGE ? await recognizePage(context, pages, index) : [];
    linesByPage.push(withoutWordsOf(runs, lines));
    hasText ||= characters > 0;
    await pages.release?.(index);
  }
  if (linesByPage.some((lines) => lines.length > 0)) return linesByPage;
  throw new FolioError(hasText ? 'alreadySearchable' : 'nothingRecognized');
}

function withoutWordsOf(runs: TextRun[], lines: RecognizedLine[]): RecognizedLine[] {
  return lines
    .map(({ words }) => ({ words: words.filter(({ box }) => !runs.some((run) => isWordOf(run, box))) }))
    .filter(({ words }) => words.length > 0);
}

/** Slanted or much larger text, like a watermark, lies over a word without being it. */
function isWordOf(run: TextRun, word: Box): boolean {
  const [x, y] = [word.x + word.width / 2 - run.x, word.y + word.height / 2 - run.y];
  const isAlike = Math.abs(run.angle) < 0.1 && run.height < 3 * word.height;
  return isAlike && x > 0 && x < run.width && y > 0 && y < run.height;
}
