import type { Bytes } from './context';

/** Few enough to pass as the arguments of one call. */
const BYTES_PER_STEP = 8192;

export function decodeBase64(base64: string): Bytes {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    // Spreading a typed array goes through its iterator, which is several times slower.
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + BYTES_PER_STEP));
  }
  return btoa(binary);
}
