import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { DocumentRow } from '../../documents/DocumentRow';
import { useAppNavigation } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { Empty } from '../../ui/States';
import { BackupNote } from './BackupNote';
import { DocumentMenu } from './DocumentMenu';
import type { Selection } from './use-selection';

export function DocumentList({
  documents,
  selection,
}: {
  documents: Document[];
  selection?: Selection;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [menuFor, setMenuFor] = useState<Document>();

  function row(document: Document): ReactElement {
    if (selection?.isActive) {
      return (
        <DocumentRow
          document={document}
          isSelected={selection.has(document)}
          onPress={() => selection.toggle(document)}
        />
      );
    }
    const openMenu = (): void => setMenuFor(document);
    return (
      <DocumentRow
        document={document}
        onPress={() => navigation.navigate('Viewer', { documentId: document.id })}
        onLongPress={openMenu}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('library.optionsFor', { name: document.name })}
            onPress={openMenu}
          />
        }
      />
    );
  }

  if (documents.length === 0)
    return <Empty icon={Search} title={t('library.noMatchTitle')} message={t('library.noMatchMessage')} />;
  return (
    <>
      <FlashList
        data={documents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        ListHeaderComponent={BackupNote}
        // The list would otherwise stay on the old first row, and hide a new Document above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {menuFor && <DocumentMenu document={menuFor} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}
