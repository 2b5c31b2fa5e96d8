import type { PackFileRole } from '@folio/contract/relay/packs';
import type { Bytes } from '../../page/context';

export const WORKER_ASSET = 'bergamot/worker.js';
export const WASM_ASSET = 'bergamot/translator.wasm';

export type UnpackedFiles = Partial<Record<PackFileRole, Bytes>>;

/** A worker is loaded once, and then translates. It gets a request only after it has answered the one before. */
export type WorkerRequest = { wasm: Bytes; files: UnpackedFiles } | { html: string[] };
export type WorkerReply = { html: string[] } | { error: string };
