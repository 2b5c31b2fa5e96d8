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

/** From here on, the usual compression would take a phone seconds. The quick one makes a sheet a fifth larger. */
const LONG_TEXT_LENGTH = 4_000_000;
const QUICK_COMPRESSION_LEVEL = 2;
const PIECE_BYTES = 256 * 1024;

export type { FileEntry };

/** Bytes or text. A very long text can come in stretches, since joining them would take as much memory again. */
export type NewContent = Uint8Array | string | string[];

/** What an entry of a new zip holds. An entry of another zip is copied raw. */
export type EntryContent = NewContent | FileEntry;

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
  // Some programs give an entry other flags in its header than in the directory. Its checksum still guards it.
  const reader = new ZipReader(new SourceReader(source), { checkLocalDirectory: false });
  const entries = await asCorruptOnFailure(reader.getEntries());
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
    if (typeof content === 'string') await addText(zip, name, [content]);
    else if (Array.isArray(content)) await addText(zip, name, content);
    else if ('filename' in content) await copyRaw(zip, name, content);
    else await zip.add(name, new Uint8ArrayReader(content));
  }
  return zip.close();
}

function addText(zip: ZipWriter<Bytes>, name: string, stretches: string[]): Promise<unknown> {
  if (stretches.reduce((sum, { length }) => sum + length, 0) < LONG_TEXT_LENGTH)
    return zip.add(name, new Uint8ArrayReader(new TextEncoder().encode(stretches.join(''))));
  // Not knowing a stream's size, zip.js would write Zip64, which older readers refuse.
  return zip.add(name, encodedInPieces(stretches), { level: QUICK_COMPRESSION_LEVEL, zip64: false });
}

/** Encoding a long text in one go holds several copies of it. */
function encodedInPieces(stretches: string[]): ReadableStream<Uint8Array> {
  const left = [...stretches];
  return new ReadableStream({
    pull(controller): void {
      const text = left.shift() ?? '';
      const piece = new Uint8Array(PIECE_BYTES);
      // Where the slice cuts a character in two, the piece has no room left for its first half.
      const { read, written } = new TextEncoder().encodeInto(text.slice(0, PIECE_BYTES), piece);
      controller.enqueue(piece.subarray(0, written));
      if (read < text.length) left.unshift(text.slice(read));
      if (left.length === 0) controller.close();
    },
  });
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
