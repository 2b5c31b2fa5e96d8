import { valueOf, type Outcome } from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import type { Assets, Bytes } from '../page/context';
import { scriptUrl } from '../page/modules';
import { discardCanvas } from './canvas';

export interface EncodingJob {
  bitmap: ImageBitmap;
  options: ImageEncodeOptions;
}

/** Encodes a canvas and gives its memory back. */
export type CanvasEncoder = (canvas: HTMLCanvasElement, options: ImageEncodeOptions) => Promise<Bytes>;

/** Encoding a page takes about twice as long as drawing it. */
const WORKER_COUNT = 2;

/** Lends `work` an encoder that runs in workers, so that the next page can be drawn in the meantime. */
export async function withEncoder<T>(
  assets: Assets,
  work: (encode: CanvasEncoder) => Promise<T>,
): Promise<T> {
  const script = scriptUrl(await assets.read('encoder-main.js'));
  const crash = Promise.withResolvers<never>();
  const workers: Worker[] = [];
  let jobCount = 0;

  function startWorker(): Worker {
    const worker = new Worker(script);
    worker.onerror = ({ message }) => crash.reject(new FolioError('engineStopped', message));
    return worker;
  }

  const encode: CanvasEncoder = async (canvas, options) => {
    const bitmap = await createImageBitmap(canvas);
    discardCanvas(canvas);
    return encodeIn((workers[jobCount++ % WORKER_COUNT] ??= startWorker()), { bitmap, options });
  };

  try {
    return await Promise.race([work(encode), crash.promise]);
  } finally {
    for (const worker of workers) worker.terminate();
  }
}

async function encodeIn(worker: Worker, job: EncodingJob): Promise<Bytes> {
  const { port1: ours, port2: theirs } = new MessageChannel();
  worker.postMessage(job, [job.bitmap, theirs]);
  const reply = await new Promise<MessageEvent<Outcome>>((resolve) => (ours.onmessage = resolve));
  ours.close();
  return new Uint8Array(valueOf(reply.data) as ArrayBuffer);
}
