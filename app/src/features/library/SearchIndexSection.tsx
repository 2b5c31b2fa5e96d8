import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFolio } from '../../shell/folio-context';
import { Row, Section } from '../../ui/Row';

export function SearchIndexSection(): ReactNode {
  const { t } = useTranslation();
  const { search, attempt } = useFolio();
  const { waitingCount: count } = useStore(search.state);
  return (
    <Section title={t('library.index.title')} footer={t('library.index.explanation')}>
      {count > 0 ? (
        <Row label={t('library.index.waiting', { count })} />
      ) : (
        <Row
          icon={RefreshCw}
          label={t('library.index.rebuild')}
          detail={t('library.index.upToDate')}
          onPress={() => attempt(() => search.rebuild())}
        />
      )}
    </Section>
  );
}
