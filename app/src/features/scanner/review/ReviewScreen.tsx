import { ROTATIONS } from '@folio/contract/engine/scan';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolio } from '../../../shell/folio-context';
import type { ScreenProps } from '../../../shell/routes';
import { IconButton } from '../../../ui/Button';
import type { Command } from '../../../ui/command';
import { SaveButton } from '../../../ui/SaveButton';
import { Screen } from '../../../ui/Screen';
import { Toolbar } from '../../../ui/Toolbar';
import { CornersScreen } from '../corners/CornersScreen';
import type { ScanPage } from '../scan-session';
import { useScan } from '../use-scan';
import { FilterChoice } from './FilterChoice';
import { OrderScreen } from './OrderScreen';
import { PagePager } from './PagePager';
import { SaveSheet } from './SaveSheet';

export function ReviewScreen({ navigation }: ScreenProps<'ScanReview'>): ReactNode {
  const { t } = useTranslation();
  const { attempt, confirm } = useFolio();
  const { scan, pages } = useScan();
  const [wantedIndex, setIndex] = useState(0);
  const [step, setStep] = useState<'corners' | 'order' | 'save'>();
  const endStep = (): void => setStep(undefined);
  useEffect(() => attempt(() => scan.change({ status: 'reviewing' })), [attempt, scan]);

  const index = Math.min(wantedIndex, pages.length - 1);
  const page = pages[index];
  if (!page) return null;

  const change = (changes: Partial<ScanPage>): void => attempt(() => scan.changePage(page, changes));

  async function deletePage(): Promise<void> {
    const isSure = await confirm({
      title: t('scanner.deleteQuestion', { page: index + 1 }),
      action: t('scanner.deletePage'),
      isDestructive: true,
    });
    if (!isSure) return;
    if (pages.length === 1) navigation.goBack();
    await scan.setPages(pages.filter((other) => other !== page));
  }

  if (step === 'order') return <OrderScreen onOpenPage={setIndex} onDone={endStep} />;
  if (step === 'corners') {
    const keepCrop = (crop: ScanPage['crop']): void => {
      if (crop !== page.crop) change({ crop });
      endStep();
    };
    return <CornersScreen photoPath={page.imagePath} crop={page.crop} onDone={keepCrop} />;
  }

  const turned = ROTATIONS.find((rotation) => rotation > page.rotation) ?? 0;
  const commands: Command[] = [
    { icon: Crop, label: t('scanner.corners.label'), onPress: () => setStep('corners') },
    { icon: RotateCw, label: t('scanner.rotate'), onPress: () => change({ rotation: turned }) },
    {
      icon: Camera,
      label: t('scanner.retake'),
      onPress: () => navigation.navigate('ScanRetake', { pageId: page.id }),
    },
    {
      icon: LayoutGrid,
      label: t('scanner.reorder'),
      disabled: pages.length < 2,
      onPress: () => setStep('order'),
    },
    { icon: Trash, label: t('delete'), isDestructive: true, onPress: () => attempt(deletePage) },
  ];

  return (
    <Screen
      title={t('pageOf', { page: index + 1, pageCount: pages.length })}
      headerActions={
        <>
          <IconButton icon={Plus} label={t('scanner.addPage')} onPress={() => navigation.goBack()} />
          <SaveButton onPress={() => setStep('save')} />
        </>
      }
      bottom={
        <>
          <FilterChoice page={page} />
          <Toolbar commands={commands} />
        </>
      }
    >
      <PagePager pages={pages} index={index} onChangeIndex={setIndex} />
      {step === 'save' && <SaveSheet onClose={endStep} />}
    </Screen>
  );
}
