import type { DocumentFile } from '@folio/contract/engine/files';
import type { CallContext } from '../../page/context';
import type { ParagraphDocument } from '../../paragraphs/document';
import { analyseLayout } from '../layout/analyse';
import { listLayout } from '../layout/listing';
import type { PageMarks } from '../layout/model';
import type { PlaceTwin } from './copy';

/** A PDF as the paragraphs in `marks`. With `placeTwin`, its pages stay as they are, and twins get the new text. */
export function rewritablePdf(
  context: CallContext,
  file: DocumentFile,
  marks: PageMarks[],
  placeTwin?: PlaceTwin,
): ParagraphDocument {
  const placed = listLayout(analyseLayout(marks));
  return {
    paragraphs: placed.map(({ paragraph }) => paragraph),
    writeCopy: async (replacements, out) =>
      (await import('./copy')).writePdfCopy(context, { file, marks, placed, replacements, placeTwin }, out),
  };
}
