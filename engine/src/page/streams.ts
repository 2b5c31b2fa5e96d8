import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from './context';

/** Sends bytes through the WebView's own zlib. Going by way of a `Blob` would involve another process. */
export async function passThrough(
  stream: CompressionStream | DecompressionStream,
  bytes: Uint8Array,
): Promise<Bytes> {
  const source = new ReadableStream({
    start(controller): void {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  const reader = source.pipeThrough(stream).getReader();
  const chunks: Uint8Array[] = [];
  for (let next = await reader.read(); !next.done; next = await reader.read()) chunks.push(next.value);
  return concatBytes(...chunks);
}

export function gunzip(bytes: Uint8Array): Promise<Bytes> {
  return passThrough(new DecompressionStream('gzip'), bytes);
}
