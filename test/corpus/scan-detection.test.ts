import { photoJpeg } from '@folio/dev/node/photos';
import { trueCorners } from '@folio/dev/samples/photos/photo';
import { readFileSync, writeFileSync } from 'node:fs';
import { frameOf, overlap } from '../fixtures/overlap';
import { KINDS_WITH_EDGES, scene, type SceneKind } from '../fixtures/scenes';
import { tempFolder } from '../temp-folder';
import { corpus, CORPUS_DIR, engine, type CorpusFile } from './corpus';
import { run } from './readers';

type Size = { width: number; height: number };

const CORNERS: Record<string, number[][]> = JSON.parse(
  readFileSync(`${CORPUS_DIR}/photos/corners.json`, 'utf8'),
);

/** In the order of their names, the first, third and so on were used to develop the detector. */
const PHOTOS = corpus('photos').sort((a, b) => (a.name < b.name ? -1 : 1));
const HELD_OUT = PHOTOS.filter((_, index) => index % 2 === 1);

/** Seeds below 10 were used to develop the detector. */
const FRESH_SEEDS = Array.from({ length: 10 }, (_, index) => 100 + index);

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

async function inTurn<Item, Result>(items: Item[], work: (item: Item) => Promise<Result>) {
  const results: Result[] = [];
  for (const item of items) results.push(await work(item));
  return results;
}

async function cornersIn(photo: string) {
  const reply = await engine({ do: 'detectPage', files: [photo] });
  if (!reply.ok) throw new Error(reply.message);
  return reply.corners as number[][] | null;
}

/** Where no page is reported, the scanner takes the whole photo. */
const overlapIn = async (photo: string, truth: number[][], size: Size) =>
  overlap((await cornersIn(photo)) ?? frameOf(size), truth, size);

const sizeOf = ({ path }: CorpusFile): Size =>
  JSON.parse(run('identify', '-ping', '-format', '{"width":%w,"height":%h}', path).stdout);

function drawn(kind: SceneKind, seed: number) {
  const path = `${tempFolder()}/photo.jpg`;
  writeFileSync(path, photoJpeg(scene(kind, seed)));
  return path;
}

/** What a photo shows to the right of its page, well clear of any sheets under that. */
function deskOf(photo: CorpusFile) {
  const { width, height } = sizeOf(photo);
  const left = Math.round(Math.max(...CORNERS[photo.name].map(([x]) => x)) + width / 20);
  const path = `${tempFolder()}/desk.jpg`;
  run('convert', photo.path, '-crop', `${width}x${height}+${Math.min(left, width - 1)}+0`, path);
  return path;
}

test.each([
  { half: 'held-out', photos: HELD_OUT },
  { half: 'development', photos: PHOTOS.filter((photo) => !HELD_OUT.includes(photo)) },
])('the mean overlap on the $half photos is at least 0.96', async ({ half, photos }) => {
  const overlaps = await inTurn(photos, (photo) => overlapIn(photo.path, CORNERS[photo.name], sizeOf(photo)));

  console.log(
    `${photos.length} ${half} photos: mean ${mean(overlaps).toFixed(3)}, worst ${Math.min(...overlaps).toFixed(2)}`,
  );
  expect(mean(overlaps)).toBeGreaterThanOrEqual(0.96);
});

test('the mean overlap on drawn photos of the hard kinds is at least 0.96', async () => {
  const means = await inTurn(KINDS_WITH_EDGES, async (kind) =>
    mean(
      await inTurn(FRESH_SEEDS, (seed) =>
        overlapIn(drawn(kind, seed), trueCorners(scene(kind, seed)), scene(kind, seed)),
      ),
    ),
  );

  console.log(KINDS_WITH_EDGES.map((kind, index) => `${means[index].toFixed(3)} ${kind}`).join('\n'));
  expect(mean(means)).toBeGreaterThanOrEqual(0.96);
});

test('a page that covers the frame is never cut', async () => {
  const found = await inTurn(FRESH_SEEDS, (seed) => cornersIn(drawn('a page that covers the frame', seed)));

  expect(found.filter(Boolean)).toEqual([]);
});

test('a page is reported in at most 5% of pictures that have none', async () => {
  const pictures = [
    ...HELD_OUT.map(deskOf),
    ...FRESH_SEEDS.flatMap((seed) => [drawn('no page', seed), drawn('no page', seed + 10)]),
  ];

  const mistaken = (await inTurn(pictures, cornersIn)).filter(Boolean);

  console.log(`A page in ${mistaken.length} of ${pictures.length} pictures without one`);
  expect(mistaken.length / pictures.length).toBeLessThanOrEqual(0.05);
});
