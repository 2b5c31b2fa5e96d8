import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../documents/use-documents';
import { useFolio } from '../../shell/folio-context';
import { Row, Section } from '../../ui/Row';
import { exportLibrary, importLibrary } from './library-archive';

export function ArchiveSection(): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const documents = useDocuments();
  return (
    <Section title={t('archive.title')} footer={t('archive.explanation')}>
      <Row
        icon={Upload}
        label={t('archive.export')}
        disabled={documents.length === 0}
        onPress={() => folio.attempt(() => exportLibrary(folio, documents))}
      />
      <Row
        icon={Download}
        label={t('archive.import')}
        onPress={() => folio.attempt(() => importLibrary(folio))}
      />
    </Section>
  );
}
