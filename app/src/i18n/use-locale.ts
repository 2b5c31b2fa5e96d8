import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import { resolveLocale, type Locale } from './locale';

export function useLocale(): Locale {
  const { preferences, services } = useFolio();
  const choice = useStore(preferences, (state) => state.language);
  return useMemo(() => resolveLocale(choice, services.device.locales()), [choice, services]);
}
