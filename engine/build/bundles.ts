import { PAGE_URL } from '@folio/contract/engine/protocol';
import { build, type BuildOptions, type OutputFile } from 'esbuild';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MODULE_ORIGIN, type ModulePlaces } from '../src/page/module-file';
import { gzip, type Asset } from './asset';

const SOURCE = path.join(__dirname, '../src');

const DYNAMIC_IMPORT = new RegExp(String.raw`\bimport\("${MODULE_ORIGIN}([^"]+)"\)`, 'g');

const COMMON = {
  absWorkingDir: SOURCE,
  outdir: SOURCE,
  bundle: true,
  minify: true,
  write: false,
  legalComments: 'none',
  logLevel: 'error',
} satisfies BuildOptions;

/** A script that even an old WebView can parse, so that it can say that it is too old. */
export async function bundleScript(entry: string, define: BuildOptions['define'] = {}): Promise<string> {
  const { outputFiles } = await build({
    ...COMMON,
    entryPoints: [entry],
    format: 'iife',
    target: 'es2017',
    supported: { 'dynamic-import': true },
    define,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** One module for each file in `engines/`. Code that they share, or import on demand, goes into chunks. */
export async function bundleEngines(): Promise<{ bytes: Uint8Array; places: ModulePlaces }> {
  const engines = (await readdir(path.join(SOURCE, 'engines'))).filter((name) => !name.includes('.test.'));
  const { outputFiles } = await build({
    ...COMMON,
    entryPoints: engines.map((name) => `engines/${name}`),
    entryNames: 'engines/[name]',
    chunkNames: 'chunks/[name]-[hash]',
    publicPath: MODULE_ORIGIN,
    splitting: true,
    format: 'esm',
    target: ['chrome125', 'safari18'],
    define: { 'import.meta.url': JSON.stringify(PAGE_URL) },
    loader: { '.css': 'text' },
  });
  const modules = await Promise.all(outputFiles.map(packModule));
  const places: ModulePlaces = {};
  let offset = 0;
  for (const { name, bytes, importsLength } of modules) {
    places[name] = [offset, bytes.length, importsLength];
    offset += bytes.length;
  }
  return { bytes: Buffer.concat(modules.map(({ bytes }) => bytes)), places };
}

/** Leaves only the static imports, which esbuild puts first, for `page/modules.ts` to link. */
async function packModule(file: OutputFile): Promise<Asset & { importsLength: number }> {
  const code = Buffer.from(file.text.replace(DYNAMIC_IMPORT, 'folioImport("$1")'));
  const lastAddress = code.lastIndexOf(MODULE_ORIGIN);
  return {
    name: path.relative(SOURCE, file.path).replaceAll(path.sep, '/'),
    bytes: await gzip(code),
    importsLength: lastAddress < 0 ? 0 : code.indexOf('"', lastAddress) + 1,
  };
}
