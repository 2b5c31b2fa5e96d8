import type { ParamsOf, ResultOf } from '@folio/contract/engine/define';
import { outputFolder } from '@folio/contract/engine/files';
import { translateEngine, type TranslateCalls } from '@folio/contract/engine/translate';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Document } from '../../documents/document';
import { answerRecognition } from '../../engine/recognition';
import { useFolio } from '../../shell/folio-context';

/** Has the engine read a Document's text, a scan's too, for as long as the screen is open. */
export function useReading<Method extends 'detectLanguage' | 'listMarkup'>(
  document: Document,
  method: Method,
  sideBySide = false,
): UseQueryResult<ResultOf<TranslateCalls[Method]>> {
  const { jobPage, passwords, services, storage } = useFolio();
  return useQuery({
    queryKey: [method, document.id, sideBySide],
    staleTime: Infinity,
    queryFn: ({ signal }) =>
      storage.inScratch(async (folder) => {
        const params = { file: await passwords.unlock(document), sideBySide, out: outputFolder(folder) };
        const answers = [answerRecognition(services)];
        return jobPage.call(translateEngine, method, params as ParamsOf<TranslateCalls[Method]>, {
          signal,
          answers,
        });
      }),
  });
}
