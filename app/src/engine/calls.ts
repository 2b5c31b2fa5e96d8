import type { Engine, ParamsOf, Progress, Question, ResultOf } from '@folio/contract/engine/define';

/** What the app does when an engine asks it something. */
export interface Answer {
  question: string;
  give: (params: never) => Promise<unknown>;
}

export function answer<Params, Result>(
  question: Question<Params, Result>,
  give: (params: Params) => Promise<NoInfer<Result>>,
): Answer {
  return { question: question.name, give };
}

export interface CallOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  answers?: Answer[];
}

export type CallEngine = <Calls, Method extends keyof Calls & string>(
  engine: Engine<Calls>,
  method: Method,
  params: ParamsOf<Calls[Method]>,
  options?: CallOptions,
) => Promise<ResultOf<Calls[Method]>>;
