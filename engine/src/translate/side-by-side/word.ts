import type { DocumentFile } from '@folio/contract/engine/files';
import { textOf, withoutObjects, type Paragraph } from '@folio/contract/engine/paragraphs';
import { writeOffice } from '../../ooxml/office-file';
import { escapeXml } from '../../ooxml/xml';
import type { CallContext } from '../../page/context';
import { A4 } from '../../pages/paper';
import type { ParagraphDocument } from '../../paragraphs/document';
import { paragraphXml, tableXml } from '../../word/build/elements';
import { newDocument, sectionXml } from '../../word/build/new-document';
import { openWordParagraphs } from '../../word/paragraphs';

const PAGE = { width: A4.height, height: A4.width, margin: 50 };
const COLUMN_WIDTH = PAGE.width / 2 - PAGE.margin;
const DEEPEST_HEADING_STYLE = 3;

/** Its copy is a table with a row for each paragraph: the source on the left, and the new text on the right. */
export async function openAsAlignedParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const { paragraphs } = await openWordParagraphs(context, file);
  return {
    paragraphs,
    writeCopy: async (replacements, out) => {
      const replaced = new Map(replacements.map(({ paragraph, spans }) => [paragraph, spans]));
      const rows = paragraphs
        .filter((source) => wordsOf(source) !== '')
        .map((source) => [
          cellXml(source),
          cellXml({ ...source, spans: replaced.get(source.location.paragraph) ?? source.spans }),
        ]);
      const body = tableXml(rows, [COLUMN_WIDTH, COLUMN_WIDTH]) + paragraphXml() + sectionXml(PAGE);
      const zip = await newDocument(new Intl.NumberFormat().resolvedOptions().locale, () => body);
      return writeOffice(context, out, { zip, extension: 'docx', password: file.password });
    },
  };
}

const wordsOf = (paragraph: Paragraph): string => withoutObjects(textOf(paragraph)).trim();

/** An automatic number is written out, so that both columns show the same one. */
function cellXml(paragraph: Paragraph): string {
  const { label, level } = paragraph;
  const lines = `${label ? `${label} ` : ''}${wordsOf(paragraph)}`
    .split('\n')
    .map((line) => `<w:t xml:space="preserve">${escapeXml(line.replaceAll('\t', '  '))}</w:t>`);
  const style = level ? `<w:pStyle w:val="Heading${Math.min(level, DEEPEST_HEADING_STYLE)}"/>` : '';
  return paragraphXml(
    `<w:r>${lines.join('<w:br/>')}</w:r>`,
    `${style}<w:spacing w:before="60" w:after="60"/>`,
  );
}
