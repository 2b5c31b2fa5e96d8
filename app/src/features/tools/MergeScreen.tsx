import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { DocumentOrder } from '../../documents/DocumentOrder';
import { DocumentPicker } from '../../documents/DocumentPicker';
import { useDocumentsWithIds } from '../../documents/use-documents';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button, IconButton } from '../../ui/Button';
import { toggled } from '../../ui/list-edits';
import { Notice } from '../../ui/Notice';
import { ActionBar, Screen } from '../../ui/Screen';
import { mergeObstacle, prepareMerge } from './merge';

export function MergeScreen({ route }: ScreenProps<'Merge'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const run = useJob();
  const [ids, setIds] = useState(route.params.documentIds);
  const [isPicking, setIsPicking] = useState(ids.length === 1);
  const documents = useDocumentsWithIds(ids);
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
      <DocumentOrder
        documents={documents}
        onChange={setIds}
        hint={obstacle ? undefined : t('pdfTools.merge.hint')}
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
        trailing={(document) => (
          <IconButton
            icon={X}
            label={t('pdfTools.merge.remove', { name: document.name })}
            onPress={() => toggle(document)}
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
    </>
  );
}
