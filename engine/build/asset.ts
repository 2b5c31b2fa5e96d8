import { promisify } from 'node:util';
import zlib from 'node:zlib';

export interface Asset {
  /** What it is asked for by. */
  name: string;
  bytes: Uint8Array;
}

/** The channel is the slowest part of an asset's way into the page, and gzip more than halves what crosses it. */
export const gzip = promisify(zlib.gzip);
