import { useTranslation } from 'react-i18next';
import type { Command } from '../ui/command';
import type { Action } from './feature';
import { useFolio } from './folio-context';
import { useAppNavigation } from './routes';

/** Returns a function that turns a feature's action into a command for a toolbar or a sheet. */
export function useOffer(): <Subject>(action: Action<Subject>, subject: NoInfer<Subject>) => Command {
  const folio = useFolio();
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return ({ icon, color = 'accent', label, detail, run }, subject) => ({
    icon,
    badge: detail ? color : undefined,
    label: label(t),
    detail: detail?.(t),
    onPress: () => folio.attempt(() => run({ folio, navigation, ...subject })),
  });
}
