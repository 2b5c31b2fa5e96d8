// Builds the engine into the app's assets: the files, a manifest with the page, and a module for Metro.
import { createHash } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MODULE_FILE } from '../src/page/module-file';
import { gzip, type Asset } from './asset';
import { bundleEngines, bundleScript } from './bundles';
import { libraryAssets } from './library-assets';
import { licencesAsset } from './licences';
import { pageHtml } from './page-html';

const OUTPUT = path.join(__dirname, '../../app/assets/engine');

/** Android keeps only lower-case letters, digits and underscores of an asset's name. */
function fileNameOf({ name, bytes }: Asset): string {
  const hash = createHash('sha1').update(bytes).digest('hex').slice(0, 8);
  return `${name.toLowerCase().replace(/[^a-z0-9]+/g, '_')}_${hash}.bin`;
}

function metroModule(files: { name: string; file: string }[]): string {
  const rows = files.map(({ name, file }) => `  ${JSON.stringify(name)}: () => require('./${file}'),\n`);
  return `export const assetModules: Record<string, () => number> = {\n${rows.join('')}};\n`;
}

/** An engine that is running, or another build, never sees half a file. */
async function replaceFile(name: string, content: string | Uint8Array): Promise<void> {
  const unfinished = path.join(OUTPUT, `${name}.${process.pid}.part`);
  await writeFile(unfinished, content);
  await rename(unfinished, path.join(OUTPUT, name));
}

async function buildEngine(): Promise<void> {
  const [modules, libraries] = await Promise.all([bundleEngines(), libraryAssets()]);
  const constants = { MODULE_PLACES: JSON.stringify(modules.places) };
  const [page, worker, encoder] = await Promise.all([
    bundleScript('page/main.ts', constants),
    bundleScript('page/worker-main.ts', constants),
    bundleScript('pages/encoder-main.ts'),
  ]);
  const readByPage = [
    { name: 'worker-main.js', bytes: Buffer.from(worker) },
    { name: 'encoder-main.js', bytes: Buffer.from(encoder) },
    ...libraries,
  ];
  const files = [
    ...readByPage.map(({ name, bytes }) => ({ name: `${name}.gz`, bytes })),
    { name: MODULE_FILE, bytes: modules.bytes },
    licencesAsset(),
  ].map((asset) => ({ ...asset, file: fileNameOf(asset) }));

  await mkdir(OUTPUT, { recursive: true });
  const leftOver = new Set((await readdir(OUTPUT)).filter((file) => file.endsWith('.bin')));
  const listed = files.map(async ({ name, file, bytes }) => {
    const isAlreadyThere = leftOver.delete(file);
    if (!isAlreadyThere) await replaceFile(file, name.endsWith('.gz') ? await gzip(bytes) : bytes);
    return [name, { file, sizeBytes: (await stat(path.join(OUTPUT, file))).size }] as const;
  });
  const assets = Object.fromEntries(await Promise.all(listed));
  await replaceFile('manifest.json', JSON.stringify({ pageHtml: pageHtml(page), assets }));
  await replaceFile('modules.ts', metroModule(files));
  for (const file of leftOver) await rm(path.join(OUTPUT, file), { force: true });
}

void buildEngine();
