import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import type { DocumentAction } from '../../shell/feature';
import { runToolAndShow } from './run-tool';

export const removePassword: DocumentAction['run'] = async ({ folio, navigation, document }) => {
  const { confirm, library, t } = folio;
  const isSure = await confirm({
    title: t('pdfTools.unprotect.question'),
    message: t('pdfTools.unprotect.consequence'),
    action: t('editing.saveCopy'),
  });
  if (!isSure) return;
  await runToolAndShow(folio, navigation, document, {
    kind: 'protect',
    title: t('pdfTools.unprotect.running'),
    work: async (file, { call, out }) => [
      {
        name: library.nameForCopy(document, t('pdfTools.unprotect.copyLabel')),
        file: await call(pdfToolsEngine, 'protect', { file, out }),
      },
    ],
  });
};
