import { CHUNK_BYTES, type ByteRange, type PageRequest, type Source } from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import { decodeBase64, encodeBase64 } from './base64';
import type { Bytes, ByteSource } from './context';

const MESSAGES_IN_FLIGHT = 4;

export type Request = (request: PageRequest) => Promise<unknown>;

interface WantedChunk extends ByteRange {
  resolve: (base64: string) => void;
  reject: (error: unknown) => void;
}

/** Reads one file in chunks. Small reads that pile up while others are in flight share a message. */
export class ChunkReader implements ByteSource {
  private readonly waiting: WantedChunk[] = [];
  private inFlight = 0;

  constructor(
    private readonly request: Request,
    private readonly source: Source,
    readonly sizeBytes: number,
  ) {}

  readonly read = async (start: number, wanted: number): Promise<Bytes> => {
    const bytes = new Uint8Array(Math.max(0, Math.min(wanted, this.sizeBytes - start)));
    const chunks: Promise<void>[] = [];
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      chunks.push(this.fill(bytes.subarray(at, at + CHUNK_BYTES), start + at));
    }
    await Promise.all(chunks);
    return bytes;
  };

  private async fill(target: Bytes, offset: number): Promise<void> {
    const { promise, resolve, reject } = Promise.withResolvers<string>();
    this.waiting.push({ offset, length: target.length, resolve, reject });
    if (this.inFlight < MESSAGES_IN_FLIGHT) void this.askWhileAnyWait();
    const chunk = decodeBase64(await promise);
    if (chunk.length !== target.length) throw new FolioError('fileUnreadable', 'A read came back short.');
    target.set(chunk);
  }

  private async askWhileAnyWait(): Promise<void> {
    this.inFlight++;
    while (this.waiting.length > 0) {
      const chunks = this.takeOneMessageWorth();
      const ranges = chunks.map(({ offset, length }) => ({ offset, length }));
      await this.request({ kind: 'read', source: this.source, ranges }).then(
        (answers) => chunks.forEach((chunk, index) => chunk.resolve((answers as string[])[index] ?? '')),
        (error: unknown) => chunks.forEach((chunk) => chunk.reject(error)),
      );
    }
    this.inFlight--;
  }

  private takeOneMessageWorth(): WantedChunk[] {
    let bytes = 0;
    const firstThatOverflows = this.waiting.findIndex(({ length }) => (bytes += length) > CHUNK_BYTES);
    return this.waiting.splice(0, firstThatOverflows < 0 ? Infinity : firstThatOverflows);
  }
}

export async function openSource(request: Request, source: Source): Promise<ByteSource> {
  return new ChunkReader(request, source, (await request({ kind: 'size', source })) as number);
}

export async function readWhole(request: Request, source: Source): Promise<Bytes> {
  const { read, sizeBytes } = await openSource(request, source);
  return read(0, sizeBytes);
}

/** Chunks must land in order, so one is in flight while the next is being encoded. */
export async function writeChunks(
  request: Request,
  target: { callId: number; path: string; append: boolean },
  bytes: Uint8Array,
): Promise<void> {
  let inFlight: Promise<unknown> | undefined;
  let offset = 0;
  do {
    const base64 = encodeBase64(bytes.subarray(offset, offset + CHUNK_BYTES));
    await inFlight;
    inFlight = request({ kind: 'write', ...target, base64, append: target.append || offset > 0 });
    offset += CHUNK_BYTES;
  } while (offset < bytes.length);
  await inFlight;
}
