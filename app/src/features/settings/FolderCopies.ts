import { useEffect } from 'react';
import type { Document } from '../../documents/document';
import { fileNameOf } from '../../documents/names';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { createQueue } from '../../storage/queue';

/** Copies each new Document into the folder that the user has picked, if there is one. */
export function FolderCopies(): null {
  const folio = useFolio();
  useEffect(() => {
    const inTurn = createQueue();
    const launchedAt = new Date().toISOString();
    const seen = new Set<string>();
    return folio.library.state.subscribe(({ documents }) => {
      for (const document of documents.filter(
        ({ id, createdAt }) => createdAt >= launchedAt && !seen.has(id),
      )) {
        seen.add(document.id);
        folio.attempt(() => inTurn(() => copyToFolder(folio, document)));
      }
    });
  }, [folio]);
  return null;
}

async function copyToFolder({ services, preferences, inform, t }: Folio, document: Document): Promise<void> {
  const folder = preferences.getState().saveFolder;
  if (!folder || document.isBlank) return;
  try {
    await services.folders?.copyInto(folder, { path: document.localPath, fileName: fileNameOf(document) });
  } catch (error) {
    console.warn('A copy to the save folder failed.', error);
    // Otherwise a split into fifty files would give fifty of these dialogs.
    preferences.setState({ saveFolder: null });
    await inform({
      title: t('settings.saving.failed', { name: document.name, folder: folder.name }),
      message: t('settings.saving.failedMessage'),
    });
  }
}
