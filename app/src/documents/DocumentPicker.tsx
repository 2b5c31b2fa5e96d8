import { foldForSearch } from '@folio/contract/text/find';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { IncomingFile } from '../services/exchange';
import { useFolio } from '../shell/folio-context';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { Document } from './document';
import { DocumentRow } from './DocumentRow';
import { importAll } from './import-all';
import { useDocuments } from './use-documents';

interface DocumentPickerProps {
  title: string;
  accepts: (document: Document) => boolean;
  /** With these, several can be picked: the sheet stays open, and a tap on one of them takes it back. */
  selectedIds?: string[];
  onPick: (document: Document) => void;
  onClose: () => void;
}

/** A sheet in which the user picks a Document of the Library, or imports one. */
export function DocumentPicker({ title, ...props }: DocumentPickerProps): ReactNode {
  const { t } = useTranslation();
  const done = props.selectedIds && <Button label={t('done')} onPress={props.onClose} />;
  return (
    <Sheet title={title} onClose={props.onClose} holdsList action={done}>
      <Choices {...props} />
    </Sheet>
  );
}

function Choices({ accepts, selectedIds, onPick, onClose }: Omit<DocumentPickerProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const { inbox } = folio.services;
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query).trim();
  const documents = useDocuments().filter(
    (document) => accepts(document) && foldForSearch(document.name).includes(wanted),
  );

  function pick(document: Document): void {
    if (!selectedIds) onClose();
    onPick(document);
  }

  const importFrom = (source: () => Promise<IncomingFile[]>): void =>
    folio.attempt(async () => {
      const imported = await importAll(folio, await source());
      const fitting = imported.filter(accepts);
      if (selectedIds || fitting.length === 1) fitting.forEach(pick);
      if (imported.length > 0 && fitting.length === 0)
        await folio.inform({ title: t('picker.misfitTitle'), message: t('picker.misfitMessage') });
    });

  const sources = (
    <>
      <Row
        icon={Folder}
        badge="accent"
        label={t('library.fromFiles')}
        leadsOn
        onPress={() => importFrom(inbox.pickFiles)}
      />
      {selectedIds && (
        <Row
          icon={Images}
          badge="accent"
          label={t('library.fromPhotos')}
          leadsOn
          onPress={() => importFrom(() => inbox.pickPhotos({ several: true }))}
        />
      )}
    </>
  );

  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} style={styles.search} />
      <FlatList
        data={documents}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            isSelected={selectedIds?.includes(item.id)}
            onPress={() => pick(item)}
          />
        )}
        ListHeaderComponent={wanted === '' ? sources : null}
        ListEmptyComponent={
          <Text color="mutedText" style={styles.none}>
            {t('picker.none')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginBottom: space.s },
  none: { padding: space.xl, textAlign: 'center' },
});
