// A call's context without a browser, for testing engine code directly in Node.
import { inputFile, outputFolder } from '@folio/contract/engine/files';
import type { Extension } from '@folio/contract/formats';
import { builtEngineAssets } from '@folio/dev/node/files';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { sourceOf, type CallContext } from '../../engine/src/page/context';

const read = async ({ path }: { path: string }) => new Uint8Array(await readFile(path));

const writer =
  (write: typeof appendFile) => async (out: { path: string }, name: string, bytes: Uint8Array) => {
    await write(`${out.path}/${name}`, bytes);
    return `${out.path}/${name}`;
  };

export function nodeContext(changes: Partial<CallContext> = {}): CallContext {
  const { readBase64, sizeOf } = builtEngineAssets();
  return {
    assets: {
      read: async (name) => {
        const gzipped = await readBase64(`${name}.gz`, 0, sizeOf(`${name}.gz`) ?? 0);
        return new Uint8Array(gunzipSync(Buffer.from(gzipped, 'base64')));
      },
    },
    signal: new AbortController().signal,
    open: async (file) => sourceOf(await read(file)),
    read,
    write: writer(writeFile),
    append: writer(appendFile),
    progress: () => {},
    emit: () => {},
    ask: ({ name }) => Promise.reject(new Error(`The test has no answer to ${name}.`)),
    ...changes,
  };
}

/** A file that is on no disk, with a context that reads it and drops whatever is written. */
export function heldInMemory(extension: Extension, content: Uint8Array | string) {
  const bytes = new Uint8Array(Buffer.from(content));
  const drop = async () => 'dropped';
  return {
    file: { ...inputFile('held'), extension },
    out: outputFolder('nowhere'),
    context: nodeContext({
      open: async () => sourceOf(bytes),
      read: async () => bytes.slice(),
      write: drop,
      append: drop,
    }),
  };
}
