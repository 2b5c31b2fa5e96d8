import type { Assets, Bytes } from '../page/context';
import { loadingOnce } from '../remembering';
import { faceAssetName, type Face } from './catalogue';

const readOnce = loadingOnce<Bytes>();
const installOnce = loadingOnce<void>();

/** A bundled face's TrueType file. Callers share the bytes, so they must not change or transfer them. */
export function fontBytes(assets: Assets, face: Face): Promise<Bytes> {
  const name = faceAssetName(face);
  return readOnce(name, () => assets.read(name));
}

/** Makes a bundled face usable in the page's CSS and canvases, under its family's name. */
export function installFont(assets: Assets, face: Face): Promise<void> {
  return installOnce(faceAssetName(face), () => addToPage(assets, face));
}

export function descriptorsOf({ bold, italic }: Face): { weight: string; style: string } {
  return { weight: bold ? '700' : '400', style: italic ? 'italic' : 'normal' };
}

async function addToPage(assets: Assets, face: Face): Promise<void> {
  const bytes = await fontBytes(assets, face);
  document.fonts.add(await new FontFace(face.family, bytes, descriptorsOf(face)).load());
}
