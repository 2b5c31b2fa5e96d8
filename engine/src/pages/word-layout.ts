import { FolioError, withCode } from '@folio/contract/errors';
import type { DocxDocument, LoadOptions } from '@silurus/ooxml/docx';
import { sourceOf, type CallContext } from '../page/context';
import { facesIn } from '../word/look/faces';
import type { WordFile } from '../word/open';
import { bundledFonts, layoutInput } from './office-layout';

export function failLayout(error: unknown): never {
  throw withCode(error, 'layoutFailed');
}

/** The library gives the thread back every few milliseconds, and stops when the call is cancelled. */
export async function layOutWord(
  context: CallContext,
  file: WordFile,
  wishes: LoadOptions,
): Promise<DocxDocument> {
  const [{ DocxDocument, fontResolver }, { zip, options }] = await Promise.all([
    import('./word-library'),
    layoutInput(context, file.zip, file.looks.word.office, 'docx'),
  ]);
  const fonts = [fontResolver(bundledFonts(context.assets, facesIn(file.looks)))];
  const word = await DocxDocument.load(zip, { ...options, ...wishes, fonts }).catch(failLayout);
  // The library would draw a page with its error message in place of the document.
  const [failure] = word.partFailures;
  if (!failure) return word;
  word.destroy();
  throw new FolioError('fileCorrupt', failure.message);
}

export async function layOutWholeWord(
  context: CallContext,
  file: WordFile,
  wishes: LoadOptions,
): Promise<DocxDocument> {
  try {
    return await layOutWord(context, file, wishes);
  } catch (error) {
    // On rare files, floating objects push the text that anchors them from page to page without end.
    if (!String(error).includes('NON_CONVERGENCE')) throw error;
    const { withoutFloats } = await import('./word-without-floats');
    const zip = sourceOf(await withoutFloats(file.looks.word));
    return layOutWord(context, { ...file, zip }, wishes);
  }
}
