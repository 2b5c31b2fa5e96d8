import type { DocumentFile, OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { CallContext } from '../page/context';
import { drawWholePage, encodeCanvas } from '../pages/canvas';
import { withPages } from '../pages/open';
import { requireConvertibleLength } from './task';

/** 200 dpi, at which small print is legible and an A4 page is small enough to mail. */
const PIXELS_PER_POINT = 200 / 72;
const JPEG_QUALITY = 0.9;

export function writePagePictures(
  context: CallContext,
  pdf: DocumentFile,
  extension: 'jpg' | 'png',
  out: OutputFolder,
): Promise<WrittenDocument[]> {
  return withPages(context, pdf, async (pages) => {
    requireConvertibleLength(pages.pageCount);
    const written: WrittenDocument[] = [];
    for (let index = 0; index < pages.pageCount; index++) {
      context.progress(index, pages.pageCount);
      const canvas = await drawWholePage(pages, index, (await pages.size(index)).width * PIXELS_PER_POINT);
      const bytes = await encodeCanvas(
        canvas,
        extension === 'png' ? 'image/png' : 'image/jpeg',
        JPEG_QUALITY,
      );
      const path = await context.write(out, `page-${index + 1}.${extension}`, bytes);
      written.push({ path, extension, encrypted: false });
      await pages.release?.(index);
    }
    return written;
  });
}
