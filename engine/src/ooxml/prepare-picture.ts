import { signatureOf } from '../identify/signature';
import type { Bytes } from '../page/context';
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
export async function preparePicture(bytes: Bytes, description?: string): Promise<NewPicture> {
  const type = signatureOf(bytes.subarray(0, 16)) === 'jpg' ? 'jpeg' : 'png';
  const image = await decodeImage(bytes);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = createCanvas(image.width * scale, image.height * scale);
  const { width: widthPx, height: heightPx } = canvas;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no memory left for a canvas.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, widthPx, heightPx);
  image.close();
  return { bytes: await encodeCanvas(canvas, `image/${type}`), type, widthPx, heightPx, description };
}
