// What Word pages and slides share in how they use the layout library.
import { MAX_INFLATED_BYTES } from '@folio/contract/formats';
import type { FontFaceDeclaration, fontResolver, LoadOptions, MathRenderer } from '@silurus/ooxml/docx';
import { BUNDLED_FACES, substituteFor, type Face } from '../fonts/catalogue';
import { descriptorsOf, fontBytes } from '../fonts/load';
import { CONTENT_TYPES_PART, type OfficePackage } from '../ooxml/package';
import type { Assets, ByteSource, CallContext } from '../page/context';
import { scriptUrl } from '../page/modules';
import { loadingOnce } from '../remembering';
import { createCanvas, cutOut, discardCanvas, scaleThatFits } from './canvas';
import type { Region, Size, TextRun } from './source';

type FontResolver = Parameters<typeof fontResolver>[0];
type Renderers = Pick<LoadOptions, 'math' | 'threeD' | 'chartEx' | 'tiff'>;

export interface LayoutInput {
  zip: ArrayBuffer;
  options: Renderers & Pick<LoadOptions, 'wasmUrl' | 'resourceLimits'> & { signal?: AbortSignal };
}

/** Fonts whose characters the phone's own fonts draw better than a Latin substitute would. */
const LEFT_TO_THE_SYSTEM = /wingdings|webdings|symbol|emoji|math|^noto (?!sans$)/i;

const parserOnce = loadingOnce<string>();
const mathJaxOnce = loadingOnce<MathRenderer>();

function parserUrl(assets: Assets, format: 'docx' | 'pptx' | 'xlsx'): Promise<string> {
  return parserOnce(format, async () => {
    const wasm = await assets.read(`ooxml/${format}_parser_bg.wasm`);
    return URL.createObjectURL(new Blob([wasm], { type: 'application/wasm' }));
  });
}

/** The library would fetch its copy of MathJax from the network, unless that has already run on the page. */
function equationRenderer(assets: Assets): MathRenderer {
  const script = 'ooxml/mathjax-stix2.js';
  const started = (): Promise<MathRenderer> =>
    mathJaxOnce(script, async () => {
      await import(scriptUrl(await assets.read(script)));
      return (await import('@silurus/ooxml/math')).math;
    });
  return {
    loadMathJax: async () => (await started()).loadMathJax(),
    mathMLToSvg: async (mathml) => (await started()).mathMLToSvg(mathml),
  };
}

/** The library's optional renderers are large, so each is loaded only for a file that may need it. */
async function renderersFor(office: OfficePackage): Promise<Renderers> {
  const types = await office.readText(CONTENT_TYPES_PART);
  return {
    threeD: types.includes('chart+xml') ? (await import('@silurus/ooxml/three-d')).threeD : undefined,
    chartEx: types.includes('chartex+xml') ? (await import('@silurus/ooxml/chart-ex')).chartEx : undefined,
    tiff: types.includes('image/tif') ? (await import('@silurus/ooxml/tiff')).tiff : undefined,
  };
}

export async function layoutInput(
  { assets, signal }: CallContext,
  source: ByteSource,
  office: OfficePackage,
  format: 'docx' | 'pptx',
): Promise<LayoutInput> {
  const [zip, renderers, wasmUrl] = await Promise.all([
    source.read(0, source.sizeBytes),
    renderersFor(office),
    parserUrl(assets, format),
  ]);
  const resourceLimits = { maxTotalInflatedBytes: MAX_INFLATED_BYTES };
  return {
    zip: zip.buffer,
    options: { ...renderers, math: equationRenderer(assets), wasmUrl, resourceLimits, signal },
  };
}

/** What the library needs to draw a workbook's charts. */
export async function chartOptions(assets: Assets, office: OfficePackage): Promise<LayoutInput['options']> {
  return { ...(await renderersFor(office)), wasmUrl: await parserUrl(assets, 'xlsx') };
}

/**
 * Answers the library's wish for a font with the bundled family that has its metrics or its kind.
 * Of the bold and italic faces it gives only those `inUse`, because each is slow to load.
 */
export function bundledFonts(assets: Assets, inUse = BUNDLED_FACES): FontResolver {
  const faces = BUNDLED_FACES.filter((face) => inUse.includes(face) || !(face.bold || face.italic));
  const declare = async (family: string, face: Face): Promise<FontFaceDeclaration> => ({
    family,
    data: (await fontBytes(assets, face)).slice().buffer,
    ...descriptorsOf(face),
  });
  return ({ authoredFamilies }) =>
    Promise.all(
      authoredFamilies
        .filter((family) => !LEFT_TO_THE_SYSTEM.test(family))
        .flatMap((family) =>
          faces.filter((face) => face.family === substituteFor(family)).map((face) => declare(family, face)),
        ),
    );
}

/** The library draws only whole pages, so a region is cut out of one. */
export async function drawRegion(
  page: Size,
  region: Region,
  drawWhole: (canvas: HTMLCanvasElement, options: { width: number; dpr: number }) => Promise<void>,
): Promise<HTMLCanvasElement> {
  const whole = createCanvas(1, 1);
  try {
    await drawWhole(whole, { width: Math.round(page.width * scaleThatFits(page, region.scale)), dpr: 1 });
    return cutOut(whole, page, region);
  } finally {
    discardCanvas(whole);
  }
}

/** The library's runs don't say where lines end, so that is read from where the next one stands. */
export function withLineEnds(runs: Omit<TextRun, 'endsLine'>[]): TextRun[] {
  return runs.map((run, index) => {
    const next = runs[index + 1];
    return { ...run, endsLine: !next || Math.abs(next.y - run.y) > Math.max(run.height, next.height) / 2 };
  });
}
