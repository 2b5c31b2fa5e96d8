import type { Call, Engine } from './define';
import type { DocumentFile, OutputFolder, PictureSource, WrittenDocument } from './files';

export interface WordCalls {
  /** The locale sets the paper's size and the language that spelling is checked in. */
  createBlank: Call<{ locale: string; out: OutputFolder }, WrittenDocument>;
  /** Writes a copy with a picture in a paragraph of its own. `afterParagraph` is a `TextLocation.paragraph`. */
  insertPicture: Call<
    {
      file: DocumentFile;
      picture: PictureSource;
      afterParagraph: number;
      description?: string;
      out: OutputFolder;
    },
    WrittenDocument
  >;
}

/** Work on Word files that needs no editor. */
export const wordEngine: Engine<WordCalls> = { name: 'word', runsIn: 'page' };
