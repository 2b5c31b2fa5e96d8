/** The app's own files. Paths are relative to one root, which is kept out of cloud backups. */
export interface FileStore {
  readBase64: (path: string, offset: number, length: number) => Promise<string>;
  writeBase64: (path: string, base64: string, options: { append: boolean }) => Promise<void>;
  readText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Nothing if there is no such file. */
  sizeOf: (path: string) => Promise<number | undefined>;
  /** The names in a folder, and none if there is no such folder. */
  list: (folder: string) => Promise<string[]>;
  /** Makes the folders above it too. No other call makes a folder. */
  makeFolder: (folder: string) => Promise<void>;
  /** Moves a file or a folder. A file at `to` is removed first, which on iOS is a step of its own. */
  move: (from: string, to: string) => Promise<void>;
  copy: (from: string, to: string) => Promise<void>;
  /** Removes a file, or a folder with all in it, if it exists. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
  /** An address that an `Image` can show. It must not be stored, because iOS moves the root. */
  uriOf: (path: string) => Promise<string>;
}
