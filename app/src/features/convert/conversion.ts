import { convertEngine, type SheetToExport, type Target } from '@folio/contract/engine/convert';
import { takesPassword } from '../../documents/as-pdf';
import type { Document } from '../../documents/document';
import { askToGoOn, warnOfOutOfDateCells } from '../../documents/export-cautions';
import type { JobRequest } from '../../jobs/job';
import type { Folio } from '../../shell/folio';

interface Choices {
  /** One Document, or several pictures. */
  documents: [Document, ...Document[]];
  to: Target;
  /** For a workbook. */
  sheets: SheetToExport[] | undefined;
}

/** Asks what has to be asked, so that the job then runs without a question. */
export async function prepareConversion(
  folio: Folio,
  { documents, to, sheets }: Choices,
): Promise<JobRequest> {
  const { library, passwords, t } = folio;
  const [source] = documents;
  const files = await Promise.all(documents.map((document) => passwords.unlock(document)));
  if (source.encrypted && !takesPassword({ extension: to })) {
    await askToGoOn(folio, {
      title: t('convert.unprotected.title'),
      message: t('convert.unprotected.message'),
    });
  }
  await warnOfOutOfDateCells(folio, sheets ?? []);

  const params = { to, sheets: sheets?.map(({ name }) => name) };
  return {
    kind: 'convert',
    title: t('convert.running'),
    inputs: documents,
    params,
    describeStep: ({ done, total }) => t('pageOf', { page: Math.min(done + 1, total), pageCount: total }),
    work: async ({ call, out, locale }) => {
      const written = await call(convertEngine, 'convert', {
        ...params,
        files,
        out,
        locale,
        title: source.name,
      });
      // It keeps its name, so that a customer gets "Offer.pdf".
      const nameOf = (page: number): string =>
        written.length === 1 ? source.name : library.nameForCopy(source, t('convert.pageLabel', { page }));
      return written.map((file, index) => ({ name: nameOf(index + 1), file }));
    },
  };
}
