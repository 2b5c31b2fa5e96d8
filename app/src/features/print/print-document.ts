import { outputFolder } from '@folio/contract/engine/files';
import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { asPdf } from '../../documents/as-pdf';
import type { Document } from '../../documents/document';
import { askToGoOn, warnBeforeExport } from '../../documents/export-cautions';
import { runJob } from '../../jobs/run-job';
import type { Folio } from '../../shell/folio';

/** The systems' print services take only a PDF that has no password. No Document is made of it. */
export async function printDocument(folio: Folio, document: Document): Promise<void> {
  const { services, storage, t } = folio;
  if (document.format === 'pdf' && !document.encrypted) return services.outbox.printPdf(document.localPath);

  const file = await folio.passwords.unlock(document);
  if (document.encrypted) {
    await askToGoOn(folio, {
      title: t('convert.print.unprotectedTitle'),
      message: t('convert.print.unprotectedMessage'),
    });
  }
  await warnBeforeExport(folio, file);

  // The job's own folder is gone by the time that its progress sheet has made way for the print dialog.
  await storage.inScratch(async (folder) => {
    const out = outputFolder(folder);
    let path = '';
    const isReady = await runJob(folio, {
      kind: 'convert',
      title: t('convert.print.preparing'),
      inputs: [document],
      work: async (tools) => {
        const pdf = await asPdf(file, { ...tools, out });
        ({ path } = document.encrypted
          ? await tools.call(pdfToolsEngine, 'protect', { file: pdf, out })
          : pdf);
        return [];
      },
    });
    if (isReady) await services.outbox.printPdf(path);
  });
}
