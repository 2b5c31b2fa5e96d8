import type { Call, Engine } from './define';
import type { DocumentFile, FileFacts, InputFile, OutputFolder, WrittenDocument } from './files';
import type { Paragraph, Replacement } from './paragraphs';

export type Identity =
  | ({ kind: 'document' } & FileFacts)
  /** A HEIC or AVIF photo, which the phone must turn into a JPEG because not every WebView decodes it. */
  | { kind: 'phonePhoto' };

export interface DocumentCalls {
  /**
   * Tells what a file is from its content, and fails if it can't be opened.
   * The name settles only what the content can't: the kind of a text file, and of a locked Office file.
   */
  identify: Call<{ file: InputFile; name: string; password?: string }, Identity>;
  /** Lays a Word file out, which is slow. */
  countPages: Call<{ file: DocumentFile }, number>;
  /** `maxCharacters` ends the list early, so that a huge file's text does not flood the app's memory. */
  listParagraphs: Call<{ file: DocumentFile; maxCharacters?: number }, Paragraph[]>;
  /** Writes a copy in which only these paragraphs differ. */
  replaceParagraphs: Call<
    { file: DocumentFile; replacements: Replacement[]; out: OutputFolder },
    WrittenDocument
  >;
  /** Writes a picture of a page, counted from 1, and returns its path. */
  render: Call<{ file: DocumentFile; page: number; widthPx: number; out: OutputFolder }, string>;
  /** Writes a small JPEG of the document's beginning, without laying it out, and returns its path. */
  thumbnail: Call<{ file: DocumentFile; out: OutputFolder }, string>;
}

/** What can be asked of a file in any format. */
export const documentEngine: Engine<DocumentCalls> = { name: 'document', runsIn: 'page' };
