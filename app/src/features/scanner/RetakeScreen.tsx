import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../shell/routes';
import { CameraScreen } from './camera/CameraScreen';
import { useScan } from './use-scan';

export function RetakeScreen({ route, navigation }: ScreenProps<'ScanRetake'>): ReactNode {
  const { t } = useTranslation();
  const { scan, pages } = useScan();
  const [index] = useState(() => pages.findIndex(({ id }) => id === route.params.pageId));

  async function replacePage(path: string): Promise<void> {
    await scan.addPhoto(path, scan.pages[index]?.id);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CameraScreen
      title={t('scanner.retake')}
      hint={t('scanner.hint', { page: index + 1 })}
      onPhoto={replacePage}
    />
  );
}
