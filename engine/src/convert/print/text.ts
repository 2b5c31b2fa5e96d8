import { A4 } from '../../pages/paper';
import { drawTextPage, paginateText } from '../../text/pages';
import { requireConvertibleLength } from '../task';
import type { Print } from './printout';

export const printText: Print = async (context, { file }, addPage) => {
  const pages = await paginateText(context, file);
  requireConvertibleLength(pages.length);
  for (const [index, lines] of pages.entries()) {
    context.progress(index, pages.length);
    await addPage(A4, (canvas) => drawTextPage(lines, canvas));
  }
};
