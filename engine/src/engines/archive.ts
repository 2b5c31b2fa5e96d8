import type { ArchiveCalls } from '@folio/contract/engine/archive';
import type { InputFile, OutputFolder } from '@folio/contract/engine/files';
import { FolioError, withCode } from '@folio/contract/errors';
import { MAX_INFLATED_BYTES } from '@folio/contract/formats';
import { TextReader, TextWriter, ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import { SourceReader, type FileEntry } from '../ooxml/zip';
import type { CallContext, Handlers } from '../page/context';

const LISTING = 'library.json';

function fileStream(context: CallContext, out: OutputFolder, name: string): WritableStream<Uint8Array> {
  return new WritableStream({ write: async (bytes) => void (await context.append(out, name, bytes)) });
}

function refuse(error: unknown): never {
  throw withCode(error, 'notALibraryArchive');
}

async function openArchive(context: CallContext, archive: InputFile): Promise<(name: string) => FileEntry> {
  const entries = await new ZipReader(new SourceReader(await context.open(archive)))
    .getEntries()
    .catch(refuse);
  const byName = new Map(entries.map((entry) => [entry.filename, entry]));
  return (name) => {
    const entry = byName.get(name);
    if (!entry || entry.directory || entry.uncompressedSize > MAX_INFLATED_BYTES)
      throw new FolioError('notALibraryArchive');
    return entry;
  };
}

export const calls: Handlers<ArchiveCalls> = {
  async pack({ listing, entries, out }, context) {
    // Documents are compressed already.
    const zip = new ZipWriter(fileStream(context, out, 'library.zip'), { level: 0 });
    await zip.add(LISTING, new TextReader(listing));
    for (const [index, { name, file }] of entries.entries()) {
      context.progress(index, entries.length);
      await zip.add(name, new SourceReader(await context.open(file)));
    }
    await zip.close();
    return `${out.path}/library.zip`;
  },

  async readListing({ archive }, context) {
    const entryNamed = await openArchive(context, archive);
    return entryNamed(LISTING).getData(new TextWriter(), { checkSignature: true }).catch(refuse);
  },

  async unpack({ archive, names, out }, context) {
    const entryNamed = await openArchive(context, archive);
    for (const [index, name] of names.entries()) {
      context.progress(index, names.length);
      await entryNamed(name)
        .getData(fileStream(context, out, `entry-${index}`), { checkSignature: true })
        .catch(refuse);
    }
    return names.map((_, index) => `${out.path}/entry-${index}`);
  },
};
