import { documentEngine } from '@folio/contract/engine/document';
import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';
import { FolioError, hasCode } from '@folio/contract/errors';
import { useQuery } from '@tanstack/react-query';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolio } from '../shell/folio-context';
import { Screen } from '../ui/Screen';
import { Busy, Empty, Failed } from '../ui/States';
import type { Document } from './document';

interface WithParagraphsProps {
  title: string;
  document: Document;
  children: (paragraphs: Paragraph[]) => ReactNode;
}

/** Stands in for a screen that needs a Document's text, until that has been read. */
export function WithParagraphs({ title, document, children }: WithParagraphsProps): ReactNode {
  const { t } = useTranslation();
  const { jobPage, passwords } = useFolio();
  const { data, error, refetch } = useQuery({
    queryKey: ['paragraphs', document.id],
    queryFn: async ({ signal }) => {
      const paragraphs = await jobPage.call(
        documentEngine,
        'listParagraphs',
        { file: await passwords.unlock(document) },
        { signal },
      );
      if (!paragraphs.some((paragraph) => /\p{L}/u.test(textOf(paragraph))))
        throw new FolioError('noTextForAi');
      return paragraphs;
    },
    staleTime: Infinity,
  });
  if (data) return children(data);
  if (hasCode(error, 'noTextForAi')) {
    return (
      <Screen title={title}>
        <Empty icon={ScanText} title={t('aiGate.noText.title')} message={t('aiGate.noText.advice')} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {error ? <Failed error={error} onRetry={() => void refetch()} /> : <Busy label={t('opening')} />}
    </Screen>
  );
}
