// A call's context without a browser, for testing engine code directly in Node.
import { builtEngineAssets } from '@folio/dev/node/files';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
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
      read: async (name) =>
        new Uint8Array(Buffer.from(await readBase64(name, 0, sizeOf(name) ?? 0), 'base64')),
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
