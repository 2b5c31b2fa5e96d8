import { FolioError } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import { loadPdf, newProtection } from '../file/load';
import { savePdf } from '../file/save';
import type { Tool } from './tool';

/** A phone could not open a larger one again, as it is decrypted whole. docs/pdf.md has the measurements. */
const MAX_OFFICE_MEGABYTES = 30;

const protectPdf: Tool<'protect'> = async ({ file, out, newPassword }, context) => {
  const pdf = await loadPdf(context, file);
  return savePdf(context, out, {
    ...pdf,
    protection: newPassword ? await newProtection(newPassword) : undefined,
  });
};

const protectOffice: Tool<'protect'> = async ({ file, out, newPassword }, context) => {
  const { openOfficeZip, writeOffice } = await import('../../ooxml/office-file');
  const source = await openOfficeZip(context, file);
  if (newPassword && source.sizeBytes > MAX_OFFICE_MEGABYTES * MEGABYTE) {
    throw new FolioError('tooLargeToProtect', 'The Office file is too large.', {
      limit: MAX_OFFICE_MEGABYTES,
    });
  }
  const zip = await source.read(0, source.sizeBytes);
  return writeOffice(context, out, { zip, extension: file.extension, password: newPassword });
};

export const protect: Tool<'protect'> = (params, context) =>
  params.file.extension === 'pdf' ? protectPdf(params, context) : protectOffice(params, context);
