import { MODULE_FILE, type ModulePlaces } from './module-file';
import { ChunkReader, type Request } from './transfer';

/** The build fills this in. */
declare const MODULE_PLACES: ModulePlaces;

// The build gives our modules addresses like "folio:/chunks/pdf-X7.js". The page may load only blobs,
// so each address is replaced with the blob of the asset that it names.
const STATIC_IMPORT = /"folio:\/([^"]+)"/g;
const DYNAMIC_IMPORT = /\bimport\("folio:\/([^"]+)"\)/g;

export type ImportModule = (name: string) => Promise<unknown>;

export function scriptUrl(source: BlobPart): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

/** Makes the engines' modules loadable on this thread. Each is fetched on first use and runs once. */
export function installModuleLoader(request: Request): ImportModule {
  const sizeBytes = Object.values(MODULE_PLACES).reduce((sum, [, length]) => sum + length, 0);
  const file = new ChunkReader(request, { asset: MODULE_FILE }, sizeBytes);
  const urls = new Map<string, Promise<string>>();

  function urlOf(name: string): Promise<string> {
    const url = urls.get(name) ?? link(name);
    urls.set(name, url);
    return url;
  }

  async function link(name: string): Promise<string> {
    const place = MODULE_PLACES[name];
    if (!place) throw new Error(`There is no module ${name}.`);
    const source = new TextDecoder()
      .decode(await file.read(...place))
      .replace(DYNAMIC_IMPORT, 'folioImport("$1")');
    const imported = Array.from(source.matchAll(STATIC_IMPORT), ([, other = '']) => other);
    const linked = new Map(
      await Promise.all(imported.map(async (other) => [other, await urlOf(other)] as const)),
    );
    const code = source.replace(STATIC_IMPORT, (_, other: string) => JSON.stringify(linked.get(other)));
    return scriptUrl(`${code}\n//# sourceURL=${name}`);
  }

  const folioImport: ImportModule = async (name) => (await import(await urlOf(name))) as unknown;
  Object.assign(globalThis, { folioImport });
  return folioImport;
}
