import { PAGE_URL } from '@folio/contract/engine/protocol';
import { build, type BuildOptions } from 'esbuild';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { ModulePlaces } from '../src/page/module-file';

const SOURCE = path.join(__dirname, '../src');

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
    publicPath: 'folio:/',
    splitting: true,
    format: 'esm',
    target: ['chrome125', 'safari18'],
    define: { 'import.meta.url': JSON.stringify(PAGE_URL) },
    loader: { '.css': 'text' },
  });
  const places: ModulePlaces = {};
  let offset = 0;
  for (const file of outputFiles) {
    const { length } = file.contents;
    places[path.relative(SOURCE, file.path).replaceAll(path.sep, '/')] = [offset, length];
    offset += length;
  }
  return { bytes: Buffer.concat(outputFiles.map((file) => file.contents)), places };
}
