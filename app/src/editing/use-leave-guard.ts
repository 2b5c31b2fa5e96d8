import { usePreventRemove } from '@react-navigation/native';
import { useFolio } from '../shell/folio-context';
import { useAppNavigation } from '../shell/routes';

interface WaysOut {
  /** Saves the copy and sees to it that the copy opens. */
  save: () => Promise<void>;
  discard?: () => Promise<void>;
}

/** Asks Save copy, Discard or Cancel when the screen is left with changes, by whatever route. */
export function useLeaveGuard(hasChanges: boolean, { save, discard }: WaysOut): void {
  const { services, attempt, t } = useFolio();
  const navigation = useAppNavigation();

  usePreventRemove(hasChanges, ({ data }) =>
    attempt(async () => {
      const choice = await services.dialogs.ask({
        title: t('editing.leaveTitle'),
        message: t('editing.leaveMessage'),
        choices: [
          { value: 'stay', label: t('cancel'), style: 'cancel' },
          { value: 'discard', label: t('editing.discard'), style: 'destructive' },
          { value: 'save', label: t('editing.saveCopy') },
        ],
      });
      if (choice === 'save') await save();
      if (choice !== 'discard') return;
      await discard?.();
      navigation.dispatch(data.action);
    }),
  );
}
