import { Canvas, loadImage } from '@napi-rs/canvas';
import { parsePdf } from '../../engine/src/pdf/file/load';
import { isStream } from '../../engine/src/pdf/file/objects';

/** The JPEGs on each page of a PDF, as they are stored in it. */
export async function jpegsByPage(file: Uint8Array) {
  const { pages } = await parsePdf(file);
  return pages.map((page) =>
    [...(page.dict('Resources')?.dict('XObject')?.entries.values() ?? [])]
      .filter(isStream)
      .map(({ data }) => Buffer.from(data)),
  );
}

/** The grey values in a part of a JPEG, which is given in shares of its size. */
export async function greysIn(jpeg: Buffer, [x, y, width, height]: number[]) {
  const picture = await loadImage(jpeg);
  const pen = new Canvas(Math.round(width * picture.width), Math.round(height * picture.height)).getContext(
    '2d',
  );
  pen.drawImage(picture, -x * picture.width, -y * picture.height);
  return [
    ...pen.getImageData(0, 0, pen.canvas.width, pen.canvas.height).data.filter((_, index) => index % 4 === 1),
  ];
}

/** The watermark in the middle of a JPEG, turned level and made black on white, so that it can be recognised. */
export async function levelledWatermark(jpeg: Buffer, degrees: number) {
  const picture = await loadImage(jpeg);
  const canvas = new Canvas(360, 100);
  const pen = canvas.getContext('2d');
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate((degrees * Math.PI) / 180);
  pen.drawImage(picture, -picture.width / 4, -picture.height / 4, picture.width / 2, picture.height / 2);
  return canvas.encodeSync('png');
}
