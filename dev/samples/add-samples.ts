import { importFile } from '@folio/app/src/documents/import';
import type { Folio } from '@folio/app/src/shell/folio';
import { Asset } from 'expo-asset';
import { incomingBlob } from '../stand-ins/blobs';
import notes from './meeting-notes.txt';

const SAMPLES = {
  'Meeting notes.txt': notes,
};

export async function addSamples(folio: Folio): Promise<void> {
  for (const [name, module] of Object.entries(SAMPLES)) {
    const response = await fetch(Asset.fromModule(module).uri);
    await importFile(folio, incomingBlob(folio.services.files, name, await response.blob()));
  }
}
