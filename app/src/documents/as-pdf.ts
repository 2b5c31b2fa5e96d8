// Every tool that works on PDF pages gets its input through here.
import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf, type Extension } from '@folio/contract/formats';
import type { JobTools } from '../jobs/job';

type AsPdf = (file: DocumentFile, tools: Pick<JobTools, 'call' | 'out'>) => Promise<DocumentFile>;

/** Whether the PDF tools take a Document or a file. */
export function canBecomePdf(file: { extension: Extension }): boolean {
  return formatOf(file) === 'pdf';
}

/** An unlocked file as a PDF under the same password. A merge calls this for each of its inputs, with one folder. */
export const asPdf: AsPdf = (file) =>
  canBecomePdf(file) ? Promise.resolve(file) : Promise.reject(new FolioError('unknownFormat'));

/** Whether a file's own format can take a password. */
export function takesPassword(file: { extension: Extension }): boolean {
  return ['pdf', 'docx', 'xlsx', 'pptx'].includes(formatOf(file));
}

export const asProtectable: AsPdf = (file, tools) =>
  takesPassword(file) ? Promise.resolve(file) : asPdf(file, tools);
