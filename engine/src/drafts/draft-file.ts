import type { InputFile, OutputFolder } from '@folio/contract/engine/files';
import { withCode } from '@folio/contract/errors';
import { concatBytes } from '@noble/hashes/utils.js';
import { encodeBase64 } from '../page/base64';
import type { Bytes, CallContext } from '../page/context';

// A draft is JSON after a line with its checksum. A draft of version 1 has no such line.
// That of a protected file is stored as salt, nonce and AES-GCM cipher text, which checks itself.
const CHECKSUM_MARK = '#';
const SALT_BYTES = 16;
const NONCE_BYTES = 12;
const PBKDF2_ITERATIONS = 600_000;

/** Deriving a key is slow on purpose, and drafts are written every few seconds, so a page keeps its own. */
let sealing: { password: string; salt: Bytes; key: Promise<CryptoKey> } | undefined;

async function deriveKey(password: string, salt: Bytes): Promise<CryptoKey> {
  const secret = await crypto.subtle.importKey('raw', new TextEncoder().encode(password), 'PBKDF2', false, [
    'deriveKey',
  ]);
  const derivation = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATIONS };
  return crypto.subtle.deriveKey(derivation, secret, { name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
}

async function seal(plain: Bytes, password: string): Promise<Bytes> {
  if (sealing?.password !== password) {
    const salt = crypto.getRandomValues(new Uint8Array(SALT_BYTES));
    sealing = { password, salt, key: deriveKey(password, salt) };
  }
  const { salt, key } = sealing;
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
  const cipherText = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await key, plain);
  return concatBytes(salt, iv, new Uint8Array(cipherText));
}

async function unseal(sealed: Bytes, password: string): Promise<ArrayBuffer> {
  const key = await deriveKey(password, sealed.subarray(0, SALT_BYTES));
  const iv = sealed.subarray(SALT_BYTES, SALT_BYTES + NONCE_BYTES);
  return crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed.subarray(SALT_BYTES + NONCE_BYTES));
}

async function checksumLineOf(json: Bytes): Promise<string> {
  return `${CHECKSUM_MARK}${encodeBase64(new Uint8Array(await crypto.subtle.digest('SHA-256', json)))}\n`;
}

async function withChecksum(json: Bytes): Promise<Bytes> {
  return concatBytes(new TextEncoder().encode(await checksumLineOf(json)), json);
}

async function withoutChecksum(stored: Bytes): Promise<Bytes> {
  if (stored[0] !== CHECKSUM_MARK.charCodeAt(0)) return stored;
  const jsonStart = stored.indexOf('\n'.charCodeAt(0)) + 1;
  const [line, json] = [new TextDecoder().decode(stored.subarray(0, jsonStart)), stored.subarray(jsonStart)];
  if (line !== (await checksumLineOf(json))) throw new Error('The draft does not match its checksum.');
  return json;
}

/** `password` is that of the document being edited. */
export async function writeDraftFile(
  context: CallContext,
  out: OutputFolder,
  draft: unknown,
  password: string | undefined,
): Promise<string> {
  const json = new TextEncoder().encode(JSON.stringify(draft));
  return context.write(out, 'draft', password ? await seal(json, password) : await withChecksum(json));
}

export async function readDraftFile(
  context: CallContext,
  file: InputFile,
  password: string | undefined,
): Promise<unknown> {
  const stored = await context.read(file);
  try {
    const json = password ? await unseal(stored, password) : await withoutChecksum(stored);
    return JSON.parse(new TextDecoder().decode(json));
  } catch (error) {
    throw withCode(error, 'draftDamaged');
  }
}
