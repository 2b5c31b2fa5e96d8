import type { PictureSource } from '@folio/contract/engine/files';
import { signatureOf } from '../identify/signature';
import { decodeDataUri } from '../page/base64';
import type { Bytes, CallContext } from '../page/context';
import { createCanvas, encodeCanvas } from '../pages/canvas';
import { decodeImage } from '../pages/image';

export interface NewPicture {
  bytes: Bytes;
  type: 'png' | 'jpeg';
  widthPx: number;
  heightPx: number;
  description?: string;
}

/** More than 300 dots an inch across a page's text. */
const MAX_SIDE_PX = 2200;

/** Encodes a picture anew: upright, in a format that Office reads, and without the place where it was taken. */
export async function preparePicture(
  context: CallContext,
  source: PictureSource,
  description?: string,
): Promise<NewPicture> {
  const bytes = 'dataUri' in source ? decodeDataUri(source.dataUri) : await context.read(source);
  const type = signatureOf(bytes.subarray(0, 16)) === 'jpg' ? 'jpeg' : 'png';
  const image = await decodeImage(bytes);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = createCanvas(image.width * scale, image.height * scale);
  const { width: widthPx, height: heightPx } = canvas;
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('There is no memory left for a canvas.');
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, widthPx, heightPx);
  image.close();
  return { bytes: await encodeCanvas(canvas, `image/${type}`), type, widthPx, heightPx, description };
}
