import { importFile } from '@folio/app/src/documents/import';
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

export async function addSamples(folio: Folio): Promise<void> {
  for (const [name, module] of Object.entries(SAMPLES)) {
    const response = await fetch(Asset.fromModule(module).uri);
    await importFile(folio, incomingBlob(folio.services.files, name, await response.blob()));
  }
}
