// Photos of paper, drawn in code, for the preview's camera, the tests and the benchmarks.
import { fillBox, seededRandom, type NewPen, type Pen } from './canvas';
import { DESKS, scatterClutter } from './desks';
import type { Sheet } from './sheets';

const USUAL_SCENE = {
  width: 1500,
  height: 2000,
  desk: 'wood' as keyof typeof DESKS,
  /** At 1 the sheet just fits into the photo. */
  fill: 0.8,
  /** From the photo's centre, in hundredths of its longer side. */
  shift: { x: 0, y: 0 },
  turnDegrees: 3,
  /** How far the camera is from looking straight down. */
  tiltDegrees: 10,
  shadow: 'none' as 'none' | 'soft' | 'hard',
  hasThumb: false,
  hasClutter: false,
  blurPx: 0,
  seed: 1,
};

type FullScene = typeof USUAL_SCENE & { sheet?: Sheet };
export type Scene = Partial<FullScene>;

/** That of a phone's main camera, as a share of the photo's longer side. */
const FOCAL_LENGTH = 0.78;

/** A tilted camera sees this much more of the desk. */
const DESK_OVERHANG = 1.5;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const longerSide = ({ width, height }: FullScene): number => Math.max(width, height);

export function drawPhoto(newPen: NewPen, changes: Scene): Pen {
  const scene = { ...USUAL_SCENE, ...changes };
  const desk = newPen(Math.round(scene.width * DESK_OVERHANG), Math.round(scene.height * DESK_OVERHANG));
  drawFromAbove(desk, scene);
  const photo = newPen(scene.width, scene.height);
  tilt(desk, photo, scene);
  if (scene.blurPx > 0) {
    photo.filter = `blur(${scene.blurPx}px)`;
    photo.drawImage(photo.canvas, 0, 0);
    photo.filter = 'none';
  }
  light(photo, scene);
  addNoise(photo, newPen(128, 128));
  return photo;
}

/** Where the sheet's corners truly are in the photo, clockwise from its top left. */
export function trueCorners(changes: Scene & { sheet: Sheet }): [number, number][] {
  const scene = { ...USUAL_SCENE, ...changes };
  const { sheet, shift, width, height } = scene;
  const [turn, tilt] = [radians(scene.turnDegrees), radians(scene.tiltDegrees)];
  const scale = pixelsPerMillimetre(sheet, scene) / 2;
  return (
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ] as const
  ).map(([right, down]) => {
    const [across, along] = [right * sheet.width * scale, down * sheet.height * scale];
    const x = across * Math.cos(turn) - along * Math.sin(turn) + (shift.x * longerSide(scene)) / 100;
    const y = across * Math.sin(turn) + along * Math.cos(turn) + (shift.y * longerSide(scene)) / 100;
    const distance = 1 - (y * Math.sin(tilt)) / (FOCAL_LENGTH * longerSide(scene));
    return [width / 2 + x / distance, height / 2 + (y * Math.cos(tilt)) / distance];
  });
}

function pixelsPerMillimetre(sheet: Sheet, { width, height, fill }: FullScene): number {
  return fill * Math.min(width / sheet.width, height / sheet.height);
}

function drawFromAbove(pen: Pen, scene: FullScene): void {
  const { sheet, shift } = scene;
  const random = seededRandom(scene.seed);
  const unit = longerSide(scene) / 100;
  pen.translate(pen.canvas.width / 2, pen.canvas.height / 2);
  pen.save();
  pen.scale(unit, unit);
  DESKS[scene.desk](pen, random);
  if (scene.hasClutter) scatterClutter(pen, random);
  pen.restore();
  if (!sheet) return;

  const scale = pixelsPerMillimetre(sheet, scene);
  pen.translate(shift.x * unit, shift.y * unit);
  pen.rotate(radians(scene.turnDegrees));
  pen.scale(scale, scale);
  pen.translate(-sheet.width / 2, -sheet.height / 2);
  fillBox(pen, '#00000022', [0.3, 0.4, sheet.width, sheet.height], sheet.cornerRadius);
  fillBox(pen, sheet.color, [0, 0, sheet.width, sheet.height], sheet.cornerRadius);
  sheet.print(pen);
  if (scene.hasThumb) fillBox(pen, '#c98f72', [0.08 * sheet.width - 90, 0.55 * sheet.height, 90, 19], 9);
}

/** Each row of the photo shows one row of the desk, which is the smaller the farther away it is. */
function tilt(desk: Pen, photo: Pen, scene: FullScene): void {
  const from = desk.getImageData(0, 0, desk.canvas.width, desk.canvas.height);
  const to = photo.createImageData(scene.width, scene.height);
  const angle = radians(scene.tiltDegrees);
  const slope = Math.sin(angle) / (FOCAL_LENGTH * longerSide(scene));
  const rowOf = ({ data, width }: ImageData, row: number): Uint8ClampedArray =>
    data.subarray(4 * width * row, 4 * width * (row + 1));
  for (let row = 0; row < to.height; row++) {
    const fromCentre = row + 0.5 - to.height / 2;
    const onDesk = fromCentre / (Math.cos(angle) + fromCentre * slope);
    const y = from.height / 2 + onDesk - 0.5;
    const [above, below] = [rowOf(from, Math.floor(y)), rowOf(from, Math.ceil(y))];
    const share = y % 1;
    const between = above.map((value, at) => value + share * ((below[at] ?? 0) - value));
    stretchRow(between, rowOf(to, row), 1 - onDesk * slope);
  }
  photo.putImageData(to, 0, 0);
}

/** Fills a row of pixels from the middle of another, going `step` pixels there for each of its own. */
function stretchRow(from: Uint8ClampedArray, to: Uint8ClampedArray, step: number): void {
  const first = (from.length / 4 - 1 - step * (to.length / 4 - 1)) / 2;
  for (let at = 0; at < to.length; at++) {
    const x = first + step * (at >> 2);
    const left = 4 * (x | 0) + (at & 3);
    to[at] = (from[left] ?? 0) + (x - (x | 0)) * ((from[left + 4] ?? 0) - (from[left] ?? 0));
  }
}

/** Warm light that fades towards one corner, with the edge of a shadow across the photo if there is one. */
function light(pen: Pen, { width, height, shadow }: FullScene): void {
  const gradient = pen.createLinearGradient(0.3 * width, 0, 0.7 * width, height);
  gradient.addColorStop(0, '#f2ece0');
  if (shadow !== 'none') {
    gradient.addColorStop(0.6, '#e6dfd2');
    gradient.addColorStop(shadow === 'hard' ? 0.606 : 0.68, '#8f8d8c');
  }
  gradient.addColorStop(1, shadow === 'none' ? '#d2cbbf' : '#858382');
  pen.globalCompositeOperation = 'multiply';
  pen.fillStyle = gradient;
  pen.fillRect(0, 0, width, height);
  pen.globalCompositeOperation = 'source-over';
}

function addNoise(pen: Pen, tile: Pen): void {
  const random = seededRandom(0);
  const { width, height } = tile.canvas;
  const noise = tile.createImageData(width, height);
  noise.data.set(noise.data.map((_, index) => (index % 4 === 3 ? 9 : 255 * random())));
  tile.putImageData(noise, 0, 0);
  for (let y = 0; y < pen.canvas.height; y += height) {
    for (let x = 0; x < pen.canvas.width; x += width) pen.drawImage(tile.canvas, x, y);
  }
}
