// Agile encryption, which Office has used since 2010 (MS-OFFCRYPTO 2.3.4.10 to 2.3.4.15).
import { FolioError } from '@folio/contract/errors';
import { cbc } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, type CHash } from '@noble/hashes/utils.js';
import { decodeBase64, encodeBase64 } from '../../page/base64';
import { attribute, child, childElements, parsePart, type XmlElement } from '../xml';
import { hashPassword, uint32 } from './password-hash';

export const AES_BLOCK_BYTES = 16;
const SEGMENT_BYTES = 4096;
/** Ten times what Office uses. Every import tries a password, and more would hold a phone up for minutes. */
const MAX_SPIN_COUNT = 1_000_000;
const AES_KEY_BITS = [128, 192, 256];
const HASHES: Record<string, CHash> = { SHA1: sha1, SHA256: sha256, SHA384: sha384, SHA512: sha512 };
const PASSWORD_ENCRYPTOR = 'http://schemas.microsoft.com/office/2006/keyEncryptor/password';

const BLOCK_KEYS = {
  verifierInput: Uint8Array.of(0xfe, 0xa7, 0xd2, 0x76, 0x3b, 0x4b, 0x9e, 0x79),
  verifierHash: Uint8Array.of(0xd7, 0xaa, 0x0f, 0x6d, 0x30, 0x61, 0x34, 0x4e),
  secretKey: Uint8Array.of(0x14, 0x6e, 0x0b, 0xe7, 0xab, 0xac, 0xd0, 0xd6),
  hmacKey: Uint8Array.of(0x5f, 0xb2, 0xad, 0x01, 0x0c, 0xb9, 0xe1, 0xf6),
  hmacValue: Uint8Array.of(0xa0, 0x67, 0x7f, 0x02, 0xb2, 0x2c, 0x84, 0x33),
};

interface KeySettings {
  hash: CHash;
  salt: Uint8Array;
  keyBytes: number;
}

type CipherForBlock = (
  blockKey: Uint8Array,
) => Record<'encrypt' | 'decrypt', (bytes: Uint8Array) => Uint8Array>;

export function decryptAgile(descriptor: string, encrypted: Uint8Array, password: string): Uint8Array {
  const root = parsePart(descriptor);
  const encryptor = childElements(child(root, 'keyEncryptors')).find(
    (e) => attribute(e, 'uri') === PASSWORD_ENCRYPTOR,
  );
  const keyElement = child(encryptor, 'encryptedKey');
  const spinCount = Number(attribute(keyElement, 'spinCount'));
  if (!(spinCount <= MAX_SPIN_COUNT)) throw new FolioError('unknownEncryption');

  const settings = readSettings(keyElement);
  const cipher = passwordCipher(settings, password, spinCount);
  const unlock = (name: string, blockKey: Uint8Array): Uint8Array =>
    cipher(blockKey).decrypt(decodeBase64(attribute(keyElement, name) ?? ''));

  const verifier = unlock('encryptedVerifierHashInput', BLOCK_KEYS.verifierInput).subarray(
    0,
    settings.salt.length,
  );
  const expected = unlock('encryptedVerifierHashValue', BLOCK_KEYS.verifierHash).subarray(
    0,
    settings.hash.outputLen,
  );
  if (!equalBytes(settings.hash(verifier), expected)) throw new FolioError('wrongPassword');

  const dataSettings = readSettings(child(root, 'keyData'));
  const secretKey = unlock('encryptedKeyValue', BLOCK_KEYS.secretKey).slice(0, dataSettings.keyBytes);
  return inSegments(encrypted, dataCipher(dataSettings, secretKey), 'decrypt');
}

