import type { OutputFolder } from '@folio/contract/engine/files';
import {
  outcomeOf,
  valueOf,
  type AppMessage,
  type CallMessage,
  type Outcome,
  type PageMessage,
} from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import type { Assets, CallContext } from './context';
import { installModuleLoader } from './modules';
import { gunzip } from './streams';
import { openSource, readWhole, writeChunks, type Request } from './transfer';

interface EngineModule {
  calls: Record<string, (params: unknown, context: CallContext) => unknown>;
}

/** The engine's end of the channel on one thread: the page itself, or one of its workers. */
export class Thread {
  readonly assets: Assets = {
    read: async (name) => gunzip(await readWhole(this.request, { asset: `${name}.gz` })),
  };
  private readonly importModule = installModuleLoader((request) => this.request(request));
  private readonly runningCalls = new Map<number, AbortController>();
  private readonly openRequests = new Map<number, (outcome: Outcome) => void>();
  private nextRequestId = 1;

  constructor(
    private readonly name: string,
    private readonly send: (message: PageMessage) => void,
  ) {}

  receive(message: AppMessage): void {
    switch (message.type) {
      case 'call':
        void this.serve(message);
        return;
      case 'cancel':
        this.runningCalls.get(message.callId)?.abort(new FolioError('cancelled'));
        return;
      case 'answer':
        this.openRequests.get(message.requestId)?.(message.outcome);
        this.openRequests.delete(message.requestId);
    }
  }

  private async serve({ callId, engine, method, params }: CallMessage): Promise<void> {
    const controller = new AbortController();
    this.runningCalls.set(callId, controller);
    const outcome = await outcomeOf(async () => {
      const { calls } = (await this.importModule(`engines/${engine.name}.js`)) as EngineModule;
      const handler = calls[method];
      if (!handler) throw new Error(`The ${engine.name} engine has no call named ${method}.`);
      return handler(params, this.contextFor(callId, controller.signal));
    });
    this.runningCalls.delete(callId);
    this.send({ type: 'result', callId, outcome });
  }

  private readonly request: Request = async (request) => {
    const requestId = this.nextRequestId++;
    const answer = new Promise<Outcome>((resolve) => this.openRequests.set(requestId, resolve));
    this.send({ type: 'request', thread: this.name, requestId, request });
    return valueOf(await answer);
  };

  private contextFor(callId: number, signal: AbortSignal): CallContext {
    const writer = (append: boolean) => async (out: OutputFolder, name: string, bytes: Uint8Array) => {
      const path = `${out.path}/${name}`;
      await writeChunks(this.request, { callId, path, append }, bytes);
      return path;
    };
    return {
      assets: this.assets,
      signal,
      open: ({ path }) => openSource(this.request, { callId, path }),
      read: ({ path }) => readWhole(this.request, { callId, path }),
      write: writer(false),
      append: writer(true),
      progress: (done, total) => {
        signal.throwIfAborted();
        this.send({ type: 'progress', callId, progress: { done, total } });
      },
      emit: ({ name }, payload) => this.send({ type: 'event', name, payload }),
      ask: async <Result>({ name }: { name: string }, params: unknown) =>
        (await this.request({ kind: 'ask', callId, question: name, params })) as Result,
    };
  }
}
