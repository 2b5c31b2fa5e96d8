// Every tool that works on PDF pages gets its input through here.
import { convertEngine } from '@folio/contract/engine/convert';
import { inputFile, type DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf, type Extension } from '@folio/contract/formats';
import type { JobTools } from '../jobs/job';

type AsPdf = (
  file: DocumentFile,
  tools: Pick<JobTools, 'call' | 'out'> & { locale?: string },
) => Promise<DocumentFile>;

/** An unlocked file as a PDF under the same password. A merge calls this for each of its inputs, with one folder. */
export const asPdf: AsPdf = async (file, { call, out, locale }) => {
  if (formatOf(file) === 'pdf') return file;
  const [pdf] = await call(convertEngine, 'convert', { files: [file], to: 'pdf', out, locale });
  if (!pdf) throw new FolioError('nothingToConvert');
  return { ...inputFile(pdf.path), extension: 'pdf', password: file.password };
};

/** Whether a file's own format can take a password. */
export function takesPassword(file: { extension: Extension }): boolean {
  return ['pdf', 'docx', 'xlsx', 'pptx'].includes(formatOf(file));
}

export const asProtectable: AsPdf = (file, tools) =>
  takesPassword(file) ? Promise.resolve(file) : asPdf(file, tools);
