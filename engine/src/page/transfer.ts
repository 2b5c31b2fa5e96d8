import { CHUNK_BYTES, type PageRequest, type Source } from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import { decodeBase64, encodeBase64 } from './base64';
import type { Bytes, ByteSource } from './context';

const CHUNKS_IN_FLIGHT = 4;

export type Request = (request: PageRequest) => Promise<unknown>;

export async function openSource(request: Request, source: Source): Promise<ByteSource> {
  const sizeBytes = (await request({ kind: 'size', source })) as number;
  return {
    sizeBytes,
    read: (offset, length) =>
      readRange(request, source, offset, Math.max(0, Math.min(length, sizeBytes - offset))),
  };
}

export async function readWhole(request: Request, source: Source): Promise<Bytes> {
  const { read, sizeBytes } = await openSource(request, source);
  return read(0, sizeBytes);
}

async function readRange(request: Request, source: Source, start: number, total: number): Promise<Bytes> {
  const bytes = new Uint8Array(total);
  let next = 0;

  async function readChunks(): Promise<void> {
    while (next < total) {
      const offset = next;
      const length = Math.min(CHUNK_BYTES, total - offset);
      next += length;
      const chunk = decodeBase64(
        (await request({ kind: 'read', source, offset: start + offset, length })) as string,
      );
      if (chunk.length !== length) throw new FolioError('fileUnreadable', 'A read came back short.');
      bytes.set(chunk, offset);
    }
  }

  await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, readChunks));
  return bytes;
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
