import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { CallContext } from '../../page/context';
import { withPages } from '../../pages/open';
import { analyseLayout } from '../../pdf/layout/analyse';
import type { PageMarks } from '../../pdf/layout/model';
import { recognizedMarks } from '../../pdf/layout/recognized';
import { findPageIn } from '../../scan/detect/find-page';
import { fitIntoA4 } from '../../scan/page-size';
import { encodeJpeg } from '../../scan/photo';
import { PIXELS_TO_READ, recognizeJpeg, recognizePage } from '../../scan/recognize';
import { straightenPage } from '../../scan/straighten';
import { flowOfLayout } from './layout/sections';
import type { ReadFlow } from './model';

export const flowOfPictures: ReadFlow = async (context, { files }) => {
  const marks: PageMarks[] = [];
  for (const file of files) {
    context.progress(marks.length, files.length);
    marks.push(await readPicture(context, file));
  }
  if (marks.every(({ words }) => words.length === 0)) throw new FolioError('nothingRecognized');
  return flowOfLayout(analyseLayout(marks));
};

/** A photographed sheet is straightened as the scanner does it. Other formats than JPEG are screenshots and the like, and are read whole. */
async function readPicture(context: CallContext, photo: DocumentFile): Promise<PageMarks> {
  const crop = photo.extension === 'jpg' && (await findPageIn(await context.read(photo))).crop;
  if (crop) {
    const { pixels, size } = await straightenPage(context, { photo, crop, rotation: 0 }, (own) =>
      Math.min(PIXELS_TO_READ, 4 * own),
    );
    const jpeg = await encodeJpeg(pixels, { quality: 0.9 });
    return recognizedMarks(await recognizeJpeg(context, jpeg, size.width / pixels.width), size);
  }
  return withPages(context, photo, async (picture) => {
    const { width, height } = await picture.size(0);
    const size = fitIntoA4(width / height);
    return recognizedMarks(await recognizePage(context, picture, 0), size, size.width / width);
  });
}
