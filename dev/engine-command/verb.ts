import type { CallEngine } from '@folio/app/src/engine/calls';
import type { DocumentFile, OutputFolder } from '@folio/contract/engine/files';
import * as v from 'valibot';

export interface VerbTools {
  /** The first of `files`, for the many verbs that take one. */
  readonly file: DocumentFile;
  files: DocumentFile[];
  out: OutputFolder;
  /** Calls an engine on the job page. */
  call: CallEngine;
  /** Calls an engine on a visible page that lives for this request, as a viewer or an editor does. */
  callSurface: CallEngine;
}

/** The reply's own fields. `files` are paths in `out`, which the command moves to the folder that was asked for. */
export type VerbResult = { files?: string[] } & Record<string, unknown>;

export type Verb = (request: unknown, tools: VerbTools) => Promise<VerbResult>;

/** A value of `do`, with the further fields that it takes. It makes the app's calls and has no logic of its own. */
export function verb<Fields extends v.ObjectEntries>(
  fields: Fields,
  run: (request: v.InferOutput<v.ObjectSchema<Fields, undefined>>, tools: VerbTools) => Promise<VerbResult>,
): Verb {
  return (request, tools) => run(v.parse(v.object(fields), request), tools);
}
