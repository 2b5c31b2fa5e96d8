import type { Dict } from './objects';

/** How a file is encrypted. */
export interface Protection {
  /** False for a file that anyone can open, and that only restricts printing or copying. */
  needsPassword: boolean;
  dictionary: Dict;
  /** Older kinds of encryption derive their key from the file's id. */
  fileId: Uint8Array | undefined;
  encryptString: (bytes: Uint8Array, objectNumber: number) => Uint8Array;
  encryptStream: (bytes: Uint8Array, objectNumber: number, type: string | undefined) => Uint8Array;
}

/** A PDF that can be changed. Saving writes only what can be reached from here. */
export interface Pdf {
  version: string;
  /** Without its page tree, which is made from `pages` on saving. */
  catalog: Dict;
  /** Each holds the entries that it used to inherit. */
  pages: Dict[];
  info?: Dict;
  id?: Uint8Array;
  protection?: Protection;
}
