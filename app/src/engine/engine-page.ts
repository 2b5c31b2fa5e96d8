import type { EngineEvent } from '@folio/contract/engine/define';
import { FolioError } from '@folio/contract/errors';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../services/device';
import type { CallEngine } from './calls';
import { Connection } from './connection';
import type { PageResources } from './requests';

/** The app's own event: the system has ended the page, and the next call gets a new one. */
export const pageKilled: EngineEvent<undefined> = { name: 'pageKilled' };

type PageServices = PageResources & { device: Pick<Device, 'randomUuid'> };

/** A WebView's worth of engine. It is mounted by the first call, and again by the first call after it has ended. */
export class EnginePage {
  readonly mount = createStore<{ connection?: Connection }>(() => ({}));
  private readonly listeners = new Set<{ name: string; hear: (payload: never) => void }>();
  private endsWhenIdle = false;

  constructor(
    private readonly services: PageServices,
    private readonly use: 'surface' | 'jobs',
  ) {}

  readonly call: CallEngine = async (engine, method, params, options = {}) => {
    try {
      return (await this.connect().call(engine, method, params, options)) as never;
    } finally {
      if (this.endsWhenIdle) this.releaseMemory();
    }
  };

  /** Returns a function that stops listening. */
  on<Payload>({ name }: EngineEvent<Payload>, hear: (payload: Payload) => void): () => void {
    const listener = { name, hear };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Gives the keyboard back to the page, as is needed after a sheet has closed. */
  focus(): void {
    this.mount.getState().connection?.webView.current?.requestFocus();
  }

  /** Ends the page as soon as no call is running, which is the only way to get a WebView's memory back. */
  releaseMemory(): void {
    this.endsWhenIdle = true;
    if (this.mount.getState().connection?.isIdle !== false) this.end();
  }

  /** Unmounts the page. Calls in flight fail with `reason`. */
  end(reason = new FolioError('cancelled')): void {
    this.endsWhenIdle = false;
    this.mount.getState().connection?.close(reason);
    this.mount.setState({ connection: undefined });
  }

  readonly onKilled = (): void => {
    this.end(new FolioError('engineStopped', 'The system ended the WebView.'));
    this.tell(pageKilled.name, undefined);
  };

  private connect(): Connection {
    const mounted = this.mount.getState().connection;
    if (mounted) return mounted;
    const connection = new Connection(this.services.device.randomUuid(), {
      resources: this.services,
      keepsPermits: this.use === 'surface',
      onEvent: (name, payload) => this.tell(name, payload),
    });
    this.mount.setState({ connection });
    return connection;
  }

  private tell(name: string, payload: unknown): void {
    for (const listener of [...this.listeners]) if (listener.name === name) listener.hear(payload as never);
  }
}
