import { fewAtOnce } from '../../few-at-once';

export interface Quality {
  dotsPerInch: number;
  /** From 0 to 1. */
  jpeg: number;
}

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

/** One is decoded while the other is encoded. Each takes 48 MB at 12 megapixels. */
const IMAGES_AT_ONCE = 2;

const SMALLEST_SAMPLE = 3;
const IMAGES_PER_FURTHER_SAMPLE = 20;

/** How far off an estimate may be, as a share of it, even where all images of its sample agree. */
const LEAST_DOUBT = 0.03;

interface Version {
  data: { length: number };
}

interface Image<Made extends Version> {
  originalBytes: number;
  versionAt: (quality: Quality) => Promise<Made>;
}

/** The bytes that all images should take, and the fewest that they might. */
type Estimate = (quality: Quality) => Promise<{ likely: number; least: number }>;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * A version of each image, at the best quality at which all fit into `budget` bytes, or else at the lowest.
 * Making them is slow, so a sample says which quality to try. Each trial corrects the estimates for the next.
 */
export async function bestVersions<Made extends Version>(
  images: Image<Made>[],
  budget: number,
  onProgress: (share: number) => void,
): Promise<Made[]> {
  const sampler = new Sampler(images);
  let best: Made[] = [];
  let untried = QUALITIES;
  const byOriginals = sampler.estimateFrom(images.map((image) => image.originalBytes));
  let next: Quality | undefined = await likeliest(untried, byOriginals, budget);

  for (let trial = 0; next; trial++) {
    const quality: Quality = next;
    const versions = await fewAtOnce(images, IMAGES_AT_ONCE, (image, index) => {
      onProgress(progressOf(trial, index / images.length));
      return sampler.madeAlready(image, quality) ?? image.versionAt(quality);
    });
    const sizes = versions.map(({ data }) => data.length);
    const fits = sum(sizes) <= budget;
    if (fits || quality === LEAST_LEGIBLE) best = versions;

    const place = untried.indexOf(quality);
    untried = fits ? untried.slice(0, place) : untried.slice(place + 1);
    const estimate = sampler.estimateFrom(sizes);
    next = await (best.length > 0 ? likelyImprovement : likeliest)(untried, estimate, budget);
  }
  return best;
}

/** The first trial is mostly the only one. Each takes three quarters of what is left. */
function progressOf(trial: number, shareOfTrial: number): number {
  return 1 - (1 - 0.75 * shareOfTrial) / 4 ** trial;
}

/** Halves the list until it has the best quality that should fit, or else the lowest. */
async function likeliest(
  qualities: Quality[],
  estimate: Estimate,
  budget: number,
): Promise<Quality | undefined> {
  const better = qualities.slice(0, Math.floor(qualities.length / 2));
  const middle = better.at(-1);
  if (!middle) return qualities[0];
  const shouldFit = (await estimate(middle)).likely <= budget;
  return likeliest(shouldFit ? better : qualities.slice(better.length), estimate, budget);
}

/** Goes up from the lowest quality for as long as they should fit. The first gets the benefit of the doubt. */
async function likelyImprovement(
  qualities: Quality[],
  estimate: Estimate,
  budget: number,
): Promise<Quality | undefined> {
  let best: Quality | undefined;
  for (const quality of qualities.toReversed()) {
    const { likely, least } = await estimate(quality);
    if ((best ? likely : least) > budget) break;
    best = quality;
  }
  return best;
}

/** Estimates the size of all images from that of a few, whose versions it keeps. */
class Sampler<Made extends Version> {
  private readonly made = new Map<Image<Made>, Map<Quality, Promise<Made>>>();

  constructor(private readonly images: Image<Made>[]) {}

  madeAlready(image: Image<Made>, quality: Quality): Promise<Made> | undefined {
    return this.made.get(image)?.get(quality);
  }

  /** `sizes` are those that the images are known to have, at any one quality or as they came. */
  estimateFrom(sizes: number[]): Estimate {
    const sample = this.sampleBy(sizes);
    return async (quality) => {
      const factors = await fewAtOnce(
        sample,
        IMAGES_AT_ONCE,
        async ({ image, size }) => (await this.versionAt(image, quality)).data.length / size,
      );
      const mean = sum(factors) / factors.length;
      const standardError = Math.hypot(...factors.map((factor) => factor - mean)) / factors.length;
      return {
        likely: sum(sizes) * mean,
        least: sum(sizes) * (mean * (1 - LEAST_DOUBT) - 2 * standardError),
      };
    };
  }

  /** Each of the sample stands for as many bytes, so a large image can be in it several times. */
  private sampleBy(sizes: number[]): { image: Image<Made>; size: number }[] {
    const spacing = sum(sizes) / (SMALLEST_SAMPLE + Math.floor(sizes.length / IMAGES_PER_FURTHER_SAMPLE));
    const sample = [];
    let untilNext = spacing / 2;
    for (const [index, image] of this.images.entries()) {
      const size = sizes[index] ?? 0;
      for (untilNext -= size; untilNext < 0; untilNext += spacing) sample.push({ image, size });
    }
    return sample;
  }

  private versionAt(image: Image<Made>, quality: Quality): Promise<Made> {
    const versions = this.made.get(image) ?? new Map<Quality, Promise<Made>>();
    const version = versions.get(quality) ?? image.versionAt(quality);
    this.made.set(image, versions.set(quality, version));
    return version;
  }
}
