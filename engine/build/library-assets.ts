import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { BUNDLED_FACES, faceAssetName, type Face } from '../src/fonts/catalogue';
import type { Asset } from './asset';
import { bergamotAssets } from './bergamot';

const PACKAGES = path.join(__dirname, '../../node_modules');

/** The fonts, wasm and data files that our libraries would otherwise fetch. */
export async function libraryAssets(): Promise<Asset[]> {
  const groups = await Promise.all([
    Promise.all(BUNDLED_FACES.map((face) => asset(faceAssetName(face), fontFile(face)))),
    folder('pdfjs', 'pdfjs-dist/legacy/build', /^pdf\.worker\.min\.mjs$/),
    folder('pdfjs', 'pdfjs-dist/cmaps', /\.bcmap$/),
    folder('pdfjs', 'pdfjs-dist/wasm', /^(jbig2|openjpeg|qcms_bg)\.wasm$/),
    // The Liberation fonts beside these are GPL, so Arimo is served in their place.
    folder('pdfjs', 'pdfjs-dist/standard_fonts', /^Foxit/),
    folder('ooxml', '@silurus/ooxml/dist', /\.wasm$|^mathjax-stix2\.js$/),
    bergamotAssets(),
  ]);
  return groups.flat();
}

async function asset(name: string, file: string): Promise<Asset> {
  return { name, bytes: await readFile(path.join(PACKAGES, file)) };
}

async function folder(prefix: string, source: string, wanted: RegExp): Promise<Asset[]> {
  const names = (await readdir(path.join(PACKAGES, source))).filter((name) => wanted.test(name));
  return Promise.all(names.map((name) => asset(`${prefix}/${name}`, `${source}/${name}`)));
}

function fontFile({ family, bold, italic }: Face): string {
  const style = (bold ? '700Bold' : '400Regular') + (italic ? '_Italic' : '');
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  return `@expo-google-fonts/${packageName}/${style}/${family.replaceAll(' ', '')}_${style}.ttf`;
}
