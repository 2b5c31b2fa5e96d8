import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { nodeContext } from '../../../../test/engine/context';
import { readPdf } from '../../../../test/engine/pdf';
import { tempFolder } from '../../../../test/temp-folder';
import { latin1Bytes, latin1Text } from '../file/objects';
import { targetPage } from '../structure/destinations';
import { writeNewPdf } from './new-pdf';
import { PathBuilder } from './path';
import { jpegPicture, rawPicture } from './pictures';
import { shapeLine } from './shaping';
import { loadFont, parseFont } from './typeface';

const context = nodeContext();
const A4 = { width: 595, height: 842 };

const write = (addPages, folder = tempFolder()) =>
  writeNewPdf(context, { access: 'write', path: folder }, {}, addPages);

async function lettersFromLeft(line) {
  await loadFont(context.assets, '12px Calibri', line);
  const runs = shapeLine(line, parseFont('12px Calibri').face);
  return runs.flatMap(({ glyphs }) => glyphs.map(({ text }) => text)).filter(Boolean);
}

/** The header of a photo of 40 by 30 pixels that was taken with the phone upright. */
const PHOTO = latin1Bytes(
  '\xff\xd8' +
    '\xff\xe1\0\x24Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0Berlin' +
    '\xff\xc0\0\x08\x08\0\x1e\0\x28\x03' +
    '\xff\xdapixels',
);

test('Hebrew runs from right to left, and a number within it from left to right', async () => {
  expect(await lettersFromLeft('אב 12')).toEqual(['1', '2', ' ', 'ב', 'א']);
});

test('Arabic letters that differ only in their dots keep their own text', async () => {
  expect(await lettersFromLeft('ب ت ث')).toEqual(['ث', ' ', 'ت', ' ', 'ب']);
});

test('letters stand apart where kerning is off, as it usually is in Word', async () => {
  await loadFont(context.assets, '12px Arial');
  const widthOf = (text, options) => shapeLine(text, parseFont('12px Arial').face, options)[0].width;

  expect(widthOf('AV', { isKerned: false })).toBe(widthOf('A') + widthOf('V'));
  expect(widthOf('AV')).toBeLessThan(widthOf('A') + widthOf('V'));
});

test('of a 10 MB font, only the glyphs in use are embedded', async () => {
  const { path } = await write((addPage) => addPage(A4, (canvas) => canvas.fillText('合同', 72, 72)));

  expect(statSync(path).size).toBeLessThan(5000);
});

test('a photo is turned as its EXIF data asks', () => {
  expect(jpegPicture(PHOTO)).toMatchObject({ width: 30, height: 40 });
});

test('a photo keeps its pixels as they are, and loses what the camera noted', () => {
  expect(latin1Text(jpegPicture(PHOTO).createImage().data).match(/Berlin|pixels/g)).toEqual(['pixels']);
});

test("a path's points are transformed when they are added, as on a canvas", () => {
  const path = new PathBuilder();
  path.moveTo(1, 1);
  path.scale(10, 10);
  path.lineTo(1, 1);

  expect(path.pathOperators()).toBe('1 1 m 10 10 l');
});

test('a large picture is in the file before the next page begins', async () => {
  const folder = tempFolder();
  const data = createHash('shake128', { outputLength: 4_000_000 }).digest();
  let sizeAfterFirstPage;

  await write(async (addPage) => {
    await addPage(A4, (canvas) =>
      canvas.drawImage(rawPicture({ width: 2000, height: 2000, format: 'grey', data }), 0, 0),
    );
    sizeAfterFirstPage = statSync(`${folder}/document.pdf`).size;
  }, folder);

  expect(sizeAfterFirstPage).toBeGreaterThan(data.length);
});

test('a link can lead to a page that is drawn later', async () => {
  const file = await write(async (addPage) => {
    await addPage(A4, (canvas) => canvas.link({ x: 0, y: 0, width: 9, height: 9 }, { page: 2, offset: 0 }));
    await addPage(A4, () => {});
  });

  const { pages } = await readPdf(file);
  expect(targetPage(pages[0].dicts('Annots')[0])).toBe(pages[1]);
});
