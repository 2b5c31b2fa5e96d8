import type { InputFile } from '@folio/contract/engine/files';
import type { CallContext } from '../page/context';
import { decodeTextFile } from './decode';

export interface Line {
  text: string;
  /** As the file has it. The last line may have none. */
  ending: string;
}

export async function readTextFile(
  context: CallContext,
  file: InputFile,
): Promise<{ text: string; hasBom: boolean }> {
  const bytes = await context.read(file);
  return { text: decodeTextFile(bytes), hasBom: bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf };
}

export function linesOf(text: string): Line[] {
  return Array.from(text.matchAll(/(?!$)([^\r\n]*)(\r\n?|\n|$)/g), ([, line = '', ending = '']) => ({
    text: line,
    ending,
  }));
}
