import type { InputFile } from '@folio/contract/engine/files';
import { withCode } from '@folio/contract/errors';
import type { Bytes, CallContext } from '../page/context';
import { cutOut } from './canvas';
import type { PageSource } from './source';

/** Decodes a picture, turned upright as its EXIF data asks. */
export async function decodeImage(bytes: Bytes): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(new Blob([bytes]));
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  }
}

/** A picture as one page, a point for each pixel. */
export async function openImagePage(context: CallContext, file: InputFile): Promise<PageSource> {
  const picture = await decodeImage(await context.read(file));
  const size = { width: picture.width, height: picture.height };
  return {
    pageCount: 1,
    size: () => Promise.resolve(size),
    draw: (_, region) => Promise.resolve(cutOut(picture, size, region)),
    close: () => picture.close(),
  };
}
