import type { CallContext } from '../../page/context';
import { parsePdf } from '../file/load';
import { isDict } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { savedSizeOf, savePdf } from '../file/save';
import { containersOf } from '../structure/graph';
import { shareRepeatedStreams } from '../structure/repeats';
import { bestVersions } from './best-quality';
import { placedImages } from './placed-images';
import { canShrink, ShrinkableImage } from './shrinkable-image';
import type { Tool } from './tool';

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
    if (canShrink(image)) images.push(await ShrinkableImage.of(context.assets, image, pixelSize));
  }
  const otherBytes = losslessBytes - images.reduce((sum, image) => sum + image.originalBytes, 0);
  const budget = maxBytes - otherBytes - slackFor(images);
  const versions = await bestVersions(images, budget, (share) =>
    context.progress(Math.round(100 * share), 100),
  );
  versions.forEach((version, index) => images[index]?.use(version));
  return savedSizeOf(pdf);
}

/** A new version's entries, its padding when encrypted, and the table of objects can each grow a little. */
function slackFor(images: ShrinkableImage[]): number {
  return 512 + 64 * images.length;
}
