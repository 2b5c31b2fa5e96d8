import type { DocumentFile, OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import { fewAtOnce } from '../few-at-once';
import type { CallContext } from '../page/context';
import { drawWholePage } from '../pages/canvas';
import { withEncoder } from '../pages/encoder';
import { withPages } from '../pages/open';
import { requireConvertibleLength } from './task';

/** 200 dpi, at which small print is legible and an A4 page is small enough to mail. */
const PIXELS_PER_POINT = 200 / 72;
const ENCODINGS = { jpg: { type: 'image/jpeg', quality: 0.9 }, png: { type: 'image/png' } };

/** One is drawn while two are encoded and one is written. */
const PAGES_AT_ONCE = 4;

export function writePagePictures(
  context: CallContext,
  pdf: DocumentFile,
  extension: 'jpg' | 'png',
  out: OutputFolder,
): Promise<WrittenDocument[]> {
  return withPages(context, pdf, (pages) => {
    requireConvertibleLength(pages.pageCount);
    const names = Array.from({ length: pages.pageCount }, (_, index) => `page-${index + 1}.${extension}`);
    return withEncoder(context.assets, (encode) =>
      fewAtOnce(names, PAGES_AT_ONCE, async (name, index) => {
        context.progress(index, names.length);
        const canvas = await drawWholePage(pages, index, (await pages.size(index)).width * PIXELS_PER_POINT);
        await pages.release?.(index);
        const path = await context.write(out, name, await encode(canvas, ENCODINGS[extension]));
        return { path, extension, encrypted: false };
      }),
    );
  });
}
