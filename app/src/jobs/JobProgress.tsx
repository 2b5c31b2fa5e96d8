import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The sheet that shows the running job, with Cancel. */
export function JobProgress(): ReactNode {
  const { t } = useTranslation();
  const { jobs } = useFolio();
  const job = useStore(jobs.state, (state) =>
    state.jobs.find(({ status }) => status === 'running' || status === 'queued'),
  );
  if (!job) return null;
  return (
    <Sheet title={job.title}>
      <ProgressBar label={job.title} share={job.progress > 0 ? job.progress : undefined} />
      {job.step !== undefined && (
        <Text variant="detail" color="mutedText">
          {job.step}
        </Text>
      )}
      <Button kind="secondary" label={t('cancel')} onPress={() => jobs.cancel(job.id)} />
    </Sheet>
  );
}
