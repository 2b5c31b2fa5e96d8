import type { Engine } from '@folio/contract/engine/define';
import {
  failedOutcome,
  outcomeOf,
  seal,
  TOKEN_PLACEHOLDER,
  unseal,
  valueOf,
  type AppMessage,
  type Outcome,
  type PageMessage,
} from '@folio/contract/engine/protocol';
import { FolioError } from '@folio/contract/errors';
import type { WebViewHandle } from '../services/web-view';
import { grantsIn } from './access';
import type { CallOptions } from './calls';
import { serveRequest, type PageResources, type Permit } from './requests';

interface ConnectionSettings {
  resources: PageResources;
  /** A surface goes on reading its document after the call that opened it has returned. */
  keepsPermits: boolean;
  onEvent: (name: string, payload: unknown) => void;
}

interface OpenCall extends Pick<CallOptions, 'onProgress'> {
  end: (outcome: Outcome) => void;
}

/** The app's end of the channel to one mount of the engine page. */
export class Connection {
  readonly html: string;
  readonly webView: { current: WebViewHandle | null } = { current: null };
  private readonly openCalls = new Map<number, OpenCall>();
  private readonly permits = new Map<number, Permit>();
  private readonly writes = new Set<Promise<unknown>>();
  private waitingForPage: AppMessage[] | undefined = [];
  private closedWith?: FolioError;
  private nextCallId = 1;

  constructor(
    readonly token: string,
    private readonly settings: ConnectionSettings,
  ) {
    this.html = settings.resources.engineAssets.pageHtml.replaceAll(TOKEN_PLACEHOLDER, token);
  }

  get isIdle(): boolean {
    return this.openCalls.size === 0;
  }

  async call(
    engine: Engine<unknown>,
    method: string,
    params: unknown,
    options: CallOptions,
  ): Promise<unknown> {
    const { signal, onProgress, answers = [] } = options;
    if (this.closedWith) throw this.closedWith;
    if (signal?.aborted) throw new FolioError('cancelled');

    const callId = this.nextCallId++;
    const cancel = (): void => {
      this.send({ type: 'cancel', callId, engine });
      this.openCalls.get(callId)?.end(failedOutcome(new FolioError('cancelled')));
    };
    signal?.addEventListener('abort', cancel);
    this.permits.set(callId, { grants: grantsIn(params), answers });

    const outcome = await new Promise<Outcome>((end) => {
      this.openCalls.set(callId, { end, onProgress });
      this.send({ type: 'call', callId, engine, method, params });
    });

    signal?.removeEventListener('abort', cancel);
    this.openCalls.delete(callId);
    if (!(outcome.ok && this.settings.keepsPermits)) this.permits.delete(callId);
    // The caller clears the output folder next, and a write that is still under way would leave a stray file.
    await Promise.all(this.writes);
    return valueOf(outcome);
  }

  readonly receive = (data: string): void => {
    const message = this.closedWith ? undefined : unseal<PageMessage>(this.token, data);
    switch (message?.type) {
      case 'ready':
        return this.sendWaitingMessages();
      case 'unsupported':
        return this.close(new FolioError('webViewTooOld'));
      case 'progress':
        return this.openCalls.get(message.callId)?.onProgress?.(message.progress);
      case 'result':
        return this.openCalls.get(message.callId)?.end(message.outcome);
      case 'request':
        return void this.serve(message);
      case 'event':
        return this.settings.onEvent(message.name, message.payload);
    }
  };

  /** Fails the calls in flight, and any later ones, with `reason`. */
  close(reason: FolioError): void {
    this.closedWith = reason;
    for (const call of this.openCalls.values()) call.end(failedOutcome(reason));
  }

  private async serve({
    thread,
    requestId,
    request,
  }: Extract<PageMessage, { type: 'request' }>): Promise<void> {
    const serving = outcomeOf(() => serveRequest(request, this.settings.resources, this.permits));
    if (request.kind === 'write') this.writes.add(serving);
    const outcome = await serving;
    this.writes.delete(serving);
    this.send({ type: 'answer', thread, requestId, outcome });
  }

  private sendWaitingMessages(): void {
    const messages = this.waitingForPage ?? [];
    this.waitingForPage = undefined;
    for (const message of messages) this.send(message);
  }

  private send(message: AppMessage): void {
    if (this.waitingForPage) this.waitingForPage.push(message);
    else if (!this.closedWith) this.webView.current?.postMessage(seal(this.token, message));
  }
}
