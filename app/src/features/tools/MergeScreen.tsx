import { useMutation } from '@tanstack/react-query';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { DocumentCard } from '../../documents/DocumentCard';
import { DocumentPicker } from '../../documents/DocumentPicker';
import { useDocuments } from '../../documents/use-documents';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { ActionBar, Screen } from '../../ui/Screen';
import { moved, SortableGrid } from '../../ui/SortableGrid';
import { Text } from '../../ui/Text';
import { mergeObstacle, prepareMerge } from './merge';
import { toggled } from './page-order';

export function MergeScreen({ route }: ScreenProps<'Merge'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const run = useJob();
  const all = useDocuments();
  const [ids, setIds] = useState(route.params.documentIds);
  const [isPicking, setIsPicking] = useState(ids.length === 1);
  const documents = ids.flatMap((id) => all.find((document) => document.id === id) ?? []);
  const obstacle = mergeObstacle(t, documents);
  const toggle = ({ id }: Document): void => setIds((current) => toggled(current, id));
  const merge = useMutation({
    mutationFn: async () => run(await prepareMerge(folio, documents)),
    onError: folio.showError,
  });

  return (
    <Screen
      title={t('pdfTools.merge.title')}
      isNarrow
      bottom={
        <ActionBar>
          <Button
            label={t('pdfTools.merge.title')}
            disabled={obstacle !== undefined}
            isBusy={merge.isPending}
            onPress={() => merge.mutate()}
          />
        </ActionBar>
      }
    >
      <SortableGrid
        items={documents}
        keyOf={({ id }) => id}
        columns={1}
        onMove={(from, to) => setIds(moved(documents, from, to).map(({ id }) => id))}
        header={
          obstacle ? <Notice kind="warning" message={obstacle} /> : <Explanations documents={documents} />
        }
        footer={
          <Button
            kind="secondary"
            icon={Plus}
            label={t('pdfTools.merge.add')}
            onPress={() => setIsPicking(true)}
          />
        }
        renderItem={(document, _, moves) => (
          <DocumentCard
            {...moves}
            document={document}
            leading={<Icon shape={GripVertical} color="mutedText" />}
            trailing={
              <IconButton
                icon={X}
                label={t('pdfTools.merge.remove', { name: document.name })}
                onPress={() => toggle(document)}
              />
            }
          />
        )}
      />
      {isPicking && (
        <DocumentPicker
          title={t('pdfTools.merge.add')}
          accepts={() => true}
          selectedIds={ids}
          onPick={toggle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

function Explanations({ documents }: { documents: Document[] }): ReactNode {
  const { t } = useTranslation();
  const firstProtected = documents.find(({ encrypted }) => encrypted);
  return (
    <>
      {documents.some(({ format }) => format !== 'pdf') && <Notice message={t('pdfTools.resultIsPdf')} />}
      {firstProtected && (
        <Notice message={t('pdfTools.merge.takesPassword', { name: firstProtected.name })} />
      )}
      <Text variant="detail" color="mutedText">
        {t('pdfTools.merge.hint')}
      </Text>
    </>
  );
}
