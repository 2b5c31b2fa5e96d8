import type { Assets, Bytes } from '../page/context';
import { faceAssetName, type Face } from './catalogue';

const files = new Map<string, Promise<Bytes>>();
const installed = new Map<string, Promise<void>>();

/** A bundled face's TrueType file. Callers share the bytes, so they must not change or transfer them. */
export function fontBytes(assets: Assets, face: Face): Promise<Bytes> {
  const name = faceAssetName(face);
  const bytes = files.get(name) ?? assets.read(name);
  files.set(name, bytes);
  return bytes;
}

/** Makes a bundled face usable in the page's CSS and canvases, under its family's name. */
export function installFont(assets: Assets, face: Face): Promise<void> {
  const name = faceAssetName(face);
  const done = installed.get(name) ?? addToPage(assets, face);
  installed.set(name, done);
  return done;
}

async function addToPage(assets: Assets, face: Face): Promise<void> {
  const descriptors = { weight: face.bold ? '700' : '400', style: face.italic ? 'italic' : 'normal' };
  document.fonts.add(await new FontFace(face.family, await fontBytes(assets, face), descriptors).load());
}
