import { sourceOf, type Assets } from '../../page/context';
import { readJpeg } from '../drawing/jpeg';
import { Dict, latin1Bytes, Stream } from '../file/objects';
import { plainBytesOf } from '../file/save';

/** An image's colours in sRGB, without its mask. Gives nothing for one that can't be decoded. */
export async function decodePdfImage(assets: Assets, image: Stream): Promise<ImageBitmap | undefined> {
  const [result] = await Promise.allSettled([
    isPlainJpeg(image) ? decodeJpeg(image) : decodeInPdfJs(assets, image),
  ]);
  return result.status === 'fulfilled' ? result.value : undefined;
}

/** Most large images are of this kind, which the WebView decodes many times faster than pdf.js. */
export function isPlainJpeg(image: Stream): boolean {
  const hasOptions =
    Boolean(image.get('Decode')) ||
    image.dicts('DecodeParms').some((options) => options.get('ColorTransform') === 0);
  const [filter, secondFilter] = image.list('Filter');
  return filter === 'DCTDecode' && !secondFilter && !hasOptions && [1, 3].includes(componentsOf(image));
}

/** Gives 0 for palettes and special colour spaces. */
export function componentsOf(image: Stream): number {
  const [space] = image.list('ColorSpace');
  if (space === 'ICCBased') return image.dicts('ColorSpace')[0]?.number('N') ?? 0;
  if (space === 'DeviceRGB') return 3;
  return space === 'DeviceGray' ? 1 : 0;
}

/** PDF readers heed neither a JPEG's EXIF rotation nor its own colour profile. */
async function decodeJpeg(image: Stream): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([readJpeg(image.data).bytes]), { colorSpaceConversion: 'none' });
}

/** pdf.js knows every filter and colour space, but decodes only for a page, so the image is given one. */
async function decodeInPdfJs(assets: Assets, image: Stream): Promise<ImageBitmap | undefined> {
  const [{ OPS }, { openPdfSource }] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('../open'),
  ]);
  const opaque = new Stream(image.data, Object.fromEntries(image.entries));
  opaque.remove('SMask', 'Mask', 'OC', 'Metadata');
  const onlyPage = new Dict({
    Type: 'Page',
    MediaBox: [0, 0, 1, 1],
    Resources: new Dict({ XObject: new Dict({ Image: opaque }) }),
    Contents: new Stream(latin1Bytes('/Image Do')),
  });
  const bytes = await plainBytesOf({ version: '1.7', catalog: new Dict(), pages: [onlyPage] });
  const pdf = await openPdfSource(assets, sourceOf(bytes));
  try {
    const page = await pdf.getPage(1);
    const { fnArray, argsArray } = await page.getOperatorList();
    const [id] = argsArray[fnArray.indexOf(OPS.paintImageXObject)] as [string];
    const decoded = await new Promise<{ bitmap?: ImageBitmap } | null>(
      (resolve) => void page.objs.get(id, resolve),
    );
    // pdf.js closes its own bitmap with the document.
    return decoded?.bitmap && (await createImageBitmap(decoded.bitmap));
  } finally {
    await pdf.loadingTask.destroy();
  }
}
