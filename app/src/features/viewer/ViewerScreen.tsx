import { viewerEngine } from '@folio/contract/engine/viewer';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../documents/use-documents';
import { SurfaceView } from '../../engine/SurfaceView';
import { useFind } from '../../engine/use-find';
import { useLinkQuestion } from '../../engine/use-link-question';
import type { ScreenProps } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { FindBar } from '../../ui/FindBar';
import { Screen } from '../../ui/Screen';
import { DocumentMenu } from '../library';
import { ViewerSelection } from '../sheet-editor';
import { PageControls } from './PageControls';
import { SheetTabs } from './SheetTabs';
import { useDocumentCommands } from './use-document-commands';
import { useViewer, type Viewer } from './use-viewer';
import { ViewerToolbar } from './ViewerToolbar';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>): ReactNode {
  const { t } = useTranslation();
  const document = useDocument(route.params.documentId);
  const viewer = useViewer(document, route.params.passage);
  const commandsIn = useDocumentCommands(document, viewer);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [firstQuery, setFirstQuery] = useState(route.params.query);
  useLinkQuestion(viewer.surface.page);

  const headerActions = (
    <>
      {viewer.view && document.format !== 'image' && (
        <IconButton icon={Search} label={t('find.label')} onPress={() => setFirstQuery('')} />
      )}
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsMenuOpen(true)} />
    </>
  );
  const bottom = (
    <>
      <SheetTabs viewer={viewer} />
      {viewer.view && firstQuery !== undefined ? (
        <Find viewer={viewer} firstQuery={firstQuery} onClose={() => setFirstQuery(undefined)} />
      ) : (
        <ViewerToolbar document={document} commandsIn={commandsIn} />
      )}
    </>
  );

  return (
    <Screen title={document.name} headerActions={headerActions} bottom={bottom}>
      <SurfaceView surface={viewer.surface}>
        <PageControls document={document} viewer={viewer} />
        <ViewerSelection page={viewer.surface.page} />
      </SurfaceView>
      {isMenuOpen && (
        <DocumentMenu
          document={document}
          moreCommands={commandsIn('menu')}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

function Find({
  viewer,
  firstQuery,
  onClose,
}: {
  viewer: Viewer;
  firstQuery: string;
  onClose: () => void;
}): ReactNode {
  const find = useFind(viewer.surface.page, viewerEngine, firstQuery);
  return <FindBar {...find} onClose={onClose} />;
}
