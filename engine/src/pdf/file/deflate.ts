import { passThrough } from '../../page/streams';

/** Compresses for FlateDecode. */
export function deflate(bytes: Uint8Array): Promise<Uint8Array> {
  return passThrough(new CompressionStream('deflate'), bytes);
}
