import { Canvas, GlobalFonts } from '@napi-rs/canvas';
import path from 'node:path';
import type { NewPen, Pen } from '../samples/photos/canvas';
import { drawPhoto, type Scene } from '../samples/photos/photo';

// The photos are to look the same on every computer, whatever fonts it has.
for (const style of ['400Regular', '700Bold']) {
  const file = `../../node_modules/@expo-google-fonts/arimo/${style}/Arimo_${style}.ttf`;
  GlobalFonts.registerFromPath(path.join(__dirname, file), 'Arimo');
}

/** Skia's canvas for Node has all that the drawings use of a browser's. */
const newPen: NewPen = (width, height) => new Canvas(width, height).getContext('2d') as unknown as Pen;

export function photoPixels(scene: Scene): ImageData {
  const pen = drawPhoto(newPen, scene);
  return pen.getImageData(0, 0, pen.canvas.width, pen.canvas.height);
}

export function photoJpeg(scene: Scene): Uint8Array {
  return (drawPhoto(newPen, scene).canvas as unknown as Canvas).encodeSync('jpeg', 90);
}
