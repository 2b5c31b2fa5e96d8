import type { Extension } from '../formats';

// Paths are relative to the app's storage root. A call can touch only what its params name in these shapes.

/** A file that a call may read. */
export interface InputFile {
  access: 'read';
  path: string;
}

/** A folder whose files a call may write and read. */
export interface OutputFolder {
  access: 'write';
  path: string;
}

/** A Document's file, with its password if it is protected. */
export interface DocumentFile extends InputFile {
  extension: Extension;
  password?: string;
}

/** A picture to put into a document. One that shows text of a protected file is never written to the disk. */
export type PictureSource = InputFile | { dataUri: string };

/** What the Library needs to know of a file. */
export interface FileFacts {
  extension: Extension;
  /** Whether opening it takes a password. */
  encrypted: boolean;
  pageCount?: number;
}

/** A finished file in an output folder, ready to become a Document. */
export interface WrittenDocument extends FileFacts {
  path: string;
}

export function inputFile(path: string): InputFile {
  return { access: 'read', path };
}

export function outputFolder(path: string): OutputFolder {
  return { access: 'write', path };
}
