import type { FileFacts, InputFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { Extension } from '@folio/contract/formats';
import { openOffice } from '../ooxml/office-file';
import type { CallContext } from '../page/context';

/** By how the content type of the main part ends, before ".main+xml". */
const EXTENSIONS: [string, Extension][] = [
  ['wordprocessingml.document', 'docx'],
  ['wordprocessingml.template', 'dotx'],
  ['ms-word.document.macroenabled', 'docm'],
  ['ms-word.template.macroenabledtemplate', 'dotm'],
  ['spreadsheetml.sheet', 'xlsx'],
  ['spreadsheetml.template', 'xltx'],
  ['ms-excel.sheet.macroenabled', 'xlsm'],
  ['ms-excel.template.macroenabled', 'xltm'],
  ['presentationml.presentation', 'pptx'],
  ['presentationml.slideshow', 'ppsx'],
  ['presentationml.template', 'potx'],
  ['ms-powerpoint.presentation.macroenabled', 'pptm'],
];

export async function officeFacts(
  context: CallContext,
  file: InputFile & { password?: string },
): Promise<Omit<FileFacts, 'encrypted'>> {
  const office = await openOffice(context, file);
  const mainPart = await office.mainPart();
  const contentType = (await office.contentTypeOf(mainPart))?.toLowerCase();
  const extension = EXTENSIONS.find(([ending]) => contentType?.endsWith(`${ending}.main+xml`))?.[1];
  if (!extension) throw new FolioError('unknownFormat', `The main part is of the type ${contentType}.`);

  // Reading the part checks it against its checksum.
  await office.readBytes(mainPart);
  const slides = (await office.relationships(mainPart)).filter(({ kind }) => kind === 'slide');
  return { extension, pageCount: slides.length > 0 ? slides.length : undefined };
}
