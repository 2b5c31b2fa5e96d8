import { useEffect } from 'react';
import { useFolio } from '../shell/folio-context';

/** Holds background work back for as long as the calling screen lives. */
export function usePausedBackground(): void {
  const { background } = useFolio();
  useEffect(() => background.pause(), [background]);
}
