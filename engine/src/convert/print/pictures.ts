import { filePicture } from '../../pdf/drawing/pictures';
import { fitIntoA4 } from '../../scan/page-size';
import type { Print } from './printout';

/** Each picture fills a page of its own shape. */
export const printPictures: Print = async (context, { files }, addPage) => {
  for (const [index, file] of files.entries()) {
    context.progress(index, files.length);
    const picture = await filePicture(await context.read(file));
    const size = fitIntoA4(picture.width / picture.height);
    await addPage(size, (canvas) => canvas.drawImage(picture, 0, 0, size.width, size.height));
  }
};
