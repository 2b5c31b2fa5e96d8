import type { InputFile, OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { Extension } from '@folio/contract/formats';
import type { CallContext } from '../page/context';
import { decodeTextFile } from './decode';

export interface Line {
  text: string;
  /** As the file has it. The last line may have none. */
  ending: string;
}

interface TextFile {
  text: string;
  hasBom: boolean;
}

export async function readTextFile(context: CallContext, file: InputFile): Promise<TextFile> {
  const bytes = await context.read(file);
  return { text: decodeTextFile(bytes), hasBom: bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf };
}

export async function writeTextFile(
  context: CallContext,
  out: OutputFolder,
  { text, hasBom, extension }: TextFile & { extension: Extension },
): Promise<WrittenDocument> {
  const bytes = new TextEncoder().encode(hasBom ? `\ufeff${text}` : text);
  return { path: await context.write(out, `document.${extension}`, bytes), extension, encrypted: false };
}

export function linesOf(text: string): Line[] {
  return Array.from(text.matchAll(/(?!$)([^\r\n]*)(\r\n?|\n|$)/g), ([, line = '', ending = '']) => ({
    text: line,
    ending,
  }));
}
