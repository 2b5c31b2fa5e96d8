// The script of a `CanvasEncoder`'s worker.
import { outcomeOf } from '@folio/contract/engine/protocol';
import type { EncodingJob } from './encoder';

async function encode({ bitmap, options }: EncodingJob): Promise<ArrayBuffer> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('bitmaprenderer');
  if (!context) throw new Error('There is no memory left for a canvas.');
  context.transferFromImageBitmap(bitmap);
  const file = await canvas.convertToBlob(options);
  context.transferFromImageBitmap(null);
  return file.arrayBuffer();
}

self.addEventListener('message', ({ data, ports: [reply] }: MessageEvent<EncodingJob>) => {
  void outcomeOf(() => encode(data)).then((outcome) => reply?.postMessage(outcome));
});
