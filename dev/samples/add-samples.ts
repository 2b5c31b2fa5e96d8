import { importFile } from '@folio/app/src/documents/import';
import type { IncomingFile } from '@folio/app/src/services/exchange';
import type { Folio } from '@folio/app/src/shell/folio';
import { Asset } from 'expo-asset';
import { incomingBlob } from '../stand-ins/blobs';
import form from './application-form.pdf';
import notes from './meeting-notes.txt';
import plan from './project-plan.pptx';
import quotation from './quotation.xlsx';
import receipt from './receipt.jpg';
import contract from './service-contract.docx';

const SAMPLES = {
  'Meeting notes.txt': notes,
  'Kassenbon.jpg': receipt,
  'Project plan.pptx': plan,
  'Angebot 2027-014.xlsx': quotation,
  'Antrag Parkausweis.pdf': form,
  'Service contract.docx': contract,
};

export function fetchSamples({ services }: Folio): Promise<IncomingFile[]> {
  return Promise.all(
    Object.entries(SAMPLES).map(async ([name, module]) => {
      const response = await fetch(Asset.fromModule(module).uri);
      return incomingBlob(services.files, name, await response.blob());
    }),
  );
}

export async function addSamples(folio: Folio): Promise<void> {
  for (const sample of await fetchSamples(folio)) await importFile(folio, sample);
}
