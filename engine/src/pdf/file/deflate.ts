/** Compresses for FlateDecode with the WebView's own zlib. */
export async function deflate(bytes: Uint8Array): Promise<Uint8Array> {
  const source = new ReadableStream({
    start(controller): void {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  return new Uint8Array(
    await new Response(source.pipeThrough(new CompressionStream('deflate'))).arrayBuffer(),
  );
}
