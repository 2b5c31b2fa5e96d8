import { viewerEngine, type ViewPosition } from '@folio/contract/engine/viewer';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/Choices';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { PageGrid } from './PageGrid';
import type { Viewer } from './use-viewer';

const DEEPEST_INDENT = 4;

interface PagesSheetProps {
  documentId: string;
  viewer: Viewer;
  onAskForNumber: () => void;
  onClose: () => void;
}

/** Thumbnails of all pages, and the document's bookmarks if it has any. */
export function PagesSheet({ documentId, viewer, onAskForNumber, onClose }: PagesSheetProps): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'pages' | 'bookmarks'>('pages');
  const { data: bookmarks = [] } = useQuery({
    queryKey: ['bookmarks', documentId],
    queryFn: () => viewer.surface.page.call(viewerEngine, 'bookmarks', {}),
  });

  function go(position: ViewPosition): void {
    onClose();
    viewer.goTo(position);
  }

  return (
    <Sheet
      title={t('viewer.pages')}
      onClose={onClose}
      holdsList
      action={<Button kind="secondary" label={t('viewer.goToPage')} onPress={onAskForNumber} />}
    >
      {bookmarks.length > 0 && (
        <View style={styles.tabs}>
          <Segments
            label={t('viewer.pages')}
            options={(['pages', 'bookmarks'] as const).map((value) => ({
              value,
              label: t(`viewer.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'pages' ? (
        <PageGrid documentId={documentId} viewer={viewer} onPick={(page) => go({ page, offset: 0 })} />
      ) : (
        <FlatList
          data={bookmarks}
          renderItem={({ item: { title, depth, position } }) => (
            <View style={{ paddingLeft: Math.min(depth, DEEPEST_INDENT) * space.l }}>
              <Row label={title} value={String(position.page)} onPress={() => go(position)} />
            </View>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.l, paddingBottom: space.s } });
