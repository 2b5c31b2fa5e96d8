// A new document starts as an empty one in the Library, so that it has drafts like any other.
import type { Engine } from '@folio/contract/engine/define';
import type { EditorCalls } from '@folio/contract/engine/editor';
import { outputFolder, type OutputFolder, type WrittenDocument } from '@folio/contract/engine/files';
import { useEffect } from 'react';
import type { Document } from '../documents/document';
import type { Folio } from '../shell/folio';
import { useFolio } from '../shell/folio-context';
import { Draft } from './draft';

/** `wantedName` gets a number if it is taken. */
export function addBlank(
  { storage, library }: Folio,
  wantedName: string,
  write: (out: OutputFolder) => Promise<WrittenDocument>,
): Promise<Document> {
  const taken = new Set(library.documents.map(({ name }) => name));
  let name = wantedName;
  for (let count = 2; taken.has(name); count++) name = `${wantedName} ${count}`;
  return storage.inScratch(async (folder) =>
    library.add({ name, isBlank: true, file: await write(outputFolder(folder)) }),
  );
}

/** Once the editor of a new document is left, what was saved takes the empty document's name and place. */
export function useRetiringBlank(
  documentId: string,
  engine: Engine<EditorCalls>,
  isNew: boolean | undefined,
): void {
  const folio = useFolio();
  useEffect(
    () => (isNew ? () => folio.attempt(() => retire(folio, documentId, engine)) : undefined),
    [folio, documentId, engine, isNew],
  );
}

async function retire({ library, storage }: Folio, id: string, engine: Engine<EditorCalls>): Promise<void> {
  const blank = library.find(id);
  if (!blank || (await new Draft(storage, blank, engine.name).find())) return;
  await library.deleteForGood(blank);
  const saved = library.documents.find(({ parentId }) => parentId === id);
  if (saved) await library.update(saved, { name: blank.name, parentId: undefined });
}
