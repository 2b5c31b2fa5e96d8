import { useQuery } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useDocuments } from '../../documents/use-documents';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { IconButton, TextButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Busy, Failed } from '../../ui/States';
import { Toolbar } from '../../ui/Toolbar';
import { DocumentList } from './DocumentList';
import { EmptyLibrary } from './EmptyLibrary';
import { NO_FILTER } from './filter';
import { FilterBar } from './FilterBar';
import { SelectionToolbar } from './SelectionToolbar';
import { useLibraryCommands } from './use-library-commands';
import { useSearch } from './use-search';
import { useSelection } from './use-selection';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const { library, storage } = useFolio();
  const loading = useQuery({
    queryKey: ['library'],
    queryFn: () => Promise.all([library.load(), storage.sweep()]),
    staleTime: 'static',
  });
  const status = useStore(library.state, (state) => state.status);
  const documents = useDocuments();
  const [filter, setFilter] = useState(NO_FILTER);
  const { shown, matches, isSearching, caveat } = useSearch(documents, filter);
  const selection = useSelection(documents);
  const commands = useLibraryCommands();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  function content(): ReactNode {
    if (loading.isError) return <Failed error={loading.error} onRetry={() => void loading.refetch()} />;
    if (documents.length === 0) {
      return status === 'loaded' ? (
        <EmptyLibrary commands={commands.firstSteps} />
      ) : (
        <Busy label={t('library.loading')} />
      );
    }
    return (
      <>
        <FilterBar filter={filter} onChange={setFilter} note={caveat && t(`library.index.${caveat}`)} />
        {isSearching && shown.length === 0 ? (
          <Busy label={t('library.searching')} />
        ) : (
          <DocumentList documents={shown} selection={selection} matches={matches} />
        )}
      </>
    );
  }

  const frame = selection.isActive
    ? {
        title: t('library.selected', { count: selection.documents.length }),
        headerActions: <TextButton label={t('done')} onPress={selection.end} />,
        bottom: <SelectionToolbar selection={selection} shown={shown} />,
      }
    : {
        title: t('library.title'),
        headerActions: [
          {
            icon: ListChecks,
            label: t('library.select'),
            disabled: documents.length === 0,
            onPress: () => selection.set([]),
          },
          {
            icon: Trash,
            label: t('library.trash.title'),
            onPress: () => navigation.navigate('RecentlyDeleted'),
          },
          ...commands.header,
        ].map((command) => <IconButton key={command.label} {...command} />),
        bottom: !isTyping && <Toolbar commands={commands.toolbar} />,
      };

  return (
    <Screen {...frame} ground="surface">
      {content()}
      {commands.sheets}
    </Screen>
  );
}
