import type { DocumentFile } from '@folio/contract/engine/files';
import { openOfficeZip } from '../ooxml/office-file';
import { OfficePackage } from '../ooxml/package';
import type { ByteSource, CallContext } from '../page/context';
import { readWord } from './document';
import { Looks } from './look/looks';

export interface WordFile {
  /** Decrypted, if the file is protected. */
  zip: ByteSource;
  looks: Looks;
}

export async function openWordFile(context: CallContext, file: DocumentFile): Promise<WordFile> {
  const zip = await openOfficeZip(context, file);
  return { zip, looks: await Looks.of(await readWord(await OfficePackage.open(zip))) };
}
