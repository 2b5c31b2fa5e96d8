import { concatBytes } from '@noble/hashes/utils.js';

/** Compresses for FlateDecode with the WebView's own zlib. */
export async function deflate(bytes: Uint8Array): Promise<Uint8Array> {
  const source = new ReadableStream({
    start(controller): void {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  const reader = source.pipeThrough(new CompressionStream('deflate')).getReader();
  const chunks: Uint8Array[] = [];
  for (let next = await reader.read(); !next.done; next = await reader.read()) chunks.push(next.value);
  return concatBytes(...chunks);
}
