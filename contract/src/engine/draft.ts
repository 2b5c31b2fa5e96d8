import type { Call, Engine } from './define';
import type { InputFile, OutputFolder } from './files';

/** Lets the app keep something of a protected Document on the disk as the editors keep their drafts: encrypted. */
export interface DraftCalls {
  write: Call<{ value: unknown; password: string; out: OutputFolder }, string>;
  read: Call<{ file: InputFile; password: string }, unknown>;
}

export const draftEngine: Engine<DraftCalls> = { name: 'draft', runsIn: 'page' };
