import type { FileStore } from '@folio/app/src/services/files';
import { createStore, delMany, get, getMany, promisifyRequest, set, setMany } from 'idb-keyval';
import { blobToBase64 } from '../stand-ins/blobs';

/** Files as blobs in IndexedDB, by their paths. A folder is whatever its path begins. */
export function browserFiles(): FileStore {
  const store = createStore('folio', 'files');

  const pathsUnder = (folder: string): Promise<string[]> =>
    store('readonly', (files) =>
      promisifyRequest(
        files.getAllKeys(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`)) as IDBRequest<string[]>,
      ),
    );

  const blobAt = (path: string): Promise<Blob | undefined> => get<Blob>(path, store);
  const pathsOf = async (path: string): Promise<string[]> =>
    (await blobAt(path)) ? [path] : pathsUnder(path);

  async function read(path: string): Promise<Blob> {
    const blob = await blobAt(path);
    if (!blob) throw new Error(`There is no file ${path}.`);
    return blob;
  }

  async function copy(from: string, to: string): Promise<void> {
    const paths = await pathsOf(from);
    const blobs = await getMany<Blob>(paths, store);
    await setMany(
      paths.map((path, index) => [to + path.slice(from.length), blobs[index]]),
      store,
    );
  }

  const remove = async (path: string): Promise<void> => delMany(await pathsOf(path), store);

  return {
    readBase64: async (path, offset, length) =>
      blobToBase64((await read(path)).slice(offset, offset + length)),
    writeBase64: async (path, base64, { append }) => {
      const added = await (await fetch(`data:;base64,${base64}`)).blob();
      await set(path, new Blob([(append && (await blobAt(path))) || '', added]), store);
    },
    readText: async (path) => (await read(path)).text(),
    writeText: (path, text) => set(path, new Blob([text]), store),
    sizeOf: async (path) => (await blobAt(path))?.size,
    list: async (folder) => [
      ...new Set((await pathsUnder(folder)).map((path) => path.slice(folder.length + 1).split('/')[0] ?? '')),
    ],
    makeFolder: () => Promise.resolve(),
    move: (from, to) => copy(from, to).then(() => remove(from)),
    copy,
    remove,
    freeBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    uriOf: async (path) => URL.createObjectURL(await read(path)),
  };
}
