import { FolioError } from '@folio/contract/errors';
import { ecb } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hashPassword, readUint32, uint32 } from './password-hash';

const SPIN_COUNT = 50_000;
const HEADER_SIZE_OFFSET = 8;
const HEADER_OFFSET = 12;
const KEY_BITS_OFFSET = HEADER_OFFSET + 16;

/** Standard encryption, as Office 2007 and LibreOffice write it (MS-OFFCRYPTO 2.3.4.5). */
export function decryptStandard(info: Uint8Array, encrypted: Uint8Array, password: string): Uint8Array {
  const verifier = info.slice(HEADER_OFFSET + readUint32(info, HEADER_SIZE_OFFSET));
  const key = deriveKey(password, verifier.slice(4, 20), readUint32(info, KEY_BITS_OFFSET) / 8);
  const decrypt = (bytes: Uint8Array): Uint8Array => ecb(key, { disablePadding: true }).decrypt(bytes);

  const expectedHash = decrypt(verifier.slice(40, 72)).subarray(0, sha1.outputLen);
  if (!equalBytes(sha1(decrypt(verifier.slice(20, 36))), expectedHash)) throw new FolioError('wrongPassword');
  return decrypt(encrypted);
}

function deriveKey(password: string, salt: Uint8Array, keyBytes: number): Uint8Array {
  const hash = sha1(concatBytes(hashPassword(sha1, password, salt, SPIN_COUNT), uint32(0)));
  const mixedWith = (fill: number): Uint8Array =>
    sha1(Uint8Array.from({ length: 64 }, (_, index) => fill ^ (hash[index] ?? 0)));
  return concatBytes(mixedWith(0x36), mixedWith(0x5c)).slice(0, keyBytes);
}
