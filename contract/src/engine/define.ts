/** One call of an engine. Both sides travel as JSON. */
export interface Call<Params, Result = void> {
  params: Params;
  result: Result;
}

export type NoParams = Record<string, never>;
export type ParamsOf<C> = C extends Call<infer Params, unknown> ? Params : never;
export type ResultOf<C> = C extends Call<unknown, infer Result> ? Result : never;

/**
 * A set of calls, served by `engine/src/engines/<name>.ts` and loaded on first use.
 * In a worker it has no DOM, never blocks the screen, and is ended by Cancel together with its other calls.
 */
export interface Engine<Calls> {
  name: string;
  runsIn: 'page' | 'worker';
  /** Never set: it carries the type. */
  calls?: Calls;
}

/** Something that the page tells the app unasked, such as a tap on a link. */
export interface EngineEvent<Payload> {
  name: string;
  /** Never set: it carries the type. */
  payload?: Payload;
}

/** Something that an engine asks of the app in the middle of a call, such as recognising a picture's text. */
export interface Question<Params, Result> {
  name: string;
  /** Never set: it carries the types. */
  call?: Call<Params, Result>;
}

export interface Progress {
  done: number;
  total: number;
}
