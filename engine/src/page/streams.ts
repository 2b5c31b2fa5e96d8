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
  return new Uint8Array(await new Response(source.pipeThrough(stream)).arrayBuffer());
}

export function gunzip(bytes: Uint8Array): Promise<Bytes> {
  return passThrough(new DecompressionStream('gzip'), bytes);
}
