import { hasCode } from '@folio/contract/errors';
import type { Document } from '../../documents/document';
import type { Folio } from '../../shell/folio';

/** Asks first, and tells whether the user agreed. */
export async function deleteForGood(folio: Folio, documents: Document[], warning: string): Promise<boolean> {
  const { library, confirm, t } = folio;
  const isConfirmed = await confirm({
    title: t('library.trash.confirm', { count: documents.length }),
    message: warning,
    action: t('delete'),
    isDestructive: true,
  });
  if (isConfirmed) await Promise.all(documents.map((document) => library.deleteForGood(document)));
  return isConfirmed;
}

/** On a disk too full to note the move, offers to delete for good. Tells whether the Documents have left the Library. */
export async function moveToTrash(folio: Folio, documents: Document[]): Promise<boolean> {
  try {
    await Promise.all(documents.map((document) => folio.library.moveToTrash(document)));
    return true;
  } catch (error) {
    if (!hasCode(error, 'diskFull')) throw error;
    return deleteForGood(folio, documents, folio.t('library.trash.noRoom'));
  }
}
