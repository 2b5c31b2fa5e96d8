import { MAX_MERGE_BYTES, MERGE_INPUTS, pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import type { DocumentFile } from '@folio/contract/engine/files';
import { MEGABYTE } from '@folio/contract/formats';
import { asPdf } from '../../documents/as-pdf';
import type { Document } from '../../documents/document';
import { unlockForChange } from '../../documents/pdf-cautions';
import type { Translate } from '../../i18n/i18n';
import type { JobRequest } from '../../jobs/job';
import type { Folio } from '../../shell/folio';

/** Why these Documents can't be merged, if they can't. */
export function mergeObstacle(t: Translate, documents: Document[]): string | undefined {
  if (documents.length < MERGE_INPUTS.min || documents.length > MERGE_INPUTS.max) {
    return t('errors.mergeCount', MERGE_INPUTS);
  }
  const totalBytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return totalBytes > MAX_MERGE_BYTES
    ? t('errors.mergeTooLarge', { limit: MAX_MERGE_BYTES / MEGABYTE })
    : undefined;
}

/** Asks for passwords and explains what merging would break, so that the job then runs without a question. */
export async function prepareMerge(folio: Folio, documents: Document[]): Promise<JobRequest> {
  const { library, t } = folio;
  const inputs: DocumentFile[] = [];
  for (const document of documents)
    inputs.push(await unlockForChange(folio, document, ['signed', 'xfaOnly']));
  return {
    kind: 'merge',
    title: t('pdfTools.merge.running'),
    inputs: documents,
    work: async (tools) => {
      const files = [];
      for (const input of inputs) files.push(await asPdf(input, tools));
      const file = await tools.call(pdfToolsEngine, 'merge', { files, out: tools.out });
      return documents
        .slice(0, 1)
        .map((first) => ({ name: library.nameForCopy(first, t('pdfTools.merge.copyLabel')), file }));
    },
  };
}