/** Encrypts with AES-256 and SHA-512. `stream` is the whole EncryptedPackage stream, with its length in front. */
export function encryptAgile(
  zip: Uint8Array,
  password: string,
  spinCount: number,
): { descriptor: string; stream: Uint8Array } {
  const [secretKey, verifier, hmacKey] = [randomBytes(32), randomBytes(16), randomBytes(64)];
  const dataSettings = { hash: sha512, salt: randomBytes(16), keyBytes: 32 };
  const passwordSettings = { ...dataSettings, salt: randomBytes(16) };
  const forData = dataCipher(dataSettings, secretKey);
  const forKeys = passwordCipher(passwordSettings, password, spinCount);

  const padded = fitted(zip, Math.ceil(zip.length / AES_BLOCK_BYTES) * AES_BLOCK_BYTES);
  const stream = concatBytes(uint32(zip.length, 0), inSegments(padded, forData, 'encrypt'));
  const lock = (cipher: CipherForBlock, block: keyof typeof BLOCK_KEYS, bytes: Uint8Array): string =>
    encodeBase64(cipher(BLOCK_KEYS[block]).encrypt(bytes));

  const descriptor = [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\r\n',
    `<encryption xmlns="http://schemas.microsoft.com/office/2006/encryption" xmlns:p="${PASSWORD_ENCRYPTOR}">`,
    `<keyData ${settingsAttributes(dataSettings.salt)}/>`,
    `<dataIntegrity encryptedHmacKey="${lock(forData, 'hmacKey', hmacKey)}"`,
    ` encryptedHmacValue="${lock(forData, 'hmacValue', hmac(sha512, hmacKey, stream))}"/>`,
    `<keyEncryptors><keyEncryptor uri="${PASSWORD_ENCRYPTOR}">`,
    `<p:encryptedKey spinCount="${spinCount}" ${settingsAttributes(passwordSettings.salt)}`,
    ` encryptedVerifierHashInput="${lock(forKeys, 'verifierInput', verifier)}"`,
    ` encryptedVerifierHashValue="${lock(forKeys, 'verifierHash', sha512(verifier))}"`,
    ` encryptedKeyValue="${lock(forKeys, 'secretKey', secretKey)}"/>`,
    '</keyEncryptor></keyEncryptors></encryption>',
  ].join('');
  return { descriptor, stream };
}

function settingsAttributes(salt: Uint8Array): string {
  return (
    'saltSize="16" blockSize="16" keyBits="256" hashSize="64" cipherAlgorithm="AES" ' +
    `cipherChaining="ChainingModeCBC" hashAlgorithm="SHA512" saltValue="${encodeBase64(salt)}"`
  );
}

function readSettings(element: XmlElement | undefined): KeySettings {
  const hash = HASHES[attribute(element, 'hashAlgorithm')?.replace('-', '') ?? ''];
  const cipher = `${attribute(element, 'cipherAlgorithm')} ${attribute(element, 'cipherChaining')}`;
  const keyBits = Number(attribute(element, 'keyBits'));
  if (!hash || cipher !== 'AES ChainingModeCBC' || !AES_KEY_BITS.includes(keyBits))
    throw new FolioError('unknownEncryption');
  const salt = decodeBase64(attribute(element, 'saltValue') ?? '');
  return { hash, salt, keyBytes: keyBits / 8 };
}

/** Guards the secret key: the block key goes into the cipher's key. */
function passwordCipher(
  { hash, salt, keyBytes }: KeySettings,
  password: string,
  spinCount: number,
): CipherForBlock {
  const passwordHash = hashPassword(hash, password, salt, spinCount);
  return (blockKey) => aes(fitted(hash(concatBytes(passwordHash, blockKey)), keyBytes), salt);
}

/** Guards the file's content: the block key goes into the initialisation vector. */
function dataCipher({ hash, salt }: KeySettings, secretKey: Uint8Array): CipherForBlock {
  return (blockKey) => aes(secretKey, hash(concatBytes(salt, blockKey)));
}

function aes(key: Uint8Array, vector: Uint8Array): ReturnType<CipherForBlock> {
  return cbc(key, fitted(vector, AES_BLOCK_BYTES), { disablePadding: true });
}

function inSegments(bytes: Uint8Array, cipher: CipherForBlock, direction: 'encrypt' | 'decrypt'): Uint8Array {
  const result = new Uint8Array(bytes.length);
  for (let offset = 0; offset < bytes.length; offset += SEGMENT_BYTES) {
    const segment = bytes.subarray(offset, offset + SEGMENT_BYTES);
    result.set(cipher(uint32(offset / SEGMENT_BYTES))[direction](segment), offset);
  }
  return result;
}

/** Cut to length, or padded with 0x36 as the standard asks. */
function fitted(bytes: Uint8Array, length: number): Uint8Array {
  const result = new Uint8Array(length).fill(0x36);
  result.set(bytes.subarray(0, length));
  return result;
}
