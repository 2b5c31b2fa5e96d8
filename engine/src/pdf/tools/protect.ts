import { loadPdf, newProtection } from '../file/load';
import { savePdf } from '../file/save';
import type { Tool } from './tool';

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
  const zip = await source.read(0, source.sizeBytes);
  return writeOffice(context, out, { zip, extension: file.extension, password: newPassword });
};

export const protect: Tool<'protect'> = (params, context) =>
  params.file.extension === 'pdf' ? protectPdf(params, context) : protectOffice(params, context);
