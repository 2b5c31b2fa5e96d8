// A new document starts as an empty one in the Library, so that it has drafts like any other.
import { outputFolder } from '@folio/contract/engine/files';
import { wordEngine } from '@folio/contract/engine/word';
import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import type { Document } from '../../documents/document';
import { Draft } from '../../editing/draft';
import { resolveLocale } from '../../i18n/locale';
import type { Folio } from '../../shell/folio';

export function addBlankDocument({
  storage,
  library,
  jobPage,
  preferences,
  services,
  t,
}: Folio): Promise<Document> {
  const { locale } = resolveLocale(preferences.getState().language, services.device.locales());
  const taken = new Set(library.documents.map(({ name }) => name));
  let name: string = t('wordEditor.newName');
  for (let count = 2; taken.has(name); count++) name = `${t('wordEditor.newName')} ${count}`;

  return storage.inScratch(async (folder) =>
    library.add({
      name,
      file: await jobPage.call(wordEngine, 'createBlank', { locale, out: outputFolder(folder) }),
    }),
  );
}

/** Once the editor is left, what was saved takes the empty document's name and place. */
export async function retireBlankDocument({ library, storage }: Folio, id: string): Promise<void> {
  const blank = library.find(id);
  if (!blank || (await new Draft(storage, blank, wordEditorEngine.name).find())) return;
  await library.deleteForGood(blank);
  const saved = library.documents.find(({ parentId }) => parentId === id);
  if (saved) await library.update(saved, { name: blank.name, parentId: undefined });
}
