import { usePreventRemove } from '@react-navigation/native';
import { useFolio } from '../shell/folio-context';
import { useAppNavigation } from '../shell/routes';

/** Asks before the user leaves work that is stored nowhere. Opening a result asks nothing. */
export function useDiscardQuestion(hasWork: boolean, question: { title: string; message?: string }): void {
  const { confirm, attempt, t } = useFolio();
  const navigation = useAppNavigation();

  usePreventRemove(hasWork, ({ data: { action } }) =>
    attempt(async () => {
      const opensResult = action.type === 'RESET';
      if (opensResult || (await confirm({ ...question, action: t('editing.discard'), isDestructive: true })))
        navigation.dispatch(action);
    }),
  );
}
