import type { DocumentFile } from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { linesOf, readTextFile, writeTextFile } from './lines';

/** Each line is a paragraph. A copy keeps the file's line endings and its byte order mark. */
export async function openTextParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const { text, hasBom } = await readTextFile(context, file);
  const lines = linesOf(text);
  return {
    paragraphs: lines.map((line, paragraph) => ({
      location: { page: 1, paragraph },
      role: 'body',
      spans: line.text === '' ? [] : [{ text: line.text, style: 0 }],
    })),
    writeCopy: async (replacements, out) => {
      const usualEnding = lines[0]?.ending || '\n';
      const replaced = new Map(
        replacements.map((one) => [one.paragraph, textOf(one).replace(/\r\n?|\n/g, usualEnding)]),
      );
      const copy = lines.map((line, index) => (replaced.get(index) ?? line.text) + line.ending).join('');
      return writeTextFile(context, out, { text: copy, hasBom, extension: file.extension });
    },
  };
}
