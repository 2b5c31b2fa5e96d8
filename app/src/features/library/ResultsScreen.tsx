import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentsWithIds } from '../../documents/use-documents';
import type { ScreenProps } from '../../shell/routes';
import { Screen } from '../../ui/Screen';
import { DocumentList } from './DocumentList';

/** The Documents of a job that made several. */
export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactNode {
  const { t } = useTranslation();
  const results = useDocumentsWithIds(route.params.documentIds);
  return (
    <Screen title={t('library.results', { count: results.length })} ground="surface">
      <DocumentList documents={results} />
    </Screen>
  );
}
