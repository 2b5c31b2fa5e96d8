import type { Watermark } from '@folio/contract/engine/pdf-tools';
import type { Face } from '../../fonts/catalogue';
import type { Size } from '../../pages/source';
import type { PdfCanvas } from '../drawing/canvas';

export const WATERMARK_FACE: Face = { family: 'Arimo', bold: true, italic: false };

/** The text is drawn at this size and scaled to the page. */
const EM = 100;
export const WATERMARK_FONT = `bold ${EM}px ${WATERMARK_FACE.family}`;

const INK = '#555555';
const SHARE_OF_PAGE = 0.85;
const TALLEST_SHARE_OF_PAGE = 0.2;
const CAPITAL_HEIGHT = 0.7 * EM;

/** Draws the text as large as fits, through the page's middle. The file and its preview both use this. */
export function drawWatermark(
  canvas: PdfCanvas | CanvasRenderingContext2D,
  { width, height }: Size,
  { text, opacity, angle }: Watermark,
): void {
  const radians = (angle * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  canvas.font = WATERMARK_FONT;
  const length = canvas.measureText(text).width;
  const scale = Math.min(
    (SHARE_OF_PAGE * width) / (length * cos + EM * sin),
    (SHARE_OF_PAGE * height) / (length * sin + EM * cos),
    (TALLEST_SHARE_OF_PAGE * Math.min(width, height)) / EM,
  );
  canvas.translate(width / 2, height / 2);
  canvas.rotate(-radians);
  canvas.scale(scale, scale);
  canvas.globalAlpha = opacity;
  canvas.fillStyle = INK;
  canvas.fillText(text, -length / 2, CAPITAL_HEIGHT / 2);
}
