import type { Call, Engine } from './define';
import type { InputFile, OutputFolder } from './files';

/** An archive is a plain zip: a listing in JSON, and files. They are streamed, so it can be of any size. */
export interface ArchiveCalls {
  /** Returns the archive's path. */
  pack: Call<{ listing: string; entries: { name: string; file: InputFile }[]; out: OutputFolder }, string>;
  readListing: Call<{ archive: InputFile }, string>;
  /** Writes the named files, each checked against its checksum, and returns their paths in the same order. */
  unpack: Call<{ archive: InputFile; names: string[]; out: OutputFolder }, string[]>;
}

export const archiveEngine: Engine<ArchiveCalls> = { name: 'archive', runsIn: 'worker' };
