import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Document } from '../../documents/document';
import { DocumentRow } from '../../documents/DocumentRow';
import { useAppNavigation } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { Empty } from '../../ui/States';
import { Text } from '../../ui/Text';
import { BackupNote } from './BackupNote';
import { DocumentMenu } from './DocumentMenu';
import { useColumns } from './use-columns';
import type { TextMatches } from './use-search';
import type { Selection } from './use-selection';
import { useSnippet } from './use-snippet';

export function DocumentList({
  documents,
  selection,
  matches,
}: {
  documents: Document[];
  selection?: Selection;
  matches?: TextMatches;
}): ReactNode {
  const { t } = useTranslation();
  const columns = useColumns();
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
    return <OpeningRow document={document} matches={matches} onMenu={() => setMenuFor(document)} />;
  }

  if (documents.length === 0)
    return <Empty icon={Search} title={t('library.noMatchTitle')} message={t('library.noMatchMessage')} />;
  return (
    <>
      <FlashList
        data={documents}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        ListHeaderComponent={matches ? undefined : BackupNote}
        // The list would otherwise stay on the old first row, and hide a new Document above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {menuFor && <DocumentMenu document={menuFor} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

/** A row that opens its Document: at the match, if it was found by its text. */
function OpeningRow({
  document,
  matches,
  onMenu,
}: {
  document: Document;
  matches?: TextMatches;
  onMenu: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const snippet = useSnippet(document, matches);
  const place = snippet && {
    query: snippet.match,
    passage: { location: snippet.location, text: snippet.match },
  };
  return (
    <DocumentRow
      document={document}
      onPress={() => navigation.navigate('Viewer', { documentId: document.id, ...place })}
      onLongPress={onMenu}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={t('library.optionsFor', { name: document.name })}
          onPress={onMenu}
        />
      }
    >
      {snippet && (
        <Text variant="detail" color="mutedText" numberOfLines={2}>
          {snippet.before}
          <Text variant="detail" style={styles.match}>
            {snippet.match}
          </Text>
          {snippet.after}
        </Text>
      )}
    </DocumentRow>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
