// The Paragraphs interface on a file's content, in plain Node.
import type { Extension } from '@folio/contract/formats';
import { readFileSync } from 'node:fs';
import { openParagraphs } from '../../engine/src/paragraphs/open';
import { nodeContext } from './context';
import { documentFile, emptyOutput } from './page';

const open = (extension: Extension, content: Uint8Array | string) =>
  openParagraphs(nodeContext(), documentFile(extension, content));

export const listParagraphs = async (extension: Extension, content: Uint8Array | string) =>
  (await open(extension, content)).paragraphs;

/** A copy in which `find` is replaced in every span. */
export async function rewrite(
  extension: Extension,
  content: Uint8Array | string,
  find: string,
  replacement: string,
) {
  const { paragraphs, writeCopy } = await open(extension, content);
  const replacements = paragraphs.map(({ spans }, paragraph) => ({
    paragraph,
    spans: spans.map((span) => ({ ...span, text: span.text.replace(find, () => replacement) })),
  }));
  return new Uint8Array(readFileSync((await writeCopy(replacements, emptyOutput())).path));
}
