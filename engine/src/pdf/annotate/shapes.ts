import type { Stroke } from '@folio/contract/ink';
import { decodeDataUri } from '../../page/base64';
import type { Rect } from '../../pages/source';
import type { PdfCanvas } from '../drawing/canvas';
import type { Embedder } from '../drawing/embedder';
import { flip, multiply } from '../drawing/matrix';
import { drawForm } from '../drawing/over-page';
import { turnedSpace } from '../drawing/page-space';
import { filePicture } from '../drawing/pictures';
import type { Stream } from '../file/objects';

/** How marks and fields look. The screen and the file are both drawn from these, so they can't differ. */
export type Shape =
  | { kind: 'ink'; strokes: Stroke[]; color: string; width: number }
  /** A marker tints what is under it. */
  | { kind: 'box' | 'marker'; box: Rect; color: string }
  /** One line, from the start of its baseline. */
  | { kind: 'text'; text: string; x: number; y: number; font: string; color: string }
  | { kind: 'picture'; box: Rect; dataUri: string };

export async function drawShapes(canvas: PdfCanvas, shapes: Shape[]): Promise<void> {
  canvas.lineCap = canvas.lineJoin = 'round';
  for (const shape of shapes) {
    canvas.globalCompositeOperation = shape.kind === 'marker' ? 'multiply' : 'source-over';
    if (shape.kind !== 'picture') canvas.fillStyle = canvas.strokeStyle = shape.color;
    if (shape.kind === 'ink') {
      drawStrokes(canvas, shape.strokes, shape.width);
    } else if (shape.kind === 'text') {
      canvas.font = shape.font;
      canvas.fillText(shape.text, shape.x, shape.y);
    } else if (shape.kind === 'picture') {
      const picture = await filePicture(decodeDataUri(shape.dataUri));
      canvas.drawImage(picture, shape.box.x, shape.box.y, shape.box.width, shape.box.height);
    } else {
      canvas.fillRect(shape.box.x, shape.box.y, shape.box.width, shape.box.height);
    }
  }
}

function drawStrokes(canvas: PdfCanvas, strokes: Stroke[], width: number): void {
  canvas.lineWidth = width;
  canvas.beginPath();
  for (const [first, ...others] of strokes) {
    if (!first) continue;
    canvas.moveTo(...first);
    for (const point of others.length > 0 ? others : [first]) canvas.lineTo(...point);
  }
  canvas.stroke();
}

/** An annotation's appearance: the shapes within `box`, upright on a page that is turned by `degrees`. */
export async function drawAppearance(
  embedder: Embedder,
  shapes: Shape[],
  box: Rect,
  degrees: number,
): Promise<Stream> {
  const form = await drawForm(embedder, box, (canvas) => {
    canvas.translate(-box.x, -box.y);
    return drawShapes(canvas, shapes);
  });
  // Readers move and scale the form onto the annotation's rectangle, so only the turn is stated.
  const [a, b, c, d] = multiply(turnedSpace(box, degrees).toFile, flip(box.height));
  return form.assign({ Matrix: [a, b, c, d, 0, 0] });
}
