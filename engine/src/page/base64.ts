/// <reference lib="esnext.typedarrays" />
// WebViews convert base64 themselves from Chrome 140 and iOS 18.2 on, which is several times faster.
import type { Bytes } from './context';

/** Few enough to pass as the arguments of one call. */
const BYTES_PER_STEP = 8192;

export function decodeBase64(base64: string): Bytes {
  if (Object.hasOwn(Uint8Array, 'fromBase64')) return Uint8Array.fromBase64(base64);
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  if (Object.hasOwn(Uint8Array.prototype, 'toBase64')) return bytes.toBase64();
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    // Spreading a typed array goes through its iterator, which is several times slower.
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + BYTES_PER_STEP));
  }
  return btoa(binary);
}

/** The bytes of a data URI that is in base64. */
export function decodeDataUri(dataUri: string): Bytes {
  return decodeBase64(dataUri.slice(dataUri.indexOf(',') + 1));
}
