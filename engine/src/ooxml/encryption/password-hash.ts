import { concatBytes, type CHash } from '@noble/hashes/utils.js';

export function uint32(...values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value, true));
  return new Uint8Array(view.buffer);
}

export function readUint32(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset, true);
}

export function utf16(text: string): Uint8Array {
  const view = new DataView(new ArrayBuffer(text.length * 2));
  for (let index = 0; index < text.length; index++) view.setUint16(index * 2, text.charCodeAt(index), true);
  return new Uint8Array(view.buffer);
}

/** The slow hash of a password that both kinds of encryption start from (MS-OFFCRYPTO 2.3.4.7 and 2.3.4.11). */
export function hashPassword(hash: CHash, password: string, salt: Uint8Array, spinCount: number): Uint8Array {
  const block = concatBytes(uint32(0), hash(concatBytes(salt, utf16(password))));
  const counter = new DataView(block.buffer);
  for (let spin = 0; spin < spinCount; spin++) {
    counter.setUint32(0, spin, true);
    block.set(hash(block), 4);
  }
  return block.subarray(4);
}
