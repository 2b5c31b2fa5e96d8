import type { LanguagePair } from '@folio/contract/text/languages';

export interface ByteRange {
  offset: number;
  length: number;
}

/** Gives a part of a file on the relay as base64. It rejects unless the reply is that part. */
export type DownloadRange = (url: string, range: ByteRange, signal: AbortSignal) => Promise<string>;

export const PARTIAL_CONTENT = 206;

export function rangeHeader({ offset, length }: ByteRange): Record<string, string> {
  return { Range: `bytes=${offset}-${offset + length - 1}` };
}

/** Translates on the device where there is no language pack to be had. */
export interface SpareTranslator {
  /** What the Translate screen says while it is in use. */
  notice: string;
  /** Takes and gives the markup of `relay/markup.ts`. */
  translate: (texts: string[], languages: LanguagePair) => Promise<string[]>;
}
