import { FolioError } from '@folio/contract/errors';
import { withPages } from '../../pages/open';
import { analyseLayout } from '../../pdf/layout/analyse';
import type { PageMarks } from '../../pdf/layout/model';
import { recognizedMarks } from '../../pdf/layout/recognized';
import { fitIntoA4 } from '../../scan/page-size';
import { recognizePage } from '../../scan/recognize';
import { flowOfLayout } from './layout/sections';
import type { ReadFlow } from './model';

/** Each picture is read as a page that is as large as A4. */
export const flowOfPictures: ReadFlow = async (context, { files, out }) => {
  const marks: PageMarks[] = [];
  for (const file of files) {
    context.progress(marks.length, files.length);
    await withPages(context, file, async (picture) => {
      const { width, height } = await picture.size(0);
      const size = fitIntoA4(width / height);
      marks.push(recognizedMarks(await recognizePage(context, picture, 0, out), size, size.width / width));
    });
  }
  if (marks.every(({ words }) => words.length === 0)) throw new FolioError('nothingRecognized');
  return flowOfLayout(analyseLayout(marks));
};
