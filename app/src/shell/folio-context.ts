import { createContext, use } from 'react';
import type { Folio } from './folio';

export const FolioContext = createContext<Folio | undefined>(undefined);

export function useFolio(): Folio {
  const folio = use(FolioContext);
  if (!folio) throw new Error('This component must be inside the app.');
  return folio;
}
