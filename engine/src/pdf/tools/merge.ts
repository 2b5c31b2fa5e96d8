import { MAX_MERGE_BYTES, MERGE_INPUTS } from '@folio/contract/engine/pdf-tools';
import { FolioError } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import { fewAtOnce } from '../../few-at-once';
import type { Assets } from '../../page/context';
import { newProtection, ObjectBudget, parsePdf } from '../file/load';
import type { Pdf } from '../file/pdf';
import { savePdf } from '../file/save';
import { joinPdfs } from '../structure/join';
import { FILES_AT_ONCE, type Tool } from './tool';

export const merge: Tool<'merge'> = async ({ files, out }, context) => {
  if (files.length < MERGE_INPUTS.min || files.length > MERGE_INPUTS.max) {
    throw new FolioError(
      'mergeCount',
      `Merging takes ${MERGE_INPUTS.min} to ${MERGE_INPUTS.max} files.`,
      MERGE_INPUTS,
    );
  }
  const sources = await Promise.all(files.map((file) => context.open(file)));
  if (sources.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > MAX_MERGE_BYTES) {
    throw new FolioError('mergeTooLarge', 'The files are too large together.', {
      limit: MAX_MERGE_BYTES / MEGABYTE,
    });
  }

  const budget = new ObjectBudget();
  const pdfs = await fewAtOnce(sources, FILES_AT_ONCE, async (source, index) => {
    context.progress(index, sources.length);
    return parsePdf(await source.read(0, source.sizeBytes), files[index]?.password, budget);
  });
  await drawFieldsLeftToReaders(context.assets, pdfs);
  const password = files.find((file) => file.password)?.password;
  const protection = password ? await newProtection(password) : undefined;
  return savePdf(context, out, { ...joinPdfs(pdfs), protection }, 'merged.pdf');
};

/** A form can ask readers to draw its fields afresh. In the merged file, that would hold for the other forms too. */
async function drawFieldsLeftToReaders(assets: Assets, pdfs: Pdf[]): Promise<void> {
  const forms = pdfs.filter(({ catalog }) => catalog.dict('AcroForm')?.dicts('Fields').length);
  const undrawn = forms.filter(({ catalog }) => catalog.dict('AcroForm')?.get('NeedAppearances') === true);
  if (undrawn.length === 0 || undrawn.length === forms.length) return;
  const [{ withEmbedder }, { fillForm }] = await Promise.all([
    import('../drawing/embedder'),
    import('../forms/fill'),
  ]);
  await withEmbedder(assets, async (embedder) => {
    for (const pdf of undrawn) await fillForm(embedder, pdf, new Map());
  });
}
