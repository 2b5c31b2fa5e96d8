import { FlashList } from '@shopify/flash-list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Document } from '../../documents/document';
import { DocumentRow } from '../../documents/DocumentRow';
import { DAYS_IN_TRASH, daysUntilGone } from '../../documents/trash';
import { useFolio } from '../../shell/folio-context';
import { Button, IconButton } from '../../ui/Button';
import { CommandSheet } from '../../ui/CommandSheet';
import { ActionBar, Screen } from '../../ui/Screen';
import { Empty } from '../../ui/States';
import { Text } from '../../ui/Text';
import { deleteForGood } from './deleting';
import { useColumns } from './use-columns';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const { library, attempt } = folio;
  const deleted = useStore(library.state).documents.filter((document) => document.deletedAt);
  const columns = useColumns();
  const [menuFor, setMenuFor] = useState<Document>();

  const remove = (documents: Document[]): void =>
    attempt(() => deleteForGood(folio, documents, t('library.trash.confirmMessage')));

  if (deleted.length === 0) {
    return (
      <Screen title={t('library.trash.title')} ground="surface">
        <Empty
          icon={Trash}
          title={t('library.trash.emptyTitle')}
          message={t('library.trash.explanation', { count: DAYS_IN_TRASH })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('library.trash.title')}
      ground="surface"
      bottom={
        <ActionBar>
          <Button kind="destructive" label={t('library.trash.deleteAll')} onPress={() => remove(deleted)} />
        </ActionBar>
      }
    >
      <FlashList
        data={deleted}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            onPress={() => setMenuFor(item)}
            trailing={
              <IconButton
                icon={RotateCcw}
                label={t('library.trash.restoreNamed', { name: item.name })}
                onPress={() => attempt(() => library.restore(item))}
              />
            }
          >
            <Text variant="caption" color="warning">
              {t('library.trash.daysLeft', { count: Math.max(0, daysUntilGone(item, new Date())) })}
            </Text>
          </DocumentRow>
        )}
      />
      {menuFor && (
        <CommandSheet
          title={menuFor.name}
          commands={[
            {
              icon: RotateCcw,
              label: t('library.trash.restore'),
              onPress: () => attempt(() => library.restore(menuFor)),
            },
            {
              icon: Trash,
              label: t('library.trash.deleteNow'),
              isDestructive: true,
              onPress: () => remove([menuFor]),
            },
          ]}
          onClose={() => setMenuFor(undefined)}
        />
      )}
    </Screen>
  );
}
