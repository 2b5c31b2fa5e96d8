import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Bytes, ByteSource } from '../page/context';

const KIB = 1024;
const LARGE_FILE_BYTES = 8 * KIB * KIB;
const READ_AHEAD_BYTES = 128 * KIB;

/** Before it shows any page, pdf.js reads a chunk at the dictionary of each. In a large file those lie far apart. */
export function rangeChunkSizeFor({ sizeBytes }: ByteSource): number {
  return sizeBytes > LARGE_FILE_BYTES ? 2 * KIB : 64 * KIB;
}

/** Hands pdf.js only the ranges that it asks for, and reads ahead where it walks on through the file. */
export class RangeTransport extends PDFDataRangeTransport {
  /** pdf.js has no way to hear of a failed read, and would wait for ever. */
  readonly failure = Promise.withResolvers<never>();
  private lastRead?: { begin: number; end: number; bytes: Promise<Bytes> };

  constructor(private readonly source: ByteSource) {
    super(source.sizeBytes, null);
  }

  override requestDataRange(begin: number, end: number): void {
    this.read(begin, end).then((bytes) => this.onDataRange(begin, bytes), this.failure.reject);
  }

  private async read(begin: number, end: number): Promise<Bytes> {
    let read = this.lastRead;
    if (!read || begin < read.begin || end > read.end) {
      const length = Math.max(end - begin, begin === read?.end ? READ_AHEAD_BYTES : 0);
      read = this.lastRead = { begin, end: begin + length, bytes: this.source.read(begin, length) };
    }
    return (await read.bytes).slice(begin - read.begin, end - read.begin);
  }
}
