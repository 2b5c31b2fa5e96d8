import { bestVersions } from './best-quality';

/** An image that takes `density` bytes for each dot per inch. */
const image = ({ density = 1, originalBytes = 10_000 } = {}) => ({
  originalBytes,
  versionAt: jest.fn(async ({ dotsPerInch }) => ({ dotsPerInch, data: { length: density * dotsPerInch } })),
});

const several = (count, options?) => Array.from({ length: count }, () => image(options));

async function dotsPerInchFor(images, budget) {
  const [first] = await bestVersions(images, budget, () => {});
  return first.dotsPerInch;
}

test('it takes the best quality that fits', async () => {
  expect(await dotsPerInchFor(several(10), 10 * 200)).toBe(190);
});

test('of many like images, all but a few are encoded once', async () => {
  const images = several(19);

  await dotsPerInchFor(images, 19 * 190);

  expect(images.filter(({ versionAt }) => versionAt.mock.calls.length > 1)).toHaveLength(3);
});

test('a sample that promises too much is corrected', async () => {
  const images = [image({ originalBytes: 1e9 }), ...several(3, { density: 3 })];

  expect(await dotsPerInchFor(images, 10 * 200)).toBe(190);
});

test('a sample that promises too little is corrected', async () => {
  const images = [1, 8, 1, 1, 8, 1, 1, 8, 1].map((density) => image({ density }));

  expect(await dotsPerInchFor(images, 30 * 200)).toBe(190);
});

test('where no quality fits, it takes the lowest', async () => {
  expect(await dotsPerInchFor(several(5), 1)).toBe(96);
});

test('a file without images has no versions', async () => {
  expect(await bestVersions([], -1, () => {})).toEqual([]);
});
