import type { Pdf } from '../file/pdf';

/** For a file that must not tell of the whole document. The metadata goes too, as it describes the attachments. */
export function removeAttachments({ catalog }: Pdf): void {
  catalog.remove('AF', 'Metadata', 'Collection');
  catalog.dict('Names')?.remove('EmbeddedFiles');
}
