import type { FileStore } from '@folio/app/src/services/files';
import type { EngineAssets } from '@folio/app/src/services/web-view';
import { existsSync, readFileSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const BUILT_ENGINE = path.join(__dirname, '../../app/assets/engine');

async function readRange(file: string, offset: number, length: number): Promise<string> {
  const handle = await fs.open(file);
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset);
    return buffer.toString('base64', 0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** The app's storage as a folder on this computer. */
export function nodeFiles(root: string): FileStore {
  const at = (relative: string): string => path.resolve(root, relative);
  return {
    readBase64: (file, offset, length) => readRange(at(file), offset, length),
    writeBase64: (file, base64, { append }) =>
      fs.writeFile(at(file), base64, { encoding: 'base64', flag: append ? 'a' : 'w' }),
    readText: (file) => fs.readFile(at(file), 'utf8'),
    writeText: (file, text) => fs.writeFile(at(file), text),
    sizeOf: (file) => Promise.resolve(statSync(at(file), { throwIfNoEntry: false })?.size),
    list: async (folder) => (existsSync(at(folder)) ? fs.readdir(at(folder)) : []),
    makeFolder: async (folder) => void (await fs.mkdir(at(folder), { recursive: true })),
    move: (from, to) => fs.rename(at(from), at(to)),
    copy: (from, to) => fs.copyFile(at(from), at(to)),
    remove: (file) => fs.rm(at(file), { recursive: true, force: true }),
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    uriOf: (file) => Promise.resolve(pathToFileURL(at(file)).href),
  };
}

/** What `npm run build:engine` wrote. */
export function builtEngineAssets(): EngineAssets {
  const { pageHtml, assets } = JSON.parse(readFileSync(path.join(BUILT_ENGINE, 'manifest.json'), 'utf8')) as {
    pageHtml: string;
    assets: Record<string, { file: string; sizeBytes: number }>;
  };
  return {
    pageHtml,
    sizeOf: (name) => assets[name]?.sizeBytes,
    readBase64: (name, offset, length) =>
      readRange(path.join(BUILT_ENGINE, assets[name]?.file ?? name), offset, length),
  };
}
