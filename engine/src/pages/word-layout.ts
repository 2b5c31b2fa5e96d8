import { FolioError, hasCode, withCode } from '@folio/contract/errors';
import type { DocxDocument, LoadOptions } from '@silurus/ooxml/docx';
import type { CallContext } from '../page/context';
import { relatedParts, textPartsOf, type WordDocument } from '../word/document';
import { facesIn } from '../word/look/faces';
import type { WordFile } from '../word/open';
import { bundledFonts, layoutInput } from './office-layout';
import { DELETED_MARK, withDeletedItemsUncounted } from './rewrites/deleted-items';
import { withoutFloats } from './rewrites/floats';
import { withListStarts } from './rewrites/list-starts';
import { USUAL_MAIN_PART, withUsualMainPart } from './rewrites/main-part';
import { rewritten, type Rewrite } from './rewrites/rewrite';
import { withSmartArtAsShapes } from './rewrites/smart-art';

export function failLayout(error: unknown): never {
  throw withCode(error, 'layoutFailed');
}

function rewritesFor(word: WordDocument): Rewrite[] {
  const rewrites: Rewrite[] = [];
  if (word.body.part.name !== USUAL_MAIN_PART) rewrites.push(withUsualMainPart);
  if (textPartsOf(word).some(({ source }) => DELETED_MARK.test(source)))
    rewrites.push(withDeletedItemsUncounted);
  if (word.numbering.hasUnstatedStart()) rewrites.push(withListStarts);
  if (textPartsOf(word).some((part) => relatedParts(word.office, part, 'diagramDrawing').length > 0))
    rewrites.push(withSmartArtAsShapes);
  return rewrites;
}

/** The library gives the thread back every few milliseconds, and stops when the call is cancelled. */
export async function layOutWord(
  context: CallContext,
  file: WordFile,
  wishes: LoadOptions,
): Promise<DocxDocument> {
  const [{ DocxDocument, fontResolver }, { zip, options }] = await Promise.all([
    import('./word-library'),
    rewritten(file.zip, rewritesFor(file.looks.word)).then((source) =>
      layoutInput(context, source, file.looks.word.office, 'docx'),
    ),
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
    // The rare files that the library fails on mostly have floating objects: a text box inside a frame, or
    // pictures that push the text that anchors them from page to page without end.
    if (context.signal.aborted || !hasCode(error, 'layoutFailed')) throw error;
    const zip = await rewritten(file.zip, [withoutFloats]);
    return layOutWord(context, { ...file, zip }, wishes);
  }
}
