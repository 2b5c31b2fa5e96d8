import type { CallEngine } from '@folio/app/src/engine/calls';
import type { FileStore } from '@folio/app/src/services/files';
import { WHOLE_PHOTO } from '@folio/contract/engine/detect';

/** Stands in for the engine page. Documents and photos are short texts, and an archive is JSON. */
export function textEngine({ readText, writeText }: FileStore): CallEngine {
  async function write(out, name: string, text: string) {
    await writeText(`${out.path}/${name}`, text);
    return `${out.path}/${name}`;
  }
  const writeDocument = async (out, text: string) => ({
    path: await write(out, 'document', text),
    extension: 'txt',
    encrypted: false,
  });
  const joined = async (files) => (await Promise.all(files.map(({ path }) => readText(path)))).join(' + ');
  const entriesOf = async (archive) => JSON.parse(await readText(archive.path));
  let typed = '';

  const calls = {
    identify: async () => ({ kind: 'document', extension: 'txt', encrypted: false }),
    thumbnail: ({ out }) => write(out, 'thumbnail', 'picture'),

    type: async ({ text }) => void (typed = text),
    writeDraft: ({ out }) => write(out, 'draft', typed),
    saveCopy: ({ out }) => writeDocument(out, typed),

    findPage: async () => ({ width: 856, height: 540, crop: WHOLE_PHOTO }),
    writePdf: async ({ pages, out }) => ({
      ...(await writeDocument(out, await joined(pages.map(({ photo }) => photo)))),
      unreadPages: 0,
    }),
    cutOut: async ({ photo, out }) => write(out, 'side', await readText(photo.path)),
    writeCopy: async ({ sides, out }) =>
      writeDocument(out, await joined(sides.map(({ picture }) => picture))),

    readListing: async ({ archive }) => (await entriesOf(archive)).listing,
    async unpack({ archive, names, out }) {
      const entries = await entriesOf(archive);
      const paths = [];
      for (const name of names) paths.push(await write(out, name, entries[name]));
      return paths;
    },
  };
  return (_engine, method, params) => calls[method](params);
}
