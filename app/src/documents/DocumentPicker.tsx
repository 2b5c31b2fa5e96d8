import { foldForSearch } from '@folio/contract/text/find';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { Document } from './document';
import { DocumentRow } from './DocumentRow';
import { useDocuments } from './use-documents';

interface DocumentPickerProps {
  title: string;
  accepts: (document: Document) => boolean;
  /** With these, several can be picked: the sheet stays open, and a tap on one of them takes it back. */
  selectedIds?: string[];
  onPick: (document: Document) => void;
  onClose: () => void;
}

/** A sheet in which the user picks a Document of the Library. */
export function DocumentPicker({ title, ...props }: DocumentPickerProps): ReactNode {
  return (
    <Sheet title={title} onClose={props.onClose} holdsList>
      <Choices {...props} />
    </Sheet>
  );
}

function Choices({ accepts, selectedIds, onPick, onClose }: Omit<DocumentPickerProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query).trim();
  const documents = useDocuments().filter(
    (document) => accepts(document) && foldForSearch(document.name).includes(wanted),
  );

  function pick(document: Document): void {
    if (!selectedIds) onClose();
    onPick(document);
  }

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
        ListEmptyComponent={
          <Text color="mutedText" style={styles.none}>
            {t('noFittingDocument')}
          </Text>
        }
      />
      {selectedIds && (
        <ActionBar>
          <Button label={t('done')} onPress={onClose} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginBottom: space.s },
  none: { padding: space.xl, textAlign: 'center' },
});
