import { withCode } from '@folio/contract/errors';

/** A text file's text. `isPart` allows the bytes to end in the middle of a character. */
export function decodeTextFile(bytes: Uint8Array, isPart = false): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isPart });
  } catch (error) {
    throw withCode(error, 'textNotUtf8');
  }
}
