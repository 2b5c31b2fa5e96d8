import type { DocumentCalls } from '@folio/contract/engine/document';
import { FolioError } from '@folio/contract/errors';
import { formatOf } from '@folio/contract/formats';
import { identify } from '../identify/identify';
import type { Handlers } from '../page/context';
import { drawWholePage, encodeCanvas } from '../pages/canvas';
import { withPages } from '../pages/open';
import { drawThumbnail } from '../pages/thumbnail';
import { beginningOf } from '../paragraphs/beginning';
import { openParagraphs } from '../paragraphs/open';

export const calls: Handlers<DocumentCalls> = {
  identify,

  countPages: ({ file }, context) => withPages(context, file, (pages) => pages.pageCount),

  listParagraphs: async ({ file, maxCharacters = Infinity }, context) =>
    formatOf(file) === 'image'
      ? []
      : beginningOf((await openParagraphs(context, file)).paragraphs, maxCharacters),

  replaceParagraphs: async ({ file, replacements, out }, context) =>
    (await openParagraphs(context, file)).writeCopy(replacements, out),

  render: ({ file, page, widthPx, out }, context) =>
    withPages(context, file, async (pages) => {
      const { pageCount } = pages;
      if (!Number.isInteger(page) || page < 1 || page > pageCount) {
        throw new FolioError('noSuchPage', `There is no page ${page} among ${pageCount}.`, {
          page,
          pageCount,
        });
      }
      const canvas = await drawWholePage(pages, page - 1, widthPx);
      return context.write(out, `page-${page}.png`, await encodeCanvas(canvas, 'image/png'));
    }),

  thumbnail: async ({ file, out }, context) =>
    context.write(out, 'thumbnail.jpg', await encodeCanvas(await drawThumbnail(context, file), 'image/jpeg')),
};
