import { inputFile } from '@folio/contract/engine/files';
import { MAX_WATERMARK_LENGTH } from '@folio/contract/engine/pdf-tools';
import { idCopyEngine, type IdKind } from '@folio/contract/engine/scan-id';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { datedName } from '../../documents/names';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { SideCard, type SideTask } from './SideCard';
import { SIDE_NAMES, turnedOver, type SideName, type Sides } from './use-sides';

interface FinishScreenProps extends Pick<Sides, 'sides' | 'recut'> {
  kind: IdKind;
  watermark: string;
  onChangeWatermark: (text: string) => void;
  onTask: (task: SideTask, name: SideName) => void;
}

export function FinishScreen({
  sides,
  recut,
  kind,
  watermark,
  onChangeWatermark,
  onTask,
}: FinishScreenProps): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const startJob = useJob();
  const taken = SIDE_NAMES.flatMap((name) => (sides[name] ? [{ name, side: sides[name] }] : []));
  const copy = {
    sides: taken.map(({ side }) => ({ picture: inputFile(side.picture.path), blackBoxes: side.blackBoxes })),
    kind,
    watermark: watermark.trim(),
  };

  const save = (): Promise<unknown> =>
    startJob({
      kind: 'scan',
      title: t('idCopy.saving'),
      inputs: [],
      work: async ({ call, out }) => [
        {
          name: datedName(t('idCopy.title'), new Date()),
          file: await call(idCopyEngine, 'writeCopy', { ...copy, out }),
        },
      ],
    });

  return (
    <FormScreen
      title={t('idCopy.title')}
      action={<Button label={t('scanner.savePdf')} onPress={() => attempt(save)} />}
    >
      <TextField
        label={t('idCopy.watermark')}
        hint={t('idCopy.watermarkHint')}
        value={watermark}
        onChangeText={onChangeWatermark}
        maxLength={MAX_WATERMARK_LENGTH}
      />
      {taken.map(({ name, side }) => (
        <SideCard
          key={name}
          title={t(kind === 'passport' ? 'idCopy.kinds.passport' : `idCopy.sides.${name}`)}
          side={side}
          kind={kind}
          watermark={copy.watermark}
          onTask={(task) => onTask(task, name)}
          onTurnOver={() => attempt(() => recut(name, turnedOver(side)))}
        />
      ))}
      {kind === 'card' && !sides.back && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('idCopy.addBack')}
          onPress={() => onTask('photo', 'back')}
        />
      )}
      <Notice message={t('idCopy.privacy')} />
    </FormScreen>
  );
}
