import type { InputFile } from '@folio/contract/engine/files';
import type { PackFiles } from '@folio/contract/engine/translate';
import { FolioError } from '@folio/contract/errors';
import type { Bytes, CallContext } from '../../page/context';
import { scriptUrl } from '../../page/modules';
import type { Translator } from '../pipeline';
import { WASM_ASSET, WORKER_ASSET, type WorkerReply, type WorkerRequest } from './messages';

/** About two pages. Bergamot works faster on more at once, and reports nothing meanwhile. */
const SENTENCES_AT_ONCE = 64;

/** Translates with language packs. Each takes some 440 MB, so only one is loaded at a time. Call `end` when done. */
export class PackTranslator implements Translator {
  readonly kind = 'pack';
  private loaded?: { pack: PackFiles; worker: Worker };

  constructor(
    private readonly context: CallContext,
    private readonly packs: PackFiles[],
  ) {}

  async translate(texts: string[], report: (share: number) => void): Promise<string[]> {
    let html = texts.map(toHtml);
    for (const [leg, pack] of this.packs.entries()) {
      const worker = await this.workerWith(pack);
      const done: string[] = [];
      while (done.length < html.length) {
        report((leg + done.length / html.length) / this.packs.length);
        done.push(
          ...(await this.ask(worker, { html: html.slice(done.length, done.length + SENTENCES_AT_ONCE) })),
        );
      }
      html = done;
    }
    return html.map(toMarkup);
  }

  /** Wasm memory never shrinks. Only ending its worker gives it back. */
  end(): void {
    this.loaded?.worker.terminate();
    this.loaded = undefined;
  }

  private async workerWith(pack: PackFiles): Promise<Worker> {
    if (this.loaded?.pack === pack) return this.loaded.worker;
    this.end();
    const { assets } = this.context;
    const [script, wasm, files] = await Promise.all([
      assets.read(WORKER_ASSET),
      assets.read(WASM_ASSET),
      Promise.all(pack.map(async ({ role, file }) => [role, await this.unpack(file)] as const)),
    ]);
    const worker = new Worker(scriptUrl(script));
    this.loaded = { pack, worker };
    await this.ask(
      worker,
      { wasm, files: Object.fromEntries(files) },
      files.map(([, bytes]) => bytes.buffer),
    );
    return worker;
  }

  /** gzip's own checksum tells whether the file is still as it was downloaded. */
  private async unpack(file: InputFile): Promise<Bytes> {
    const gzipped = new Blob([await this.context.read(file)]).stream();
    try {
      return new Uint8Array(
        await new Response(gzipped.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer(),
      );
    } catch (error) {
      throw new FolioError('packDamaged', String(error));
    }
  }

  private async ask(
    worker: Worker,
    request: WorkerRequest,
    transfer: Transferable[] = [],
  ): Promise<string[]> {
    const { signal } = this.context;
    signal.throwIfAborted();
    const { promise, resolve, reject } = Promise.withResolvers<WorkerReply>();
    const cancel = (): void => reject(signal.reason);
    signal.addEventListener('abort', cancel);
    worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => resolve(data);
    worker.onerror = ({ message }) => resolve({ error: message });
    worker.postMessage(request, transfer);
    const reply = await promise.finally(() => signal.removeEventListener('abort', cancel));
    if ('error' in reply) throw new FolioError('translatorFailed', reply.error);
    return reply.html;
  }
}

/** Bergamot ends a sentence at any tag that HTML does not know as inline. */
function toHtml(markup: string): string {
  return markup
    .replace(/<s(\d+)>/g, '<b id="$1">')
    .replace(/<\/s\d+>/g, '</b>')
    .replace(/<x(\d+)\/>/g, '<img id="$1">');
}

function toMarkup(html: string): string {
  return html.replace(/<b id="(\d+)">(.*?)<\/b>/g, '<s$1>$2</s$1>').replace(/<img id="(\d+)">/g, '<x$1/>');
}
