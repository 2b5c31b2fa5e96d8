import { FolioError, toFailure, type Failure } from '../errors';
import type { Engine, Progress } from './define';

/** The address that the page's inline HTML is given. Nothing is ever fetched from it. */
export const PAGE_URL = 'https://localhost/';

/** Stands in the page's HTML wherever the token of a mount belongs. */
export const TOKEN_PLACEHOLDER = '__FOLIO_TOKEN__';

/** The most that one message carries of a file. */
export const CHUNK_BYTES = 384 * 1024;

export type Outcome = { ok: true; value?: unknown } | { ok: false; failure: Failure };

export type Source = { asset: string } | { callId: number; path: string };

export interface ByteRange {
  offset: number;
  length: number;
}

export type PageRequest =
  | { kind: 'size'; source: Source }
  | { kind: 'read'; source: Source; ranges: ByteRange[] }
  | { kind: 'write'; callId: number; path: string; base64: string; append: boolean }
  | { kind: 'ask'; callId: number; question: string; params: unknown };

export interface CallMessage {
  type: 'call';
  callId: number;
  engine: Engine<unknown>;
  method: string;
  params: unknown;
}

/** From the app to the page. `thread` names who asked: the page itself or one of its workers. */
export type AppMessage =
  | CallMessage
  | { type: 'cancel'; callId: number; engine: Engine<unknown> }
  | { type: 'answer'; thread: string; requestId: number; outcome: Outcome };

/** From the page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'unsupported' }
  | { type: 'progress'; callId: number; progress: Progress }
  | { type: 'result'; callId: number; outcome: Outcome }
  | { type: 'request'; thread: string; requestId: number; request: PageRequest }
  | { type: 'event'; name: string; payload: unknown };

export function seal(token: string, message: AppMessage | PageMessage): string {
  return token + JSON.stringify(message);
}

/** Gives nothing for a message that was not sealed for this mount. */
export function unseal<Message extends AppMessage | PageMessage>(
  token: string,
  data: unknown,
): Message | undefined {
  if (typeof data !== 'string' || !data.startsWith(token)) return undefined;
  return JSON.parse(data.slice(token.length)) as Message;
}

export async function outcomeOf(work: () => unknown): Promise<Outcome> {
  try {
    return { ok: true, value: await work() };
  } catch (error) {
    return failedOutcome(error);
  }
}

export function failedOutcome(error: unknown): Outcome {
  return { ok: false, failure: toFailure(error) };
}

/** Returns an outcome's value or throws its error. */
export function valueOf(outcome: Outcome): unknown {
  if (outcome.ok) return outcome.value;
  const { code, message, details } = outcome.failure;
  throw new FolioError(code, message, details);
}
