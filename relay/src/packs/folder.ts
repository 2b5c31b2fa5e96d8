import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import {
  packCatalogueSchema,
  type Pack,
  type PackCatalogue,
  type PackFile,
  type PackFileRole,
} from '@folio/contract/relay/packs';
import * as v from 'valibot';

const CATALOGUE = 'catalogue.json';

/** A pack that can be fetched, from Mozilla's registry or from a local folder. */
export interface PackSource {
  source: string;
  target: string;
  files: FileSource[];
}

export interface FileSource {
  role: PackFileRole;
  name: string;
  readGzipped: () => Promise<Buffer>;
  /** The SHA-256 of the unpacked bytes, where the source states one. */
  unpackedHash?: string;
}

export async function readCatalogue(folder: string): Promise<PackCatalogue> {
  const file = path.join(folder, CATALOGUE);
  if (!existsSync(file)) return { packs: [] };
  return v.parse(packCatalogueSchema, JSON.parse(await readFile(file, 'utf8')));
}

/** Lists the pack only when all its files are checked and in place, so a running relay never offers half of one. */
export async function addPack(folder: string, { source, target, files: sources }: PackSource): Promise<Pack> {
  await mkdir(path.join(folder, 'files'), { recursive: true });
  const files = await Promise.all(sources.map((file) => addFile(folder, file)));
  const pack = { source, target, files, sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0) };

  const { packs } = await readCatalogue(folder);
  const others = packs.filter((other) => other.source !== source || other.target !== target);
  await writeWhole(path.join(folder, CATALOGUE), JSON.stringify({ packs: [...others, pack] }, null, 2));
  return pack;
}

async function addFile(
  folder: string,
  { role, name, readGzipped, unpackedHash }: FileSource,
): Promise<PackFile> {
  const bytes = await readGzipped();
  // Unpacking tests gzip's own checksum, which is all there is for a file with no stated hash.
  const unpacked = await promisify(gunzip)(bytes).catch((cause: unknown) => {
    throw new Error(`${name} is damaged`, { cause });
  });
  if (unpackedHash && sha256Of(unpacked) !== unpackedHash)
    throw new Error(`${name} does not have the registry's hash`);

  const sha256 = sha256Of(bytes);
  await writeWhole(path.join(folder, 'files', `${sha256}.gz`), bytes);
  return { role, sha256, sizeBytes: bytes.length, path: `/packs/files/${sha256}.gz` };
}

async function writeWhole(file: string, content: string | Buffer): Promise<void> {
  const unfinished = `${file}.${randomUUID()}.part`;
  await writeFile(unfinished, content);
  await rename(unfinished, file);
}

function sha256Of(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
