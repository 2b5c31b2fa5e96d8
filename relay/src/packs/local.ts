import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { PackFileRole } from '@folio/contract/relay/packs';
import type { FileSource, PackSource } from './folder';

/** As in "model.ende.intgemm.alphas.bin", which translates English into German. */
const MODEL_NAME = /^model\.([a-z]{2,3}(?=en\.)|en)([a-z]{2,3})\..*bin(\.gz)?$/;

const PREFIXES: [PackFileRole, string][] = [
  ['model', 'model.'],
  ['shortlist', 'lex.'],
  ['vocab', 'vocab.'],
  ['sourceVocab', 'srcvocab.'],
  ['targetVocab', 'trgvocab.'],
];

/** The packs in a folder and below it. Each has a folder of its own, with Mozilla's file names, gzipped or not. */
export async function packsInFolder(root: string): Promise<PackSource[]> {
  const paths = (await readdir(root, { recursive: true })).map((name) => path.join(root, name));
  const packs = paths.flatMap((file) => {
    const [, source, target] = MODEL_NAME.exec(path.basename(file)) ?? [];
    if (!source || !target) return [];
    const siblings = paths.filter((other) => path.dirname(other) === path.dirname(file));
    return { source, target, files: filesOfPack([file, ...siblings]) };
  });
  if (packs.length === 0) throw new Error(`${root} holds no file named like model.ende.intgemm.alphas.bin`);
  return packs;
}

function filesOfPack(paths: string[]): FileSource[] {
  const files = PREFIXES.flatMap(([role, prefix]) => {
    const name = paths.find((file) => path.basename(file).startsWith(prefix));
    return name ? { role, name, readGzipped: () => readGzipped(name) } : [];
  });
  const has = (role: PackFileRole): boolean => files.some((file) => file.role === role);
  const hasVocabulary = has('vocab') || (has('sourceVocab') && has('targetVocab'));
  if (!has('shortlist') || !hasVocabulary)
    throw new Error(`${paths[0]} needs its lex and vocab files beside it`);
  return files;
}

async function readGzipped(file: string): Promise<Buffer> {
  const bytes = await readFile(file);
  return file.endsWith('.gz') ? bytes : promisify(gzip)(bytes);
}
