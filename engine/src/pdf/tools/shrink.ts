import type { CallContext } from '../../page/context';
import { parsePdf } from '../file/load';
import { isDict, type Stream } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { savedSizeOf, savePdf } from '../file/save';
import { containersOf } from '../structure/graph';
import { shareRepeatedStreams } from '../structure/repeats';
import { placedImages } from './placed-images';
import { canShrink, ShrinkableImage, type Quality } from './shrinkable-image';
import type { Tool } from './tool';

/** Below this, the small print of a scanned page can no longer be read. */
const LEAST_LEGIBLE: Quality = { dotsPerInch: 96, jpeg: 0.35 };

/** From the best down. Each makes a scan about a quarter smaller than the one before. */
const QUALITIES: Quality[] = [
  { dotsPerInch: 600, jpeg: 0.9 },
  { dotsPerInch: 400, jpeg: 0.85 },
  { dotsPerInch: 300, jpeg: 0.85 },
  { dotsPerInch: 300, jpeg: 0.75 },
  { dotsPerInch: 270, jpeg: 0.7 },
  { dotsPerInch: 240, jpeg: 0.65 },
  { dotsPerInch: 210, jpeg: 0.6 },
  { dotsPerInch: 190, jpeg: 0.55 },
  { dotsPerInch: 170, jpeg: 0.52 },
  { dotsPerInch: 150, jpeg: 0.5 },
  { dotsPerInch: 135, jpeg: 0.47 },
  { dotsPerInch: 120, jpeg: 0.44 },
  { dotsPerInch: 108, jpeg: 0.4 },
  LEAST_LEGIBLE,
];

const MOST_TRIALS = Math.ceil(Math.log2(QUALITIES.length + 1));

export const shrink: Tool<'shrink'> = async ({ file, out, maxBytes }, context) => {
  const original = await context.read(file);
  const pdf = await parsePdf(original, file.password);
  if (original.length > maxBytes) {
    const sizeBytes = await reduce(pdf, maxBytes, context);
    if (sizeBytes < original.length) return { file: await savePdf(context, out, pdf), sizeBytes };
  }
  const path = await context.write(out, 'document.pdf', original);
  const facts = { encrypted: pdf.protection?.needsPassword ?? false, pageCount: pdf.pages.length };
  return { file: { path, extension: 'pdf', ...facts }, sizeBytes: original.length };
};

/** Changes no more than it must, and returns the size that the file will have. */
async function reduce(pdf: Pdf, maxBytes: number, context: CallContext): Promise<number> {
  // Previews of pages, and what drawing programs keep for themselves.
  for (const dict of containersOf(pdf).filter(isDict)) dict.remove('Thumb', 'PieceInfo');
  shareRepeatedStreams(pdf);
  const losslessBytes = await savedSizeOf(pdf);
  if (losslessBytes <= maxBytes) return losslessBytes;

  const images: ShrinkableImage[] = [];
  for (const [image, pixelSize] of placedImages(pdf.pages)) {
    if (canShrink(image)) images.push(await ShrinkableImage.of(image, pixelSize));
  }
  const otherBytes = losslessBytes - images.reduce((sum, image) => sum + image.originalBytes, 0);
  const versions = await bestVersions(images, maxBytes - otherBytes - slackFor(images), context);
  for (const [image, version] of versions) image.use(version);
  return savedSizeOf(pdf);
}

/** A new version's entries, its padding when encrypted, and the table of objects can each grow a little. */
function slackFor(images: ShrinkableImage[]): number {
  return 512 + 64 * images.length;
}

/** Halves the list of qualities until it has the best whose images fit into `budget`, or else the lowest. */
async function bestVersions(
  images: ShrinkableImage[],
  budget: number,
  context: CallContext,
): Promise<Map<ShrinkableImage, Stream>> {
  let best = new Map<ShrinkableImage, Stream>();
  let untried = QUALITIES;
  for (let trial = 0; untried.length > 0; trial++) {
    const middle = Math.floor((untried.length - 1) / 2);
    const quality = untried[middle] ?? LEAST_LEGIBLE;
    const versions = new Map<ShrinkableImage, Stream>();
    let spare = quality === LEAST_LEGIBLE ? Infinity : budget;
    for (const image of images) {
      if (spare < 0) break;
      context.progress(trial * images.length + versions.size, MOST_TRIALS * images.length);
      const version = await image.versionAt(context.assets, quality);
      versions.set(image, version);
      spare -= version.data.length;
    }
    if (spare >= 0) best = versions;
    untried = spare >= 0 ? untried.slice(0, middle) : untried.slice(middle + 1);
  }
  return best;
}
