// A protected Office file is a compound file that holds the encrypted zip and says how it was encrypted.
import { FolioError, hasCode, withCode } from '@folio/contract/errors';
import { concatBytes } from '@noble/hashes/utils.js';
import CFB from 'cfb';
import type { Bytes } from '../../page/context';
import { AES_BLOCK_BYTES, decryptAgile, encryptAgile } from './agile';
import { DATA_SPACE_STREAMS } from './data-spaces';
import { readUint32, uint32 } from './password-hash';
import { decryptStandard } from './standard';

const AGILE_HEADER = uint32(0x0004_0004, 0x40);
const AGILE_MINOR_VERSION = 4;
const STANDARD_MINOR_VERSION = 2;
const LENGTH_FIELD_BYTES = 8;
/** How often Office hashes a password. */
const SPIN_COUNT = 100_000;

/** Excel encrypts a workbook with this when only its structure is protected, and opens it without asking. */
const EXCEL_DEFAULT_PASSWORD = 'VelvetSweatshop';

export function decryptOffice(file: Bytes, password: string | undefined): Bytes {
  try {
    return decryptContainer(CFB.parse(file), password ?? EXCEL_DEFAULT_PASSWORD);
  } catch (error) {
    if (password === undefined && hasCode(error, 'wrongPassword')) throw new FolioError('needsPassword');
    throw withCode(error, 'fileCorrupt');
  }
}

export function encryptOffice(zip: Bytes, password: string, { spinCount = SPIN_COUNT } = {}): Bytes {
  const { descriptor, stream } = encryptAgile(zip, password, spinCount);
  const streams = {
    ...DATA_SPACE_STREAMS,
    EncryptionInfo: concatBytes(AGILE_HEADER, new TextEncoder().encode(descriptor)),
    EncryptedPackage: stream,
  };
  const container = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(streams)) CFB.utils.cfb_add(container, `/${name}`, content);
  return new Uint8Array(CFB.write(container) as ArrayLike<number>);
}

function decryptContainer(container: CFB.CFB$Container, password: string): Bytes {
  const stream = streamOf(container, 'EncryptedPackage');
  if (!stream) {
    const isOldOffice = ['WordDocument', 'Workbook', 'Book', 'PowerPoint Document'].some((name) =>
      CFB.find(container, `/${name}`),
    );
    throw new FolioError(isOldOffice ? 'oldOfficeFormat' : 'unknownFormat');
  }
  const blockCount = Math.floor((stream.length - LENGTH_FIELD_BYTES) / AES_BLOCK_BYTES);
  const blocks = stream.subarray(LENGTH_FIELD_BYTES, LENGTH_FIELD_BYTES + blockCount * AES_BLOCK_BYTES);
  return decryptBlocks(streamOf(container, 'EncryptionInfo'), blocks, password).slice(
    0,
    readUint32(stream, 0),
  );
}

function decryptBlocks(info: Bytes | undefined, blocks: Bytes, password: string): Uint8Array {
  if (info?.[2] === STANDARD_MINOR_VERSION) return decryptStandard(info, blocks, password);
  if (info?.[2] !== AGILE_MINOR_VERSION) throw new FolioError('unknownEncryption');
  return decryptAgile(new TextDecoder().decode(info.subarray(AGILE_HEADER.length)), blocks, password);
}

function streamOf(container: CFB.CFB$Container, name: string): Bytes | undefined {
  const entry = CFB.find(container, `/${name}`);
  return entry ? new Uint8Array(entry.content) : undefined;
}
