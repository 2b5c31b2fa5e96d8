import { loadingOnce } from '../remembering';
import { MODULE_FILE, MODULE_ORIGIN, type ModulePlaces } from './module-file';
import { gunzip } from './streams';
import { ChunkReader, type Request } from './transfer';

/** The build fills this in. */
declare const MODULE_PLACES: ModulePlaces;

const STATIC_IMPORT = new RegExp(`"${MODULE_ORIGIN}([^"]+)"`, 'g');

export type ImportModule = (name: string) => Promise<unknown>;

export function scriptUrl(...parts: BlobPart[]): string {
  return URL.createObjectURL(new Blob(parts, { type: 'text/javascript' }));
}

/** Makes the engines' modules loadable on this thread. Each is fetched on first use and runs once. */
export function installModuleLoader(request: Request): ImportModule {
  const sizeBytes = Object.values(MODULE_PLACES).reduce((sum, [, length]) => sum + length, 0);
  const file = new ChunkReader(request, { asset: MODULE_FILE }, sizeBytes);
  const linkOnce = loadingOnce<string>();
  const urlOf = (name: string): Promise<string> => linkOnce(name, () => link(name));

  /** The page may load only blobs, so each address that a module imports is replaced with a blob's. */
  async function link(name: string): Promise<string> {
    const place = MODULE_PLACES[name];
    if (!place) throw new Error(`There is no module ${name}.`);
    const [offset, length, importsLength] = place;
    const code = await gunzip(await file.read(offset, length));
    const imports = new TextDecoder().decode(code.subarray(0, importsLength));
    const imported = Array.from(imports.matchAll(STATIC_IMPORT), ([, other = '']) => other);
    const linked = new Map(
      await Promise.all(imported.map(async (other) => [other, await urlOf(other)] as const)),
    );
    return scriptUrl(
      imports.replace(STATIC_IMPORT, (_, other: string) => JSON.stringify(linked.get(other))),
      code.subarray(importsLength),
      `\n//# sourceURL=${name}`,
    );
  }

  const folioImport: ImportModule = async (name) => (await import(await urlOf(name))) as unknown;
  Object.assign(globalThis, { folioImport });
  return folioImport;
}
