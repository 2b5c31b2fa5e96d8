import type { Crop } from '@folio/contract/engine/detect';
import type { IdKind } from '@folio/contract/engine/scan-id';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardQuestion } from '../../editing/use-discard-question';
import { useFolio } from '../../shell/folio-context';
import { TextButton } from '../../ui/Button';
import { Segments } from '../../ui/Choices';
import { CameraScreen, CornersScreen } from '../scanner';
import { BlackOutScreen } from './BlackOutScreen';
import { FinishScreen } from './FinishScreen';
import { aspectOf } from './id-shape';
import type { SideTask } from './SideCard';
import { useSides, type SideName } from './use-sides';

/** Leads from the front to the back and on to the form, and from there to whatever a side still needs. */
export function IdCopyScreen(): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const [kind, setKind] = useState<IdKind>('card');
  const [watermark, setWatermark] = useState(t('idCopy.firstWatermark'));
  const [step, setStep] = useState<{ task: SideTask; name: SideName } | undefined>({
    task: 'photo',
    name: 'front',
  });
  const [wasBackOffered, setWasBackOffered] = useState(false);
  const copy = useSides(kind);
  const { front } = copy.sides;
  useDiscardQuestion(front !== undefined && (step === undefined || step.task === 'photo'), {
    title: t('idCopy.leaveTitle'),
    message: t('idCopy.leaveMessage'),
  });

  function endStep(): void {
    setStep(kind === 'card' && !wasBackOffered ? { task: 'photo', name: 'back' } : undefined);
    setWasBackOffered(true);
  }

  if (!step) {
    return (
      <FinishScreen
        {...copy}
        kind={kind}
        watermark={watermark}
        onChangeWatermark={setWatermark}
        onTask={(task, name) => setStep({ task, name })}
      />
    );
  }

  const { task, name } = step;
  const side = copy.sides[name];
  if (side && task === 'blackOut') {
    return (
      <BlackOutScreen
        side={side}
        kind={kind}
        onChange={(changed) => copy.setSide(name, changed)}
        onDone={endStep}
      />
    );
  }
  if (side && task === 'corners') {
    const keepCrop = (crop: Crop): void =>
      attempt(() => copy.recut(name, { ...side, crop }).finally(endStep));
    return (
      <CornersScreen
        photoPath={side.photoPath}
        hint={t(`idCopy.cornerHints.${kind}`)}
        crop={side.crop}
        onDone={keepCrop}
      />
    );
  }

  async function keepPhoto(path: string): Promise<void> {
    if (await copy.setPhoto(name, path)) endStep();
    else setStep({ task: 'corners', name });
  }

  const kinds = (['card', 'passport'] as const).map((value) => ({
    value,
    label: t(`idCopy.kinds.${value}`),
  }));
  return (
    <CameraScreen
      title={t('idCopy.title')}
      hint={t(`idCopy.hints.${kind === 'passport' ? kind : name}`)}
      guideAspect={aspectOf(kind)}
      onPhoto={keepPhoto}
      options={
        !front && <Segments label={t('idCopy.kind')} options={kinds} value={kind} onChange={setKind} />
      }
      next={(isBusy) =>
        front && <TextButton label={t(side ? 'cancel' : 'idCopy.skip')} disabled={isBusy} onPress={endStep} />
      }
    />
  );
}
