import { failedOutcome, type AppMessage, type PageMessage } from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import type { Assets } from './context';
import { scriptUrl } from './modules';

/** The page's handle on a worker that runs one engine. */
export class EngineWorker {
  hasEnded = false;
  private worker?: Worker;
  private readonly started: Promise<void>;
  private readonly runningCalls = new Set<number>();

  constructor(
    readonly threadName: string,
    assets: Assets,
    private readonly send: (message: PageMessage) => void,
  ) {
    this.started = this.start(assets).catch((error: unknown) => this.end(error));
  }

  receive(message: AppMessage): void {
    if (message.type === 'call') this.runningCalls.add(message.callId);
    void this.started.then(() => this.worker?.postMessage(message));
  }

  /** Busy code can't be interrupted, so cancelling a call ends its worker. */
  cancel(callId: number): void {
    if (this.runningCalls.has(callId)) this.end(new FolioError('cancelled'));
  }

  private async start(assets: Assets): Promise<void> {
    const script = await assets.read('worker-main.js');
    if (this.hasEnded) return;
    this.worker = new Worker(scriptUrl(script), { name: this.threadName });
    this.worker.onerror = (event) => this.end(new FolioError('engineStopped', event.message));
    this.worker.onmessage = ({ data }: MessageEvent<PageMessage>) => {
      if (data.type === 'result') this.runningCalls.delete(data.callId);
      this.send(data);
    };
  }

  private end(reason: unknown): void {
    this.hasEnded = true;
    this.worker?.terminate();
    for (const callId of this.runningCalls)
      this.send({ type: 'result', callId, outcome: failedOutcome(reason) });
    this.runningCalls.clear();
  }
}
