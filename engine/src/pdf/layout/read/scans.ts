import type { CallContext } from '../../../page/context';
import type { PageSource } from '../../../pages/source';
import { recognizePage } from '../../../scan/recognize';
import { areaOf } from '../boxes';
import type { PageMarks } from '../model';
import { recognizedMarks } from '../recognized';
import { sum } from '../statistics';

/** A page with fewer words may be a scan that has been given a stamp, a page number or a watermark. */
const WORDS_OF_A_TEXT_PAGE = 40;
/** Recognition finds a stray word or two in any photo. */
const MIN_WORDS_GAINED = 3;
/** Letters that were turned into curves are hundreds of shapes. */
const SHAPES_OF_OUTLINED_TEXT = 100;

function looksScanned({ words, pictures, shapes, size }: PageMarks): boolean {
  if (words.length >= WORDS_OF_A_TEXT_PAGE || words.some(({ look }) => look.isRecognized)) return false;
  const pictured = sum(pictures, areaOf) / (size.width * size.height);
  return (
    pictured > (words.length === 0 ? 0.1 : 0.5) ||
    (words.length === 0 && shapes.length > SHAPES_OF_OUTLINED_TEXT)
  );
}

/** The marks of all pages, with recognised words for those that are only a picture of their text. */
export async function withScansRead(
  context: CallContext,
  pages: PageSource,
  marks: PageMarks[],
): Promise<PageMarks[]> {
  const read = [...marks];
  for (const [index, page] of marks.entries()) {
    if (!page.isGarbled && !looksScanned(page)) continue;
    context.progress(index, marks.length);
    const recognized = recognizedMarks(await recognizePage(context, pages, index), page.size);
    const realWords = recognized.words.filter(({ text }) => /[\p{L}\d]{3}/u.test(text));
    if (realWords.length >= (page.isGarbled ? 0 : 2 * page.words.length) + MIN_WORDS_GAINED)
      read[index] = recognized;
    await pages.release?.(index);
  }
  return read;
}
