import type { Box } from '@folio/contract/engine/recognition';
import { ID_SIZES, ID_WATERMARK_LOOK, type IdCopyCalls } from '@folio/contract/engine/scan-id';
import { installFont } from '../fonts/load';
import type { Bytes, Handlers } from '../page/context';
import { createCanvas, encodeCanvas, paperOf } from '../pages/canvas';
import { writeNewPdf } from '../pdf/drawing/new-pdf';
import { jpegPicture } from '../pdf/drawing/pictures';
import { drawWatermark, WATERMARK_FACE } from '../pdf/tools/watermark-look';
import { brighten } from '../scan/filters';
import { A4 } from '../pages/paper';
import { scaledSize } from '../scan/page-size';
import { trueAspectOf } from '../scan/perspective';
import { withPhoto } from '../scan/photo';
import type { Pixels } from '../scan/plane';
import { cornersIn, straighten } from '../scan/straighten';

const POINTS_PER_MM = 72 / 25.4;
const PIXELS_PER_MM = 400 / 25.4;
const CORNER_RADIUS_PX = 3.5 * PIXELS_PER_MM;
const TOP_MARGIN_POINTS = 40 * POINTS_PER_MM;
const GAP_POINTS = 20 * POINTS_PER_MM;

export const calls: Handlers<IdCopyCalls> = {
  cutOut: async ({ photo: file, crop, isUpsideDown, kind, out }, context) => {
    const side = await withPhoto(await context.read(file), (photo) => {
      const standsOnEnd = trueAspectOf(cornersIn(photo, crop, 0), photo) < 1;
      const corners = cornersIn(photo, crop, (standsOnEnd ? 270 : 0) + (isUpsideDown ? 180 : 0));
      return straighten(photo, corners, scaledSize(ID_SIZES[kind], PIXELS_PER_MM));
    });
    brighten(side);
    return context.write(out, 'side.jpg', await encodeCanvas(withRoundCorners(side), 'image/jpeg', 0.95));
  },

  writeCopy: async ({ sides, kind, watermark, out }, context) => {
    await installFont(context.assets, WATERMARK_FACE);
    const { width, height } = scaledSize(ID_SIZES[kind], POINTS_PER_MM);
    return writeNewPdf(context, out, {}, (addPage) =>
      addPage(A4, async (page) => {
        for (const [index, { picture, blackBoxes }] of sides.entries()) {
          const jpeg = await withPhoto(await context.read(picture), (side) =>
            burnIn(side, blackBoxes, watermark),
          );
          const top = TOP_MARGIN_POINTS + index * (height + GAP_POINTS);
          page.drawImage(jpegPicture(jpeg), (A4.width - width) / 2, top, width, height);
        }
      }),
    );
  },
};

/** Paints out the desk that shows beyond an ID's round corners. */
function withRoundCorners({ data, width, height }: Pixels): HTMLCanvasElement {
  const pen = paperOf(createCanvas(width, height));
  pen.putImageData(new ImageData(data, width, height), 0, 0);
  pen.rect(0, 0, width, height);
  pen.roundRect(0, 0, width, height, CORNER_RADIUS_PX);
  pen.fill('evenodd');
  return pen.canvas;
}

/** Paints over the pixels themselves, so that no PDF editor can lift a box or the watermark. */
function burnIn(side: ImageBitmap, blackBoxes: Box[], watermark: string): Promise<Bytes> {
  const canvas = createCanvas(side.width, side.height);
  const pen = paperOf(canvas);
  pen.drawImage(side, 0, 0);
  pen.fillStyle = 'black';
  for (const { x, y, width, height } of blackBoxes) {
    pen.fillRect(x * side.width, y * side.height, width * side.width, height * side.height);
  }
  if (watermark !== '') drawWatermark(pen, canvas, { text: watermark, ...ID_WATERMARK_LOOK });
  return encodeCanvas(canvas, 'image/jpeg');
}
