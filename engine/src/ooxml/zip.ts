import { FolioError, withCode } from '@folio/contract/errors';
import { MAX_INFLATED_BYTES, MEGABYTE } from '@folio/contract/formats';
import {
  configure,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import type { Bytes, ByteSource } from '../page/context';

configure({ useWebWorkers: false });

export type { FileEntry };

/** What an entry of a new zip holds: text, bytes, or an entry of another zip, which is copied raw. */
export type EntryContent = string | Uint8Array | FileEntry;

export class SourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.sizeBytes;
  }

  override readUint8Array(offset: number, length: number): Promise<Bytes> {
    return this.source.read(offset, length);
  }
}

/** The declared sizes are enough to judge by, because zip.js stops an entry that outgrows its own. */
export async function listEntries(source: ByteSource): Promise<FileEntry[]> {
  const entries = await asCorruptOnFailure(new ZipReader(new SourceReader(source)).getEntries());
  const inflatedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (inflatedBytes > MAX_INFLATED_BYTES) {
    throw new FolioError('inflatesTooFar', `It inflates to ${inflatedBytes} bytes.`, {
      limit: MAX_INFLATED_BYTES / MEGABYTE,
    });
  }
  return entries.filter((entry) => !entry.directory);
}

export function inflate(entry: FileEntry): Promise<Bytes> {
  return asCorruptOnFailure(entry.getData(new Uint8ArrayWriter(), { checkSignature: true }));
}

export async function writeZip(entries: Iterable<[name: string, content: EntryContent]>): Promise<Bytes> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { dataDescriptor: false, extendedTimestamp: false });
  for (const [name, content] of entries) {
    if (typeof content === 'string')
      await zip.add(name, new Uint8ArrayReader(new TextEncoder().encode(content)));
    else if ('filename' in content) await copyRaw(zip, name, content);
    else await zip.add(name, new Uint8ArrayReader(content));
  }
  return zip.close();
}

async function copyRaw(zip: ZipWriter<Bytes>, name: string, entry: FileEntry): Promise<void> {
  const compressed = await asCorruptOnFailure(entry.getData(new Uint8ArrayWriter(), { passThrough: true }));
  const { uncompressedSize, signature, compressionMethod, lastModDate } = entry;
  await zip.add(name, new Uint8ArrayReader(compressed), {
    passThrough: true,
    uncompressedSize,
    signature,
    compressionMethod,
    lastModDate,
  });
}

async function asCorruptOnFailure<T>(reading: Promise<T>): Promise<T> {
  try {
    return await reading;
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  }
}
