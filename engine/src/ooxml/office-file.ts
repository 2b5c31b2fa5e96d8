import type { InputFile, OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import { CHUNK_BYTES } from '@folio/contract/engine/protocol';
import type { Extension } from '@folio/contract/formats';
import { sourceOf, type Bytes, type ByteSource, type CallContext } from '../page/context';
import { OfficePackage } from './package';

type OfficeFile = InputFile & { password?: string };

const ZIP_FIRST_BYTE = 0x50;

/** The zip of an Office file. A protected file is decrypted in memory only. */
export async function openOfficeZip(context: CallContext, file: OfficeFile): Promise<ByteSource> {
  const opened = await context.open(file);
  // A small file crosses the channel in one piece sooner than part by part.
  const source = opened.sizeBytes <= CHUNK_BYTES ? sourceOf(await opened.read(0, opened.sizeBytes)) : opened;
  const [firstByte] = await source.read(0, 1);
  if (firstByte === ZIP_FIRST_BYTE) return source;
  const { decryptOffice } = await import('./encryption/container');
  return sourceOf(decryptOffice(await source.read(0, source.sizeBytes), file.password));
}

export async function openOffice(context: CallContext, file: OfficeFile): Promise<OfficePackage> {
  return OfficePackage.open(await openOfficeZip(context, file));
}

export interface OfficeOutput {
  zip: Bytes;
  extension: Extension;
  /** Pass the source's password, so that a copy of a protected file stays protected. */
  password: string | undefined;
  pageCount?: number;
}

export async function writeOffice(
  context: CallContext,
  out: OutputFolder,
  { zip, extension, password, pageCount }: OfficeOutput,
): Promise<WrittenDocument> {
  const bytes = password ? (await import('./encryption/container')).encryptOffice(zip, password) : zip;
  const path = await context.write(out, `document.${extension}`, bytes);
  return { path, extension, encrypted: Boolean(password), pageCount };
}
