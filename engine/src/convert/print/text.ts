import { A4 } from '../../pages/paper';
import { drawTextPage, paginateText } from '../../text/pages';
import type { Print } from './printout';

export const printText: Print = async (context, { file }, addPage) => {
  const pages = await paginateText(context, file);
  for (const [index, lines] of pages.entries()) {
    context.progress(index, pages.length);
    await addPage(A4, (canvas) => drawTextPage(lines, canvas));
  }
};
