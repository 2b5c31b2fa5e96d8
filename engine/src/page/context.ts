import type { EngineEvent, ParamsOf, Question, ResultOf } from '@folio/contract/engine/define';
import type { InputFile, OutputFolder } from '@folio/contract/engine/files';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that is read in ranges, so that only the parts in use cross the channel. */
export interface ByteSource {
  sizeBytes: number;
  /** Gives fewer bytes where the file ends. */
  read: (offset: number, length: number) => Promise<Bytes>;
}

/** The fonts, wasm and workers that ship with the app, by their names in `engine/build/`. */
export interface Assets {
  read: (name: string) => Promise<Bytes>;
}

/** All that a call can reach outside the page. */
export interface CallContext {
  assets: Assets;
  signal: AbortSignal;
  open: (file: InputFile) => Promise<ByteSource>;
  read: (file: InputFile) => Promise<Bytes>;
  /** Writes a file and returns its path. The name is ours, never the user's. */
  write: (out: OutputFolder, name: string, bytes: Uint8Array) => Promise<string>;
  /** Adds to the end of a file, so that a large one need not be held whole. */
  append: (out: OutputFolder, name: string, bytes: Uint8Array) => Promise<string>;
  /** Reports how far the call is, and throws if it has been cancelled. */
  progress: (done: number, total: number) => void;
  emit: <Payload>(event: EngineEvent<Payload>, payload: NoInfer<Payload>) => void;
  ask: <Params, Result>(question: Question<Params, Result>, params: Params) => Promise<Result>;
}

/** What a file in `engines/` exports as `calls`. */
export type Handlers<Calls> = {
  [Method in keyof Calls]: (
    params: ParamsOf<Calls[Method]>,
    context: CallContext,
  ) => ResultOf<Calls[Method]> | Promise<ResultOf<Calls[Method]>>;
};

export function sourceOf(bytes: Bytes): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}
