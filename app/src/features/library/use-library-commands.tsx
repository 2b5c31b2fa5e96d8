import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPicker } from '../../documents/DocumentPicker';
import type { DocumentAction, LibraryAction } from '../../shell/feature';
import { useFolio } from '../../shell/folio-context';
import { useOffer } from '../../shell/use-offer';
import type { Command } from '../../ui/command';
import { useMenus } from '../../ui/use-menus';
import { useImport } from './use-import';

interface LibraryCommands {
  header: Command[];
  toolbar: Command[];
  /** What an empty Library suggests. */
  firstSteps: Command[];
  /** The sheets that these commands have opened. */
  sheets: ReactNode;
}

export function useLibraryCommands(): LibraryCommands {
  const { t } = useTranslation();
  const { features, services } = useFolio();
  const offer = useOffer();
  const { menu, openMenu } = useMenus();
  const importFrom = useImport();
  const [tool, setTool] = useState<DocumentAction>();

  const commandsIn = (group: LibraryAction['group']): Command[] =>
    features
      .flatMap((feature) => feature.libraryActions ?? [])
      .filter((action) => action.group === group)
      .map((action) => offer(action, {}));

  const toolsThatNeedADocument = features
    .flatMap((feature) => feature.documentActions ?? [])
    .filter((action) => action.group === 'tools')
    .map((action) => offer({ ...action, run: () => setTool(action) }, {}));

  const firstSteps = [
    ...menu(Download, t('library.import'), [
      {
        icon: Folder,
        badge: 'accent',
        label: t('library.fromFiles'),
        onPress: () => importFrom(services.inbox.pickFiles),
      },
      {
        icon: Images,
        badge: 'accent',
        label: t('library.fromPhotos'),
        onPress: () => importFrom(() => services.inbox.pickPhotos({ several: true })),
      },
    ]),
    ...commandsIn('scan'),
  ];

  return {
    header: commandsIn('header'),
    firstSteps,
    toolbar: [
      ...firstSteps,
      ...menu(FilePlus, t('library.create'), commandsIn('create')),
      ...menu(Wrench, t('tools'), [...commandsIn('tools'), ...toolsThatNeedADocument]),
    ],
    sheets: (
      <>
        {openMenu}
        {tool && (
          <DocumentPicker
            title={tool.label(t)}
            accepts={tool.appliesTo}
            onPick={(document) => offer(tool, { document }).onPress()}
            onClose={() => setTool(undefined)}
          />
        )}
      </>
    ),
  };
}
