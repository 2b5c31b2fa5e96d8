// Characters that no bundled font has, such as emoji, Thai or Hangul, are drawn by the phone's own fonts.
import type { Face } from '../../fonts/catalogue';
import type { Rect } from '../../pages/source';
import { offscreenContext, pictureOf, type Picture } from './pictures';

const PIXELS_PER_EM = 96;
const MAX_WIDTH_PIXELS = 8192;

function contextFor(face: Face, width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = offscreenContext(width, height);
  context.font = `${face.italic ? 'italic' : ''} ${face.bold ? 'bold' : ''} ${PIXELS_PER_EM}px sans-serif`;
  return context;
}

/** In ems. */
export function systemTextWidth(text: string, face: Face): number {
  return contextFor(face, 1, 1).measureText(text).width / PIXELS_PER_EM;
}

/** Where the picture of text this wide lies, in ems from the start of its baseline, with room for overhangs. */
export function systemTextBox(width: number): Rect {
  return { x: -0.25, y: -1.25, width: width + 0.5, height: 1.75 };
}

export function systemTextPicture(text: string, face: Face, color: string): Picture {
  const box = systemTextBox(systemTextWidth(text, face));
  const scale = Math.min(PIXELS_PER_EM, MAX_WIDTH_PIXELS / box.width);
  const context = contextFor(face, Math.round(box.width * scale), Math.round(box.height * scale));
  context.scale(scale / PIXELS_PER_EM, scale / PIXELS_PER_EM);
  context.fillStyle = color;
  context.fillText(text, -box.x * PIXELS_PER_EM, -box.y * PIXELS_PER_EM);
  return pictureOf(context.canvas);
}
