import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { answerRecognition } from '../../engine/recognition';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { Scan, type PagePreview } from './scan';
import type { ScanPage, ScanSession } from './scan-session';

const scans = new WeakMap<Folio, Scan>();

/** The app's scan in progress, which the scanner's screens share. */
export function scanOf(folio: Folio): Scan {
  const scan =
    scans.get(folio) ?? new Scan(folio.storage, folio.jobPage.call, [answerRecognition(folio.services)]);
  scans.set(folio, scan);
  return scan;
}

/** Loads the scan at launch, so that photos which a sudden end left over don't wait for the next scan to go. */
export function ScanResident(): null {
  const folio = useFolio();
  useEffect(() => folio.attempt(() => scanOf(folio).load()), [folio]);
  return null;
}

export function useScan(): ScanSession & { scan: Scan } {
  const scan = scanOf(useFolio());
  return { ...useStore(scan.session), scan };
}

/** While a changed page is being drawn, it gives the picture from before. */
export function usePreview(page: ScanPage): UseQueryResult<PagePreview> {
  const scan = scanOf(useFolio());
  return useQuery({
    queryKey: ['scanPreview', page.id, page],
    queryFn: () => scan.previewOf(page),
    placeholderData: (previous, query) => (query?.queryKey[1] === page.id ? previous : undefined),
    staleTime: 'static',
  });
}
