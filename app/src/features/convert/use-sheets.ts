import { convertEngine, type SheetToExport } from '@folio/contract/engine/convert';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Document } from '../../documents/document';
import { useFolio } from '../../shell/folio-context';
import { toggled } from '../../ui/list-edits';

export interface SheetChoice {
  all: SheetToExport[];
  /** Nothing until the workbook has been read, and for other formats. */
  chosen: SheetToExport[] | undefined;
  toggle: (name: string) => void;
  error: Error | null;
}

/** Which of a workbook's sheets are to be converted. At first, all are. */
export function useSheets(document: Document): SheetChoice {
  const { jobPage, passwords } = useFolio();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { data, error } = useQuery({
    queryKey: ['sheetsToExport', document.id],
    queryFn: async () =>
      jobPage.call(convertEngine, 'listSheets', { file: await passwords.unlock(document) }),
    enabled: document.format === 'xlsx',
    gcTime: 0,
  });
  return {
    all: data ?? [],
    chosen: data?.filter(({ name }) => !leftOut.includes(name)),
    toggle: (name) => setLeftOut((names) => toggled(names, name)),
    error,
  };
}
