import { useEffect, useEffectEvent } from 'react';
import { importAll } from '../../documents/import-all';
import type { IncomingFile } from '../../services/exchange';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation } from '../../shell/routes';

/** Imports what other apps hand over, and returns a function that imports from a picker. A single file opens at once. */
export function useImport(): (pick: () => Promise<IncomingFile[]>) => void {
  const folio = useFolio();
  const navigation = useAppNavigation();

  async function receive(files: IncomingFile[]): Promise<void> {
    const [document] = await importAll(folio, files);
    if (document && files.length === 1) navigation.push('Viewer', { documentId: document.id });
  }

  const receiveFromOtherApp = useEffectEvent(receive);
  useEffect(() => folio.services.inbox.listen((files) => receiveFromOtherApp(files)), [folio]);

  return (pick) => folio.attempt(async () => receive(await pick()));
}
