import { FolioError, type ErrorCode } from '@folio/contract/errors';
import { refusalSchema, TIME_ZONE_HEADER, type RefusalCode } from '@folio/contract/relay/http';
import type { GenericSchema } from 'valibot';
import type { HttpRequest } from '../services/network';
import type { Services } from '../services/services';
import { createQueue } from '../storage/queue';
import { parseStored } from '../storage/storage';

const SECRET_KEY = 'installSecret';
const DEFAULT_TIMEOUT_MS = 15_000;

interface RelayRequest {
  method: HttpRequest['method'];
  path: string;
  body?: object;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** For what the relay gives to anyone: the request then doesn't say who is asking. */
  isAnonymous?: boolean;
}

/** The app's way to the relay. It fails with `relayUnreachable` when a request may have arrived but no reply did. */
export class RelayClient {
  private readonly inTurn = createQueue();

  constructor(private readonly services: Pick<Services, 'network' | 'secrets' | 'device'>) {}

  async installId(): Promise<string> {
    return this.services.secrets.sha256(await this.secret());
  }

  async ask<Reply>(request: RelayRequest, schema: GenericSchema<unknown, Reply>): Promise<Reply> {
    const reply = parseStored(schema, await this.send(request));
    if (reply === undefined) throw new FolioError('relayUnavailable', 'The reply has another shape.');
    return reply;
  }

  /** Gives the body of a successful reply. */
  async send(request: RelayRequest): Promise<string> {
    const { relayUrl, isOnline } = this.services.network;
    if (!(await isOnline())) throw new FolioError('offline');
    if (relayUrl === undefined) throw new FolioError('noRelay');

    const { ok, text } = await this.exchange(
      relayUrl + request.path,
      request,
      await this.headersFor(request),
    );
    if (ok) return text;
    // A proxy in front of the relay answers in its own words.
    const refusal = parseStored(refusalSchema, text);
    throw new FolioError(refusal ? errorCodeOf(refusal.error) : 'relayUnavailable', refusal?.message);
  }

  private async headersFor({ body, isAnonymous }: RelayRequest): Promise<HttpRequest['headers']> {
    return {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(!isAnonymous && {
        Authorization: `Bearer ${await this.secret()}`,
        [TIME_ZONE_HEADER]: this.services.device.timeZone(),
      }),
    };
  }

  private async exchange(
    url: string,
    { method, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RelayRequest,
    headers: HttpRequest['headers'],
  ): Promise<{ ok: boolean; text: string }> {
    if (signal?.aborted) throw new FolioError('cancelled');
    const connection = new AbortController();
    const hangUp = (): void => connection.abort();
    const timer = setTimeout(hangUp, timeoutMs);
    signal?.addEventListener('abort', hangUp);
    try {
      const request = { method, headers, body: body && JSON.stringify(body), signal: connection.signal };
      const response = await this.services.network.fetch(url, request);
      return { ok: response.ok, text: await response.text() };
    } catch (error) {
      throw new FolioError(signal?.aborted ? 'cancelled' : 'relayUnreachable', String(error));
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', hangUp);
    }
  }

  /** In turn, so that two first requests can't make two secrets. */
  private secret(): Promise<string> {
    const { secrets, device } = this.services;
    return this.inTurn(async () => {
      const stored = await secrets.read(SECRET_KEY);
      if (stored !== null) return stored;
      const secret = device.randomUuid() + device.randomUuid();
      await secrets.write(SECRET_KEY, secret);
      return secret;
    });
  }
}

function errorCodeOf(refusal: RefusalCode): ErrorCode {
  const isOurMistake =
    refusal === 'badRequest' || refusal === 'wrongSecret' || refusal === 'notFound' || refusal === 'tooLarge';
  return isOurMistake ? 'unexpected' : refusal;
}
