import { recognizeEngine } from '@folio/contract/engine/recognize';
import type { DocumentAction } from '../../shell/feature';
import { runToolAndShow } from '../tools';

export const recognizeDocument: DocumentAction['run'] = ({ folio, navigation, document }) => {
  const { library, t } = folio;
  return runToolAndShow(folio, navigation, document, {
    kind: 'ocr',
    title: t('scanner.recognize.working'),
    describeStep: ({ done, total }) => t('pageOf', { page: done + 1, pageCount: total }),
    work: async (file, { call, out }) => [
      {
        name: library.nameForCopy(document, t('scanner.recognize.copyLabel')),
        file: await call(recognizeEngine, 'makeSearchable', { file, out }),
      },
    ],
  });
};
