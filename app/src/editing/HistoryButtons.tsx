import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';

interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onStep: (step: 'undo' | 'redo') => void;
}

export function HistoryButtons({ canUndo, canRedo, onStep }: HistoryButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon={Undo} label={t('undo')} disabled={!canUndo} onPress={() => onStep('undo')} />
      <IconButton icon={Redo} label={t('redo')} disabled={!canRedo} onPress={() => onStep('redo')} />
    </>
  );
}
