import { photoJpeg } from '@folio/dev/node/photos';
import { a4Page } from '@folio/dev/samples/photos/sheets';
import { statSync, writeFileSync } from 'node:fs';
import { FULL_PAGE, FULL_TEXT } from '../fixtures/scenes';
import { tempFolder } from '../temp-folder';
import { corpus, engine } from './corpus';
import { popplerText, run, shareOfWords } from './readers';

const POINTS_PER_MM = 72 / 25.4;

async function scanned(photos: string[], ocr: boolean) {
  const reply = await engine({ do: 'scan', files: photos, ocr });
  if (!reply.ok) throw new Error(reply.message);
  return reply.files![0];
}

function leasePhoto() {
  const photo = `${tempFolder()}/lease.jpg`;
  writeFileSync(photo, photoJpeg({ sheet: FULL_PAGE, width: 3000, height: 4000, shadow: 'hard' }));
  return { photo, text: FULL_TEXT.join(' ') };
}

/** The first page of the corpus that has the most words, printed by Poppler and photographed by ImageMagick. */
function densestPhoto() {
  const [{ path, text }] = corpus('pdf')
    .map(({ path }) => ({ path, text: run('pdftotext', '-raw', '-l', '1', path, '-').stdout }))
    .sort((a, b) => b.text.split(/[a-z]{4,}/).length - a.text.split(/[a-z]{4,}/).length);
  const page = `${tempFolder()}/page`;
  run('pdftoppm', '-r', '280', '-gray', '-singlefile', path, page);
  const camera =
    '+level 15%,82% -bordercolor gray30 -border 200 -background gray30 -rotate 2 -blur 0x0.9 -seed 1 -attenuate 0.2 +noise Gaussian';
  run('convert', `${page}.pgm`, ...camera.split(' '), `${page}.jpg`);
  return { photo: `${page}.jpg`, text };
}

describe.each([
  { what: 'a German lease under a shadow', take: leasePhoto },
  { what: 'the densest first page of the corpus', take: densestPhoto },
])('a photo of $what', ({ what, take }) => {
  let sizeBytes: number;
  let share: number;

  beforeAll(async () => {
    const { photo, text } = take();
    const pdf = await scanned([photo], true);
    sizeBytes = statSync(pdf).size;
    share = shareOfWords(text, run('pdftotext', '-raw', pdf, '-').stdout);
    console.log(
      `${what}: ${sizeBytes} bytes, ${(100 * share).toFixed(1)}% of ${text.split(/\s+/).length} words`,
    );
  });

  test('takes at most 200 kB', () => {
    expect(sizeBytes).toBeLessThanOrEqual(200_000);
  });

  test('gives Poppler at least 95% of its words', () => {
    expect(share).toBeGreaterThanOrEqual(0.95);
  });
});

test('an invisible word’s box is within a millimetre of the printed word on every side', async () => {
  const photo = `${tempFolder()}/lease.jpg`;
  writeFileSync(
    photo,
    photoJpeg({ sheet: a4Page({ heading: 'Kündigung', paragraphs: [] }), tiltDegrees: 20 }),
  );

  const pdf = await scanned([photo], true);

  run('pdftoppm', '-r', '72', '-gray', '-singlefile', pdf, pdf);
  const ink = run('convert', `${pdf}.pgm`, '-threshold', '50%', '-format', '%@', 'info:').stdout;
  const [width, height, x, y] = ink.split(/[x+]/).map(Number);
  const word = /<word (.*)>Kündigung</.exec(run('pdftotext', '-bbox', pdf, '-').stdout)![1];
  const gaps = word
    .match(/[\d.]+/g)!
    .map((side, index) => Math.abs(Number(side) - [x, y, x + width, y + height][index]));
  expect(Math.max(...gaps) / POINTS_PER_MM).toBeLessThan(1);
});

test('all real photos make one sound PDF', async () => {
  const photos = corpus('photos').map(({ path }) => path);

  const pdf = await scanned(photos, false);

  expect(run('qpdf', '--check', pdf).status).toBe(0);
  expect(popplerText(pdf)).toBe('\f'.repeat(photos.length));
});
